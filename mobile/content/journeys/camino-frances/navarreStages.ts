import type { StageContent } from '@/domain/journey';

/** Pamplona to Logroño. */
export const navarreStages: StageContent[] = [
  {
    id: 'puente-la-reina',
    name: { en: 'Puente la Reina', es: 'Puente la Reina', ca: 'Puente la Reina' },
    lengthM: 23900,
    story: {
      en: 'The road from Aragon has joined yours, and the Calle Mayor runs dead straight to the river. There stands the bridge that gave the town its name, built in the 11th century at the wish of a queen, though no one is sure which. On a still evening, its six arches and their reflections make six circles in the Arga.',
      es: 'El camino de Aragón ya se ha unido al tuyo, y la calle Mayor va recta hasta el río. Allí está el puente que dio nombre a la villa, levantado en el siglo XI por deseo de una reina, aunque no se sabe bien cuál. En las tardes sin viento, sus seis arcos y sus reflejos dibujan seis círculos en el Arga.',
      ca: 'El camí d’Aragó ja s’ha unit al teu, i el carrer Major va de dret fins al riu. Allà hi ha el pont que va donar nom a la vila, bastit al segle XI per desig d’una reina, tot i que no se sap ben bé quina. Els capvespres sense vent, els sis arcs i el seu reflex dibuixen sis cercles a l’Arga.',
    },
    sights: [
      {
        id: 'cizur-menor',
        offsetM: 4900,
        name: { en: 'Cizur Menor', es: 'Cizur Menor', ca: 'Cizur Menor' },
        text: {
          en: 'The Knights of St John kept a house here, and their Romanesque church still stands. Wheat fields begin beyond it.',
          es: 'La orden de San Juan tuvo aquí una encomienda, y su iglesia románica sigue en pie. Después empiezan los trigales.',
          ca: 'L’orde de Sant Joan hi va tenir una comanda, i l’església romànica encara és dreta. Després comencen els camps de blat.',
        },
      },
      {
        id: 'zariquiegui',
        offsetM: 11000,
        name: { en: 'Zariquiegui', es: 'Zariquiegui', ca: 'Zariquiegui' },
        text: {
          en: 'Rest by the Romanesque doorway of San Andrés. Behind you lie Pamplona and the mountains you have crossed.',
          es: 'Descansa junto a la portada románica de San Andrés. Atrás quedan Pamplona y los montes que has cruzado.',
          ca: 'Reposa vora la portalada romànica de San Andrés. Enrere queden Pamplona i les muntanyes que has travessat.',
        },
      },
      {
        id: 'alto-del-perdon',
        offsetM: 13300,
        name: { en: 'Alto del Perdón', es: 'Alto del Perdón', ca: 'Alto del Perdón' },
        text: {
          en: 'A procession of sheet-metal pilgrims leans into the wind, on foot, horse and donkey, beneath a line of turbines.',
          es: 'Una comitiva de peregrinos de chapa avanza contra el viento, a pie, a caballo y en burro, bajo los aerogeneradores.',
          ca: 'Una comitiva de pelegrins de xapa avança contra el vent, a peu, a cavall i amb ase, sota els aerogeneradors.',
        },
      },
      {
        id: 'muruzabal',
        offsetM: 19500,
        name: { en: 'Muruzábal', es: 'Muruzábal', ca: 'Muruzábal' },
        text: {
          en: 'Among almond trees, a side path leads to Eunate, an eight-sided church alone in the fields.',
          es: 'Entre almendros, un desvío lleva a Eunate, una iglesia octogonal sola en medio de los campos.',
          ca: 'Entre ametllers, un trencall mena a Eunate, una església octogonal tota sola enmig dels camps.',
        },
      },
    ],
  },
  {
    id: 'estella',
    name: { en: 'Estella', es: 'Estella', ca: 'Estella' },
    lengthM: 21600,
    story: {
      en: 'King Sancho Ramírez founded Estella around 1090, in a bend of the Ega, and invited merchants from beyond the Pyrenees to settle. The medieval pilgrim’s guide praises its bread, wine and sweet water. A long stair climbs to San Pedro de la Rúa. Opposite, on the palace of the kings of Navarre, Roland fights a giant on a stone capital.',
      es: 'El rey Sancho Ramírez fundó Estella hacia 1090, en un meandro del Ega, y llamó a mercaderes del otro lado de los Pirineos. La guía medieval del peregrino alaba su pan, su vino y su agua dulce. Una larga escalinata sube a San Pedro de la Rúa. Enfrente, en un capitel del palacio de los reyes de Navarra, Roldán lucha con un gigante.',
      ca: 'El rei Sanç Ramires va fundar Estella cap al 1090, en un meandre de l’Ega, i hi va cridar mercaders de l’altra banda dels Pirineus. La guia medieval del pelegrí en lloa el pa, el vi i l’aigua dolça. Una llarga escalinata puja a San Pedro de la Rúa. Al davant, en un capitell del palau dels reis de Navarra, Rotllà lluita amb un gegant.',
    },
    sights: [
      {
        id: 'maneru',
        offsetM: 4800,
        name: { en: 'Mañeru', es: 'Mañeru', ca: 'Mañeru' },
        text: {
          en: 'A wine village with coats of arms over its doors. Vines and olives line the path out.',
          es: 'Un pueblo vinatero, con escudos sobre las puertas. A la salida te acompañan viñas y olivos.',
          ca: 'Un poble vinater, amb escuts damunt les portes. A la sortida t’acompanyen vinyes i oliveres.',
        },
      },
      {
        id: 'cirauqui',
        offsetM: 7500,
        name: { en: 'Cirauqui', es: 'Cirauqui', ca: 'Cirauqui' },
        text: {
          en: 'You climb through the hilltop village and leave it on worn paving, traditionally held to be Roman.',
          es: 'Subes por un pueblo encaramado en su cerro y sales por un empedrado gastado que se tiene por romano.',
          ca: 'Puges per un poble enfilat dalt d’un turó i en surts per un empedrat gastat que es considera romà.',
        },
      },
      {
        id: 'rio-salado',
        offsetM: 12000,
        name: { en: 'Río Salado', es: 'Río Salado', ca: 'Riu Salado' },
        text: {
          en: 'The medieval guide warned that this salty stream killed any horse that drank. A small two-arched bridge keeps you dry.',
          es: 'La guía medieval advertía de que estas aguas mataban al caballo que las bebía. Un puentecillo de dos arcos las salva.',
          ca: 'La guia medieval advertia que aquestes aigües matarien el cavall que en begués. Un pontet de dos arcs les salva.',
        },
      },
      {
        id: 'villatuerta',
        offsetM: 17800,
        name: { en: 'Villatuerta', es: 'Villatuerta', ca: 'Villatuerta' },
        text: {
          en: 'A humped bridge crosses the Iranzu. By the church stands a statue of San Veremundo, patron of the Camino in Navarre.',
          es: 'Un puente alomado cruza el Iranzu. Junto a la iglesia hay una estatua de san Veremundo, patrón del Camino en Navarra.',
          ca: 'Un pont d’esquena d’ase travessa l’Iranzu. Vora l’església hi ha una estàtua de sant Veremund, patró del Camí a Navarra.',
        },
      },
    ],
  },
  {
    id: 'los-arcos',
    name: { en: 'Los Arcos', es: 'Los Arcos', ca: 'Los Arcos' },
    lengthM: 21300,
    story: {
      en: 'After hours of empty farmland, Los Arcos appears only at the last moment. Its long street opens into a small square, where café tables stand under the Renaissance tower of Santa María. The church is sober outside and gilded or painted on almost every surface within. Beside it, the Portal de Castilla frames the way west.',
      es: 'Tras horas de campos vacíos, Los Arcos no aparece hasta el último momento. Su calle larga desemboca en una plaza pequeña, con mesas al pie de la torre renacentista de Santa María. La iglesia, sobria por fuera, está dorada o pintada por dentro casi palmo a palmo. Al lado, el Portal de Castilla enmarca el camino hacia el oeste.',
      ca: 'Després d’hores de camps buits, Los Arcos no apareix fins a l’últim moment. El carrer llarg desemboca en una placeta, amb taules al peu del campanar renaixentista de Santa María. L’església, sòbria per fora, està daurada o pintada per dins gairebé pam a pam. Al costat, el Portal de Castella emmarca el camí cap a ponent.',
    },
    sights: [
      {
        id: 'irache',
        offsetM: 2600,
        name: {
          en: 'Irache wine fountain',
          es: 'Fuente del vino de Irache',
          ca: 'Font del vi d’Irache',
        },
        text: {
          en: 'Beside the old monastery, a winery has set two taps in its wall. One gives water and the other red wine.',
          es: 'Junto al viejo monasterio, una bodega ha puesto dos grifos en su pared. De uno sale agua y del otro, vino tinto.',
          ca: 'Al costat del vell monestir, un celler ha posat dues aixetes a la paret. De l’una raja aigua i de l’altra, vi negre.',
        },
      },
      {
        id: 'monjardin',
        offsetM: 9100,
        name: {
          en: 'Villamayor de Monjardín',
          es: 'Villamayor de Monjardín',
          ca: 'Villamayor de Monjardín',
        },
        text: {
          en: 'A ruined castle tops the conical hill. Just before the village, steps lead under twin arches to a cool medieval cistern.',
          es: 'Un castillo en ruinas corona el monte cónico. Antes del pueblo, unos peldaños bajan tras dos arcos a un fresco aljibe medieval.',
          ca: 'Un castell en ruïnes corona el turó cònic. Abans del poble, uns graons baixen sota dos arcs a una cisterna medieval ben fresca.',
        },
      },
      {
        id: 'cogullo',
        offsetM: 15000,
        name: { en: 'Fields of Cogullo', es: 'Campos de Cogullo', ca: 'Camps de Cogullo' },
        text: {
          en: 'There is no village for hours, only a pale track rolling between wheat, vines and pine-topped slopes.',
          es: 'No hay un pueblo en horas, solo una pista clara que ondula entre trigo, viñas y laderas de pinos.',
          ca: 'No hi ha cap poble durant hores, només una pista clara que oneja entre blat, vinyes i vessants de pins.',
        },
      },
    ],
  },
  {
    id: 'logrono',
    name: { en: 'Logroño', es: 'Logroño', ca: 'Logronyo' },
    lengthM: 27600,
    story: {
      en: 'A long stone bridge carries you over the Ebro into the capital of La Rioja. The Rúa Vieja runs above old wine cellars to the church of Santiago, where a giant game of the goose is laid into the paving, its squares marked with places on the Camino. In Calle Laurel, each bar is known for one small dish.',
      es: 'Un largo puente de piedra te lleva sobre el Ebro a la capital de La Rioja. La Rúa Vieja pasa sobre antiguos calados de vino y llega a la iglesia de Santiago, donde un enorme juego de la oca ocupa el suelo, con lugares del Camino en sus casillas. En la calle Laurel, cada bar tiene su pincho.',
      ca: 'Un llarg pont de pedra et porta per sobre l’Ebre a la capital de la Rioja. La Rúa Vieja passa damunt de cellers antics cap a l’església de Santiago, on un enorme joc de l’oca ocupa el paviment, amb indrets del Camí a les caselles. Al carrer Laurel, cada bar té la seva tapa.',
    },
    sights: [
      {
        id: 'torres-del-rio',
        offsetM: 7600,
        name: { en: 'Torres del Río', es: 'Torres del Río', ca: 'Torres del Río' },
        text: {
          en: 'Inside the small, eight-sided church of the Holy Sepulchre, the ribs of the dome cross to make a star.',
          es: 'En la pequeña iglesia octogonal del Santo Sepulcro, los nervios de la cúpula se cruzan y forman una estrella.',
          ca: 'A la petita església octogonal del Sant Sepulcre, els nervis de la cúpula s’encreuen i formen una estrella.',
        },
      },
      {
        id: 'virgen-del-poyo',
        offsetM: 10400,
        name: { en: 'Virgen del Poyo', es: 'Virgen del Poyo', ca: 'Virgen del Poyo' },
        text: {
          en: 'Legend says that this chapel’s statue came back each time it was carried off to Viana. The Ebro valley opens ahead.',
          es: 'Cuentan que la imagen de esta ermita volvía cada vez que se la llevaban a Viana. Delante se abre el valle del Ebro.',
          ca: 'Diuen que la imatge d’aquesta ermita tornava cada cop que se l’enduien a Viana. Al davant s’obre la vall de l’Ebre.',
        },
      },
      {
        id: 'viana',
        offsetM: 18000,
        name: { en: 'Viana', es: 'Viana', ca: 'Viana' },
        text: {
          en: 'The last town in Navarre. Cesare Borgia, killed nearby in 1507, lies under a slab outside the church door.',
          es: 'La última ciudad de Navarra. César Borgia, muerto cerca de aquí en 1507, yace bajo una losa a la puerta de la iglesia.',
          ca: 'L’última ciutat de Navarra. Cèsar Borja, mort a prop d’aquí el 1507, reposa sota una llosa a la porta de l’església.',
        },
      },
      {
        id: 'las-canas',
        offsetM: 22500,
        name: { en: 'Las Cañas lagoon', es: 'Laguna de Las Cañas', ca: 'Llacuna de Las Cañas' },
        text: {
          en: 'Herons nest in the reeds of this wetland, just short of the border with La Rioja.',
          es: 'Las garzas anidan entre los carrizos de este humedal, a un paso de La Rioja.',
          ca: 'Els agrons nien al canyissar d’aquest aiguamoll, a tocar de la Rioja.',
        },
      },
    ],
  },
];
