import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'inca-trail',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Inca Trail', es: 'Camino Inca', ca: 'Camí Inca' },
  region: { en: 'Cusco, Peru', es: 'Cusco, Perú', ca: 'Cusco, Perú' },
  description: {
    en: 'Leave the Urubamba river among cactus and maize, cross three high passes, and come down into cloud forest on stones that the Incas laid more than five centuries ago. The road links one ruined town to the next, and keeps Machu Picchu hidden until the very last gate.',
    es: 'Deja el río Urubamba entre cactus y maizales, cruza tres abras y baja al bosque de niebla por piedras que los incas colocaron hace más de cinco siglos. El camino enlaza una ciudad en ruinas con otra y esconde Machu Picchu hasta la última puerta.',
    ca: 'Deixa el riu Urubamba entre cactus i camps de blat de moro, travessa tres colls i baixa al bosc nebulós per pedres que els inques van posar fa més de cinc segles. El camí lliga una ciutat en ruïnes amb l’altra i amaga Machu Picchu fins a l’última porta.',
  },
  startName: { en: 'Piscacucho', es: 'Piscacucho', ca: 'Piscacucho' },
  endingTitle: {
    en: 'The city in the clouds',
    es: 'La ciudad entre las nubes',
    ca: 'La ciutat entre els núvols',
  },
  extendedEndingTitle: {
    en: 'Down to the warm water',
    es: 'Hasta el agua caliente',
    ca: 'Fins a l’aigua calenta',
  },
};
