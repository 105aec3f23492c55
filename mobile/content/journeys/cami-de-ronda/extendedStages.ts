import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'torroella',
    name: { en: 'Torroella', es: 'Torroella', ca: 'Torroella' },
    lengthM: 21900,
    story: {
      en: 'You cross the Ter into a town of straight medieval streets that meet at an arcaded square. The kings of Aragon kept a palace here, on the border with the counts of Empúries. Overhead lies the bare Montgrí. People call its outline the sleeping bishop, and say that the castle is the ring on his folded hands.',
      es: 'Cruzas el Ter y entras en una villa de calles medievales rectas que confluyen en una plaza porticada. Los reyes de Aragón tenían aquí un palacio, en la frontera con el condado de Empúries. Por encima se extiende el Montgrí, pelado. Dicen que su silueta es un obispo dormido, y el castillo, el anillo de sus manos cruzadas.',
      ca: 'Travesses el Ter i entres en una vila de carrers medievals ben rectes que van a parar a una plaça porxada. Els comtes reis hi tenien un palau, a la frontera amb el comtat d’Empúries. Al damunt jeu el Montgrí, pelat. Diuen que la silueta és un bisbe adormit, i el castell, l’anell de les mans plegades.',
    },
    sights: [
      {
        id: 'pinewoods-of-begur',
        offsetM: 3800,
        name: { en: 'Pinewoods of Begur', es: 'Pinares de Begur', ca: 'Pinedes de Begur' },
        text: {
          en: 'There is sand underfoot, though the sea is well behind you. These pines hold down dunes that the north wind blew inland.',
          es: 'Pisas arena, aunque el mar ya queda lejos. Estos pinos sujetan las dunas que la tramontana empujó tierra adentro.',
          ca: 'Trepitges sorra, tot i que el mar ja queda lluny. Aquests pins fixen les dunes que la tramuntana va empènyer terra endins.',
        },
      },
      {
        id: 'pals',
        offsetM: 8200,
        name: { en: 'Pals', es: 'Pals', ca: 'Pals' },
        text: {
          en: 'Lanes of golden stone climb to the round Torre de les Hores. Rice grows on the old marshes below.',
          es: 'Las callejas de piedra dorada suben hasta la Torre de les Hores, de planta circular. Abajo, en las antiguas marismas, crece el arroz.',
          ca: 'Els carrerons de pedra daurada pugen fins a la torre de les Hores, de planta rodona. A baix, als antics aiguamolls, hi creix l’arròs.',
        },
      },
      {
        id: 'fontclara',
        offsetM: 12600,
        name: { en: 'Fontclara', es: 'Fontclara', ca: 'Fontclara' },
        text: {
          en: 'The hamlet’s church of Sant Pau keeps Romanesque paintings in its apse.',
          es: 'La iglesia de Sant Pau, en esta aldea, conserva pinturas románicas en el ábside.',
          ca: 'L’església de Sant Pau, en aquest poblet, conserva pintures romàniques a l’absis.',
        },
      },
      {
        id: 'palau-sator',
        offsetM: 13800,
        name: { en: 'Palau-sator', es: 'Palau-sator', ca: 'Palau-sator' },
        text: {
          en: 'The village is still wound tightly around its castle keep. You enter under a gate tower with a clock.',
          es: 'El pueblo sigue apiñado en torno a la torre de su castillo. Se entra por un portal con reloj.',
          ca: 'El poble continua cargolat al voltant de la torre del castell. S’hi entra per un portal amb rellotge.',
        },
      },
      {
        id: 'fontanilles',
        offsetM: 17000,
        name: { en: 'Fontanilles', es: 'Fontanilles', ca: 'Fontanilles' },
        text: {
          en: 'A few stone houses and a church sit on a rise. The fields all around were once lagoon and marsh.',
          es: 'Unas pocas casas de piedra y una iglesia ocupan un altozano. Los campos de alrededor fueron laguna y marjal.',
          ca: 'Quatre cases de pedra i una església ocupen un pujol. Els camps del voltant havien estat estany i aiguamoll.',
        },
      },
      {
        id: 'gualta',
        offsetM: 19800,
        name: { en: 'Gualta bridge', es: 'Puente de Gualta', ca: 'Pont de Gualta' },
        text: {
          en: 'Low stone arches, some four centuries old, cross the old bed of the Daró. The paving still shows the ruts of carts.',
          es: 'Unos arcos bajos de piedra, de unos cuatro siglos, salvan el viejo cauce del Daró. En el empedrado aún se ven las roderas de los carros.',
          ca: 'Uns arcs baixos de pedra, d’uns quatre segles, salven el llit vell del Daró. A l’empedrat encara es veuen les roderes dels carros.',
        },
      },
    ],
  },
  {
    id: 'l-escala',
    name: { en: 'L’Escala', es: 'L’Escala', ca: 'L’Escala' },
    lengthM: 19500,
    story: {
      en: 'The path gives you back to the sea at a little beach where boats once unloaded salt. L’Escala still cures anchovies in it, layer by layer. Just along the shore is Empúries, where Greek sailors landed twenty-six centuries ago and decided to stay. The gulf of Roses curves away to the north. This is far enough; take off your shoes.',
      es: 'El camino te devuelve al mar en una playita donde las barcas descargaban la sal. En L’Escala aún se curan con ella las anchoas, capa a capa. Un poco más allá está Empúries, donde unos navegantes griegos desembarcaron hace veintiséis siglos y decidieron quedarse. El golfo de Roses se curva hacia el norte. Ya has llegado; descálzate.',
      ca: 'El camí et torna al mar en una platgeta on les barques descarregaven la sal. A l’Escala encara hi confiten les anxoves, capa sobre capa. Una mica més enllà hi ha Empúries, on uns navegants grecs van desembarcar fa vint-i-sis segles i van decidir quedar-se. El golf de Roses es corba cap al nord. Ja hi ets; descalça’t.',
    },
    sights: [
      {
        id: 'castell-del-montgri',
        offsetM: 2600,
        name: { en: 'Montgrí castle', es: 'Castillo del Montgrí', ca: 'Castell del Montgrí' },
        text: {
          en: 'James II began this square castle in 1294, and it was never finished. Its four round towers guard an empty court.',
          es: 'Jaime II empezó este castillo cuadrado en 1294, y nunca se terminó. Sus cuatro torres redondas guardan un patio vacío.',
          ca: 'Jaume II va començar aquest castell quadrat el 1294, i no es va acabar mai. Les quatre torres rodones guarden un pati buit.',
        },
      },
      {
        id: 'duna-continental',
        offsetM: 6200,
        name: { en: 'The inland dune', es: 'La duna continental', ca: 'La duna continental' },
        text: {
          en: 'Sand blown from the gulf of Roses once crept right across the massif. Foresters began stopping it with grass and pines in 1895.',
          es: 'La arena que el viento traía del golfo de Roses llegó a cruzar el macizo. En 1895 empezaron a frenarla con barrón y pinos.',
          ca: 'La sorra que el vent duia del golf de Roses va arribar a travessar el massís. El 1895 van començar a aturar-la amb borró i pins.',
        },
      },
      {
        id: 'montgri-plateau',
        offsetM: 9800,
        name: { en: 'Montgrí plateau', es: 'Altiplano del Montgrí', ca: 'Altiplà del Montgrí' },
        text: {
          en: 'Kermes oak and rosemary cover a table of limestone. The same rock dips under the sea and comes up as the Medes Islands.',
          es: 'Coscoja y romero cubren una meseta caliza. La misma roca se hunde en el mar y reaparece en las islas Medes.',
          ca: 'El garric i el romaní cobreixen un planell calcari. La mateixa roca s’enfonsa al mar i torna a sortir a les illes Medes.',
        },
      },
      {
        id: 'punta-ventosa',
        offsetM: 13000,
        name: { en: 'Punta Ventosa', es: 'Punta Ventosa', ca: 'Punta Ventosa' },
        text: {
          en: 'The cliff drops about a hundred metres, straight into the water. The windy point takes the full force of the tramuntana.',
          es: 'El acantilado cae a plomo unos cien metros sobre el agua. Aquí la tramontana sopla con toda su fuerza.',
          ca: 'El penya-segat cau a plom uns cent metres fins a l’aigua. Aquí la tramuntana bufa amb tota la força.',
        },
      },
      {
        id: 'cala-montgo',
        offsetM: 15000,
        name: { en: 'Cala Montgó', es: 'Cala Montgó', ca: 'Cala Montgó' },
        text: {
          en: 'A deep, round bay opens in the cliffs. The tower on the hill was built in the sixteenth century to watch for pirates.',
          es: 'Una bahía honda y redonda se abre entre acantilados. La torre del cerro se construyó en el siglo XVI para vigilar a los piratas.',
          ca: 'Una badia fonda i rodona s’obre entre penya-segats. La torre del turó es va bastir al segle XVI per vigilar els pirates.',
        },
      },
    ],
  },
];
