import type { CreditWindow, Instant } from './run';

export type ClosedWindow = { startsAt: Instant; endsAt: Instant };

/** Appends an open window. Its start is never earlier than the bound before it. */
export function openWindow(windows: CreditWindow[], now: Instant): CreditWindow[] {
  const startsAt = Math.max(now, windows.at(-1)?.endsAt ?? now);
  return [...windows, { startsAt, endsAt: null }];
}

/** Closes the open window, if any. Its end is never earlier than its start. */
export function closeWindow(windows: CreditWindow[], now: Instant): CreditWindow[] {
  return windows.map(({ startsAt, endsAt }) => ({
    startsAt,
    endsAt: endsAt ?? Math.max(now, startsAt),
  }));
}

/** Returns the non-empty parts of `windows` that lie inside `bounds`. */
export function clipWindows(windows: CreditWindow[], bounds: ClosedWindow): ClosedWindow[] {
  return windows
    .map(({ startsAt, endsAt }) => ({
      startsAt: Math.max(startsAt, bounds.startsAt),
      endsAt: Math.min(endsAt ?? Infinity, bounds.endsAt),
    }))
    .filter(({ startsAt, endsAt }) => startsAt < endsAt);
}

/** Returns the earliest instant at which the two lists differ, or null if they are equal. */
export function findFirstDifference(left: CreditWindow[], right: CreditWindow[]): Instant | null {
  for (let index = 0; index < Math.max(left.length, right.length); index += 1) {
    for (const bound of ['startsAt', 'endsAt'] as const) {
      const leftBound = left[index]?.[bound] ?? Infinity;
      const rightBound = right[index]?.[bound] ?? Infinity;
      if (leftBound !== rightBound) {
        return Math.min(leftBound, rightBound);
      }
    }
  }
  return null;
}
