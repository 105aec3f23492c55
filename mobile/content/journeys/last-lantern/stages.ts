import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'teapot-gate',
    name: { en: 'Teapot Gate', es: 'La Tetera', ca: 'La Tetera' },
    lengthM: 2000,
    story: {
      en: 'The first lantern is an old teapot, hung high on a gatepost. You strike a match, and light pours from the spout. Something climbs out of your collar, round and pale as a bit of bread. “Crumb,” she says. “I am three nights old, so ask me anything. I was not hiding. I was inspecting your scarf.” She warms all six feet on the lid, one at a time. Then she looks at the dark between here and the next lantern, and says the scarf needs a second inspection.',
      es: 'El primer farol es una tetera vieja, colgada en lo alto de una cancela. Enciendes una cerilla y la luz se derrama por el pitorro. Del cuello del abrigo te sale algo redondo y pálido como un pellizco de pan. «Miga», se presenta. «Tengo tres noches, así que pregunta lo que quieras. No estaba escondida: te revisaba la bufanda». Se calienta en la tapa las seis patas, una por una. Luego mira la oscuridad que queda hasta el farol siguiente y decide que la bufanda necesita otra revisión.',
      ca: 'El primer fanal és una tetera vella, penjada dalt d’un portell. Encens un llumí i la llum raja pel broc. Del coll de l’abric et surt una cosa rodona i pàl·lida com un pessic de pa. «Engruna», es presenta. «Ja tinc tres nits, o sigui que pregunta’m el que vulguis. No m’amagava pas: et revisava la bufanda». S’escalfa les sis potes a la tapadora, d’una en una. Després mira la foscor que hi ha fins al fanal següent i decideix que la bufanda demana una altra revisió.',
    },
    sights: [
      {
        id: 'odiles-ladder',
        offsetM: 500,
        name: { en: 'Odile’s ladder', es: 'La escalera de Odila', ca: 'L’escala de l’Odila' },
        text: {
          en: 'It lies in the ferns where she slipped. A label on the top rung says: “Not needed for the last one.”',
          es: 'Sigue entre los helechos, donde resbaló. En el último peldaño hay una etiqueta: «Para el sexto no hace falta».',
          ca: 'Encara és entre les falgueres, allà on va relliscar. A l’últim graó hi ha una etiqueta: «Per al sisè no cal».',
        },
      },
      {
        id: 'snail-crossing',
        offsetM: 1300,
        name: { en: 'The snail crossing', es: 'El paso de caracoles', ca: 'El pas de cargols' },
        text: {
          en: 'Two silver lines cross the path beside a very small sign. You wait for a family of four.',
          es: 'Dos rayas de plata cruzan el sendero junto a una señal diminuta. Cedes el paso a una familia de cuatro.',
          ca: 'Dues ratlles de plata travessen el camí al costat d’un senyal menut. Deixes passar una família de quatre.',
        },
      },
    ],
  },
  {
    id: 'toadstool-bridge',
    name: { en: 'Toadstool Bridge', es: 'Puente de las Setas', ca: 'Pont dels Bolets' },
    lengthM: 1800,
    story: {
      en: 'Eleven hedgehogs are queuing at the brook. They have been here since the light went out, and have got to know each other well. You light the jam jar on the fallen trunk, and they cross nose to tail, each saying thank you. You ask the last one about the sixth lantern. “Never used it,” he says. “There’s nothing up there but a tree. Yet she carries her best oil to it, every night.” In your scarf, Crumb has gone quiet. “What sort of tree?” she asks.',
      es: 'Once erizos hacen cola junto al arroyo. Llevan ahí desde que se apagó la luz y ya son íntimos. Enciendes el tarro de mermelada del tronco caído y cruzan en fila, dando las gracias uno a uno. Al último le preguntas por el sexto farol. «Yo no lo uso», dice. «Allá arriba no hay más que un árbol. Y mira que ella le sube cada noche su mejor aceite». Dentro de la bufanda, Miga se ha quedado muy callada. «¿Qué clase de árbol?», pregunta al fin.',
      ca: 'Onze eriçons fan cua a la vora del rierol. Hi són des que es va apagar el llum i ja s’han fet molt amics. Encens el pot de melmelada del tronc caigut i passen en fila, donant-te les gràcies un per un. A l’últim li preguntes pel sisè fanal. «Jo no el faig servir», diu. «Allà dalt només hi ha un arbre. I mira que ella cada nit hi puja l’oli més bo». Dins la bufanda, l’Engruna ha callat de cop. «Quina mena d’arbre?», pregunta finalment.',
    },
    sights: [
      {
        id: 'leaf-like-lace',
        offsetM: 900,
        name: { en: 'A leaf like lace', es: 'Una hoja de encaje', ca: 'Una fulla de randa' },
        text: {
          en: 'A long, narrow leaf floats down the brook, nibbled all over. Crumb says it is beautiful work and somehow makes her hungry.',
          es: 'Arroyo abajo viene una hoja larga y estrecha, toda mordisqueada. Miga dice que es un trabajo precioso y que, no sabe por qué, le da hambre.',
          ca: 'Rierol avall baixa una fulla llarga i estreta, tota rosegada. L’Engruna diu que és una feina preciosa i que, no sap per què, li fa venir gana.',
        },
      },
    ],
  },
  {
    id: 'owls-oak',
    name: { en: 'The Owl’s Oak', es: 'Roble del Búho', ca: 'Roure del Mussol' },
    lengthM: 2200,
    story: {
      en: 'The third lantern is a reading lamp, and the owl beneath it has been stuck on page ninety for three nights. He can see perfectly well, he explains, but it isn’t cosy. In thanks he looks up the sixth lantern in the Register of Lights. Each entry has a purpose: gate, bridge, reading. Beside the last, Odile has written only “Arrivals”. “But no road arrives there,” says the owl. He peers at Crumb over the book. “You came down that hill on Tuesday, young lady. You flew into my tree.”',
      es: 'El tercer farol es una lámpara de lectura, y el búho que vive debajo lleva tres noches en la página noventa. Ver, ve de sobra, aclara, pero no es lo mismo. Agradecido, busca el sexto farol en el Registro de Luces. Cada uno tiene su función: cancela, puente, lectura. Junto al último, Odila solo ha escrito «Llegadas». «Pero si allí no llega ningún camino», dice el búho. Mira a Miga por encima del libro. «Usted bajó de esa colina el martes, señorita. Chocó con mi roble».',
      ca: 'El tercer fanal és un llum de lectura, i el mussol que hi viu a sota fa tres nits que és a la pàgina noranta. De veure-s’hi, s’hi veu prou, aclareix, però no és el mateix. Agraït, busca el sisè fanal al Registre de Llums. Cadascun té la seva feina: portell, pont, lectura. Al costat de l’últim, l’Odila només hi ha escrit «Arribades». «Però si no hi arriba cap camí», diu el mussol. Mira l’Engruna per damunt del llibre. «Vostè va baixar d’aquell turó dimarts, senyoreta. Va topar amb el meu roure».',
    },
    sights: [
      {
        id: 'lost-property-stump',
        offsetM: 700,
        name: {
          en: 'The lost property stump',
          es: 'El tocón de objetos perdidos',
          ca: 'La soca dels objectes perduts',
        },
        text: {
          en: 'Tonight it holds one glove, half a hazelnut and a dormouse, unclaimed and snoring.',
          es: 'Esta noche guarda un guante, media avellana y un lirón que ronca sin que nadie lo reclame.',
          ca: 'Aquesta nit hi ha un guant, mitja avellana i un liró que ronca sense que ningú el reclami.',
        },
      },
      {
        id: 'dusty-mark',
        offsetM: 1500,
        name: { en: 'A dusty mark', es: 'Una marca de polvillo', ca: 'Una marca de polsim' },
        text: {
          en: 'On a birch trunk is a small, cream-coloured print with two wings. Crumb says it could be anyone’s.',
          es: 'En el tronco de un abedul hay una huellita de color crema, con dos alas. Miga dice que podría ser de cualquiera.',
          ca: 'Al tronc d’un bedoll hi ha una empremteta de color crema, amb dues ales. L’Engruna diu que podria ser de qualsevol.',
        },
      },
    ],
  },
  {
    id: 'mirror-pond',
    name: { en: 'Mirror Pond', es: 'Charca del Espejo', ca: 'Bassa del Mirall' },
    lengthM: 2000,
    story: {
      en: 'You pull the little boat in by its rope, light its lantern and push it out again. Now there are two lights, one upside down. Crumb sits on your knuckle and watches them. “When I woke up, it was all black,” she says. “I said hello, and nobody said anything. I thought that was what the world was. I bumped along for hours before I found Odile’s window.” A frog sets the water wobbling. “It’s much better than I thought, the world. I just wish I had known at the start.”',
      es: 'Tiras de la cuerda de la barquita, enciendes su farol y la empujas de nuevo. Ahora hay dos luces, una del revés. Miga las contempla desde tu nudillo. «Cuando desperté, todo estaba negro», dice. «Dije hola y no contestó nadie. Pensé que el mundo era eso. Fui dándome golpes durante horas, hasta que encontré la ventana de Odila». Una rana hace temblar el agua. «Está mucho mejor de lo que creía, el mundo. Solo que me habría gustado saberlo desde el principio».',
      ca: 'Estires la corda de la barqueta, n’encens el fanal i la tornes a empènyer. Ara hi ha dos llums, un de cap per avall. L’Engruna se’ls mira des del teu dit. «Quan em vaig despertar, tot era negre», diu. «Vaig dir hola i no va contestar ningú. Em pensava que el món era allò. Vaig anar a les palpentes hores i hores, fins que vaig trobar la finestra de l’Odila». Una granota fa tremolar l’aigua. «Està molt més bé que no em pensava, el món. Només que m’hauria agradat saber-ho de bon principi».',
    },
    sights: [
      {
        id: 'frogs-rehearsal',
        offsetM: 1000,
        name: {
          en: 'The frogs’ rehearsal',
          es: 'El ensayo de las ranas',
          ca: 'L’assaig de les granotes',
        },
        text: {
          en: 'Without a lantern they cannot see the conductor. They have been holding the same note since Tuesday.',
          es: 'Sin farol no ven a la directora. Llevan desde el martes sosteniendo la misma nota.',
          ca: 'Sense fanal no veuen la directora. Aguanten la mateixa nota des de dimarts.',
        },
      },
    ],
  },
  {
    id: 'bluebell-stair',
    name: { en: 'Bluebell Stair', es: 'Las Campanillas', ca: 'Les Campanetes' },
    lengthM: 2100,
    story: {
      en: 'At the top of the root steps you light a glass bell, and the whole slope turns blue. Here the path stops. Beyond it is only a thin line in the grass, worn by one pair of boots over fifty years. You shake the matchbox: one match left. A thread of silk drifts down and catches on Crumb’s feeler. She holds it for a long moment. “I had a blanket like this,” she says. Then she climbs out of the scarf and up onto your hat, facing forwards. “It’s this way.”',
      es: 'Al final de los peldaños de raíces enciendes una campana de cristal, y toda la ladera se vuelve azul. Aquí se acaba el camino. Más allá solo hay una raya en la hierba, abierta por un mismo par de botas durante cincuenta años. Agitas la caja: queda una cerilla. Baja flotando una hebra de seda y se le enreda a Miga en una antena. La sostiene un buen rato. «Yo tenía una manta así», dice. Entonces sale de la bufanda y se te sube al gorro, mirando al frente. «Es por aquí».',
      ca: 'Al capdamunt dels graons d’arrels encens una campana de vidre, i tot el pendent es torna blau. Aquí s’acaba el camí. Més enllà només hi ha una ratlla a l’herba, oberta per un sol parell de botes durant cinquanta anys. Sacseges la capsa: queda un llumí. Un fil de seda baixa volant i s’enganxa a l’antena de l’Engruna. El sosté una bona estona. «Jo tenia una manta així», diu. Llavors surt de la bufanda i se t’enfila a la gorra, mirant endavant. «És per aquí».',
    },
    sights: [
      {
        id: 'odiles-bench',
        offsetM: 1100,
        name: { en: 'Odile’s bench', es: 'El banco de Odila', ca: 'El banc de l’Odila' },
        text: {
          en: 'Thousands of tiny notches cover the armrest, each with two wings. There are none for this week.',
          es: 'Miles de muescas diminutas cubren el reposabrazos, cada una con dos alas. De esta semana no hay ninguna.',
          ca: 'Milers d’osques menudes cobreixen el braç del banc, cadascuna amb dues ales. D’aquesta setmana no n’hi ha cap.',
        },
      },
    ],
  },
  {
    id: 'last-lantern',
    name: { en: 'The Last Lantern', es: 'El Último Farol', ca: 'L’Últim Fanal' },
    lengthM: 1900,
    story: {
      en: 'The willow is hung with silver cocoons. One is empty; it opened early. Now you understand: Odile lights this lantern so that nobody has to begin in the dark. It hangs deep inside, further than your arm can reach. Crumb takes the burning tip of your last match and flies into the blackness, alone. A pause. Then gold, through every leaf. All over the tree, silk begins to stir. A damp, crumpled face looks out. “Hello?” it says. “Hello,” says Crumb at once. “This is the world. We were expecting you.”',
      es: 'Del sauce cuelgan cientos de capullos de plata. Uno está vacío: se abrió antes de tiempo. Ahora lo entiendes: Odila enciende este farol para que nadie tenga que empezar a oscuras. Está muy adentro, donde tu brazo no alcanza. Miga agarra la punta encendida de la última cerilla y vuela, sola, hacia lo negro. Un silencio. Luego, oro entre todas las hojas. La seda empieza a moverse por todo el árbol. Asoma una carita húmeda y arrugada. «¿Hola?», dice. «Hola», contesta Miga enseguida. «Esto es el mundo. Te estábamos esperando».',
      ca: 'Del salze pengen centenars de capolls de plata. N’hi ha un de buit: es va obrir abans d’hora. Ara ho entens: l’Odila encén aquest fanal perquè ningú no hagi de començar a les fosques. És molt endins, on no t’arriba el braç. L’Engruna agafa la punta encesa de l’últim llumí i vola, tota sola, cap a la negror. Un silenci. Després, or entre totes les fulles. La seda es belluga per tot l’arbre. En surt una careta humida i arrugada. «Hola?», diu. «Hola», respon l’Engruna de seguida. «Això és el món. Ja t’esperàvem».',
    },
    sights: [
      {
        id: 'whispering-grass',
        offsetM: 1000,
        name: {
          en: 'The whispering grass',
          es: 'La hierba que susurra',
          ca: 'L’herba que xiuxiueja',
        },
        text: {
          en: 'There is no wind, yet something rustles on the hilltop, like hundreds of sleepers turning over in bed.',
          es: 'No corre el aire y, sin embargo, algo cruje en lo alto, como si cientos de durmientes se dieran la vuelta en la cama.',
          ca: 'No fa gens d’aire i, tanmateix, alguna cosa fa fressa dalt del turó, com si centenars de dorments es giressin al llit.',
        },
      },
    ],
  },
];
