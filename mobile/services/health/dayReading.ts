import type { Instant } from '@/domain/run';

import type { DayQuery, DayReading, Interval } from './healthSource';

/** Shorter than a day, because some sources extend the day's one record as the hours pass. */
const MIN_WHOLE_DAY_DURATION_MS = 12 * 60 * 60 * 1000;

/** Both stores prorate such a record, which would invent steps before dawn. */
export function isWholeDayRecord({ startsAt, endsAt }: Interval): boolean {
  return endsAt - startsAt >= MIN_WHOLE_DAY_DURATION_MS;
}

export function getLatestSampleEnd(samples: Interval[], day: Interval): Instant | null {
  return samples.length === 0
    ? null
    : Math.min(Math.max(...samples.map(({ endsAt }) => endsAt)), day.endsAt);
}

export function getDawnInterval({ startsAt, endsAt, dawnEndsAt }: DayQuery): Interval {
  return { startsAt, endsAt: Math.min(dawnEndsAt, endsAt) };
}

export function createEmptyReading({ intervals }: DayQuery): DayReading {
  const totals = { steps: 0, distanceM: null };
  return {
    ...totals,
    dawnSteps: 0,
    latestSampleEndsAt: null,
    intervalTotals: intervals.map(() => totals),
  };
}
