import { compareTuples } from './compareTuples';
import type { Entitlement } from './entitlement';
import type { Instant, Run } from './run';
import { pauseRun, resumeRun } from './runLifecycle';

function getSlotLimit(entitlement: Entitlement): number {
  return entitlement.voyager ? 3 : 1;
}

export function getActiveRuns(runs: Run[]): Run[] {
  return runs.filter((run) => run.state === 'active');
}

/** Returns the runs that count against the limit when a run starts: active or paused by the user. */
export function getSlotRuns(runs: Run[]): Run[] {
  return runs.filter((run) => run.state === 'active' || run.pauseReason === 'user');
}

export function hasSlotToStart(runs: Run[], entitlement: Entitlement): boolean {
  return getSlotRuns(runs).length < getSlotLimit(entitlement);
}

export function hasSlotToResume(runs: Run[], entitlement: Entitlement): boolean {
  return getActiveRuns(runs).length < getSlotLimit(entitlement);
}

function sortByPriority(runs: Run[]): Run[] {
  return [...runs].sort((left, right) =>
    compareTuples(
      [right.updatedAt, right.startedAt, right.id],
      [left.updatedAt, left.startedAt, left.id],
    ),
  );
}

/** Pauses the active runs beyond the limit, sparing the most recently updated. Returns only those. */
export function pauseExcessRuns(runs: Run[], entitlement: Entitlement, now: Instant): Run[] {
  return sortByPriority(getActiveRuns(runs))
    .slice(getSlotLimit(entitlement))
    .map((run) => pauseRun(run, 'lapse', now));
}

/** Resumes, up to the limit, the runs that a lapse paused. Returns only those. */
export function resumeLapsedRuns(runs: Run[], entitlement: Entitlement, now: Instant): Run[] {
  const freeSlotCount = Math.max(getSlotLimit(entitlement) - getActiveRuns(runs).length, 0);
  return sortByPriority(runs.filter((run) => run.pauseReason === 'lapse'))
    .slice(0, freeSlotCount)
    .map((run) => resumeRun(run, now));
}
