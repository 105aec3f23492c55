import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'via-francigena',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Via Francigena', es: 'Vía Francígena', ca: 'Via Francígena' },
  region: { en: 'Tuscany, Italy', es: 'Toscana, Italia', ca: 'Toscana, Itàlia' },
  description: {
    en: 'In 990, Archbishop Sigeric travelled home from Rome to Canterbury, and a list was kept of every place he stopped. This is the Tuscan heart of his road, from Lucca to Siena: white gravel, vineyards, country churches, and each evening a hill town you have been watching for hours.',
    es: 'En el año 990, el arzobispo Sigerico volvió de Roma a Canterbury y quedó anotada cada una de sus paradas. Este es el corazón toscano de su ruta, de Lucca a Siena: caminos blancos, viñedos, iglesias rurales y, cada tarde, un pueblo en lo alto que llevas horas mirando.',
    ca: 'L’any 990, l’arquebisbe Sigeric va tornar de Roma a Canterbury i va quedar anotada cada parada que va fer. Aquest és el cor toscà de la seva ruta, de Lucca a Siena: camins blancs, vinyes, esglésies rurals i, cada tarda, un poble enturonat que fa hores que mires.',
  },
  startName: { en: 'Lucca', es: 'Lucca', ca: 'Lucca' },
  endingTitle: {
    en: 'Siena opens its heart',
    es: 'Siena te abre el corazón',
    ca: 'Siena t’obre el cor',
  },
  extendedEndingTitle: {
    en: 'All Tuscany behind you',
    es: 'La Toscana a tu espalda',
    ca: 'La Toscana queda enrere',
  },
};
