import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'ember-gate-base',
    variant: 'base',
    name: { en: 'Borrowed Fire', es: 'Fuego prestado', ca: 'Foc manllevat' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'ember-gate-hero',
    variant: 'hero',
    name: { en: 'Hearth Bearer', es: 'Portalumbre', ca: 'Portacaliu' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'ember-gate-secret-1',
    variant: 'secret',
    name: { en: 'Fennec’s Hour', es: 'Hora del fénec', ca: 'Hora del fennec' },
    conditionType: 'dawnWalks',
    conditionValue: 3,
  },
  {
    id: 'ember-gate-secret-2',
    variant: 'secret',
    name: { en: 'Sirocco Sandals', es: 'Suelas de siroco', ca: 'Soles de xaloc' },
    conditionType: 'withinDays',
    conditionValue: 9,
  },
];
