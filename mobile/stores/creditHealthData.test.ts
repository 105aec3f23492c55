import { DAY_MS } from '@/domain/localDate';
import { createTestServices } from '@/test/createTestServices';
import { disposeDevices, flushPromises, launchDevice } from '@/test/testDevice';
import { resetTimeZone, setTimeZone } from '@/test/timeZone';

const toInstant = (text) => new Date(text).getTime();

/** Starts a run on Sunday 14 June 2026, unless `startedAt` says otherwise. */
async function setUp(startedAt = '2026-06-14T08:00') {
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
      await device.actions.refresh(trigger);
      return device.getRun(runId).progressM;
    },
    getReadDates: () =>
      health.queries.splice(0).map(({ startsAt }) => new Date(startsAt).getDate()),
  };
}

beforeEach(() => setTimeZone('Europe/Madrid'));
afterEach(disposeDevices);
afterAll(resetTimeZone);

describe('late samples', () => {
  test('credits a sample that arrives after a refresh, once', async () => {
    const { addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(1_000);

    addWalk('2026-06-15T10:00', { distanceM: 3_000 });
    expect(await refreshAt('2026-06-15T12:30')).toBe(4_000);
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_000);
  });

  test('credits the rest of yesterday together with today', async () => {
    const { addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 4_000 });
    await refreshAt('2026-06-15T18:00');

    addWalk('2026-06-15T20:00', { distanceM: 1_200 });
    addWalk('2026-06-16T07:30', { distanceM: 300 });
    expect(await refreshAt('2026-06-16T08:00')).toBe(5_500);
  });

  test('keeps progress when the health store lowers a total', async () => {
    const { health, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 4_000 });
    await refreshAt('2026-06-15T12:00');

    health.clearSamples();
    addWalk('2026-06-15T09:00', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_000);
  });
});

describe('credit windows', () => {
  test('leaves out distance from before the start', async () => {
    const { addWalk, refreshAt } = await setUp('2026-06-15T12:00');
    addWalk('2026-06-15T08:00', { distanceM: 3_000 });
    addWalk('2026-06-15T13:00', { distanceM: 500 });

    expect(await refreshAt('2026-06-15T14:00')).toBe(500);
  });

  test('leaves out distance walked during a pause, with no refresh until the end', async () => {
    const { device, runId } = await setUp();
    device.services.walk(1_000);
    device.actions.pauseRun(runId);
    device.services.walk(2_000);
    device.actions.resumeRun(runId);
    await device.walk(400);

    expect(device.getRun(runId).progressM).toBe(1_400);
  });

  test('credits a paused run with a late sample from before the pause', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUp();
    clock.setNow('2026-06-15T12:00');
    device.actions.pauseRun(runId);
    await refreshAt('2026-06-15T12:30');

    addWalk('2026-06-15T10:00', { distanceM: 800 });
    expect(await refreshAt('2026-06-15T13:00')).toBe(800);
  });

  test('never changes an abandoned run', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUp();
    clock.setNow('2026-06-15T12:00');
    device.actions.abandonRun(runId);
    const abandonedRun = device.getRun(runId);

    addWalk('2026-06-15T10:00', { distanceM: 800 });
    await refreshAt('2026-06-15T13:00');
    expect(device.getRun(runId)).toBe(abandonedRun);
  });

  test('counts nothing twice when a run resumes while the clock is set back', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T10:00', { distanceM: 800 });
    addWalk('2026-06-15T14:00', { distanceM: 100 });
    clock.setNow('2026-06-15T12:00');
    device.actions.pauseRun(runId);
    clock.setNow('2026-06-15T09:00');
    device.actions.resumeRun(runId);

    expect(device.getRun(runId).creditWindows[1].startsAt).toBe(toInstant('2026-06-15T12:00'));
    expect(await refreshAt('2026-06-15T15:00')).toBe(900);
  });
});

describe('day bounds', () => {
  test('counts a walk once across a change of time zone and back', async () => {
    const { addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T00:30', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-14T23:00Z')).toBe(1_000);

    setTimeZone('America/New_York');
    expect(await refreshAt('2026-06-14T23:30Z')).toBe(1_000);

    setTimeZone('Europe/Madrid');
    expect(await refreshAt('2026-06-15T00:00Z')).toBe(1_000);
  });

  test('keeps the whole of a 25-hour day on its date', async () => {
    const { device, runId, addWalk, refreshAt } = await setUp('2026-10-24T08:00');
    addWalk('2026-10-25T00:30Z', { distanceM: 100 });
    addWalk('2026-10-25T01:30Z', { distanceM: 200 });
    addWalk('2026-10-25T22:30Z', { distanceM: 400 });

    expect(await refreshAt('2026-10-26T09:00')).toBe(700);
    const day = device.getState().recentDays.find(({ date }) => date === '2026-10-25');
    expect(day.creditedTo).toEqual({ [runId]: 700 });
  });

  test('does not take the evening after a westward flight for a dawn walk', async () => {
    const { device, addWalk, refreshAt } = await setUp();
    await refreshAt('2026-06-15T10:00');
    setTimeZone('America/New_York');
    addWalk('2026-06-15T20:00', { steps: 3_000 });

    expect(await refreshAt('2026-06-15T21:00')).toBe(2_250);
    expect(device.getState().recentDays.at(-1)).toMatchObject({ steps: 3_000, dawnSteps: 0 });
  });

  test('changes no run when the clock is set back a day and corrected', async () => {
    const { device, runId, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 2_000 });
    await refreshAt('2026-06-15T12:00');
    const run = device.getRun(runId);

    await refreshAt('2026-06-14T12:05');
    await refreshAt('2026-06-15T12:10');
    expect(device.getRun(runId)).toBe(run);
  });

  test('keeps crediting after the clock was a year ahead during a walk', async () => {
    const { addWalk, refreshAt } = await setUp();
    addWalk('2027-06-15T09:00', { distanceM: 100 });
    await refreshAt('2027-06-15T12:00');

    addWalk('2026-06-15T13:00', { distanceM: 2_000 });
    expect(await refreshAt('2026-06-15T14:00', 'background')).toBe(2_100);
  });
});

describe('distance from steps', () => {
  test('keeps an estimate until the measured distance passes it', async () => {
    const { addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { steps: 4_000 });
    expect(await refreshAt('2026-06-15T10:00')).toBe(3_000);

    addWalk('2026-06-15T09:00', { steps: 0, distanceM: 2_800 });
    expect(await refreshAt('2026-06-15T11:00')).toBe(3_000);

    addWalk('2026-06-15T11:30', { distanceM: 700 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(3_500);
  });

  test('treats a distance of 0 as no distance', async () => {
    const { device, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { steps: 1_000, distanceM: 0 });

    expect(await refreshAt('2026-06-15T10:00')).toBe(750);
    expect(device.getState().recentDays.at(-1).isEstimated).toBe(true);
  });

  test('follows one growing record that spans the day, which is no dawn walk', async () => {
    const { device, health, refreshAt } = await setUp();
    const wholeDay = {
      startsAt: toInstant('2026-06-15T00:00'),
      endsAt: toInstant('2026-06-16T00:00'),
    };
    health.addWalk({ ...wholeDay, steps: 4_000 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(3_000);

    health.clearSamples();
    health.addWalk({ ...wholeDay, steps: 8_000 });
    expect(await refreshAt('2026-06-15T18:00')).toBe(6_000);
    expect(device.getState().recentDays.at(-1).dawnSteps).toBe(0);
  });
});

describe('failed and denied reads', () => {
  test('treats a failed read as neither zero nor a denial', async () => {
    const { device, health, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 2_000 });
    await refreshAt('2026-06-15T10:00');

    health.failReads();
    expect(await refreshAt('2026-06-15T11:00')).toBe(2_000);
    expect(device.getState()).toMatchObject({
      healthStatus: 'granted',
      hasReadFailed: true,
      lastReadAt: toInstant('2026-06-15T10:00'),
    });

    health.allowReads();
    addWalk('2026-06-15T11:30', { distanceM: 600 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(2_600);
  });

  test('keeps the days before a failed read and continues from there', async () => {
    const { health, addWalk, refreshAt } = await setUp();
    for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
      addWalk(toInstant('2026-06-15T09:00') + dayIndex * DAY_MS, { distanceM: 1_000 });
    }
    health.failReads(toInstant('2026-06-19T00:00'));
    expect(await refreshAt('2026-06-24T12:00', 'background')).toBe(4_000);

    health.allowReads();
    expect(await refreshAt('2026-06-24T12:30', 'background')).toBe(10_000);
  });

  test('treats a total that is not a number as a failed read', async () => {
    const { device, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { steps: 100, distanceM: NaN });

    expect(await refreshAt('2026-06-15T10:00')).toBe(0);
    expect(device.getState().hasReadFailed).toBe(true);
  });

  test('keeps the last status when the status cannot be determined', async () => {
    const { device, health, refreshAt } = await setUp();
    await refreshAt('2026-06-15T10:00');
    health.getPermissionStatus = () => Promise.reject(new Error('The phone is locked'));

    await refreshAt('2026-06-15T11:00');
    expect(device.getState()).toMatchObject({ healthStatus: 'granted', hasReadFailed: true });
  });

  test('freezes while access is revoked and catches up when it returns', async () => {
    const { device, health, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 3_000 });
    await refreshAt('2026-06-15T10:00');

    health.setPermissionStatus('denied');
    addWalk('2026-06-15T11:00', { distanceM: 1_200 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(3_000);
    expect(device.getState().healthStatus).toBe('denied');

    health.setPermissionStatus('granted');
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_200);
  });

  test('skips days outside the history limit', async () => {
    const { device, health, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 3_000 });
    addWalk('2026-06-17T09:00', { distanceM: 500 });
    health.setHistoryStart(toInstant('2026-06-16T00:00'));

    expect(await refreshAt('2026-06-17T12:00')).toBe(500);
    expect(device.getState().hasReadFailed).toBe(false);
  });
});

describe('read range', () => {
  test('starts at the oldest unfinished run until a day returns steps', async () => {
    const { refreshAt, getReadDates } = await setUp();
    await refreshAt('2026-06-17T12:00', 'background');

    expect(getReadDates()).toEqual([14, 15, 16, 17]);
  });

  test('starts two days before the latest day with steps', async () => {
    const { addWalk, refreshAt, getReadDates } = await setUp();
    addWalk('2026-06-20T09:00', { distanceM: 500 });
    await refreshAt('2026-06-21T12:00', 'background');
    getReadDates();

    await refreshAt('2026-06-22T12:00', 'background');
    expect(getReadDates()).toEqual([18, 19, 20, 21, 22]);
  });

  test('covers 30 days on only the first foreground refresh of a day', async () => {
    const { addWalk, refreshAt, getReadDates } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 500 });

    await refreshAt('2026-06-15T12:00');
    expect(getReadDates()).toHaveLength(30);
    await refreshAt('2026-06-15T13:00');
    expect(getReadDates()).toHaveLength(3);
  });

  test('continues an interrupted read of the 30 days at the day that failed', async () => {
    const { health, refreshAt, getReadDates } = await setUp();
    health.failReads(toInstant('2026-06-12T00:00'));
    await refreshAt('2026-06-15T12:00');
    getReadDates();

    health.allowReads();
    await refreshAt('2026-06-15T13:00');
    expect(getReadDates()).toEqual([12, 13, 14, 15]);
  });
});

describe('changes to the run', () => {
  test('sets lastCreditedAt to the end of the latest sample, not to the refresh', async () => {
    const { device, runId, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 500 });
    await refreshAt('2026-06-15T12:00');

    expect(device.getRun(runId).lastCreditedAt).toBe(toInstant('2026-06-15T09:10'));
  });

  test('keeps the identity of the runs and days when nothing is credited', async () => {
    const { device, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 500 });
    await refreshAt('2026-06-15T12:00');
    const { runs, recentDays } = device.getState();

    await refreshAt('2026-06-15T12:30');
    expect(device.getState().runs).toBe(runs);
    expect(device.getState().recentDays).toBe(recentDays);
  });

  test('dates a completion to the day that was walked', async () => {
    const { device, runId, addWalk, refreshAt } = await setUp();
    addWalk('2026-06-15T09:00', { distanceM: 200_000 });
    addWalk('2026-06-18T09:00', { distanceM: 1_000 });
    await refreshAt('2026-06-20T12:00');

    expect(device.getRun(runId).completedAt).toBe(toInstant('2026-06-15T23:59:59.999'));
  });

  test('keeps a pause that is made while the health store is being read', async () => {
    const { device, health, runId } = await setUp();
    device.services.walk(1_000);
    const { readDay } = health;
    health.readDay = async (query) => {
      health.readDay = readDay;
      device.actions.pauseRun(runId);
      device.services.walk(2_000);
      await flushPromises();
      return readDay(query);
    };
    await device.refresh();

    expect(device.getRun(runId)).toMatchObject({ state: 'paused', progressM: 1_000 });
  });
});
