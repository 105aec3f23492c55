import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'chikatsuyu',
    name: { en: 'Chikatsuyu', es: 'Chikatsuyu', ca: 'Chikatsuyu' },
    lengthM: 13300,
    story: {
      en: 'The forest opens on rice fields and tiled roofs beside the Hiki river. Pilgrims used to wash in its cold water before praying at the ōji, now a stone in a grove by the bridge. The name is said to come from Emperor Kazan, who saw red on a reed he had cut and asked: blood, or dew?',
      es: 'El bosque se abre a unos arrozales y tejados junto al río Hiki. Los peregrinos se purificaban en su agua fría antes de rezar en el ōji, hoy una piedra en una arboleda junto al puente. Dicen que el nombre viene del emperador Kazan, que vio algo rojo en una caña recién cortada y preguntó: ¿sangre o rocío?',
      ca: 'El bosc s’obre a uns arrossars i unes teulades vora el riu Hiki. Els pelegrins es purificaven a l’aigua freda abans de pregar a l’ōji, avui una pedra en un bosquet tocant al pont. Diuen que el nom ve de l’emperador Kazan, que va veure una taca vermella en una canya acabada de tallar i va preguntar: sang o rosada?',
    },
    sights: [
      {
        id: 'tainai-kuguri',
        offsetM: 400,
        name: { en: 'Tainai-kuguri', es: 'Tainai-kuguri', ca: 'Tainai-kuguri' },
        text: {
          en: 'A narrow passage runs between boulders beside the path. Squeezing through it is said to be like being born again.',
          es: 'Junto al sendero, un pasadizo estrecho se abre entre peñas. Dicen que atravesarlo es como volver a nacer.',
          ca: 'Vora el camí, un pas estret s’obre entre penyes. Diuen que travessar-lo és com tornar a néixer.',
        },
      },
      {
        id: 'takahara',
        offsetM: 3700,
        name: { en: 'Takahara', es: 'Takahara', ca: 'Takahara' },
        text: {
          en: 'A red shrine stands under huge camphor trees. In the early morning, mist often fills the valley below the rice terraces.',
          es: 'Un santuario rojo se alza bajo alcanforeros enormes. Al amanecer, la niebla suele llenar el valle bajo las terrazas de arroz.',
          ca: 'Un santuari vermell s’alça sota camforers enormes. A trenc d’alba, la boira sol omplir la vall sota les feixes d’arròs.',
        },
      },
      {
        id: 'jujo-oji',
        offsetM: 7100,
        name: { en: 'Jūjō-ōji', es: 'Jūjō-ōji', ca: 'Jūjō-ōji' },
        text: {
          en: 'A marker stands in a quiet clearing on the ridge, where there were once a few houses.',
          es: 'Una estela señala un claro silencioso de la cresta, donde en otro tiempo hubo unas pocas casas.',
          ca: 'Una estela assenyala una clariana silenciosa de la carena, on temps enrere hi havia hagut quatre cases.',
        },
      },
      {
        id: 'uwadawa-jaya',
        offsetM: 9200,
        name: {
          en: 'Uwadawa teahouse site',
          es: 'Casa de té de Uwadawa',
          ca: 'Casa de te d’Uwadawa',
        },
        text: {
          en: 'A teahouse once served pilgrims near the top of this climb. Only level ground among the trees remains.',
          es: 'Una casa de té atendía a los peregrinos casi al final de esta subida. Solo queda un rellano entre los árboles.',
          ca: 'Una casa de te atenia els pelegrins gairebé al capdamunt de la pujada. Només en queda un replà entre els arbres.',
        },
      },
      {
        id: 'gyuba-doji',
        offsetM: 12600,
        name: { en: 'Gyūba-dōji', es: 'Gyūba-dōji', ca: 'Gyūba-dōji' },
        text: {
          en: 'A knee-high statue shows a young pilgrim riding a cow and a horse at once. It is said to be Emperor Kazan.',
          es: 'Una estatua que llega a la rodilla muestra a un joven peregrino montado a la vez en una vaca y un caballo. Dicen que es el emperador Kazan.',
          ca: 'Una estàtua que arriba al genoll mostra un jove pelegrí que munta alhora una vaca i un cavall. Diuen que és l’emperador Kazan.',
        },
      },
    ],
  },
  {
    id: 'hosshinmon-oji',
    name: { en: 'Hosshinmon-ōji', es: 'Hosshinmon-ōji', ca: 'Hosshinmon-ōji' },
    lengthM: 17000,
    story: {
      en: 'After three passes and a long descent beside water, a last climb brings you to a small vermilion shrine. Its name means the gate where the wish for enlightenment awakens. A great torii once stood here, marking the outer edge of Hongū’s sacred ground. Pilgrims offered up the staff that had brought them this far, and took a new one.',
      es: 'Tras tres collados y un largo descenso junto al agua, una última cuesta te lleva a un pequeño santuario bermellón. Su nombre significa la puerta donde despierta el deseo de iluminación. Aquí se alzaba un gran torii, límite del recinto sagrado de Hongū. Los peregrinos ofrendaban el bastón que los había traído y tomaban otro nuevo.',
      ca: 'Després de tres colls i una llarga baixada vora l’aigua, una última costa et duu a un petit santuari vermell. El nom vol dir la porta on es desperta el desig d’il·luminació. Aquí s’alçava un gran torii, límit del recinte sagrat de Hongū. Els pelegrins hi oferien el bastó que els havia dut fins aquí i n’agafaven un de nou.',
    },
    sights: [
      {
        id: 'tsugizakura-oji',
        offsetM: 3700,
        name: { en: 'Tsugizakura-ōji', es: 'Tsugizakura-ōji', ca: 'Tsugizakura-ōji' },
        text: {
          en: 'The giant cedars here, thought to be up to 800 years old, all reach their branches south. The naturalist Minakata Kumagusu saved them from felling.',
          es: 'Estos cedros gigantes, de hasta 800 años según se cree, tienden todas sus ramas hacia el sur. El naturalista Minakata Kumagusu los salvó de la tala.',
          ca: 'Aquests cedres gegants, de fins a 800 anys segons es creu, estenen totes les branques cap al sud. El naturalista Minakata Kumagusu els va salvar de la tala.',
        },
      },
      {
        id: 'kobiro-toge',
        offsetM: 7200,
        name: { en: 'Kobiro pass', es: 'Collado de Kobiro', ca: 'Coll de Kobiro' },
        text: {
          en: 'The old village road ends, and the path goes back into the forest. The next pass is named after the waraji, the pilgrim’s straw sandal.',
          es: 'Se acaba la vieja carretera de las aldeas y el sendero vuelve al bosque. El próximo collado lleva el nombre de la waraji, la sandalia de paja del peregrino.',
          ca: 'S’acaba la vella carretera dels poblets i el camí torna al bosc. El coll següent duu el nom de la waraji, la sandàlia de palla del pelegrí.',
        },
      },
      {
        id: 'jagata-jizo',
        offsetM: 11500,
        name: { en: 'Jagata Jizō', es: 'Jagata Jizō', ca: 'Jagata Jizō' },
        text: {
          en: 'This small stone figure protects travellers from the spirits that bring sudden exhaustion in the mountains.',
          es: 'Esta pequeña figura de piedra protege a los caminantes de los espíritus que, en el monte, quitan las fuerzas de golpe.',
          ca: 'Aquesta petita figura de pedra protegeix els caminants dels esperits que, a muntanya, prenen les forces de cop.',
        },
      },
      {
        id: 'mikoshi-toge',
        offsetM: 13000,
        name: { en: 'Mikoshi pass', es: 'Collado de Mikoshi', ca: 'Coll de Mikoshi' },
        text: {
          en: 'You climb from the abandoned hamlet of Yukawa to a wooden gateway. From here the streams run towards Hongū.',
          es: 'Subes desde la aldea abandonada de Yukawa hasta un portón de madera. A partir de aquí, los arroyos corren hacia Hongū.',
          ca: 'Puges des del llogaret abandonat de Yukawa fins a un portal de fusta. A partir d’aquí, els torrents baixen cap a Hongū.',
        },
      },
    ],
  },
  {
    id: 'hongu-taisha',
    name: { en: 'Hongū Taisha', es: 'Hongū Taisha', ca: 'Hongū Taisha' },
    lengthM: 7500,
    story: {
      en: 'The halls are plain wood, roofed with cypress bark. On the banners is Yatagarasu, the three-legged crow that guides those who are lost. Until the flood of 1889 the shrine stood on a sandbank below, now marked by the tallest torii in Japan. Every Kumano path leads here. You bow twice, clap twice and bow once more.',
      es: 'Los pabellones son de madera desnuda, con tejados de corteza de ciprés. En los estandartes está Yatagarasu, el cuervo de tres patas que guía a quien se pierde. Hasta la riada de 1889, el santuario ocupaba un arenal, hoy señalado por el torii más alto de Japón. Todos los caminos de Kumano llegan aquí. Haces dos reverencias, das dos palmadas y vuelves a inclinarte.',
      ca: 'Els pavellons són de fusta nua, amb teulades d’escorça de xiprer. Als estendards hi ha Yatagarasu, el corb de tres potes que guia qui s’ha perdut. Fins a la riuada del 1889, el santuari ocupava un areny, avui assenyalat pel torii més alt del Japó. Tots els camins de Kumano arriben aquí. Fas dues reverències, piques de mans dos cops i tornes a inclinar-te.',
    },
    sights: [
      {
        id: 'mizunomi-oji',
        offsetM: 1800,
        name: { en: 'Mizunomi-ōji', es: 'Mizunomi-ōji', ca: 'Mizunomi-ōji' },
        text: {
          en: 'The drinking-water shrine stands beside a former village school. People ask one of its stone Jizō to cure their backache.',
          es: 'El santuario del agua de beber está junto a una antigua escuela rural. A uno de sus Jizō de piedra se le pide alivio para la espalda.',
          ca: 'El santuari de l’aigua de beure és al costat d’una antiga escola rural. A un dels seus Jizō de pedra se li demana remei per al mal d’esquena.',
        },
      },
      {
        id: 'fushiogami-oji',
        offsetM: 3700,
        name: { en: 'Fushiogami-ōji', es: 'Fushiogami-ōji', ca: 'Fushiogami-ōji' },
        text: {
          en: 'From these tea fields pilgrims first saw Hongū, far down the valley. The name means to kneel and pray.',
          es: 'Desde estos campos de té, los peregrinos veían Hongū por primera vez, valle abajo. El nombre significa postrarse y rezar.',
          ca: 'Des d’aquests camps de te, els pelegrins veien Hongū per primer cop, al fons de la vall. El nom vol dir prosternar-se i pregar.',
        },
      },
      {
        id: 'sangen-jaya',
        offsetM: 5000,
        name: { en: 'Sangen-jaya', es: 'Sangen-jaya', ca: 'Sangen-jaya' },
        text: {
          en: 'Three teahouses stood where the path from the temples of Kōyasan joins yours. An old stone still points the way.',
          es: 'Hubo tres casas de té allí donde el camino de los templos de Kōyasan se une al tuyo. Una vieja piedra aún indica la dirección.',
          ca: 'Hi havia tres cases de te allà on el camí dels temples de Kōyasan s’ajunta amb el teu. Una pedra vella encara n’indica la direcció.',
        },
      },
    ],
  },
];
