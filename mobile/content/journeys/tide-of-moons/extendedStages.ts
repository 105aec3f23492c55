import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'new-tideline',
    name: { en: 'The New Tideline', es: 'La Nueva Orilla', ca: 'La Nova Riba' },
    lengthM: 3800,
    story: {
      en: 'The sea strolls back, and you step up onto an island. With six moons, Tolliver reckons, high water will come one hand higher than it ever has. He is anxious about what his moon may spoil, so you go along the beach moving things: a sandal, a plover’s nest, the plover. Then you find a rope, new and neatly coiled, made fast to a ring. It leads inland, up a dry creek and out of sight among the sea lavender. “Who,” says Tolliver, “moors anything up there?”',
      es: 'El mar vuelve sin prisa y tú subes a una isla. Con seis lunas, calcula don Tolomeo, la pleamar llegará un palmo más arriba que nunca. Le preocupa que su luna estropee algo, así que recorres la playa apartando cosas: una sandalia, un nido de chorlito, el chorlito. Entonces encuentras un cabo nuevo, bien amarrado a una argolla. Se va tierra adentro, por un caño seco, y se pierde entre las siemprevivas. «¿Y a quién se le ocurre», dice don Tolomeo, «amarrar nada allá arriba?».',
      ca: 'El mar torna xino-xano i tu puges a una illa. Amb sis llunes, calcula el senyor Tomeu, la plenamar arribarà un pam més amunt que mai. Té por que la seva lluna faci algun estrall, i per això ressegueixes la platja apartant coses: una sandàlia, un niu de corriol, el corriol. Llavors trobes una corda nova, ben amarrada a una anella. Se’n va terra endins, per un rec eixut, i es perd entre les ensopegueres. «I a qui se li acut», diu el senyor Tomeu, «d’amarrar res allà dalt?».',
    },
    sights: [
      {
        id: 'first-small-wave',
        offsetM: 1900,
        name: { en: 'The first small wave', es: 'La primera olita', ca: 'La primera onadeta' },
        text: {
          en: 'It comes in after all the others and falls over. Tolliver records it as excellent.',
          es: 'Llega después de todas las demás y se cae de bruces. Don Tolomeo la anota como excelente.',
          ca: 'Arriba després de totes les altres i cau de morros. El senyor Tomeu l’anota com a excel·lent.',
        },
      },
    ],
  },
  {
    id: 'dry-boat',
    name: { en: 'The Dry Boat', es: 'La Barca en Seco', ca: 'La Barca en Sec' },
    lengthM: 4200,
    story: {
      en: 'The rope ends at a boat in a meadow, with geraniums on deck and an old woman at the tiller. Pinned beside her is Tolliver’s first tide table, brown with age. She built exactly where it said the water would one day reach. “But everyone laughed at that,” he says. “I thought it looked carefully done,” she says. The tide comes whispering through the grass. It stops just short; then the small moon clears the dunes, and the geraniums tremble, and lift. She moves a cushion for you both. “Right on time,” she says.',
      es: 'El cabo termina en una barca en mitad de un prado, con geranios en cubierta y una anciana al timón. A su lado, clavada, amarillea la primera tabla de mareas de don Tolomeo. Ella construyó la barca justo donde la tabla decía que llegaría el agua. «Pero si todos se rieron», dice él. «A mí me pareció hecha con esmero». La marea viene susurrando por la hierba. Se queda corta; entonces la luna pequeña asoma tras las dunas, y los geranios tiemblan y se elevan. La mujer os hace sitio. «Puntualísima», dice.',
      ca: 'La corda s’acaba en una barca al mig d’un prat, amb geranis a coberta i una velleta al timó. Al costat, clavada, hi grogueja la primera taula de marees del senyor Tomeu. Ella va fer la barca just on la taula deia que arribaria l’aigua. «Però si tothom se’n va riure», diu ell. «A mi em va semblar feta a consciència». La marea ve xiuxiuejant per l’herba. Fa curt; llavors la lluna petita treu el nas rere les dunes, i els geranis tremolen i s’alcen. La dona us fa lloc. «Ben puntual», diu.',
    },
    sights: [
      {
        id: 'anchor-in-the-clover',
        offsetM: 2100,
        name: {
          en: 'An anchor in the clover',
          es: 'Un ancla entre tréboles',
          ca: 'Una àncora entre trèvols',
        },
        text: {
          en: 'It has never been wet, except by rain. Someone oils it every spring.',
          es: 'No se ha mojado nunca, salvo de lluvia. Alguien la engrasa cada primavera.',
          ca: 'No s’ha mullat mai, si no és de pluja. Algú la greixa cada primavera.',
        },
      },
    ],
  },
];
