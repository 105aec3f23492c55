import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'tide-of-moons-base',
    variant: 'base',
    name: { en: 'And a Bit', es: 'Y pico', ca: 'I escaig' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'tide-of-moons-hero',
    variant: 'hero',
    name: { en: 'Tide Reckoner', es: 'Cuentamareas', ca: 'Comptamarees' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'tide-of-moons-secret-1',
    variant: 'secret',
    name: { en: 'Dry Socks', es: 'Calcetines secos', ca: 'Mitjons eixuts' },
    conditionType: 'withinDays',
    conditionValue: 4,
  },
  {
    id: 'tide-of-moons-secret-2',
    variant: 'secret',
    name: { en: 'Moonset Wader', es: 'Garza madrugadora', ca: 'Agró matiner' },
    conditionType: 'dawnWalks',
    conditionValue: 2,
  },
];
