import type { StageContent } from '@/domain/journey';

/** These are also the last five stages of the Camino Francés, so their text must suit both. */
export const stages: StageContent[] = [
  {
    id: 'portomarin',
    name: { en: 'Portomarín', es: 'Portomarín', ca: 'Portomarín' },
    lengthM: 22200,
    story: {
      en: 'You cross the Miño on a high bridge and climb a stair into a town that moved. When a reservoir covered old Portomarín in the 1960s, the fortress church of San Nicolao was taken apart and rebuilt up the hill. You can still read the numbers on its stones. In dry summers, the old streets surface below.',
      es: 'Cruzas el Miño por un puente alto y una escalinata te sube a un pueblo que se mudó. Cuando el embalse cubrió el viejo Portomarín, en los años sesenta, la iglesia fortaleza de San Nicolao se desmontó y se levantó de nuevo ladera arriba. Aún se leen los números en sus piedras. En los veranos secos asoman abajo las calles antiguas.',
      ca: 'Travesses el Miño per un pont alt i una escalinata et puja a un poble que va canviar de lloc. Quan l’embassament va cobrir el vell Portomarín, als anys seixanta, van desmuntar l’església fortalesa de San Nicolao i la van refer turó amunt. Encara es llegeixen els números a les pedres. Els estius secs, a baix, reapareixen els carrers antics.',
    },
    sights: [
      {
        id: 'ponte-da-aspera',
        offsetM: 1100,
        name: { en: 'Ponte da Áspera', es: 'Ponte da Áspera', ca: 'Ponte da Áspera' },
        text: {
          en: 'A small medieval bridge takes you out of Sarria. Beyond the railway, the path climbs among old chestnuts.',
          es: 'Un pequeño puente medieval te saca de Sarria. Pasada la vía del tren, el camino sube entre castaños viejos.',
          ca: 'Surts de Sarria per un petit pont medieval. Passada la via del tren, el camí s’enfila entre castanyers vells.',
        },
      },
      {
        id: 'barbadelo',
        offsetM: 4200,
        name: { en: 'Barbadelo church', es: 'Iglesia de Barbadelo', ca: 'Església de Barbadelo' },
        text: {
          en: 'This Romanesque church once belonged to a small monastery. Birds and beasts are carved around its granite doorways.',
          es: 'Esta iglesia románica perteneció a un pequeño monasterio. En el granito de sus portadas hay aves y fieras talladas.',
          ca: 'Aquesta església romànica havia estat d’un petit monestir. Al granit de les portalades hi ha ocells i feres esculpits.',
        },
      },
      {
        id: 'peruscallo',
        offsetM: 9000,
        name: { en: 'Peruscallo', es: 'Peruscallo', ca: 'Peruscallo' },
        text: {
          en: 'The narrow buildings on stilts are hórreos, Galicia’s granaries. Their slatted sides let the air dry the maize.',
          es: 'Esas construcciones estrechas, alzadas del suelo, son hórreos. Por sus rendijas entra el aire que seca el maíz.',
          ca: 'Aquestes construccions estretes i enlairades són hórreos, els graners gallecs. L’aire hi entra per les escletxes i asseca el blat de moro.',
        },
      },
      {
        id: 'ferreiros',
        offsetM: 13200,
        name: { en: 'Ferreiros', es: 'Ferreiros', ca: 'Ferreiros' },
        text: {
          en: 'The name means blacksmiths. Its Romanesque church stands just downhill at Mirallos, carried there stone by stone in 1790.',
          es: 'El nombre recuerda a sus herreros. La iglesia románica está algo más abajo, en Mirallos, adonde se llevó piedra a piedra en 1790.',
          ca: 'El nom recorda els ferrers que hi havia. L’església romànica és una mica més avall, a Mirallos, on la van dur pedra a pedra el 1790.',
        },
      },
      {
        id: 'mercadoiro',
        offsetM: 16800,
        name: { en: 'Mercadoiro', es: 'Mercadoiro', ca: 'Mercadoiro' },
        text: {
          en: 'A handful of stone houses among walled pastures. From here the land begins to tilt towards the Miño.',
          es: 'Un puñado de casas de piedra entre prados con muros. Desde aquí, el terreno empieza a inclinarse hacia el Miño.',
          ca: 'Quatre cases de pedra entre prats tancats amb murs. A partir d’aquí, el terreny comença a baixar cap al Miño.',
        },
      },
      {
        id: 'vilacha',
        offsetM: 19900,
        name: { en: 'Vilachá', es: 'Vilachá', ca: 'Vilachá' },
        text: {
          en: 'The last hamlet before the river. Nearby stood the monastery of Loio, linked by tradition to the first knights of Santiago.',
          es: 'La última aldea antes del río. Cerca estuvo el monasterio de Loio, que la tradición vincula a los primeros caballeros de Santiago.',
          ca: 'L’últim llogaret abans del riu. A prop hi havia el monestir de Loio, que la tradició lliga als primers cavallers de Sant Jaume.',
        },
      },
    ],
  },
  {
    id: 'palas-de-rei',
    name: { en: 'Palas de Rei', es: 'Palas de Rei', ca: 'Palas de Rei' },
    lengthM: 24800,
    story: {
      en: 'The gorse and heather of the high ground are behind you. Palas de Rei means the king’s palace, and tradition names the Visigoth Witiza, though no palace has been found. What remains is the Romanesque doorway of San Tirso. Medieval pilgrims gathered in a field here, the Campo dos Romeiros, and set off again in company.',
      es: 'Atrás quedan los tojos y los brezos de la sierra. Palas de Rei debe su nombre a un palacio real, el del visigodo Witiza según la tradición, aunque nadie lo ha encontrado. Lo que sí queda es la portada románica de San Tirso. Los peregrinos medievales se reunían aquí, en el Campo dos Romeiros, para seguir en compañía.',
      ca: 'Les gatoses i els brucs de la serra queden enrere. Palas de Rei deu el nom a un palau reial, el del visigot Vítiza segons la tradició, tot i que ningú no l’ha trobat. El que sí que queda és la portalada romànica de San Tirso. Els pelegrins medievals s’aplegaven aquí, al Campo dos Romeiros, per continuar en colla.',
    },
    sights: [
      {
        id: 'toxibo',
        offsetM: 4700,
        name: { en: 'Toxibo granary', es: 'Hórreo de Toxibo', ca: 'Hórreo de Toxibo' },
        text: {
          en: 'A granary of stone and wood stands by the path, with a carved rosette and a cross on its roof.',
          es: 'Junto al camino se alza un hórreo de piedra y madera, con un rosetón tallado y una cruz en el tejado.',
          ca: 'A peu de camí hi ha un hórreo de pedra i fusta, amb una rosassa tallada i una creu a la teulada.',
        },
      },
      {
        id: 'gonzar',
        offsetM: 8000,
        name: { en: 'Gonzar', es: 'Gonzar', ca: 'Gonzar' },
        text: {
          en: 'After a long stretch of pines comes a village of cattle farms, with the small church of Santa María off to your left.',
          es: 'Tras un largo trecho de pinos llega una aldea ganadera, con la pequeña iglesia de Santa María a tu izquierda.',
          ca: 'Després d’un bon tros de pins arriba un poblet ramader, amb la petita església de Santa María a mà esquerra.',
        },
      },
      {
        id: 'castromaior',
        offsetM: 10000,
        name: {
          en: 'Castromaior hillfort',
          es: 'Castro de Castromaior',
          ca: 'Castre de Castromaior',
        },
        text: {
          en: 'A few steps off the path, rings of ditch and rampart enclose the house walls of an Iron Age village.',
          es: 'A pocos pasos del camino, varios anillos de fosos y murallas rodean las casas de un poblado de la Edad del Hierro.',
          ca: 'A poques passes del camí, uns anells de fossats i muralles envolten les cases d’un poblat de l’edat del ferro.',
        },
      },
      {
        id: 'vendas-de-naron',
        offsetM: 13300,
        name: { en: 'Vendas de Narón', es: 'Vendas de Narón', ca: 'Vendas de Narón' },
        text: {
          en: 'Past the little chapel of the Magdalena, the road tops the Serra de Ligonde, which parts the waters of the Miño and the Ulla.',
          es: 'Pasada la capilla de la Magdalena se corona la sierra de Ligonde, que separa las aguas del Miño y del Ulla.',
          ca: 'Passada la capella de la Magdalena, corones la serra de Ligonde, que separa les aigües del Miño i de l’Ulla.',
        },
      },
      {
        id: 'lameiros',
        offsetM: 16000,
        name: { en: 'Lameiros cross', es: 'Cruceiro de Lameiros', ca: 'Creu de Lameiros' },
        text: {
          en: 'A stone cross of 1670 stands beside an oak. A ladder, pincers and a skull are carved on its base.',
          es: 'Un cruceiro de 1670, al lado de un roble. En la base lleva talladas una escalera, unas tenazas y una calavera.',
          ca: 'Una creu de pedra del 1670, al costat d’un roure. A la base té esculpides una escala, unes tenalles i una calavera.',
        },
      },
      {
        id: 'portos',
        offsetM: 19400,
        name: { en: 'Portos', es: 'Portos', ca: 'Portos' },
        text: {
          en: 'A side road leads to Vilar de Donas, where knights of Santiago lie in a church painted with Gothic murals.',
          es: 'Un desvío lleva a Vilar de Donas, donde los caballeros de Santiago reposan en una iglesia con murales góticos.',
          ca: 'Un trencall mena a Vilar de Donas, on els cavallers de Sant Jaume reposen en una església amb murals gòtics.',
        },
      },
      {
        id: 'o-rosario',
        offsetM: 23200,
        name: { en: 'O Rosario', es: 'O Rosario', ca: 'O Rosario' },
        text: {
          en: 'Pilgrims are said to have prayed the rosary on this rise. On a clear day you can see the Pico Sacro, close to Santiago.',
          es: 'Dicen que en este alto los peregrinos rezaban el rosario. En días claros se ve el Pico Sacro, ya cerca de Santiago.',
          ca: 'Diuen que en aquest turó els pelegrins passaven el rosari. Els dies clars es veu el Pico Sacro, ja a prop de Santiago.',
        },
      },
    ],
  },
  {
    id: 'arzua',
    name: { en: 'Arzúa', es: 'Arzúa', ca: 'Arzúa' },
    lengthM: 28500,
    story: {
      en: 'The way has dipped to one stream after another, and a last climb brings you to Arzúa. This is dairy country, known for a soft, pale cheese with its own festival each March. Pilgrims who followed the northern coast join you here. Near the old chapel of the Magdalena, the two roads become one street.',
      es: 'El camino ha bajado a un arroyo tras otro, y una última cuesta te deja en Arzúa. Es tierra de vacas, conocida por un queso tierno y pálido que tiene su fiesta cada marzo. Aquí se te unen quienes vienen por la costa del norte. Cerca de la vieja capilla de la Magdalena, los dos caminos son ya una sola calle.',
      ca: 'El camí ha baixat a un rierol rere l’altre, i una última pujada et deixa a Arzúa. És terra de vaques, coneguda per un formatge tendre i pàl·lid que té festa pròpia cada març. Aquí se t’afegeixen els qui venen per la costa del nord. Prop de la vella capella de la Magdalena, els dos camins ja són un sol carrer.',
    },
    sights: [
      {
        id: 'san-xulian',
        offsetM: 3400,
        name: {
          en: 'San Xulián do Camiño',
          es: 'San Xulián do Camiño',
          ca: 'San Xulián do Camiño',
        },
        text: {
          en: 'The church turns its 12th-century apse to the path. Beyond it, a sunken lane drops to the river Pambre.',
          es: 'La iglesia muestra al camino su ábside del siglo XII. Después, una corredoira baja hasta el río Pambre.',
          ca: 'L’església mostra al camí l’absis del segle XII. Després, un camí fondo baixa fins al riu Pambre.',
        },
      },
      {
        id: 'casanova',
        offsetM: 5700,
        name: { en: 'Casanova', es: 'Casanova', ca: 'Casanova' },
        text: {
          en: 'Oak branches close over the track. These are the last woods of the province of Lugo.',
          es: 'Las ramas de los robles se cierran sobre la senda. Son los últimos bosques de la provincia de Lugo.',
          ca: 'Les branques dels roures es tanquen sobre el sender. Són els últims boscos de la província de Lugo.',
        },
      },
      {
        id: 'leboreiro',
        offsetM: 9200,
        name: { en: 'O Leboreiro', es: 'O Leboreiro', ca: 'O Leboreiro' },
        text: {
          en: 'Medieval pilgrims knew it as the field of hares. By the church stands a cabazo, a granary woven like a huge basket.',
          es: 'Para los peregrinos medievales era el campo de las liebres. Junto a la iglesia hay un cabazo, un granero trenzado como un gran cesto.',
          ca: 'Per als pelegrins medievals era el camp de les llebres. Vora l’església hi ha un cabazo, un graner trenat com un gran cistell.',
        },
      },
      {
        id: 'furelos',
        offsetM: 13000,
        name: { en: 'Furelos bridge', es: 'Puente de Furelos', ca: 'Pont de Furelos' },
        text: {
          en: 'Four medieval arches carry you over the river and straight in among the houses.',
          es: 'Cuatro arcos medievales salvan el río y te dejan entre las casas.',
          ca: 'Quatre arcs medievals salven el riu i et deixen entre les cases.',
        },
      },
      {
        id: 'melide',
        offsetM: 14600,
        name: { en: 'Melide', es: 'Melide', ca: 'Melide' },
        text: {
          en: 'The Camino Primitivo arrives here from Oviedo. Octopus simmers in the doorways, to be served on wooden plates with oil and paprika.',
          es: 'Aquí llega el Camino Primitivo desde Oviedo. El pulpo cuece a la puerta y se sirve en plato de madera, con aceite y pimentón.',
          ca: 'Aquí arriba el Camí Primitiu des d’Oviedo. El pop bull a peu de porta i se serveix en plat de fusta, amb oli i pebre vermell.',
        },
      },
      {
        id: 'catasol',
        offsetM: 17300,
        name: { en: 'Catasol crossing', es: 'Paso del Catasol', ca: 'Passera del Catasol' },
        text: {
          en: 'A line of big stone slabs crosses the stream in the shade of the trees.',
          es: 'Una hilera de grandes losas cruza el arroyo a la sombra de los árboles.',
          ca: 'Una filera de grans lloses travessa el rierol a l’ombra dels arbres.',
        },
      },
      {
        id: 'boente',
        offsetM: 20200,
        name: { en: 'Boente', es: 'Boente', ca: 'Boente' },
        text: {
          en: 'The Saleta fountain runs at the roadside, close to a village church that already bears the name of Santiago.',
          es: 'La fuente de la Saleta mana al borde de la carretera, cerca de una iglesia de aldea que ya lleva el nombre de Santiago.',
          ca: 'La font de la Saleta raja a peu de carretera, prop d’una església de poble que ja duu el nom de Santiago.',
        },
      },
      {
        id: 'castaneda',
        offsetM: 22400,
        name: { en: 'Castañeda', es: 'Castañeda', ca: 'Castañeda' },
        text: {
          en: 'Pilgrims once carried limestone here from Triacastela. It was burnt in kilns to make lime for the cathedral.',
          es: 'Los peregrinos traían hasta aquí piedra caliza de Triacastela. En los hornos se hacía con ella la cal de la catedral.',
          ca: 'Els pelegrins hi portaven pedra calcària de Triacastela. Als forns se’n feia la calç per a la catedral.',
        },
      },
      {
        id: 'ribadiso',
        offsetM: 25500,
        name: { en: 'Ribadiso', es: 'Ribadiso', ca: 'Ribadiso' },
        text: {
          en: 'A single arch spans the Iso beside an old pilgrim hospital, now a hostel again. Walkers cool their feet from the bank.',
          es: 'Un solo arco cruza el Iso junto a un antiguo hospital de peregrinos, hoy albergue. La gente se refresca los pies en la orilla.',
          ca: 'Un sol arc travessa l’Iso al costat d’un antic hospital de pelegrins, avui alberg. La gent s’hi refresca els peus a la riba.',
        },
      },
    ],
  },
  {
    id: 'o-pedrouzo',
    name: { en: 'O Pedrouzo', es: 'O Pedrouzo', ca: 'O Pedrouzo' },
    lengthM: 19300,
    story: {
      en: 'The air smells of eucalyptus, a tree that reached Galicia in the 19th century and now stands taller than the oaks. O Pedrouzo is little more than one long street. In the church of Santa Eulalia, a huge scallop shell rises behind the altar. For most pilgrims this is the last night, and boots are left ready by the door.',
      es: 'Huele a eucalipto, un árbol que llegó a Galicia en el siglo XIX y hoy crece más alto que los robles. O Pedrouzo es poco más que una calle larga. En la iglesia de Santa Eulalia, una enorme concha de vieira se abre tras el altar. Para casi todos es la última noche, y las botas se quedan listas junto a la puerta.',
      ca: 'Fa olor d’eucaliptus, un arbre que va arribar a Galícia al segle XIX i que avui s’alça per damunt dels roures. O Pedrouzo és poc més que un carrer llarg. A l’església de Santa Eulalia, una petxina enorme s’obre darrere l’altar. Per a gairebé tothom és l’última nit, i les botes queden a punt al costat de la porta.',
    },
    sights: [
      {
        id: 'pregontono',
        offsetM: 2200,
        name: { en: 'Pregontoño', es: 'Pregontoño', ca: 'Pregontoño' },
        text: {
          en: 'The hamlet keeps an 18th-century chapel of San Paio. From the maize fields above it you can look back at Arzúa.',
          es: 'La aldea conserva una ermita de San Paio, del siglo XVIII. Desde los maizales de más arriba se ve Arzúa a tu espalda.',
          ca: 'El llogaret conserva una ermita de San Paio, del segle XVIII. Des dels camps de més amunt, si et gires, veus Arzúa.',
        },
      },
      {
        id: 'a-calzada',
        offsetM: 5800,
        name: { en: 'A Calzada', es: 'A Calzada', ca: 'A Calzada' },
        text: {
          en: 'The name recalls the paved road that once ran here. It is the last hamlet in the district of Arzúa.',
          es: 'El nombre recuerda el camino empedrado que pasaba por aquí. Es la última aldea del municipio de Arzúa.',
          ca: 'El nom recorda el camí empedrat que hi passava. És l’últim llogaret del municipi d’Arzúa.',
        },
      },
      {
        id: 'a-calle',
        offsetM: 7800,
        name: { en: 'A Calle', es: 'A Calle', ca: 'A Calle' },
        text: {
          en: 'The lane winds between stone houses and granaries, then crosses a small stream on its way out.',
          es: 'El camino serpentea entre casas de piedra y hórreos, y cruza un arroyo a la salida.',
          ca: 'El camí serpenteja entre cases de pedra i hórreos, i a la sortida travessa un rierol.',
        },
      },
      {
        id: 'salceda',
        offsetM: 11200,
        name: { en: 'A Salceda', es: 'A Salceda', ca: 'A Salceda' },
        text: {
          en: 'A wayside memorial remembers Guillermo Watt, a pilgrim who died here in 1993, a day short of Santiago.',
          es: 'Un pequeño monumento recuerda a Guillermo Watt, peregrino que murió aquí en 1993, a una jornada de Santiago.',
          ca: 'Un petit monument recorda Guillermo Watt, un pelegrí que va morir aquí el 1993, a una jornada de Santiago.',
        },
      },
      {
        id: 'o-empalme',
        offsetM: 15300,
        name: { en: 'O Empalme', es: 'O Empalme', ca: 'O Empalme' },
        text: {
          en: 'The path meets the main road at the top of a rise, then slips back down into the trees.',
          es: 'El camino se encuentra con la carretera en lo alto de una loma y vuelve a bajar entre árboles.',
          ca: 'El camí troba la carretera al capdamunt d’un turó i torna a baixar entre els arbres.',
        },
      },
      {
        id: 'santa-irene',
        offsetM: 16400,
        name: {
          en: 'Santa Irene chapel',
          es: 'Capilla de Santa Irene',
          ca: 'Capella de Santa Irene',
        },
        text: {
          en: 'A small chapel stands among oaks, beside a fountain whose water was believed to heal.',
          es: 'Una pequeña capilla entre robles, junto a una fuente cuya agua tenía fama de curar.',
          ca: 'Una capelleta entre roures, al costat d’una font que tenia fama de guaridora.',
        },
      },
    ],
  },
  {
    id: 'santiago',
    name: { en: 'Santiago', es: 'Santiago', ca: 'Santiago' },
    lengthM: 19400,
    story: {
      en: 'A piper plays under the last archway, and then the Praza do Obradoiro opens around you. The cathedral’s towers rise from granite steps that pilgrims have climbed for centuries. People set down their packs, lie on the paving and look up. Every step since your first has led to this square. For now, there is no arrow to look for. Stay as long as you like.',
      es: 'Suena una gaita bajo el último arco y la plaza del Obradoiro se abre ante ti. Las torres de la catedral se alzan sobre una escalinata de granito que los peregrinos suben desde hace siglos. La gente deja la mochila, se tumba en las losas y mira hacia arriba. Todos tus pasos, desde el primero, te traían aquí. Por ahora no hay flecha que buscar. Quédate cuanto quieras.',
      ca: 'Sona una gaita sota l’últim arc i la plaça de l’Obradoiro s’obre davant teu. Les torres de la catedral s’alcen sobre una escalinata de granit que els pelegrins pugen des de fa segles. La gent deixa la motxilla, s’estira a les lloses i mira amunt. Totes les teves passes, des de la primera, et duien aquí. De moment no cal buscar cap fletxa. Queda’t tant com vulguis.',
    },
    sights: [
      {
        id: 'o-amenal',
        offsetM: 3300,
        name: { en: 'O Amenal', es: 'O Amenal', ca: 'O Amenal' },
        text: {
          en: 'The hamlet is named for its alders. From the stream, a deep, dark lane starts a long climb.',
          es: 'La aldea toma el nombre de los ameneiros, los alisos. Desde el arroyo, una corredoira honda y oscura inicia una larga subida.',
          ca: 'El llogaret pren el nom dels ameneiros, els verns. Des del rierol, un camí fondo i fosc enceta una llarga pujada.',
        },
      },
      {
        id: 'santiago-stone',
        offsetM: 6300,
        name: { en: 'The Santiago stone', es: 'Monolito de Santiago', ca: 'Monòlit de Santiago' },
        text: {
          en: 'Near the airport fence, a stone carved with staff, gourd and scallop marks the edge of the municipality.',
          es: 'Junto a la valla del aeropuerto, una piedra con el bordón, la calabaza y la vieira señala la entrada en el municipio.',
          ca: 'Vora la tanca de l’aeroport, una pedra amb el bordó, la carbassa i la petxina marca l’entrada al municipi.',
        },
      },
      {
        id: 'lavacolla',
        offsetM: 9500,
        name: { en: 'A Lavacolla', es: 'A Lavacolla', ca: 'A Lavacolla' },
        text: {
          en: 'Medieval pilgrims washed from head to foot in this stream, so as to reach the cathedral clean.',
          es: 'En este arroyo los peregrinos medievales se lavaban de pies a cabeza para llegar limpios a la catedral.',
          ca: 'En aquest rierol els pelegrins medievals es rentaven de cap a peus per arribar nets a la catedral.',
        },
      },
      {
        id: 'vilamaior',
        offsetM: 10900,
        name: { en: 'Vilamaior', es: 'Vilamaior', ca: 'Vilamaior' },
        text: {
          en: 'One of the last villages, at the top of a short, steep lane. A long straight road leads on towards San Marcos.',
          es: 'Una de las últimas aldeas, al final de un repecho. Desde aquí, una larga recta lleva hacia San Marcos.',
          ca: 'Un dels últims poblets, al capdamunt d’una costa. Des d’aquí, una llarga recta mena cap a San Marcos.',
        },
      },
      {
        id: 'monte-do-gozo',
        offsetM: 14900,
        name: { en: 'Monte do Gozo', es: 'Monte do Gozo', ca: 'Monte do Gozo' },
        text: {
          en: 'From the hill of joy you see the cathedral towers at last. The first of a group to reach the top was named its king.',
          es: 'Desde este alto ves por fin las torres de la catedral. Al primero de cada grupo en coronarlo lo nombraban rey.',
          ca: 'Des de la muntanya del goig veus per fi les torres de la catedral. El primer de cada colla que hi arribava era proclamat rei.',
        },
      },
      {
        id: 'porta-do-camino',
        offsetM: 18600,
        name: { en: 'Porta do Camiño', es: 'Porta do Camiño', ca: 'Porta do Camiño' },
        text: {
          en: 'The gate has gone, but the name remains. This is where the Camino Francés enters the old city.',
          es: 'La puerta ya no existe, pero queda el nombre. Por aquí entra el Camino Francés en la ciudad vieja.',
          ca: 'La porta ja no hi és, però en queda el nom. Per aquí entra el Camí Francès a la ciutat vella.',
        },
      },
    ],
  },
];
