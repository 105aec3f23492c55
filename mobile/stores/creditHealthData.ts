import { getRequiredParts } from '@/domain/crediting';
import { getDayAt, getDayBounds, putDay, type DayBounds } from '@/domain/dayHistory';
import type { DayMeasurement } from '@/domain/dayMeasurement';
import { shiftDate } from '@/domain/localDate';
import { getFirstReadDate, getFirstRecentDate } from '@/domain/readRange';
import type { Route } from '@/domain/route';
import type { DailyCredit, Instant, LocalDate, Run } from '@/domain/run';
import type { HealthSource } from '@/services/health/healthSource';

import type { AppData, RunEntry } from './appData';
import { applyMeasurements, type CreditTarget, type HealthRead } from './applyMeasurements';
import type { RefreshTrigger } from './appState';
import type { DataAccess } from './storeContext';

const EMPTY_DAY = { steps: 0, distanceM: null, dawnSteps: 0, latestSampleEndsAt: null, parts: [] };

export type CreditContext = DataAccess & {
  health: HealthSource;
  getNow(): Instant;
  findRunRoute(run: Run): Route | undefined;
};

/** Returns the bounds of each date in the range, adjoining each other and the stored days. */
function planDays(days: DailyCredit[], first: LocalDate, last: LocalDate): DayBounds[] {
  const planned: DayBounds[] = [];
  const previousIndex = days.findLastIndex((day) => day.date < first);
  let known: DayBounds[] = days.slice(Math.max(previousIndex, 0));
  for (let date = first; date <= last; date = shiftDate(date, 1)) {
    const bounds = getDayBounds(known, date);
    planned.push(bounds);
    known = putDay(known, bounds);
  }
  return planned;
}

/** Reads oldest first and stops at the first failure. */
async function readDays(
  health: HealthSource,
  plannedDays: DayBounds[],
  entries: RunEntry[],
): Promise<HealthRead> {
  const measurements: DayMeasurement[] = [];
  for (const bounds of plannedDays) {
    const { startsAt, endsAt, dawnEndsAt } = bounds;
    if (startsAt === endsAt) {
      // A date that eastward travel skipped has no duration, and a health store rejects its query.
      measurements.push({ ...bounds, ...EMPTY_DAY });
      continue;
    }
    const intervals = getRequiredParts(entries, bounds);
    try {
      const reading = await health.readDay({ startsAt, endsAt, dawnEndsAt, intervals });
      if (reading) {
        const parts = intervals.map((part, index) => ({
          ...part,
          ...reading.intervalTotals[index],
        }));
        measurements.push({ ...reading, ...bounds, parts });
      }
    } catch {
      return { measurements, failedDay: bounds };
    }
  }
  return { measurements, failedDay: null };
}

function getTargets(context: CreditContext, data: AppData): CreditTarget[] {
  return data.unfinishedRuns.flatMap((entry) => {
    const route = context.findRunRoute(entry.run);
    return route ? [{ entry, route }] : [];
  });
}

/** Returns the first date that today's read of the last 30 days has yet to cover, or null. */
function getPendingRereadDate({ dailyReread }: AppData, today: LocalDate): LocalDate | null {
  return dailyReread?.date === today ? dailyReread.pendingFrom : getFirstRecentDate(today);
}

/** Returns false if a user action or a merge changed what a read has to ask for. */
function hasSameQueries(before: AppData, after: AppData): boolean {
  return (
    before.days === after.days &&
    before.unfinishedRuns.length === after.unfinishedRuns.length &&
    before.unfinishedRuns.every((entry, index) => {
      const { run, baseline } = after.unfinishedRuns[index];
      return run.creditWindows === entry.run.creditWindows && baseline === entry.baseline;
    })
  );
}

/**
 * Reads the health store and credits the runs in one update. Resolves false if a read failed, in
 * which case the days before it stay credited.
 */
export async function creditHealthData(
  context: CreditContext,
  trigger: RefreshTrigger,
): Promise<boolean> {
  const healthStatus = await context.health.getPermissionStatus().catch(() => null);
  if (healthStatus === null) {
    return false;
  }
  if (healthStatus !== context.getData().healthStatus) {
    context.updateData((data) => ({ ...data, healthStatus }));
  }
  if (healthStatus !== 'granted') {
    return true;
  }

  const before = context.getData();
  const entries = getTargets(context, before).map(({ entry }) => entry);
  const today = getDayAt(before.days, context.getNow()).date;
  const rereadFrom = trigger === 'foreground' ? getPendingRereadDate(before, today) : null;
  const firstDate = getFirstReadDate({
    days: before.days,
    today,
    unfinishedRuns: entries.map(({ run, unreadSince }) => ({
      startedAt: run.startedAt,
      unreadSince,
    })),
    rereadFrom,
  });
  const read = await readDays(context.health, planDays(before.days, firstDate, today), entries);
  if (!hasSameQueries(before, context.getData())) {
    return creditHealthData(context, trigger);
  }

  const now = context.getNow();
  const hasSucceeded = read.failedDay === null;
  context.updateData((data) => ({
    ...applyMeasurements(data, getTargets(context, data), read, now),
    lastReadAt: hasSucceeded ? now : data.lastReadAt,
    dailyReread:
      rereadFrom === null
        ? data.dailyReread
        : { date: today, pendingFrom: read.failedDay?.date ?? null },
  }));
  return hasSucceeded;
}
