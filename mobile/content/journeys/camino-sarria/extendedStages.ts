import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'negreira',
    name: { en: 'Negreira', es: 'Negreira', ca: 'Negreira' },
    lengthM: 20600,
    story: {
      en: 'This is the one Camino that begins in Santiago, and it is quieter from the first street. Negreira is the market town of the Barcala valley. At its far end, the road passes under three arches of a battlemented gallery, which joins the Pazo do Cotón to its chapel. Nearby, a sculpture remembers the families parted by emigration.',
      es: 'Este es el único Camino que empieza en Santiago, y es más tranquilo ya desde la primera calle. Negreira es la villa principal del valle de A Barcala. A la salida, la calzada pasa bajo los tres arcos de una galería almenada que une el pazo do Cotón con su capilla. Cerca, una escultura recuerda a las familias que separó la emigración.',
      ca: 'Aquest és l’únic Camí que comença a Santiago, i des del primer carrer ja és més silenciós. Negreira és la vila principal de la vall d’A Barcala. A la sortida, el carrer passa sota els tres arcs d’una galeria emmerletada que uneix el Pazo do Cotón amb la seva capella. A prop, una escultura recorda les famílies que l’emigració va separar.',
    },
    sights: [
      {
        id: 'sarela',
        offsetM: 2200,
        name: { en: 'Sarela de Abaixo', es: 'Sarela de Abaixo', ca: 'Sarela de Abaixo' },
        text: {
          en: 'Above the ruined tanneries on the Sarela, turn round. This is your last view of the cathedral towers.',
          es: 'Pasadas las curtidurías en ruinas del Sarela, date la vuelta. Es la última vez que ves las torres de la catedral.',
          ca: 'Passades les adoberies en ruïnes del Sarela, gira’t. És l’última vegada que veus les torres de la catedral.',
        },
      },
      {
        id: 'quintans',
        offsetM: 7000,
        name: { en: 'Quintáns', es: 'Quintáns', ca: 'Quintáns' },
        text: {
          en: 'Woods of oak and pine open into the Roxos valley, where a much-mended medieval bridge crosses the stream.',
          es: 'Los robles y los pinos dan paso al valle de Roxos, donde un puente medieval, muy reformado, cruza el arroyo.',
          ca: 'Els roures i els pins donen pas a la vall de Roxos, on un pont medieval, molt refet, travessa el rierol.',
        },
      },
      {
        id: 'augapesada',
        offsetM: 11500,
        name: { en: 'Augapesada', es: 'Augapesada', ca: 'Augapesada' },
        text: {
          en: 'A little round-arched bridge marks the foot of the climb to Mar de Ovellas, the sea of sheep.',
          es: 'Un puentecillo de medio punto marca el pie de la subida a Mar de Ovellas, el mar de ovejas.',
          ca: 'Un pontet de mig punt marca el peu de la pujada a Mar de Ovellas, el mar d’ovelles.',
        },
      },
      {
        id: 'trasmonte',
        offsetM: 14900,
        name: { en: 'Trasmonte', es: 'Trasmonte', ca: 'Trasmonte' },
        text: {
          en: 'The name means beyond the hill, and so it is. A baroque church stands just off the road down to the Tambre.',
          es: 'El nombre no engaña: el monte ya queda atrás. Una iglesia barroca asoma junto a la bajada hacia el Tambre.',
          ca: 'El nom no enganya: la muntanya ja queda enrere. Una església barroca treu el cap vora la baixada cap al Tambre.',
        },
      },
      {
        id: 'ponte-maceira',
        offsetM: 16800,
        name: { en: 'A Ponte Maceira', es: 'A Ponte Maceira', ca: 'A Ponte Maceira' },
        text: {
          en: 'Five medieval arches cross the Tambre below a weir. The old mills on the bank still have their stones.',
          es: 'Cinco arcos medievales cruzan el Tambre al pie de una presa. Los viejos molinos de la orilla conservan sus muelas.',
          ca: 'Cinc arcs medievals travessen el Tambre sota una resclosa. Els vells molins de la riba encara conserven les moles.',
        },
      },
    ],
  },
  {
    id: 'olveiroa',
    name: { en: 'Olveiroa', es: 'Olveiroa', ca: 'Olveiroa' },
    lengthM: 33600,
    story: {
      en: 'A long stretch of maize fields and wind turbines ends in a small village by the Xallas. Olveiroa is full of hórreos, built entirely of stone and raised on legs with round caps that mice cannot climb past. The hostel is spread among restored village houses. Somewhere beyond the next ridge is the sea.',
      es: 'Un largo trecho de maizales y aerogeneradores termina en una aldea junto al Xallas. Olveiroa está llena de hórreos, todos de piedra, alzados sobre pies con unas losas redondas, los tornarratos, que cierran el paso a los ratones. El albergue se reparte entre varias casas restauradas. En algún lugar, detrás de la próxima sierra, está el mar.',
      ca: 'Un llarg tram de camps de blat de moro i aerogeneradors s’acaba en un poblet vora el Xallas. Olveiroa és plena d’hórreos, tots de pedra, alçats sobre peus amb unes lloses rodones que barren el pas als ratolins. L’alberg es reparteix entre diverses cases restaurades. En algun lloc, darrere la pròxima serra, hi ha el mar.',
    },
    sights: [
      {
        id: 'zas',
        offsetM: 3300,
        name: { en: 'Zas', es: 'Zas', ca: 'Zas' },
        text: {
          en: 'Beyond the village, a walled path picks up the line of the old royal road to Fisterra.',
          es: 'A la salida de la aldea, una senda entre muros retoma el trazado del antiguo Camiño Real a Fisterra.',
          ca: 'A la sortida del poble, un sender entre murs reprèn el traçat de l’antic camí ral de Fisterra.',
        },
      },
      {
        id: 'a-pena',
        offsetM: 8200,
        name: { en: 'A Pena', es: 'A Pena', ca: 'A Pena' },
        text: {
          en: 'After a steady climb through oak and chestnut, you come to the church of San Mamede and its priest’s house.',
          es: 'Tras una subida constante entre robles y castaños aparecen la iglesia de San Mamede y su casa rectoral.',
          ca: 'Després d’una pujada constant entre roures i castanyers, trobes l’església de San Mamede i la rectoria.',
        },
      },
      {
        id: 'vilaserio',
        offsetM: 12800,
        name: { en: 'Vilaserío', es: 'Vilaserío', ca: 'Vilaserío' },
        text: {
          en: 'The old village school became a shelter for pilgrims. The woods are thinning now into open upland.',
          es: 'La antigua escuela de la aldea se convirtió en albergue de peregrinos. El bosque empieza a dar paso a tierras abiertas.',
          ca: 'L’antiga escola del poble es va convertir en alberg de pelegrins. El bosc comença a cedir el pas a les terres obertes.',
        },
      },
      {
        id: 'cornado',
        offsetM: 15000,
        name: { en: 'Cornado', es: 'Cornado', ca: 'Cornado' },
        text: {
          en: 'The last hamlet of Negreira. From here, straight farm tracks run between broad fields of maize and grass.',
          es: 'La última aldea de Negreira. Desde aquí, las pistas van rectas entre grandes campos de maíz y de hierba.',
          ca: 'L’últim llogaret de Negreira. Des d’aquí, les pistes van rectes entre grans camps de blat de moro i d’herba.',
        },
      },
      {
        id: 'maronas',
        offsetM: 19700,
        name: { en: 'As Maroñas', es: 'As Maroñas', ca: 'As Maroñas' },
        text: {
          en: 'You cross a small river into the dairy country of Mazaricos. Two granaries stand at the village entrance.',
          es: 'Un pequeño río da paso a las tierras ganaderas de Mazaricos. Dos hórreos te reciben a la entrada de la aldea.',
          ca: 'Un riuet dona pas a les terres ramaderes de Mazaricos. Dos hórreos et reben a l’entrada del poble.',
        },
      },
      {
        id: 'santa-marina',
        offsetM: 21400,
        name: { en: 'Santa Mariña', es: 'Santa Mariña', ca: 'Santa Mariña' },
        text: {
          en: 'A stone cross and a Romanesque church stand among the cowsheds.',
          es: 'Un cruceiro y una iglesia románica se alzan entre los establos.',
          ca: 'Una creu de pedra i una església romànica s’alcen entre els estables.',
        },
      },
      {
        id: 'monte-aro',
        offsetM: 25800,
        name: { en: 'Monte Aro', es: 'Monte Aro', ca: 'Monte Aro' },
        text: {
          en: 'An ancient hillfort crowns this hill. From its flank you look over the Xallas valley and the Fervenza reservoir.',
          es: 'Un antiguo castro corona este monte. Desde la ladera se ven el valle del Xallas y el embalse de A Fervenza.',
          ca: 'Un antic poblat fortificat corona aquest turó. Des del vessant es veuen la vall del Xallas i l’embassament d’A Fervenza.',
        },
      },
      {
        id: 'corzon',
        offsetM: 30100,
        name: {
          en: 'San Cristovo de Corzón',
          es: 'San Cristovo de Corzón',
          ca: 'San Cristovo de Corzón',
        },
        text: {
          en: 'The bell gable stands apart from its church, among the graves of the parish.',
          es: 'La espadaña se levanta separada de su iglesia, entre las tumbas de la parroquia.',
          ca: 'El campanar d’espadanya s’alça separat de l’església, entre les tombes de la parròquia.',
        },
      },
      {
        id: 'ponte-olveira',
        offsetM: 31800,
        name: { en: 'A Ponte Olveira', es: 'A Ponte Olveira', ca: 'A Ponte Olveira' },
        text: {
          en: 'Here you cross the Xallas, a river that ends by falling into the sea as a waterfall at Ézaro.',
          es: 'Aquí cruzas el Xallas, un río que acaba cayendo al mar en cascada, en O Ézaro.',
          ca: 'Aquí travesses el Xallas, un riu que acaba caient al mar en una cascada, a O Ézaro.',
        },
      },
    ],
  },
  {
    id: 'corcubion',
    name: { en: 'Corcubión', es: 'Corcubión', ca: 'Corcubión' },
    lengthM: 21400,
    story: {
      en: 'You have come down from the heath to salt water. Corcubión curves around a sheltered inlet, its houses fronted with white glazed galleries that catch the light. Steamers once called here for coal. The church of San Marcos keeps a figure of its saint said to have come from Venice. Across the water rises the pink granite of Monte Pindo.',
      es: 'Has bajado del monte al agua salada. Corcubión se curva en torno a una ría abrigada, con galerías blancas y acristaladas que recogen la luz. Aquí paraban los vapores a cargar carbón. La iglesia de San Marcos guarda una talla del santo que, según cuentan, vino de Venecia. Al otro lado del agua se alza el granito rosado del monte Pindo.',
      ca: 'Has baixat de la muntanya fins a l’aigua salada. Corcubión ressegueix una ria arrecerada, amb galeries blanques de vidre que recullen la llum. Els vapors s’hi aturaven a carregar carbó. L’església de San Marcos guarda una talla del sant que, segons diuen, va venir de Venècia. A l’altra banda de l’aigua s’alça el granit rosat del mont Pindo.',
    },
    sights: [
      {
        id: 'o-logoso',
        offsetM: 3700,
        name: { en: 'O Logoso', es: 'O Logoso', ca: 'O Logoso' },
        text: {
          en: 'A hillside path high above the wooded Xallas gorge leads to this small stone hamlet.',
          es: 'Una senda a media ladera, sobre la garganta arbolada del Xallas, lleva a esta pequeña aldea de piedra.',
          ca: 'Un sender a mig vessant, per sobre del congost boscós del Xallas, mena a aquest llogaret de pedra.',
        },
      },
      {
        id: 'hospital-fork',
        offsetM: 6000,
        name: {
          en: 'The fork at Hospital',
          es: 'Bifurcación de Hospital',
          ca: 'Cruïlla d’Hospital',
        },
        text: {
          en: 'The waymarks point two ways: right for Muxía, left for Fisterra. You go left.',
          es: 'Los mojones señalan dos rumbos: Muxía a la derecha, Fisterra a la izquierda. Tomas el de la izquierda.',
          ca: 'Les fites assenyalen dos rumbs: Muxía a la dreta, Fisterra a l’esquerra. Tu vas cap a l’esquerra.',
        },
      },
      {
        id: 'marco-do-couto',
        offsetM: 8300,
        name: { en: 'Marco do Couto', es: 'Marco do Couto', ca: 'Marco do Couto' },
        text: {
          en: 'A stone cross and an old boundary stone stand out on the heath, among gorse and pines.',
          es: 'Un cruceiro y un viejo mojón de término se alzan en pleno monte, entre tojos y pinos.',
          ca: 'Una creu de pedra i una vella fita de terme s’alcen enmig de l’erm, entre gatoses i pins.',
        },
      },
      {
        id: 'as-neves',
        offsetM: 10300,
        name: {
          en: 'Nosa Señora das Neves',
          es: 'Nosa Señora das Neves',
          ca: 'Nosa Señora das Neves',
        },
        text: {
          en: 'A lone 18th-century chapel with a holy spring. Each September, the parishes around walk up for its feast.',
          es: 'Una ermita solitaria del siglo XVIII, con su fuente santa. Cada septiembre, las parroquias vecinas suben en romería.',
          ca: 'Una ermita solitària del segle XVIII, amb la seva font santa. Cada setembre, les parròquies veïnes hi fan aplec.',
        },
      },
      {
        id: 'san-pedro-martir',
        offsetM: 13700,
        name: { en: 'San Pedro Mártir', es: 'San Pedro Mártir', ca: 'San Pedro Mártir' },
        text: {
          en: 'Another solitary chapel, with a spring that people sought out for aches and warts.',
          es: 'Otra ermita apartada, con una fuente a la que se acudía contra dolores y verrugas.',
          ca: 'Una altra ermita apartada, amb una font on la gent anava a curar-se dolors i berrugues.',
        },
      },
      {
        id: 'cruceiro-da-armada',
        offsetM: 16300,
        name: { en: 'Cruceiro da Armada', es: 'Cruceiro da Armada', ca: 'Cruceiro da Armada' },
        text: {
          en: 'The ground falls away, and there is the Atlantic, with Cape Fisterra stretched out in the distance.',
          es: 'El terreno cae de golpe y ahí está el Atlántico, con el cabo Fisterra tendido a lo lejos.',
          ca: 'El terreny cau de cop i allà tens l’Atlàntic, amb el cap de Fisterra estès a la llunyania.',
        },
      },
      {
        id: 'cee',
        offsetM: 19600,
        name: { en: 'Cee', es: 'Cee', ca: 'Cee' },
        text: {
          en: 'The first town on the shore. Its church, Santa María da Xunqueira, is named for the rushes of the estuary.',
          es: 'La primera villa a orillas del mar. Su iglesia, Santa María da Xunqueira, toma el nombre de los juncos de la ría.',
          ca: 'La primera vila arran de mar. L’església, Santa María da Xunqueira, pren el nom dels joncs de la ria.',
        },
      },
    ],
  },
  {
    id: 'fisterra',
    name: { en: 'Fisterra', es: 'Fisterra', ca: 'Fisterra' },
    lengthM: 10600,
    story: {
      en: 'The name comes from the Latin for the end of the land. Fishing boats lie in the harbour below the small castle of San Carlos. Past the last houses, a road climbs to the lighthouse of 1853 and a waymark that reads zero. In the evening, people sit on the rocks there and watch the sun go into the Atlantic.',
      es: 'El nombre viene del latín: el fin de la tierra. Las barcas descansan en el puerto, al pie del pequeño castillo de San Carlos. Tras las últimas casas, una carretera sube al faro de 1853 y a un mojón que marca cero. Al atardecer, la gente se sienta allí en las rocas a ver cómo el sol se hunde en el Atlántico.',
      ca: 'El nom ve del llatí: la fi de la terra. Les barques reposen al port, al peu del petit castell de San Carlos. Passades les últimes cases, una carretera puja al far del 1853 i a una fita que marca zero. Cap al tard, la gent s’hi asseu a les roques per veure com el sol s’enfonsa a l’Atlàntic.',
    },
    sights: [
      {
        id: 'san-roque',
        offsetM: 1400,
        name: { en: 'Alto de San Roque', es: 'Alto de San Roque', ca: 'Alto de San Roque' },
        text: {
          en: 'A steep lane climbs out of Corcubión. From the top, after dark, you can see the beam of the lighthouse.',
          es: 'Una cuesta empinada sale de Corcubión. Desde arriba, de noche, se ve el destello del faro.',
          ca: 'Una costa dreta surt de Corcubión. Des de dalt, de nit, es veu la llum del far.',
        },
      },
      {
        id: 'sardineiro',
        offsetM: 4700,
        name: { en: 'Sardiñeiro', es: 'Sardiñeiro', ca: 'Sardiñeiro' },
        text: {
          en: 'A village named for sardines, set around its own small beach. The path leaves it through pines.',
          es: 'Un pueblo con nombre de sardina, recogido en torno a su playa. El camino sale de él entre pinos.',
          ca: 'Un poble amb nom de sardina, aplegat al voltant de la platja. El camí en surt entre pins.',
        },
      },
      {
        id: 'langosteira',
        offsetM: 7900,
        name: { en: 'Langosteira beach', es: 'Playa de Langosteira', ca: 'Platja de Langosteira' },
        text: {
          en: 'A long curve of white sand leads to the town. Many pilgrims walk it barefoot, looking for a scallop shell.',
          es: 'Una larga curva de arena blanca lleva hasta el pueblo. Muchos peregrinos la recorren descalzos, buscando una concha de vieira.',
          ca: 'Una llarga corba de sorra blanca mena fins al poble. Molts pelegrins la fan descalços, buscant una petxina.',
        },
      },
    ],
  },
  {
    id: 'muxia',
    name: { en: 'Muxía', es: 'Muxía', ca: 'Muxía' },
    lengthM: 27600,
    story: {
      en: 'Beyond the harbour, the sanctuary of the Virxe da Barca stands on bare rock, within reach of the spray. Legend says Mary came here in a stone boat to encourage Saint James, and that these great boulders are its sail and rudder. You have walked to Santiago, and on until the land ran out. Find a dry stone and sit. The sea does the moving now.',
      es: 'Más allá del puerto, el santuario de la Virxe da Barca se alza en la roca desnuda, al alcance de la espuma. Cuenta la leyenda que María llegó en una barca de piedra para animar al apóstol, y que estas peñas son la vela y el timón. Has caminado hasta Santiago, y después hasta donde acaba la tierra. Busca una piedra seca y siéntate. Ahora le toca moverse al mar.',
      ca: 'Més enllà del port, el santuari de la Virxe da Barca s’alça sobre la roca nua, a tocar de l’escuma. La llegenda diu que Maria hi va arribar en una barca de pedra per encoratjar l’apòstol, i que aquests rocs en són la vela i el timó. Has caminat fins a Santiago, i després fins on s’acaba la terra. Busca una pedra eixuta i seu. Que es mogui el mar.',
    },
    sights: [
      {
        id: 'duio',
        offsetM: 1700,
        name: { en: 'San Martiño de Duio', es: 'San Martiño de Duio', ca: 'San Martiño de Duio' },
        text: {
          en: 'A baroque church of 1717 looks over the valley where legend places Dugium, a city lost under the water.',
          es: 'Una iglesia barroca de 1717 mira al valle donde la leyenda sitúa Dugium, una ciudad tragada por las aguas.',
          ca: 'Una església barroca del 1717 mira cap a la vall on la llegenda situa Dugium, una ciutat engolida per les aigües.',
        },
      },
      {
        id: 'buxan',
        offsetM: 6400,
        name: { en: 'Buxán', es: 'Buxán', ca: 'Buxán' },
        text: {
          en: 'One of a string of farming hamlets in the pine woods. The arrows here point both ways, as pilgrims walk this stage in either direction.',
          es: 'Una más en un rosario de aldeas entre pinares. Aquí las flechas apuntan a los dos lados, porque la etapa se anda en ambos sentidos.',
          ca: 'Un de tants llogarets escampats entre pinedes. Aquí les fletxes apunten a totes dues bandes, perquè l’etapa es fa en tots dos sentits.',
        },
      },
      {
        id: 'padris',
        offsetM: 9600,
        name: { en: 'Padrís', es: 'Padrís', ca: 'Padrís' },
        text: {
          en: 'Beyond the maize and pines lies O Rostro, a long, empty beach open to the full Atlantic.',
          es: 'Tras el maíz y los pinos queda O Rostro, una playa larga y solitaria, abierta de lleno al Atlántico.',
          ca: 'Darrere el blat de moro i els pins hi ha O Rostro, una platja llarga i solitària, oberta de ple a l’Atlàntic.',
        },
      },
      {
        id: 'lires',
        offsetM: 13400,
        name: { en: 'Lires', es: 'Lires', ca: 'Lires' },
        text: {
          en: 'The village sits above a tiny estuary. Until a bridge was built, pilgrims crossed the river Castro on stepping stones.',
          es: 'La aldea se asoma a una ría diminuta. Hasta que hubo puente, los peregrinos cruzaban el río Castro de piedra en piedra.',
          ca: 'El poble s’aboca a una ria menuda. Fins que no hi va haver pont, els pelegrins passaven el riu Castro de pedra en pedra.',
        },
      },
      {
        id: 'frixe',
        offsetM: 15500,
        name: { en: 'Frixe', es: 'Frixe', ca: 'Frixe' },
        text: {
          en: 'A small Romanesque church stands near the road to Touriñán, the westernmost cape of mainland Spain.',
          es: 'Una pequeña iglesia románica, cerca de la carretera de Touriñán, el cabo más occidental de la España peninsular.',
          ca: 'Una petita església romànica, prop de la carretera de Touriñán, el cap més occidental de l’Espanya peninsular.',
        },
      },
      {
        id: 'morquintian',
        offsetM: 19600,
        name: { en: 'Morquintián', es: 'Morquintián', ca: 'Morquintián' },
        text: {
          en: 'A stone cross and a fountain mark the hamlet. The last hill of the journey begins here.',
          es: 'Un cruceiro y una fuente anuncian la aldea. Aquí empieza la última subida del viaje.',
          ca: 'Una creu de pedra i una font anuncien el llogaret. Aquí comença l’última pujada del viatge.',
        },
      },
      {
        id: 'facho-de-lourido',
        offsetM: 22100,
        name: { en: 'Facho de Lourido', es: 'Facho de Lourido', ca: 'Facho de Lourido' },
        text: {
          en: 'A facho was a hilltop fire, lit to warn the coast. Wind turbines keep the watch today.',
          es: 'Un facho era una hoguera que se encendía en lo alto para avisar a la costa. Hoy montan guardia los aerogeneradores.',
          ca: 'Un facho era una foguera que s’encenia al cim per avisar la costa. Avui hi fan guàrdia els aerogeneradors.',
        },
      },
      {
        id: 'lourido-beach',
        offsetM: 25600,
        name: { en: 'Lourido beach', es: 'Playa de Lourido', ca: 'Platja de Lourido' },
        text: {
          en: 'Dunes slope down to a pale bay. Ahead, Muxía lies on its narrow spit of rock.',
          es: 'Las dunas bajan hacia una ensenada clara. Delante, Muxía se tiende en su estrecha lengua de roca.',
          ca: 'Les dunes baixen cap a una badia clara. Al davant, Muxía s’estén sobre una estreta llengua de roca.',
        },
      },
    ],
  },
];
