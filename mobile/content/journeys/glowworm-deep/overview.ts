import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'glowworm-deep',
  kind: 'fantasy',
  tier: 'voyager',
  title: { en: 'Glowworm Deep', es: 'La sima de las luces', ca: 'L’avenc de les llums' },
  region: { en: 'The Underriver', es: 'El Río de Abajo', ca: 'El Riu de Sota' },
  description: {
    en: 'A note at the cave mouth reads: “Wanted, someone with eyes.” Ondo, a blind salamander, has spent sixty years arranging glowworms on a cavern roof, following a chart of the night sky that an astronomer left him. Now it is finished, and he has no way of knowing. Has he got the stars right?',
    es: 'En la boca de la cueva hay una nota: «Se busca alguien con ojos». Ondo, una salamandra ciega, lleva sesenta años colocando luciérnagas en el techo de una caverna, según el mapa del cielo que le dejó una astrónoma. Ya ha terminado, y no tiene forma de saberlo: ¿están bien puestas las estrellas?',
    ca: 'A la boca de la cova hi ha una nota: «Es busca algú amb ulls». L’Ondo, una salamandra cega, fa seixanta anys que col·loca cuques de llum al sostre d’una caverna, seguint el mapa del cel que li va deixar una astrònoma. Ara ja ha acabat, i no ho pot saber: són al seu lloc, les estrelles?',
  },
  startName: { en: 'The Fern Door', es: 'Puerta de los Helechos', ca: 'Porta de les Falgueres' },
  endingTitle: {
    en: 'What the lights show',
    es: 'Lo que dibujan las luces',
    ca: 'Allò que dibuixen les llums',
  },
  extendedEndingTitle: null,
};
