import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'wayllabamba',
    name: { en: 'Wayllabamba', es: 'Wayllabamba', ca: 'Wayllabamba' },
    lengthM: 11000,
    story: {
      en: 'The name means grassy plain in Quechua. This is the last village on the trail: adobe houses, plots of maize and potatoes, donkeys coming home along the stream. At about 3,000 metres the evening cools quickly. The porters, who passed you hours ago, already have the tents up and water heating for coca tea.',
      es: 'El nombre significa llano de hierba en quechua. Es el último pueblo del camino: casas de adobe, chacras de maíz y papa, burros que vuelven por la orilla del arroyo. A unos 3000 metros, al atardecer refresca enseguida. Los porteadores, que te adelantaron hace horas, ya han montado las tiendas y calientan agua para el mate de coca.',
      ca: 'El nom vol dir pla d’herba en quítxua. És l’últim poble del camí: cases de tova, horts de blat de moro i patates, rucs que tornen per la vora del torrent. A uns 3.000 metres, al vespre refresca de seguida. Els portadors, que t’han avançat fa hores, ja han plantat les tendes i escalfen aigua per a la infusió de coca.',
    },
    sights: [
      {
        id: 'urubamba-bridge',
        offsetM: 300,
        name: { en: 'Urubamba bridge', es: 'Puente del Urubamba', ca: 'Pont de l’Urubamba' },
        text: {
          en: 'A footbridge sways over the river that will circle Machu Picchu. Its water ends up in the Amazon.',
          es: 'Una pasarela se mece sobre el río que más abajo rodeará Machu Picchu. Sus aguas acaban en el Amazonas.',
          ca: 'Una passarel·la es gronxa sobre el riu que més avall envoltarà Machu Picchu. L’aigua anirà a parar a l’Amazones.',
        },
      },
      {
        id: 'miskay',
        offsetM: 3000,
        name: { en: 'Miskay', es: 'Miskay', ca: 'Miskay' },
        text: {
          en: 'A few farms stand among prickly pears and agaves. Behind you rises the snow of Verónica, or Waqaywillka in Quechua.',
          es: 'Unas pocas casas asoman entre tunas y magueyes. A tu espalda se alza el nevado Verónica, Waqaywillka en quechua.',
          ca: 'Quatre cases treuen el cap entre figueres de moro i atzavares. Darrere teu s’alça el cim nevat del Verónica, Waqaywillka en quítxua.',
        },
      },
      {
        id: 'llactapata',
        offsetM: 5500,
        name: { en: 'Llactapata', es: 'Llactapata', ca: 'Llactapata' },
        text: {
          en: 'From the bluff you look down on terraces that follow the curve of the river. They grew maize for Machu Picchu.',
          es: 'Desde lo alto ves unos andenes que siguen la curva del río. En ellos se cultivaba maíz para Machu Picchu.',
          ca: 'Des de dalt veus unes feixes que segueixen la corba del riu. S’hi conreava blat de moro per a Machu Picchu.',
        },
      },
      {
        id: 'hatunchaca',
        offsetM: 8500,
        name: { en: 'Hatunchaca', es: 'Hatunchaca', ca: 'Hatunchaca' },
        text: {
          en: 'The name means big bridge. The trail is following the Cusichaca up its valley, in the direction of Salkantay.',
          es: 'El nombre significa puente grande. El camino remonta el valle del Cusichaca, en dirección al Salkantay.',
          ca: 'El nom vol dir pont gran. El camí remunta la vall del Cusichaca, en direcció al Salkantay.',
        },
      },
    ],
  },
  {
    id: 'pacaymayo',
    name: { en: 'Pacaymayo', es: 'Pacaymayo', ca: 'Pacaymayo' },
    lengthM: 12000,
    story: {
      en: 'The highest pass is behind you, and your knees have counted every step down. The tents stand on ledges beside the Pacaymayo, the hidden river, with waterfalls threading the slope above. After dark the Milky Way fills the gap between the ridges. The Incas saw a river there too, and a llama in its dark patches.',
      es: 'El abra más alta queda atrás, y tus rodillas han contado cada escalón de la bajada. Las tiendas ocupan rellanos junto al Pacaymayo, el río escondido, bajo cascadas finas como hilos. De noche, la Vía Láctea llena el hueco entre las crestas. Los incas veían en ella otro río y, en sus manchas oscuras, una llama.',
      ca: 'El coll més alt queda enrere, i els genolls han comptat cada graó de la baixada. Les tendes ocupen replans vora el Pacaymayo, el riu amagat, sota cascades primes com fils. De nit, la Via Làctia omple el buit entre les carenes. Els inques hi veien un altre riu i, a les taques fosques, una llama.',
    },
    sights: [
      {
        id: 'ayapata',
        offsetM: 2500,
        name: { en: 'Ayapata', es: 'Ayapata', ca: 'Ayapata' },
        text: {
          en: 'The steps climb beside a stream into a wood of twisted unca trees, hung with moss.',
          es: 'Los escalones suben junto a un arroyo y entran en un bosque de uncas retorcidas, cargadas de musgo.',
          ca: 'Els graons pugen vora un torrent i entren en un bosc d’unques recargolades, carregades de molsa.',
        },
      },
      {
        id: 'llulluchapampa',
        offsetM: 5800,
        name: { en: 'Llulluchapampa', es: 'Llulluchapampa', ca: 'Llulluchapampa' },
        text: {
          en: 'The trees stop at a high meadow where llamas graze. Above it there is only tough yellow ichu grass.',
          es: 'Los árboles terminan en una pradera donde pastan llamas. Más arriba solo crece el ichu, duro y amarillo.',
          ca: 'Els arbres s’acaben en un prat on pasturen llames. Més amunt només hi creix l’ichu, una herba dura i groga.',
        },
      },
      {
        id: 'warmiwanusca',
        offsetM: 8800,
        name: { en: 'Dead Woman’s Pass', es: 'Abra de Warmiwañusca', ca: 'Coll de Warmiwañusca' },
        text: {
          en: 'At about 4,200 metres, Warmiwañusca is the top of the trail. Seen from below, the ridge looks like a woman lying down.',
          es: 'A unos 4200 metros, el abra de la Mujer Muerta es el techo del camino. Vista desde abajo, la cresta parece una mujer tendida.',
          ca: 'A uns 4.200 metres, el coll de la Dona Morta és el sostre del camí. Vista des de baix, la carena sembla una dona ajaguda.',
        },
      },
    ],
  },
  {
    id: 'winay-wayna',
    name: { en: 'Wiñay Wayna', es: 'Wiñay Wayna', ca: 'Wiñay Wayna' },
    lengthM: 14000,
    story: {
      en: 'Terraces curve down the mountainside like the seats of a theatre, with the Urubamba far below. Between two groups of gabled houses, water still runs from one stone fountain to the next. The place is named after an orchid that grows here and flowers all year: Wiñay Wayna, forever young. Tomorrow starts in the dark.',
      es: 'Los andenes bajan en curva por la ladera, como las gradas de un teatro, con el Urubamba muy al fondo. Entre dos grupos de casas, el agua sigue corriendo de una fuente de piedra a otra. El lugar lleva el nombre de una orquídea que florece aquí todo el año: Wiñay Wayna, siempre joven. Mañana se sale de noche.',
      ca: 'Les feixes baixen fent corba pel vessant, com les grades d’un teatre, amb l’Urubamba molt al fons. Entre dos grups de cases, l’aigua encara corre d’una font de pedra a l’altra. L’indret duu el nom d’una orquídia que hi floreix tot l’any: Wiñay Wayna, sempre jove. Demà se surt de fosc.',
    },
    sights: [
      {
        id: 'runkurakay',
        offsetM: 1200,
        name: { en: 'Runkurakay', es: 'Runkurakay', ca: 'Runkurakay' },
        text: {
          en: 'This rounded building probably sheltered messengers and travellers. It looks straight back at the pass you crossed.',
          es: 'Este edificio redondeado debió de alojar a mensajeros y caminantes. Mira de frente al abra que has cruzado.',
          ca: 'Aquest edifici arrodonit devia acollir missatgers i caminants. Mira de cara al coll que has travessat.',
        },
      },
      {
        id: 'sayacmarca',
        offsetM: 4600,
        name: { en: 'Sayacmarca', es: 'Sayacmarca', ca: 'Sayacmarca' },
        text: {
          en: 'A narrow stair climbs to a town on a spur, with drops on three sides. Its water came along a channel cut in the rock.',
          es: 'Una escalera estrecha sube a un poblado sobre un espolón, con precipicios por tres lados. El agua le llegaba por un canal tallado en la roca.',
          ca: 'Una escala estreta puja a un poblat dalt d’un esperó, amb estimbats a tres bandes. L’aigua hi arribava per un canal tallat a la roca.',
        },
      },
      {
        id: 'inca-tunnel',
        offsetM: 7300,
        name: { en: 'Inca tunnel', es: 'Túnel inca', ca: 'Túnel inca' },
        text: {
          en: 'The builders widened a crack in the granite and carved steps down through it.',
          es: 'Los constructores ensancharon una grieta del granito y tallaron escalones en su interior.',
          ca: 'Els constructors van eixamplar una esquerda del granit i hi van tallar graons a dins.',
        },
      },
      {
        id: 'phuyupatamarca',
        offsetM: 9600,
        name: { en: 'Phuyupatamarca', es: 'Phuyupatamarca', ca: 'Phuyupatamarca' },
        text: {
          en: 'The town above the clouds has a row of stone baths, still running. Below it begins a very long staircase.',
          es: 'La ciudad sobre las nubes tiene una hilera de baños de piedra por los que aún corre el agua. Debajo empieza una escalera larguísima.',
          ca: 'La ciutat damunt dels núvols té una filera de banys de pedra on encara raja l’aigua. A sota comença una escala llarguíssima.',
        },
      },
      {
        id: 'intipata',
        offsetM: 13000,
        name: { en: 'Intipata', es: 'Intipata', ca: 'Intipata' },
        text: {
          en: 'Dozens of terraces face the morning sun, cleared from the forest that had covered them.',
          es: 'Decenas de andenes miran al sol de la mañana, rescatados del bosque que los cubría.',
          ca: 'Desenes de feixes miren al sol del matí, rescatades del bosc que les cobria.',
        },
      },
    ],
  },
  {
    id: 'machu-picchu',
    name: { en: 'Machu Picchu', es: 'Machu Picchu', ca: 'Machu Picchu' },
    lengthM: 6000,
    story: {
      en: 'The cloud thins, and there it is: terraces, stairways and roofless granite houses on a saddle high above the river. It was built for the emperor Pachacuti in the fifteenth century, its finest walls fitted without mortar. Swallows dart over the plazas and llamas crop the grass. You have come in as its builders meant you to, on foot.',
      es: 'La niebla se abre y ahí está la ciudad: andenes, escaleras y casas de granito sin techo, en un collado muy por encima del río. Se levantó para el inca Pachacútec en el siglo XV, y sus mejores muros encajan sin argamasa. Las golondrinas cruzan las plazas y las llamas pastan. Has entrado como querían sus constructores: a pie.',
      ca: 'La boira s’esquinça i vet aquí la ciutat: feixes, escales i cases de granit sense teulada, en una collada molt per damunt del riu. Es va bastir per a l’inca Pachacuti al segle XV, i els millors murs encaixen sense morter. Les orenetes travessen les places i les llames pasturen. Hi has entrat com volien els qui la van fer: a peu.',
    },
    sights: [
      {
        id: 'steep-steps',
        offsetM: 3600,
        name: { en: 'The steep steps', es: 'Las gradas empinadas', ca: 'Els graons drets' },
        text: {
          en: 'The ledge through the forest ends at some fifty steps, so steep that most people use their hands.',
          es: 'El sendero de la ladera termina en unos cincuenta escalones, tan empinados que casi todo el mundo usa las manos.',
          ca: 'El camí del vessant s’acaba en una cinquantena de graons, tan drets que gairebé tothom hi posa les mans.',
        },
      },
      {
        id: 'inti-punku',
        offsetM: 4200,
        name: { en: 'Sun Gate', es: 'Puerta del Sol', ca: 'Porta del Sol' },
        text: {
          en: 'Stone piers frame a notch in the ridge. This is Inti Punku, where those arriving first see the city.',
          es: 'Unos pilares de piedra enmarcan una brecha de la cresta. Es Inti Punku, donde quien llega ve la ciudad por primera vez.',
          ca: 'Uns pilars de pedra emmarquen una bretxa de la carena. És Inti Punku, on qui arriba veu la ciutat per primer cop.',
        },
      },
      {
        id: 'guardhouse',
        offsetM: 5700,
        name: { en: 'The Guardhouse', es: 'Casa del Guardián', ca: 'Casa del Guardià' },
        text: {
          en: 'A lone thatched hut stands at the top of the farming terraces, watching both roads into the town.',
          es: 'Una caseta solitaria con techo de paja corona los andenes de cultivo y vigila los dos caminos de entrada.',
          ca: 'Una caseta solitària amb teulada de palla corona les feixes de conreu i vigila els dos camins d’entrada.',
        },
      },
    ],
  },
];
