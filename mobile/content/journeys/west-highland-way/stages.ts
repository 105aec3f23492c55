import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'drymen',
    name: { en: 'Drymen', es: 'Drymen', ca: 'Drymen' },
    lengthM: 19000,
    story: {
      en: 'A lane between hedges brings you to a village green with whitewashed houses around it. Drovers once rested here on their way south with Highland cattle, and the Clachan Inn claims a licence dating from 1734. It has been gentle farmland so far. From the last rise you saw a gleam of Loch Lomond, and hills of a different size.',
      es: 'Un camino entre setos te lleva a un prado comunal rodeado de casas encaladas. Aquí descansaban los vaqueros que bajaban al sur con el ganado de las Tierras Altas, y el Clachan Inn presume de licencia desde 1734. Hasta ahora, todo han sido campos suaves. Desde la última loma has visto brillar el lago Lomond, y montes de otro tamaño.',
      ca: 'Un camí entre bardisses et duu a un prat comunal voltat de cases emblanquinades. Aquí reposaven els vaquers que baixaven al sud amb el bestiar de les Terres Altes, i el Clachan Inn presumeix de llicència des del 1734. Fins ara tot han estat camps suaus. Des de l’últim turó has vist lluir el llac Lomond, i muntanyes d’una altra mida.',
    },
    sights: [
      {
        id: 'mugdock-wood',
        offsetM: 2000,
        name: { en: 'Mugdock Wood', es: 'Bosque de Mugdock', ca: 'Bosc de Mugdock' },
        text: {
          en: 'Old oaks close over the path beside the Allander Water. In May the ground is covered with bluebells.',
          es: 'Los viejos robles cubren el sendero junto al Allander. En mayo, el suelo se llena de jacintos silvestres.',
          ca: 'Els roures vells cobreixen el camí vora l’Allander. Al maig, el terra s’omple de jacints de bosc.',
        },
      },
      {
        id: 'craigallian-loch',
        offsetM: 5200,
        name: { en: 'Craigallian Loch', es: 'Lago Craigallian', ca: 'Llac Craigallian' },
        text: {
          en: 'In the 1930s, walkers and unemployed workers from Glasgow kept a campfire burning by this loch. A memorial marks the spot.',
          es: 'En los años treinta, excursionistas y parados de Glasgow mantenían una hoguera encendida junto a este lago. Un monumento señala el lugar.',
          ca: 'Als anys trenta, excursionistes i aturats de Glasgow mantenien una foguera encesa vora aquest llac. Un monument n’assenyala el lloc.',
        },
      },
      {
        id: 'glengoyne',
        offsetM: 10000,
        name: {
          en: 'Glengoyne distillery',
          es: 'Destilería Glengoyne',
          ca: 'Destil·leria Glengoyne',
        },
        text: {
          en: 'White buildings stand under the volcanic knob of Dumgoyne. The whisky is distilled in the Highlands and matured across the road, in the Lowlands.',
          es: 'Unos edificios blancos se agrupan bajo el cerro volcánico de Dumgoyne. El whisky se destila en las Tierras Altas y envejece al otro lado de la carretera, en las Bajas.',
          ca: 'Uns edificis blancs s’apleguen sota el turó volcànic de Dumgoyne. El whisky es destil·la a les Terres Altes i envelleix a l’altra banda de la carretera, a les Baixes.',
        },
      },
      {
        id: 'blane-valley-railway',
        offsetM: 13000,
        name: {
          en: 'Blane Valley railway',
          es: 'Vía del valle del Blane',
          ca: 'Via de la vall del Blane',
        },
        text: {
          en: 'The path is straight and level because it was a railway, which carried its last passengers in 1951.',
          es: 'El sendero es recto y llano porque fue una vía de tren, que llevó a sus últimos viajeros en 1951.',
          ca: 'El camí és recte i planer perquè havia estat una via de tren, que va dur els últims viatgers el 1951.',
        },
      },
      {
        id: 'gartness',
        offsetM: 16000,
        name: { en: 'Gartness', es: 'Gartness', ca: 'Gartness' },
        text: {
          en: 'A row of sandstone cottages stands by the Endrick Water. In autumn, salmon leap the falls nearby.',
          es: 'Una hilera de casitas de arenisca se asoma al Endrick. En otoño, los salmones remontan los saltos cercanos.',
          ca: 'Una filera de casetes de gres s’aboca a l’Endrick. A la tardor, els salmons remunten els salts d’aigua propers.',
        },
      },
    ],
  },
  {
    id: 'rowardennan',
    name: { en: 'Rowardennan', es: 'Rowardennan', ca: 'Rowardennan' },
    lengthM: 24000,
    story: {
      en: 'The public road ends here, at a hotel and a pier under Ben Lomond, the most southerly of the Munros. On the shore stands a ring of granite, a war memorial that frames the water and the hills. The loch is narrowing now, and growing deep. Small waves turn over the pebbles, and the oaks come right down to meet them.',
      es: 'La carretera termina aquí, en un hotel y un embarcadero al pie del Ben Lomond, el más meridional de los munros, las grandes cimas escocesas. En la orilla, un anillo de granito en memoria de los caídos enmarca el agua y los montes. El lago se estrecha y se ahonda. Las olas remueven los guijarros y los robles bajan a su encuentro.',
      ca: 'La carretera s’acaba aquí, en un hotel i un embarcador al peu del Ben Lomond, el més meridional dels munros, els grans cims escocesos. A la riba, un anell de granit en memòria dels caiguts emmarca l’aigua i les muntanyes. El llac s’estreny i es fa fondo. Les ones remouen els còdols i els roures baixen a trobar-les.',
    },
    sights: [
      {
        id: 'garadhban-forest',
        offsetM: 3800,
        name: { en: 'Garadhban Forest', es: 'Bosque de Garadhban', ca: 'Bosc de Garadhban' },
        text: {
          en: 'A forestry track rises through conifers and gorse. Through the gaps, the loch grows wider.',
          es: 'Una pista forestal sube entre coníferas y tojos. Por los claros, el lago se va ensanchando.',
          ca: 'Una pista forestal puja entre coníferes i gatoses. Per les clarianes, el llac es va eixamplant.',
        },
      },
      {
        id: 'conic-hill',
        offsetM: 8700,
        name: { en: 'Conic Hill', es: 'Conic Hill', ca: 'Conic Hill' },
        text: {
          en: 'You are standing on the Highland Boundary Fault. A line of islands carries it straight across Loch Lomond.',
          es: 'Estás sobre la falla que separa las Tierras Bajas de las Altas. Una fila de islas la prolonga a través del lago Lomond.',
          ca: 'Ets damunt la falla que separa les Terres Baixes de les Altes. Una filera d’illes la prolonga a través del llac Lomond.',
        },
      },
      {
        id: 'balmaha',
        offsetM: 11800,
        name: { en: 'Balmaha', es: 'Balmaha', ca: 'Balmaha' },
        text: {
          en: 'Boats lie moored behind the island of Inchcailloch. The statue in the bobble hat is Tom Weir, climber and broadcaster.',
          es: 'Las barcas fondean al abrigo de la isla de Inchcailloch. La estatua del gorro con borla es Tom Weir, montañero y presentador.',
          ca: 'Les barques fondegen a recer de l’illa d’Inchcailloch. L’estàtua de la gorra amb borla és Tom Weir, muntanyenc i presentador.',
        },
      },
      {
        id: 'milarrochy-bay',
        offsetM: 14800,
        name: { en: 'Milarrochy Bay', es: 'Bahía de Milarrochy', ca: 'Badia de Milarrochy' },
        text: {
          en: 'A small oak grows alone on the shingle. When the loch is high, it stands in the water.',
          es: 'Un pequeño roble crece solo entre los guijarros. Cuando el lago sube, queda dentro del agua.',
          ca: 'Un roure petit creix tot sol entre els còdols. Quan el llac puja, queda dins l’aigua.',
        },
      },
      {
        id: 'sallochy',
        offsetM: 19500,
        name: { en: 'Sallochy', es: 'Sallochy', ca: 'Sallochy' },
        text: {
          en: 'These oak woods were once cut in rotation, for charcoal and for the bark that tanners used.',
          es: 'Estos robledales se cortaban por turnos para hacer carbón y sacar corteza para los curtidores.',
          ca: 'Aquestes rouredes es tallaven per torns per fer-ne carbó i treure’n escorça per als blanquers.',
        },
      },
    ],
  },
  {
    id: 'inverarnan',
    name: { en: 'Inverarnan', es: 'Inverarnan', ca: 'Inverarnan' },
    lengthM: 22500,
    story: {
      en: 'The roughest stretch of the way is over: hours of roots and boulders, with the loch always on your left. At Inverarnan the Ben Glas Burn pours down the hillside in a long white fall. Across the river, the Drovers Inn dates itself to 1705. It has low ceilings, open fires and a stuffed bear in the hall.',
      es: 'Se acabó el tramo más áspero de la ruta: horas de raíces y peñascos, siempre con el lago a mano izquierda. En Inverarnan, el torrente de Ben Glas se despeña en una larga cascada blanca. Al otro lado del río, el Drovers Inn dice datar de 1705. Tiene techos bajos, chimeneas encendidas y un oso disecado en la entrada.',
      ca: 'S’ha acabat el tram més aspre de la ruta: hores d’arrels i rocs, sempre amb el llac a mà esquerra. A Inverarnan, el torrent de Ben Glas s’estimba en un llarg salt blanc. A l’altra banda del riu, el Drovers Inn diu que és del 1705. Té sostres baixos, llars de foc enceses i un os dissecat a l’entrada.',
    },
    sights: [
      {
        id: 'rob-roys-prison',
        offsetM: 3800,
        name: { en: 'Rob Roy’s Prison', es: 'Prisión de Rob Roy', ca: 'Presó de Rob Roy' },
        text: {
          en: 'The outlaw and cattle dealer is said to have held his hostages at this crag above the water.',
          es: 'Dicen que el forajido y tratante de ganado retenía a sus rehenes en este risco sobre el agua.',
          ca: 'Diuen que el bandoler i tractant de bestiar retenia els ostatges en aquest cingle sobre l’aigua.',
        },
      },
      {
        id: 'rowchoish',
        offsetM: 6800,
        name: { en: 'Rowchoish', es: 'Rowchoish', ca: 'Rowchoish' },
        text: {
          en: 'A stone bothy stands unlocked among the trees, free to anyone who needs a roof. Several families once farmed here.',
          es: 'Un refugio de piedra espera entre los árboles, siempre abierto para quien necesite techo. Aquí labraban la tierra varias familias.',
          ca: 'Un refugi de pedra espera entre els arbres, sempre obert per a qui necessiti sostre. Aquí havien treballat la terra unes quantes famílies.',
        },
      },
      {
        id: 'inversnaid',
        offsetM: 11500,
        name: { en: 'Inversnaid', es: 'Inversnaid', ca: 'Inversnaid' },
        text: {
          en: 'A footbridge crosses above a peat-brown waterfall. Gerard Manley Hopkins came in 1881 and wrote a poem in praise of wet, wild places.',
          es: 'Una pasarela cruza sobre una cascada del color de la turba. Gerard Manley Hopkins vino en 1881 y escribió un poema en elogio de los parajes húmedos y salvajes.',
          ca: 'Una passarel·la creua damunt un salt d’aigua color de torba. Gerard Manley Hopkins hi va venir el 1881 i va dedicar un poema als indrets humits i feréstecs.',
        },
      },
      {
        id: 'rob-roys-cave',
        offsetM: 12900,
        name: { en: 'Rob Roy’s Cave', es: 'Cueva de Rob Roy', ca: 'Cova de Rob Roy' },
        text: {
          en: 'It is little more than a gap among fallen boulders. Shaggy feral goats live on these slopes, and you may smell them first.',
          es: 'Es poco más que un hueco entre peñas caídas. En estas laderas viven cabras asilvestradas, y quizá las huelas antes de verlas.',
          ca: 'És poca cosa més que un forat entre penyes caigudes. En aquests vessants viuen cabres assilvestrades, i potser les ensumaràs abans de veure-les.',
        },
      },
      {
        id: 'doune',
        offsetM: 17700,
        name: { en: 'Doune', es: 'Doune', ca: 'Doune' },
        text: {
          en: 'The boulders give way to grass and a small bothy. The islet you passed is called Island I Vow.',
          es: 'Los peñascos dejan paso a la hierba y a un pequeño refugio. El islote que has dejado atrás se llama Island I Vow.',
          ca: 'Els rocs deixen pas a l’herba i a un petit refugi. L’illot que has deixat enrere es diu Island I Vow.',
        },
      },
      {
        id: 'ardleish',
        offsetM: 19300,
        name: { en: 'Ardleish', es: 'Ardleish', ca: 'Ardleish' },
        text: {
          en: 'At the head of the loch, walkers have long called the Ardlui ferry by raising a ball up a mast.',
          es: 'En la cabecera del lago, a la barca de Ardlui se la llama desde hace años izando una bola en un mástil.',
          ca: 'A la capçalera del llac, fa anys que es fa venir la barca d’Ardlui hissant una bola dalt d’un pal.',
        },
      },
    ],
  },
  {
    id: 'tyndrum',
    name: { en: 'Tyndrum', es: 'Tyndrum', ca: 'Tyndrum' },
    lengthM: 19500,
    story: {
      en: 'This very small village has two railway stations, because the lines to Oban and Fort William run along opposite sides of the glen. The bare scars on the hill are lead mines, opened in the eighteenth century. There is gold in these hills too, and people pan the burns for it. You are past halfway.',
      es: 'Este pueblo tan pequeño tiene dos estaciones, porque las líneas de Oban y de Fort William van por lados opuestos del valle. Las cicatrices del monte son minas de plomo, abiertas en el siglo XVIII. En estas montañas también hay oro, y hay quien lo busca con batea en los arroyos. Ya has pasado de la mitad.',
      ca: 'Aquest poble tan petit té dues estacions, perquè les línies d’Oban i de Fort William passen per bandes oposades de la vall. Les cicatrius de la muntanya són mines de plom, obertes al segle XVIII. En aquests turons també hi ha or, i hi ha qui en busca garbellant la sorra dels torrents. Ja has passat de la meitat.',
    },
    sights: [
      {
        id: 'falls-of-falloch',
        offsetM: 2800,
        name: { en: 'Falls of Falloch', es: 'Cascada del Falloch', ca: 'Salt del Falloch' },
        text: {
          en: 'The river runs through rapids below the path, and drops into a round pool known as Rob Roy’s Bathtub.',
          es: 'El río baja en rápidos junto al sendero y cae en una poza redonda a la que llaman la bañera de Rob Roy.',
          ca: 'El riu baixa fent ràpids vora el camí i cau en un gorg rodó que anomenen la banyera de Rob Roy.',
        },
      },
      {
        id: 'derrydaroch',
        offsetM: 5500,
        name: { en: 'Derrydaroch', es: 'Derrydaroch', ca: 'Derrydaroch' },
        text: {
          en: 'The way crosses the river by a lone farm. The scattered Scots pines beyond are a remnant of the ancient Caledonian forest.',
          es: 'La ruta cruza el río junto a una granja solitaria. Los pinos dispersos de más allá son un resto del antiguo bosque caledonio.',
          ca: 'La ruta travessa el riu vora un mas solitari. Els pins esparsos de més enllà són una resta de l’antic bosc caledonià.',
        },
      },
      {
        id: 'crianlarich',
        offsetM: 9800,
        name: { en: 'Above Crianlarich', es: 'Sobre Crianlarich', ca: 'Sobre Crianlarich' },
        text: {
          en: 'A gate in the deer fence is roughly the halfway point. The great cone to the east is Ben More.',
          es: 'Un portillo en la valla de los ciervos marca, más o menos, la mitad de la ruta. El gran cono del este es el Ben More.',
          ca: 'Un portell a la tanca dels cérvols marca, si fa no fa, la meitat de la ruta. El gran con de llevant és el Ben More.',
        },
      },
      {
        id: 'st-fillans-priory',
        offsetM: 14500,
        name: {
          en: 'St Fillan’s Priory',
          es: 'Priorato de San Fillan',
          ca: 'Priorat de Sant Fillan',
        },
        text: {
          en: 'Mossy walls under the trees are what remains of a priory endowed by Robert the Bruce. The graveyard is older still.',
          es: 'Unos muros con musgo bajo los árboles son lo que queda de un priorato dotado por Robert Bruce. El cementerio es aún más antiguo.',
          ca: 'Uns murs molsosos sota els arbres són el que queda d’un priorat dotat per Robert Bruce. El cementiri encara és més antic.',
        },
      },
      {
        id: 'lochan-of-the-lost-sword',
        offsetM: 17800,
        name: {
          en: 'Lochan of the Lost Sword',
          es: 'Laguna de la Espada Perdida',
          ca: 'Estany de l’Espasa Perduda',
        },
        text: {
          en: 'Legend says that Bruce threw his sword in here after his defeat at Dalrigh in 1306. Nobody has found it.',
          es: 'Dice la leyenda que Bruce arrojó aquí su espada tras la derrota de Dalrigh, en 1306. Nadie la ha encontrado.',
          ca: 'Diu la llegenda que Bruce hi va llançar l’espasa després de la derrota de Dalrigh, el 1306. Ningú no l’ha trobada.',
        },
      },
    ],
  },
  {
    id: 'inveroran',
    name: { en: 'Inveroran', es: 'Inveroran', ca: 'Inveroran' },
    lengthM: 14500,
    story: {
      en: 'A white inn stands alone near the end of Loch Tulla, among old Scots pines. Drovers rested their herds on the grass outside. Dorothy and William Wordsworth stopped for breakfast in 1803, and she recorded that it was dreadful, though she loved the scene around the kitchen fire. At dusk, red deer come down to graze.',
      es: 'Una posada blanca se alza sola junto al lago Tulla, entre viejos pinos silvestres. Los vaqueros dejaban descansar el ganado en el prado de delante. Dorothy y William Wordsworth pararon a desayunar en 1803; ella anotó que fue pésimo, aunque le encantó la escena junto al fuego de la cocina. Al anochecer, los ciervos bajan a pastar.',
      ca: 'Un hostal blanc s’alça tot sol vora el llac Tulla, entre vells pins rojos. Els vaquers feien reposar el bestiar al prat del davant. Dorothy i William Wordsworth s’hi van aturar a esmorzar el 1803; ella va anotar que va ser pèssim, tot i que li va encantar l’escena vora el foc de la cuina. Cap al tard, els cérvols baixen a pasturar.',
    },
    sights: [
      {
        id: 'beinn-dorain',
        offsetM: 3000,
        name: { en: 'Beinn Dorain', es: 'Beinn Dorain', ca: 'Beinn Dorain' },
        text: {
          en: 'A huge, smooth cone fills the view ahead. The Gaelic poet Duncan Bàn MacIntyre wrote a long song in praise of it and its deer.',
          es: 'Un cono enorme y liso llena el horizonte. El poeta gaélico Duncan Bàn MacIntyre dedicó un largo canto a esta montaña y a sus ciervos.',
          ca: 'Un con enorme i llis omple l’horitzó. El poeta gaèlic Duncan Bàn MacIntyre va dedicar un llarg cant a aquesta muntanya i als seus cérvols.',
        },
      },
      {
        id: 'horseshoe-curve',
        offsetM: 5500,
        name: { en: 'Horseshoe Curve', es: 'Curva de la Herradura', ca: 'Revolt de la Ferradura' },
        text: {
          en: 'Rather than bridge the glen at Auch in one go, the railway swings right round it on two viaducts.',
          es: 'En vez de salvar de una vez el valle de Auch, el tren lo rodea entero sobre dos viaductos.',
          ca: 'En lloc de salvar d’un sol cop la vall d’Auch, el tren hi fa tota la volta per dos viaductes.',
        },
      },
      {
        id: 'bridge-of-orchy',
        offsetM: 10500,
        name: { en: 'Bridge of Orchy', es: 'Bridge of Orchy', ca: 'Bridge of Orchy' },
        text: {
          en: 'The army built this stone arch around 1751, as part of its road to Fort William.',
          es: 'El ejército construyó este arco de piedra hacia 1751, como parte del camino militar a Fort William.',
          ca: 'L’exèrcit va bastir aquest arc de pedra cap al 1751, com a part del camí militar de Fort William.',
        },
      },
      {
        id: 'mam-carraigh',
        offsetM: 13000,
        name: { en: 'Màm Carraigh', es: 'Màm Carraigh', ca: 'Màm Carraigh' },
        text: {
          en: 'From a cairn on the ridge you look over Loch Tulla to the hills of the Black Mount.',
          es: 'Desde un hito en la loma se ven el lago Tulla y, detrás, los montes del Black Mount.',
          ca: 'Des d’una fita a la carena es veuen el llac Tulla i, al darrere, les muntanyes del Black Mount.',
        },
      },
    ],
  },
  {
    id: 'kingshouse',
    name: { en: 'Kingshouse', es: 'Kingshouse', ca: 'Kingshouse' },
    lengthM: 16000,
    story: {
      en: 'You have crossed the edge of Rannoch Moor, with no shelter for hours and water glinting in the peat on every side. The inn takes its name from the king’s soldiers, who were quartered here after Culloden. In front of it rises Buachaille Etive Mòr, the great herdsman of Etive, a pyramid of rock guarding the way into Glen Coe.',
      es: 'Has bordeado el páramo de Rannoch durante horas, sin abrigo, con el agua brillando entre la turba. La posada debe su nombre a los soldados del rey, acuartelados aquí tras la batalla de Culloden. Enfrente se alza el Buachaille Etive Mòr, el gran pastor de Etive, una pirámide de roca que guarda la entrada de Glen Coe.',
      ca: 'Has vorejat l’erm de Rannoch durant hores, sense aixopluc, amb l’aigua lluint entre la torba. L’hostal deu el nom als soldats del rei, aquarterats aquí després de la batalla de Culloden. Al davant s’alça el Buachaille Etive Mòr, el gran pastor d’Etive, una piràmide de roca que guarda l’entrada de Glen Coe.',
    },
    sights: [
      {
        id: 'forest-lodge',
        offsetM: 1400,
        name: { en: 'Forest Lodge', es: 'Forest Lodge', ca: 'Forest Lodge' },
        text: {
          en: 'Past the last house begins a cobbled road, engineered by Thomas Telford. It was the main road north until the 1930s.',
          es: 'Tras la última casa empieza un camino empedrado, obra de Thomas Telford. Fue la carretera del norte hasta los años treinta.',
          ca: 'Passada l’última casa comença un camí empedrat, obra de Thomas Telford. Va ser la carretera del nord fins als anys trenta.',
        },
      },
      {
        id: 'black-mount',
        offsetM: 5000,
        name: { en: 'Black Mount', es: 'Black Mount', ca: 'Black Mount' },
        text: {
          en: 'An old deer forest, with hardly a tree in it, rises to your left. In autumn the stags roar across the corries.',
          es: 'A tu izquierda se alza un antiguo coto de ciervos, casi sin árboles. En otoño, la berrea resuena en los circos.',
          ca: 'A mà esquerra s’alça un antic vedat de cérvols, gairebé sense arbres. A la tardor, els brams ressonen pels circs.',
        },
      },
      {
        id: 'ba-bridge',
        offsetM: 8300,
        name: { en: 'Bà Bridge', es: 'Puente del Bà', ca: 'Pont del Bà' },
        text: {
          en: 'This is about as far from a house as the way ever gets. The water under the arch is bound for the North Sea.',
          es: 'En pocos lugares de la ruta queda tan lejos una casa. El agua que pasa bajo el arco va hacia el mar del Norte.',
          ca: 'En pocs llocs de la ruta queda tan lluny una casa. L’aigua que passa sota l’arc va cap al mar del Nord.',
        },
      },
      {
        id: 'flemings-cairn',
        offsetM: 11300,
        name: { en: 'Fleming’s cairn', es: 'Hito de Fleming', ca: 'Fita de Fleming' },
        text: {
          en: 'A cairn above the road remembers the travel writer Peter Fleming, who died on these hills in 1971.',
          es: 'Un hito sobre el camino recuerda al escritor de viajes Peter Fleming, que murió en estos montes en 1971.',
          ca: 'Una fita damunt el camí recorda l’escriptor de viatges Peter Fleming, que va morir en aquestes muntanyes el 1971.',
        },
      },
      {
        id: 'blackrock-cottage',
        offsetM: 14200,
        name: { en: 'Blackrock Cottage', es: 'Blackrock Cottage', ca: 'Blackrock Cottage' },
        text: {
          en: 'This low white cottage is the hut of the Ladies’ Scottish Climbing Club, founded in 1908.',
          es: 'Esta casita blanca es el refugio del club escocés de mujeres escaladoras, fundado en 1908.',
          ca: 'Aquesta caseta blanca és el refugi del club escocès de dones escaladores, fundat el 1908.',
        },
      },
    ],
  },
  {
    id: 'kinlochleven',
    name: { en: 'Kinlochleven', es: 'Kinlochleven', ca: 'Kinlochleven' },
    lengthM: 14500,
    story: {
      en: 'A long descent through birches ends at the head of a sea loch. The village was built to smelt aluminium, using the power of water piped down from the hills. Its houses had electricity so early that it was called the Electric Village. The smelter closed in 2000, but the tailrace still roars out into the river Leven.',
      es: 'Una larga bajada entre abedules termina al fondo de un brazo de mar. El pueblo nació para fundir aluminio con la fuerza del agua que baja entubada del monte. Sus casas tuvieron luz tan pronto que lo llamaban el pueblo eléctrico. La fundición cerró en 2000, pero el agua de las turbinas aún sale rugiendo al río Leven.',
      ca: 'Una llarga baixada entre bedolls s’acaba al fons d’un braç de mar. El poble va néixer per fondre alumini amb la força de l’aigua que baixa entubada de la muntanya. Les cases van tenir llum tan aviat que en deien el poble elèctric. La foneria va tancar el 2000, però l’aigua de les turbines encara surt bramant al riu Leven.',
    },
    sights: [
      {
        id: 'altnafeadh',
        offsetM: 4600,
        name: { en: 'Altnafeadh', es: 'Altnafeadh', ca: 'Altnafeadh' },
        text: {
          en: 'A few trees and a house face the cliffs of the Buachaille. Here the way turns its back on Glen Coe and climbs.',
          es: 'Unos árboles y una casa miran a las paredes del Buachaille. Aquí la ruta da la espalda a Glen Coe y empieza a subir.',
          ca: 'Quatre arbres i una casa miren a les parets del Buachaille. Aquí la ruta gira l’esquena a Glen Coe i comença a pujar.',
        },
      },
      {
        id: 'devils-staircase',
        offsetM: 6300,
        name: { en: 'Devil’s Staircase', es: 'Escalera del Diablo', ca: 'Escala del Diable' },
        text: {
          en: 'The soldiers who built these zigzags named them. At 550 metres, the top is the highest point of the way.',
          es: 'Estos zigzags los bautizaron los soldados que los construyeron. El collado, a 550 metros, es el punto más alto de la ruta.',
          ca: 'Aquestes llaçades les van batejar els soldats que les van fer. El coll, a 550 metres, és el punt més alt de la ruta.',
        },
      },
      {
        id: 'blackwater-pipes',
        offsetM: 10500,
        name: {
          en: 'Blackwater pipes',
          es: 'Tuberías de Blackwater',
          ca: 'Canonades de Blackwater',
        },
        text: {
          en: 'Six great pipes plunge down the hillside. They draw on a reservoir whose dam was built largely by hand, and finished in 1909.',
          es: 'Seis grandes tuberías se lanzan ladera abajo. Beben de un embalse cuya presa, hecha casi toda a mano, se terminó en 1909.',
          ca: 'Sis grans canonades es llancen vessant avall. Beuen d’un embassament amb una presa feta gairebé tota a mà, acabada el 1909.',
        },
      },
    ],
  },
  {
    id: 'fort-william',
    name: { en: 'Fort William', es: 'Fort William', ca: 'Fort William' },
    lengthM: 24000,
    story: {
      en: 'The last stretch is the High Street, among people doing their shopping. At its far end, in Gordon Square, a bronze walker sits on a bench, rubbing his foot. There is room beside him. Loch Linnhe smells of salt and seaweed, Ben Nevis is somewhere in the cloud behind the roofs, and you have walked here from Glasgow.',
      es: 'El último tramo es la calle mayor, entre gente que hace la compra. Al fondo, en Gordon Square, un caminante de bronce se frota el pie sentado en un banco. A su lado hay sitio. El lago Linnhe huele a sal y algas, el Ben Nevis anda entre nubes tras los tejados, y tú has venido a pie desde Glasgow.',
      ca: 'L’últim tram és el carrer major, entre gent que va a comprar. Al capdavall, a Gordon Square, un caminant de bronze es frega el peu assegut en un banc. Al costat hi ha lloc. El llac Linnhe fa olor de sal i d’algues, el Ben Nevis és entre núvols darrere les teulades, i tu has vingut a peu des de Glasgow.',
    },
    sights: [
      {
        id: 'loch-leven-view',
        offsetM: 2300,
        name: { en: 'Above Loch Leven', es: 'Sobre el lago Leven', ca: 'Sobre el llac Leven' },
        text: {
          en: 'A steep climb through birches earns a view down the whole length of the loch, with the Pap of Glencoe at its far end.',
          es: 'Tras una fuerte subida entre abedules se ve el lago entero, con el Pap of Glencoe al fondo.',
          ca: 'Després d’una forta pujada entre bedolls es veu el llac sencer, amb el Pap of Glencoe al fons.',
        },
      },
      {
        id: 'lairigmor',
        offsetM: 6800,
        name: { en: 'Lairigmor', es: 'Lairigmor', ca: 'Lairigmor' },
        text: {
          en: 'The “big pass” runs under the ridges of the Mamores. The roofless house by the track is Tigh-na-sleubhaich.',
          es: 'El «gran paso» discurre bajo las crestas de los Mamores. La casa sin tejado junto a la pista es Tigh-na-sleubhaich.',
          ca: 'El «gran pas» s’estén sota les carenes dels Mamores. La casa sense teulada de vora la pista és Tigh-na-sleubhaich.',
        },
      },
      {
        id: 'lundavra',
        offsetM: 11700,
        name: { en: 'Lundavra', es: 'Lundavra', ca: 'Lundavra' },
        text: {
          en: 'A small loch lies below the track. Legend gives it a water bull, and an island where Macbeth once lived.',
          es: 'Bajo la pista hay un pequeño lago. La leyenda le atribuye un toro de agua y una isla en la que vivió Macbeth.',
          ca: 'Sota la pista hi ha un llac petit. La llegenda hi posa un brau d’aigua i una illa on va viure Macbeth.',
        },
      },
      {
        id: 'first-sight-of-the-ben',
        offsetM: 14500,
        name: {
          en: 'Ben Nevis in view',
          es: 'El Ben Nevis a la vista',
          ca: 'El Ben Nevis a la vista',
        },
        text: {
          en: 'Across felled forest appears a vast, blunt shoulder of rock. It often keeps some snow into summer.',
          es: 'Tras un bosque talado asoma una mole de roca, enorme y roma. Suele guardar nieve hasta entrado el verano.',
          ca: 'Darrere un bosc talat apareix una mola de roca, enorme i roma. Sol guardar neu fins ben entrat l’estiu.',
        },
      },
      {
        id: 'dun-deardail',
        offsetM: 17500,
        name: { en: 'Dùn Deardail', es: 'Dùn Deardail', ca: 'Dùn Deardail' },
        text: {
          en: 'A side path leads to an Iron Age fort. Its walls once burned so fiercely that the stones melted together.',
          es: 'Un desvío lleva a un fuerte de la Edad del Hierro. Sus muros ardieron con tal fuerza que las piedras se fundieron.',
          ca: 'Un trencall duu a un fort de l’edat del ferro. Els murs van cremar amb tanta força que les pedres es van fondre.',
        },
      },
      {
        id: 'wishing-stone',
        offsetM: 21800,
        name: { en: 'Wishing Stone', es: 'Piedra de los Deseos', ca: 'Pedra dels Desitjos' },
        text: {
          en: 'A glacier left this boulder by the Glen Nevis road. It is said to answer questions, if you catch it turning round.',
          es: 'Un glaciar dejó esta roca junto a la carretera de Glen Nevis. Dicen que responde preguntas si la sorprendes girando.',
          ca: 'Una glacera va deixar aquest roc vora la carretera de Glen Nevis. Diuen que respon preguntes si l’enxampes girant.',
        },
      },
    ],
  },
];
