import type { StageContent } from '@/domain/journey';

/** Logroño to Burgos. */
export const riojaStages: StageContent[] = [
  {
    id: 'najera',
    name: { en: 'Nájera', es: 'Nájera', ca: 'Nájera' },
    lengthM: 29000,
    story: {
      en: 'Nájera is pressed between the river Najerilla and a wall of red cliffs. The story goes that a king followed his falcon into a cave here and found a statue of the Virgin, with a bell, a lamp and a jar of lilies. The monastery of Santa María la Real is built against that cave, and kings of Navarre lie at its mouth.',
      es: 'Nájera se aprieta entre el Najerilla y una pared de peñas rojas. Cuentan que un rey entró tras su halcón en una cueva y halló una imagen de la Virgen, con una campana, una lámpara y una jarra de azucenas. El monasterio de Santa María la Real se levantó adosado a esa cueva, y a su entrada descansan reyes de Navarra.',
      ca: 'Nájera s’encaixa entre el Najerilla i una paret de cingles vermells. Expliquen que un rei va entrar en una cova darrere el seu falcó i hi va trobar una Mare de Déu, amb una campana, una llàntia i un gerro de lliris. El monestir de Santa María la Real es va bastir adossat a aquella cova, i a l’entrada hi reposen reis de Navarra.',
    },
    sights: [
      {
        id: 'la-grajera',
        offsetM: 5800,
        name: { en: 'La Grajera', es: 'La Grajera', ca: 'La Grajera' },
        text: {
          en: 'A reservoir built in 1883 is now a park, with ducks on the water and squirrels in the pines.',
          es: 'Un embalse de 1883 es hoy un parque, con patos en el agua y ardillas en los pinos.',
          ca: 'Un embassament del 1883 és avui un parc, amb ànecs a l’aigua i esquirols als pins.',
        },
      },
      {
        id: 'navarrete',
        offsetM: 12300,
        name: { en: 'Navarrete', es: 'Navarrete', ca: 'Navarrete' },
        text: {
          en: 'A hill town of potters. The doorway of its lost pilgrim hospital now serves as the cemetery gate.',
          es: 'Un pueblo de alfareros sobre un cerro. La portada de su antiguo hospital de peregrinos es hoy la del cementerio.',
          ca: 'Un poble de terrissaires dalt d’un turó. La portalada de l’antic hospital de pelegrins és avui la del cementiri.',
        },
      },
      {
        id: 'ventosa',
        offsetM: 19000,
        name: { en: 'Ventosa', es: 'Ventosa', ca: 'Ventosa' },
        text: {
          en: 'The square tower of San Saturnino looks out over vines planted in red clay.',
          es: 'La torre cuadrada de San Saturnino vigila las viñas plantadas en arcilla roja.',
          ca: 'El campanar quadrat de San Saturnino vigila les vinyes plantades en argila vermella.',
        },
      },
      {
        id: 'poyo-de-roldan',
        offsetM: 24300,
        name: { en: 'Poyo de Roldán', es: 'Poyo de Roldán', ca: 'Poyo de Roldán' },
        text: {
          en: 'On this hill, legend has Roland defeat the giant Ferragut. A round stone hut for vineyard guards stands by the path.',
          es: 'En este cerro sitúa la leyenda la victoria de Roldán sobre el gigante Ferragut. Junto al camino hay un guardaviñas de piedra.',
          ca: 'La llegenda situa en aquest turó la victòria de Rotllà sobre el gegant Ferragut. Vora el camí hi ha una barraca de vinya.',
        },
      },
    ],
  },
  {
    id: 'santo-domingo',
    name: { en: 'Santo Domingo', es: 'Santo Domingo', ca: 'Santo Domingo' },
    lengthM: 20700,
    story: {
      en: 'In the 11th century, a hermit named Domingo built a bridge, a road and a hospital for pilgrims, and a town grew around them. Santo Domingo de la Calzada keeps a live white cock and hen inside its cathedral. They recall a roast fowl that stood up and crowed to prove a young pilgrim innocent.',
      es: 'En el siglo XI, un ermitaño llamado Domingo hizo un puente, una calzada y un hospital para los peregrinos, y a su alrededor creció una ciudad. Santo Domingo de la Calzada guarda en su catedral un gallo y una gallina blancos, vivos. Recuerdan a la que cantó después de asada para probar la inocencia de un joven peregrino.',
      ca: 'Al segle XI, un ermità anomenat Domingo va fer un pont, una calçada i un hospital per als pelegrins, i al voltant hi va créixer una ciutat. Santo Domingo de la Calzada guarda a la catedral un gall i una gallina blancs, ben vius. Recorden la que va cantar després de rostida per provar la innocència d’un jove pelegrí.',
    },
    sights: [
      {
        id: 'azofra',
        offsetM: 5700,
        name: { en: 'Azofra', es: 'Azofra', ca: 'Azofra' },
        text: {
          en: 'This one-street village has lodged pilgrims since 1168, when a woman named Isabel founded a hospital for them.',
          es: 'Este pueblo de una sola calle aloja peregrinos desde 1168, cuando doña Isabel fundó un hospital para ellos.',
          ca: 'Aquest poble d’un sol carrer allotja pelegrins des del 1168, quan una dama anomenada Isabel hi va fundar un hospital per acollir-los.',
        },
      },
      {
        id: 'azofra-pillar',
        offsetM: 7400,
        name: { en: 'Azofra pillar', es: 'Rollo de Azofra', ca: 'Costell d’Azofra' },
        text: {
          en: 'A stone column among the fields marked the right to do justice here. Soon the vines give way to wheat.',
          es: 'Una columna de piedra entre los campos señalaba el derecho a impartir justicia. Pronto las viñas dejan paso al trigo.',
          ca: 'Una columna de pedra entre els camps marcava el dret d’impartir justícia. Aviat les vinyes cedeixen el pas al blat.',
        },
      },
      {
        id: 'ciruena',
        offsetM: 14900,
        name: { en: 'Cirueña', es: 'Cirueña', ca: 'Cirueña' },
        text: {
          en: 'Past a golf course and the old village, the track unrolls over bare hills. The Sierra de la Demanda fills the south.',
          es: 'Tras un campo de golf y el pueblo viejo, la pista se alarga por lomas desnudas. Al sur se alza la sierra de la Demanda.',
          ca: 'Passat un camp de golf i el poble vell, la pista s’estira per turons pelats. Al sud s’alça la serra de la Demanda.',
        },
      },
    ],
  },
  {
    id: 'belorado',
    name: { en: 'Belorado', es: 'Belorado', ca: 'Belorado' },
    lengthM: 22000,
    story: {
      en: 'You are in Castile now. Belorado sits under a pale cliff, where hermits once lived in caves and a stump of castle remains. Storks nest on the bell gable of Santa María. The town was granted a fair in 1116, one of the oldest recorded in Spain, and life still gathers in its arcaded square, around the bandstand.',
      es: 'Ya estás en Castilla. Belorado se arrima a un risco claro, con cuevas donde vivieron ermitaños y los restos de un castillo. Las cigüeñas anidan en la espadaña de Santa María. La villa obtuvo en 1116 una feria, de las más antiguas que se conocen en España, y la vida sigue girando en torno al quiosco de su plaza porticada.',
      ca: 'Ja ets a Castella. Belorado s’arrecera sota un cingle clar, amb coves on van viure ermitans i les restes d’un castell. Les cigonyes nien a l’espadanya de Santa María. La vila va obtenir el 1116 una fira, de les més antigues que es coneixen a Espanya, i la gent encara s’aplega a la plaça porxada, al voltant del quiosc.',
    },
    sights: [
      {
        id: 'granon',
        offsetM: 6500,
        name: { en: 'Grañón', es: 'Grañón', ca: 'Grañón' },
        text: {
          en: 'In the last village of La Rioja, pilgrims sleep on mats in rooms built into the church and cook supper together.',
          es: 'En el último pueblo de La Rioja, los peregrinos duermen en colchonetas dentro del edificio de la iglesia y preparan juntos la cena.',
          ca: 'A l’últim poble de la Rioja, els pelegrins dormen en màrfegues dins l’edifici de l’església i fan el sopar plegats.',
        },
      },
      {
        id: 'redecilla',
        offsetM: 10400,
        name: {
          en: 'Redecilla del Camino',
          es: 'Redecilla del Camino',
          ca: 'Redecilla del Camino',
        },
        text: {
          en: 'The church’s Romanesque font is carved as a whole city, with towers and rows of tiny windows.',
          es: 'La pila bautismal románica de la iglesia está tallada como una ciudad entera, con torres e hileras de ventanitas.',
          ca: 'La pica baptismal romànica de l’església està esculpida com tota una ciutat, amb torres i rengles de finestretes.',
        },
      },
      {
        id: 'viloria',
        offsetM: 14000,
        name: { en: 'Viloria de Rioja', es: 'Viloria de Rioja', ca: 'Viloria de Rioja' },
        text: {
          en: 'Santo Domingo, the road builder, was born in this quiet village around 1019.',
          es: 'En este pueblo tranquilo nació hacia 1019 santo Domingo, el constructor de caminos.',
          ca: 'En aquest poble tranquil va néixer cap al 1019 sant Domènec, el constructor de camins.',
        },
      },
      {
        id: 'villamayor-del-rio',
        offsetM: 17400,
        name: { en: 'Villamayor del Río', es: 'Villamayor del Río', ca: 'Villamayor del Río' },
        text: {
          en: 'They call it the village of three lies: it is no town, it is not large, and its river is a brook.',
          es: 'Lo llaman el pueblo de las tres mentiras: ni es villa, ni es mayor, ni tiene más río que un arroyo.',
          ca: 'En diuen el poble de les tres mentides: ni és vila, ni és major, ni té més riu que un rierol.',
        },
      },
    ],
  },
  {
    id: 'san-juan-de-ortega',
    name: { en: 'San Juan de Ortega', es: 'San Juan de Ortega', ca: 'San Juan de Ortega' },
    lengthM: 23900,
    story: {
      en: 'The forest opens on a pale church and a few houses. Juan, a follower of Santo Domingo, settled here among the nettles to shelter pilgrims from the bandits of the Montes de Oca. Twice a year, around the equinoxes, a ray of late sun crosses the church and rests for a few minutes on a carving of the Annunciation.',
      es: 'El bosque se abre ante una iglesia clara y unas pocas casas. Juan, discípulo de santo Domingo, se instaló aquí, entre ortigas, para proteger a los peregrinos de los bandidos de los Montes de Oca. Dos veces al año, por los equinoccios, un rayo de sol de la tarde cruza la iglesia y se posa unos minutos en el capitel de la Anunciación.',
      ca: 'El bosc s’obre davant d’una església clara i quatre cases. Joan, deixeble de sant Domènec, es va instal·lar aquí, entre ortigues, per protegir els pelegrins dels bandolers dels Montes de Oca. Dos cops l’any, pels equinoccis, un raig de sol de tarda travessa l’església i s’atura uns minuts al capitell de l’Anunciació.',
    },
    sights: [
      {
        id: 'tosantos',
        offsetM: 4800,
        name: { en: 'Tosantos', es: 'Tosantos', ca: 'Tosantos' },
        text: {
          en: 'Across the valley, the chapel of the Virgen de la Peña is cut into the face of the cliff.',
          es: 'Al otro lado del valle, la ermita de la Virgen de la Peña está excavada en la pared de roca.',
          ca: 'A l’altra banda de la vall, l’ermita de la Virgen de la Peña està excavada a la paret de roca.',
        },
      },
      {
        id: 'villafranca-de-oca',
        offsetM: 11900,
        name: {
          en: 'Villafranca Montes de Oca',
          es: 'Villafranca Montes de Oca',
          ca: 'Villafranca Montes de Oca',
        },
        text: {
          en: 'A giant natural shell serves as a basin in the church. Behind the old pilgrim hospital, the path climbs into the oaks.',
          es: 'Una concha natural gigante hace de pila en la iglesia. Tras el viejo hospital de peregrinos, el camino sube al robledal.',
          ca: 'Una conquilla natural gegant fa de pica a l’església. Darrere el vell hospital de pelegrins, el camí s’enfila a la roureda.',
        },
      },
      {
        id: 'la-pedraja',
        offsetM: 15600,
        name: { en: 'La Pedraja', es: 'La Pedraja', ca: 'La Pedraja' },
        text: {
          en: 'A plain monument remembers people shot in these hills in 1936. A wide track runs on through heather and pine.',
          es: 'Un sencillo monumento recuerda a los fusilados en estos montes en 1936. Una pista ancha sigue entre brezos y pinos.',
          ca: 'Un monument senzill recorda els afusellats en aquestes muntanyes el 1936. Una pista ampla continua entre brucs i pins.',
        },
      },
      {
        id: 'valdefuentes',
        offsetM: 18200,
        name: { en: 'Valdefuentes', es: 'Valdefuentes', ca: 'Valdefuentes' },
        text: {
          en: 'A little way off the track, a Gothic chapel is all that remains of a priory and its hospital.',
          es: 'Algo apartada de la pista, una ermita gótica es cuanto queda de un priorato y su hospital.',
          ca: 'Una mica apartada de la pista, una ermita gòtica és tot el que queda d’un priorat i del seu hospital.',
        },
      },
    ],
  },
  {
    id: 'burgos',
    name: { en: 'Burgos', es: 'Burgos', ca: 'Burgos' },
    lengthM: 25800,
    story: {
      en: 'After the long approach through the suburbs, two spires of pierced white stone rise over the roofs. Burgos cathedral was begun in 1221, and El Cid lies beneath its star-shaped vault. High in the nave, a figure called the Papamoscas opens his mouth as each hour strikes. Outside, a weary bronze pilgrim rests on a bench.',
      es: 'Tras la larga entrada por las afueras, dos agujas de piedra blanca y calada asoman sobre los tejados. La catedral de Burgos se empezó en 1221, y el Cid reposa bajo su bóveda estrellada. En lo alto de la nave, el Papamoscas abre la boca al dar las horas. Fuera, un peregrino de bronce descansa, rendido, en un banco.',
      ca: 'Després de la llarga entrada pels afores, dues agulles de pedra blanca i calada s’alcen sobre les teulades. La catedral de Burgos es va començar el 1221, i el Cid reposa sota la seva volta estrellada. Dalt de la nau, el Papamoscas obre la boca quan toquen les hores. A fora, un pelegrí de bronze reposa, esgotat, en un banc.',
    },
    sights: [
      {
        id: 'ages',
        offsetM: 3600,
        name: { en: 'Agés', es: 'Agés', ca: 'Agés' },
        text: {
          en: 'Timber-framed houses line the street. Just beyond them is a tiny bridge attributed to San Juan de Ortega.',
          es: 'Casas de entramado de madera bordean la calle. A la salida hay un puente diminuto que se atribuye a san Juan de Ortega.',
          ca: 'Cases d’entramat de fusta voregen el carrer. A la sortida hi ha un pont menut que s’atribueix a sant Joan d’Ortega.',
        },
      },
      {
        id: 'atapuerca',
        offsetM: 6100,
        name: { en: 'Atapuerca', es: 'Atapuerca', ca: 'Atapuerca' },
        text: {
          en: 'Caves in these low hills have yielded human remains more than a million years old.',
          es: 'Las cuevas de esta sierra baja han dado restos humanos de más de un millón de años.',
          ca: 'Les coves d’aquesta serra baixa han donat restes humanes de més d’un milió d’anys.',
        },
      },
      {
        id: 'atapuerca-cross',
        offsetM: 8500,
        name: { en: 'Atapuerca cross', es: 'Cruz de Atapuerca', ca: 'Creu d’Atapuerca' },
        text: {
          en: 'A tall wooden cross marks the stony top of the ridge. Burgos lies on the plain ahead, further than it looks.',
          es: 'Una alta cruz de madera marca la cima pedregosa. Burgos se ve en el llano, más lejos de lo que parece.',
          ca: 'Una creu alta de fusta marca el cim pedregós. Burgos es veu a la plana, més lluny que no sembla.',
        },
      },
      {
        id: 'orbaneja',
        offsetM: 14300,
        name: { en: 'Orbaneja Riopico', es: 'Orbaneja Riopico', ca: 'Orbaneja Riopico' },
        text: {
          en: 'The last village in the little valley of the Pico. Beyond it, the way bends around the city’s airfield.',
          es: 'El último pueblo del pequeño valle del Pico. Después, el camino rodea el aeropuerto de la ciudad.',
          ca: 'L’últim poble de la petita vall del Pico. Després, el camí voreja l’aeroport de la ciutat.',
        },
      },
      {
        id: 'gamonal',
        offsetM: 22000,
        name: { en: 'Gamonal', es: 'Gamonal', ca: 'Gamonal' },
        text: {
          en: 'Once a village and now part of Burgos, it keeps its Gothic church among the blocks of flats.',
          es: 'Fue pueblo y hoy es barrio de Burgos, pero conserva su iglesia gótica entre los bloques de pisos.',
          ca: 'Era un poble i avui és un barri de Burgos, però conserva l’església gòtica entre els blocs de pisos.',
        },
      },
    ],
  },
];
