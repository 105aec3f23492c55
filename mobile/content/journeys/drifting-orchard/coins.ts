import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'drifting-orchard-base',
    variant: 'base',
    name: { en: 'First Pear', es: 'La primera pera', ca: 'La primera pera' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'drifting-orchard-hero',
    variant: 'hero',
    name: { en: 'Master of Knots', es: 'Maestría en nudos', ca: 'Mestratge en nusos' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'drifting-orchard-secret-1',
    variant: 'secret',
    name: { en: 'Swift’s Errand', es: 'Recado de vencejo', ca: 'Volada de falciot' },
    conditionType: 'singleDayDistance',
    conditionValue: 12,
  },
  {
    id: 'drifting-orchard-secret-2',
    variant: 'secret',
    name: { en: 'Runaway Kite', es: 'Cometa fugitiva', ca: 'Estel fugisser' },
    conditionType: 'withinDays',
    conditionValue: 21,
  },
];
