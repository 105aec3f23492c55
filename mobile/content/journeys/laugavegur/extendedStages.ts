import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'fimmvorduhals',
    name: { en: 'Fimmvörðuháls', es: 'Fimmvörðuháls', ca: 'Fimmvörðuháls' },
    lengthM: 12000,
    story: {
      en: 'The pass of the five cairns lies at over 1,000 metres, with a glacier on either hand: Eyjafjallajökull to the west, Mýrdalsjökull to the east. Marker poles lead you over snow and ash to a small hut on the ridge. The weather can turn in minutes here. When it clears, you see the Atlantic.',
      es: 'El paso de los cinco hitos supera los 1000 metros y tiene un glaciar a cada lado: el Eyjafjallajökull al oeste y el Mýrdalsjökull al este. Unas estacas te guían por la nieve y la ceniza hasta un pequeño refugio en la cresta. Aquí el tiempo cambia en minutos. Cuando despeja, se ve el Atlántico.',
      ca: 'El pas de les cinc fites supera els 1.000 metres i té una glacera a cada banda: l’Eyjafjallajökull a ponent i el Mýrdalsjökull a llevant. Unes estaques et guien per la neu i la cendra fins a un petit refugi a la carena. Aquí el temps canvia en pocs minuts. Quan escampa, es veu l’Atlàntic.',
    },
    sights: [
      {
        id: 'basar',
        offsetM: 2000,
        name: { en: 'Básar', es: 'Básar', ca: 'Básar' },
        text: {
          en: 'Across the Krossá, huts and tents hide among the birches of Goðaland, the land of the gods. The climb starts here.',
          es: 'Al otro lado del Krossá, refugios y tiendas se esconden entre los abedules de Goðaland, la tierra de los dioses. Aquí empieza la subida.',
          ca: 'A l’altra banda del Krossá, refugis i tendes s’amaguen entre els bedolls de Goðaland, la terra dels déus. Aquí comença la pujada.',
        },
      },
      {
        id: 'kattarhryggir',
        offsetM: 4200,
        name: { en: 'Kattarhryggir', es: 'Kattarhryggir', ca: 'Kattarhryggir' },
        text: {
          en: 'The “cat’s spines” are a ridge hardly wider than the path, with a green ravine on each side.',
          es: 'Los «lomos de gato» son una cresta apenas más ancha que el sendero, con un barranco verde a cada lado.',
          ca: 'Les «esquenes de gat» són una cresta amb prou feines més ampla que el camí, amb un barranc verd a cada banda.',
        },
      },
      {
        id: 'morinsheidi',
        offsetM: 7000,
        name: { en: 'Morinsheiði', es: 'Morinsheiði', ca: 'Morinsheiði' },
        text: {
          en: 'A stony plateau, flat as a table, ends at the narrow neck of Heljarkambur.',
          es: 'Una meseta de piedras, lisa como una mesa, termina en el estrecho paso de Heljarkambur.',
          ca: 'Un altiplà de pedres, llis com una taula, s’acaba al pas estret de Heljarkambur.',
        },
      },
      {
        id: 'magni-and-modi',
        offsetM: 9800,
        name: { en: 'Magni and Móði', es: 'Magni y Móði', ca: 'Magni i Móði' },
        text: {
          en: 'These two red craters did not exist before March 2010. They are named after the sons of Thor.',
          es: 'Estos dos cráteres rojos no existían antes de marzo de 2010. Llevan el nombre de los hijos de Thor.',
          ca: 'Aquests dos cràters vermells no existien abans del març del 2010. Duen el nom dels fills de Thor.',
        },
      },
    ],
  },
  {
    id: 'skogar',
    name: { en: 'Skógar', es: 'Skógar', ca: 'Skógar' },
    lengthM: 15000,
    story: {
      en: 'The river you have followed all day reaches the old sea cliff and steps off it. Skógafoss falls 60 metres, often with a rainbow in its spray. They say a settler hid a chest of gold behind it, and that only the handle was ever pulled out. You take the stairs down to level grass. The highlands are all behind you.',
      es: 'El río que has seguido todo el día llega al antiguo acantilado marino y se lanza al vacío. Skógafoss cae 60 metros, a menudo con un arcoíris en la bruma. Cuentan que un colono escondió detrás un cofre de oro y que solo lograron sacar el asa. Bajas la escalera hasta la hierba llana. Ya has dejado atrás las tierras altas.',
      ca: 'El riu que has seguit tot el dia arriba a l’antic penya-segat marí i s’hi llança. Skógafoss cau 60 metres, sovint amb un arc de Sant Martí entre els esquitxos. Expliquen que un colon hi va amagar un cofre d’or i que només en van poder treure la nansa. Baixes l’escala fins a l’herba plana. Ja has deixat enrere les terres altes.',
    },
    sights: [
      {
        id: 'landnordurstungur',
        offsetM: 3200,
        name: { en: 'Landnorðurstungur', es: 'Landnorðurstungur', ca: 'Landnorðurstungur' },
        text: {
          en: 'Marker posts lead down bare slopes of gravel and ash. Meltwater gathers on every side to make the Skógá.',
          es: 'Las estacas bajan por laderas desnudas de grava y ceniza. El agua del deshielo se junta por todas partes para formar el Skógá.',
          ca: 'Les estaques baixen per vessants pelats de grava i cendra. L’aigua del desglaç s’aplega de tot arreu per formar l’Skógá.',
        },
      },
      {
        id: 'skoga-footbridge',
        offsetM: 7000,
        name: { en: 'Skógá footbridge', es: 'Pasarela del Skógá', ca: 'Passarel·la de l’Skógá' },
        text: {
          en: 'A narrow bridge takes you to the east bank. From here to the coast the river drops over some twenty waterfalls.',
          es: 'Un puente estrecho te lleva a la orilla este. De aquí a la costa, el río salta una veintena de cascadas.',
          ca: 'Un pont estret et duu a la riba de llevant. D’aquí a la costa, el riu fa una vintena de salts.',
        },
      },
      {
        id: 'skoga-gorge',
        offsetM: 11000,
        name: { en: 'Skógá gorge', es: 'Garganta del Skógá', ca: 'Gorja de l’Skógá' },
        text: {
          en: 'Moss returns, then grass, then sheep. Each waterfall is still in your ears when the next comes into sight.',
          es: 'Vuelve el musgo, luego la hierba, luego las ovejas. Aún oyes una cascada cuando ya asoma la siguiente.',
          ca: 'Torna la molsa, després l’herba, després les ovelles. Encara sents un salt d’aigua quan ja treu el cap el següent.',
        },
      },
    ],
  },
];
