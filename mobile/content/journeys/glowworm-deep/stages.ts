import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'drip-hall',
    name: { en: 'Drip Hall', es: 'Sala del Goteo', ca: 'Sala del Degoteig' },
    lengthM: 4600,
    story: {
      en: 'You hear the hall before you see it: water dropping into stone bowls, each on its own note. Something long and pale lifts its head from the lowest. “You came,” says Ondo. “Forgive me, I have not spoken since the last visitor, and I may do it wrongly.” He asks whether you have brought the eyes, and whether they are heavy. To try them out, he has you describe him. Pink, you say, with a red ruff. He considers this. “She said that too. Good. They seem to be working.”',
      es: 'Oyes la sala antes de verla: agua que cae en cuencos de piedra, cada uno con su nota. Del más bajo levanta la cabeza algo largo y pálido. «Has venido», dice Ondo. «Perdona, no hablo desde la última visita y quizá lo haga mal». Pregunta si has traído los ojos y si pesan mucho. Para probarlos, te pide que lo describas. Rosado, le dices, con una gorguera roja. Se lo piensa. «Ella dijo lo mismo. Bien. Parece que funcionan».',
      ca: 'Sents la sala abans de veure-la: aigua que cau en bols de pedra, cadascun amb la seva nota. Del més baix n’aixeca el cap una cosa llarga i pàl·lida. «Has vingut», diu l’Ondo. «Perdona, no parlo des de l’última visita i potser ho faré malament». Et demana si has portat els ulls i si pesen gaire. Per provar-los, vol que el descriguis. Rosat, li dius, amb una gorgera vermella. S’ho rumia. «Ella va dir el mateix. Bé. Sembla que funcionen».',
    },
    sights: [
      {
        id: 'last-daylight',
        offsetM: 2200,
        name: { en: 'The last daylight', es: 'La última luz del día', ca: 'L’última claror' },
        text: {
          en: 'A patch the size of a coin lies on the floor. One moss has moved into it and fills it exactly.',
          es: 'En el suelo queda una mancha del tamaño de una moneda. El musgo se ha instalado en ella y la llena de borde a borde.',
          ca: 'A terra en queda una clapa de la mida d’una moneda. La molsa s’hi ha instal·lat i l’omple de vora a vora.',
        },
      },
    ],
  },
  {
    id: 'ferry-steps',
    name: { en: 'Ferry Steps', es: 'El Embarcadero', ca: 'L’Embarcador' },
    lengthM: 5800,
    story: {
      en: 'A boat is moored where the river slides out of the wall. Ondo swims ahead with the rope in his mouth, and talks around it. This is where he found Maren, he says, soaked and cross, when a flood had closed the way out for the winter. She was an astronomer. He asked what that was, and the answer took until spring. From the dark banks, crayfish and crickets call good evening. He sinks a little lower in the water. “Neighbours,” he whispers. “I never know what to say to them.”',
      es: 'Hay una barca amarrada donde el río sale de la pared. Ondo nada delante con la cuerda en la boca, y habla como puede. Aquí encontró a Maren, cuenta, empapada y de mal humor, cuando una crecida le cerró la salida para todo el invierno. Era astrónoma. Él preguntó qué era eso, y la respuesta duró hasta la primavera. Desde las orillas negras, cangrejos y grillos dan las buenas noches. Ondo se hunde un poco más. «Vecinos», susurra. «Nunca sé qué decirles».',
      ca: 'Hi ha una barca amarrada allà on el riu surt de la paret. L’Ondo neda al davant amb la corda a la boca, i parla com pot. Aquí va trobar la Maren, explica, xopa i de mala lluna, quan una riuada li va tancar la sortida per a tot l’hivern. Era astrònoma. Ell li va demanar què era allò, i la resposta va durar fins a la primavera. Des de les ribes negres, crancs i grills diuen bona nit. L’Ondo s’enfonsa una mica més. «Veïns», xiuxiueja. «No sé mai què dir-los».',
    },
    sights: [
      {
        id: 'almost-column',
        offsetM: 2900,
        name: { en: 'The almost column', es: 'La casi columna', ca: 'La quasi columna' },
        text: {
          en: 'A stalactite and a stalagmite have a finger’s width left between them. Ondo says they are expected to meet in ninety years, and both are nervous.',
          es: 'A una estalactita y una estalagmita les falta un dedo para tocarse. Ondo dice que se conocerán dentro de noventa años y que están nerviosas.',
          ca: 'A una estalactita i una estalagmita els falta un dit per tocar-se. L’Ondo diu que es coneixeran d’aquí a noranta anys i que estan neguitoses.',
        },
      },
    ],
  },
  {
    id: 'practice-room',
    name: { en: 'The Practice Room', es: 'Sala de Ensayo', ca: 'Sala d’Assaig' },
    lengthM: 6200,
    story: {
      en: 'Ondo shows you his method. He unrolls the chart, which is pricked all over with pinholes, finds one hole with his nose, then climbs the wall with a glowworm on his head and asks it to stay. He only ever feels one hole at a time. Here he practised a corner. “Which constellation is it?” You look up. Five short rows of lights spread out like a fan. You know the Plough and the Swan, but you don’t know this. You say that it is lovely, which is true.',
      es: 'Ondo te enseña su método. Desenrolla el mapa, todo picado de alfilerazos, busca un agujero con el hocico y luego trepa por la pared con una luciérnaga en la cabeza y le ruega que se quede. Nunca palpa más de un agujero a la vez. Aquí ensayó una esquina. «¿Qué constelación es?». Miras arriba. Cinco hileras cortas de luces se abren en abanico. Conoces el Carro y el Cisne, pero esto no te suena. Le dices que es precioso, y es verdad.',
      ca: 'L’Ondo t’ensenya el seu mètode. Desenrotlla el mapa, tot picat d’agulla, busca un forat amb el morro i després s’enfila per la paret amb una cuca de llum al cap i li prega que s’hi quedi. No palpa mai més d’un forat alhora. Aquí en va assajar un racó. «Quina constel·lació és?». Mires amunt. Cinc rengles curts de llums s’obren en ventall. Coneixes el Carro i el Cigne, però això no et sona. Li dius que és preciós, i és veritat.',
    },
    sights: [
      {
        id: 'retired-star',
        offsetM: 3100,
        name: { en: 'A retired star', es: 'Una estrella jubilada', ca: 'Una estrella jubilada' },
        text: {
          en: 'One glowworm shines alone in a niche. She tells you that her family has held position 4,012 for sixty generations.',
          es: 'Una luciérnaga brilla sola en un hueco. Te cuenta que su familia ocupa el puesto 4012 desde hace sesenta generaciones.',
          ca: 'Una cuca de llum brilla sola en un forat. T’explica que la seva família ocupa el lloc 4.012 des de fa seixanta generacions.',
        },
      },
    ],
  },
  {
    id: 'marens-camp',
    name: { en: 'Maren’s Camp', es: 'Tienda de Maren', ca: 'Tenda de la Maren' },
    lengthM: 6400,
    story: {
      en: 'Her tent still stands, and her stool, with a smooth hollow in the clay beside it where Ondo used to lie. She would rest one hand on his back while she talked. In a tin you find her notebook, and he asks for the last page. “The water is down,” you read. “My knees will not manage this climb twice. I worry about O., who will talk to no one once I’ve gone. Have started on the chart.” Under the notebook are her own star maps. None of them looks like his.',
      es: 'Su tienda sigue en pie, y su taburete, y al lado un hoyo liso en la arcilla, donde se echaba Ondo. Ella le ponía una mano en el lomo mientras hablaba. En una lata encuentras su cuaderno, y él te pide la última página. «Ha bajado el agua», lees. «Mis rodillas no harán este camino dos veces. Me preocupa O., que no hablará con nadie cuando me vaya. He empezado el mapa». Al cerrar el cuaderno ves un estuche con sus cartas celestes. Ninguna se parece a la de Ondo.',
      ca: 'La tenda encara és dreta, i el tamboret, i al costat un clot llis a l’argila, on s’ajeia l’Ondo. Ella li posava una mà al llom mentre enraonava. En una llauna trobes el seu quadern, i ell et demana l’última pàgina. «L’aigua ha baixat», llegeixes. «Els meus genolls no faran aquest camí dos cops. Pateixo per l’O., que no parlarà amb ningú quan me’n vagi. He començat el mapa». En tancar el quadern veus un estoig amb les seves cartes celestes. Cap no s’assembla a la de l’Ondo.',
    },
    sights: [
      {
        id: 'chalk-tally',
        offsetM: 3200,
        name: { en: 'The chalk tally', es: 'Las rayas de tiza', ca: 'Les ratlles de guix' },
        text: {
          en: 'Maren counted her days on this wall. The marks stop after nineteen, though she stayed for a hundred more.',
          es: 'Maren contaba los días en esta pared. Las rayas se acaban en el diecinueve, aunque se quedó cien más.',
          ca: 'La Maren comptava els dies en aquesta paret. Les ratlles s’acaben al dinou, tot i que s’hi va quedar cent dies més.',
        },
      },
    ],
  },
  {
    id: 'crystal-organ',
    name: { en: 'Crystal Organ', es: 'Órgano de Cristal', ca: 'Orgue de Cristall' },
    lengthM: 6600,
    story: {
      en: 'The crystals stand as tall as pines and hum when you touch them. Ondo plays you the sky as Maren explained it: a low note for the Pole Star, a shiver of high ones for the Pleiades. When it ends there is a small, dry pattering from the rocks. The crickets have followed you, and are applauding. Ondo hides behind your boot. “She made me promise two things,” he says from there. “To put up every hole. And then to get somebody in to look. I thought the second was rather unnecessary.”',
      es: 'Los cristales son altos como pinos y zumban al tocarlos. Ondo te interpreta el cielo tal como se lo explicó Maren: una nota grave para la Polar, un temblor de agudas para las Pléyades. Al acabar suena un repiqueteo seco entre las rocas. Los grillos os han seguido y están aplaudiendo. Ondo se esconde detrás de tu bota. «Me hizo prometer dos cosas», dice desde allí. «Colocar todos los agujeros. Y después, traer a alguien que mirase. La segunda me pareció bastante innecesaria».',
      ca: 'Els cristalls són alts com pins i brunzeixen quan els toques. L’Ondo t’interpreta el cel tal com l’hi va explicar la Maren: una nota greu per a la Polar, una esgarrifança d’agudes per a les Plèiades. En acabar se sent un repic sec entre les roques. Els grills us han seguit i aplaudeixen. L’Ondo s’amaga darrere la teva bota. «Em va fer prometre dues coses», diu des d’allà. «Col·locar tots els forats. I després, fer venir algú que ho mirés. La segona em va semblar força innecessària».',
    },
    sights: [
      {
        id: 'blunt-hatpin',
        offsetM: 2200,
        name: { en: 'A blunt hatpin', es: 'Un alfiler romo', ca: 'Una agulla esmussada' },
        text: {
          en: 'It lies beside a flat stone, worn down to half its length. A pocket mirror is propped up opposite.',
          es: 'Está junto a una losa, gastado hasta la mitad. Enfrente hay un espejito apoyado en la roca.',
          ca: 'És al costat d’una llosa, gastada fins a la meitat. Al davant hi ha un mirallet repenjat a la roca.',
        },
      },
      {
        id: 'salt-flowers',
        offsetM: 4600,
        name: { en: 'The salt flowers', es: 'Las flores de sal', ca: 'Les flors de sal' },
        text: {
          en: 'White petals curl straight out of the wall. They grow towards the draught, having never heard of the sun.',
          es: 'De la pared brotan pétalos blancos y rizados. Crecen hacia la corriente de aire, porque del sol no han oído hablar.',
          ca: 'De la paret en broten pètals blancs i rinxolats. Creixen cap al corrent d’aire, perquè del sol no n’han sentit a parlar.',
        },
      },
    ],
  },
  {
    id: 'quiet-falls',
    name: { en: 'The Quiet Falls', es: 'La Cascada Muda', ca: 'El Salt Mut' },
    lengthM: 6000,
    story: {
      en: 'The river spreads so thin over the stone that it falls without a sound. A blue-green glow comes through from behind. Ondo stops, and spends some time straightening a pebble. “If it is wrong,” he says, “you could tell me it was right. I would never know.” You sit down in the wet beside him and say that you will tell him just what you see. His gills lift and settle. “Yes,” he says. “She was like that too.” He climbs onto your shoulder, cool and light, and you step through the water together.',
      es: 'El río se extiende tan fino sobre la piedra que cae sin ruido. Por detrás se filtra un resplandor verde azulado. Ondo se detiene y dedica un rato a enderezar un guijarro. «Si está mal», dice, «podrías decirme que está bien. Yo nunca lo sabría». Te sientas a su lado, en lo mojado, y le dices que le contarás exactamente lo que veas. Sus branquias suben y bajan. «Ya», dice. «Ella también era así». Se te sube al hombro, fresco y ligero, y atraviesas con él la cortina de agua.',
      ca: 'El riu s’estén tan prim damunt la pedra que cau sense fer soroll. Per darrere s’hi filtra una resplendor verda i blava. L’Ondo s’atura i s’entreté una estona a posar bé un còdol. «Si està malament», diu, «em podries dir que està bé. Jo no ho sabria mai». T’asseus al seu costat, a la pedra molla, i li dius que li explicaràs exactament el que vegis. Les brànquies li pugen i li baixen. «És clar», diu. «Ella també era així». Se t’enfila a l’espatlla, fresc i lleuger, i travesses amb ell la cortina d’aigua.',
    },
    sights: [
      {
        id: 'worn-way-up',
        offsetM: 3000,
        name: { en: 'The worn way up', es: 'La subida gastada', ca: 'La pujada gastada' },
        text: {
          en: 'A polished groove, one salamander wide, runs up the wall and out of sight. It took nine thousand climbs.',
          es: 'Un surco pulido, del ancho de una salamandra, sube por la pared hasta perderse. Ha costado nueve mil subidas.',
          ca: 'Un solc polit, de l’amplada d’una salamandra, puja per la paret fins que es perd. Ha costat nou mil pujades.',
        },
      },
    ],
  },
  {
    id: 'great-vault',
    name: { en: 'The Great Vault', es: 'La Gran Bóveda', ca: 'La Gran Volta' },
    lengthM: 6400,
    story: {
      en: 'Nine thousand lights hang over the lake. “It isn’t the sky,” you tell him. “It’s a woman on a stool, laughing. Her hand is resting on a salamander.” Ondo does not move. Under the picture, Maren has pricked one line, and you read it out: “The best thing I ever found in the dark.” After a long while he asks, “Am I near her?” Very near, you say. Along the shore the neighbours are gathering; the crickets have always been able to see it, and longed to say. Ondo turns towards them. “Tell me too,” he says.',
      es: 'Nueve mil luces cuelgan sobre el lago. «No es el cielo», le dices. «Es una mujer en un taburete, riéndose. Tiene la mano sobre una salamandra». Ondo no se mueve. Bajo el dibujo, Maren picó una frase, y se la lees: «Lo mejor que he descubierto en la oscuridad». Al cabo de un rato pregunta: «¿Estoy cerca de ella?». Muy cerca, respondes. En la orilla se van juntando los vecinos; los grillos llevan años viéndolo, con unas ganas enormes de decírselo. Ondo se vuelve hacia ellos. «Contádmelo vosotros también», pide.',
      ca: 'Nou mil llums pengen damunt el llac. «No és el cel», li dius. «És una dona en un tamboret, que riu. Té la mà damunt d’una salamandra». L’Ondo no es mou. Sota el dibuix, la Maren hi va picar una frase, i la hi llegeixes: «El millor que he descobert en la foscor». Al cap d’una estona pregunta: «Soc a prop d’ella?». Molt a prop, respons. A la riba s’hi van aplegant els veïns; els grills fa anys que ho veuen, i es deleixen per dir-l’hi. L’Ondo es gira cap a ells. «Expliqueu-m’ho vosaltres també», demana.',
    },
    sights: [
      {
        id: 'light-on-the-river',
        offsetM: 3200,
        name: { en: 'Light on the river', es: 'Luz en el río', ca: 'Llum al riu' },
        text: {
          en: 'The water carries scraps of reflection from the cavern ahead. For a moment, one of them looks like a bootlace.',
          es: 'El agua trae retazos de reflejo de la caverna siguiente. Por un momento, uno parece el cordón de una bota.',
          ca: 'L’aigua porta retalls de reflex de la caverna següent. Per un moment, un sembla el cordó d’una bota.',
        },
      },
    ],
  },
];
