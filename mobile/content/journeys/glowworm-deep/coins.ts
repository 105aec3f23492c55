import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'glowworm-deep-base',
    variant: 'base',
    name: { en: 'Ondo’s Sky', es: 'El cielo de Ondo', ca: 'El cel de l’Ondo' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'glowworm-deep-hero',
    variant: 'hero',
    name: { en: 'River Pilot', es: 'Piloto del río', ca: 'Pilot del riu' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'glowworm-deep-secret-1',
    variant: 'secret',
    name: { en: 'Longest Echo', es: 'Eco sin fondo', ca: 'Ressò sense fons' },
    conditionType: 'singleDayDistance',
    conditionValue: 10,
  },
];
