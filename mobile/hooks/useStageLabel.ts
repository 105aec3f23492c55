import { getStageStatus } from '@/domain/progress';
import type { RouteStage } from '@/domain/route';
import type { Run } from '@/domain/run';

import { useLocale } from './useLocale';

/** Returns a stage's accessible name: "Portomarín, 22.2 km, Stage 1, Reached". */
export function useStageLabel(run: Run, stage: RouteStage): string {
  const { t, language, formatter } = useLocale();
  return [
    stage.name[language],
    formatter.formatDistance(stage.lengthM),
    t('run.stageNumber', { number: stage.order }),
    t(`map.${getStageStatus(stage, run.progressM)}`),
  ].join(', ');
}
