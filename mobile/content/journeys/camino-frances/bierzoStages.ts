import type { StageContent } from '@/domain/journey';

/** Ponferrada to Sarria. */
export const bierzoStages: StageContent[] = [
  {
    id: 'villafranca',
    name: { en: 'Villafranca', es: 'Villafranca', ca: 'Villafranca' },
    lengthM: 23200,
    story: {
      en: 'Vineyards and cherry orchards roll down to Villafranca del Bierzo, where the Burbia meets the Valcarce. The first building is the Romanesque church of Santiago. Pilgrims too ill to cross the mountains could receive at its north door, the Puerta del Perdón, the same pardon as in Compostela. Below, past the round-towered castle, mansions line the Calle del Agua.',
      es: 'Viñas y cerezos bajan hasta Villafranca del Bierzo, donde se juntan el Burbia y el Valcarce. Lo primero que encuentras es la iglesia románica de Santiago. En su Puerta del Perdón, los peregrinos demasiado enfermos para cruzar los montes recibían las mismas indulgencias que en Compostela. Más abajo, pasado el castillo de torres redondas, las casonas se alinean en la calle del Agua.',
      ca: 'Vinyes i cirerers baixen fins a Villafranca del Bierzo, on s’ajunten el Burbia i el Valcarce. El primer que trobes és l’església romànica de Santiago. A la Porta del Perdó, els pelegrins massa malalts per travessar les muntanyes rebien les mateixes indulgències que a Compostel·la. Més avall, passat el castell de torres rodones, els casals s’arrengleren al carrer de l’Aigua.',
    },
    sights: [
      {
        id: 'columbrianos',
        offsetM: 4900,
        name: { en: 'Columbrianos', es: 'Columbrianos', ca: 'Columbrianos' },
        text: {
          en: 'The city gives way to kitchen gardens, where the red peppers of El Bierzo ripen in late summer.',
          es: 'La ciudad deja paso a las huertas, donde a finales del verano maduran los pimientos del Bierzo.',
          ca: 'La ciutat dona pas als horts, on a finals d’estiu maduren els pebrots del Bierzo.',
        },
      },
      {
        id: 'camponaraya',
        offsetM: 9700,
        name: { en: 'Camponaraya', es: 'Camponaraya', ca: 'Camponaraya' },
        text: {
          en: 'Past the wine cooperative, the path enters vineyards of Mencía, the dark grape of the region.',
          es: 'Pasada la cooperativa, el camino entra en los viñedos de mencía, la uva tinta de la comarca.',
          ca: 'Passada la cooperativa, el camí entra a les vinyes de mencia, el raïm negre de la comarca.',
        },
      },
      {
        id: 'cacabelos',
        offsetM: 15400,
        name: { en: 'Cacabelos', es: 'Cacabelos', ca: 'Cacabelos' },
        text: {
          en: 'Across the river Cúa, the sanctuary of Las Angustias has a carving of the Christ Child playing cards with St Anthony.',
          es: 'Al otro lado del Cúa, el santuario de las Angustias guarda un relieve del Niño Jesús jugando a las cartas con san Antonio.',
          ca: 'Passat el Cúa, el santuari de Las Angustias guarda un relleu de l’Infant Jesús jugant a cartes amb sant Antoni.',
        },
      },
      {
        id: 'pieros',
        offsetM: 17500,
        name: { en: 'Pieros', es: 'Pieros', ca: 'Pieros' },
        text: {
          en: 'The flat hill to your left is Castro Ventosa, linked to ancient Bergidum, from which El Bierzo takes its name.',
          es: 'El cerro llano que tienes a la izquierda es Castro Ventosa, asociado a la antigua Bergidum, que dio nombre al Bierzo.',
          ca: 'El turó pla que tens a l’esquerra és Castro Ventosa, associat a l’antiga Bergidum, que va donar nom al Bierzo.',
        },
      },
    ],
  },
  {
    id: 'o-cebreiro',
    name: { en: 'O Cebreiro', es: 'O Cebreiro', ca: 'O Cebreiro' },
    lengthM: 27800,
    story: {
      en: 'The last great climb ends at 1,300 metres, in Galicia, and often above the clouds. Round stone pallozas crouch under thatch beside a church founded in the 9th century. Its priest, Elías Valiña, is buried there. In the 1980s he set out with tins of road paint and marked the way with the yellow arrows you have followed since the Pyrenees.',
      es: 'La última gran subida termina a 1300 metros, en Galicia y a menudo sobre las nubes. Las pallozas, redondas y con techo de paja, se agrupan junto a una iglesia fundada en el siglo IX. Allí está enterrado su párroco, Elías Valiña. En los años ochenta salió con botes de pintura de carretera y trazó las flechas amarillas que sigues desde los Pirineos.',
      ca: 'L’última gran pujada s’acaba a 1.300 metres, a Galícia i sovint per sobre dels núvols. Les pallozas, rodones i amb teulada de palla, s’apleguen vora una església fundada al segle IX. Hi està enterrat el seu rector, Elías Valiña. Als anys vuitanta va sortir amb pots de pintura de carretera i va traçar les fletxes grogues que segueixes des dels Pirineus.',
    },
    sights: [
      {
        id: 'pereje',
        offsetM: 5100,
        name: { en: 'Pereje', es: 'Pereje', ca: 'Pereje' },
        text: {
          en: 'One street of slate-roofed houses, deep in the narrow valley of the Valcarce.',
          es: 'Una calle de casas con tejado de pizarra, en lo hondo del estrecho valle del Valcarce.',
          ca: 'Un carrer de cases amb teulada de pissarra, al fons de l’estreta vall del Valcarce.',
        },
      },
      {
        id: 'trabadelo',
        offsetM: 9600,
        name: { en: 'Trabadelo', es: 'Trabadelo', ca: 'Trabadelo' },
        text: {
          en: 'Old chestnut trees shade the lane into the village, and sawn timber dries in stacks beside it.',
          es: 'Viejos castaños dan sombra a la entrada del pueblo, donde la madera aserrada se seca en pilas.',
          ca: 'Uns castanyers vells fan ombra a l’entrada del poble, on la fusta serrada s’asseca en piles.',
        },
      },
      {
        id: 'vega-de-valcarce',
        offsetM: 16300,
        name: { en: 'Vega de Valcarce', es: 'Vega de Valcarce', ca: 'Vega de Valcarce' },
        text: {
          en: 'The ruined castle of Sarracín watches the valley from a wooded spur.',
          es: 'El castillo de Sarracín, en ruinas, vigila el valle desde un espolón arbolado.',
          ca: 'El castell de Sarracín, en ruïnes, vigila la vall des d’un esperó boscós.',
        },
      },
      {
        id: 'las-herrerias',
        offsetM: 19700,
        name: { en: 'Las Herrerías', es: 'Las Herrerías', ca: 'Las Herrerías' },
        text: {
          en: 'Water once drove iron forges in these meadows. Here the valley floor ends and the climb begins.',
          es: 'En estos prados, el agua movía los mazos de las herrerías. Aquí se acaba el llano y empieza la subida.',
          ca: 'En aquests prats, l’aigua movia els malls de les fargues. Aquí s’acaba el pla i comença la pujada.',
        },
      },
      {
        id: 'la-faba',
        offsetM: 23100,
        name: { en: 'La Faba', es: 'La Faba', ca: 'La Faba' },
        text: {
          en: 'A steep, stony lane under chestnuts brings you up to the hamlet. Above it, the trees give way to open mountain.',
          es: 'Una cuesta de piedra bajo los castaños te sube a la aldea. Más arriba, los árboles dejan paso al monte abierto.',
          ca: 'Una costa pedregosa sota els castanyers et puja al llogaret. Més amunt, els arbres donen pas a la muntanya oberta.',
        },
      },
    ],
  },
  {
    id: 'triacastela',
    name: { en: 'Triacastela', es: 'Triacastela', ca: 'Triacastela' },
    lengthM: 20600,
    story: {
      en: 'You come down through cattle pastures into a deep green valley. Triacastela means three castles. None survives, but all three are carved on the church tower. Medieval pilgrims each picked up a piece of limestone here and carried it for days, to the kilns that made mortar for the cathedral. In that way, they helped to build the place they were walking to.',
      es: 'Bajas entre prados de vacas hasta un valle hondo y verde. De los tres castillos que dan nombre a Triacastela no queda ninguno, pero los tres están tallados en la torre de la iglesia. Los peregrinos medievales recogían aquí una piedra caliza y la cargaban durante días hasta los hornos de cal de la catedral. Así ayudaban a construir el lugar al que iban.',
      ca: 'Baixes entre prats de vaques fins a una vall fonda i verda. Dels tres castells que donen nom a Triacastela no en queda cap, però tots tres estan esculpits al campanar. Els pelegrins medievals hi recollien una pedra calcària i la carregaven durant dies fins als forns de calç de la catedral. Així ajudaven a construir el lloc on anaven.',
    },
    sights: [
      {
        id: 'alto-de-san-roque',
        offsetM: 4000,
        name: { en: 'Alto de San Roque', es: 'Alto de San Roque', ca: 'Alto de San Roque' },
        text: {
          en: 'A giant bronze pilgrim holds on to his hat and leans into the wind.',
          es: 'Un enorme peregrino de bronce se sujeta el sombrero y avanza contra el viento.',
          ca: 'Un enorme pelegrí de bronze s’aguanta el barret i avança contra el vent.',
        },
      },
      {
        id: 'alto-do-poio',
        offsetM: 8300,
        name: { en: 'Alto do Poio', es: 'Alto do Poio', ca: 'Alto do Poio' },
        text: {
          en: 'A last sharp ramp reaches 1,335 metres, the highest point of the way in Galicia.',
          es: 'Un último repecho alcanza los 1335 metros, el punto más alto del Camino en Galicia.',
          ca: 'Una última rampa arriba als 1.335 metres, el punt més alt del Camí a Galícia.',
        },
      },
      {
        id: 'o-biduedo',
        offsetM: 14100,
        name: { en: 'O Biduedo', es: 'O Biduedo', ca: 'O Biduedo' },
        text: {
          en: 'The hamlet is named for its birches. Past the tiny chapel of San Pedro, the long descent begins.',
          es: 'La aldea toma el nombre de los abedules. Tras la diminuta capilla de San Pedro empieza el largo descenso.',
          ca: 'El llogaret pren el nom dels bedolls. Passada la capelleta de San Pedro comença la llarga baixada.',
        },
      },
      {
        id: 'ramil',
        offsetM: 19800,
        name: { en: 'Ramil chestnut', es: 'Castaño de Ramil', ca: 'Castanyer de Ramil' },
        text: {
          en: 'A huge, knotted chestnut leans over the lane. It is said to be about eight hundred years old.',
          es: 'Un castaño enorme y nudoso se inclina sobre el camino. Le calculan unos ochocientos años.',
          ca: 'Un castanyer enorme i nuós s’inclina sobre el camí. Diuen que té uns vuit-cents anys.',
        },
      },
    ],
  },
  {
    id: 'sarria',
    name: { en: 'Sarria', es: 'Sarria', ca: 'Sarria' },
    lengthM: 17800,
    story: {
      en: 'A flight of steps leads to the Rúa Maior, and the street climbs on towards the one remaining tower of the castle. Alfonso IX, who founded the town, died here in 1230 on his way to Santiago. Many people begin in Sarria, so the path will be busier now, and their boots very clean. Five stages remain.',
      es: 'Una escalinata lleva a la Rúa Maior, y la calle sigue subiendo hacia la única torre que queda del castillo. Alfonso IX, fundador de la villa, murió aquí en 1230, camino de Santiago. Mucha gente empieza en Sarria, así que desde ahora habrá más compañía y botas muy limpias. Te quedan cinco etapas.',
      ca: 'Una escalinata mena a la Rúa Maior, i el carrer continua pujant cap a l’única torre que queda del castell. Alfons IX, fundador de la vila, hi va morir el 1230, de camí cap a Santiago. Molta gent comença a Sarria, de manera que a partir d’ara hi haurà més companyia i botes molt netes. Et queden cinc etapes.',
    },
    sights: [
      {
        id: 'fonte-dos-lameiros',
        offsetM: 3000,
        name: { en: 'Fonte dos Lameiros', es: 'Fonte dos Lameiros', ca: 'Fonte dos Lameiros' },
        text: {
          en: 'On the climb to San Xil, a spring runs into a pool beneath a giant scallop shell.',
          es: 'En la subida a San Xil, una fuente mana al pie de una concha de vieira gigante.',
          ca: 'A la pujada de San Xil, una font raja al peu d’una petxina gegant.',
        },
      },
      {
        id: 'riocabo',
        offsetM: 5400,
        name: { en: 'Alto de Riocabo', es: 'Alto de Riocabo', ca: 'Alto de Riocabo' },
        text: {
          en: 'The valley of Sarria comes into view. You start down towards it through a tunnel of chestnut, oak and birch.',
          es: 'Aparece la vega de Sarria. Empiezas a bajar hacia ella por un túnel de castaños, robles y abedules.',
          ca: 'Apareix la plana de Sarria. Comences a baixar-hi per un túnel de castanyers, roures i bedolls.',
        },
      },
      {
        id: 'aguiada',
        offsetM: 13300,
        name: { en: 'Aguiada', es: 'Aguiada', ca: 'Aguiada' },
        text: {
          en: 'Pilgrims who took the longer way, by the great Benedictine monastery of Samos, rejoin you here.',
          es: 'Aquí se reincorporan quienes dieron el rodeo por el gran monasterio benedictino de Samos.',
          ca: 'Aquí es reincorporen els qui han fet marrada pel gran monestir benedictí de Samos.',
        },
      },
    ],
  },
];
