import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'montserrat',
  kind: 'real',
  tier: 'free',
  title: { en: 'Montserrat', es: 'Montserrat', ca: 'Montserrat' },
  region: { en: 'Catalonia', es: 'Cataluña', ca: 'Catalunya' },
  description: {
    en: 'Climb from the river Llobregat to a monastery on a ledge, then on among rounded stone needles to the highest point of the serrated mountain. Pilgrims have come this way for a thousand years, through holm oak and rosemary, with the bells somewhere above them.',
    es: 'Sube desde el Llobregat hasta un monasterio asentado en una repisa y sigue, entre agujas de piedra, hasta lo más alto de la montaña serrada. Hace mil años que los peregrinos vienen por aquí, entre encinas y romero, mientras arriba suenan las campanas.',
    ca: 'Puja des del Llobregat fins a un monestir posat en un replà i continua, entre agulles de pedra, fins al punt més alt de la muntanya serrada. Fa mil anys que els romeus passen per aquí, entre alzines i romaní, mentre a dalt toquen les campanes.',
  },
  startName: { en: 'Monistrol', es: 'Monistrol', ca: 'Monistrol' },
  endingTitle: {
    en: 'The top of Montserrat',
    es: 'En lo alto de Montserrat',
    ca: 'Al cim de Montserrat',
  },
  extendedEndingTitle: {
    en: 'Where the story began',
    es: 'Donde empezó la historia',
    ca: 'On va començar la història',
  },
};
