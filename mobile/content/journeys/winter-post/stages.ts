import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'sawmill',
    name: { en: 'The Sawmill', es: 'El Aserradero', ca: 'La Serradora' },
    lengthM: 9400,
    story: {
      en: '“Regulation Four,” says Bodil. “When an address is doubtful, enquire at every stop.” So you enquire. The sawyer has never heard of Number One, and says so before you have finished asking. He takes the letter indoors, where the light is better, and is gone for half an hour. You notice that his timber racks are bare. “Woodworm,” he says, coming back. Bodil has the letter weighed, as she does everywhere. It left the office at ten grams. It is now fifteen. “Damp,” says the sawyer.',
      es: '«Artículo cuarto», dice Bodil. «Ante una dirección dudosa, se preguntará en cada parada». Así que preguntas. El aserrador no ha oído hablar del Número Uno, y lo dice antes de que termines la frase. Se lleva la carta adentro, que hay mejor luz, y tarda media hora. Te fijas en que no le queda un solo tablón. «La carcoma», explica al volver. Bodil manda pesar la carta, como en todas partes. Salió de la estafeta con diez gramos. Ahora pesa quince. «La humedad», dice el aserrador.',
      ca: '«Article quart», diu la Bodil. «Davant d’una adreça dubtosa, es preguntarà a cada parada». O sigui que preguntes. El serrador no ha sentit mai a parlar del Número U, i ho diu abans que acabis la frase. S’endú la carta a dins, que hi ha més claror, i s’hi està mitja hora. T’adones que no li queda ni un tauló. «Els corcs», explica en tornar. La Bodil fa pesar la carta, com a tot arreu. Va sortir de l’estafeta amb deu grams. Ara en fa quinze. «La humitat», diu el serrador.',
    },
    sights: [
      {
        id: 'first-red-pole',
        offsetM: 2400,
        name: { en: 'The first red pole', es: 'El primer poste rojo', ca: 'El primer pal vermell' },
        text: {
          en: 'Nine hundred of them mark the round. Each has a shiny patch at the height where Bodil scratches her chin.',
          es: 'Novecientos postes señalan la ruta. Todos tienen una calva brillante a la altura a la que Bodil se rasca la barbilla.',
          ca: 'Nou-cents pals marquen la ruta. Tots tenen un tros lluent a l’altura on la Bodil es grata la barbeta.',
        },
      },
      {
        id: 'deep-sledge-tracks',
        offsetM: 6200,
        name: { en: 'Deep sledge tracks', es: 'Roderas de trineo', ca: 'Roderes de trineu' },
        text: {
          en: 'Something long and heavy went north before you. A curl of fresh pine lies in the rut.',
          es: 'Algo largo y pesado ha pasado hacia el norte. En el surco ha quedado una viruta de pino fresco.',
          ca: 'Alguna cosa llarga i feixuga ha passat cap al nord. Al solc hi ha quedat un encenall de pi acabat de serrar.',
        },
      },
    ],
  },
  {
    id: 'three-chimneys',
    name: { en: 'Three Chimneys', es: 'Tres Chimeneas', ca: 'Tres Xemeneies' },
    lengthM: 13600,
    story: {
      en: 'Three sisters weave here, in three joined cottages. For nine years they were not speaking, and Bodil carried their letters from one door to the next, correctly stamped, until they ran out of things to be cross about. Each now examines the envelope in private. None can help. The youngest hugs Bodil for rather a long time, with a tape measure. They offer the shed for the night, but Bodil sleeps standing in the lane, as always. “A carrier has no address,” she says. “It saves on forwarding.”',
      es: 'Aquí tejen tres hermanas, en tres casas pared con pared. Estuvieron nueve años sin hablarse, y Bodil les llevó las cartas de una puerta a otra, debidamente franqueadas, hasta que se les acabaron los reproches. Ahora cada una examina el sobre a solas. Ninguna sabe nada. La pequeña abraza a Bodil un rato bastante largo, con una cinta métrica. Le ofrecen el cobertizo, pero ella duerme de pie en el camino, como siempre. «Una cartera no tiene domicilio», dice. «Así no hay que reenviarle nada».',
      ca: 'Aquí teixeixen tres germanes, en tres cases paret per paret. Van estar nou anys renyides, i la Bodil els duia les cartes d’una porta a l’altra, ben franquejades, fins que se’ls van acabar els retrets. Ara cadascuna examina el sobre tota sola. Cap no en sap res. La petita abraça la Bodil una estona força llarga, amb una cinta mètrica. Li ofereixen el cobert, però ella dorm dreta al camí, com sempre. «Una cartera no té domicili», diu. «Així no cal reenviar-li res».',
    },
    sights: [
      {
        id: 'hares-postbox',
        offsetM: 4400,
        name: {
          en: 'The hare’s postbox',
          es: 'El buzón de la liebre',
          ca: 'La bústia de la llebre',
        },
        text: {
          en: 'It has never had a letter. Bodil stops at it every week, so that the hare is not left wondering.',
          es: 'Nunca ha recibido una carta. Bodil se detiene cada semana, para que la liebre no se quede con la duda.',
          ca: 'No ha rebut mai cap carta. La Bodil s’hi atura cada setmana, perquè la llebre no es quedi amb el dubte.',
        },
      },
      {
        id: 'pink-snow',
        offsetM: 9100,
        name: { en: 'Pink snow', es: 'Nieve rosa', ca: 'Neu rosa' },
        text: {
          en: 'Somebody has emptied a dye vat here. It must have taken a great deal of wool, all of it post-office red.',
          es: 'Alguien ha vaciado aquí una tina de tinte. Debió de ser muchísima lana, y toda de color rojo correos.',
          ca: 'Algú hi ha buidat una tina de tint. Devia ser moltíssima llana, i tota de color vermell de correus.',
        },
      },
    ],
  },
  {
    id: 'lakeside-forge',
    name: { en: 'Lakeside Forge', es: 'Fragua del Lago', ca: 'Farga del Llac' },
    lengthM: 14200,
    story: {
      en: 'The smith throws her apron over something on the anvil, but one end sticks out: a door latch, broad and smooth as a saucer, with nothing for fingers to hold. “Poor work,” Bodil murmurs. “You would have to push it with your face.” The letter goes into the back room and returns with a sooty thumbprint. While the smith tightens the strap of Bodil’s bell, she asks what comes after the last round. “I shall stand somewhere,” says Bodil. “Out of the way.” The smith finds she must see to the fire.',
      es: 'La herrera echa el delantal sobre algo que hay en el yunque, pero asoma una punta: es un picaporte, ancho y liso como un plato, sin nada que agarrar con los dedos. «Una chapuza», murmura Bodil. «Habría que empujarlo con la cara». La carta pasa a la trastienda y vuelve con una huella de hollín. Mientras le ajusta la correa del cencerro, la herrera pregunta qué hará después del último reparto. «Me pondré en algún sitio», dice Bodil. «Donde no estorbe». La herrera tiene que ir, de pronto, a mirar el fuego.',
      ca: 'La ferrera tira el davantal damunt d’una cosa que té a l’enclusa, però en surt una punta: és una balda, ampla i llisa com un plat, sense res per agafar amb els dits. «Quin nyap», murmura la Bodil. «S’hauria d’empènyer amb la cara». La carta passa a la rebotiga i en torna amb una ditada de sutge. Mentre li ajusta la corretja de l’esquella, la ferrera li demana què farà després de l’últim repartiment. «Em posaré en algun lloc», diu la Bodil. «On no faci nosa». La ferrera, de sobte, ha d’anar a mirar el foc.',
    },
    sights: [
      {
        id: 'stopped-waterfall',
        offsetM: 4700,
        name: { en: 'The stopped waterfall', es: 'La cascada quieta', ca: 'El salt aturat' },
        text: {
          en: 'It froze in mid-fall in November. A trickle still ticks behind the blue ice, like a watch in a drawer.',
          es: 'Se heló en plena caída, en noviembre. Tras el hielo azul aún suena un hilo de agua, como un reloj en un cajón.',
          ca: 'Es va glaçar a mig caure, pel novembre. Rere el gel blau encara sona un fil d’aigua, com un rellotge dins un calaix.',
        },
      },
      {
        id: 'undeliverable-spruce',
        offsetM: 9500,
        name: {
          en: 'The undeliverable spruce',
          es: 'El abeto sin señas',
          ca: 'L’abet sense adreça',
        },
        text: {
          en: 'It grew from a packet of seeds that split in Bodil’s first winter. It is her only lost item, and she does not look at it.',
          es: 'Nació de un sobre de semillas que se rompió el primer invierno de Bodil. Es su único envío pendiente, y pasa sin mirarlo.',
          ca: 'Va néixer d’un sobre de llavors que es va estripar el primer hivern de la Bodil. És l’únic enviament que té pendent, i passa sense mirar-lo.',
        },
      },
    ],
  },
  {
    id: 'singing-ice',
    name: { en: 'The Singing Ice', es: 'El Hielo que Canta', ca: 'El Gel que Canta' },
    lengthM: 14600,
    story: {
      en: 'At dusk the lake begins to sing, long falling notes that pass under your boots from shore to shore. Bodil listens, turns left, and takes you round a thin place that you would never have seen. The fishers pass the letter from hut to hut, to see if anyone knows the handwriting. Over soup, the oldest asks her, idly, which spot on the whole round she likes best. “Carriers have no preferences.” He nods. “You told me once,” he says. “Birches, wasn’t it?” The letter now weighs ninety grams.',
      es: 'Al anochecer el lago se pone a cantar: notas largas que te pasan bajo las botas de orilla a orilla. Bodil escucha, tuerce a la izquierda y te hace rodear un tramo fino que nunca habrías visto. Los pescadores se pasan la carta de caseta en caseta, por si alguien conoce la letra. Durante la cena, el más viejo le pregunta, como quien no quiere la cosa, cuál es su rincón preferido. «Las carteras no tienen preferencias». Él asiente. «Una vez me lo dijiste. Había abedules, ¿verdad?». La carta ya pesa noventa gramos.',
      ca: 'Cap al tard el llac es posa a cantar: notes llargues que et passen sota les botes de riba a riba. La Bodil escolta, tomba a l’esquerra i et fa vorejar un tros prim que no hauries vist mai. Els pescadors es passen la carta de barraca en barraca, per si algú en coneix la lletra. Tot sopant, el més vell li demana, com qui no vol la cosa, quin racó li agrada més. «Les carteres no tenen preferències». Ell fa que sí. «Un cop m’ho vas dir. Hi havia bedolls, oi?». La carta ja pesa noranta grams.',
    },
    sights: [
      {
        id: 'frozen-bubbles',
        offsetM: 4800,
        name: {
          en: 'The frozen bubbles',
          es: 'Las burbujas heladas',
          ca: 'Les bombolles glaçades',
        },
        text: {
          en: 'They hang in the black ice like stacks of white plates. A pike slides underneath, taking its time.',
          es: 'Cuelgan en el hielo negro como pilas de platos blancos. Por debajo pasa un lucio con toda la calma.',
          ca: 'Pengen dins el gel negre com piles de plats blancs. Per sota hi passa un lluç de riu amb tota la calma.',
        },
      },
      {
        id: 'dropped-window',
        offsetM: 9700,
        name: { en: 'A dropped window', es: 'Una ventana caída', ca: 'Una finestra caiguda' },
        text: {
          en: 'A new window frame lies on the ice, far from any wall. Two men run up, wish you good day and carry it off northwards.',
          es: 'Hay un marco de ventana nuevo sobre el hielo, lejos de cualquier pared. Llegan dos hombres corriendo, te dan los buenos días y se lo llevan hacia el norte.',
          ca: 'Hi ha un marc de finestra nou damunt el gel, lluny de cap paret. Arriben dos homes corrents, et diuen bon dia i se l’enduen cap al nord.',
        },
      },
    ],
  },
  {
    id: 'island-school',
    name: { en: 'Island School', es: 'Escuela de la Isla', ca: 'Escola de l’Illa' },
    lengthM: 9600,
    story: {
      en: 'Fourteen children sit with their lips pressed together. The teacher borrows the letter for a geography lesson, and you hear fourteen pencils going behind the door. The smallest boy slips out to stand by Bodil’s leg. His father works on the ships; everything the boy knows of him has arrived on her back. “I’m not allowed to tell you something,” he says. “Then you are doing it very well,” says Bodil. The envelope comes back tied with string, since it will no longer close. She regards it for some time. “Damp,” she says.',
      es: 'Catorce niños aprietan los labios en sus pupitres. La maestra pide la carta para la clase de geografía, y tras la puerta oyes catorce lápices. El más pequeño se escapa y se arrima a la pata de Bodil. Su padre anda embarcado: todo lo que sabe de él ha llegado sobre ese lomo. «Hay una cosa que no te puedo decir», le suelta. «Pues lo estás haciendo muy bien», responde Bodil. El sobre vuelve atado con cordel, porque ya no cierra. Ella lo contempla un buen rato. «La humedad», dictamina.',
      ca: 'Catorze criatures serren els llavis als pupitres. La mestra demana la carta per a la classe de geografia, i rere la porta sents catorze llapis. El més menut s’esmuny i s’arramba a la pota de la Bodil. Té el pare embarcat: tot el que en sap ha arribat damunt d’aquest llom. «Hi ha una cosa que no et puc dir», li etziba. «Doncs ho fas molt bé», respon la Bodil. El sobre torna lligat amb cordill, perquè ja no tanca. Ella se’l mira una bona estona. «La humitat», dictamina.',
    },
    sights: [
      {
        id: 'picked-rocks',
        offsetM: 4800,
        name: { en: 'The picked rocks', es: 'Las rocas peladas', ca: 'Les roques pelades' },
        text: {
          en: 'All the best lichen has been gathered, up to the height of a child’s reach. Bodil had been looking forward to it.',
          es: 'Han recogido todo el liquen bueno, justo hasta donde alcanza un niño. A Bodil le hacía ilusión.',
          ca: 'Han collit tot el liquen bo, just fins on arriba una criatura. A la Bodil li feia il·lusió.',
        },
      },
    ],
  },
  {
    id: 'whiteout-hut',
    name: { en: 'Whiteout Hut', es: 'Refugio del Viento', ca: 'Refugi del Torb' },
    lengthM: 14400,
    story: {
      en: 'The snow thickens until there is no ground and no sky. “Follow the bell,” says Bodil, and you do, step after step, until a door appears. Inside is a stove and nobody. The warden has left a note: “Gone to a thing.” Bodil puts her head in at the window. She has walked through worse, she says; twenty winters ago she crossed the tundra without seeing her own feet. Later, when you are nearly asleep, she adds, “If there is no such house, I shall have to go on looking. I would not altogether mind.”',
      es: 'La nieve arrecia hasta que no hay suelo ni cielo. «Sigue el cencerro», dice Bodil, y lo sigues, paso a paso, hasta que aparece una puerta. Dentro hay una estufa y nadie más. El guarda ha dejado una nota: «He ido a una cosa». Bodil mete la cabeza por la ventana. Las ha visto peores, dice: hace veinte inviernos cruzó la tundra sin verse las pezuñas. Más tarde, cuando ya casi duermes, añade: «Si esa casa no existe, tendré que seguir buscándola. Tampoco me importaría mucho».',
      ca: 'La neu s’espesseix fins que no hi ha ni terra ni cel. «Segueix l’esquella», diu la Bodil, i la segueixes, pas a pas, fins que apareix una porta. A dins hi ha una estufa i ningú més. El guarda ha deixat una nota: «He anat a una cosa». La Bodil fica el cap per la finestra. N’ha vist de pitjors, diu: fa vint hiverns va travessar la tundra sense veure’s les peülles. Més tard, quan ja gairebé dorms, afegeix: «Si aquella casa no existeix, l’hauré de continuar buscant. No em sabria pas gaire greu».',
    },
    sights: [
      {
        id: 'last-tree',
        offsetM: 4700,
        name: { en: 'The last tree', es: 'El último árbol', ca: 'L’últim arbre' },
        text: {
          en: 'A pine no higher than your knee, and two hundred years old. Bodil greets it as a colleague.',
          es: 'Un pino que no te pasa de la rodilla y tiene doscientos años. Bodil lo saluda como a un colega.',
          ca: 'Un pi que no et passa del genoll i té dos-cents anys. La Bodil el saluda com un col·lega.',
        },
      },
      {
        id: 'snowballs-with-eyes',
        offsetM: 9600,
        name: {
          en: 'Snowballs with eyes',
          es: 'Bolas de nieve con ojos',
          ca: 'Boles de neu amb ulls',
        },
        text: {
          en: 'Seven lumps in the drift turn out to be ptarmigan. They shuffle aside for the mail and become lumps again.',
          es: 'Siete bultos del ventisquero resultan ser perdices nivales. Se apartan para que pase el correo y vuelven a ser bultos.',
          ca: 'Set bonys de la congesta resulten ser perdius blanques. S’aparten perquè passi el correu i tornen a ser bonys.',
        },
      },
    ],
  },
  {
    id: 'aurora-pass',
    name: { en: 'Aurora Pass', es: 'Collado de la Aurora', ca: 'Coll de l’Aurora' },
    lengthM: 14800,
    story: {
      en: 'The sky clears, and green light shakes itself out from peak to peak. You empty the last postbox. It holds a single loose sheet, folded small and marked “To go with the other”, so you tuck it under the string. Bodil is looking down the far side. There is a hollow there, she says, out of the wind, with birches. Each round, if she was early, she allowed herself five minutes in it. She would have liked to show you. But there are lights in it tonight. “Someone has built on it,” she says. “Well. Good for them.”',
      es: 'Escampa, y una luz verde ondea de cumbre a cumbre. Vacías el último buzón. Solo hay una hoja muy doblada, con la indicación «Va con la otra», y la metes bajo el cordel. Bodil mira ladera abajo. Allí hay una hondonada, dice, al abrigo del viento, con abedules. En cada reparto, si iba con adelanto, se concedía cinco minutos en ella. Le habría gustado enseñártela. Pero esta noche se ven luces. «Alguien ha edificado», dice. «Bueno. Que la disfrute».',
      ca: 'S’asserena, i una llum verda oneja de cim a cim. Buides l’última bústia. Només hi ha un full molt plegat, amb la indicació «Va amb l’altra», i el fiques sota el cordill. La Bodil mira vessant avall. Allà hi ha una fondalada, diu, a recer del vent, amb bedolls. A cada repartiment, si anava bé de temps, s’hi concedia cinc minuts. Li hauria agradat ensenyar-te-la. Però aquesta nit s’hi veuen llums. «Algú hi ha edificat», diu. «Bé. Que en gaudeixi».',
    },
    sights: [
      {
        id: 'three-suns',
        offsetM: 4900,
        name: { en: 'Three suns', es: 'Tres soles', ca: 'Tres sols' },
        text: {
          en: 'Ice in the air has put a small false sun on each side of the real one. Bodil tells the time by the middle one.',
          es: 'El hielo del aire ha puesto un solecito falso a cada lado del verdadero. Bodil mira la hora en el del medio.',
          ca: 'El gel de l’aire ha posat un solet fals a cada banda del de debò. La Bodil mira l’hora al del mig.',
        },
      },
      {
        id: 'short-cut',
        offsetM: 9900,
        name: { en: 'The short cut', es: 'El atajo', ca: 'La drecera' },
        text: {
          en: 'Dozens of fresh ski tracks join the road from the lake side, fourteen of them small. Someone has tried to sweep them away with a branch.',
          es: 'Decenas de huellas de esquí, catorce de ellas pequeñas, llegan desde el lago. Alguien ha intentado borrarlas con una rama.',
          ca: 'Desenes de traces d’esquí, catorze de les quals petites, arriben des del llac. Algú ha provat d’esborrar-les amb una branca.',
        },
      },
    ],
  },
  {
    id: 'number-one',
    name: { en: 'Number One', es: 'Número Uno', ca: 'Número U' },
    lengthM: 13800,
    story: {
      en: 'The house smells of new planks. Its door is as wide as antlers. Everyone you have met is standing among the birches, very quiet. Nobody answers Bodil’s knock, so she pushes the latch with her nose, and it fits. Inside are lichen and a red blanket, her size. “Regulation One,” says the sawyer. “A letter must be delivered to the home. Thirty years we’ve wanted to write to you.” You untie the string: sixty pages, from every door on the round. Bodil lies down, for the first time you have seen. “Read slowly,” she says.',
      es: 'La casa huele a tablones nuevos. La puerta tiene el ancho de una cornamenta. Entre los abedules están todos, muy callados. Bodil llama, nadie abre; empuja el picaporte con el hocico, y encaja. Dentro hay liquen y una manta roja de su talla. «Artículo primero», dice el aserrador. «Toda carta se entregará a domicilio. Llevamos treinta años queriendo escribirte». Desatas el cordel: sesenta hojas, de todas las puertas de la ruta. Bodil se tumba, por primera vez desde que la conoces. «Lee despacio», dice.',
      ca: 'La casa fa olor de taulons nous. La porta té l’amplada d’unes banyes. Entre els bedolls hi són tots, ben callats. La Bodil truca, no obre ningú; empeny la balda amb el morro, i hi encaixa. A dins hi ha liquen i una manta vermella de la seva mida. «Article primer», diu el serrador. «Tota carta es lliurarà a domicili. Fa trenta anys que et volem escriure». Desfàs el cordill: seixanta fulls, de totes les portes de la ruta. La Bodil s’ajeu, per primer cop d’ençà que la coneixes. «Llegeix a poc a poc», diu.',
    },
    sights: [
      {
        id: 'one-pole-too-many',
        offsetM: 4600,
        name: { en: 'One pole too many', es: 'Un poste de más', ca: 'Un pal de més' },
        text: {
          en: 'Bodil has counted nine hundred, and here is another. The paint is still tacky.',
          es: 'Bodil lleva contados novecientos, y aquí hay otro. La pintura aún está fresca.',
          ca: 'La Bodil n’ha comptat nou-cents, i aquí n’hi ha un altre. La pintura encara és fresca.',
        },
      },
      {
        id: 'smell-of-buns',
        offsetM: 9400,
        name: { en: 'A smell of buns', es: 'Olor a bollos', ca: 'Olor de brioixos' },
        text: {
          en: 'Cardamom drifts up through the birches. Far below, somebody says “Shh”, and a great many people say it back.',
          es: 'Entre los abedules sube un aroma de cardamomo. Allá abajo alguien chista, y muchísima gente le chista a su vez.',
          ca: 'Entre els bedolls puja una flaire de cardamom. Allà baix algú fa «xxt», i una gentada li ho torna.',
        },
      },
    ],
  },
];
