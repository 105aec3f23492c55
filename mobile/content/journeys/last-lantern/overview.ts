import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'last-lantern',
  kind: 'fantasy',
  tier: 'free',
  title: { en: 'The Last Lantern', es: 'El último farol', ca: 'L’últim fanal' },
  region: { en: 'The Violet Wood', es: 'El Bosque Violeta', ca: 'El Bosc Violeta' },
  description: {
    en: 'Odile the lamplighter has sprained her ankle, and the wood has been dark for three nights. She lends you her matches and her lodger, a moth who is afraid of the dark. Five lanterns light the path. The sixth stands where nobody ever walks, and she says it matters most. Who is it for?',
    es: 'Odila, la farolera, se ha torcido un tobillo y el bosque lleva tres noches a oscuras. Te presta sus cerillas y a su inquilina, una polilla que teme la oscuridad. Cinco faroles alumbran el camino. El sexto está donde nunca pasa nadie, y ella dice que es el que más importa. ¿Para quién será?',
    ca: 'L’Odila, la fanalera, s’ha torçat el turmell i fa tres nits que el bosc és fosc. Et deixa els llumins i la seva llogatera, una papallona de nit que té por de la foscor. Cinc fanals il·luminen el camí. El sisè és on no passa mai ningú, i ella diu que és el més important. Per a qui deu ser?',
  },
  startName: { en: 'Odile’s Door', es: 'Casa de Odila', ca: 'Ca l’Odila' },
  endingTitle: { en: 'We were expecting you', es: 'Te estábamos esperando', ca: 'Ja t’esperàvem' },
  extendedEndingTitle: null,
};
