import type { StageContent } from '@/domain/journey';

/** Carrión de los Condes to León. */
export const westMesetaStages: StageContent[] = [
  {
    id: 'terradillos',
    name: { en: 'Terradillos', es: 'Terradillos', ca: 'Terradillos' },
    lengthM: 26300,
    story: {
      en: 'Stone is scarce here, so Terradillos de los Templarios is made of brick and adobe, with straw glinting in the walls. The land once belonged to the Knights Templar. Local legend says that they owned the hen that laid the golden eggs, and buried her on a nearby hill. You are now about halfway to Santiago.',
      es: 'Aquí escasea la piedra, y Terradillos de los Templarios está hecho de ladrillo y adobe, con briznas de paja que brillan en las paredes. Estas tierras fueron de la orden del Temple. Dice la leyenda que los caballeros tenían la gallina de los huevos de oro y la enterraron en el alto de Torbosillo. Estás más o menos a mitad de camino.',
      ca: 'Aquí la pedra escasseja, i Terradillos de los Templarios està fet de maó i de tova, amb brins de palla que brillen a les parets. Aquestes terres van ser de l’orde del Temple. La llegenda diu que els cavallers tenien la gallina dels ous d’or i la van enterrar en un turó proper. Ets més o menys a mig camí.',
    },
    sights: [
      {
        id: 'benevivere',
        offsetM: 4900,
        name: { en: 'Benevívere', es: 'Benevívere', ca: 'Benevívere' },
        text: {
          en: 'Only fragments remain of the abbey of “good living”. Just beyond, you step onto the Roman road from Bordeaux to Astorga.',
          es: 'De la abadía del «buen vivir» solo quedan restos. Poco después pisas la calzada romana de Burdeos a Astorga.',
          ca: 'De l’abadia del «bon viure» només en queden restes. Poc després trepitges la via romana de Bordeus a Astorga.',
        },
      },
      {
        id: 'canada-real',
        offsetM: 12400,
        name: { en: 'Cañada Real Leonesa', es: 'Cañada Real Leonesa', ca: 'Cañada Real Leonesa' },
        text: {
          en: 'A stone marks the drove road on which flocks walked between the mountains of León and winter grass in Extremadura.',
          es: 'Una piedra señala la cañada por la que los rebaños iban de los montes de León a los pastos de invierno de Extremadura.',
          ca: 'Una pedra marca la carrerada per on els ramats anaven de les muntanyes de Lleó a les pastures d’hivern d’Extremadura.',
        },
      },
      {
        id: 'calzadilla',
        offsetM: 17200,
        name: {
          en: 'Calzadilla de la Cueza',
          es: 'Calzadilla de la Cueza',
          ca: 'Calzadilla de la Cueza',
        },
        text: {
          en: 'The cemetery tower shows first. The village, the first since Carrión, stays hidden in a dip until you are upon it.',
          es: 'Primero asoma la torre del cementerio. El pueblo, el primero desde Carrión, se oculta en una hondonada hasta el final.',
          ca: 'Primer es veu la torre del cementiri. El poble, el primer des de Carrión, s’amaga en un clot fins al final.',
        },
      },
      {
        id: 'ledigos',
        offsetM: 23400,
        name: { en: 'Ledigos', es: 'Ledigos', ca: 'Ledigos' },
        text: {
          en: 'Earthen dovecotes stand among the fields. Their pigeons gave meat for the table and manure for the land.',
          es: 'Entre los campos se ven palomares de barro. Daban pichones para la mesa y abono para la tierra.',
          ca: 'Entre els camps es veuen colomars de fang. Donaven colomins per a la taula i adob per a la terra.',
        },
      },
    ],
  },
  {
    id: 'bercianos',
    name: { en: 'Bercianos', es: 'Bercianos', ca: 'Bercianos' },
    lengthM: 23200,
    story: {
      en: 'A single line of plane trees, planted to shade pilgrims, has led you here. Bercianos del Real Camino is named for settlers who came from El Bierzo, a region still many days ahead. Ducks and moorhens live in the reedy ponds around it. With nothing on the horizon to hide the sun, people walk out after supper to watch it set.',
      es: 'Una hilera de plátanos, plantada para dar sombra a los peregrinos, te ha traído hasta aquí. Bercianos del Real Camino debe su nombre a pobladores llegados del Bierzo, que aún te queda a muchas jornadas. En sus lagunas de juncos viven patos y pollas de agua. Como nada tapa el horizonte, la gente sale después de cenar a ver ponerse el sol.',
      ca: 'Una filera de plàtans, plantada per fer ombra als pelegrins, t’ha dut fins aquí. Bercianos del Real Camino deu el nom a pobladors vinguts del Bierzo, que encara et queda a moltes jornades. A les basses de joncs hi viuen ànecs i polles d’aigua. Com que res no tapa l’horitzó, havent sopat la gent surt a veure la posta.',
    },
    sights: [
      {
        id: 'moratinos',
        offsetM: 3400,
        name: { en: 'Moratinos', es: 'Moratinos', ca: 'Moratinos' },
        text: {
          en: 'The hillock with little doors and chimneys is full of family wine cellars.',
          es: 'Ese montículo con puertecitas y chimeneas está lleno de bodegas familiares.',
          ca: 'Aquell turonet amb portetes i xemeneies és ple de cellers familiars.',
        },
      },
      {
        id: 'virgen-del-puente',
        offsetM: 10300,
        name: { en: 'Virgen del Puente', es: 'Virgen del Puente', ca: 'Virgen del Puente' },
        text: {
          en: 'A brick chapel stands by a small bridge. Two stone figures nearby claim the midpoint of the Camino in Spain.',
          es: 'Una ermita de ladrillo junto a un puentecillo. Al lado, dos figuras de piedra señalan el centro del Camino en España.',
          ca: 'Una ermita de maó vora un pontet. Al costat, dues figures de pedra marquen el centre del Camí a Espanya.',
        },
      },
      {
        id: 'sahagun',
        offsetM: 12900,
        name: { en: 'Sahagún', es: 'Sahagún', ca: 'Sahagún' },
        text: {
          en: 'Its abbey was once called the Spanish Cluny. The arcaded brick towers of San Tirso and San Lorenzo have outlasted it.',
          es: 'A su abadía la llamaron el Cluny español. Le han sobrevivido las torres de ladrillo de San Tirso y San Lorenzo.',
          ca: 'De la seva abadia en deien el Cluny hispànic. Li han sobreviscut els campanars de maó de San Tirso i San Lorenzo.',
        },
      },
      {
        id: 'calzada-del-coto',
        offsetM: 17600,
        name: { en: 'Calzada del Coto', es: 'Calzada del Coto', ca: 'Calzada del Coto' },
        text: {
          en: 'The way divides. One branch takes a lonely Roman road, and yours follows the trees.',
          es: 'El camino se bifurca. Un ramal toma una solitaria calzada romana, y el tuyo sigue los árboles.',
          ca: 'El camí es bifurca. Un ramal agafa una via romana solitària, i el teu segueix els arbres.',
        },
      },
    ],
  },
  {
    id: 'mansilla',
    name: { en: 'Mansilla', es: 'Mansilla', ca: 'Mansilla' },
    lengthM: 26300,
    story: {
      en: 'You enter Mansilla de las Mulas through a gap in medieval walls, built of lime and round stones from the river Esla. The name recalls the livestock fairs that filled its squares with mules. By the gate, three stone pilgrims have slumped on the steps of a cross, looking much as anyone does after the Meseta.',
      es: 'Entras en Mansilla de las Mulas por un hueco de la muralla medieval, hecha de cal y cantos rodados del Esla. El nombre recuerda las ferias de ganado que llenaban sus plazas. Junto a la puerta, tres peregrinos de piedra se han dejado caer en las gradas de un crucero, con la cara que se le queda a cualquiera después de la Meseta.',
      ca: 'Entres a Mansilla de las Mulas per una obertura de la muralla medieval, feta de calç i còdols de l’Esla. El nom recorda les fires de bestiar que n’omplien les places. Vora el portal, tres pelegrins de pedra s’han deixat caure als graons d’una creu, amb la cara que fa qualsevol després de la Meseta.',
    },
    sights: [
      {
        id: 'el-burgo-ranero',
        offsetM: 7400,
        name: { en: 'El Burgo Ranero', es: 'El Burgo Ranero', ca: 'El Burgo Ranero' },
        text: {
          en: 'Adobe houses give way to a pond called La Manzana, loud with frogs on spring evenings.',
          es: 'Tras las casas de adobe está la laguna de la Manzana, llena de ranas que croan en las tardes de primavera.',
          ca: 'Passades les cases de tova hi ha la bassa de La Manzana, plena de granotes que rauquen els vespres de primavera.',
        },
      },
      {
        id: 'villamarco',
        offsetM: 15300,
        name: {
          en: 'Villamarco turning',
          es: 'Desvío de Villamarco',
          ca: 'Trencall de Villamarco',
        },
        text: {
          en: 'The village stays off to the left. On clear days, the Cantabrian Mountains line the northern sky.',
          es: 'El pueblo queda a la izquierda. En días claros, la cordillera Cantábrica se dibuja al norte.',
          ca: 'El poble queda a l’esquerra. Els dies clars, la serralada Cantàbrica es dibuixa al nord.',
        },
      },
      {
        id: 'reliegos',
        offsetM: 20400,
        name: { en: 'Reliegos', es: 'Reliegos', ca: 'Reliegos' },
        text: {
          en: 'Wine cellars are dug into the slope at the entrance. In 1947, a meteorite landed in the main street.',
          es: 'A la entrada hay bodegas excavadas en la ladera. En 1947 cayó un meteorito en plena calle Real.',
          ca: 'A l’entrada hi ha cellers excavats al pendent. El 1947 va caure un meteorit al mig del carrer principal.',
        },
      },
    ],
  },
  {
    id: 'leon',
    name: { en: 'León', es: 'León', ca: 'Lleó' },
    lengthM: 18500,
    story: {
      en: 'León began as the camp of a Roman legion and became the capital of a kingdom. Its Gothic cathedral seems more glass than stone. Go in and wait for your eyes to adjust, while red, blue and gold move slowly across the floor. A few streets away, at San Isidoro, a painted Romanesque calendar shows each month’s work in the fields.',
      es: 'León nació como campamento de una legión romana y llegó a ser capital de un reino. Su catedral gótica parece más de vidrio que de piedra. Entra y deja que se te acostumbren los ojos, mientras el rojo, el azul y el oro avanzan despacio por el suelo. A pocas calles, en San Isidoro, un calendario románico pinta las labores de cada mes.',
      ca: 'Lleó va néixer com a campament d’una legió romana i va arribar a ser capital d’un regne. La catedral gòtica sembla més de vidre que de pedra. Entra-hi i deixa que els ulls s’hi avesin, mentre el vermell, el blau i l’or avancen lentament per terra. A pocs carrers, a San Isidoro, un calendari romànic pinta les feines de cada mes.',
    },
    sights: [
      {
        id: 'puente-villarente',
        offsetM: 6000,
        name: { en: 'Puente Villarente', es: 'Puente Villarente', ca: 'Puente Villarente' },
        text: {
          en: 'A long, crooked bridge crosses the Porma. The hospital here is said to have kept a donkey to carry sick pilgrims to León.',
          es: 'Un puente largo y torcido cruza el Porma. Cuentan que su hospital tenía una burra para llevar a León a los peregrinos enfermos.',
          ca: 'Un pont llarg i tort travessa el Porma. Diuen que l’hospital tenia una somera per dur a Lleó els pelegrins malalts.',
        },
      },
      {
        id: 'alto-del-portillo',
        offsetM: 13500,
        name: { en: 'Alto del Portillo', es: 'Alto del Portillo', ca: 'Alto del Portillo' },
        text: {
          en: 'From this low pass you see the city at last, with the pale cathedral towers standing above it.',
          es: 'Desde este alto ves por fin la ciudad, con las torres claras de la catedral por encima de los tejados.',
          ca: 'Des d’aquest collet veus per fi la ciutat, amb les torres clares de la catedral per damunt de les teulades.',
        },
      },
      {
        id: 'puente-castro',
        offsetM: 16000,
        name: { en: 'Puente Castro', es: 'Puente Castro', ca: 'Puente Castro' },
        text: {
          en: 'León’s early Jewish community lived on the hill above this crossing of the river Torío.',
          es: 'En el cerro que domina este paso del Torío vivió la primera comunidad judía de León.',
          ca: 'Al turó que domina aquest pas del Torío hi va viure la primera comunitat jueva de Lleó.',
        },
      },
    ],
  },
];
