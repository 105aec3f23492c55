/** Epoch milliseconds. */
export type Instant = number;
/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

export type RunMode = 'normal' | 'hero';
export type RunState = 'active' | 'paused' | 'completed' | 'abandoned';
export type PauseReason = 'user' | 'lapse';

/** An interval during which a run was active. `endsAt` is null while it still is. */
export type CreditWindow = { startsAt: Instant; endsAt: Instant | null };

/** What the user chooses when starting a run. */
export type RunOptions = { journeyId: string; mode: RunMode; extended: boolean };

/** One walk of one journey. Every field syncs; none holds health data. */
export type Run = RunOptions & {
  id: string;
  state: RunState;
  /** Null unless `state` is `paused`. */
  pauseReason: PauseReason | null;
  progressM: number;
  startedAt: Instant;
  /** End of the latest health sample credited. */
  lastCreditedAt: Instant;
  completedAt: Instant | null;
  updatedAt: Instant;
  stateUpdatedAt: Instant;
  creditWindows: CreditWindow[];
};

export type EarnedCoin = { coinId: string; earnedAt: Instant; activeJourneyId: string };

/** One day of health data and what it added to each run. Never leaves the device. */
export type DailyCredit = {
  date: LocalDate;
  startsAt: Instant;
  endsAt: Instant;
  /** 07:00 in the time zone in which the day was first read. */
  dawnEndsAt: Instant;
  steps: number;
  dawnSteps: number;
  distanceM: number;
  /** True when `distanceM` was derived from `steps`. */
  isEstimated: boolean;
  /** Metres credited, by run id. */
  creditedTo: Record<string, number>;
};

/** A sheet that is owed to the user. */
export type Celebration = { id: string; runId: string } & (
  | { kind: 'stage'; firstStageIndex: number; lastStageIndex: number }
  | { kind: 'journey'; coinIds: string[] }
  | { kind: 'secret'; coinId: string }
);

export function isUnfinished(run: Run): boolean {
  return run.state === 'active' || run.state === 'paused';
}

/** Returns the timestamp of a local edit, which is later than `previous` whatever the clock says. */
export function getEditTimestamp(previous: Instant, now: Instant): Instant {
  return Math.max(now, previous + 1);
}

/** Returns when a finished run was completed or abandoned. */
export function getEndedAt(run: Run): Instant {
  return run.completedAt ?? run.stateUpdatedAt;
}
