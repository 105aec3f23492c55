import { findJourney } from '@/content/catalog';
import { isUnfinished, type Run, type RunState } from '@/domain/run';
import type { AppState } from '@/stores/appState';

type WidgetRunState = Pick<AppState, 'runs' | 'celebrations' | 'widgetRunId'>;

const STATE_ORDER: RunState[] = ['active', 'completed', 'paused'];

/**
 * Returns the runs that a widget can show: the chosen one, then active, completed and paused
 * runs, newest first. A completed run is included until its sheet is dismissed.
 */
export function selectWidgetRuns({ runs, celebrations, widgetRunId }: WidgetRunState): Run[] {
  const hasPendingSheet = (run: Run): boolean =>
    celebrations.some(({ kind, runId }) => kind === 'journey' && runId === run.id);
  const getRank = (run: Run): number =>
    run.id === widgetRunId ? -1 : STATE_ORDER.indexOf(run.state);

  return runs
    .filter((run) => (isUnfinished(run) || hasPendingSheet(run)) && findJourney(run.journeyId))
    .sort((left, right) => getRank(left) - getRank(right) || right.startedAt - left.startedAt);
}

/** Returns the run that the small and medium widgets show. */
export function selectWidgetRun(state: WidgetRunState): Run | null {
  return selectWidgetRuns(state)[0] ?? null;
}
