import { getRunRoute } from '@/content/catalog';
import { getProgress } from '@/domain/progress';
import type { Run } from '@/domain/run';

import { useLocale } from './useLocale';

type RunText = {
  title: string;
  /** The path's text alternative: "Stage 3 of 8, 62 percent, 1.4 km to go". */
  summary: string;
  /** "Hero Mode" and "Extended route", where they apply. */
  modeLabels: string[];
};

export function useRunText(run: Run): RunText {
  const { t, language, formatter } = useLocale();
  const route = getRunRoute(run);
  const { stage, percent, stageRemainingM, isComplete } = getProgress(route, run.progressM);
  return {
    title: route.journey.title[language],
    summary: isComplete
      ? t('run.summaryComplete', { distance: formatter.formatDistance(route.totalM) })
      : t('run.summary', {
          number: stage.order,
          total: route.stages.length,
          percent,
          distance: formatter.formatRemainingDistance(stageRemainingM),
        }),
    modeLabels: [
      ...(run.mode === 'hero' ? [t('common.heroMode')] : []),
      ...(run.extended ? [t('common.extendedRoute')] : []),
    ],
  };
}
