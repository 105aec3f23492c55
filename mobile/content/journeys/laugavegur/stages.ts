import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'hrafntinnusker',
    name: { en: 'Hrafntinnusker', es: 'Hrafntinnusker', ca: 'Hrafntinnusker' },
    lengthM: 12000,
    story: {
      en: 'The hut appears all at once, alone among snowfields at more than 1,000 metres. The ground glitters with obsidian, which Icelanders call hrafntinna, raven flint. Campers pitch their tents inside rings of stones to keep off the wind. Steam drifts from the slopes, and the same heat from underground warms the bunk room.',
      es: 'El refugio aparece de golpe, solo entre neveros, a más de 1000 metros. El suelo centellea de obsidiana, que en islandés se llama hrafntinna, pedernal de cuervo. Quien acampa planta la tienda dentro de un corro de piedras, contra el viento. De las laderas sale vapor, y ese mismo calor de la tierra templa el dormitorio.',
      ca: 'El refugi apareix de cop, tot sol entre congestes, a més de 1.000 metres. El terra espurneja d’obsidiana, que en islandès es diu hrafntinna, sílex de corb. Qui hi acampa planta la tenda dins un cercle de pedres, a recer del vent. Dels vessants en surt vapor, i aquesta mateixa escalfor de la terra tempera el dormitori.',
    },
    sights: [
      {
        id: 'laugahraun',
        offsetM: 900,
        name: { en: 'Laugahraun', es: 'Laugahraun', ca: 'Laugahraun' },
        text: {
          en: 'The path winds through glassy black lava that flowed around 1477. The hot springs rise from under its edge.',
          es: 'El sendero serpentea por una lava negra y vítrea que corrió hacia 1477. Las aguas termales brotan bajo su borde.',
          ca: 'El camí serpenteja per una lava negra i vítria que va córrer cap al 1477. Les aigües termals brollen de sota la vora.',
        },
      },
      {
        id: 'brennisteinsalda',
        offsetM: 2500,
        name: { en: 'Brennisteinsalda', es: 'Brennisteinsalda', ca: 'Brennisteinsalda' },
        text: {
          en: 'The “sulphur wave” is a hill striped in red, yellow, grey and green. Vents hiss beside the path.',
          es: 'La «ola de azufre» es un monte a franjas rojas, amarillas, grises y verdes. Las fumarolas silban junto al sendero.',
          ca: 'L’«ona de sofre» és un turó a franges vermelles, grogues, grises i verdes. Les fumaroles xiulen vora el camí.',
        },
      },
      {
        id: 'storihver',
        offsetM: 7300,
        name: { en: 'Stórihver', es: 'Stórihver', ca: 'Stórihver' },
        text: {
          en: 'A hot spring roars in a hollow of bright moss, almost the only green you will see today.',
          es: 'Un manantial hirviente ruge en una hondonada de musgo brillante, casi el único verde que verás en la etapa.',
          ca: 'Una font bullent bramula en un clot de molsa lluent, gairebé l’únic verd que veuràs en tota l’etapa.',
        },
      },
    ],
  },
  {
    id: 'alftavatn',
    name: { en: 'Álftavatn', es: 'Álftavatn', ca: 'Álftavatn' },
    lengthM: 12000,
    story: {
      en: 'The colours have changed from rust and cream to green and black. Álftavatn means swan lake, and whooper swans do sometimes settle on it. The huts stand near the shore, with steep mossy hills doubled in the water. Your socks are drying on a rail. In July it never quite gets dark here.',
      es: 'Los colores han pasado del óxido y el crema al verde y el negro. Álftavatn significa lago de los cisnes, y a veces se posan en él cisnes cantores. Los refugios están cerca de la orilla, y los montes musgosos se repiten en el agua. Tus calcetines se secan en una barandilla. En julio, aquí nunca anochece del todo.',
      ca: 'Els colors han passat del rovell i el crema al verd i el negre. Álftavatn vol dir llac dels cignes, i de vegades s’hi aturen cignes cantaires. Els refugis són a prop de la riba, i els turons molsosos es repeteixen a l’aigua. Els mitjons se t’eixuguen en una barana. Al juliol, aquí no es fa mai fosc del tot.',
    },
    sights: [
      {
        id: 'haskerdingur',
        offsetM: 4000,
        name: { en: 'Háskerðingur', es: 'Háskerðingur', ca: 'Háskerðingur' },
        text: {
          en: 'Beyond a run of snow-filled gullies rises the highest peak near the trail, 1,281 metres, with a small glacier on its flank.',
          es: 'Tras una serie de barrancos llenos de nieve se alza la cima más alta de la zona, de 1281 metros, con un pequeño glaciar en la ladera.',
          ca: 'Passada una tirallonga de barrancs plens de neu s’alça el cim més alt de la zona, de 1.281 metres, amb una petita glacera al vessant.',
        },
      },
      {
        id: 'jokultungur',
        offsetM: 7000,
        name: { en: 'Jökultungur', es: 'Jökultungur', ca: 'Jökultungur' },
        text: {
          en: 'The plateau ends abruptly. Below lie green peaks and a lake, with the ice caps behind them.',
          es: 'La meseta se acaba de repente. Abajo hay picos verdes y un lago; detrás, los casquetes de hielo.',
          ca: 'L’altiplà s’acaba de sobte. A baix hi ha pics verds i un llac; al darrere, els casquets de gel.',
        },
      },
      {
        id: 'grashagakvisl',
        offsetM: 9000,
        name: { en: 'Grashagakvísl', es: 'Grashagakvísl', ca: 'Grashagakvísl' },
        text: {
          en: 'At the foot of the steep descent runs the first stream that may need wading. The rest of the way is flat.',
          es: 'Al pie de la fuerte bajada corre el primer arroyo que quizá haya que vadear. El resto es llano.',
          ca: 'Al peu de la forta baixada corre el primer rierol que potser caldrà passar a gual. La resta és planera.',
        },
      },
    ],
  },
  {
    id: 'emstrur',
    name: { en: 'Emstrur', es: 'Emstrur', ca: 'Emstrur' },
    lengthM: 16000,
    story: {
      en: 'After hours of black sand, the huts turn up in a hollow with a thread of green along its stream. Farmers once brought their sheep to graze this thin country in summer. A short walk away, the Markarfljót runs through a red and black canyon almost 200 metres deep. Ahead hangs the ice of Mýrdalsjökull, with the volcano Katla beneath it.',
      es: 'Tras horas de arena negra, los refugios aparecen en una hondonada, con un hilo verde junto al arroyo. Los granjeros subían aquí sus ovejas en verano, a pastos bien escasos. Muy cerca, el Markarfljót corre por un cañón rojo y negro de casi 200 metros de hondo. Enfrente cuelga el hielo del Mýrdalsjökull, que cubre el volcán Katla.',
      ca: 'Després d’hores de sorra negra, els refugis apareixen en una fondalada, amb un fil verd vora el rierol. Els pagesos hi pujaven les ovelles a l’estiu, a pastures ben magres. A tocar, el Markarfljót corre per un congost vermell i negre de gairebé 200 metres de fondària. Al davant penja el gel del Mýrdalsjökull, que cobreix el volcà Katla.',
    },
    sights: [
      {
        id: 'bratthalskvisl',
        offsetM: 1500,
        name: { en: 'Bratthálskvísl', es: 'Bratthálskvísl', ca: 'Bratthálskvísl' },
        text: {
          en: 'Boots off: the stream is wide, shallow and cold enough to make your shins ache.',
          es: 'Botas fuera: el arroyo es ancho, poco profundo y tan frío que duelen las espinillas.',
          ca: 'Fora botes: el rierol és ample, poc fondo i tan fred que fan mal les canyelles.',
        },
      },
      {
        id: 'hvanngil',
        offsetM: 3800,
        name: { en: 'Hvanngil', es: 'Hvanngil', ca: 'Hvanngil' },
        text: {
          en: 'Huts shelter in the “angelica ravine”, beside a field of lava. The green cone ahead is Stórasúla.',
          es: 'Unos refugios se abrigan en el «barranco de la angélica», junto a un campo de lava. El cono verde de enfrente es el Stórasúla.',
          ca: 'Uns refugis s’arreceren al «barranc de l’angèlica», vora un camp de lava. El con verd del davant és l’Stórasúla.',
        },
      },
      {
        id: 'blafjallakvisl',
        offsetM: 5800,
        name: { en: 'Bláfjallakvísl', es: 'Bláfjallakvísl', ca: 'Bláfjallakvísl' },
        text: {
          en: 'This glacial river has no bridge, and often comes above the knee. Beyond it begin the black sands at the edge of Mælifellssandur.',
          es: 'Este río glaciar no tiene puente y a menudo pasa de la rodilla. Al otro lado empiezan las arenas negras que bordean el Mælifellssandur.',
          ca: 'Aquest riu glacial no té pont i sovint passa del genoll. A l’altra banda comencen les sorres negres que voregen el Mælifellssandur.',
        },
      },
      {
        id: 'innri-emstrua',
        offsetM: 9500,
        name: { en: 'Innri-Emstruá', es: 'Innri-Emstruá', ca: 'Innri-Emstruá' },
        text: {
          en: 'Grey meltwater thunders through a rocky gap. This one, fortunately, has a bridge.',
          es: 'El agua gris del deshielo retumba en un paso de roca. Aquí, por suerte, hay puente.',
          ca: 'L’aigua grisa del desglaç retruny en un pas de roca. Aquí, per sort, hi ha pont.',
        },
      },
      {
        id: 'hattafell',
        offsetM: 13000,
        name: { en: 'Hattafell', es: 'Hattafell', ca: 'Hattafell' },
        text: {
          en: 'The “hat mountain” rises alone from the ash, its sides streaked with moss.',
          es: 'La «montaña del sombrero» se alza sola sobre la ceniza, con las laderas veteadas de musgo.',
          ca: 'La «muntanya del barret» s’alça tota sola damunt la cendra, amb els vessants vetejats de molsa.',
        },
      },
    ],
  },
  {
    id: 'thorsmork',
    name: { en: 'Þórsmörk', es: 'Þórsmörk', ca: 'Þórsmörk' },
    lengthM: 15000,
    story: {
      en: 'Suddenly there are leaves. After days of stone and snow you are walking under birches, among wild geraniums, with redwings singing. This is Thor’s wood, sheltered by three glaciers and cut off by the grey braids of the Krossá. You put down your pack on the grass outside the hut. There are no more rivers to wade.',
      es: 'De pronto hay hojas. Tras días de piedra y nieve caminas bajo abedules, entre geranios silvestres, mientras cantan los zorzales. Es el bosque de Thor, al abrigo de tres glaciares y aislado por los brazos grises del Krossá. Dejas la mochila en la hierba, delante del refugio. Ya no quedan ríos por vadear.',
      ca: 'De sobte hi ha fulles. Després de dies de pedra i neu camines sota bedolls, entre geranis de bosc, mentre canten els tords. És el bosc de Thor, a recer de tres glaceres i aïllat pels braços grisos del Krossá. Deixes la motxilla a l’herba, davant del refugi. Ja no queda cap riu per passar a gual.',
    },
    sights: [
      {
        id: 'sydri-emstrua',
        offsetM: 2800,
        name: { en: 'Syðri-Emstruá', es: 'Syðri-Emstruá', ca: 'Syðri-Emstruá' },
        text: {
          en: 'A steep path and a chain lead to a footbridge over a narrow gorge. The river left the glacier only minutes ago.',
          es: 'Una bajada empinada y una cadena llevan a una pasarela sobre una garganta estrecha. El río acaba de salir del glaciar.',
          ca: 'Una baixada dreta i una cadena duen a una passarel·la sobre una gorja estreta. El riu tot just acaba de sortir de la glacera.',
        },
      },
      {
        id: 'einhyrningur',
        offsetM: 7000,
        name: { en: 'Einhyrningur', es: 'Einhyrningur', ca: 'Einhyrningur' },
        text: {
          en: 'Across the canyon stands a mountain with a single horn. Its name means the unicorn.',
          es: 'Al otro lado del cañón hay una montaña con un solo cuerno. Su nombre significa el unicornio.',
          ca: 'A l’altra banda del congost hi ha una muntanya amb una sola banya. El nom vol dir l’unicorn.',
        },
      },
      {
        id: 'ljosa',
        offsetM: 11000,
        name: { en: 'Ljósá', es: 'Ljósá', ca: 'Ljósá' },
        text: {
          en: 'A little bridge crosses a deep cleft with clear water at the bottom. The first small birches cling to its sides.',
          es: 'Un puentecito salva una grieta honda con agua clara en el fondo. A sus paredes se agarran los primeros abedules.',
          ca: 'Un pontet salva una esquerda fonda amb aigua clara al fons. A les parets s’hi arrapen els primers bedolls.',
        },
      },
      {
        id: 'thronga',
        offsetM: 12700,
        name: { en: 'Þröngá', es: 'Þröngá', ca: 'Þröngá' },
        text: {
          en: 'The last ford runs in several stony channels. Walkers link arms and cross it together.',
          es: 'El último vado se reparte en varios brazos pedregosos. Se suele cruzar en grupo, del brazo.',
          ca: 'L’últim gual es reparteix en uns quants braços pedregosos. Se sol travessar en colla, de bracet.',
        },
      },
    ],
  },
];
