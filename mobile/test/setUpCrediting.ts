import { createTestServices } from './createTestServices';
import { launchDevice } from './testDevice';

export const toInstant = (text) => new Date(text).getTime();

/** Starts a run on Sunday 14 June 2026, unless `startedAt` says otherwise. */
export async function setUpCrediting(startedAt = '2026-06-14T08:00') {
  const device = await launchDevice(createTestServices({ now: startedAt }));
  const { clock, health } = device.services;
  const runId = device.startRun();
  return {
    device,
    clock,
    health,
    runId,
    /** Adds a ten-minute walk. */
    addWalk(startsAt, walk) {
      const start = toInstant(startsAt);
      health.addWalk({ startsAt: start, endsAt: start + 600_000, ...walk });
    },
    /** Returns `progressM` after the refresh. */
    async refreshAt(time, trigger = 'foreground') {
      clock.setNow(time);
      await device.actions.refreshProgress(trigger);
      return device.getRun(runId).progressM;
    },
    getReadDates: () =>
      health.queries.splice(0).map(({ startsAt }) => new Date(startsAt).getDate()),
  };
}
