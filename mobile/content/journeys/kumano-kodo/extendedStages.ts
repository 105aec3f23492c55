import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'ukegawa',
    name: { en: 'Ukegawa', es: 'Ukegawa', ca: 'Ukegawa' },
    lengthM: 3000,
    story: {
      en: 'The Ōtō joins the Kumano river here, green water between wide banks of pale gravel. Nobles went on downstream by boat; those on foot turned up the steps between these houses. A short way up the side valley, at Kawayu, hot water rises through the riverbed, and anyone with a spade can dig a bath.',
      es: 'Aquí el Ōtō se une al río Kumano, agua verde entre anchas orillas de grava clara. Los nobles seguían río abajo en barca; quienes iban a pie tomaban la escalera que sube entre estas casas. Muy cerca, en Kawayu, brota agua caliente del lecho del río, y basta una pala para cavarse una bañera.',
      ca: 'Aquí l’Ōtō s’ajunta amb el riu Kumano, aigua verda entre amples ribes de grava clara. Els nobles continuaven riu avall amb barca; els qui anaven a peu prenien l’escala que puja entre aquestes cases. Ben a prop, a Kawayu, brolla aigua calenta del llit del riu, i amb una pala n’hi ha prou per cavar-s’hi una banyera.',
    },
    sights: [
      {
        id: 'oyunohara',
        offsetM: 700,
        name: { en: 'Ōyunohara', es: 'Ōyunohara', ca: 'Ōyunohara' },
        text: {
          en: 'A torii almost 34 metres high rises from the rice fields. Behind it, trees and grass cover the shrine’s first site.',
          es: 'Un torii de casi 34 metros se alza entre arrozales. Detrás, árboles y hierba cubren el primer emplazamiento del santuario.',
          ca: 'Un torii de gairebé 34 metres s’alça entre arrossars. Al darrere, arbres i herba cobreixen el primer emplaçament del santuari.',
        },
      },
    ],
  },
  {
    id: 'koguchi',
    name: { en: 'Koguchi', es: 'Koguchi', ca: 'Koguchi' },
    lengthM: 13000,
    story: {
      en: 'You have crossed the Kogumotori-goe, the lesser of two passes where, the name says, you can take hold of the clouds. Koguchi is a handful of houses where clear rivers meet. Its school closed and became an inn, and walkers sleep in the classrooms. Everyone turns in early, because the greater pass begins just behind the village.',
      es: 'Has cruzado el Kogumotori-goe, el menor de dos pasos donde, según su nombre, se pueden tocar las nubes con la mano. Koguchi es un puñado de casas entre ríos transparentes. La escuela cerró y hoy es un albergue: se duerme en las aulas. Todo el mundo se acuesta pronto, porque el paso mayor empieza justo detrás del pueblo.',
      ca: 'Has travessat el Kogumotori-goe, el menor de dos passos on, segons el nom, es poden agafar els núvols amb la mà. Koguchi és un grapat de cases entre rius transparents. L’escola va tancar i ara és un alberg: s’hi dorm a les aules. Tothom se’n va al llit d’hora, perquè el pas gran comença just darrere el poble.',
    },
    sights: [
      {
        id: 'matsuhata-jaya',
        offsetM: 3000,
        name: {
          en: 'Matsuhata teahouse site',
          es: 'Casa de té de Matsuhata',
          ca: 'Casa de te de Matsuhata',
        },
        text: {
          en: 'Low stone walls among the cedars show where a few teahouses once stood.',
          es: 'Unos muretes de piedra entre los cedros muestran dónde estuvieron unas cuantas casas de té.',
          ca: 'Unes parets baixes de pedra entre els cedres mostren on hi havia hagut unes quantes cases de te.',
        },
      },
      {
        id: 'hyakken-gura',
        offsetM: 4800,
        name: { en: 'Hyakken-gura', es: 'Hyakken-gura', ca: 'Hyakken-gura' },
        text: {
          en: 'A small Jizō stands alone on the edge of a cliff. Behind him are what people here call the 3,600 peaks of Kumano.',
          es: 'Un pequeño Jizō se alza solo al borde de un risco. Tras él se extienden los que aquí llaman los 3600 picos de Kumano.',
          ca: 'Un petit Jizō s’alça tot sol al caire d’un cingle. Darrere seu s’estenen els que aquí anomenen els 3.600 cims de Kumano.',
        },
      },
      {
        id: 'sakura-jaya',
        offsetM: 9200,
        name: {
          en: 'Sakura teahouse site',
          es: 'Casa de té de Sakura',
          ca: 'Casa de te de Sakura',
        },
        text: {
          en: 'They say the owners could spot pilgrims far below, and have tea and rice cakes ready by the time they arrived.',
          es: 'Cuentan que los dueños veían venir de lejos a los peregrinos y tenían listos el té y los pastelillos de arroz cuando llegaban.',
          ca: 'Expliquen que els amos veien venir els pelegrins de lluny i tenien a punt el te i els pastissets d’arròs quan arribaven.',
        },
      },
      {
        id: 'kowaze',
        offsetM: 12000,
        name: { en: 'Kowaze', es: 'Kowaze', ca: 'Kowaze' },
        text: {
          en: 'Mossy cobbles lead down to the Akagi river. A bridge has taken the place of the ferry.',
          es: 'Un empedrado con musgo baja hasta el río Akagi. Un puente ha sustituido a la barca de paso.',
          ca: 'Un empedrat molsós baixa fins al riu Akagi. Un pont ha substituït la barca de pas.',
        },
      },
    ],
  },
  {
    id: 'nachi-taisha',
    name: { en: 'Nachi Taisha', es: 'Nachi Taisha', ca: 'Nachi Taisha' },
    lengthM: 14500,
    story: {
      en: 'The stone steps end among vermilion halls, where a Shinto shrine and a Buddhist temple stand side by side. Past the three-storey pagoda, the Nachi waterfall drops 133 metres in a single white line. It was worshipped before anything was built here. You walk down until you feel the spray, and there the pilgrimage ends.',
      es: 'La escalera de piedra termina entre pabellones bermellón, donde conviven un santuario sintoísta y un templo budista. Más allá de la pagoda de tres pisos, la cascada de Nachi cae 133 metros en un solo trazo blanco. Ya se la veneraba antes de que aquí se construyera nada. Bajas hasta notar el agua en la cara, y ahí acaba la peregrinación.',
      ca: 'L’escala de pedra s’acaba entre pavellons vermells, on conviuen un santuari xintoista i un temple budista. Més enllà de la pagoda de tres pisos, la cascada de Nachi cau 133 metres en un sol traç blanc. Ja la veneraven abans que aquí es construís res. Baixes fins a notar els esquitxos a la cara, i allà s’acaba el pelegrinatge.',
    },
    sights: [
      {
        id: 'waroda-ishi',
        offsetM: 1000,
        name: { en: 'Warōda-ishi', es: 'Warōda-ishi', ca: 'Warōda-ishi' },
        text: {
          en: 'Three Sanskrit characters are carved on a mossy boulder. The deities of Kumano are said to meet here and talk over tea.',
          es: 'Hay tres caracteres sánscritos grabados en una roca con musgo. Dicen que las deidades de Kumano se reúnen aquí a charlar y tomar té.',
          ca: 'Hi ha tres caràcters sànscrits gravats en un roc molsós. Diuen que les divinitats de Kumano s’hi troben per conversar i prendre te.',
        },
      },
      {
        id: 'echizen-toge',
        offsetM: 4800,
        name: { en: 'Echizen pass', es: 'Collado de Echizen', ca: 'Coll d’Echizen' },
        text: {
          en: 'The Dōgiri-zaka, the body-breaking slope, ends here after 800 metres of climbing. In 1201 the poet Fujiwara Teika found it beyond description.',
          es: 'Aquí termina el Dōgiri-zaka, la cuesta que parte el cuerpo, tras 800 metros de desnivel. En 1201, el poeta Fujiwara Teika no halló palabras para describirla.',
          ca: 'Aquí s’acaba el Dōgiri-zaka, la costa que trenca el cos, després de 800 metres de desnivell. El 1201, el poeta Fujiwara Teika no va trobar paraules per descriure-la.',
        },
      },
      {
        id: 'jizo-jaya',
        offsetM: 6700,
        name: { en: 'Jizō teahouse site', es: 'Casa de té de Jizō', ca: 'Casa de te de Jizō' },
        text: {
          en: 'A little hall of stone Jizō stands by a stream. Walkers still stop to eat where the teahouse was.',
          es: 'Una capillita con figuras de Jizō se alza junto a un arroyo. Los caminantes aún paran a comer donde estuvo la casa de té.',
          ca: 'Una capelleta amb figures de Jizō s’alça vora un rierol. Encara s’hi fa parada per dinar, allà on hi havia la casa de te.',
        },
      },
      {
        id: 'funami-toge',
        offsetM: 10300,
        name: { en: 'Funami pass', es: 'Collado de Funami', ca: 'Coll de Funami' },
        text: {
          en: 'The name means the pass for seeing boats. After days of forest, there is the Pacific.',
          es: 'El nombre significa el collado desde donde se ven los barcos. Tras días de bosque, ahí está el Pacífico.',
          ca: 'El nom vol dir el coll des d’on es veuen els vaixells. Després de dies de bosc, vet aquí el Pacífic.',
        },
      },
    ],
  },
];
