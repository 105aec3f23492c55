import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'swallow-narrows',
    name: { en: 'Swallow Narrows', es: 'Las Golondrinas', ca: 'Pas de les Orenetes' },
    lengthM: 8200,
    story: {
      en: '“Don’t swing me,” says the pot. “And you haven’t eaten.” Auntie Sib takes one olive stone an hour and has a proverb for each. Where the red walls close in, you find a swallow chick on the ground, stiff with morning cold. She has you hold it against her lid until it sneezes, then climb up and put it back. Why go home now, you ask, after so long? She dims a little. “A fire always feels her mother, like a warm wall at her back. Since spring I’ve had a draught.”',
      es: '«No me zarandees», dice el puchero. «Y tú no has comido». La tía Sabina toma un hueso de aceituna cada hora y tiene un refrán para cada hueso. Donde se estrechan las paredes rojas encuentras un polluelo en el suelo, tieso de frío. Te manda arrimarlo a su tapa hasta que estornuda, y luego devolverlo al nido. ¿Por qué volver ahora, le preguntas, después de tanto? Ella se apaga un poco. «Una lumbre siempre nota a su madre, como una pared tibia en la espalda. Y desde la primavera me entra corriente».',
      ca: '«No em sacsegis», diu el tupí. «I tu no has menjat». La tia Sibil·la pren un pinyol d’oliva cada hora i té una dita per a cada pinyol. On s’estrenyen les parets roges trobes un pollet d’oreneta a terra, enravenat de fred. Te’l fa acostar a la tapadora fins que esternuda, i després l’has de tornar al niu. Per què ara, li demanes, després de tant de temps? Ella s’esmorteeix una mica. «Una brasa sempre nota la mare, com una paret tèbia a l’esquena. I des de la primavera em passa aire».',
    },
    sights: [
      {
        id: 'striped-wall',
        offsetM: 4000,
        name: { en: 'The striped wall', es: 'La pared a rayas', ca: 'La paret ratllada' },
        text: {
          en: 'Each band of red took ten thousand years. Sib, who judges everything as baking, calls it a little overdone on top.',
          es: 'Cada franja roja costó diez mil años. Sabina, que todo lo juzga como si fuera una hornada, la encuentra algo tostada por arriba.',
          ca: 'Cada franja roja va costar deu mil anys. La Sibil·la, que tot ho jutja com una fornada, la troba una mica torrada de dalt.',
        },
      },
    ],
  },
  {
    id: 'potters-ledge',
    name: { en: 'Potters’ Ledge', es: 'Los Alfares', ca: 'Les Terrisseries' },
    lengthM: 9400,
    story: {
      en: 'Ladders lead up to a village in the cliff, where the kiln fire roars a greeting. He is Sib’s cousin, lent out a century after her, and he has glazed jars for kings. “And you, still doing buns?” She says someone has to. While they talk, the oldest potter mends a crack in her pot, and shows you the words pressed into its base, the same on every fire pot in the country: “Keep this for us.” “Odd way to put it,” she says. “You’d think it would say, bring it back.”',
      es: 'Unas escalas suben a un pueblo colgado del risco, donde el fuego del horno saluda con un rugido. Es primo de Sabina, prestado un siglo después, y ha vidriado tinajas para reyes. «¿Y tú, sigues con los bollos?». Ella contesta que alguien tiene que hacerlos. Mientras charlan, la alfarera más vieja le repara una grieta y te enseña la frase grabada en la base, la misma de todos los pucheros de lumbre: «Guárdanoslo». «Curiosa manera de decirlo», comenta. «Lo normal sería poner: devuélvelo».',
      ca: 'Unes escales pugen a un poble penjat al cingle, on el foc del forn saluda amb un bram. És cosí de la Sibil·la, manllevat un segle més tard, i ha envernissat gerres per a reis. «I tu, encara fas panets?». Ella contesta que algú els ha de fer. Mentre la fan petar, la terrissaire més vella li adoba una esquerda i t’ensenya la frase gravada al cul del tupí, la mateixa de tots els tupins de foc: «Guardeu-nos-el». «Quina manera de dir-ho», comenta. «Més aviat hi hauria de dir: torneu-lo».',
    },
    sights: [
      {
        id: 'resting-niches',
        offsetM: 4700,
        name: { en: 'The resting niches', es: 'Las hornacinas', ca: 'Les fornícules' },
        text: {
          en: 'Fire carriers cut them to keep their pots out of the wind. Sib finds her own soot mark, from when she was a spark.',
          es: 'Las abrieron los portadores de fuego para resguardar sus pucheros. Sabina encuentra su mancha de hollín, de cuando era una chispa.',
          ca: 'Les van obrir els portadors de foc per arrecerar-hi els tupins. La Sibil·la hi troba la seva taca de sutge, de quan era una espurna.',
        },
      },
    ],
  },
  {
    id: 'wind-arch',
    name: { en: 'Wind Arch', es: 'Arco del Viento', ca: 'Arc del Vent' },
    lengthM: 9600,
    story: {
      en: 'The canyon ends in an arch, and all the desert’s wind comes through it. You wrap the pot in your coat and walk backwards. When you look inside, there is only grey. You kneel, shred a little dry grass, and breathe on it as softly as you would on a sleeping face. A red thread appears. “I was resting my eyes,” says Sib. But later she asks for an extra olive stone, and says, “There’s no shame in going out, you know. It happens to the best. The thing is to have somebody nearby.”',
      es: 'El cañón acaba en un arco, y por él entra todo el viento del desierto. Envuelves el puchero en tu abrigo y caminas de espaldas. Cuando miras dentro, solo hay gris. Te arrodillas, desmenuzas un poco de hierba seca y soplas tan flojo como sobre una cara dormida. Aparece un hilo rojo. «Estaba descansando la vista», dice Sabina. Pero luego pide un hueso de más y añade: «Apagarse no es ninguna vergüenza, ¿sabes? Pasa en las mejores casas. La cosa es tener a alguien cerca».',
      ca: 'El congost s’acaba en un arc, i hi entra tot el vent del desert. Emboliques el tupí amb l’abric i camines d’esquena. Quan mires a dins, només hi ha grisor. T’agenolles, esmicoles una mica d’herba seca i bufes tan fluix com damunt d’una cara adormida. Apareix un fil vermell. «Només descansava la vista», diu la Sibil·la. Però després demana un pinyol de més i afegeix: «Apagar-se no és cap vergonya, saps? Passa a les millors cases. La qüestió és tenir algú a la vora».',
    },
    sights: [
      {
        id: 'high-water-twig',
        offsetM: 4800,
        name: {
          en: 'The high-water twig',
          es: 'La rama de la riada',
          ca: 'La branca de la riuada',
        },
        text: {
          en: 'Fresh driftwood is wedged far above your head. It rained this spring, for the first time in living memory, and it rained all at once.',
          es: 'Hay leña de riada encajada muy por encima de tu cabeza. Esta primavera llovió como nadie recordaba, y llovió todo de golpe.',
          ca: 'Hi ha llenya de riuada encallada molt per damunt del teu cap. Aquesta primavera va ploure com ningú no recordava, i va ploure tot de cop.',
        },
      },
    ],
  },
  {
    id: 'seven-palms',
    name: { en: 'Seven Palms', es: 'Siete Palmeras', ca: 'Set Palmeres' },
    lengthM: 9200,
    story: {
      en: 'At the well, a goatherd’s fire has been drowned by a kicked bucket. Sib gives him a piece of herself before he can ask, and is no smaller for it. Over his tea you mention the Gate. He sells them cheese, he says, though he leaves it at the boundary stone. They used to order lentils and flour from the caravans too. Lately it is only dates, cucumbers and cheese. “Nothing wrong with a salad,” says Sib. She is quiet all evening, and forgets to tell you to wear your hat.',
      es: 'Junto al pozo, a un cabrero se le ha ahogado la lumbre por culpa de una cabra y un cubo. Sabina le da un pedazo de sí misma antes de que lo pida, y no mengua por ello. Tomando el té mencionas la Puerta. Él les vende queso, dice, aunque lo deja en el mojón. Antes encargaban también lentejas y harina. Últimamente, solo dátiles, pepinos y queso. «Una ensalada no le hace daño a nadie», dice Sabina. Pasa la velada callada y se olvida de mandarte que te abrigues.',
      ca: 'Vora el pou, a un cabrer se li ha negat el foc per culpa d’una cabra i una galleda. La Sibil·la li dona un bocí d’ella mateixa abans que l’hi demani, i no minva gens. Tot prenent el te, esmentes la Porta. Ell els ven formatge, diu, tot i que el deixa a la fita. Abans també encarregaven llenties i farina. Darrerament, només dàtils, cogombres i formatge. «Una amanida no fa mal a ningú», diu la Sibil·la. Passa el vespre callada i es descuida de dir-te que t’abriguis.',
    },
    sights: [
      {
        id: 'beetles-breakfast',
        offsetM: 4600,
        name: {
          en: 'The beetle’s breakfast',
          es: 'El desayuno del escarabajo',
          ca: 'L’esmorzar de l’escarabat',
        },
        text: {
          en: 'He stands on his head until the mist gathers on his back and rolls down into his mouth. Sib approves of anyone who works so hard for one drop.',
          es: 'Hace el pino hasta que la bruma se le junta en el lomo y le resbala a la boca. A Sabina le cae bien quien trabaja tanto por una gota.',
          ca: 'Fa la vertical fins que la boirina se li aplega a l’esquena i li rellisca a la boca. A la Sibil·la li agrada qui treballa tant per una gota.',
        },
      },
    ],
  },
  {
    id: 'humming-dunes',
    name: { en: 'Humming Dunes', es: 'Dunas que Zumban', ca: 'Dunes que Brunzen' },
    lengthM: 9800,
    story: {
      en: 'You slide down the tallest dune and it hums like a hive. At the bottom you bake flatbread in the sand, with Sib giving orders. Her mother, she says, is as tall as a palm, and ships used to steer by her from a sea that has since dried up. “She’ll ask what I’ve made of myself. Three hundred years, and what shall I say? Breakfasts.” You work it out with a finger in the sand: more than a hundred thousand mornings. “Never missed one,” she admits. “Turn that, it’s catching.”',
      es: 'Te deslizas por la duna más alta, que zumba como una colmena. Abajo cueces una torta en la arena, a las órdenes de Sabina. Su madre, cuenta, es alta como una palmera, y por ella se guiaban los barcos de un mar que ya se secó. «Me preguntará qué he hecho en la vida. Trescientos años, ¿y qué le digo? Desayunos». Echas la cuenta con el dedo en la arena: más de cien mil mañanas. «Sin faltar una», reconoce. «Dale la vuelta, que se te quema».',
      ca: 'Llisques per la duna més alta, que brunz com un rusc. A baix cous una coca a la sorra, a les ordres de la Sibil·la. La seva mare, explica, és alta com una palmera, i feia de guia als vaixells d’un mar que ja s’ha eixugat. «Em preguntarà què he fet a la vida. Tres-cents anys, i què li dic? Esmorzars». Fas el compte amb el dit a la sorra: més de cent mil matins. «Sense fallar-ne ni un», reconeix. «Gira-la, que se’t crema».',
    },
    sights: [
      {
        id: 'stone-jetty',
        offsetM: 4900,
        name: { en: 'The stone jetty', es: 'El muelle de piedra', ca: 'El moll de pedra' },
        text: {
          en: 'It runs out into the sand, with a mooring ring at the end. A lizard has the berth now.',
          es: 'Se adentra en la arena, con una argolla de amarre en la punta. Ahora atraca allí un lagarto.',
          ca: 'S’endinsa a la sorra, amb una anella d’amarratge a la punta. Ara hi atraca un llangardaix.',
        },
      },
    ],
  },
  {
    id: 'lookout-tower',
    name: { en: 'The Lookout', es: 'La Atalaya', ca: 'La Talaia' },
    lengthM: 9400,
    story: {
      en: 'From this tower, travellers get their first sight of the Gate’s glow. You climb at dusk and lift the lid so that Sib can see. Stars come out, right down to the ground. You both wait a good while longer. “Dust, I expect,” she says. Then you turn round, and there behind you is the whole way you have come, pricked with small lights: the goatherd, the kiln, a hundred kitchens. “All family,” says Sib. She looks at them, and at the dark ahead. “Give me two stones tonight. I think I’d better keep my strength up.”',
      es: 'Desde esta torre se divisa por primera vez el resplandor de la Puerta. Subes al anochecer y levantas la tapa para que Sabina lo vea. Salen las estrellas, hasta el mismo horizonte. Esperáis un buen rato más. «Será la calima», dice. Entonces te das la vuelta, y ahí está todo el camino andado, salpicado de lucecitas: el cabrero, el alfar, cien cocinas. «Todos de la familia», dice Sabina. Los mira, y mira lo oscuro que hay delante. «Esta noche ponme dos huesos. Me parece que voy a necesitar fuerzas».',
      ca: 'Des d’aquesta torre s’albira per primer cop la resplendor de la Porta. Hi puges cap al tard i alces la tapadora perquè la Sibil·la ho vegi. Surten les estrelles, fins arran de terra. Espereu una bona estona més. «Deu ser la calitja», diu. Llavors et gires, i allà tens tot el camí fet, esquitxat de llumetes: el cabrer, la terrisseria, cent cuines. «Tots de la família», diu la Sibil·la. Se’ls mira, i mira la fosca del davant. «Aquesta nit posa’m dos pinyols. Em sembla que em caldran forces».',
    },
    sights: [
      {
        id: 'flowers-in-the-sand',
        offsetM: 4700,
        name: { en: 'Flowers in the sand', es: 'Flores en la arena', ca: 'Flors a la sorra' },
        text: {
          en: 'A whole valley of dry yellow flowers shows where the spring storm went. It was heading the same way as you.',
          es: 'Todo un valle de flores amarillas, ya secas, señala por dónde pasó la tormenta de primavera. Llevaba tu mismo rumbo.',
          ca: 'Tota una vall de flors grogues, ja seques, marca per on va passar la tempesta de primavera. Duia el mateix rumb que tu.',
        },
      },
    ],
  },
  {
    id: 'ember-gate',
    name: { en: 'The Ember Gate', es: 'Puerta de la Brasa', ca: 'Porta de la Brasa' },
    lengthM: 9400,
    story: {
      en: 'The great bowl is cold. The spring rain put it out. Yet the keeper has laid fresh kindling, and she is smiling. “That’s the fourth time in history,” she says. “No one can keep a fire for ever. So we lend it, and someone always feels the draught.” Sib is very small in her pot. “But I only do breakfasts.” “Your mother came from a laundry.” You tip her gently in. A crackle, a breath, and she stands up as tall as a palm, gold on every face. She looks round at them all. “You haven’t eaten,” she says.',
      es: 'El gran brasero está frío. Lo apagó la lluvia de primavera. Pero la guardiana tiene la leña preparada, y sonríe. «Es la cuarta vez en la historia», dice. «Nadie puede conservar un fuego para siempre. Por eso lo prestamos: siempre hay quien nota la corriente». Sabina se encoge en su puchero. «Pero si yo solo hago desayunos». «Tu madre vino de una lavandería». La vuelcas con cuidado. Un chasquido, un soplo, y se yergue alta como una palmera, dorando todas las caras. Las repasa una por una. «Vosotros no habéis comido», dice.',
      ca: 'El gran braser és fred. El va apagar la pluja de primavera. Però la guardiana té la llenya a punt, i somriu. «És el quart cop a la història», diu. «Ningú no pot conservar un foc per sempre. Per això el deixem: sempre hi ha qui nota que passa aire». La Sibil·la s’arronsa dins el tupí. «Però si jo només faig esmorzars». «Ta mare venia d’una bugaderia». L’aboques amb compte. Un espetec, una alenada, i es dreça alta com una palmera, daurant totes les cares. Les repassa d’una en una. «Vosaltres no heu menjat», diu.',
    },
    sights: [
      {
        id: 'boundary-stone',
        offsetM: 4700,
        name: { en: 'The boundary stone', es: 'El mojón', ca: 'La fita' },
        text: {
          en: 'A child sits on it in two blankets, watching the road. She sees your thread of smoke and runs off, shouting for joy.',
          es: 'Una niña envuelta en dos mantas vigila el camino. Ve tu hilo de humo y sale corriendo, dando gritos de alegría.',
          ca: 'Una nena embolicada amb dues mantes vigila el camí. Veu el teu fil de fum i arrenca a córrer, cridant d’alegria.',
        },
      },
    ],
  },
];
