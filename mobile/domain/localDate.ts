import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { Instant, LocalDate } from './run';

export const DAY_MS = 86_400_000;

export function toLocalDate(instant: Instant): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export function toInstant(date: LocalDate, time: string): Instant {
  return parseISO(`${date}T${time}`).getTime();
}

/** `Date.parse` reads a bare date as UTC, so the device's time zone has no effect here. */
export function shiftDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
