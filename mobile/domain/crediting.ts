import { clipWindows, type ClosedWindow } from './creditWindows';
import { findDay, getDaysAfter, putDay } from './dayHistory';
import {
  getDistanceWithin,
  isSameWindow,
  roundDistance,
  type DayMeasurement,
} from './dayMeasurement';
import { getEditTimestamp, type DailyCredit, type Instant, type LocalDate, type Run } from './run';
import { completeRun } from './runLifecycle';

/** Progress made elsewhere. Only distance walked after `lastCreditedAt` is added to it. */
export type Baseline = {
  progressM: number;
  lastCreditedAt: Instant;
  /** Eligible distance after `lastCreditedAt` on the day that contains it. */
  partialDayM: number;
};

/** A run, with what this device must remember in order to credit it. */
export type TrackedRun = {
  run: Run;
  baseline: Baseline | null;
  /** End of the latest sample counted for the run here, whether or not it raised `progressM`. */
  latestSampleEndsAt: Instant;
  /** Set when a merge changed what is eligible: days from this instant must be read again. */
  unreadSince: Instant | null;
};

export function trackRun(run: Run): TrackedRun {
  return { run, baseline: null, latestSampleEndsAt: run.startedAt, unreadSince: null };
}

/** Returns the eligible parts of `day` after the baseline, if `day` contains the baseline's end. */
function getPartialDayWindows({ run, baseline }: TrackedRun, day: ClosedWindow): ClosedWindow[] {
  return baseline && baseline.lastCreditedAt > day.startsAt
    ? clipWindows(run.creditWindows, { startsAt: baseline.lastCreditedAt, endsAt: day.endsAt })
    : [];
}

/** Returns the distinct parts of `day` that must be totalled separately to credit `trackedRuns`. */
export function getRequiredParts(trackedRuns: TrackedRun[], day: ClosedWindow): ClosedWindow[] {
  return trackedRuns
    .flatMap((tracked) => [
      ...clipWindows(tracked.run.creditWindows, day),
      ...getPartialDayWindows(tracked, day),
    ])
    .filter(
      (part, index, parts) =>
        !isSameWindow(part, day) && parts.findIndex((other) => isSameWindow(other, part)) === index,
    );
}

/** Returns the days that added distance to `run`, oldest first. */
export function getCreditedDays(days: DailyCredit[], run: Run): DailyCredit[] {
  return getDaysAfter(days, run.startedAt).filter((day) => day.creditedTo[run.id] > 0);
}

/** Returns the last millisecond of the latest day in `creditedDays`, or `now` if that is earlier. */
export function getWalkedAt(creditedDays: DailyCredit[], now: Instant): Instant {
  return Math.min((creditedDays.at(-1)?.endsAt ?? Infinity) - 1, now);
}

/**
 * Returns the greater of this device's own total and the baseline plus the distance after it.
 * They are never added together, because two devices may read the same health store.
 */
function getCountedDistanceM({ run, baseline }: TrackedRun, days: DailyCredit[]): number {
  let ownTotalM = 0;
  let baselineTotalM = baseline ? baseline.progressM + baseline.partialDayM : 0;
  for (const day of getDaysAfter(days, run.startedAt)) {
    const creditedM = day.creditedTo[run.id] ?? 0;
    ownTotalM += creditedM;
    if (baseline && day.startsAt >= baseline.lastCreditedAt) {
      baselineTotalM += creditedM;
    }
  }
  return roundDistance(Math.max(ownTotalM, baselineTotalM));
}

export type CreditResult = { tracked: TrackedRun; days: DailyCredit[] };

function putCredit(
  days: DailyCredit[],
  day: DailyCredit,
  run: Run,
  creditedM: number,
): DailyCredit[] {
  return putDay(days, { ...day, creditedTo: { ...day.creditedTo, [run.id]: creditedM } });
}

/** Raises the day's `creditedTo` to its eligible distance. Returns `previous` if nothing rose. */
function countDay(previous: CreditResult, measurement: DayMeasurement): CreditResult {
  const { run, baseline, latestSampleEndsAt } = previous.tracked;
  const day = findDay(previous.days, measurement.date);
  const windows = clipWindows(run.creditWindows, measurement);
  if (!day || windows.length === 0) {
    return previous;
  }

  const creditedM = day.creditedTo[run.id] ?? 0;
  const eligibleM = getDistanceWithin(measurement, windows);
  const partialDayM = getDistanceWithin(measurement, getPartialDayWindows(previous.tracked, day));
  const hasBaselineRisen = baseline !== null && partialDayM > baseline.partialDayM;
  if (eligibleM <= creditedM && !hasBaselineRisen) {
    return previous;
  }

  const sampleEndsAt = Math.min(
    Math.ceil(measurement.latestSampleEndsAt ?? Infinity),
    windows[windows.length - 1].endsAt,
  );
  const tracked: TrackedRun = {
    ...previous.tracked,
    baseline: hasBaselineRisen ? { ...baseline, partialDayM } : baseline,
    latestSampleEndsAt: Math.max(latestSampleEndsAt, sampleEndsAt),
  };
  return { tracked, days: putCredit(previous.days, day, run, Math.max(creditedM, eligibleM)) };
}

/** Takes the distance beyond the finish out of the credit of the day that reached it. */
function removeExcess(result: CreditResult, date: LocalDate, excessM: number): CreditResult {
  const { tracked, days } = result;
  const day = findDay(days, date);
  const creditedM = roundDistance((day?.creditedTo[tracked.run.id] ?? 0) - excessM);
  return day && creditedM > 0
    ? { tracked, days: putCredit(days, day, tracked.run, creditedM) }
    : result;
}

type CreditInput = CreditResult & {
  /** Oldest first, each already recorded in `days`. */
  measurements: DayMeasurement[];
  totalM: number;
  now: Instant;
};

/** Credits an unfinished run with each day's increase, up to the day on which it finishes. */
export function creditRun({ measurements, totalM, now, ...initial }: CreditInput): CreditResult {
  let result: CreditResult = initial;
  let countedM = getCountedDistanceM(result.tracked, result.days);
  for (const measurement of measurements) {
    if (countedM >= totalM) {
      break;
    }
    const next = countDay(result, measurement);
    if (next !== result) {
      countedM = getCountedDistanceM(next.tracked, next.days);
      result = countedM > totalM ? removeExcess(next, measurement.date, countedM - totalM) : next;
    }
  }

  const { tracked, days } = result;
  const isComplete = countedM >= totalM;
  if (countedM <= tracked.run.progressM && !isComplete) {
    return result;
  }
  const run: Run = {
    ...tracked.run,
    progressM: Math.max(tracked.run.progressM, Math.min(countedM, totalM)),
    lastCreditedAt: Math.max(tracked.run.lastCreditedAt, tracked.latestSampleEndsAt),
    updatedAt: getEditTimestamp(tracked.run.updatedAt, now),
  };
  const creditedRun = isComplete
    ? completeRun(run, getWalkedAt(getCreditedDays(days, run), now), now)
    : run;
  return { tracked: { ...tracked, run: creditedRun }, days };
}
