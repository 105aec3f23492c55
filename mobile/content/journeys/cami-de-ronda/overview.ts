import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'cami-de-ronda',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Camí de Ronda', es: 'Camí de Ronda', ca: 'Camí de Ronda' },
  region: {
    en: 'Costa Brava, Catalonia',
    es: 'Costa Brava, Cataluña',
    ca: 'Costa Brava, Catalunya',
  },
  description: {
    en: 'Guards once walked this path to watch for smugglers, and fishermen used it to get from one cove to the next. It follows the edge of the Costa Brava over pink granite and pine needles, down to the sand and up again, with the sea on your right.',
    es: 'Por este camino hacían la ronda los carabineros, atentos al contrabando, y pasaban los pescadores de una cala a otra. Sigue el borde de la Costa Brava entre granito rosado y pinaza, baja a la arena y vuelve a subir, con el mar a tu derecha.',
    ca: 'Per aquest camí feien la ronda els carrabiners, a l’aguait del contraban, i els pescadors anaven d’una cala a l’altra. Ressegueix la Costa Brava entre granit rosat i pinassa, baixa a la sorra i torna a pujar, amb el mar a mà dreta.',
  },
  startName: { en: 'Sant Feliu', es: 'Sant Feliu', ca: 'Sant Feliu' },
  endingTitle: {
    en: 'The coast from above',
    es: 'La costa desde lo alto',
    ca: 'La costa des de dalt',
  },
  extendedEndingTitle: { en: 'Back to the sea', es: 'De vuelta al mar', ca: 'De tornada al mar' },
};
