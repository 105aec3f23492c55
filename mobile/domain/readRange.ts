import { getDayAt } from './dayHistory';
import { shiftDate } from './localDate';
import type { DailyCredit, Instant, LocalDate } from './run';

/** Samples rarely arrive later than this after their day. */
const OVERLAP_DAY_COUNT = 2;
const RECENT_DAY_COUNT = 30;

/** Returns the first of the 30 dates that end with `today`. */
export function getFirstRecentDate(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - RECENT_DAY_COUNT);
}

type ReadRangeInput = {
  days: DailyCredit[];
  today: LocalDate;
  unfinishedRuns: { startedAt: Instant; unreadSince: Instant | null }[];
  /** An earlier date to include, if any. */
  rereadFrom: LocalDate | null;
};

/** Returns the date from which a refresh reads through `today`. */
export function getFirstReadDate(input: ReadRangeInput): LocalDate {
  const { days, today, unfinishedRuns, rereadFrom } = input;
  // A day after `today` exists only when the clock has been set back.
  const latestStepDay = days.findLast((day) => day.steps > 0 && day.date <= today);
  const candidates = [latestStepDay ? shiftDate(latestStepDay.date, -OVERLAP_DAY_COUNT) : today];
  if (rereadFrom !== null) {
    candidates.push(rereadFrom);
  }
  for (const { startedAt, unreadSince } of unfinishedRuns) {
    const since = latestStepDay ? unreadSince : startedAt;
    if (since !== null) {
      candidates.push(getDayAt(days, since).date);
    }
  }
  return candidates.sort()[0];
}
