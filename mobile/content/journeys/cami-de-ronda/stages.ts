import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'palamos',
    name: { en: 'Palamós', es: 'Palamós', ca: 'Palamós' },
    lengthM: 17400,
    story: {
      en: 'You arrive along the curve of the bay as the trawlers come home, trailing gulls. On weekday afternoons their catch is auctioned beside the quay, above all the red prawn, hauled up from deep canyons offshore. The town was founded as a royal port in 1279. Nets still lie spread on the ground, waiting to be mended.',
      es: 'Llegas por la curva de la bahía cuando vuelven los arrastreros, con su estela de gaviotas. Las tardes de diario se subasta la pesca en la lonja, sobre todo la gamba roja, que sube de hondos cañones submarinos. La villa nació como puerto real en 1279. En el muelle aún se tienden las redes para remendarlas.',
      ca: 'Arribes per la corba de la badia quan tornen les barques d’arrossegament, amb un seguici de gavians. Els dies feiners, a la tarda, se subhasta el peix a la llotja, sobretot la gamba vermella, que ve de canyons submarins molt fondos. La vila va néixer com a port reial el 1279. Al moll encara s’estenen les xarxes per adobar-les.',
    },
    sights: [
      {
        id: 'sant-pol',
        offsetM: 2800,
        name: { en: 'Sant Pol beach', es: 'Playa de Sant Pol', ca: 'Platja de Sant Pol' },
        text: {
          en: 'Summer villas from a century ago face a sheltered bay. The one with all the coloured turrets is the Xalet de les Punxes.',
          es: 'Las casas de veraneo de hace un siglo miran a una bahía resguardada. La de las torrecillas de colores es el Xalet de les Punxes.',
          ca: 'Les cases d’estiueig de fa un segle miren a una badia arrecerada. La dels pinacles de colors és el Xalet de les Punxes.',
        },
      },
      {
        id: 's-agaro',
        offsetM: 4200,
        name: { en: 'S’Agaró', es: 'S’Agaró', ca: 'S’Agaró' },
        text: {
          en: 'The path becomes a stone promenade between gardens and rocks. Rafael Masó began designing the houses behind it in the 1920s.',
          es: 'El sendero se vuelve un paseo de piedra entre jardines y rocas. Rafael Masó empezó a proyectar estas casas en los años veinte.',
          ca: 'El corriol es torna un passeig de pedra entre jardins i roques. Rafael Masó va començar a projectar aquestes cases als anys vint.',
        },
      },
      {
        id: 'sa-conca',
        offsetM: 5300,
        name: { en: 'Sa Conca', es: 'Sa Conca', ca: 'Sa Conca' },
        text: {
          en: 'A bowl of coarse golden sand lies between two heaps of pink granite.',
          es: 'Una concha de arena gruesa y dorada se abre entre dos peñascales de granito rosado.',
          ca: 'Una conca de sorra gruixuda i daurada s’obre entre dos rocams de granit rosat.',
        },
      },
      {
        id: 'cavall-bernat',
        offsetM: 8900,
        name: { en: 'Cavall Bernat', es: 'Cavall Bernat', ca: 'Cavall Bernat' },
        text: {
          en: 'A lone pillar of granite marks the northern end of the long beach at Platja d’Aro.',
          es: 'Un pilar solitario de granito señala el extremo norte de la playa grande de Platja d’Aro.',
          ca: 'Un pilar solitari de granit assenyala l’extrem nord de la platja Gran de Platja d’Aro.',
        },
      },
      {
        id: 'cap-roig-de-calonge',
        offsetM: 10700,
        name: { en: 'Cala Cap Roig', es: 'Cala Cap Roig', ca: 'Cala Cap Roig' },
        text: {
          en: 'Steps and short tunnels link one cove to the next. This one has a reddish islet, with pines on top.',
          es: 'Escaleras y túneles cortos enlazan una cala con otra. Esta tiene un islote rojizo coronado de pinos.',
          ca: 'Escales i túnels curts lliguen una cala amb l’altra. Aquesta té un illot rogenc coronat de pins.',
        },
      },
      {
        id: 'torre-valentina',
        offsetM: 13200,
        name: { en: 'Torre Valentina', es: 'Torre Valentina', ca: 'Torre Valentina' },
        text: {
          en: 'A round tower built against corsairs stands where the coves end and the bay of Palamós begins.',
          es: 'Una torre redonda, levantada contra los corsarios, marca el final de las calas y el comienzo de la bahía de Palamós.',
          ca: 'Una torre rodona, aixecada contra els corsaris, marca el final de les cales i l’inici de la badia de Palamós.',
        },
      },
    ],
  },
  {
    id: 'llafranc',
    name: { en: 'Llafranc', es: 'Llafranc', ca: 'Llafranc' },
    lengthM: 11000,
    story: {
      en: 'Round the point from Calella lies a small, even crescent of sand, with pines shading the promenade. The Romans made wine here and fired the amphorae to ship it in; the remains of a press lie near the church. As the light goes, the beam of the lighthouse begins to turn on the cape above the boats.',
      es: 'Al doblar la punta desde Calella aparece una media luna de arena, con pinos que dan sombra al paseo. Los romanos hacían vino aquí y cocían las ánforas para embarcarlo; cerca de la iglesia quedan restos de una prensa. Al caer la tarde, la luz del faro empieza a girar en el cabo, por encima de las barcas.',
      ca: 'En tombar la punta des de Calella apareix una mitja lluna de sorra, amb pins que fan ombra al passeig. Els romans hi feien vi i hi coïen les àmfores per embarcar-lo; a prop de l’església queden restes d’una premsa. Cap al tard, la llum del far comença a girar dalt del cap, per damunt de les barques.',
    },
    sights: [
      {
        id: 'la-fosca',
        offsetM: 2400,
        name: { en: 'La Fosca', es: 'La Fosca', ca: 'La Fosca' },
        text: {
          en: 'A dark rock divides the beach in two. At the far end stand the ruins of the castle of Sant Esteve de Mar.',
          es: 'Una roca oscura parte la playa en dos. Al fondo se alzan las ruinas del castillo de Sant Esteve de Mar.',
          ca: 'Una roca fosca parteix la platja en dues. Al fons s’alcen les ruïnes del castell de Sant Esteve de Mar.',
        },
      },
      {
        id: 's-alguer',
        offsetM: 3600,
        name: { en: 'Cala S’Alguer', es: 'Cala S’Alguer', ca: 'Cala S’Alguer' },
        text: {
          en: 'Vaulted fishermen’s huts with brightly painted doors stand right on the shingle. There have been huts here since the sixteenth century.',
          es: 'Las barracas de pescadores, con bóveda y puertas de colores, se asientan sobre los guijarros. Las hay aquí desde el siglo XVI.',
          ca: 'Les barraques de pescadors, amb volta i portes de colors, s’arrengleren arran dels còdols. N’hi ha des del segle XVI.',
        },
      },
      {
        id: 'platja-de-castell',
        offsetM: 4400,
        name: { en: 'Castell beach', es: 'Playa de Castell', ca: 'Platja de Castell' },
        text: {
          en: 'In 1994 the people of Palamós voted to leave this beach unbuilt. An Iberian village lies on the headland.',
          es: 'En 1994, los vecinos de Palamós votaron dejar esta playa sin urbanizar. En el promontorio hay un poblado ibérico.',
          ca: 'El 1994, els palamosins van votar de deixar aquesta platja sense urbanitzar. Al promontori hi ha un poblat ibèric.',
        },
      },
      {
        id: 'cap-roig',
        offsetM: 7500,
        name: { en: 'Cap Roig gardens', es: 'Jardines de Cap Roig', ca: 'Jardins de Cap Roig' },
        text: {
          en: 'A Russian colonel and his English wife settled on this cape in 1927, and terraced it with gardens down towards the sea.',
          es: 'Un coronel ruso y su esposa inglesa se instalaron en este cabo en 1927 y lo cubrieron de jardines en terrazas sobre el mar.',
          ca: 'Un coronel rus i la seva muller anglesa es van instal·lar en aquest cap el 1927 i el van omplir de jardins esglaonats sobre el mar.',
        },
      },
      {
        id: 'calella',
        offsetM: 9700,
        name: {
          en: 'Calella de Palafrugell',
          es: 'Calella de Palafrugell',
          ca: 'Calella de Palafrugell',
        },
        text: {
          en: 'White arches face the boats at Port Bo. Every July, people gather here to sing havaneres, the songs that sailors brought from Cuba.',
          es: 'Los soportales blancos miran a las barcas del Port Bo. Cada julio se cantan aquí habaneras, que los marineros trajeron de Cuba.',
          ca: 'Les voltes blanques miren a les barques del Port Bo. Cada juliol s’hi canten les havaneres que els mariners van portar de Cuba.',
        },
      },
    ],
  },
  {
    id: 'begur',
    name: { en: 'Begur', es: 'Begur', ca: 'Begur' },
    lengthM: 14600,
    story: {
      en: 'You climb past watchtowers and the arcaded houses of those who sailed to Cuba and came home rich. At the top is what remains of the castle. From its battlements you can see the long beach of Pals, the Medes Islands and the Pyrenees. Behind you, fold after fold of pine hides the coves you walked, one by one.',
      es: 'Subes entre torres de defensa y casas de indianos, los que se fueron a Cuba y volvieron ricos. Arriba espera lo que queda del castillo. Desde las almenas se ven la larga playa de Pals, las islas Medes y los Pirineos. A tu espalda, los pinares esconden, pliegue tras pliegue, las calas que has recorrido una a una.',
      ca: 'Puges entre torres de defensa i cases d’indians, els qui van anar a Cuba i en van tornar rics. A dalt t’espera el que queda del castell. Des dels merlets es veuen la llarga platja de Pals, les illes Medes i el Pirineu. Darrere teu, les pinedes amaguen, plec rere plec, les cales que has resseguit una per una.',
    },
    sights: [
      {
        id: 'sant-sebastia',
        offsetM: 1600,
        name: {
          en: 'Sant Sebastià lighthouse',
          es: 'Faro de Sant Sebastià',
          ca: 'Far de Sant Sebastià',
        },
        text: {
          en: 'The light has shone from this cliff since 1857. It shares the top with a medieval watchtower and an Iberian settlement.',
          es: 'El faro alumbra en este acantilado desde 1857. Comparte la cima con una torre de vigía medieval y un poblado ibérico.',
          ca: 'El far fa llum des d’aquest penya-segat d’ençà del 1857. Comparteix el cim amb una torre de guaita medieval i un poblat ibèric.',
        },
      },
      {
        id: 'cala-pedrosa',
        offsetM: 4400,
        name: { en: 'Cala Pedrosa', es: 'Cala Pedrosa', ca: 'Cala Pedrosa' },
        text: {
          en: 'A steep wooded gully leads to a narrow cove of round stones. No road comes here.',
          es: 'Un barranco arbolado baja hasta una cala estrecha de cantos rodados. Aquí no llega ninguna carretera.',
          ca: 'Un torrent emboscat baixa fins a una cala estreta de còdols. Aquí no hi arriba cap carretera.',
        },
      },
      {
        id: 'tamariu',
        offsetM: 6000,
        name: { en: 'Tamariu', es: 'Tamariu', ca: 'Tamariu' },
        text: {
          en: 'The village takes its name from the tamarisks along the shore. Low white houses stand a few steps from the sand.',
          es: 'El pueblo debe su nombre a los tarayes de la orilla. Las casas, bajas y blancas, están a unos pasos de la arena.',
          ca: 'El poble deu el nom als tamarius de vora mar. Les cases, baixes i blanques, són a quatre passes de la sorra.',
        },
      },
      {
        id: 'aiguablava',
        offsetM: 10000,
        name: { en: 'Aiguablava', es: 'Aiguablava', ca: 'Aiguablava' },
        text: {
          en: 'The name means blue water. Pale sand under a shallow bay turns it almost turquoise.',
          es: 'El nombre significa agua azul. La arena clara y el poco fondo la vuelven casi turquesa.',
          ca: 'El nom no enganya: la sorra clara i la poca fondària hi tornen l’aigua gairebé turquesa.',
        },
      },
      {
        id: 'fornells',
        offsetM: 11200,
        name: { en: 'Fornells', es: 'Fornells', ca: 'Fornells' },
        text: {
          en: 'A tiny harbour shelters among red rocks. Tradition has it that the name Costa Brava was proposed at a lunch here.',
          es: 'Un puerto diminuto se abriga entre rocas rojizas. Dice la tradición que el nombre de Costa Brava se propuso aquí, en una comida.',
          ca: 'Un port menut s’arrecera entre roques rogenques. Diu la tradició que el nom de Costa Brava es va proposar aquí, en un dinar.',
        },
      },
    ],
  },
];
