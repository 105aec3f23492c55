import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'ember-gate',
  kind: 'fantasy',
  tier: 'voyager',
  title: { en: 'The Ember Gate', es: 'La Puerta de la Brasa', ca: 'La Porta de la Brasa' },
  region: { en: 'The Red Country', es: 'La Tierra Roja', ca: 'La Terra Roja' },
  description: {
    en: 'Three hundred years ago a baker borrowed a live coal from the great fire at the Ember Gate. That coal is Auntie Sib, and she has decided it is time she was returned. You carry her pot across the desert. The Gate lends fire to anyone and has never asked for it back. What does it get in return?',
    es: 'Hace trescientos años, una panadera pidió prestada un ascua al gran fuego de la Puerta de la Brasa. Esa ascua es la tía Sabina, y ha decidido que ya va siendo hora de que la devuelvan. Tú llevas su puchero por el desierto. La Puerta presta fuego a cualquiera y jamás lo reclama. ¿Qué gana con ello?',
    ca: 'Fa tres-cents anys, una fornera va manllevar una brasa al gran foc de la Porta. Aquella brasa és la tia Sibil·la, i ha decidit que ja és hora que la tornin. Tu en portes el tupí pel desert. La Porta deixa foc a tothom i no el reclama mai. Què hi guanya?',
  },
  startName: { en: 'The Bakehouse', es: 'La Tahona', ca: 'El Forn' },
  endingTitle: {
    en: 'What is lent is kept',
    es: 'Lo prestado se guarda',
    ca: 'Qui presta, guarda',
  },
  extendedEndingTitle: { en: 'The first loan', es: 'El primer préstamo', ca: 'El primer préstec' },
};
