import type { JourneyOverview } from '@/domain/journey';

export const overview: JourneyOverview = {
  id: 'camino-sarria',
  kind: 'real',
  tier: 'free',
  title: { en: 'Camino de Santiago', es: 'Camino de Santiago', ca: 'Camí de Sant Jaume' },
  region: { en: 'Galicia, Spain', es: 'Galicia, España', ca: 'Galícia, Espanya' },
  description: {
    en: 'Follow the yellow arrows from Sarria along the last five stages of the Camino Francés. Sunken lanes lead through oak woods, wet pastures and stone hamlets to the cathedral of Santiago. Beyond it, a quieter road goes on to the Atlantic at Fisterra and Muxía.',
    es: 'Sigue las flechas amarillas desde Sarria por las cinco últimas etapas del Camino Francés. Las corredoiras te llevan entre robledales, prados húmedos y aldeas de piedra hasta la catedral de Santiago. Más allá, un camino más tranquilo continúa hasta el Atlántico, en Fisterra y Muxía.',
    ca: 'Segueix les fletxes grogues des de Sarria per les cinc últimes etapes del Camí Francès. Els camins fondos et porten entre rouredes, prats humits i llogarets de pedra fins a la catedral de Santiago. Més enllà, una ruta més tranquil·la continua fins a l’Atlàntic, a Fisterra i Muxía.',
  },
  startName: { en: 'Sarria', es: 'Sarria', ca: 'Sarria' },
  endingTitle: {
    en: 'You have reached Santiago',
    es: 'Has llegado a Santiago',
    ca: 'Has arribat a Santiago',
  },
  extendedEndingTitle: {
    en: 'Where the land ends',
    es: 'Donde acaba la tierra',
    ca: 'On s’acaba la terra',
  },
};
