import type { DailyCredit, LocalDate } from './run';

const MIN_WALKING_DAY_COUNT = 3;
const DAYS_PER_MONTH = 30.44;

export type DurationEstimate =
  { unit: 'Days' | 'Weeks' | 'Months'; count: number } | { unit: 'Years'; count?: never };

/**
 * Returns the mean daily distance over the whole days since walking was first recorded, or null
 * when too few days have any. `days` is oldest first.
 */
export function getDailyPaceM(days: DailyCredit[], today: LocalDate): number | null {
  const wholeDays = days.filter(({ date }) => date < today);
  const walkingDays = wholeDays.filter(({ distanceM }) => distanceM > 0);
  if (walkingDays.length < MIN_WALKING_DAY_COUNT) {
    return null;
  }
  const totalM = walkingDays.reduce((sum, { distanceM }) => sum + distanceM, 0);
  return totalM / (wholeDays.length - wholeDays.indexOf(walkingDays[0]));
}

/** Rounds to the unit in which a person would say it. */
export function estimateDuration(distanceM: number, dailyPaceM: number): DurationEstimate {
  const dayCount = Math.max(Math.round(distanceM / dailyPaceM), 1);
  if (dayCount < 14) {
    return { unit: 'Days', count: dayCount };
  }
  if (dayCount < 60) {
    return { unit: 'Weeks', count: Math.round(dayCount / 7) };
  }
  return dayCount <= 365
    ? { unit: 'Months', count: Math.round(dayCount / DAYS_PER_MONTH) }
    : { unit: 'Years' };
}
