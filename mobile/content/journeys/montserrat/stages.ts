import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'monastery',
    name: { en: 'The monastery', es: 'El monasterio', ca: 'El monestir' },
    lengthM: 3900,
    story: {
      en: 'The last steps bring you out beneath a wall of rounded rock. Abbot Oliba founded the monastery in 1025, and Benedictine monks still live here. Above the altar sits La Moreneta, the dark-faced Romanesque Virgin, holding an orb that pilgrims queue to touch. On school days, at one o’clock, the Escolania choir sings the Virolai.',
      es: 'Los últimos escalones te dejan al pie de un muro de rocas redondeadas. El abad Oliba fundó el monasterio en 1025 y aún lo habitan monjes benedictinos. Sobre el altar está la Moreneta, talla románica de rostro oscuro, y los peregrinos hacen cola para tocar la esfera que sostiene. Los días de clase, a la una, la Escolanía canta el Virolai.',
      ca: 'Els últims graons et deixen al peu d’un mur de roques arrodonides. L’abat Oliba va fundar el monestir el 1025, i encara hi viuen monjos benedictins. Damunt l’altar seu la Moreneta, talla romànica de rostre fosc, i els pelegrins fan cua per tocar la bola que sosté. Els dies d’escola, a la una, l’Escolania canta el Virolai.',
    },
    sights: [
      {
        id: 'cami-de-les-aigues',
        offsetM: 800,
        name: { en: 'Camí de les Aigües', es: 'Camí de les Aigües', ca: 'Camí de les Aigües' },
        text: {
          en: 'A broad, sunny track levels out above Monistrol. Below are the tiled roofs and the Gothic bridge over the Llobregat.',
          es: 'Una pista ancha y soleada llanea por encima de Monistrol. Abajo quedan los tejados y el puente gótico sobre el Llobregat.',
          ca: 'Una pista ampla i assolellada planeja per sobre de Monistrol. A baix queden les teulades i el pont gòtic del Llobregat.',
        },
      },
      {
        id: 'tres-quarts',
        offsetM: 1700,
        name: {
          en: 'Drecera dels Tres Quarts',
          es: 'Drecera dels Tres Quarts',
          ca: 'Drecera dels Tres Quarts',
        },
        text: {
          en: 'The old short cut to the monastery leaves the track and climbs in earnest. Its name means three quarters, and nobody is quite sure why.',
          es: 'El viejo atajo del monasterio deja la pista y empieza a subir de verdad. Lo llaman de los tres cuartos, y nadie sabe muy bien por qué.',
          ca: 'La vella drecera del monestir deixa la pista i s’enfila de valent. Ningú no sap ben bé d’on li ve el nom.',
        },
      },
      {
        id: 'coll-de-les-baranes',
        offsetM: 3300,
        name: { en: 'Coll de les Baranes', es: 'Coll de les Baranes', ca: 'Coll de les Baranes' },
        text: {
          en: 'A stairway beside the water main ends at this small saddle. Nearby pass the yellow cabins of the cable car, which opened in 1930.',
          es: 'Una escalera junto a la conducción de agua termina en este pequeño collado. Cerca pasan las cabinas amarillas del Aeri, inaugurado en 1930.',
          ca: 'Una escala arran de la canonada de l’aigua s’acaba en aquest collet. A prop passen les cabines grogues de l’Aeri, inaugurat el 1930.',
        },
      },
    ],
  },
  {
    id: 'creu-de-sant-miquel',
    name: { en: 'Creu de Sant Miquel', es: 'Creu de Sant Miquel', ca: 'Creu de Sant Miquel' },
    lengthM: 1400,
    story: {
      en: 'A tall cross stands at the tip of a spur, with air on three sides. From its railing you see the whole monastery at once, small on its ledge. Far below, the Llobregat bends away towards Barcelona. This was the main approach in the Middle Ages, and near here pilgrims from Collbató first saw where they were going.',
      es: 'Una cruz alta se alza en la punta de un espolón, con el vacío por tres lados. Desde la barandilla ves el monasterio entero, pequeño en su repisa. Muy abajo, el Llobregat serpentea hacia Barcelona. Este era el acceso principal en la Edad Media, y por aquí los peregrinos de Collbató veían por primera vez su destino.',
      ca: 'Una creu alta s’alça a la punta d’un esperó, amb el buit a tres bandes. Des de la barana veus el monestir sencer, petit al seu replà. Molt avall, el Llobregat serpenteja cap a Barcelona. Aquest era l’accés principal a l’edat mitjana, i per aquí els romeus que venien de Collbató veien el santuari per primer cop.',
    },
    sights: [
      {
        id: 'roca-de-la-llicencia',
        offsetM: 600,
        name: {
          en: 'Roca de la Llicència',
          es: 'Roca de la Llicència',
          ca: 'Roca de la Llicència',
        },
        text: {
          en: 'This fallen boulder once marked how far a monk could stroll alone without asking leave.',
          es: 'Esta gran roca caída marcaba hasta dónde podía pasear un monje a solas sin pedir permiso.',
          ca: 'Aquest roc caigut marcava fins on podia passejar un monjo tot sol sense demanar permís.',
        },
      },
    ],
  },
  {
    id: 'pla-de-les-tarantules',
    name: { en: 'Pla de les Taràntules', es: 'Pla de les Taràntules', ca: 'Pla de les Taràntules' },
    lengthM: 1600,
    story: {
      en: 'The track levels out beside the top station of the Sant Joan funicular, which has been climbing its gully since 1918. Look closely at the rock: it is all pebbles, left by rivers at the edge of a vanished sea and cemented together. A little way off, hermits built their cells into a long crack in the cliff.',
      es: 'La pista se allana junto a la estación superior del funicular de Sant Joan, que remonta su canal desde 1918. Mira la roca de cerca: son todo guijarros, que los ríos dejaron a orillas de un mar desaparecido y el tiempo cementó. Un poco más allá, los ermitaños encajaron sus celdas en una larga grieta de la pared.',
      ca: 'La pista s’aplana al costat de l’estació superior del funicular de Sant Joan, que remunta la canal des del 1918. Mira la roca de prop: tot són còdols, que els rius van deixar a la vora d’un mar desaparegut i el temps va cimentar. Una mica més enllà, els ermitans van encabir les cel·les en una llarga balma del cingle.',
    },
    sights: [
      {
        id: 'capella-de-sant-miquel',
        offsetM: 300,
        name: {
          en: 'Sant Miquel chapel',
          es: 'Capilla de Sant Miquel',
          ca: 'Capella de Sant Miquel',
        },
        text: {
          en: 'A plain wayside chapel is dedicated to the archangel Michael, long held to be the guardian of the mountain.',
          es: 'Una capilla sencilla, al borde del camino, honra al arcángel Miguel, tenido desde antiguo por protector de la montaña.',
          ca: 'Una capella senzilla, a peu de camí, honora l’arcàngel Miquel, tingut des d’antic per protector de la muntanya.',
        },
      },
      {
        id: 'pla-de-sant-miquel',
        offsetM: 700,
        name: { en: 'Pla de Sant Miquel', es: 'Pla de Sant Miquel', ca: 'Pla de Sant Miquel' },
        text: {
          en: 'The old road to Collbató drops away at this junction. Yours turns steeply uphill, through rosemary and box.',
          es: 'En este cruce, el camino viejo de Collbató empieza a bajar. El tuyo sube con fuerza entre romero y boj.',
          ca: 'En aquesta cruïlla, el camí vell de Collbató comença a baixar. El teu s’enfila de dret entre romaní i boix.',
        },
      },
    ],
  },
  {
    id: 'sant-jeroni',
    name: { en: 'Sant Jeroni', es: 'Sant Jeroni', ca: 'Sant Jeroni' },
    lengthM: 3500,
    story: {
      en: 'One more flight of steps, and there is no mountain left. You stand at 1,236 metres, on a railed platform where a steel dial names the horizon. The Pyrenees lie to the north and the sea to the south; on the clearest days, Mallorca. Every needle you looked up at from the river is now below you.',
      es: 'Un último tramo de escalones y ya no queda montaña. Estás a 1236 metros, en un mirador donde una rosa de los vientos pone nombre al horizonte. Al norte, los Pirineos; al sur, el mar y, en los días más claros, Mallorca. Todas las agujas que mirabas desde el río quedan ahora a tus pies.',
      ca: 'Un últim tram de graons i ja no queda muntanya. Ets a 1.236 metres, en un mirador on una rosa dels vents posa nom a l’horitzó. Al nord, el Pirineu; al sud, el mar i, els dies més clars, Mallorca. Totes les agulles que miraves des del riu, ara les tens als peus.',
    },
    sights: [
      {
        id: 'gorra-frigia',
        offsetM: 800,
        name: { en: 'Gorra Frígia', es: 'Gorra Frígia', ca: 'Gorra Frígia' },
        text: {
          en: 'The tallest of the needles called the Gorres is named after the Phrygian cap. A cross stands on top, where only climbers go.',
          es: 'La más alta de las agujas de les Gorres debe su nombre al gorro frigio. La corona una cruz a la que solo se llega escalando.',
          ca: 'La més alta de les Gorres té la forma del barret que li dona nom. La corona una creu on només s’arriba escalant.',
        },
      },
      {
        id: 'serra-de-les-paparres',
        offsetM: 1700,
        name: {
          en: 'Serra de les Paparres',
          es: 'Serra de les Paparres',
          ca: 'Serra de les Paparres',
        },
        text: {
          en: 'Beyond a narrow gap in the rock the view opens. Across the valley stands Cavall Bernat, the best-known needle on the mountain.',
          es: 'Tras un paso estrecho entre rocas se abre la vista. Al otro lado del valle se yergue el Cavall Bernat, la aguja más famosa de la montaña.',
          ca: 'Passat un pas estret entre roques, la vista s’obre. A l’altra banda de la vall es dreça el Cavall Bernat, l’agulla més coneguda de la muntanya.',
        },
      },
      {
        id: 'capella-de-sant-jeroni',
        offsetM: 3100,
        name: {
          en: 'Sant Jeroni chapel',
          es: 'Capilla de Sant Jeroni',
          ca: 'Capella de Sant Jeroni',
        },
        text: {
          en: 'A small chapel among holm oaks recalls the highest of the hermitages. Ibex often graze on the rocks above.',
          es: 'Una pequeña capilla entre encinas recuerda la más alta de las ermitas. En las rocas de arriba suelen pastar cabras montesas.',
          ca: 'Una capelleta entre alzines recorda la més alta de les ermites. A les roques de sobre sovint pasturen cabres salvatges.',
        },
      },
    ],
  },
];
