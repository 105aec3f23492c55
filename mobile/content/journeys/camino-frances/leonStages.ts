import type { StageContent } from '@/domain/journey';

/** León to Ponferrada. */
export const leonStages: StageContent[] = [
  {
    id: 'san-martin',
    name: { en: 'San Martín', es: 'San Martín', ca: 'San Martín' },
    lengthM: 24600,
    story: {
      en: 'The city has thinned into the Páramo, a high plain that was dry until canals brought water for maize and sugar beet. San Martín del Camino stretches along the road beneath its water tower. It once kept a hospital for poor pilgrims, and is named for Martin of Tours, the soldier who cut his cloak in two to share it.',
      es: 'La ciudad se ha ido deshaciendo en el Páramo, una llanura alta que fue de secano hasta que los canales trajeron el maíz y la remolacha. San Martín del Camino se estira junto a la carretera, bajo su depósito de agua. Tuvo hospital para peregrinos pobres y lleva el nombre de Martín de Tours, el soldado que partió su capa para compartirla.',
      ca: 'La ciutat s’ha anat desfent en el Páramo, una plana alta que va ser de secà fins que els canals hi van dur el blat de moro i la remolatxa. San Martín del Camino s’allarga vora la carretera, sota el dipòsit d’aigua. Va tenir hospital per a pelegrins pobres i duu el nom de Martí de Tours, el soldat que va partir la capa per compartir-la.',
    },
    sights: [
      {
        id: 'san-marcos',
        offsetM: 2000,
        name: { en: 'San Marcos', es: 'San Marcos', ca: 'San Marcos' },
        text: {
          en: 'Stone scallops cover the church front of this great house of the Order of Santiago, beside the bridge over the Bernesga.',
          es: 'Las conchas de piedra cubren la iglesia de esta gran casa de la orden de Santiago, junto al puente del Bernesga.',
          ca: 'Les petxines de pedra cobreixen l’església d’aquesta gran casa de l’orde de Sant Jaume, vora el pont del Bernesga.',
        },
      },
      {
        id: 'virgen-del-camino',
        offsetM: 7100,
        name: {
          en: 'La Virgen del Camino',
          es: 'La Virgen del Camino',
          ca: 'La Virgen del Camino',
        },
        text: {
          en: 'Thirteen tall bronze figures by Josep Maria Subirachs stand across the front of a modern sanctuary.',
          es: 'Trece altas figuras de bronce de Josep Maria Subirachs recorren la fachada de un santuario moderno.',
          ca: 'Tretze altes figures de bronze de Josep Maria Subirachs ocupen la façana d’un santuari modern.',
        },
      },
      {
        id: 'valverde',
        offsetM: 11400,
        name: {
          en: 'Valverde de la Virgen',
          es: 'Valverde de la Virgen',
          ca: 'Valverde de la Virgen',
        },
        text: {
          en: 'Look up at the church as you pass. Storks have piled their nests on its bell gable.',
          es: 'Mira hacia arriba al pasar junto a la iglesia. Las cigüeñas han apilado sus nidos en la espadaña.',
          ca: 'Mira amunt quan passis per l’església. Les cigonyes han apilat els nius a l’espadanya.',
        },
      },
      {
        id: 'la-matanza',
        offsetM: 19000,
        name: {
          en: 'Battlefield of Villadangos',
          es: 'Campo de batalla de Villadangos',
          ca: 'Camp de batalla de Villadangos',
        },
        text: {
          en: 'On this plain in 1111, Queen Urraca’s supporters fought the army of her own husband, the king of Aragon.',
          es: 'En esta llanura, en 1111, los partidarios de la reina Urraca se enfrentaron a su marido, el rey de Aragón.',
          ca: 'En aquesta plana, el 1111, els partidaris de la reina Urraca es van enfrontar al seu marit, el rei d’Aragó.',
        },
      },
    ],
  },
  {
    id: 'astorga',
    name: { en: 'Astorga', es: 'Astorga', ca: 'Astorga' },
    lengthM: 23700,
    story: {
      en: 'Astorga stands on a ridge, inside walls first raised by the Romans. Its rose-coloured cathedral has an unlikely neighbour, a bishop’s palace of pale granite designed by Gaudí. On the town hall, two figures in the dress of the Maragato muleteers strike the hours. The shop windows are full of chocolate, and to the west the mountains are close.',
      es: 'Astorga se alza en un cerro, dentro de unas murallas que empezaron los romanos. Su catedral rosada tiene un vecino inesperado: un palacio episcopal de granito claro proyectado por Gaudí. En el ayuntamiento, dos muñecos vestidos de maragatos dan las horas. Los escaparates están llenos de chocolate y mantecadas, y al oeste los montes ya quedan cerca.',
      ca: 'Astorga s’alça dalt d’un turó, dins d’unes muralles que van començar els romans. La catedral rosada té un veí inesperat: un palau episcopal de granit clar projectat per Gaudí. A l’ajuntament, dos autòmats amb el vestit dels traginers maragats toquen les hores. Els aparadors són plens de xocolata, i a ponent les muntanyes ja queden a prop.',
    },
    sights: [
      {
        id: 'orbigo',
        offsetM: 7000,
        name: { en: 'Órbigo bridge', es: 'Puente del Órbigo', ca: 'Pont de l’Órbigo' },
        text: {
          en: 'In 1434, the knight Suero de Quiñones held this very long bridge for a month, jousting with all comers for love.',
          es: 'En 1434, el caballero Suero de Quiñones defendió un mes este larguísimo puente, rompiendo lanzas por amor.',
          ca: 'El 1434, el cavaller Suero de Quiñones va defensar durant un mes aquest pont llarguíssim, trencant llances per amor.',
        },
      },
      {
        id: 'santibanez',
        offsetM: 12200,
        name: {
          en: 'Santibáñez de Valdeiglesias',
          es: 'Santibáñez de Valdeiglesias',
          ca: 'Santibáñez de Valdeiglesias',
        },
        text: {
          en: 'The watered plain ends here. A reddish track climbs into low hills of holm oak.',
          es: 'Aquí termina la vega. Una pista rojiza sube entre lomas de encinas.',
          ca: 'Aquí s’acaba el regadiu. Una pista rogenca puja entre turons d’alzines.',
        },
      },
      {
        id: 'santo-toribio',
        offsetM: 18700,
        name: {
          en: 'Santo Toribio cross',
          es: 'Crucero de Santo Toribio',
          ca: 'Creu de Santo Toribio',
        },
        text: {
          en: 'From this stone cross you see Astorga’s towers, with Monte Teleno behind them.',
          es: 'Desde este crucero se ven las torres de Astorga y, detrás, el Teleno.',
          ca: 'Des d’aquesta creu de pedra es veuen les torres d’Astorga i, al darrere, el Teleno.',
        },
      },
    ],
  },
  {
    id: 'foncebadon',
    name: { en: 'Foncebadón', es: 'Foncebadón', ca: 'Foncebadón' },
    lengthM: 25800,
    story: {
      en: 'Heather and broom have replaced the wheat. At about 1,430 metres on Monte Irago, Foncebadón grew around a refuge kept by the hermit Gaucelmo. By the late 20th century it was almost empty, its slate roofs fallen in. Then the pilgrims returned, and one house after another was rebuilt. Look back at dawn, and the whole plain lies below you.',
      es: 'El brezo y la escoba han sustituido al trigo. A unos 1430 metros, en el monte Irago, Foncebadón creció junto al albergue del ermitaño Gaucelmo. A finales del siglo XX estaba casi vacío, con los tejados de pizarra hundidos. Luego volvieron los peregrinos y las casas se fueron levantando una a una. Mira atrás al amanecer: toda la llanura queda a tus pies.',
      ca: 'El bruc i la ginesta han substituït el blat. A uns 1.430 metres, al mont Irago, Foncebadón va créixer vora l’alberg de l’ermità Gaucelm. A finals del segle XX era gairebé buit, amb les teulades de pissarra esfondrades. Després van tornar els pelegrins i les cases es van refer una a una. Mira enrere a l’alba: tens tota la plana als peus.',
    },
    sights: [
      {
        id: 'murias',
        offsetM: 4700,
        name: {
          en: 'Murias de Rechivaldo',
          es: 'Murias de Rechivaldo',
          ca: 'Murias de Rechivaldo',
        },
        text: {
          en: 'This is the Maragatería, a land of muleteers. The stone houses have doorways wide enough for a loaded cart.',
          es: 'Estás en la Maragatería, tierra de arrieros. Las casas de piedra tienen portones por los que cabía un carro cargado.',
          ca: 'Ets a la Maragatería, terra de traginers. Les cases de pedra tenen portals per on passava un carro carregat.',
        },
      },
      {
        id: 'santa-catalina',
        offsetM: 9200,
        name: {
          en: 'Santa Catalina de Somoza',
          es: 'Santa Catalina de Somoza',
          ca: 'Santa Catalina de Somoza',
        },
        text: {
          en: 'Dry-stone walls lead you towards the bell gable of a village of painted doors.',
          es: 'Los muros de piedra seca te guían hacia la espadaña de un pueblo de puertas pintadas.',
          ca: 'Les parets de pedra seca et guien cap a l’espadanya d’un poble de portes pintades.',
        },
      },
      {
        id: 'el-ganso',
        offsetM: 13300,
        name: { en: 'El Ganso', es: 'El Ganso', ca: 'El Ganso' },
        text: {
          en: 'Houses here were traditionally thatched with rye straw. Oak woods begin beyond the village.',
          es: 'Aquí las casas se techaban con paja de centeno. Pasado el pueblo empiezan los robles.',
          ca: 'Aquí les cases es cobrien amb palla de sègol. Passat el poble comencen els roures.',
        },
      },
      {
        id: 'rabanal',
        offsetM: 20200,
        name: { en: 'Rabanal del Camino', es: 'Rabanal del Camino', ca: 'Rabanal del Camino' },
        text: {
          en: 'Pilgrims have long rested here before the mountain. Benedictine monks sing vespers in the small Romanesque church.',
          es: 'Aquí se ha descansado siempre antes de la montaña. Unos monjes benedictinos cantan vísperas en la pequeña iglesia románica.',
          ca: 'Aquí sempre s’ha reposat abans de la muntanya. Uns monjos benedictins canten vespres a la petita església romànica.',
        },
      },
    ],
  },
  {
    id: 'ponferrada',
    name: { en: 'Ponferrada', es: 'Ponferrada', ca: 'Ponferrada' },
    lengthM: 26800,
    story: {
      en: 'A long descent has brought you into El Bierzo, a mild green basin ringed by mountains. Ponferrada is named for a bridge over the Sil, strengthened with iron for pilgrims in the 11th century. The Templars took charge of the town in 1178. Their castle, enlarged by later lords, still stands over the river, with round towers flanking its gate.',
      es: 'Un largo descenso te ha dejado en El Bierzo, una hoya verde y templada rodeada de montañas. Ponferrada debe su nombre a un puente sobre el Sil, reforzado con hierro para los peregrinos en el siglo XI. Los templarios recibieron la villa en 1178. Su castillo, ampliado por otros señores, sigue dominando el río, con torres redondas a ambos lados de la puerta.',
      ca: 'Una llarga baixada t’ha deixat al Bierzo, una fondalada verda i temperada envoltada de muntanyes. Ponferrada deu el nom a un pont sobre el Sil, reforçat amb ferro per als pelegrins al segle XI. Els templers van rebre la vila el 1178. El seu castell, ampliat per altres senyors, encara domina el riu, amb torres rodones a banda i banda de la porta.',
    },
    sights: [
      {
        id: 'cruz-de-ferro',
        offsetM: 1900,
        name: { en: 'Cruz de Ferro', es: 'Cruz de Ferro', ca: 'Cruz de Ferro' },
        text: {
          en: 'A small iron cross tops a tall pole, on a mound of stones. Pilgrims carry one from home and leave it here.',
          es: 'Una pequeña cruz de hierro remata un alto poste, sobre un montón de piedras. Cada peregrino trae la suya de casa y la deja aquí.',
          ca: 'Una petita creu de ferro corona un pal alt, damunt d’un munt de pedres. Cada pelegrí en porta una de casa i la deixa aquí.',
        },
      },
      {
        id: 'manjarin',
        offsetM: 4200,
        name: { en: 'Manjarín', es: 'Manjarín', ca: 'Manjarín' },
        text: {
          en: 'In this abandoned village, a rough refuge became known for ringing a bell to guide pilgrims through the fog.',
          es: 'En este pueblo abandonado, un humilde refugio se hizo famoso por tocar la campana para guiar a los peregrinos en la niebla.',
          ca: 'En aquest poble abandonat, un refugi humil es va fer famós perquè tocava la campana per guiar els pelegrins entre la boira.',
        },
      },
      {
        id: 'el-acebo',
        offsetM: 11200,
        name: { en: 'El Acebo', es: 'El Acebo', ca: 'El Acebo' },
        text: {
          en: 'Wooden balconies overhang the street. The villagers were excused taxes for marking the snowy road with stakes.',
          es: 'Los corredores de madera vuelan sobre la calle. Sus vecinos estaban exentos de tributos a cambio de señalar con estacas el camino nevado.',
          ca: 'Els balcons de fusta sobresurten damunt el carrer. Els veïns estaven exempts de tributs a canvi de marcar amb estaques el camí nevat.',
        },
      },
      {
        id: 'molinaseca',
        offsetM: 19100,
        name: { en: 'Molinaseca', es: 'Molinaseca', ca: 'Molinaseca' },
        text: {
          en: 'A stone bridge leads into the village. In summer, the river Meruelo is dammed below it for swimming.',
          es: 'Un puente de piedra da entrada al pueblo. En verano represan el Meruelo a sus pies para bañarse.',
          ca: 'Un pont de pedra dona entrada al poble. A l’estiu embassen el Meruelo just a sota per banyar-s’hi.',
        },
      },
      {
        id: 'campo',
        offsetM: 23500,
        name: { en: 'Campo', es: 'Campo', ca: 'Campo' },
        text: {
          en: 'A vaulted fountain, known as the Roman fountain, still holds water beside the village.',
          es: 'Junto al pueblo, una fuente abovedada, que llaman romana, sigue teniendo agua.',
          ca: 'Al costat del poble, una font amb volta, que anomenen romana, encara té aigua.',
        },
      },
    ],
  },
];
