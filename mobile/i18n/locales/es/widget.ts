import type { widget as english } from '../en/widget';

export const widget: typeof english = {
  stage: 'Etapa {{number}}',
  stageOfCount: 'Etapa {{number}} de {{total}}',
  remaining: 'Quedan {{distance}}',
  nextSight: 'Después: {{name}} · {{distance}}',
  paused: 'En pausa',
  finished: 'Viaje completado',
  arrived: 'Has llegado',
  updated: 'Actualizado: {{date}}',
  allowAccess: 'Da acceso a tus pasos para seguir caminando',
  emptyTitle: 'Aún no hay viaje',
  emptyAction: 'Elige un camino',
  notice: {
    channel: 'Etapa completada',
    stageTitle: 'Etapa {{number}} completada',
    stagesTitle: 'Etapas {{first}} a {{last}} completadas',
    journeyTitle: 'Viaje completado',
    discoveryTitle: 'Algo te espera en el camino',
  },
};
