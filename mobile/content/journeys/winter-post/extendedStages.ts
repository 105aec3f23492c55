import type { StageContent } from '@/domain/journey';

export const extendedStages: StageContent[] = [
  {
    id: 'mitten-rock',
    name: { en: 'Mitten Rock', es: 'Peña de la Manopla', ca: 'Roca de la Manyopla' },
    lengthM: 9200,
    story: {
      en: 'Bodil intends to answer every page, but one has no signature. It is the sheet from the pass, and says only, “Thank you for not stopping ringing.” The paper smells of salt. So you go north, off duty, with the red blanket on her back. At a rock shaped like a mitten she halts. She passed here in the great blizzard, twenty winters ago. “I remember, because I was tired, and I walked very slowly. But I met no one.” In a dry cleft of the rock, someone has left fresh lichen.',
      es: 'Bodil piensa contestar todas las hojas, pero hay una sin firma. Es la del collado, y solo dice: «Gracias por no dejar de sonar». El papel huele a sal. Así que salís hacia el norte, fuera de servicio, ella con su manta roja. Ante una peña con forma de manopla se detiene. Pasó por aquí en la gran ventisca, hace veinte inviernos. «Me acuerdo porque estaba cansada y fui muy despacio. Pero no me crucé con nadie». En una grieta seca de la peña, alguien ha dejado liquen fresco.',
      ca: 'La Bodil vol contestar tots els fulls, però n’hi ha un sense signar. És el del coll, i només diu: «Gràcies per no deixar de sonar». El paper fa olor de sal. De manera que tireu cap al nord, fora de servei, ella amb la manta vermella. Davant d’una roca amb forma de manyopla s’atura. Hi va passar durant el gran torb, fa vint hiverns. «Me’n recordo perquè estava cansada i anava molt a poc a poc. Però no vaig trobar ningú». En una escletxa eixuta de la roca, algú hi ha deixat liquen fresc.',
    },
    sights: [
      {
        id: 'foxs-parcel',
        offsetM: 4600,
        name: { en: 'The fox’s parcel', es: 'El paquete del zorro', ca: 'El paquet de la guineu' },
        text: {
          en: 'A white fox drops a twig at Bodil’s feet for delivery. She explains that she has retired, then takes it anyway.',
          es: 'Un zorro blanco deja una ramita a los pies de Bodil, para enviar. Ella le explica que está jubilada y luego se la lleva igualmente.',
          ca: 'Una guineu blanca deixa un branquilló als peus de la Bodil, per enviar. Ella li explica que està jubilada i després se l’endú igualment.',
        },
      },
    ],
  },
  {
    id: 'bell-cape',
    name: { en: 'Bell Cape', es: 'Cabo de la Campana', ca: 'Cap de la Campana' },
    lengthM: 9600,
    story: {
      en: 'A young woman keeps the fog bell here. When she hears Bodil’s, she shuts her eyes. “I was six,” she says. “I’d sat down by that rock. Then a bell went by, slowly enough for me to follow, all the way to our fence. You never knew I was behind you.” She had her own bell cast to the same note. Eleven boats have come home on it. Bodil is silent. All these years she has thought of that as the one night she was late. “Take a letter,” she tells you. “Dear madam. It was no trouble.”',
      es: 'Una joven cuida aquí la campana de niebla. Al oír el cencerro, cierra los ojos. «Tenía seis años», dice. «Me había sentado junto a la peña. Entonces pasó un cencerro, tan despacio que pude seguirlo hasta nuestra cerca. Nunca supiste que iba detrás». Mandó fundir su campana con la misma nota. Once barcas han vuelto a casa gracias a ella. Bodil calla. Para ella, aquella había sido siempre la noche en que llegó tarde. «Toma nota», te dice. «Muy señora mía: no fue ninguna molestia».',
      ca: 'Una noia té cura de la campana de boira. En sentir l’esquella, tanca els ulls. «Tenia sis anys», diu. «M’havia assegut vora la roca. Llavors va passar una esquella, tan a poc a poc que la vaig poder seguir fins a casa. No vas saber mai que et venia al darrere». Va fer fondre la campana amb la mateixa nota. Onze barques han tornat a port gràcies a ella. La Bodil calla. Per a ella, aquella havia estat sempre la nit que va fer tard. «Pren nota», et diu. «Benvolguda senyora: no va ser cap molèstia».',
    },
    sights: [
      {
        id: 'echo-too-early',
        offsetM: 4800,
        name: { en: 'An echo too early', es: 'Un eco adelantado', ca: 'Un eco avançat' },
        text: {
          en: 'From the sea fog comes a note just like Bodil’s bell, but larger. She was standing still at the time.',
          es: 'De la niebla del mar llega una nota igual que la del cencerro, pero más grande. Bodil estaba quieta.',
          ca: 'De la boira del mar arriba una nota igual que la de l’esquella, però més grossa. La Bodil no s’havia mogut.',
        },
      },
    ],
  },
];
