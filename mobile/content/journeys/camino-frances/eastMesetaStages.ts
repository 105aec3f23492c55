import type { StageContent } from '@/domain/journey';

/** Burgos to Carrión de los Condes. */
export const eastMesetaStages: StageContent[] = [
  {
    id: 'hornillos',
    name: { en: 'Hornillos', es: 'Hornillos', ca: 'Hornillos' },
    lengthM: 20300,
    story: {
      en: 'This is the Meseta: wheat, larks and a great deal of sky. Hornillos del Camino lies in a fold of it, a single street running east to west, because the road came first. A cockerel tops the fountain by the church. Villagers say that Napoleon’s soldiers hid stolen poultry in their drums, until one bird crowed.',
      es: 'Esto es la Meseta: trigo, alondras y muchísimo cielo. Hornillos del Camino cabe en uno de sus pliegues, una sola calle de este a oeste, porque primero fue el camino. Un gallo remata la fuente, junto a la iglesia. Cuentan que unos soldados de Napoleón escondieron en sus tambores las aves robadas, hasta que una cantó.',
      ca: 'Això és la Meseta: blat, aloses i moltíssim cel. Hornillos del Camino cap en un dels seus plecs, un sol carrer de llevant a ponent, perquè primer hi va haver el camí. Un gall corona la font, al costat de l’església. Expliquen que uns soldats de Napoleó van amagar l’aviram robada dins els tambors, fins que un gall va cantar.',
    },
    sights: [
      {
        id: 'hospital-del-rey',
        offsetM: 2500,
        name: { en: 'Hospital del Rey', es: 'Hospital del Rey', ca: 'Hospital del Rey' },
        text: {
          en: 'Alfonso VIII founded this great pilgrim hospital. University students now use its carved gateway.',
          es: 'Alfonso VIII fundó este gran hospital de peregrinos. Hoy cruzan su portada labrada los estudiantes de la universidad.',
          ca: 'Alfons VIII va fundar aquest gran hospital de pelegrins. Avui són els universitaris els qui en travessen el portal esculpit.',
        },
      },
      {
        id: 'puente-del-arzobispo',
        offsetM: 8900,
        name: {
          en: 'Puente del Arzobispo',
          es: 'Puente del Arzobispo',
          ca: 'Puente del Arzobispo',
        },
        text: {
          en: 'You cross the Arlanzón among poplars and leave the river of Burgos behind. Tardajos, a village on a Roman road, is next.',
          es: 'Cruzas el Arlanzón entre chopos y dejas atrás el río de Burgos. Después viene Tardajos, nacido junto a una calzada romana.',
          ca: 'Travesses l’Arlanzón entre pollancres i deixes enrere el riu de Burgos. Després ve Tardajos, nascut vora una via romana.',
        },
      },
      {
        id: 'rabe',
        offsetM: 12700,
        name: {
          en: 'Rabé de las Calzadas',
          es: 'Rabé de las Calzadas',
          ca: 'Rabé de las Calzadas',
        },
        text: {
          en: 'Past the fountain and a small chapel, the track starts up towards the first of the high, bare plateaus.',
          es: 'Pasadas la fuente y una pequeña ermita, la pista empieza a subir al primer páramo.',
          ca: 'Passades la font i una petita ermita, la pista comença a pujar cap al primer altiplà.',
        },
      },
      {
        id: 'matamulos',
        offsetM: 18000,
        name: { en: 'Cuesta de Matamulos', es: 'Cuesta de Matamulos', ca: 'Cuesta de Matamulos' },
        text: {
          en: 'The plateau ends in a slope called the mule-killer. From its lip you see the whole white track to Hornillos.',
          es: 'El páramo acaba en una cuesta que hace honor a su nombre. Desde el borde ves toda la pista blanca hasta Hornillos.',
          ca: 'L’altiplà s’acaba en una costa amb fama de matar mules. Des del caire veus tota la pista blanca fins a Hornillos.',
        },
      },
    ],
  },
  {
    id: 'castrojeriz',
    name: { en: 'Castrojeriz', es: 'Castrojeriz', ca: 'Castrojeriz' },
    lengthM: 19900,
    story: {
      en: 'You have had the ruined castle in view for the last hour, alone on its bare hill. Castrojeriz curls around the foot of it, along one of the longest streets on the Camino. The first church is Santa María del Manzano, Our Lady of the Apple Tree, whose miracles King Alfonso the Wise set to music in the 13th century.',
      es: 'Llevas una hora viendo el castillo en ruinas, solo en su cerro pelado. Castrojeriz se curva a sus pies, siguiendo una de las calles más largas del Camino. La primera iglesia que encuentras es Santa María del Manzano, cuyos milagros cantó Alfonso X el Sabio en sus cantigas, allá por el siglo XIII.',
      ca: 'Fa una hora que veus el castell en ruïnes, tot sol dalt del turó pelat. Castrojeriz es corba als seus peus, resseguint un dels carrers més llargs del Camí. La primera església que trobes és Santa María del Manzano, la Mare de Déu de la Pomera, els miracles de la qual va cantar Alfons el Savi al segle XIII.',
    },
    sights: [
      {
        id: 'san-bol',
        offsetM: 5700,
        name: { en: 'San Bol', es: 'San Bol', ca: 'San Bol' },
        text: {
          en: 'A small domed refuge stands by a grove of poplars. Its cold spring is said to cure sore feet.',
          es: 'Un pequeño refugio con cúpula, junto a una chopera. Dicen que su fuente helada cura los pies doloridos.',
          ca: 'Un petit refugi amb cúpula, vora una pollancreda. Diuen que la seva font gelada cura el mal de peus.',
        },
      },
      {
        id: 'hontanas',
        offsetM: 10500,
        name: { en: 'Hontanas', es: 'Hontanas', ca: 'Hontanas' },
        text: {
          en: 'Named for its springs, the village hides in a hollow. You see nothing until the church tower rises at your feet.',
          es: 'El pueblo, que debe el nombre a sus fuentes, se esconde en una hondonada. No ves nada hasta que la torre asoma a tus pies.',
          ca: 'El poble, que deu el nom a les seves fonts, s’amaga en una fondalada. No veus res fins que el campanar et surt als peus.',
        },
      },
      {
        id: 'san-anton',
        offsetM: 16100,
        name: { en: 'San Antón', es: 'San Antón', ca: 'San Antón' },
        text: {
          en: 'The road runs under the Gothic arches of a ruined convent. In the wall are niches where bread was left for latecomers.',
          es: 'La carretera pasa bajo los arcos góticos de un convento en ruinas. En el muro quedan las alacenas donde se dejaba pan a los rezagados.',
          ca: 'La carretera passa sota els arcs gòtics d’un convent en ruïnes. Al mur hi ha les fornícules on es deixava pa per als qui feien tard.',
        },
      },
    ],
  },
  {
    id: 'fromista',
    name: { en: 'Frómista', es: 'Frómista', ca: 'Frómista' },
    lengthM: 24700,
    story: {
      en: 'You cross the Canal de Castilla above a staircase of four oval locks, built to carry this plain’s wheat towards the sea. In town stands San Martín, a church of the 11th century in honey-coloured stone, with two round turrets. Walk slowly around it. More than three hundred carved animals, plants and people look down from under the eaves.',
      es: 'Cruzas el Canal de Castilla sobre una escalera de cuatro esclusas ovaladas, hecha para llevar el trigo de esta llanura hacia el mar. En el pueblo espera San Martín, una iglesia del siglo XI de piedra color miel, con dos torrecillas redondas. Rodéala despacio. Más de trescientos canecillos con animales, plantas y personas te miran desde el alero.',
      ca: 'Travesses el Canal de Castella per sobre d’una escala de quatre rescloses ovalades, feta per dur el blat d’aquesta plana cap al mar. Al poble t’espera San Martín, una església del segle XI de pedra color de mel, amb dues torretes rodones. Volta-la a poc a poc. Més de tres-centes mènsules amb animals, plantes i persones et miren des del ràfec.',
    },
    sights: [
      {
        id: 'mostelares',
        offsetM: 3600,
        name: { en: 'Alto de Mostelares', es: 'Alto de Mostelares', ca: 'Alto de Mostelares' },
        text: {
          en: 'A short, hard climb leads to a table-flat summit. From the far edge, the Tierra de Campos spreads to the horizon.',
          es: 'Una subida corta y dura lleva a una cima lisa como una mesa. Desde el otro borde, Tierra de Campos llega hasta el horizonte.',
          ca: 'Una pujada curta i dura mena a un cim pla com una taula. Des de l’altre caire, Tierra de Campos arriba fins a l’horitzó.',
        },
      },
      {
        id: 'puente-fitero',
        offsetM: 9200,
        name: { en: 'Puente Fitero', es: 'Puente Fitero', ca: 'Puente Fitero' },
        text: {
          en: 'An Italian confraternity lodges pilgrims in the chapel of San Nicolás. The long bridge beside it crosses the Pisuerga into Palencia.',
          es: 'Una cofradía italiana acoge peregrinos en la ermita de San Nicolás. Al lado, un largo puente cruza el Pisuerga hacia Palencia.',
          ca: 'Una confraria italiana acull pelegrins a l’ermita de San Nicolás. Al costat, un llarg pont travessa el Pisuerga cap a Palència.',
        },
      },
      {
        id: 'canal-del-pisuerga',
        offsetM: 13000,
        name: { en: 'Canal del Pisuerga', es: 'Canal del Pisuerga', ca: 'Canal del Pisuerga' },
        text: {
          en: 'Beyond Itero de la Vega you cross an irrigation canal. After it, there is little but grain and sky.',
          es: 'Pasado Itero de la Vega cruzas un canal de riego. Después hay poco más que cereal y cielo.',
          ca: 'Passat Itero de la Vega travesses un canal de reg. Després hi ha poca cosa més que cereal i cel.',
        },
      },
      {
        id: 'boadilla',
        offsetM: 19000,
        name: { en: 'Boadilla del Camino', es: 'Boadilla del Camino', ca: 'Boadilla del Camino' },
        text: {
          en: 'A tall Gothic column, carved with scallops, proclaimed the village’s right to hold its own court.',
          es: 'Un alto rollo gótico, labrado con conchas, proclamaba el derecho de la villa a impartir su propia justicia.',
          ca: 'Una alta columna gòtica, esculpida amb petxines, proclamava el dret de la vila a impartir la seva justícia.',
        },
      },
    ],
  },
  {
    id: 'carrion',
    name: { en: 'Carrión', es: 'Carrión', ca: 'Carrión' },
    lengthM: 18800,
    story: {
      en: 'Carrión de los Condes was one of the great towns of the medieval way. On the front of the church of Santiago, a Romanesque arch shows townspeople at work: smiths, a cobbler, musicians, a dancer bending backwards. Across the river, among poplars, is the monastery of San Zoilo. Buy bread here, for the emptiest stretch of the Camino comes next.',
      es: 'Carrión de los Condes fue una de las grandes villas del Camino medieval. En la fachada de Santiago, un arco románico muestra a los vecinos en sus oficios: herreros, un zapatero, músicos, una bailarina que se dobla hacia atrás. Al otro lado del río, entre chopos, está San Zoilo. Compra pan, porque ahora viene el tramo más vacío del Camino.',
      ca: 'Carrión de los Condes va ser una de les grans viles del Camí medieval. A la façana de Santiago, un arc romànic mostra els veïns fent el seu ofici: ferrers, un sabater, músics, una ballarina que es vincla enrere. Passat el riu, entre pollancres, hi ha San Zoilo. Compra pa, que ara ve el tram més buit del Camí.',
    },
    sights: [
      {
        id: 'poblacion',
        offsetM: 3400,
        name: { en: 'Población de Campos', es: 'Población de Campos', ca: 'Población de Campos' },
        text: {
          en: 'The little 13th-century chapel of San Miguel stands in a grove at the edge of the village.',
          es: 'La pequeña ermita de San Miguel, del siglo XIII, se alza en una arboleda a la entrada del pueblo.',
          ca: 'La petita ermita de San Miguel, del segle XIII, s’alça en una arbreda a l’entrada del poble.',
        },
      },
      {
        id: 'villarmentero',
        offsetM: 9100,
        name: {
          en: 'Villarmentero de Campos',
          es: 'Villarmentero de Campos',
          ca: 'Villarmentero de Campos',
        },
        text: {
          en: 'The modest church of San Martín hides a Mudéjar wooden ceiling. A few pines offer rare shade.',
          es: 'La modesta iglesia de San Martín esconde un artesonado mudéjar. Unos pocos pinos dan una sombra que aquí escasea.',
          ca: 'La modesta església de San Martín amaga un enteixinat mudèjar. Uns quants pins fan una ombra que aquí va escassa.',
        },
      },
      {
        id: 'villalcazar',
        offsetM: 13200,
        name: {
          en: 'Villalcázar de Sirga',
          es: 'Villalcázar de Sirga',
          ca: 'Villalcázar de Sirga',
        },
        text: {
          en: 'A church the size of a cathedral, linked to the Templars, towers over the village. A prince lies inside, in a painted tomb.',
          es: 'Una iglesia con hechuras de catedral, ligada a los templarios, domina el pueblo. Dentro está el sepulcro policromado de un infante.',
          ca: 'Una església gran com una catedral, lligada als templers, domina el poble. A dins hi ha el sepulcre policromat d’un infant.',
        },
      },
    ],
  },
];
