import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'measuring-post',
    name: { en: 'Measuring Post', es: 'La Vara de Medir', ca: 'La Vara de Mesurar' },
    lengthM: 3600,
    story: {
      en: 'The sea has gone out so far that you can only hear it. Tolliver rides on your palm in the glass inkwell he lives in, and has you hold him up to the post. He names the moons by their marks: Dowager, Plum, the Two Herrings, Little Late. Under the lowest mark is a thin wet line that belongs to none of them. “There. When I was young it wasn’t a hair’s breadth. It grows every year.” He checks it on his abacus. One wire, you notice, is short of a bead.',
      es: 'El mar se ha retirado tanto que ya solo se oye. Don Tolomeo viaja en tu palma, dentro del tintero de cristal donde vive, y te pide que lo acerques a la vara. Va nombrando las lunas por sus marcas: la Viuda, la Ciruela, las Dos Sardinas, la Tardona. Bajo la última hay una rayita húmeda que no es de ninguna. «Ahí lo tiene. En mi juventud no llegaba a un pelo, y cada año crece». Lo comprueba en su ábaco. Te fijas en que a un alambre le falta una cuenta.',
      ca: 'El mar s’ha enretirat tant que ja només se sent. El senyor Tomeu viatja al teu palmell, dins el tinter de vidre on viu, i et demana que l’acostis a la vara. Va anomenant les llunes per les marques: la Vídua, la Pruna, les Dues Sardines, la Tocatardana. Sota l’última hi ha una ratlleta humida que no és de cap. «Vet-ho aquí. Quan jo era jove no feia ni un pèl, i cada any creix». Ho comprova a l’àbac. T’adones que en un filferro hi falta una boleta.',
    },
    sights: [
      {
        id: 'first-paving-stone',
        offsetM: 1800,
        name: { en: 'The first paving stone', es: 'La primera losa', ca: 'La primera llosa' },
        text: {
          en: 'It is carved with four moons. Tolliver puts this down to a careless mason.',
          es: 'Tiene cuatro lunas talladas. Don Tolomeo lo achaca a un descuido del cantero.',
          ca: 'Té quatre llunes esculpides. El senyor Tomeu ho atribueix a una badada del picapedrer.',
        },
      },
    ],
  },
  {
    id: 'stilt-market',
    name: { en: 'Stilt Market', es: 'Mercado de Zancos', ca: 'Mercat de les Xanques' },
    lengthM: 4400,
    story: {
      en: 'The stalls stand high overhead with their boats lying beneath them, and your lunch comes down in a basket. “That’s three pennies,” calls the fishwife, “and a bit!” The whole market laughs; they have been saying it for years. Tolliver withdraws and pulls the lid shut. Then a pearl diver climbs down her ladder and taps gently on the glass. Something has been lifting her hair, she says, out by the far lagoon. It pulls the way a moon pulls. But it pulls from underneath. The lid opens a crack.',
      es: 'Los puestos quedan allá arriba, con las barcas tumbadas debajo, y la comida te baja en un cesto. «Son tres reales», grita la pescadera, «¡y pico!». Se ríe el mercado entero; llevan años con la broma. Don Tolomeo se mete dentro y echa la tapa. Entonces una buscadora de perlas baja por su escala y da unos golpecitos en el cristal. Cerca de la última laguna, dice, algo le mueve el pelo cuando bucea. Tira como tiran las lunas. Pero tira desde abajo. La tapa se abre una rendija.',
      ca: 'Les parades queden allà dalt, amb les barques ajagudes a sota, i el dinar et baixa en un cistell. «Són tres rals», crida la peixatera, «i escaig!». Riu tot el mercat; fa anys que dura la broma. El senyor Tomeu es fica endins i abaixa la tapa. Llavors una pescadora de perles baixa per l’escala i pica fluixet al vidre. Prop de l’última llacuna, diu, alguna cosa li belluga els cabells quan es capbussa. Estira com estiren les llunes. Però estira des de sota. La tapa s’obre un dit.',
    },
    sights: [
      {
        id: 'waiting-octopus',
        offsetM: 2200,
        name: { en: 'The waiting octopus', es: 'El pulpo que espera', ca: 'El pop que espera' },
        text: {
          en: 'He sits in a sunken bucket with all his arms folded. Nobody told him about the ebb.',
          es: 'Está metido en un cubo hundido, con todos los brazos cruzados. Nadie le avisó de la bajamar.',
          ca: 'Seu dins una galleda enfonsada, amb tots els braços plegats. Ningú no l’havia avisat de la baixamar.',
        },
      },
    ],
  },
  {
    id: 'five-pools',
    name: { en: 'The Five Pools', es: 'Las Cinco Pozas', ca: 'Els Cinc Tolls' },
    lengthM: 4200,
    story: {
      en: 'Five round pools lie in the rock, and each holds its own moon, whatever the angle you look from. You wade into Plum’s, and come out with violet ankles. The rims are ridged and pearly, with a kind of hinge at one side. Tolliver paces them out, sideways, twice. The smallest is much the newest. “Basins,” he says. “Natural basins.” But the moons have drawn close together overhead, all five leaning the same way, like relatives in a corridor. He has never seen them do that, and he does not write it down.',
      es: 'Hay cinco pozas redondas en la roca, y cada una guarda su luna, mires desde donde mires. Te metes en la de la Ciruela y sales con los tobillos morados. Los bordes son estriados, de nácar, con una especie de bisagra a un lado. Don Tolomeo los mide a pasos, de costado, dos veces. La poza menor es, con mucho, la más reciente. «Pilas», dice. «Pilas naturales». Pero arriba las lunas se han juntado, inclinadas las cinco hacia el mismo sitio, como parientes en un pasillo. Nunca las había visto así, y se olvida de apuntarlo.',
      ca: 'Hi ha cinc tolls rodons a la roca, i cadascun guarda la seva lluna, t’ho miris des d’on t’ho miris. Et fiques al de la Pruna i en surts amb els turmells morats. Les vores són estriades, de nacre, amb una mena de frontissa en un costat. El senyor Tomeu els amida a passes, de gairell, dos cops. El toll petit és, de llarg, el més nou. «Piques», diu. «Piques naturals». Però a dalt les llunes s’han aplegat, decantades totes cinc cap al mateix lloc, com parents en un passadís. No les havia vist mai així, i es descuida d’apuntar-ho.',
    },
    sights: [
      {
        id: 'five-shadows',
        offsetM: 2000,
        name: { en: 'Five shadows', es: 'Cinco sombras', ca: 'Cinc ombres' },
        text: {
          en: 'On the white sand you have one for each moon. The smallest arrives a moment after the rest.',
          es: 'Sobre la arena blanca tienes una por cada luna. La más pequeña llega un instante después que las demás.',
          ca: 'Damunt la sorra blanca en tens una per cada lluna. La més petita arriba un instant després de les altres.',
        },
      },
    ],
  },
  {
    id: 'throwing-rock',
    name: { en: 'Throwing Rock', es: 'Peña del Tiro', ca: 'Roca del Tret' },
    lengthM: 4600,
    story: {
      en: 'On top of the sea stack is a desk the size of a biscuit. “My first posting,” says Tolliver. “I must tell you something. That first time, it really was a mistake. I forgot to carry a seven, and had one bead left over. A blue one. I read the result out in front of everybody.” That night he tore the bead off and flung it into the current. Next year he did the sum perfectly, and there was the bit again. “So perhaps it isn’t in the sea at all. Perhaps it’s just me.”',
      es: 'En lo alto del farallón hay un escritorio del tamaño de una galleta. «Mi primer destino», dice don Tolomeo. «Debo confesarle algo. La primera vez sí fue un error. Olvidé llevarme siete y me sobró una cuenta. Una azul. Leí el resultado delante de todo el mundo». Aquella noche la arrancó del ábaco y la tiró a la corriente. Al año siguiente hizo la suma sin un solo fallo, y allí estaba otra vez el pico. «Así que a lo mejor no está en el mar. A lo mejor soy yo».',
      ca: 'Dalt del faralló hi ha un escriptori de la mida d’una galeta. «La meva primera plaça», diu el senyor Tomeu. «Li he de confessar una cosa. El primer cop sí que va ser un error. Em vaig descuidar de portar-ne set i em va sobrar una boleta. Una de blava. Vaig llegir el resultat davant de tothom». Aquella nit la va arrencar de l’àbac i la va llançar al corrent. L’any següent va fer la suma sense cap errada, i l’escaig tornava a ser-hi. «O sigui que potser no és al mar. Potser soc jo».',
    },
    sights: [
      {
        id: 'former-addresses',
        offsetM: 2300,
        name: { en: 'Former addresses', es: 'Antiguos domicilios', ca: 'Antics domicilis' },
        text: {
          en: 'A thimble, a pipe bowl and a mustard pot lie in order of size. Tolliver was happiest in the mustard pot.',
          es: 'Un dedal, una cazoleta de pipa y un tarro de mostaza, por orden de tamaño. Don Tolomeo nunca fue tan feliz como en el de mostaza.',
          ca: 'Un didal, una cassoleta de pipa i un pot de mostassa, per ordre de mida. El senyor Tomeu no ha estat mai tan feliç com al de mostassa.',
        },
      },
    ],
  },
  {
    id: 'coral-arches',
    name: { en: 'Coral Arches', es: 'Arcos de Coral', ca: 'Arcs de Corall' },
    lengthM: 4800,
    story: {
      en: 'You follow the bed of the old current under arches of dripping coral. The drops do not fall straight. They slant ahead of you, every one, and so do the seagrass and your bootlaces. Tolliver hangs a button on a thread, and it points along the causeway like a dog. For a while there is only the clicking of beads. “It is about the size of a haystack,” he whispers, “and it is just past that reef.” He polishes his inkwell on your cuff. Whatever it is, he would like to look tidy.',
      es: 'Sigues el lecho de la vieja corriente bajo arcos de coral que gotean. Las gotas no caen rectas. Se inclinan todas hacia delante, igual que las algas y que los cordones de tus botas. Don Tolomeo cuelga un botón de un hilo, y el botón señala la calzada como un perdiguero. Durante un rato solo se oye el ábaco. «Tiene el tamaño de un pajar», susurra, «y está justo detrás de ese arrecife». Le saca brillo al tintero con tu manga. Sea lo que sea, quiere presentarse aseado.',
      ca: 'Segueixes el llit del vell corrent sota arcs de corall que degoten. Les gotes no cauen dretes. Es decanten totes endavant, igual que les algues i que els cordons de les teves botes. El senyor Tomeu penja un botó d’un fil, i el botó assenyala la calçada com un perdiguer. Durant una estona només se sent l’àbac. «Té la mida d’un paller», xiuxiueja, «i és just darrere d’aquell escull». Enllustra el tinter amb la teva màniga. Sigui el que sigui, s’hi vol presentar ben endreçat.',
    },
    sights: [
      {
        id: 'oyster-nursery',
        offsetM: 2400,
        name: { en: 'The oyster nursery', es: 'El vivero de ostras', ca: 'El viver d’ostres' },
        text: {
          en: 'Hundreds of small oysters are each working on a grain of grit. It takes only something that shouldn’t be there, and time.',
          es: 'Cientos de ostras pequeñas se afanan, cada una con su grano de arena. Solo hace falta algo que no debería estar ahí, y tiempo.',
          ca: 'Centenars d’ostres petites feinegen, cadascuna amb el seu gra de sorra. Només cal una cosa que no hi hauria de ser, i temps.',
        },
      },
    ],
  },
  {
    id: 'great-oyster',
    name: { en: 'The Great Oyster', es: 'La Gran Ostra', ca: 'La Gran Ostra' },
    lengthM: 4400,
    story: {
      en: 'This is why the moons have drawn back the sea. In the empty lagoon an oyster as big as a house is opening, and a pearl lifts out of it, streaming, and rises past your face. Every moon began this way, around some speck that didn’t belong. You hold Tolliver as high as you can. Deep inside, under forty years of shining, is one blue bead. “That’s my mistake,” he says. It climbs to join the others. He watches until it is quite small, his abacus forgotten. “Six,” he says. “Isn’t she round?”',
      es: 'Para esto han apartado el mar las lunas. En la laguna vacía se abre una ostra grande como una casa, y de ella se alza, chorreando, una perla que te pasa por delante de la cara. Todas las lunas empezaron así, alrededor de algo que sobraba. Levantas a don Tolomeo cuanto puedes. Muy adentro, bajo cuarenta años de nácar, hay una cuenta azul. «Es mi error», dice. La perla sube a reunirse con las demás. Él la mira hasta que se hace pequeña, sin tocar el ábaco. «Seis», dice. «¿Ha visto qué redonda me ha salido?».',
      ca: 'Per això han apartat el mar, les llunes. A la llacuna buida s’obre una ostra gran com una casa, i se n’enlaira, regalimant, una perla que et passa per davant de la cara. Totes les llunes van començar així, al voltant d’una cosa que sobrava. Alces el senyor Tomeu tant com pots. Molt endins, sota quaranta anys de nacre, hi ha una boleta blava. «És el meu error», diu. La perla puja a trobar les altres. Ell se la mira fins que es fa petita, sense tocar l’àbac. «Sis», diu. «Ha vist que rodona que m’ha sortit?».',
    },
    sights: [
      {
        id: 'sixth-shadow',
        offsetM: 2200,
        name: { en: 'A sixth shadow', es: 'Una sexta sombra', ca: 'Una sisena ombra' },
        text: {
          en: 'It is very faint, and it falls upwards, across the underside of your sleeve.',
          es: 'Es muy tenue y cae hacia arriba, por la cara inferior de tu manga.',
          ca: 'És molt tènue i cau cap amunt, per la part de sota de la màniga.',
        },
      },
    ],
  },
];
