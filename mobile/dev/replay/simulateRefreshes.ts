import { JOURNEYS } from '@/content/catalog';
import { getDayAt } from '@/domain/dayHistory';
import { getBaseRoute, type Route } from '@/domain/route';
import type { DailyCredit } from '@/domain/run';
import { createRun } from '@/domain/runLifecycle';
import { createInitialData } from '@/stores/appData';
import { creditHealthData, type CreditContext } from '@/stores/creditHealthData';
import { putEditedRuns } from '@/stores/runEntries';
import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeHealthSource, type HealthSample } from '@/test/fakes/fakeHealthSource';

const REFRESH_INTERVAL_MS = 30 * 60_000;

export type ReplayResult = {
  progressM: number;
  days: Pick<DailyCredit, 'date' | 'steps' | 'distanceM'>[];
};

/** Credits `samples` to an endless run, refreshing every 30 minutes until all have arrived. */
export async function simulateRefreshes(samples: HealthSample[]): Promise<ReplayResult> {
  if (samples.length === 0) {
    return { progressM: 0, days: [] };
  }
  const firstStartsAt = samples.reduce((min, { startsAt }) => Math.min(min, startsAt), Infinity);
  const lastEndsAt = samples.reduce(
    (max, { startsAt, endsAt }) => Math.max(max, endsAt, startsAt + 1),
    -Infinity,
  );
  const finishAt = samples.reduce((max, { receivedAt }) => Math.max(max, receivedAt), lastEndsAt);

  const clock = createFakeClock(firstStartsAt - REFRESH_INTERVAL_MS);
  const health = createFakeHealthSource(clock.getNow);
  samples.forEach(health.addSample);

  const [journey] = JOURNEYS;
  const endlessRoute: Route = { ...getBaseRoute(journey), totalM: Infinity };
  const options = { journeyId: journey.id, mode: 'normal', extended: false } as const;
  let data = putEditedRuns(createInitialData('km'), [createRun('replay', options, clock.getNow())]);
  const context: CreditContext = {
    health,
    getNow: clock.getNow,
    findRunRoute: () => endlessRoute,
    getData: () => data,
    updateData(update) {
      data = update(data);
    },
  };

  // Without a new sample or a new day, a refresh repeats the one before it. Skipping those keeps
  // a long gap fast, because each refresh reads the whole gap.
  const arrivalIndexes = new Set(
    samples.map(({ receivedAt }) => Math.ceil((receivedAt - firstStartsAt) / REFRESH_INTERVAL_MS)),
  );
  let dayEndsAt = -Infinity;
  for (let index = 0; clock.getNow() < finishAt; index += 1) {
    clock.advance(REFRESH_INTERVAL_MS);
    if (arrivalIndexes.has(index) || clock.getNow() >= dayEndsAt) {
      await creditHealthData(context, 'foreground');
      health.queries.length = 0;
      dayEndsAt = getDayAt(data.days, clock.getNow()).endsAt;
    }
  }

  return {
    progressM: data.unfinishedRuns[0].run.progressM,
    days: data.days
      .filter(({ startsAt, endsAt }) => endsAt > firstStartsAt && startsAt < lastEndsAt)
      .map(({ date, steps, distanceM }) => ({ date, steps, distanceM })),
  };
}
