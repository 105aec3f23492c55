import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'placa-de-santa-maria',
    name: { en: 'Plaça de Santa Maria', es: 'Plaça de Santa Maria', ca: 'Plaça de Santa Maria' },
    lengthM: 4000,
    story: {
      en: 'Hundreds of steps return you to the square, and to voices. Napoleon’s troops burned the monastery in 1811, and almost all you see was built afterwards; one side of a Gothic cloister survives. Beside the basilica, candles burn in coloured cups under the rock. Stalls down the road sell mató, a fresh cheese eaten with honey.',
      es: 'Cientos de escalones te devuelven a la plaza y a las voces. Las tropas de Napoleón incendiaron el monasterio en 1811 y casi todo lo que ves es posterior; queda en pie parte del claustro gótico. Junto a la basílica, bajo la roca, arden velas en vasos de colores. En los puestos de la entrada venden mató con miel.',
      ca: 'Centenars de graons et tornen a la plaça i a les veus. Les tropes de Napoleó van cremar el monestir el 1811, i gairebé tot el que veus és posterior; queda dempeus una part del claustre gòtic. Al costat de la basílica, sota la roca, cremen llànties de colors. A les parades de l’entrada venen mel i mató.',
    },
    sights: [
      {
        id: 'cami-vell',
        offsetM: 1000,
        name: {
          en: 'Camí Vell de Sant Jeroni',
          es: 'Camí Vell de Sant Jeroni',
          ca: 'Camí Vell de Sant Jeroni',
        },
        text: {
          en: 'The old path follows the Santa Maria stream down the middle of the mountain, shaded by holm oak and box.',
          es: 'El camino viejo sigue el torrente de Santa Maria por el centro de la montaña, a la sombra de encinas y bojes.',
          ca: 'El camí vell ressegueix el torrent de Santa Maria pel mig de la muntanya, a l’ombra d’alzines i boixos.',
        },
      },
      {
        id: 'pla-dels-ocells',
        offsetM: 2400,
        name: { en: 'Pla dels Ocells', es: 'Pla dels Ocells', ca: 'Pla dels Ocells' },
        text: {
          en: 'Paths meet on a wooded level named after its birds. It is one of the few flat places on the way down.',
          es: 'Varios senderos se juntan en el llano de los pájaros, uno de los pocos respiros de la bajada.',
          ca: 'Uns quants corriols es troben en aquest replà emboscat, un dels pocs descansos de la baixada.',
        },
      },
      {
        id: 'pas-dels-francesos',
        offsetM: 3500,
        name: { en: 'Pas dels Francesos', es: 'Pas dels Francesos', ca: 'Pas dels Francesos' },
        text: {
          en: 'The stairs squeeze through a slot between two walls of rock. Just beyond it, the monastery roofs appear below.',
          es: 'La escalera se cuela por una rendija entre dos paredes de roca. Justo después asoman abajo los tejados del monasterio.',
          ca: 'L’escala s’esmuny per una escletxa entre dues parets de roca. Tot seguit apareixen a baix les teulades del monestir.',
        },
      },
    ],
  },
  {
    id: 'santa-cova',
    name: { en: 'Santa Cova', es: 'Santa Cova', ca: 'Santa Cova' },
    lengthM: 1400,
    story: {
      en: 'The path ends at a chapel pressed against the cliff. Legend says that in 880 shepherd children saw a light come down here and found the Virgin’s image in a cave. Carried towards Manresa, it grew too heavy to move, so it stayed on the mountain. There is a tiny cloister, and quiet. You can stay a while too.',
      es: 'El camino termina en una capilla pegada al risco. Cuenta la leyenda que en el año 880 unos pastorcillos vieron bajar aquí una luz y hallaron en una cueva la imagen de la Virgen. Camino de Manresa, se volvió tan pesada que hubo que dejarla en la montaña. Hay un claustro diminuto y mucho silencio. Tú también puedes quedarte un rato.',
      ca: 'El camí s’acaba en una capella arrapada al cingle. Diu la llegenda que l’any 880 uns pastorets hi van veure baixar una llum i van trobar en una cova la imatge de la Mare de Déu. Camí de Manresa, es va fer tan feixuga que la van haver de deixar a la muntanya. Hi ha un claustre menut i molta pau. Tu també t’hi pots quedar una estona.',
    },
    sights: [
      {
        id: 'rosari-monumental',
        offsetM: 650,
        name: { en: 'Rosari Monumental', es: 'Rosari Monumental', ca: 'Rosari Monumental' },
        text: {
          en: 'Fifteen groups of sculpture line the ledge, one for each mystery of the rosary. They were raised between 1896 and 1916.',
          es: 'Quince grupos escultóricos bordean la cornisa, uno por cada misterio del rosario. Se levantaron entre 1896 y 1916.',
          ca: 'Quinze grups escultòrics voregen la lleixa, un per cada misteri del rosari. Es van aixecar entre el 1896 i el 1916.',
        },
      },
      {
        id: 'gaudi-resurrection',
        offsetM: 1100,
        name: {
          en: 'Gaudí’s Resurrection',
          es: 'La Resurrección de Gaudí',
          ca: 'La Resurrecció de Gaudí',
        },
        text: {
          en: 'Gaudí had the empty tomb hollowed out of the mountain itself. The risen figure hangs on the bare cliff above.',
          es: 'Gaudí hizo excavar el sepulcro vacío en la propia montaña. La figura del resucitado cuelga más arriba, en la roca desnuda.',
          ca: 'Gaudí va fer excavar el sepulcre buit a la mateixa muntanya. La figura del ressuscitat penja més amunt, a la roca nua.',
        },
      },
    ],
  },
];
