import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'two-feet',
    name: { en: 'The Two Feet', es: 'Los Dos Pies', ca: 'Els Dos Peus' },
    lengthM: 19200,
    story: {
      en: 'They rise from the grass like two towers, with sheep lying in the shade of the toes. “My uncle,” says Tumble. He is nine hundred years old and no bigger than a haystack, and even standing still he jiggles. To show you the trouble, he lies down, shuts his eyes, and asks at once whether it has worked. As he gets up, he takes the roof off a burrow. A stout marmot looks out at the ruin of her winter. Tumble apologises for a long time. When you walk on, she follows.',
      es: 'Se alzan sobre la hierba como dos torres, con ovejas echadas a la sombra de los dedos. «Mi tío», dice Tumbo. Tiene novecientos años, abulta lo que un almiar y ni parado se está quieto. Para enseñarte el problema, se tumba, cierra los ojos y pregunta enseguida si ha funcionado. Al levantarse se lleva el techo de una madriguera. Una marmota rolliza se asoma a contemplar las ruinas de su invierno. Tumbo le pide perdón durante un buen rato. Cuando echáis a andar, ella os sigue.',
      ca: 'S’alcen damunt l’herba com dues torres, amb ovelles ajagudes a l’ombra dels dits. «El meu oncle», diu en Còdol. Té nou-cents anys, fa l’embalum d’un paller i ni aturat no para quiet. Per ensenyar-te el problema, s’ajeu, tanca els ulls i pregunta tot seguit si ha funcionat. En aixecar-se s’endú el sostre d’un cau. Una marmota grassoneta treu el cap i contempla les ruïnes del seu hivern. En Còdol li demana perdó una bona estona. Quan us poseu a caminar, ella us segueix.',
    },
    sights: [
      {
        id: 'end-of-the-fence',
        offsetM: 4800,
        name: {
          en: 'The end of the fence',
          es: 'El final de la cerca',
          ca: 'El final de la tanca',
        },
        text: {
          en: 'The last post stands alone with a gate on it. Tumble opens it for you, and shuts it after.',
          es: 'El último poste se ha quedado solo, con su cancela. Tumbo te la abre y luego la cierra.',
          ca: 'L’últim pal s’ha quedat sol, amb el seu portell. En Còdol te l’obre i després el tanca.',
        },
      },
      {
        id: 'feather-grass',
        offsetM: 9600,
        name: { en: 'Feather grass', es: 'El mar de espiguillas', ca: 'El mar de pelaguers' },
        text: {
          en: 'It runs silver to the horizon. You can watch one gust travel for a quarter of an hour.',
          es: 'La hierba corre plateada hasta el horizonte. Puedes seguir una misma ráfaga durante un cuarto de hora.',
          ca: 'L’herba corre platejada fins a l’horitzó. Pots seguir una mateixa ratxa durant un quart d’hora.',
        },
      },
      {
        id: 'last-footprint',
        offsetM: 14400,
        name: { en: 'The last footprint', es: 'La última pisada', ca: 'L’última petjada' },
        text: {
          en: 'It is a pond now, with five smaller ponds at one end. Whoever made it was walking on tiptoe.',
          es: 'Ahora es una charca, con cinco charquitas en un extremo. Quien la dejó iba de puntillas.',
          ca: 'Ara és una bassa, amb cinc bassetes en un extrem. Qui la va fer anava de puntetes.',
        },
      },
    ],
  },
  {
    id: 'knee-hill',
    name: { en: 'Knee Hill', es: 'Cerro de la Rodilla', ca: 'Turó del Genoll' },
    lengthM: 24000,
    story: {
      en: 'This giant lay down with one knee up, and someone built a windmill on it. It looks a most uncomfortable way to sleep. The miller gives you bread, and says there is no steadier ground anywhere: in the earthquake, when the whole plain shook, not a cup rattled here. Tumble tries the position. He tries it with the other knee. He counts the miller’s sheep, and is so interested in the total that he goes round again. In the morning you find him sitting up, with dew on him, watching the marmot dig and give up.',
      es: 'Esta giganta se acostó con una rodilla en alto, y alguien le plantó encima un molino. Parece una postura incomodísima para dormir. La molinera te da pan y asegura que no hay suelo más firme: cuando el terremoto sacudió la llanura, aquí no tintineó ni una taza. Tumbo prueba la postura. La prueba con la otra rodilla. Cuenta las ovejas de la molinera, y el total le interesa tanto que vuelve a empezar. Por la mañana lo encuentras sentado, cubierto de rocío, viendo cómo la marmota cava y se rinde.',
      ca: 'Aquesta geganta es va ajeure amb un genoll enlaire, i algú hi va plantar un molí. Sembla una postura ben incòmoda per dormir. La molinera et dona pa i assegura que no hi ha terra més ferma: quan el terratrèmol va sacsejar la plana, aquí no va dringar ni una tassa. En Còdol prova la postura. La prova amb l’altre genoll. Compta les ovelles de la molinera, i el total li interessa tant que torna a començar. Al matí el trobes assegut, ple de rosada, mirant com la marmota cava i ho deixa córrer.',
    },
    sights: [
      {
        id: 'stone-button',
        offsetM: 4800,
        name: { en: 'A stone button', es: 'Un botón de piedra', ca: 'Un botó de pedra' },
        text: {
          en: 'It came off a waistcoat long ago. Shepherds water four flocks at it, one at each hole.',
          es: 'Se cayó de un chaleco hace mucho. Los pastores abrevan en él cuatro rebaños, uno por agujero.',
          ca: 'Va caure d’una armilla fa molt de temps. Els pastors hi abeuren quatre ramats, un a cada forat.',
        },
      },
      {
        id: 'tumbleweed-race',
        offsetM: 9600,
        name: {
          en: 'The tumbleweed race',
          es: 'La carrera de las matas',
          ca: 'La cursa de barrelles',
        },
        text: {
          en: 'Forty dry bushes come bowling past. Tumble joins in and finishes sixth.',
          es: 'Cuarenta matas secas pasan rodando. Tumbo se apunta y queda sexto.',
          ca: 'Quaranta mates seques passen rodolant. En Còdol s’hi apunta i queda sisè.',
        },
      },
      {
        id: 'warm-slope',
        offsetM: 14400,
        name: { en: 'The warm slope', es: 'La ladera tibia', ca: 'El vessant tebi' },
        text: {
          en: 'Frost never settles here. You lay your palm on the turf, and after a long wait feel one slow beat.',
          es: 'Aquí nunca cuaja la escarcha. Apoyas la mano en la hierba y, tras mucho esperar, notas un latido lento.',
          ca: 'Aquí no hi qualla mai el gebre. Poses la mà a l’herba i, després de molt esperar, notes un batec lent.',
        },
      },
      {
        id: 'bustards-parade',
        offsetM: 19200,
        name: {
          en: 'The bustard’s parade',
          es: 'El desfile de la avutarda',
          ca: 'La desfilada del pioc',
        },
        text: {
          en: 'A large bird walks the length of a stone shin with great ceremony. The shin has goosebumps.',
          es: 'Un ave enorme recorre con mucha ceremonia una espinilla de piedra. La espinilla tiene la piel de gallina.',
          ca: 'Un ocellàs recorre amb molta cerimònia una canyella de pedra. La canyella té pell de gallina.',
        },
      },
    ],
  },
  {
    id: 'open-hand',
    name: { en: 'The Open Hand', es: 'La Mano Abierta', ca: 'La Mà Oberta' },
    lengthM: 24400,
    story: {
      en: 'Nine felt tents stand in the palm, and the herders make room for you. That night a hailstorm comes over the plain. You hear it roaring on every side, yet hardly a stone falls on the camp. At sunrise the great fingers seem more curved than you remembered. “They always look so, after weather,” says a grandmother, rocking a cradle with her foot. “It’s the light.” Tumble, who was awake, says he thought he heard a creak. But he often thinks he hears things, being the only one up.',
      es: 'En la palma hay nueve tiendas de fieltro, y los pastores te hacen sitio. Esa noche cruza la llanura una granizada. La oyes rugir por todas partes, pero en el campamento apenas cae una piedra. Al salir el sol, los enormes dedos parecen más curvados de lo que recordabas. «Siempre lo parecen después de una tormenta», dice una abuela, meciendo una cuna con el pie. «Es la luz». Tumbo, que estaba despierto, cree haber oído un crujido. Pero a menudo cree oír cosas, porque es el único que no duerme.',
      ca: 'Al palmell hi ha nou tendes de feltre, i els pastors et fan lloc. Aquella nit una pedregada travessa la plana. La sents bramar pertot arreu, però al campament amb prou feines hi cau cap pedra. A la sortida del sol, els dits enormes semblen més corbats que no recordaves. «Sempre ho semblen, després d’un temporal», diu una àvia, gronxant un bressol amb el peu. «És la llum». En Còdol, que estava despert, creu que ha sentit un cruixit. Però sovint creu que sent coses, perquè és l’únic que no dorm.',
    },
    sights: [
      {
        id: 'dun-horses',
        offsetM: 4900,
        name: { en: 'The dun horses', es: 'Los caballos bayos', ca: 'Els cavalls falbs' },
        text: {
          en: 'They sleep in turns, and one always stays standing over the rest. Tumble feels sorry for that one.',
          es: 'Duermen por turnos, y siempre queda uno en pie junto a los demás. A Tumbo ese le da pena.',
          ca: 'Dormen per torns, i sempre n’hi ha un que es queda dret vora els altres. A en Còdol, aquell li fa pena.',
        },
      },
      {
        id: 'trial-burrow',
        offsetM: 9800,
        name: { en: 'A trial burrow', es: 'Una madriguera de prueba', ca: 'Un cau de prova' },
        text: {
          en: 'The marmot digs for ten minutes, lies down in the result and comes out again. It is draughty.',
          es: 'La marmota cava diez minutos, se echa en el resultado y vuelve a salir. Hay corriente.',
          ca: 'La marmota cava deu minuts, s’ajeu al resultat i en torna a sortir. Hi passa aire.',
        },
      },
      {
        id: 'sleeve-road',
        offsetM: 14700,
        name: { en: 'The sleeve road', es: 'El camino de la manga', ca: 'El camí de la màniga' },
        text: {
          en: 'The track runs along a fold of stone cloth. You can still make out the stitches, each as long as a cart.',
          es: 'La senda va por un pliegue de tela de piedra. Aún se distinguen las puntadas, largas como carros.',
          ca: 'El camí va per un plec de roba de pedra. Encara s’hi distingeixen els punts, llargs com carros.',
        },
      },
      {
        id: 'pulse-spring',
        offsetM: 19600,
        name: { en: 'The pulse spring', es: 'La fuente del pulso', ca: 'La font del pols' },
        text: {
          en: 'Water wells from the wrist in one gush an hour. The herders boil their eggs by it, very hard.',
          es: 'El agua brota de la muñeca a razón de un borbotón por hora. Los pastores cronometran así los huevos, que salen durísimos.',
          ca: 'L’aigua brolla del canell a raó d’una glopada per hora. Els pastors hi cronometren els ous, que surten duríssims.',
        },
      },
    ],
  },
  {
    id: 'ear-cave',
    name: { en: 'Ear Cave', es: 'Cueva de la Oreja', ca: 'Cova de l’Orella' },
    lengthM: 24200,
    story: {
      en: 'Three hundred swallows nest in his cousin’s ear, and the noise is tremendous. “And she sleeps through that,” says Tumble. People come here to say things they can tell no one else. You wait while a boy finishes, and then Tumble puts his head in. You try not to listen, but he has a giant’s whisper. “It’s me. I’m not cross that you all went to sleep. It’s just a long time to be quiet by myself.” As you leave, a spring you had not noticed is running down the stone cheek.',
      es: 'En la oreja de su prima anidan trescientas golondrinas, y el jaleo es tremendo. «Y ella, durmiendo», dice Tumbo. La gente viene aquí a decir lo que no puede contarle a nadie. Esperáis a que termine un muchacho, y luego Tumbo mete la cabeza. Procuras no escuchar, pero susurra como un gigante. «Soy yo. No estoy enfadado porque os durmierais todos. Es que se hace muy largo estar callado yo solo». Al marcharte, por la mejilla de piedra baja un manantial que antes no habías visto.',
      ca: 'A l’orella de la seva cosina hi nien tres-centes orenetes, i el xivarri és tremend. «I ella, dormint», diu en Còdol. La gent hi ve a dir el que no pot explicar a ningú. Espereu que acabi un noi, i després en Còdol hi fica el cap. Mires de no escoltar, però xiuxiueja com un gegant. «Soc jo. No estic enfadat perquè us adormíssiu tots. Però es fa molt llarg, estar callat tot sol». Quan te’n vas, per la galta de pedra baixa una font que abans no havies vist.',
    },
    sights: [
      {
        id: 'plait',
        offsetM: 4800,
        name: { en: 'The plait', es: 'La trenza', ca: 'La trena' },
        text: {
          en: 'Three ridges cross over and under each other for a whole morning’s walk. They end in a bow of red rock.',
          es: 'Tres lomas se cruzan por encima y por debajo durante toda una mañana de camino. Acaban en un lazo de roca roja.',
          ca: 'Tres carenes s’encreuen per sobre i per sota durant tot un matí de camí. S’acaben en un llaç de roca vermella.',
        },
      },
      {
        id: 'lullaby-stone',
        offsetM: 9700,
        name: {
          en: 'The lullaby stone',
          es: 'La piedra de la nana',
          ca: 'La pedra de la cançó de bressol',
        },
        text: {
          en: 'Herders have carved their oldest song here. Its chorus goes, “Sleep, for the hills are listening.”',
          es: 'Los pastores grabaron aquí su canción más antigua. El estribillo dice: «Duerme, que el monte te escucha».',
          ca: 'Els pastors hi van gravar la seva cançó més antiga. La tornada fa: «Dorm, que el turó t’escolta».',
        },
      },
      {
        id: 'wild-sleepwort',
        offsetM: 14500,
        name: { en: 'Wild sleepwort', es: 'La hierba del sueño', ca: 'L’herba de la son' },
        text: {
          en: 'One leaf will put a horse out until morning. Tumble eats the whole patch and gets hiccups.',
          es: 'Una sola hoja tumba a un caballo hasta el día siguiente. Tumbo se come la mata entera y le entra hipo.',
          ca: 'Una sola fulla adorm un cavall fins l’endemà. En Còdol es menja tota la mata i li agafa singlot.',
        },
      },
      {
        id: 'earring',
        offsetM: 19400,
        name: { en: 'The earring', es: 'El pendiente', ca: 'L’arracada' },
        text: {
          en: 'A hoop of green copper stands taller than a house. Foals are led through it for luck.',
          es: 'Un aro de cobre verde se alza más alto que una casa. Hacen pasar por él a los potros, que trae suerte.',
          ca: 'Una anella de coure verd s’alça més alta que una casa. Hi fan passar els poltres, que porta sort.',
        },
      },
    ],
  },
  {
    id: 'beard-wood',
    name: { en: 'Beard Wood', es: 'Bosque de la Barba', ca: 'Bosc de la Barba' },
    lengthM: 28800,
    story: {
      en: 'Larches grow from his grandfather’s chin, and they are dropping their orange needles straight into his nose. As you climb past, the ground draws tight. A long breath goes in, and in, and all the trees lean. Deep in the thicket lies a doe with a late fawn asleep against her. Everything waits. Then the breath is let out again, so slowly that it takes until evening and barely stirs a leaf. “He nearly does that every autumn,” says Tumble. You ask if sleepers can hold back a sneeze. He has never thought about it.',
      es: 'A su abuelo le crecen alerces en el mentón, y las agujas anaranjadas le caen derechas en la nariz. Mientras subes, el suelo se tensa. Entra una bocanada larga, larguísima, y todos los árboles se inclinan. En la espesura hay una cierva con un cervatillo tardío dormido contra el costado. Todo espera. Después el aire vuelve a salir, tan despacio que tarda hasta la noche y apenas mueve una hoja. «Todos los otoños le falta poco», dice Tumbo. Le preguntas si alguien dormido puede aguantarse un estornudo. Nunca lo había pensado.',
      ca: 'Al seu avi li creixen làrixs a la barbeta, i les agulles ataronjades li cauen de dret al nas. Mentre puges, el terra es tiba. Entra una alenada llarga, llarguíssima, i tots els arbres es vinclen. A l’espessor hi ha una cérvola amb un cervatell tardà adormit al costat. Tot espera. Després l’aire torna a sortir, tan a poc a poc que triga fins al vespre i amb prou feines mou cap fulla. «Cada tardor li va d’un pèl», diu en Còdol. Li demanes si algú que dorm es pot aguantar un esternut. No hi havia pensat mai.',
    },
    sights: [
      {
        id: 'belt-buckle',
        offsetM: 4800,
        name: { en: 'The belt buckle', es: 'La hebilla', ca: 'La sivella' },
        text: {
          en: 'A square of old iron encloses a field of late barley. The farmer has never needed a fence.',
          es: 'Un cuadro de hierro viejo encierra un campo de cebada tardía. Al labrador nunca le ha hecho falta cerca.',
          ca: 'Un quadre de ferro vell envolta un camp d’ordi tardà. Al pagès no li ha calgut mai cap tanca.',
        },
      },
      {
        id: 'pocket',
        offsetM: 9600,
        name: { en: 'The pocket', es: 'El bolsillo', ca: 'La butxaca' },
        text: {
          en: 'Eleven bears are turning in for the winter. It seems to be held a little open for them.',
          es: 'Once osos se están acostando para pasar el invierno. Se diría que alguien se lo mantiene entreabierto.',
          ca: 'Onze ossos s’hi fiquen per passar l’hivern. Es diria que algú la manté entreoberta.',
        },
      },
      {
        id: 'rising-meadow',
        offsetM: 14400,
        name: { en: 'The rising meadow', es: 'El prado que sube', ca: 'El prat que puja' },
        text: {
          en: 'It lifts by the height of your knee all morning, and sinks all afternoon. The hares find it restful.',
          es: 'Sube hasta la altura de tu rodilla durante la mañana y baja durante la tarde. A las liebres las relaja.',
          ca: 'Puja fins a l’altura del teu genoll durant el matí i baixa durant la tarda. A les llebres, això les relaxa.',
        },
      },
      {
        id: 'marmots-lift',
        offsetM: 19200,
        name: { en: 'The marmot’s lift', es: 'La marmota se sube', ca: 'La marmota s’enfila' },
        text: {
          en: 'She sits down in the road and looks at Tumble until he picks her up. From here on she rides on his head.',
          es: 'Se sienta en el camino y mira a Tumbo hasta que él la recoge. Desde aquí viaja sobre su cabeza.',
          ca: 'S’asseu al camí i mira en Còdol fins que ell l’agafa. A partir d’aquí viatja damunt del seu cap.',
        },
      },
      {
        id: 'mushroom-collar',
        offsetM: 24000,
        name: { en: 'Mushroom collar', es: 'El cuello de setas', ca: 'El coll de bolets' },
        text: {
          en: 'Yellow caps grow in a neat line where the shirt meets the neck. You fill your hat.',
          es: 'Donde la camisa toca la piel crece una hilera de setas amarillas. Llenas el gorro.',
          ca: 'Allà on la camisa toca la pell hi creix una filera de rossinyols. N’omples la gorra.',
        },
      },
    ],
  },
  {
    id: 'elbow-lake',
    name: { en: 'Elbow Lake', es: 'Lago del Codo', ca: 'Estany del Colze' },
    lengthM: 24600,
    story: {
      en: 'An aunt’s bent arm holds back a whole lake, and just below it lies a village. If she ever straightened it, you say, and then do not finish. Thousands of cranes are coming down to rest on their way south. Tumble wades in to help them land, and they all go up again. So he stands on the bank with his hands behind him, trembling with effort, and manages a count of forty. One crane settles. It tucks its head under its wing, quite near his foot. “Oh,” he says, and off it goes.',
      es: 'El brazo doblado de una tía suya contiene un lago entero, y justo debajo hay una aldea. Si algún día lo estirase, dices, y no acabas la frase. Miles de grullas bajan a descansar camino del sur. Tumbo se mete en el agua para ayudarlas a posarse, y todas vuelven a subir. Así que se queda en la orilla, con las manos atrás, temblando del esfuerzo, y aguanta hasta cuarenta. Una grulla se posa. Esconde la cabeza bajo el ala, muy cerca de su pie. «Oh», dice él, y la grulla se va.',
      ca: 'El braç plegat d’una tia seva aguanta tot un estany, i just a sota hi ha un poblet. Si mai l’estirés, dius, i no acabes la frase. Milers de grues baixen a reposar camí del sud. En Còdol es fica a l’aigua per ajudar-les a aterrar, i totes es tornen a enlairar. Llavors es queda a la riba, amb les mans al darrere, tremolant de l’esforç, i aguanta fins a quaranta. Una grua s’hi posa. Amaga el cap sota l’ala, ben a prop del seu peu. «Oh», fa ell, i la grua se’n va.',
    },
    sights: [
      {
        id: 'dropped-spindle',
        offsetM: 4900,
        name: { en: 'The dropped spindle', es: 'El huso caído', ca: 'El fus caigut' },
        text: {
          en: 'It lies across the river and serves as a bridge. The thread was put down in the middle of a turn.',
          es: 'Está atravesado sobre el río y hace de puente. El hilo se quedó a media vuelta.',
          ca: 'Està travessat damunt del riu i fa de pont. El fil es va quedar a mitja volta.',
        },
      },
      {
        id: 'reed-cutters',
        offsetM: 9800,
        name: {
          en: 'The reed cutters',
          es: 'Los cortadores de carrizo',
          ca: 'Els talladors de canyís',
        },
        text: {
          en: 'They wish the hill good night when they go home. None of them can say who started it.',
          es: 'Al volver a casa le dan las buenas noches a la colina. Ninguno sabe quién empezó.',
          ca: 'Quan pleguen, diuen bona nit al turó. Cap no sap qui va començar.',
        },
      },
      {
        id: 'pins-and-needles',
        offsetM: 14800,
        name: { en: 'Pins and needles', es: 'El hormigueo', ca: 'El formigueig' },
        text: {
          en: 'The gravel on this forearm fizzes faintly under your boots. It has been lain on for a very long time.',
          es: 'La grava de este antebrazo te cosquillea bajo las botas. Lleva muchísimo tiempo en la misma postura.',
          ca: 'La grava d’aquest avantbraç et fa pessigolles sota les botes. Fa moltíssim temps que està en la mateixa postura.',
        },
      },
      {
        id: 'grey-feather',
        offsetM: 19700,
        name: { en: 'A grey feather', es: 'Una pluma gris', ca: 'Una ploma grisa' },
        text: {
          en: 'It comes down out of an empty sky, ahead of the sound of cranes. The marmot takes it for bedding.',
          es: 'Baja de un cielo vacío, antes de que se oigan las grullas. La marmota se la queda para la cama.',
          ca: 'Baixa d’un cel buit, abans que se sentin les grues. La marmota se la queda per al jaç.',
        },
      },
    ],
  },
  {
    id: 'the-twins',
    name: { en: 'The Twins', es: 'Los Mellizos', ca: 'Els Bessons' },
    lengthM: 24400,
    story: {
      en: 'These two sat down back to back in the middle of a quarrel, and never got up. A footbridge now joins their shoulders, and the toll keeper lives in the middle of it. “They were always shoving each other,” says Tumble. “Then one day, nothing.” The keeper shows you a hollow between the two spines, where a wildcat once had her kittens, and wildcats have had them ever since. If either brother leaned back, it would close. Crossing over, you glance down at one huge face. You could swear its eye has only just shut.',
      es: 'Estos dos se sentaron de espaldas en plena riña y ya no se levantaron. Ahora una pasarela les une los hombros, y en el centro vive el pontazguero. «Siempre estaban a empujones», dice Tumbo. «Y un día, nada». El hombre te enseña un hueco entre las dos espaldas, donde una gata montesa tuvo una vez sus crías y donde las han tenido todas desde entonces. Si uno de los hermanos se recostara, se cerraría. Al cruzar miras de reojo una de las caras. Jurarías que ese ojo acaba de cerrarse.',
      ca: 'Aquests dos es van asseure d’esquena en plena baralla i ja no es van aixecar. Ara una passera els uneix les espatlles, i al mig hi viu el pontoner. «Sempre anaven a empentes», diu en Còdol. «I un dia, res». L’home t’ensenya un forat entre les dues esquenes, on una gata salvatge va cadellar una vegada i on han cadellat totes des d’aleshores. Si un dels germans es repengés, es tancaria. En passar, mires de cua d’ull una de les cares. Juraries que aquell ull s’acaba de tancar.',
    },
    sights: [
      {
        id: 'giants-marbles',
        offsetM: 4900,
        name: { en: 'The giants’ marbles', es: 'Las canicas', ca: 'Les bales' },
        text: {
          en: 'Seven round boulders lie inside a scratched circle. It is still somebody’s turn.',
          es: 'Siete peñas redondas descansan dentro de un círculo rayado en el suelo. Todavía le toca a alguien.',
          ca: 'Set roques rodones reposen dins d’un cercle ratllat a terra. Encara li toca a algú.',
        },
      },
      {
        id: 'red-scrub',
        offsetM: 9800,
        name: { en: 'The red scrub', es: 'El matorral rojo', ca: 'La brolla vermella' },
        text: {
          en: 'The bushes have turned overnight, and are full of sour berries. Tumble picks you some, with the bush attached.',
          es: 'Los arbustos han enrojecido en una noche y están llenos de bayas ácidas. Tumbo te trae unas pocas, con arbusto incluido.',
          ca: 'Els arbustos s’han enrogit en una nit i són plens de baies àcides. En Còdol te’n porta unes quantes, amb l’arbust i tot.',
        },
      },
      {
        id: 'unfinished-word',
        offsetM: 14700,
        name: { en: 'The unfinished word', es: 'La palabra a medias', ca: 'La paraula a mitges' },
        text: {
          en: 'An echo has been going round this gully for eight hundred years. It says, “Give it b…”',
          es: 'Un eco lleva ocho siglos dando vueltas por este barranco. Dice: «Devuélvem…».',
          ca: 'Fa vuit segles que un eco volta per aquest barranc. Diu: «Torna-m…».',
        },
      },
      {
        id: 'first-yawn',
        offsetM: 19600,
        name: { en: 'The first yawn', es: 'El primer bostezo', ca: 'El primer badall' },
        text: {
          en: 'It is the marmot’s. Tumble studies it closely and asks her to do it again.',
          es: 'Es de la marmota. Tumbo lo estudia de cerca y le pide que lo repita.',
          ca: 'És de la marmota. En Còdol l’estudia de prop i li demana que el repeteixi.',
        },
      },
    ],
  },
  {
    id: 'empty-bed',
    name: { en: 'The Empty Bed', es: 'La Cama Vacía', ca: 'El Llit Buit' },
    lengthM: 29000,
    story: {
      en: 'In the widest part of the plain is a small hollow, with a boulder for a pillow. His mother scooped it out for him. She lies just beyond, a long low ridge with a town in her lap and her face turned this way. “I gave it a hundred years,” says Tumble. “Then I went for a walk.” He has not been back, in case she was disappointed. You camp there. All night a warm wind comes from the ridge, in slow breaths, and it finds him wherever he moves.',
      es: 'En lo más ancho de la llanura hay un hoyo pequeño, con una peña por almohada. Se lo cavó su madre. Ella está un poco más allá: una loma larga y baja, con un pueblo en el regazo y la cara vuelta hacia aquí. «Lo intenté cien años», dice Tumbo. «Luego me fui a dar una vuelta». No había regresado, por si la encontraba decepcionada. Acampáis allí. Durante toda la noche llega de la loma un viento tibio, a bocanadas lentas, que da con él se ponga donde se ponga.',
      ca: 'Al punt més ample de la plana hi ha un clot petit, amb una roca per coixí. L’hi va cavar la mare. Ella és una mica més enllà: una serra llarga i baixa, amb un poble a la falda i la cara girada cap aquí. «Ho vaig provar cent anys», diu en Còdol. «Després vaig anar a fer un tomb». No hi havia tornat, per por de trobar-la decebuda. Hi acampeu. Tota la nit arriba de la serra un vent tebi, a alenades lentes, que el troba es posi on es posi.',
    },
    sights: [
      {
        id: 'plain-of-nothing',
        offsetM: 4800,
        name: { en: 'The plain of nothing', es: 'El llano de nada', ca: 'El pla de no res' },
        text: {
          en: 'There is no hill in any direction. Tumble walks closer to you than usual.',
          es: 'No hay una sola colina a la vista. Tumbo camina más pegado a ti que de costumbre.',
          ca: 'No es veu ni un sol turó enlloc. En Còdol camina més enganxat a tu que de costum.',
        },
      },
      {
        id: 'pacing-ring',
        offsetM: 9700,
        name: { en: 'The pacing ring', es: 'El corro de los paseos', ca: 'El rodal de les voltes' },
        text: {
          en: 'A deep circular ditch puzzles travelling scholars. Tumble says that was a bad century.',
          es: 'Un foso circular muy hondo intriga a los sabios que pasan. Tumbo dice que aquel fue un mal siglo.',
          ca: 'Un fossat circular molt fondo intriga els savis que hi passen. En Còdol diu que aquell va ser un mal segle.',
        },
      },
      {
        id: 'stone-horse',
        offsetM: 14500,
        name: { en: 'A stone horse', es: 'Un caballito de piedra', ca: 'Un cavallet de pedra' },
        text: {
          en: 'It is the size of a real one, and has wheels. One ear has been sucked smooth.',
          es: 'Es del tamaño de uno de verdad, y tiene ruedas. Una oreja está lisa de tanto chuparla.',
          ca: 'És de la mida d’un de debò, i té rodes. Algú li ha deixat una orella llisa de tant xuclar-la.',
        },
      },
      {
        id: 'height-marks',
        offsetM: 19300,
        name: { en: 'The height marks', es: 'Las marcas de estatura', ca: 'Les marques d’alçada' },
        text: {
          en: 'Notches climb a standing stone, one for each of Tumble’s centuries. They go right up to this one, though he has been away.',
          es: 'Unas muescas suben por un menhir, una por cada siglo de Tumbo. Llegan hasta el actual, y eso que él no estaba.',
          ca: 'Unes osques pugen per un menhir, una per cada segle d’en Còdol. Arriben fins a l’actual, i això que ell no hi era.',
        },
      },
      {
        id: 'evening-bell',
        offsetM: 24200,
        name: { en: 'The evening bell', es: 'La campana de la tarde', ca: 'La campana del vespre' },
        text: {
          en: 'Far off, a town is putting its children to bed. The wind drops at once.',
          es: 'A lo lejos, un pueblo acuesta a sus niños. El viento cesa al instante.',
          ca: 'Al lluny, un poble posa la mainada a dormir. El vent para de seguida.',
        },
      },
    ],
  },
  {
    id: 'shoulder-pass',
    name: { en: 'Shoulder Pass', es: 'Puerto del Hombro', ca: 'Port de l’Espatlla' },
    lengthM: 24600,
    story: {
      en: 'You have been climbing the Eldest for two days. From her shoulder you can see all the others, laid out gold in the low sun, and you notice something. Not one is lying comfortably. Every arm is crooked round a village, every knee is keeping the wind off a wood. The first frost is coming down. The marmot has found no burrow, and she is shivering; Tumble lifts her off his head and makes a cave of his hands. He walks on more smoothly than you have ever seen him walk.',
      es: 'Llevas dos días subiendo por la Mayor. Desde su hombro se ve a todos los demás, dorados bajo el sol poniente, y reparas en algo: ni uno solo está cómodo. Cada brazo rodea una aldea, cada rodilla resguarda un bosque del viento. Empieza a caer la primera helada. La marmota sigue sin madriguera y está tiritando; Tumbo se la baja de la cabeza y le hace una cueva con las manos. Echa a andar con una suavidad que no le conocías.',
      ca: 'Fa dos dies que puges per la Gran. Des de la seva espatlla es veuen tots els altres, daurats al sol ponent, i t’adones d’una cosa: no n’hi ha ni un que estigui còmode. Cada braç envolta un poblet, cada genoll arrecera un bosc del vent. Comença a caure la primera glaçada. La marmota encara no té cau i tremola; en Còdol se la treu del cap i li fa una cova amb les mans. Es posa a caminar amb una suavitat que no li coneixies.',
    },
    sights: [
      {
        id: 'hem',
        offsetM: 4900,
        name: { en: 'The hem', es: 'El dobladillo', ca: 'La vora del vestit' },
        text: {
          en: 'The foothills begin in a row of even scallops. Somebody took trouble over them.',
          es: 'Las estribaciones empiezan con una hilera de ondas iguales. Alguien se esmeró.',
          ca: 'Els primers contraforts comencen amb una filera d’ones iguals. Algú s’hi va mirar.',
        },
      },
      {
        id: 'shawl',
        offsetM: 9800,
        name: { en: 'The shawl', es: 'El chal', ca: 'El xal' },
        text: {
          en: 'Grey lichen covers the whole mountainside, in a pattern. Snow hares live in the holes.',
          es: 'Un liquen gris cubre toda la ladera, formando un dibujo. En los calados viven liebres blancas.',
          ca: 'Un liquen gris cobreix tot el vessant, fent un dibuix. Als calats hi viuen llebres blanques.',
        },
      },
      {
        id: 'quiet-sign',
        offsetM: 14700,
        name: { en: 'The quiet sign', es: 'El cartel del silencio', ca: 'El rètol del silenci' },
        text: {
          en: 'It says “Hush, they are sleeping”, in letters made by a giant finger. It does not say who.',
          es: 'Dice «Silencio, que duermen», en letras trazadas por un dedo de gigante. No dice quiénes.',
          ca: 'Diu «Silenci, que dormen», amb lletres fetes per un dit de gegant. No diu qui.',
        },
      },
      {
        id: 'ribbon-cairn',
        offsetM: 19700,
        name: { en: 'The ribbon cairn', es: 'El hito de las cintas', ca: 'La fita de les cintes' },
        text: {
          en: 'Parents tie one here when a baby first sleeps through the night. The cairn can hardly be seen.',
          es: 'Los padres atan una cuando su bebé duerme por fin la noche entera. Apenas se ve la piedra.',
          ca: 'Els pares n’hi lliguen una quan el nadó dorm per fi tota la nit. Amb prou feines es veu la pedra.',
        },
      },
    ],
  },
  {
    id: 'the-eldest',
    name: { en: 'The Eldest', es: 'La Mayor', ca: 'La Gran' },
    lengthM: 24800,
    story: {
      en: 'One amber eye opens. “Asleep?” she breathes. “Child, none of us is asleep. I sat down for a moment, and a lark dozed off in my hand. Then there were eggs. It happened to us all. We are keeping still.” “Then you heard me?” “Every word. We so wanted to answer.” Tumble starts to jump up, and stops. Inside his hands, the marmot is snoring. Very slowly, he sits down against the Eldest’s cheek. “How long do they sleep?” he whispers. Until spring, you say. Snow begins. He is smiling, and he does not move at all.',
      es: 'Se abre un ojo de ámbar. «¿Dormidos?», musita. «Criatura, aquí no duerme ninguno. Me senté un momento y se me durmió una alondra en la mano. Luego puso huevos. A todos nos pasó. Nos estamos quietos, nada más». «Entonces, ¿me oíais?». «Cada palabra. Qué ganas teníamos de contestarte». Tumbo va a dar un salto, y se detiene. Entre sus manos ronca la marmota. Muy despacio, se sienta apoyado en la mejilla de la Mayor. «¿Cuánto duermen?», susurra. Hasta la primavera, le dices. Empieza a nevar. Él sonríe, y no se mueve ni un poco.',
      ca: 'S’obre un ull d’ambre. «Adormits?», murmura. «Criatura, aquí no dorm cap gegant. Em vaig asseure un moment i se’m va adormir una alosa a la mà. Després hi va pondre ous. A tots ens va passar. Només ens estem quiets». «Així, em sentíeu?». «Cada paraula. Quines ganes teníem de contestar-te». En Còdol està a punt de fer un bot, i s’atura. Entre les mans li ronca la marmota. Molt a poc a poc, s’asseu repenjat a la galta de la Gran. «Quant dormen?», xiuxiueja. Fins a la primavera, li dius. Comença a nevar. Ell somriu, i no es mou gens.',
    },
    sights: [
      {
        id: 'necklace',
        offsetM: 4950,
        name: { en: 'The necklace', es: 'El collar', ca: 'El collaret' },
        text: {
          en: 'Twelve small lakes lie in a curve, each with a skin of new ice. Tumble does not throw anything at them.',
          es: 'Doce lagunas forman una curva, cada una con su telilla de hielo. Tumbo no les tira nada.',
          ca: 'Dotze estanyols fan una corba, cadascun amb el seu tel de gel. En Còdol no hi tira res.',
        },
      },
      {
        id: 'thousand-old-nests',
        offsetM: 9900,
        name: { en: 'A thousand old nests', es: 'Mil nidos viejos', ca: 'Mil nius vells' },
        text: {
          en: 'They lie one inside another in a cupped stone hand. The top one is this year’s.',
          es: 'Están unos dentro de otros, en el hueco de una mano de piedra. El de arriba es de este año.',
          ca: 'Són els uns dins dels altres, al clot d’una mà de pedra. El de dalt és d’enguany.',
        },
      },
      {
        id: 'laughter-lines',
        offsetM: 14900,
        name: { en: 'The laughter lines', es: 'Las arrugas de reír', ca: 'Les arrugues de riure' },
        text: {
          en: 'The path follows three deep valleys that fan out from a corner of the eye. They are still getting deeper.',
          es: 'La senda sigue tres valles hondos que salen en abanico del rabillo del ojo. Todavía se están ahondando.',
          ca: 'El camí segueix tres valls fondes que surten en ventall de la cua de l’ull. Encara s’enfondeixen.',
        },
      },
      {
        id: 'tumbles-rehearsal',
        offsetM: 19850,
        name: { en: 'Tumble’s rehearsal', es: 'El ensayo de Tumbo', ca: 'L’assaig d’en Còdol' },
        text: {
          en: 'He practises his question on a juniper. Without knowing why, he has begun to whisper.',
          es: 'Practica su pregunta con un enebro. Sin saber por qué, ha empezado a hablar en susurros.',
          ca: 'Practica la pregunta amb un ginebre. Sense saber per què, ha començat a parlar baixet.',
        },
      },
    ],
  },
];
