import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'drifting-orchard',
  kind: 'fantasy',
  tier: 'voyager',
  title: { en: 'The Drifting Orchard', es: 'El huerto a la deriva', ca: 'L’hort a la deriva' },
  region: { en: 'The Loose Islands', es: 'Las Islas Sueltas', ca: 'Les Illes Soltes' },
  description: {
    en: 'Tamsin makes the ropes that hold the floating islands together, and nothing she has tied has ever come undone. Her late father’s pear orchard is the best-kept in the sky. Every spring it blossoms until the branches creak, and for seven years it has not borne one pear. She is off to ask why. You carry the sandwiches.',
    es: 'Tomasa hace las sogas que sujetan las islas flotantes, y jamás se le ha soltado un nudo. El huerto de perales de su difunto padre es el mejor cuidado del cielo. Cada primavera florece hasta que crujen las ramas, y lleva siete años sin dar una pera. Ella sale a averiguar por qué. Tú llevas los bocadillos.',
    ca: 'La Tomasa fa les cordes que lliguen les illes flotants, i no se li ha desfet mai cap nus. L’hort de pereres del seu difunt pare és el més ben cuidat del cel. Cada primavera floreix fins que cruixen les branques, i fa set anys que no dona ni una pera. Vol saber per què. Tu portes els entrepans.',
  },
  startName: { en: 'The Ropewalk', es: 'La Cordelería', ca: 'La Corderia' },
  endingTitle: { en: 'It takes two trees', es: 'Hacen falta dos árboles', ca: 'Calen dos arbres' },
  extendedEndingTitle: null,
};
