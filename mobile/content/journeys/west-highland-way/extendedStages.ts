import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'glen-nevis',
    name: { en: 'Glen Nevis', es: 'Glen Nevis', ca: 'Glen Nevis' },
    lengthM: 3300,
    story: {
      en: 'You are back in the glen, this time to look up. The river Nevis runs clear over its stones, and a footbridge by the visitor centre leads to the start of the mountain path. You are barely above sea level, so every metre of the Ben is still to climb. Walkers stand reading the summit forecast, then add a layer.',
      es: 'Vuelves al valle, esta vez para mirar hacia arriba. El río Nevis corre claro sobre las piedras, y una pasarela junto al centro de visitantes lleva al inicio del sendero. Estás casi al nivel del mar, así que queda por subir la montaña entera. La gente lee el pronóstico de la cumbre y se abriga un poco más.',
      ca: 'Tornes a la vall, aquest cop per mirar amunt. El riu Nevis corre clar damunt les pedres, i una passarel·la vora el centre de visitants duu a l’inici del camí. Ets gairebé al nivell del mar, de manera que queda per pujar la muntanya sencera. La gent llegeix la previsió del cim i s’abriga més.',
    },
    sights: [
      {
        id: 'nevis-bridge',
        offsetM: 1400,
        name: { en: 'Nevis Bridge', es: 'Puente del Nevis', ca: 'Pont del Nevis' },
        text: {
          en: 'The West Highland Way used to end at this corner, until the finish was moved into town in 2010.',
          es: 'La ruta terminaba en esta esquina hasta que, en 2010, la meta se trasladó al centro.',
          ca: 'La ruta s’acabava en aquesta cantonada fins que, el 2010, l’arribada es va traslladar al centre.',
        },
      },
    ],
  },
  {
    id: 'ben-nevis',
    name: { en: 'Ben Nevis', es: 'Ben Nevis', ca: 'Ben Nevis' },
    lengthM: 8000,
    story: {
      en: 'A line of cairns leads over the stones to the summit, at 1,345 metres. From 1883 to 1904, observers lived up here and recorded the weather every hour; their walls still stand. Most days there is cloud. If it parts, you see ridge behind ridge, back the way you came. Nobody in Britain is standing higher than you.',
      es: 'Una fila de hitos cruza el pedregal hasta la cumbre, a 1345 metros. De 1883 a 1904 vivieron aquí observadores que anotaban el tiempo cada hora; sus muros siguen en pie. Casi siempre hay nubes. Si se abren, ves una sierra tras otra, por donde has venido. Nadie en Gran Bretaña está a más altura que tú.',
      ca: 'Una filera de fites travessa el pedregar fins al cim, a 1.345 metres. Del 1883 al 1904 hi van viure observadors que anotaven el temps cada hora; els murs encara s’aguanten. Gairebé sempre hi ha núvols. Si s’obren, veus una carena rere l’altra, per allà on has vingut. Ningú a la Gran Bretanya no és més amunt que tu.',
    },
    sights: [
      {
        id: 'achintee',
        offsetM: 700,
        name: { en: 'Achintee', es: 'Achintee', ca: 'Achintee' },
        text: {
          en: 'The stony track starts here. It was built in 1883, so that ponies could carry supplies to the summit observatory.',
          es: 'Aquí arranca el camino de piedra. Se hizo en 1883 para que los ponis subieran provisiones al observatorio de la cumbre.',
          ca: 'Aquí arrenca el camí de pedra. Es va fer el 1883 perquè els ponis pugessin queviures a l’observatori del cim.',
        },
      },
      {
        id: 'halfway-lochan',
        offsetM: 3700,
        name: {
          en: 'Lochan Meall an t-Suidhe',
          es: 'Lochan Meall an t-Suidhe',
          ca: 'Lochan Meall an t-Suidhe',
        },
        text: {
          en: 'Everyone calls this the Halfway Lochan. It is a little less than halfway.',
          es: 'Todo el mundo la llama la laguna de medio camino. En realidad, falta algo más de la mitad.',
          ca: 'Tothom en diu l’estany de mig camí. En realitat, en falta una mica més de la meitat.',
        },
      },
      {
        id: 'red-burn',
        offsetM: 4700,
        name: { en: 'Red Burn', es: 'Red Burn', ca: 'Red Burn' },
        text: {
          en: 'The path crosses the last stream. Above it the grass gives out, and long zigzags climb through scree.',
          es: 'El sendero cruza el último arroyo. Más arriba se acaba la hierba y unos largos zigzags suben por la pedrera.',
          ca: 'El camí travessa l’últim torrent. Més amunt s’acaba l’herba i unes llargues llaçades pugen per la tartera.',
        },
      },
    ],
  },
];
