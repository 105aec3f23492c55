import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'winter-post-base',
    variant: 'base',
    name: { en: 'Safely Delivered', es: 'Carta entregada', ca: 'Carta lliurada' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'winter-post-hero',
    variant: 'hero',
    name: { en: 'Senior Carrier', es: 'Cartera mayor', ca: 'Cartera major' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'winter-post-secret-1',
    variant: 'secret',
    name: { en: 'Express Sledge', es: 'Trineo exprés', ca: 'Trineu exprés' },
    conditionType: 'singleDayDistance',
    conditionValue: 10,
  },
  {
    id: 'winter-post-secret-2',
    variant: 'secret',
    name: { en: 'Frost Postmark', es: 'Sello de escarcha', ca: 'Segell de gebre' },
    conditionType: 'dawnWalks',
    conditionValue: 3,
  },
];
