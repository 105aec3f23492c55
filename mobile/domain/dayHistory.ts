/** Lookups in the list of daily credits, which is sorted by date. */
import { shiftDate, toInstant, toLocalDate } from './localDate';
import type { DailyCredit, Instant, LocalDate } from './run';

const DAWN_END_TIME = '07:00';

export type DayBounds = Pick<DailyCredit, 'date' | 'startsAt' | 'endsAt' | 'dawnEndsAt'>;

/** Returns the index of the latest day on or before `date`, or -1. */
function findIndexThrough(days: DayBounds[], date: LocalDate): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (days[middle].date <= date) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low - 1;
}

export function findDay<Day extends DayBounds>(days: Day[], date: LocalDate): Day | undefined {
  const day = days[findIndexThrough(days, date)];
  return day?.date === date ? day : undefined;
}

/** Returns `days` with `day` inserted, or in place of the one with its date. */
export function putDay<Day extends DayBounds>(days: Day[], day: Day): Day[] {
  const index = findIndexThrough(days, day.date);
  const isReplacement = days[index]?.date === day.date;
  const result = days.slice();
  result.splice(isReplacement ? index : index + 1, isReplacement ? 1 : 0, day);
  return result;
}

/** Returns the days from `first` through `last`. */
export function getDaysBetween(
  days: DailyCredit[],
  first: LocalDate,
  last: LocalDate,
): DailyCredit[] {
  const startIndex = days.findLastIndex((day) => day.date < first) + 1;
  return days.slice(startIndex, findIndexThrough(days, last) + 1);
}

/** Returns the days that end after `instant`. */
export function getDaysAfter(days: DailyCredit[], instant: Instant): DailyCredit[] {
  return days.slice(days.findLastIndex((day) => day.endsAt <= instant) + 1);
}

/**
 * Returns the stored bounds of `date`, or new ones that adjoin its stored neighbours, so that a
 * time-zone change neither repeats nor skips an hour.
 */
export function getDayBounds(days: DayBounds[], date: LocalDate): DayBounds {
  const index = findIndexThrough(days, date);
  const earlier: DayBounds | undefined = days[index];
  if (earlier?.date === date) {
    const { startsAt, endsAt, dawnEndsAt } = earlier;
    return { date, startsAt, endsAt, dawnEndsAt };
  }

  const later: DayBounds | undefined = days[index + 1];
  const nextDate = shiftDate(date, 1);
  const clampToGap = (instant: Instant): Instant =>
    Math.min(Math.max(instant, earlier?.endsAt ?? -Infinity), later?.startsAt ?? Infinity);

  const midnight = toInstant(date, '00:00');
  const startsAt = earlier?.date === shiftDate(date, -1) ? earlier.endsAt : clampToGap(midnight);
  const endsAt =
    later?.date === nextDate ? later.startsAt : clampToGap(toInstant(nextDate, '00:00'));
  // After westward travel a day begins on the previous evening, whose steps are not dawn steps.
  const dawnEndsAt =
    startsAt < midnight ? startsAt : Math.min(clampToGap(toInstant(date, DAWN_END_TIME)), endsAt);
  return { date, startsAt, endsAt, dawnEndsAt };
}

/** Returns the bounds of each date from `first` through `last`, adjoining the stored days. */
export function getRangeBounds(days: DayBounds[], first: LocalDate, last: LocalDate): DayBounds[] {
  const range: DayBounds[] = [];
  let knownDays = days.slice(Math.max(findIndexThrough(days, first), 0));
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    const bounds = getDayBounds(knownDays, date);
    range.push(bounds);
    if (!findDay(knownDays, date)) {
      knownDays = putDay(knownDays, bounds);
    }
  }
  return range;
}

/** Returns the day that contains `instant`. After a time-zone change it may not be the local date. */
export function getDayAt(days: DayBounds[], instant: Instant): DayBounds {
  let bounds = getDayBounds(days, toLocalDate(instant));
  while (bounds.startsAt > instant) {
    bounds = getDayBounds(days, shiftDate(bounds.date, -1));
  }
  while (bounds.endsAt <= instant) {
    bounds = getDayBounds(days, shiftDate(bounds.date, 1));
  }
  return bounds;
}
