import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'kumano-kodo',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Kumano Kodō', es: 'Kumano Kodō', ca: 'Kumano Kodō' },
  region: {
    en: 'Kii Peninsula, Japan',
    es: 'Península de Kii, Japón',
    ca: 'Península de Kii, Japó',
  },
  description: {
    en: 'For a thousand years, retired emperors and farmers alike have crossed the Kii mountains to the shrines of Kumano. The Nakahechi route climbs through cedar and cypress on roots and mossy steps, past small wayside shrines called ōji, where pilgrims stopped to pray, rest and write poems.',
    es: 'Durante mil años, emperadores retirados y campesinos han cruzado los montes de Kii hacia los santuarios de Kumano. La ruta Nakahechi sube entre cedros y cipreses, por raíces y peldaños con musgo, junto a pequeños santuarios llamados ōji, donde los peregrinos rezaban, descansaban y componían poemas.',
    ca: 'Durant mil anys, emperadors retirats i pagesos han travessat les muntanyes de Kii cap als santuaris de Kumano. La ruta Nakahechi s’enfila entre cedres i xiprers, per arrels i graons molsosos, vora petits santuaris anomenats ōji, on els pelegrins pregaven, reposaven i feien poemes.',
  },
  startName: { en: 'Takijiri-ōji', es: 'Takijiri-ōji', ca: 'Takijiri-ōji' },
  endingTitle: {
    en: 'At the heart of Kumano',
    es: 'En el corazón de Kumano',
    ca: 'Al cor de Kumano',
  },
  extendedEndingTitle: {
    en: 'The sound of the waterfall',
    es: 'El rumor de la cascada',
    ca: 'La remor de la cascada',
  },
};
