import { getJourney, JOURNEYS } from '@/content/catalog';
import { trackRun } from '@/domain/crediting';
import { getDayBounds } from '@/domain/dayHistory';
import { shiftDate, toLocalDate } from '@/domain/localDate';
import { getRoute } from '@/domain/route';
import type { DailyCredit, Instant, Run } from '@/domain/run';
import { completeRun } from '@/domain/runLifecycle';
import { createInitialData, type AppData, type RunEntry } from '@/stores/appData';

import { createTestRun } from './createRecords';

export const DAILY_DISTANCE_M = 5_250.125;
export const DAILY_STEP_COUNT = 7_700;

type HistoryOptions = {
  now: Instant;
  /** The number of days before the one that contains `now`. */
  dayCount: number;
  /** The journey of each active run. Each of these has been walked for `activeDayCount` days. */
  activeJourneyIds: string[];
  activeDayCount: number;
  /** The journeys that each slot walked through, in rotation, before its active run. */
  pastJourneyIds?: string[];
};

/** Returns the data of a Voyager who walked every day with every slot in use. */
export function createHistory(options: HistoryOptions): AppData {
  const { now, dayCount, activeJourneyIds, activeDayCount } = options;
  const { pastJourneyIds = JOURNEYS.map(({ id }) => id) } = options;
  const days: DailyCredit[] = Array.from({ length: dayCount }, (_, index) => ({
    ...getDayBounds([], shiftDate(toLocalDate(now), index - dayCount)),
    steps: DAILY_STEP_COUNT,
    dawnSteps: 0,
    distanceM: DAILY_DISTANCE_M,
    isEstimated: false,
    creditedTo: {},
  }));
  const entries: RunEntry[] = [];

  function walkRun(journeyId: string, walkedDays: DailyCredit[]): Run {
    const lastCreditedAt = walkedDays[walkedDays.length - 1].endsAt;
    const run = createTestRun(entries.length, {
      journeyId,
      startedAt: walkedDays[0].startsAt,
      progressM: walkedDays.length * DAILY_DISTANCE_M,
      lastCreditedAt,
      updatedAt: lastCreditedAt,
    });
    walkedDays.forEach((day) => (day.creditedTo[run.id] = DAILY_DISTANCE_M));
    return run;
  }

  const pastDays = days.slice(0, dayCount - activeDayCount);
  for (const activeJourneyId of activeJourneyIds) {
    for (let dayIndex = 0; dayIndex < pastDays.length;) {
      const journey = getJourney(pastJourneyIds[entries.length % pastJourneyIds.length]);
      const { totalM } = getRoute(journey, { mode: 'normal', extended: false });
      const walkedDays = pastDays.slice(dayIndex, dayIndex + Math.ceil(totalM / DAILY_DISTANCE_M));
      const run = { ...walkRun(journey.id, walkedDays), progressM: totalM };
      entries.push({
        ...trackRun(completeRun(run, run.updatedAt, run.updatedAt)),
        syncMark: 'unsent',
      });
      dayIndex += walkedDays.length;
    }
    const activeRun = walkRun(activeJourneyId, days.slice(dayCount - activeDayCount));
    entries.push({ ...trackRun(activeRun), syncMark: 'unsent' });
  }

  return {
    ...createInitialData('km'),
    days,
    unfinishedRuns: entries.filter(({ run }) => run.state === 'active'),
    finishedRuns: entries.filter(({ run }) => run.state === 'completed'),
    viewedProgress: entries.map(({ run }) => ({ runId: run.id, progressM: run.progressM })),
    entitlement: { voyager: true, expiresAt: null, source: 'store' },
    hasOnboarded: true,
    hasImportedBackup: true,
  };
}
