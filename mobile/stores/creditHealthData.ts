import { getDayAt, getRangeBounds } from '@/domain/dayHistory';
import { getFirstReadDate, getFirstRecentDate } from '@/domain/readRange';
import type { Route } from '@/domain/route';
import type { Instant, LocalDate, Run } from '@/domain/run';
import type { HealthSource } from '@/services/health/healthSource';

import type { AppData } from './appData';
import { applyMeasurements, type CreditTarget } from './applyMeasurements';
import type { RefreshTrigger } from './appState';
import { readDays } from './readDays';
import type { DataAccess } from './storeContext';

export type CreditContext = DataAccess & {
  health: HealthSource;
  getNow(): Instant;
  findRunRoute(run: Run): Route | undefined;
};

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
  const read = await readDays(
    context.health,
    getRangeBounds(before.days, firstDate, today),
    entries,
  );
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
