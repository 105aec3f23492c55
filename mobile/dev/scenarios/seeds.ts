import type { Seeder } from './seeder';

export const QUEST_ID = 'last-lantern';
export const ROUTE_ID = 'camino-sarria';

const WEEK_OF_WALKS_M = [5200, 7400, 3100, 8800, 6100, 9300, 4900];

export function seedNothing(): void {}

export async function seedRoute(seeder: Seeder): Promise<string> {
  const runId = seeder.startRun(ROUTE_ID);
  await seeder.walkDays(WEEK_OF_WALKS_M);
  return runId;
}

export async function seedQuest(seeder: Seeder): Promise<void> {
  seeder.startRun(QUEST_ID);
  await seeder.walkDays([2600, 4100]);
}

export async function seedPausedRoute(seeder: Seeder): Promise<void> {
  seeder.store.actions.pauseRun(await seedRoute(seeder));
}

export async function seedThreeRuns(seeder: Seeder): Promise<void> {
  await seeder.subscribeVoyager();
  seeder.startRun('winter-post', { extended: true });
  await seeder.walkDays([6400, 7100]);
  await seedRoute(seeder);
  seeder.startRun(QUEST_ID);
  await seeder.walkDays([2700]);
}

export async function seedLapse(seeder: Seeder): Promise<void> {
  await seedThreeRuns(seeder);
  seeder.services.billing.expireSubscription();
  await seeder.store.actions.refreshProgress('foreground');
}

export async function seedFinishedQuest(seeder: Seeder): Promise<void> {
  await seeder.finishJourney(QUEST_ID, 4000);
}

/** Two quests with base, Hero and secret coins, a finished route and an abandoned one. */
export async function seedHistory(seeder: Seeder): Promise<void> {
  await seeder.subscribeVoyager();
  await seedFinishedQuest(seeder);
  await seeder.finishJourney(QUEST_ID, 6000, { mode: 'hero' });
  seeder.store.actions.abandonRun(await seedRoute(seeder));
  await seeder.finishJourney('tide-of-moons', 4500);
  await seeder.finishJourney('montserrat', 5500);
}

export async function seedSync(seeder: Seeder): Promise<void> {
  await seeder.subscribeVoyager();
  await seedRoute(seeder);
  seeder.store.actions.setSyncEnabled(true);
  await seeder.store.actions.syncNow();
}
