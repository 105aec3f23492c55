import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'west-highland-way',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'West Highland Way', es: 'West Highland Way', ca: 'West Highland Way' },
  region: { en: 'Scotland', es: 'Escocia', ca: 'Escòcia' },
  description: {
    en: 'Walk out of a suburb of Glasgow and keep going until you reach the foot of Ben Nevis. The way follows drovers’ tracks, old railways and military roads along Loch Lomond, over the empty Rannoch Moor and past the mouth of Glen Coe, from one inn to the next.',
    es: 'Sal a pie de las afueras de Glasgow y no pares hasta la falda del Ben Nevis. La ruta sigue cañadas, antiguas vías de tren y caminos militares junto al lago Lomond, por el páramo de Rannoch y ante la entrada de Glen Coe, de posada en posada.',
    ca: 'Surt a peu dels afores de Glasgow i no t’aturis fins a la falda del Ben Nevis. La ruta segueix camins ramaders, antigues vies de tren i camins militars vora el llac Lomond, per l’erm de Rannoch i davant l’entrada de Glen Coe, d’hostal en hostal.',
  },
  startName: { en: 'Milngavie', es: 'Milngavie', ca: 'Milngavie' },
  endingTitle: { en: 'The end of the Way', es: 'El final del camino', ca: 'El final del camí' },
  extendedEndingTitle: {
    en: 'The top of Britain',
    es: 'El techo de Gran Bretaña',
    ca: 'El sostre de la Gran Bretanya',
  },
};
