import type { Journey } from './journey';
import { isUnfinished, type Run, type RunOptions } from './run';

/** Returns true when starting or resuming such a run needs a subscription. */
export function requiresVoyager(
  journey: Journey,
  options: Pick<RunOptions, 'mode' | 'extended'>,
): boolean {
  return journey.tier === 'voyager' || options.mode === 'hero' || options.extended;
}

/** Returns true for a quest with a completed normal run, whatever the user's tier. */
export function isHeroModeAvailable(journey: Journey, runs: Run[]): boolean {
  return (
    journey.kind === 'fantasy' &&
    runs.some(
      (run) => run.journeyId === journey.id && run.mode === 'normal' && run.state === 'completed',
    )
  );
}

/** Returns the journey's newest active or paused run. `runs` is oldest first. */
export function findUnfinishedRun(runs: Run[], journeyId: string): Run | undefined {
  return runs.findLast((run) => run.journeyId === journeyId && isUnfinished(run));
}

export function hasCompletedRun(runs: Run[], journeyId: string): boolean {
  return runs.some((run) => run.journeyId === journeyId && run.state === 'completed');
}
