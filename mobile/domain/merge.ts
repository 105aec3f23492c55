/** Merges are commutative, associative and idempotent, and identical to the server's. */
import { compareTuples, type Tuple } from './compareTuples';
import type { TrackedRun } from './crediting';
import { findFirstDifference } from './creditWindows';
import type { EarnedCoin, Run, RunState } from './run';
import type { Settings } from './settings';

const FINALITY: Record<RunState, number> = { active: 0, paused: 0, abandoned: 1, completed: 2 };
const PAUSE_RANK = { lapse: 1, user: 2 };

/** Returns the value with the greater key, or `left` when the keys are equal. */
function pickGreater<Value>(left: Value, right: Value, getKey: (value: Value) => Tuple): Value {
  return compareTuples(getKey(right), getKey(left)) > 0 ? right : left;
}

function getProgressKey(run: Run): Tuple {
  return [run.progressM, run.updatedAt, run.lastCreditedAt];
}

function getStateKey(run: Run): Tuple {
  return [
    FINALITY[run.state],
    run.stateUpdatedAt,
    run.state === 'paused',
    run.pauseReason ? PAUSE_RANK[run.pauseReason] : 0,
    run.completedAt ?? -1,
    ...run.creditWindows.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt ?? -1]),
  ];
}

function getIdentityKey(run: Run): Tuple {
  return [run.startedAt, run.journeyId, run.mode === 'hero', run.extended];
}

/**
 * Progress and state merge separately, so that distance on one device cannot undo a pause or an
 * abandonment on another. Returns `left` itself when `right` adds nothing to it.
 */
export function mergeRuns(left: Run, right: Run): Run {
  const identity = pickGreater(left, right, getIdentityKey);
  const progress = pickGreater(left, right, getProgressKey);
  const state = pickGreater(left, right, getStateKey);
  if (identity === left && progress === left && state === left) {
    return left;
  }
  return {
    ...identity,
    progressM: progress.progressM,
    updatedAt: progress.updatedAt,
    lastCreditedAt: progress.lastCreditedAt,
    state: state.state,
    pauseReason: state.pauseReason,
    completedAt: state.completedAt,
    stateUpdatedAt: state.stateUpdatedAt,
    creditWindows: state.creditWindows,
  };
}

/** Keeps the earlier award. Returns `left` itself when `right` adds nothing to it. */
export function mergeCoins(left: EarnedCoin, right: EarnedCoin): EarnedCoin {
  const getKey = (coin: EarnedCoin): Tuple => [coin.earnedAt, coin.activeJourneyId];
  return compareTuples(getKey(right), getKey(left)) < 0 ? right : left;
}

/** Keeps the later edit. Returns `left` itself when `right` adds nothing to it. */
export function mergeSettings(left: Settings, right: Settings): Settings {
  return pickGreater(left, right, ({ updatedAt, units, language, appearance }) => [
    updatedAt,
    units,
    language ?? '',
    appearance,
  ]);
}

/** Merges `remote` in. It becomes the baseline if it is new here or has strictly more progress. */
export function mergeTrackedRun(local: TrackedRun | undefined, remote: Run): TrackedRun {
  const { progressM, lastCreditedAt, startedAt } = remote;
  const baseline = { progressM, lastCreditedAt, partialDayM: 0 };
  if (!local) {
    return { run: remote, baseline, latestSampleEndsAt: startedAt, unreadSince: startedAt };
  }

  const run = mergeRuns(local.run, remote);
  const isAhead = progressM > local.run.progressM;
  const unreadInstants = [
    local.unreadSince,
    isAhead ? lastCreditedAt : null,
    findFirstDifference(local.run.creditWindows, run.creditWindows),
  ].filter((instant) => instant !== null);
  return {
    run,
    baseline: isAhead ? baseline : local.baseline,
    latestSampleEndsAt: local.latestSampleEndsAt,
    unreadSince: unreadInstants.length > 0 ? Math.min(...unreadInstants) : null,
  };
}
