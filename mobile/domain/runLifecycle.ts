import { closeWindow, openWindow } from './creditWindows';
import { getEditTimestamp, type Instant, type PauseReason, type Run, type RunOptions } from './run';

export function createRun(id: string, options: RunOptions, now: Instant): Run {
  return {
    id,
    journeyId: options.journeyId,
    mode: options.mode,
    extended: options.extended,
    state: 'active',
    pauseReason: null,
    progressM: 0,
    startedAt: now,
    lastCreditedAt: now,
    completedAt: null,
    updatedAt: now,
    stateUpdatedAt: now,
    creditWindows: openWindow([], now),
  };
}

function changeState(run: Run, state: Run['state'], now: Instant): Run {
  const changeWindows = state === 'active' ? openWindow : closeWindow;
  return {
    ...run,
    state,
    pauseReason: null,
    creditWindows: changeWindows(run.creditWindows, now),
    updatedAt: getEditTimestamp(run.updatedAt, now),
    stateUpdatedAt: getEditTimestamp(run.stateUpdatedAt, now),
  };
}

export function pauseRun(run: Run, pauseReason: PauseReason, now: Instant): Run {
  return { ...changeState(run, 'paused', now), pauseReason };
}

/** `run` must be paused. */
export function resumeRun(run: Run, now: Instant): Run {
  return changeState(run, 'active', now);
}

export function abandonRun(run: Run, now: Instant): Run {
  return changeState(run, 'abandoned', now);
}

export function completeRun(run: Run, walkedAt: Instant, now: Instant): Run {
  return { ...changeState(run, 'completed', now), completedAt: Math.max(walkedAt, run.startedAt) };
}
