import { getRunRoute } from '@/content/catalog';
import { DAY_MS, toInstant, toLocalDate } from '@/domain/localDate';
import type { RunOptions } from '@/domain/run';
import type { AppStore } from '@/stores/appState';
import type { TestServices } from '@/test/createTestServices';

const HOUR_MS = 3_600_000;
const STEP_LENGTH_M = 0.74;

/** Plays a user's past on a store. Time only moves forward. */
export type Seeder = {
  store: AppStore;
  services: TestServices;
  subscribeVoyager(): Promise<void>;
  startRun(journeyId: string, options?: Partial<RunOptions>): string;
  /** Walks for an hour and refreshes. The sheets that this earns stay pending. */
  walkDistance(distanceM: number): Promise<void>;
  /** Walks each distance on its own day, the last one today, and dismisses every sheet. */
  walkDays(distancesM: number[]): Promise<void>;
  /** Starts a journey and walks it to its end at `dailyM` a day. */
  finishJourney(journeyId: string, dailyM: number, options?: Partial<RunOptions>): Promise<void>;
  /** Moves the clock to `time` on the next day. */
  startNextDay(time?: string): void;
  dismissCelebrations(): void;
};

export function createSeeder(store: AppStore, services: TestServices): Seeder {
  const { actions } = store;
  const { clock, health, billing } = services;

  const seeder: Seeder = {
    store,
    services,
    async subscribeVoyager() {
      billing.grantSubscription();
      await actions.refreshProgress('foreground');
    },
    startRun(journeyId, options) {
      clock.advance(1000);
      const outcome = actions.startRun({ journeyId, mode: 'normal', extended: false, ...options });
      if (outcome.kind !== 'started') {
        throw new Error(`startRun(${journeyId}) returned ${outcome.kind}`);
      }
      return outcome.runId;
    },
    async walkDistance(distanceM) {
      const startsAt = clock.getNow();
      clock.advance(HOUR_MS);
      const steps = Math.round(distanceM / STEP_LENGTH_M);
      health.addWalk({ distanceM, steps, startsAt, endsAt: clock.getNow() });
      await actions.refreshProgress('foreground');
    },
    async walkDays(distancesM) {
      for (const [index, distanceM] of distancesM.entries()) {
        if (index > 0) {
          seeder.startNextDay();
        }
        await seeder.walkDistance(distanceM);
      }
      seeder.dismissCelebrations();
    },
    async finishJourney(journeyId, dailyM, options) {
      seeder.startRun(journeyId, options);
      const { totalM } = getRunRoute({ journeyId, mode: 'normal', extended: false, ...options });
      await seeder.walkDays(Array(Math.ceil(totalM / dailyM)).fill(dailyM));
      seeder.startNextDay();
    },
    startNextDay(time = '09:00') {
      const noon = toInstant(toLocalDate(clock.getNow()), '12:00');
      clock.setNow(toInstant(toLocalDate(noon + DAY_MS), time));
    },
    dismissCelebrations() {
      store.getState().celebrations.forEach(({ id }) => actions.dismissCelebration(id));
    },
  };
  return seeder;
}
