import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'laugavegur',
  kind: 'real',
  tier: 'voyager',
  title: { en: 'Laugavegur', es: 'Laugavegur', ca: 'Laugavegur' },
  region: {
    en: 'Southern Highlands, Iceland',
    es: 'Tierras Altas, Islandia',
    ca: 'Terres Altes, Islàndia',
  },
  description: {
    en: 'The way of the hot springs crosses Iceland’s highlands from hut to hut, in the few summer weeks when the snow allows. You start among steaming hills of ochre and pink, wade cold rivers, cross a desert of black sand and end in a birch wood between glaciers.',
    es: 'El camino de las aguas termales cruza el interior de Islandia de refugio en refugio, las pocas semanas de verano en que la nieve lo permite. Empiezas entre colinas humeantes, ocres y rosadas, vadeas ríos helados, atraviesas un desierto de arena negra y terminas en un abedular entre glaciares.',
    ca: 'El camí de les aigües termals travessa l’interior d’Islàndia de refugi en refugi, les poques setmanes d’estiu que la neu ho permet. Comences entre turons fumejants, ocres i rosats, passes rius glaçats a gual, creues un desert de sorra negra i acabes en un bedollar entre glaceres.',
  },
  startName: { en: 'Landmannalaugar', es: 'Landmannalaugar', ca: 'Landmannalaugar' },
  endingTitle: { en: 'Among the birches', es: 'Entre abedules', ca: 'Entre bedolls' },
  extendedEndingTitle: {
    en: 'From the highlands to the sea',
    es: 'De las alturas al mar',
    ca: 'De les altures al mar',
  },
};
