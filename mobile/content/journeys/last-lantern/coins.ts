import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'last-lantern-base',
    variant: 'base',
    name: { en: 'Lamplighter', es: 'Luz de farol', ca: 'Llum de fanal' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'last-lantern-hero',
    variant: 'hero',
    name: { en: 'Brave Crumb', es: 'Miga la Valiente', ca: 'Engruna la Valenta' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'last-lantern-secret-1',
    variant: 'secret',
    name: { en: 'Quicksilver Wick', es: 'Mecha de azogue', ca: 'Ble d’argent viu' },
    conditionType: 'withinDays',
    conditionValue: 3,
  },
  {
    id: 'last-lantern-secret-2',
    variant: 'secret',
    name: { en: 'Owl’s Bedtime', es: 'Nana del búho', ca: 'Non-non del mussol' },
    conditionType: 'dawnWalks',
    conditionValue: 1,
  },
];
