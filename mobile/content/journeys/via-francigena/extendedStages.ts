import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'ponte-d-arbia',
    name: { en: 'Ponte d’Arbia', es: 'Ponte d’Arbia', ca: 'Ponte d’Arbia' },
    lengthM: 26500,
    story: {
      en: 'Siena stayed on the skyline behind you for half the day. Now there are a few houses, some poplars and an old arched bridge that carries the road to Rome. Sigeric stopped here too. Dante wrote that the Arbia ran red after the battle of Montaperti, in 1260; this evening it is slow and green.',
      es: 'Siena se ha quedado medio día en el horizonte, a tu espalda. Ahora hay unas pocas casas, unos chopos y un viejo puente de arcos por el que pasa el camino de Roma. Sigerico también paró aquí. Dante escribió que el Arbia bajó rojo tras la batalla de Montaperti, en 1260; esta tarde baja lento y verde.',
      ca: 'Siena s’ha quedat mig dia a l’horitzó, darrere teu. Ara hi ha quatre cases, uns pollancres i un vell pont d’arcs per on passa el camí de Roma. Sigeric també s’hi va aturar. Dant va escriure que l’Arbia va baixar vermell després de la batalla de Montaperti, el 1260; aquest vespre baixa lent i verd.',
    },
    sights: [
      {
        id: 'porta-romana',
        offsetM: 1200,
        name: { en: 'Porta Romana', es: 'Porta Romana', ca: 'Porta Romana' },
        text: {
          en: 'You leave by the great fourteenth-century gate that faces Rome. Olive groves begin almost at once.',
          es: 'Sales por la gran puerta del siglo XIV que mira a Roma. Los olivares empiezan casi enseguida.',
          ca: 'Surts pel gran portal del segle XIV que mira a Roma. Els oliverars comencen gairebé de seguida.',
        },
      },
      {
        id: 'certosa-di-maggiano',
        offsetM: 2300,
        name: { en: 'Certosa di Maggiano', es: 'Certosa di Maggiano', ca: 'Certosa di Maggiano' },
        text: {
          en: 'The lane passes the arch of a former Carthusian monastery, and goes on along the hills between villas and cypresses.',
          es: 'El camino pasa por el arco de una antigua cartuja y sigue por las colinas, entre villas y cipreses.',
          ca: 'El camí passa per l’arc d’una antiga cartoixa i continua pels turons, entre vil·les i xiprers.',
        },
      },
      {
        id: 'riluogo',
        offsetM: 6200,
        name: { en: 'The Riluogo', es: 'El Riluogo', ca: 'El Riluogo' },
        text: {
          en: 'A dirt road drops to a stream shaded by trees, in sight of a railway bridge with three arches.',
          es: 'Un camino de tierra baja hasta un arroyo arbolado, a la vista de un puente de tren de tres arcos.',
          ca: 'Un camí de terra baixa fins a un torrent arbrat, a la vista d’un pont de tren de tres arcs.',
        },
      },
      {
        id: 'isola-d-arbia',
        offsetM: 10000,
        name: { en: 'Isola d’Arbia', es: 'Isola d’Arbia', ca: 'Isola d’Arbia' },
        text: {
          en: 'The little Romanesque church is dedicated to Saint Hilary, a French saint on the road from France.',
          es: 'La pequeña iglesia románica está dedicada a san Hilario, un santo francés en el camino de Francia.',
          ca: 'La petita església romànica està dedicada a sant Hilari, un sant francès al camí de França.',
        },
      },
      {
        id: 'grancia-di-cuna',
        offsetM: 14800,
        name: { en: 'Grancia di Cuna', es: 'Grancia di Cuna', ca: 'Grancia di Cuna' },
        text: {
          en: 'This brick fortress is a farm. It guarded the grain of Siena’s great hospital, Santa Maria della Scala.',
          es: 'Esta fortaleza de ladrillo es una granja. Guardaba el grano del gran hospital de Siena, Santa Maria della Scala.',
          ca: 'Aquesta fortalesa de maó és una granja. Guardava el gra del gran hospital de Siena, Santa Maria della Scala.',
        },
      },
      {
        id: 'crete-senesi',
        offsetM: 18300,
        name: { en: 'Crete Senesi', es: 'Crete Senesi', ca: 'Crete Senesi' },
        text: {
          en: 'These bare hills are clay from an ancient seabed. They are green in April and grey after the autumn ploughing.',
          es: 'Estas colinas desnudas son arcilla de un antiguo fondo marino. Están verdes en abril y grises tras la labranza de otoño.',
          ca: 'Aquests turons pelats són argila d’un antic fons marí. Són verds a l’abril i grisos després de la llaurada de tardor.',
        },
      },
      {
        id: 'quinciano',
        offsetM: 21700,
        name: { en: 'Quinciano', es: 'Quinciano', ca: 'Quinciano' },
        text: {
          en: 'A few houses, a manor and its chapel share a knoll. From here the path runs beside a quiet railway.',
          es: 'Unas pocas casas, una mansión y su capilla comparten un cerro. Desde aquí, el sendero acompaña a una vía de tren tranquila.',
          ca: 'Quatre cases, un casal i una capella comparteixen un pujol. A partir d’aquí, el camí acompanya una via de tren tranquil·la.',
        },
      },
    ],
  },
  {
    id: 'san-quirico',
    name: { en: 'San Quirico', es: 'San Quirico', ca: 'San Quirico' },
    lengthM: 26300,
    story: {
      en: 'The road leads straight to the collegiate church, where knotted columns stand on the backs of two worn lions. Frederick Barbarossa met the pope’s envoys in this town, on his way to be crowned. Further along the street, a gate opens on the Horti Leonini, a garden of clipped box laid out around 1580. Beyond the walls lies the Val d’Orcia.',
      es: 'El camino lleva derecho a la colegiata, donde unas columnas anudadas descansan sobre dos leones gastados. Federico Barbarroja recibió aquí a los enviados del papa, camino de su coronación. Calle adelante, una puerta da a los Horti Leonini, un jardín de boj recortado trazado hacia 1580. Tras las murallas se extiende la Val d’Orcia.',
      ca: 'El camí duu de dret a la col·legiata, on unes columnes nuades reposen damunt dos lleons gastats. Frederic Barba-roja hi va rebre els enviats del papa, camí de la coronació. Carrer enllà, una porta dona als Horti Leonini, un jardí de boix retallat traçat cap al 1580. Darrere les muralles s’estén la Val d’Orcia.',
    },
    sights: [
      {
        id: 'serravalle',
        offsetM: 1500,
        name: { en: 'Serravalle', es: 'Serravalle', ca: 'Serravalle' },
        text: {
          en: 'A short, steep climb reaches a hilltop that once had a castle and a hospice for travellers.',
          es: 'Una subida corta y empinada alcanza un alto que tuvo castillo y hospital de viajeros.',
          ca: 'Una pujada curta i dreta arriba a un turó que havia tingut castell i hospital de viatgers.',
        },
      },
      {
        id: 'buonconvento',
        offsetM: 5400,
        name: { en: 'Buonconvento', es: 'Buonconvento', ca: 'Buonconvento' },
        text: {
          en: 'Brick walls enclose the town where Emperor Henry VII died in 1313. Its name means a good gathering.',
          es: 'Unas murallas de ladrillo encierran la villa donde murió el emperador Enrique VII en 1313. Su nombre significa buena reunión.',
          ca: 'Unes muralles de maó clouen la vila on va morir l’emperador Enric VII el 1313. El nom vol dir bona trobada.',
        },
      },
      {
        id: 'montalcino-view',
        offsetM: 10000,
        name: {
          en: 'Montalcino in view',
          es: 'Montalcino a la vista',
          ca: 'Montalcino a la vista',
        },
        text: {
          en: 'The town on the high hill ahead sheltered the last of the Republic of Siena, for four years after the city fell.',
          es: 'El pueblo de la colina alta acogió lo que quedaba de la República de Siena durante cuatro años, tras caer la ciudad.',
          ca: 'El poble del turó alt va acollir el que quedava de la República de Siena durant quatre anys, un cop caiguda la ciutat.',
        },
      },
      {
        id: 'brunello-vineyards',
        offsetM: 13800,
        name: { en: 'Brunello vineyards', es: 'Viñedos del brunello', ca: 'Vinyes del brunello' },
        text: {
          en: 'A white road runs between the vines of Caparzo. The wine made from them waits five years before it is sold.',
          es: 'Un camino blanco pasa entre las viñas de Caparzo. Su vino espera cinco años antes de salir a la venta.',
          ca: 'Un camí blanc passa entre les vinyes de Caparzo. El vi que en surt espera cinc anys abans de posar-se a la venda.',
        },
      },
      {
        id: 'torrenieri',
        offsetM: 18700,
        name: { en: 'Torrenieri', es: 'Torrenieri', ca: 'Torrenieri' },
        text: {
          en: 'Sigeric’s list has it as Turreiner. The railway through the village now carries the occasional steam train.',
          es: 'En la lista de Sigerico figura como Turreiner. Por su vía pasa hoy, de vez en cuando, un tren de vapor.',
          ca: 'A la llista de Sigeric hi consta com a Turreiner. Per la via ara hi passa, de tant en tant, un tren de vapor.',
        },
      },
      {
        id: 'old-cassia',
        offsetM: 22500,
        name: { en: 'The old Via Cassia', es: 'La vieja Vía Cassia', ca: 'La vella Via Càssia' },
        text: {
          en: 'The traffic has moved to a newer road and left these bends to you. Nearby, a much-photographed clump of cypresses stands alone in the fields.',
          es: 'El tráfico se fue a una carretera nueva y te ha dejado estas curvas. Cerca, un fotografiadísimo grupo de cipreses se alza solo entre los campos.',
          ca: 'El trànsit se n’ha anat a una carretera nova i t’ha deixat aquests revolts. A prop, un fotografiadíssim grup de xiprers s’alça tot sol enmig dels camps.',
        },
      },
    ],
  },
  {
    id: 'radicofani',
    name: { en: 'Radicofani', es: 'Radicofani', ca: 'Radicofani' },
    lengthM: 33000,
    story: {
      en: 'You have been walking towards this tower for days. It stands on the stump of a volcano, above a village of dark stone. The gentleman bandit Ghino di Tacco held it, and Boccaccio tells how he cured a captive abbot with dry bread and wine. From the top, Tuscany lies behind you. The road goes on to Rome; you can rest here.',
      es: 'Llevas días caminando hacia esta torre. Se alza sobre los restos de un volcán, encima de un pueblo de piedra oscura. Fue del bandido caballeroso Ghino di Tacco, que, según Boccaccio, curó a un abad cautivo con pan seco y vino. Desde arriba, la Toscana queda a tu espalda. El camino sigue hacia Roma; tú puedes descansar aquí.',
      ca: 'Fa dies que camines cap a aquesta torre. S’alça sobre les restes d’un volcà, damunt un poble de pedra fosca. Va ser del bandoler cavallerós Ghino di Tacco, que, segons Boccaccio, va guarir un abat captiu amb pa sec i vi. Des de dalt, la Toscana et queda al darrere. El camí continua cap a Roma; tu pots reposar aquí.',
    },
    sights: [
      {
        id: 'vignoni-alto',
        offsetM: 3600,
        name: { en: 'Vignoni Alto', es: 'Vignoni Alto', ca: 'Vignoni Alto' },
        text: {
          en: 'A few houses stand round a broken tower. An arch in the wall frames the whole Val d’Orcia.',
          es: 'Unas pocas casas rodean una torre desmochada. Un arco de la muralla enmarca toda la Val d’Orcia.',
          ca: 'Quatre cases envolten una torre escapçada. Un arc de la muralla emmarca tota la Val d’Orcia.',
        },
      },
      {
        id: 'bagno-vignoni',
        offsetM: 5300,
        name: { en: 'Bagno Vignoni', es: 'Bagno Vignoni', ca: 'Bagno Vignoni' },
        text: {
          en: 'Where the village square should be, there is a pool of steaming water. Catherine of Siena and Lorenzo de’ Medici both came here.',
          es: 'Donde debería estar la plaza hay un estanque de agua humeante. Aquí vinieron Catalina de Siena y Lorenzo el Magnífico.',
          ca: 'On hi hauria d’haver la plaça hi ha una gran bassa d’aigua fumejant. Hi van venir Caterina de Siena i Llorenç el Magnífic.',
        },
      },
      {
        id: 'rocca-d-orcia',
        offsetM: 8600,
        name: { en: 'Below Rocca d’Orcia', es: 'Bajo Rocca d’Orcia', ca: 'Sota Rocca d’Orcia' },
        text: {
          en: 'Across the river, the fortress of Tentennano grows out of its crag. For centuries it watched everyone who used this road.',
          es: 'Pasado el río, la fortaleza de Tentennano brota de su peñasco. Durante siglos vigiló a todo el que pasaba por este camino.',
          ca: 'Passat el riu, la fortalesa de Tentennano sorgeix del penyal. Durant segles va vigilar tothom qui passava per aquest camí.',
        },
      },
      {
        id: 'monte-amiata',
        offsetM: 13300,
        name: { en: 'Monte Amiata', es: 'Monte Amiata', ca: 'Monte Amiata' },
        text: {
          en: 'The broad mountain on your right is an old volcano, covered in chestnut and beech. Its heat still warms the springs of the valley.',
          es: 'La ancha montaña que tienes a la derecha es un viejo volcán cubierto de castaños y hayas. Su calor aún templa los manantiales del valle.',
          ca: 'La muntanya ampla que tens a mà dreta és un vell volcà cobert de castanyers i faigs. La seva escalfor encara tempera les fonts de la vall.',
        },
      },
      {
        id: 'le-briccole',
        offsetM: 17700,
        name: { en: 'Le Briccole', es: 'Le Briccole', ca: 'Le Briccole' },
        text: {
          en: 'A small chapel and empty farm buildings are all that remain of a pilgrims’ hospice. Sigeric knew it as Abricula.',
          es: 'Una capilla y unos caserones vacíos son lo que queda de un hospital de peregrinos. Sigerico lo conoció como Abricula.',
          ca: 'Una capella i uns casalots buits són el que queda d’un hospital de pelegrins. Sigeric el va conèixer com a Abricula.',
        },
      },
      {
        id: 'ricorsi',
        offsetM: 22600,
        name: { en: 'Ricorsi', es: 'Ricorsi', ca: 'Ricorsi' },
        text: {
          en: 'Coaches changed horses at this old posting station before the long pull up to Radicofani.',
          es: 'Las diligencias cambiaban de caballos en esta antigua casa de postas antes de la larga subida a Radicofani.',
          ca: 'Les diligències canviaven de cavalls en aquesta antiga casa de postes abans de la llarga pujada a Radicofani.',
        },
      },
      {
        id: 'radicofani-pastures',
        offsetM: 26500,
        name: { en: 'The high pastures', es: 'Los pastos altos', ca: 'Les pastures altes' },
        text: {
          en: 'The road climbs through windy grassland. The sheep here are milked for pecorino.',
          es: 'El camino sube entre pastizales ventosos. Con la leche de estas ovejas se hace el pecorino.',
          ca: 'El camí puja entre pastures ventoses. Amb la llet d’aquestes ovelles es fa el pecorino.',
        },
      },
      {
        id: 'radicofani-wood',
        offsetM: 29800,
        name: { en: 'Below the fortress', es: 'Bajo la fortaleza', ca: 'Sota la fortalesa' },
        text: {
          en: 'A dirt track enters a wood for the last of the climb. Travellers on the Grand Tour thought this one of the hardest stretches.',
          es: 'Una pista entra en el bosque para rematar la subida. Los viajeros del Grand Tour tenían este tramo por uno de los más duros.',
          ca: 'Una pista entra al bosc per acabar la pujada. Els viatgers del Grand Tour tenien aquest tram per un dels més durs.',
        },
      },
    ],
  },
];
