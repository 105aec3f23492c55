import type { StageContent } from '@/domain/journey';

export const stages: StageContent[] = [
  {
    id: 'altopascio',
    name: { en: 'Altopascio', es: 'Altopascio', ca: 'Altopascio' },
    lengthM: 18500,
    story: {
      en: 'This town grew up around a hospital for pilgrims, run by brothers who wore a Tau on their dark cloaks. Marsh and forest lay all around, so at nightfall they rang a bell, La Smarrita, to guide in anyone who was lost. The tower still stands. So does the habit of feeding strangers: Altopascio is known for its bread.',
      es: 'El pueblo creció en torno a un hospital de peregrinos, atendido por unos hermanos que llevaban una tau en la capa oscura. Alrededor todo era pantano y bosque, así que al anochecer tocaban una campana, la Smarrita, para guiar a los extraviados. La torre sigue en pie. También la costumbre de dar de comer al forastero: Altopascio es famoso por su pan.',
      ca: 'El poble va créixer al voltant d’un hospital de pelegrins, atès per uns germans que duien una tau a la capa fosca. Tot al voltant era aiguamoll i bosc, i per això al capvespre tocaven una campana, la Smarrita, per guiar els extraviats. La torre encara és dreta. El costum de donar menjar al foraster, també: Altopascio té fama pel pa.',
    },
    sights: [
      {
        id: 'lucca-walls',
        offsetM: 1000,
        name: { en: 'The walls of Lucca', es: 'Murallas de Lucca', ca: 'Muralles de Lucca' },
        text: {
          en: 'You leave by Porta Elisa, named after Napoleon’s sister. The ramparts are so broad that avenues of trees grow along the top.',
          es: 'Sales por Porta Elisa, que lleva el nombre de la hermana de Napoleón. Las murallas son tan anchas que por encima corre un paseo arbolado.',
          ca: 'Surts per la Porta Elisa, que duu el nom de la germana de Napoleó. Les muralles són tan amples que al damunt hi passa un passeig arbrat.',
        },
      },
      {
        id: 'antraccoli',
        offsetM: 4000,
        name: { en: 'Antraccoli', es: 'Antraccoli', ca: 'Antraccoli' },
        text: {
          en: 'The church of San Michele was founded in 777. Parts of its twelfth-century walls survive in the present building.',
          es: 'La iglesia de San Michele se fundó en el año 777. El edificio actual conserva parte de los muros del siglo XII.',
          ca: 'L’església de San Michele es va fundar l’any 777. L’edifici actual conserva part dels murs del segle XII.',
        },
      },
      {
        id: 'capannori',
        offsetM: 6400,
        name: { en: 'Capannori', es: 'Capannori', ca: 'Capannori' },
        text: {
          en: 'The parish church keeps its medieval front and bell tower. Outside the museum is a pilgrim’s labyrinth of wooden posts.',
          es: 'La iglesia conserva la portada y el campanario medievales. Ante el museo hay un laberinto del peregrino hecho con postes de madera.',
          ca: 'L’església conserva la portalada i el campanar medievals. Davant el museu hi ha un laberint del pelegrí fet amb pals de fusta.',
        },
      },
      {
        id: 'porcari',
        offsetM: 10800,
        name: { en: 'Porcari', es: 'Porcari', ca: 'Porcari' },
        text: {
          en: 'The white marble church of San Giusto looks out over the plain. Sigeric’s list calls this stop Forcri.',
          es: 'La iglesia de San Giusto, de mármol blanco, domina la llanura. En la lista de Sigerico, esta parada se llama Forcri.',
          ca: 'L’església de San Giusto, de marbre blanc, domina la plana. A la llista de Sigeric, aquesta parada es diu Forcri.',
        },
      },
      {
        id: 'badia-pozzeveri',
        offsetM: 15600,
        name: { en: 'Badia Pozzeveri', es: 'Badia Pozzeveri', ca: 'Badia Pozzeveri' },
        text: {
          en: 'Camaldolese monks once took in travellers at this abbey among the fields. It has a pilgrims’ hostel again today.',
          es: 'Los monjes camaldulenses acogían a los viajeros en esta abadía entre campos. Hoy vuelve a tener albergue de peregrinos.',
          ca: 'Els monjos camaldulencs acollien els viatgers en aquesta abadia entre camps. Avui torna a tenir alberg de pelegrins.',
        },
      },
    ],
  },
  {
    id: 'san-miniato',
    name: { en: 'San Miniato', es: 'San Miniato', ca: 'San Miniato' },
    lengthM: 29000,
    story: {
      en: 'The town runs along its ridge, hardly more than one street wide. Above it stands the tower of Emperor Frederick II, blown up in 1944 and rebuilt in brick as it was. From its foot you can trace the Arno and the whole day’s walk. In November, the streets smell of white truffles from the woods below.',
      es: 'El pueblo se estira por la cresta, con poco más de una calle de ancho. Lo corona la torre del emperador Federico II, volada en 1944 y reconstruida en ladrillo tal como era. Desde su base puedes seguir el Arno y toda la etapa. En noviembre, las calles huelen a la trufa blanca de los bosques cercanos.',
      ca: 'El poble s’allargassa per la carena, amb poc més d’un carrer d’amplada. El corona la torre de l’emperador Frederic II, volada el 1944 i refeta de maó tal com era. Des del peu pots resseguir l’Arno i tota l’etapa. Al novembre, els carrers fan olor de la tòfona blanca dels boscos de la vora.',
    },
    sights: [
      {
        id: 'chimenti',
        offsetM: 3800,
        name: { en: 'Chimenti', es: 'Chimenti', ca: 'Chimenti' },
        text: {
          en: 'A hamlet with drinking water lies between woods and pasture. You have left the lands of Lucca behind.',
          es: 'Una aldea con fuente asoma entre bosques y prados. Las tierras de Lucca ya quedan atrás.',
          ca: 'Un veïnat amb font treu el cap entre boscos i prats. Les terres de Lucca ja queden enrere.',
        },
      },
      {
        id: 'galleno',
        offsetM: 6600,
        name: { en: 'Galleno', es: 'Galleno', ca: 'Galleno' },
        text: {
          en: 'A stretch of the old paving survives under your feet. King Philip Augustus of France came this way in 1191, returning from crusade.',
          es: 'Bajo tus pies se conserva un tramo del empedrado antiguo. El rey Felipe Augusto de Francia pasó por aquí en 1191, de vuelta de la cruzada.',
          ca: 'Sota els peus es conserva un tram de l’empedrat antic. El rei Felip August de França hi va passar el 1191, tornant de la croada.',
        },
      },
      {
        id: 'le-cerbaie',
        offsetM: 10500,
        name: { en: 'Le Cerbaie', es: 'Le Cerbaie', ca: 'Le Cerbaie' },
        text: {
          en: 'Sandy tracks cross low hills of pine, oak and heather. Medieval travellers feared these woods for their bandits.',
          es: 'Unas pistas de arena cruzan lomas de pino, roble y brezo. Los viajeros medievales temían estos bosques por sus bandidos.',
          ca: 'Unes pistes de sorra travessen turons de pi, roure i bruc. Els viatgers medievals temien aquests boscos pels bandolers.',
        },
      },
      {
        id: 'ponte-a-cappiano',
        offsetM: 15200,
        name: { en: 'Ponte a Cappiano', es: 'Ponte a Cappiano', ca: 'Ponte a Cappiano' },
        text: {
          en: 'The Medici rebuilt this covered bridge, which also controlled the water leaving the marsh. Pilgrims can now sleep inside it.',
          es: 'Los Médici reconstruyeron este puente cubierto, que también regulaba el desagüe del pantano. Hoy los peregrinos pueden dormir dentro.',
          ca: 'Els Mèdici van refer aquest pont cobert, que també regulava el desguàs de l’aiguamoll. Avui els pelegrins hi poden dormir a dins.',
        },
      },
      {
        id: 'fucecchio',
        offsetM: 19900,
        name: { en: 'Fucecchio', es: 'Fucecchio', ca: 'Fucecchio' },
        text: {
          en: 'A grassy dyke across drained marshland leads to brick towers on a hill. The town grew up to guard the crossing of the Arno.',
          es: 'Un dique cubierto de hierba cruza el pantano desecado hasta unas torres de ladrillo en lo alto. La villa creció para custodiar el paso del Arno.',
          ca: 'Un dic cobert d’herba travessa l’aiguamoll dessecat fins a unes torres de maó enturonades. La vila va créixer per custodiar el pas de l’Arno.',
        },
      },
      {
        id: 'arno',
        offsetM: 22300,
        name: { en: 'The Arno', es: 'El Arno', ca: 'L’Arno' },
        text: {
          en: 'You cross the river halfway between Florence and Pisa, and follow its bank. The tower ahead is where the day ends.',
          es: 'Cruzas el río a medio camino entre Florencia y Pisa y sigues su orilla. La torre del fondo marca el final de la etapa.',
          ca: 'Travesses el riu a mig camí entre Florència i Pisa i en segueixes la riba. La torre del fons marca el final de l’etapa.',
        },
      },
      {
        id: 'san-miniato-basso',
        offsetM: 26300,
        name: { en: 'San Miniato Basso', es: 'San Miniato Basso', ca: 'San Miniato Basso' },
        text: {
          en: 'The lower town has the railway and the shops. All that is left is the hill.',
          es: 'En la parte baja están la estación y las tiendas. Ya solo queda la cuesta.',
          ca: 'A la part baixa hi ha l’estació i les botigues. Ja només queda la pujada.',
        },
      },
    ],
  },
  {
    id: 'gambassi-terme',
    name: { en: 'Gambassi Terme', es: 'Gambassi Terme', ca: 'Gambassi Terme' },
    lengthM: 23900,
    story: {
      en: 'After a day of ridges with hardly a house, a last steady climb ends in a small town with a spa in its park. Salty water from the Pillo spring has long been taken here as a cure. In the Middle Ages the woods fed glass furnaces, and Gambassi’s craftsmen carried their trade all over Italy.',
      es: 'Tras un día de lomas casi sin casas, una última subida termina en un pueblo con balneario en el parque. El agua salina del manantial de Pillo se toma aquí como remedio desde antiguo. En la Edad Media, los bosques alimentaban hornos de vidrio, y los artesanos de Gambassi llevaron su oficio por toda Italia.',
      ca: 'Després d’un dia de carenes gairebé sense cases, una última pujada s’acaba en un poble amb balneari al parc. L’aigua salina de la font de Pillo s’hi pren com a remei des d’antic. A l’edat mitjana, els boscos alimentaven forns de vidre, i els artesans de Gambassi van dur l’ofici per tot Itàlia.',
    },
    sights: [
      {
        id: 'calenzano',
        offsetM: 2600,
        name: { en: 'Calenzano', es: 'Calenzano', ca: 'Calenzano' },
        text: {
          en: 'This is the last village for many hours. Look back, and San Miniato is laid out along its ridge.',
          es: 'Es el último pueblo en muchas horas. Si miras atrás, San Miniato se despliega a lo largo de su cresta.',
          ca: 'És l’últim poble en moltes hores. Si mires enrere, San Miniato s’estén al llarg de la carena.',
        },
      },
      {
        id: 'val-d-elsa',
        offsetM: 7000,
        name: {
          en: 'Val d’Elsa ridges',
          es: 'Lomas de la Val d’Elsa',
          ca: 'Carenes de la Val d’Elsa',
        },
        text: {
          en: 'The tarmac gives way to a white road along the crest. Pilgrims sign a book kept by the wayside.',
          es: 'El asfalto deja paso a un camino blanco por la cresta. Los peregrinos firman en un libro que los espera al paso.',
          ca: 'L’asfalt deixa pas a un camí blanc per la carena. Els pelegrins signen en un llibre que troben de passada.',
        },
      },
      {
        id: 'pieve-di-coiano',
        offsetM: 11800,
        name: { en: 'Pieve di Coiano', es: 'Pieve di Coiano', ca: 'Pieve di Coiano' },
        text: {
          en: 'A steep flight of steps leads to a Romanesque church that was one of Sigeric’s stops. There is a tap for your bottle.',
          es: 'Una escalinata empinada sube a una iglesia románica que fue parada de Sigerico. Hay una fuente para llenar la botella.',
          ca: 'Una escalinata dreta puja a una església romànica que va ser parada de Sigeric. Hi ha una font per omplir l’ampolla.',
        },
      },
      {
        id: 'castelfiorentino-hills',
        offsetM: 15800,
        name: {
          en: 'Castelfiorentino hills',
          es: 'Colinas de Castelfiorentino',
          ca: 'Turons de Castelfiorentino',
        },
        text: {
          en: 'Wheat runs to the skyline, with no shade but the odd line of cypresses. In spring the verges are thick with flowers.',
          es: 'El trigo llega hasta el horizonte, sin más sombra que alguna hilera de cipreses. En primavera, las cunetas se llenan de flores.',
          ca: 'El blat arriba fins a l’horitzó, sense més ombra que algun rengle de xiprers. A la primavera, els marges s’omplen de flors.',
        },
      },
      {
        id: 'gambassi-vineyards',
        offsetM: 19600,
        name: { en: 'Vineyards of Gambassi', es: 'Viñedos de Gambassi', ca: 'Vinyes de Gambassi' },
        text: {
          en: 'Vines and olives take over as the road starts to rise. Most of the grapes are Sangiovese, grown for Chianti.',
          es: 'Viñas y olivos toman el relevo cuando el camino empieza a subir. Casi toda la uva es sangiovese, para hacer chianti.',
          ca: 'Vinyes i oliveres prenen el relleu quan el camí comença a pujar. Gairebé tot el raïm és sangiovese, per fer chianti.',
        },
      },
      {
        id: 'pieve-di-chianni',
        offsetM: 22900,
        name: { en: 'Pieve di Chianni', es: 'Pieve di Chianni', ca: 'Pieve di Chianni' },
        text: {
          en: 'Rows of little arches cross a honey-coloured front. Sigeric stopped here, and the hostel next door bears his name.',
          es: 'Hileras de arquillos recorren una fachada de color miel. Sigerico paró aquí, y el albergue contiguo lleva su nombre.',
          ca: 'Rengles d’arquets recorren una façana de color de mel. Sigeric s’hi va aturar, i l’alberg del costat en duu el nom.',
        },
      },
    ],
  },
  {
    id: 'san-gimignano',
    name: { en: 'San Gimignano', es: 'San Gimignano', ca: 'San Gimignano' },
    lengthM: 13400,
    story: {
      en: 'The towers have been growing all morning. Rival families, rich on saffron and the traffic of this road, raised about seventy of them; fourteen remain. Then the plague came, the road moved, and the town was too poor to change. In Piazza della Cisterna, you can put your fingers in the grooves that ropes have worn in the well.',
      es: 'Las torres llevan toda la mañana creciendo. Familias rivales, enriquecidas con el azafrán y el tránsito de este camino, levantaron unas setenta; quedan catorce. Luego llegó la peste, la ruta se desvió y la ciudad quedó demasiado pobre para cambiar. En la Piazza della Cisterna puedes tocar los surcos que las cuerdas dejaron en el brocal del pozo.',
      ca: 'Fa tot el matí que les torres creixen. Famílies rivals, enriquides amb el safrà i el trànsit d’aquest camí, en van aixecar una setantena; en queden catorze. Després va arribar la pesta, la ruta es va desviar i la ciutat va quedar massa pobra per canviar. A la Piazza della Cisterna pots tocar els solcs que les cordes han deixat al brocal del pou.',
    },
    sights: [
      {
        id: 'vernaccia-country',
        offsetM: 4000,
        name: {
          en: 'Towards Vernaccia country',
          es: 'Hacia la tierra de la vernaccia',
          ca: 'Cap a la terra de la vernaccia',
        },
        text: {
          en: 'Farm tracks dip and climb between wine estates. The hills ahead grow Vernaccia, a white wine that Dante mentions.',
          es: 'Los caminos suben y bajan entre bodegas. En las colinas de enfrente se cría la vernaccia, un vino blanco que ya cita Dante.',
          ca: 'Els camins pugen i baixen entre cellers. Als turons del davant s’hi fa la vernaccia, un vi blanc que ja esmenta Dant.',
        },
      },
      {
        id: 'pancole',
        offsetM: 7600,
        name: { en: 'Pancole', es: 'Pancole', ca: 'Pancole' },
        text: {
          en: 'The road passes right under the sanctuary. The Virgin is said to have given a mute shepherd girl her voice here in 1668.',
          es: 'La carretera pasa por debajo del santuario. Cuentan que aquí, en 1668, la Virgen dio el habla a una pastorcilla muda.',
          ca: 'La carretera passa per sota el santuari. Expliquen que aquí, el 1668, la Mare de Déu va donar la parla a una pastoreta muda.',
        },
      },
      {
        id: 'pieve-di-cellole',
        offsetM: 9400,
        name: { en: 'Pieve di Cellole', es: 'Pieve di Cellole', ca: 'Pieve di Cellole' },
        text: {
          en: 'A plain Romanesque church stands at the end of a grove of cypresses. A small monastic community lives beside it.',
          es: 'Una sobria iglesia románica espera al fondo de un bosquecillo de cipreses. A su lado vive una pequeña comunidad monástica.',
          ca: 'Una església romànica ben sòbria espera al fons d’un bosquet de xiprers. Al costat hi viu una petita comunitat monàstica.',
        },
      },
    ],
  },
  {
    id: 'monteriggioni',
    name: { en: 'Monteriggioni', es: 'Monteriggioni', ca: 'Monteriggioni' },
    lengthM: 29800,
    story: {
      en: 'A ring of wall with fourteen towers sits on the hill like a crown. Siena began it in 1213, to keep watch on Florence, and Dante compared its towers to the giants standing round the pit of Hell. Inside there is only a square, a well, a church and some gardens. You can walk from gate to gate in two minutes.',
      es: 'Un anillo de muralla con catorce torres ciñe la colina como una corona. Siena lo empezó en 1213 para vigilar a Florencia, y Dante comparó sus torres con los gigantes que rodean el pozo del Infierno. Dentro solo hay una plaza, un pozo, una iglesia y unos huertos. De una puerta a otra se tardan dos minutos.',
      ca: 'Un anell de muralla amb catorze torres cenyeix el turó com una corona. Siena el va començar el 1213 per vigilar Florència, i Dant en va comparar les torres amb els gegants que envolten el pou de l’Infern. A dins només hi ha una plaça, un pou, una església i uns horts. D’un portal a l’altre hi ha dos minuts.',
    },
    sights: [
      {
        id: 'santa-lucia',
        offsetM: 2800,
        name: { en: 'Santa Lucia', es: 'Santa Lucia', ca: 'Santa Lucia' },
        text: {
          en: 'From the road to this hamlet you see all the towers of San Gimignano together, above the olives.',
          es: 'Desde el camino de esta aldea se ven juntas todas las torres de San Gimignano, por encima de los olivos.',
          ca: 'Des del camí d’aquest veïnat es veuen juntes totes les torres de San Gimignano, per damunt de les oliveres.',
        },
      },
      {
        id: 'torraccia-di-chiusi',
        offsetM: 7600,
        name: { en: 'Torraccia di Chiusi', es: 'Torraccia di Chiusi', ca: 'Torraccia di Chiusi' },
        text: {
          en: 'An old fortified house stands between two fords. Somewhere in the valley below was one of Sigeric’s stops, never exactly located.',
          es: 'Una vieja casa fuerte se alza entre dos vados. En algún punto del valle estuvo una parada de Sigerico que nadie ha localizado con certeza.',
          ca: 'Una vella casa forta s’alça entre dos guals. En algun punt de la vall hi havia una parada de Sigeric que ningú no ha situat del cert.',
        },
      },
      {
        id: 'badia-a-coneo',
        offsetM: 12400,
        name: { en: 'Badia a Coneo', es: 'Badia a Coneo', ca: 'Badia a Coneo' },
        text: {
          en: 'Vallombrosan monks built this quiet Romanesque abbey, with woods all round it.',
          es: 'Los monjes de Vallombrosa levantaron esta silenciosa abadía románica, rodeada de bosques.',
          ca: 'Els monjos de Vallombrosa van aixecar aquesta silenciosa abadia romànica, voltada de boscos.',
        },
      },
      {
        id: 'gracciano',
        offsetM: 17200,
        name: { en: 'Gracciano', es: 'Gracciano', ca: 'Gracciano' },
        text: {
          en: 'You cross the Elsa, which dissolved limestone turns a milky turquoise. Downstream, Colle di Val d’Elsa is known for its crystal.',
          es: 'Cruzas el Elsa, que la cal disuelta tiñe de un turquesa lechoso. Río abajo, Colle di Val d’Elsa es famosa por su cristal.',
          ca: 'Travesses l’Elsa, que la calç dissolta tenyeix d’un turquesa lletós. Riu avall, Colle di Val d’Elsa té fama pel cristall.',
        },
      },
      {
        id: 'le-caldane',
        offsetM: 18700,
        name: { en: 'Le Caldane', es: 'Le Caldane', ca: 'Le Caldane' },
        text: {
          en: 'Tepid springs fill shallow pools where Etruscans and Romans bathed.',
          es: 'Unos manantiales tibios llenan albercas donde ya se bañaban etruscos y romanos.',
          ca: 'Unes deus tèbies omplen basses on ja es banyaven etruscos i romans.',
        },
      },
      {
        id: 'strove',
        offsetM: 23300,
        name: { en: 'Strove', es: 'Strove', ca: 'Strove' },
        text: {
          en: 'This knot of stone lanes is more than a thousand years old. Its small Romanesque church is dedicated to Saint Martin.',
          es: 'Este nudo de callejas de piedra tiene más de mil años. Su pequeña iglesia románica está dedicada a san Martín.',
          ca: 'Aquest nus de carrerons de pedra té més de mil anys. La petita església romànica està dedicada a sant Martí.',
        },
      },
      {
        id: 'abbadia-a-isola',
        offsetM: 26200,
        name: { en: 'Abbadia a Isola', es: 'Abbadia a Isola', ca: 'Abbadia a Isola' },
        text: {
          en: 'The abbey was founded in 1001, on ground so marshy that it seemed an island. Pilgrims still sleep here.',
          es: 'La abadía se fundó en 1001, entre tantas ciénagas que parecía una isla. Los peregrinos siguen durmiendo aquí.',
          ca: 'L’abadia es va fundar el 1001, entre tants aiguamolls que semblava una illa. Els pelegrins encara hi dormen.',
        },
      },
    ],
  },
  {
    id: 'siena',
    name: { en: 'Siena', es: 'Siena', ca: 'Siena' },
    lengthM: 20500,
    story: {
      en: 'The pilgrim road is Siena’s main street, and the city grew rich on it. You follow it between tall palaces until an alley drops away and the Campo opens, a great shell of brick sloping to the Torre del Mangia. Everyone sits on the ground here. You do the same, with the white dust of the road still on your shoes.',
      es: 'El camino de los peregrinos es la calle mayor de Siena, y de él vino su riqueza. Lo sigues entre altos palacios hasta que un callejón baja y se abre el Campo, una gran concha de ladrillo inclinada hacia la Torre del Mangia. Aquí todo el mundo se sienta en el suelo. Tú también, con el polvo blanco aún en los zapatos.',
      ca: 'El camí dels pelegrins és el carrer major de Siena, i d’aquí li va venir la riquesa. El segueixes entre palaus alts fins que un carreró baixa i s’obre el Campo, una gran petxina de maó inclinada cap a la Torre del Mangia. Aquí tothom seu a terra. Tu també, amb la pols blanca del camí encara a les sabates.',
    },
    sights: [
      {
        id: 'cerbaia',
        offsetM: 4300,
        name: { en: 'Cerbaia', es: 'Cerbaia', ca: 'Cerbaia' },
        text: {
          en: 'A medieval hamlet stands among the holm oaks of the Montagnola. The earth here is the red-brown that painters call sienna.',
          es: 'Una aldea medieval asoma entre las encinas de la Montagnola. La tierra tiene aquí el color rojizo que los pintores llaman siena.',
          ca: 'Un llogaret medieval treu el cap entre les alzines de la Montagnola. Aquí la terra té el color rogenc que els pintors anomenen siena.',
        },
      },
      {
        id: 'castello-della-chiocciola',
        offsetM: 6800,
        name: {
          en: 'Castello della Chiocciola',
          es: 'Castello della Chiocciola',
          ca: 'Castello della Chiocciola',
        },
        text: {
          en: 'The “snail castle” is named after the spiral stair inside its round tower.',
          es: 'El «castillo del caracol» debe su nombre a la escalera que sube por dentro de su torre redonda.',
          ca: 'El «castell del cargol» deu el nom a l’escala que s’enfila per dins la torre rodona.',
        },
      },
      {
        id: 'pian-del-lago',
        offsetM: 10500,
        name: { en: 'Pian del Lago', es: 'Pian del Lago', ca: 'Pian del Lago' },
        text: {
          en: 'These flat fields were a lake until the eighteenth century. An obelisk commemorates the draining.',
          es: 'Estos campos llanos fueron un lago hasta el siglo XVIII. Un obelisco recuerda su desecación.',
          ca: 'Aquests camps plans van ser un llac fins al segle XVIII. Un obelisc en recorda el dessecament.',
        },
      },
      {
        id: 'bosco-dei-renai',
        offsetM: 14300,
        name: { en: 'Bosco dei Renai', es: 'Bosco dei Renai', ca: 'Bosco dei Renai' },
        text: {
          en: 'This is the last wood before the city. Beyond it, the lanes begin to have pavements.',
          es: 'Es el último bosque antes de la ciudad. Al otro lado, los caminos empiezan a tener acera.',
          ca: 'És l’últim bosc abans de la ciutat. A l’altra banda, els camins comencen a tenir vorera.',
        },
      },
      {
        id: 'porta-camollia',
        offsetM: 19100,
        name: { en: 'Porta Camollia', es: 'Porta Camollia', ca: 'Porta Camollia' },
        text: {
          en: 'The Latin over the arch says that Siena opens its heart to you wider than this gate.',
          es: 'La inscripción latina del arco dice que Siena te abre el corazón más aún que esta puerta.',
          ca: 'La inscripció llatina de l’arc diu que Siena t’obre el cor encara més que aquesta porta.',
        },
      },
    ],
  },
];
