import type { CoinContent } from '@/domain/journey';

export const coins: CoinContent[] = [
  {
    id: 'sleeping-giants-base',
    variant: 'base',
    name: { en: 'Keeping Still', es: 'Sin moverse', ca: 'Sense moure’s' },
    conditionType: 'complete',
    conditionValue: null,
  },
  {
    id: 'sleeping-giants-hero',
    variant: 'hero',
    name: { en: 'Giant’s Friend', es: 'Amistad gigante', ca: 'Amistat gegant' },
    conditionType: 'completeHero',
    conditionValue: null,
  },
  {
    id: 'sleeping-giants-secret-1',
    variant: 'secret',
    name: { en: 'Skylark’s Matins', es: 'Alondra del alba', ca: 'Alosa de l’alba' },
    conditionType: 'dawnWalks',
    conditionValue: 5,
  },
  {
    id: 'sleeping-giants-secret-2',
    variant: 'secret',
    name: { en: 'Colossal Stride', es: 'Zancada colosal', ca: 'Gambada colossal' },
    conditionType: 'singleDayDistance',
    conditionValue: 15,
  },
];
