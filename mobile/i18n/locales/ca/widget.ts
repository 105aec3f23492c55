import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  stage: 'Etapa {{number}}',
  stageOfCount: 'Etapa {{number}} de {{total}}',
  remaining: 'Falten {{distance}}',
  nextSight: 'Després: {{name}} · {{distance}}',
  paused: 'En pausa',
  finished: 'Viatge completat',
  arrived: 'Has arribat',
  updated: 'Actualitzat: {{date}}',
  allowAccess: 'Dona accés als passos per continuar caminant',
  emptyTitle: 'Encara cap viatge',
  emptyAction: 'Tria un camí',
  notice: {
    channel: 'Etapa completada',
    stageTitle: 'Etapa {{number}} completada',
    stagesTitle: 'Etapes {{first}} a {{last}} completades',
    journeyTitle: 'Viatge completat',
    discoveryTitle: 'Alguna cosa t’espera al camí',
  },
};
