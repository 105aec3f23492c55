import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'camino-frances',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Camino Francés', es: 'Camino Francés', ca: 'Camí Francès' },
  region: {
    en: 'France and northern Spain',
    es: 'Francia y norte de España',
    ca: 'França i nord d’Espanya',
  },
  description: {
    en: 'The whole way, from the French foot of the Pyrenees to Santiago de Compostela. Thirty-three stages cross the woods of Navarre, the vineyards of La Rioja, the wide Meseta and the mountains of León before Galicia turns everything green. It will take months, and there is no hurry.',
    es: 'El Camino entero, desde la vertiente francesa de los Pirineos hasta Santiago de Compostela. Treinta y tres etapas cruzan los bosques de Navarra, las viñas de La Rioja, la ancha Meseta y los montes de León, hasta que Galicia lo vuelve todo verde. Te llevará meses, y no hay prisa.',
    ca: 'El Camí sencer, des del vessant francès dels Pirineus fins a Santiago de Compostel·la. Trenta-tres etapes travessen els boscos de Navarra, les vinyes de la Rioja, l’ampla Meseta i les muntanyes de Lleó, fins que Galícia ho torna tot verd. Trigaràs mesos, i no hi ha pressa.',
  },
  startName: { en: 'Saint-Jean', es: 'Saint-Jean', ca: 'Saint-Jean' },
  endingTitle: {
    en: 'From the Pyrenees to Santiago',
    es: 'De los Pirineos a Santiago',
    ca: 'Dels Pirineus a Santiago',
  },
  extendedEndingTitle: null,
};
