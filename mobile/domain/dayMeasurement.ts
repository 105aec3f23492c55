import type { ClosedWindow } from './creditWindows';
import { findDay, putDay, type DayBounds } from './dayHistory';
import type { DailyCredit, Instant } from './run';

const METRES_PER_STEP = 0.75;

type Totals = { steps: number; distanceM: number | null };

/** What the health store reported for one day, and for the parts of it that runs need. */
export type DayMeasurement = DayBounds &
  Totals & {
    dawnSteps: number;
    latestSampleEndsAt: Instant | null;
    parts: (ClosedWindow & Totals)[];
  };

/** Rounds to millimetres, so that floating-point noise between two reads is not an increase. */
export function roundDistance(distanceM: number): number {
  return Math.round(distanceM * 1_000) / 1_000;
}

export function isSameWindow(left: ClosedWindow, right: ClosedWindow): boolean {
  return left.startsAt === right.startsAt && left.endsAt === right.endsAt;
}

function isEstimated(measurement: DayMeasurement): boolean {
  return !measurement.distanceM && measurement.steps > 0;
}

/** Returns the distance inside `windows`, each of which is the whole day or one of its `parts`. */
export function getDistanceWithin(measurement: DayMeasurement, windows: ClosedWindow[]): number {
  const toDistanceM = ({ steps, distanceM }: Totals): number =>
    isEstimated(measurement) ? steps * METRES_PER_STEP : (distanceM ?? 0);

  const sumM = [measurement, ...measurement.parts]
    .filter((part) => windows.some((window) => isSameWindow(window, part)))
    .reduce((partialSumM, part) => partialSumM + toDistanceM(part), 0);
  return roundDistance(Math.min(sumM, toDistanceM(measurement)));
}

/** Stores the day's totals and keeps its `creditedTo`. Returns `days` itself if nothing changed. */
export function recordMeasurement(days: DailyCredit[], measurement: DayMeasurement): DailyCredit[] {
  const { date, startsAt, endsAt, dawnEndsAt } = measurement;
  const stored = findDay(days, date);
  const day: DailyCredit = {
    date,
    startsAt,
    endsAt,
    dawnEndsAt,
    steps: Math.round(measurement.steps),
    dawnSteps: Math.round(measurement.dawnSteps),
    distanceM: getDistanceWithin(measurement, [measurement]),
    isEstimated: isEstimated(measurement),
    creditedTo: stored?.creditedTo ?? {},
  };
  const isUnchanged =
    stored?.steps === day.steps &&
    stored.dawnSteps === day.dawnSteps &&
    stored.distanceM === day.distanceM &&
    stored.isEstimated === day.isEstimated;
  return isUnchanged ? days : putDay(days, day);
}
