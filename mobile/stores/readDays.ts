import * as v from 'valibot';

import { getRequiredParts, type TrackedRun } from '@/domain/crediting';
import type { DayBounds } from '@/domain/dayHistory';
import type { DayMeasurement } from '@/domain/dayMeasurement';
import type { HealthSource } from '@/services/health/healthSource';

export type HealthRead = {
  /** Oldest first. */
  measurements: DayMeasurement[];
  /** The day whose read failed, or null if every day was read. */
  failedDay: DayBounds | null;
};

const amount = v.pipe(v.number(), v.finite(), v.minValue(0));
const totalsSchema = v.object({ steps: amount, distanceM: v.nullable(amount) });
/** A NaN from a health store would otherwise reach `progressM` and the stored data. */
const readingSchema = v.object({
  ...totalsSchema.entries,
  dawnSteps: amount,
  latestSampleEndsAt: v.nullable(amount),
  intervalTotals: v.array(totalsSchema),
});

/** Resolves null for a day outside the store's history limit. */
async function readDay(
  health: HealthSource,
  bounds: DayBounds,
  trackedRuns: TrackedRun[],
): Promise<DayMeasurement | null> {
  const { startsAt, endsAt, dawnEndsAt } = bounds;
  if (startsAt === endsAt) {
    // A date that eastward travel skipped has no duration, and a health store rejects its query.
    return {
      ...bounds,
      steps: 0,
      distanceM: null,
      dawnSteps: 0,
      latestSampleEndsAt: null,
      parts: [],
    };
  }
  const intervals = getRequiredParts(trackedRuns, bounds);
  const reading = await health.readDay({ startsAt, endsAt, dawnEndsAt, intervals });
  if (reading === null) {
    return null;
  }
  const { intervalTotals, ...totals } = v.parse(readingSchema, reading);
  const parts = intervals.map((interval, index) => ({ ...interval, ...intervalTotals[index] }));
  return { ...bounds, ...totals, parts };
}

/** Reads `range` in order, and stops at the first failure. */
export async function readDays(
  health: HealthSource,
  range: DayBounds[],
  trackedRuns: TrackedRun[],
): Promise<HealthRead> {
  const measurements: DayMeasurement[] = [];
  for (const bounds of range) {
    try {
      const measurement = await readDay(health, bounds, trackedRuns);
      if (measurement) {
        measurements.push(measurement);
      }
    } catch {
      return { measurements, failedDay: bounds };
    }
  }
  return { measurements, failedDay: null };
}
