import { setUpCrediting, toInstant } from '@/test/setUpCrediting';
import { disposeDevices, flushPromises } from '@/test/testDevice';
import { resetTimeZone, setTimeZone } from '@/test/timeZone';

beforeEach(() => setTimeZone('Europe/Madrid'));
afterEach(disposeDevices);
afterAll(resetTimeZone);

describe('late samples', () => {
  test('credits a sample that arrives after a refresh, once', async () => {
    const { addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(1_000);

    addWalk('2026-06-15T10:00', { distanceM: 3_000 });
    expect(await refreshAt('2026-06-15T12:30')).toBe(4_000);
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_000);
  });

  test('credits the rest of yesterday together with today', async () => {
    const { addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 4_000 });
    await refreshAt('2026-06-15T18:00');

    addWalk('2026-06-15T20:00', { distanceM: 1_200 });
    addWalk('2026-06-16T07:30', { distanceM: 300 });
    expect(await refreshAt('2026-06-16T08:00')).toBe(5_500);
  });

  test('keeps progress when the health store lowers a total', async () => {
    const { health, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 4_000 });
    await refreshAt('2026-06-15T12:00');

    health.clearSamples();
    addWalk('2026-06-15T09:00', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_000);
  });
});

describe('credit windows', () => {
  test('leaves out distance from before the start', async () => {
    const { addWalk, refreshAt } = await setUpCrediting('2026-06-15T12:00');
    addWalk('2026-06-15T08:00', { distanceM: 3_000 });
    addWalk('2026-06-15T13:00', { distanceM: 500 });

    expect(await refreshAt('2026-06-15T14:00')).toBe(500);
  });

  test('leaves out distance walked during a pause, with no refresh until the end', async () => {
    const { device, runId } = await setUpCrediting();
    device.services.walk(1_000);
    device.actions.pauseRun(runId);
    device.services.walk(2_000);
    device.actions.resumeRun(runId);
    await device.walk(400);

    expect(device.getRun(runId).progressM).toBe(1_400);
  });

  test('credits a paused run with a late sample from before the pause', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUpCrediting();
    clock.setNow('2026-06-15T12:00');
    device.actions.pauseRun(runId);
    await refreshAt('2026-06-15T12:30');

    addWalk('2026-06-15T10:00', { distanceM: 800 });
    expect(await refreshAt('2026-06-15T13:00')).toBe(800);
  });

  test('never changes an abandoned run', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUpCrediting();
    clock.setNow('2026-06-15T12:00');
    device.actions.abandonRun(runId);
    const abandonedRun = device.getRun(runId);

    addWalk('2026-06-15T10:00', { distanceM: 800 });
    await refreshAt('2026-06-15T13:00');
    expect(device.getRun(runId)).toBe(abandonedRun);
  });

  test('counts nothing twice when a run resumes while the clock is set back', async () => {
    const { device, clock, runId, addWalk, refreshAt } = await setUpCrediting();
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
    const { addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T00:30', { distanceM: 1_000 });
    expect(await refreshAt('2026-06-14T23:00Z')).toBe(1_000);

    setTimeZone('America/New_York');
    expect(await refreshAt('2026-06-14T23:30Z')).toBe(1_000);

    setTimeZone('Europe/Madrid');
    expect(await refreshAt('2026-06-15T00:00Z')).toBe(1_000);
  });

  test('keeps the whole of a 25-hour day on its date', async () => {
    const { device, runId, addWalk, refreshAt } = await setUpCrediting('2026-10-24T08:00');
    addWalk('2026-10-25T00:30Z', { distanceM: 100 });
    addWalk('2026-10-25T01:30Z', { distanceM: 200 });
    addWalk('2026-10-25T22:30Z', { distanceM: 400 });

    expect(await refreshAt('2026-10-26T09:00')).toBe(700);
    const day = device.getState().recentDays.find(({ date }) => date === '2026-10-25');
    expect(day.creditedTo).toEqual({ [runId]: 700 });
  });

  test('does not take the evening after a westward flight for a dawn walk', async () => {
    const { device, addWalk, refreshAt } = await setUpCrediting();
    await refreshAt('2026-06-15T10:00');
    setTimeZone('America/New_York');
    addWalk('2026-06-15T20:00', { steps: 3_000 });

    expect(await refreshAt('2026-06-15T21:00')).toBe(2_250);
    expect(device.getState().recentDays.at(-1)).toMatchObject({ steps: 3_000, dawnSteps: 0 });
  });

  test('changes no run when the clock is set back a day and corrected', async () => {
    const { device, runId, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 2_000 });
    await refreshAt('2026-06-15T12:00');
    const run = device.getRun(runId);

    await refreshAt('2026-06-14T12:05');
    await refreshAt('2026-06-15T12:10');
    expect(device.getRun(runId)).toBe(run);
  });

  test('keeps crediting after the clock was a year ahead during a walk', async () => {
    const { addWalk, refreshAt } = await setUpCrediting();
    addWalk('2027-06-15T09:00', { distanceM: 100 });
    await refreshAt('2027-06-15T12:00');

    addWalk('2026-06-15T13:00', { distanceM: 2_000 });
    expect(await refreshAt('2026-06-15T14:00', 'background')).toBe(2_100);
  });
});

describe('distance from steps', () => {
  test('keeps an estimate until the measured distance passes it', async () => {
    const { addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { steps: 4_000 });
    expect(await refreshAt('2026-06-15T10:00')).toBe(3_000);

    addWalk('2026-06-15T09:00', { steps: 0, distanceM: 2_800 });
    expect(await refreshAt('2026-06-15T11:00')).toBe(3_000);

    addWalk('2026-06-15T11:30', { distanceM: 700 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(3_500);
  });

  test('treats a distance of 0 as no distance', async () => {
    const { device, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { steps: 1_000, distanceM: 0 });

    expect(await refreshAt('2026-06-15T10:00')).toBe(750);
    expect(device.getState().recentDays.at(-1).isEstimated).toBe(true);
  });

  test('follows one growing record that spans the day, which is no dawn walk', async () => {
    const { device, health, refreshAt } = await setUpCrediting();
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

describe('changes to the run', () => {
  test('sets lastCreditedAt to the end of the latest sample, not to the refresh', async () => {
    const { device, runId, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 500 });
    await refreshAt('2026-06-15T12:00');

    expect(device.getRun(runId).lastCreditedAt).toBe(toInstant('2026-06-15T09:10'));
  });

  test('keeps the identity of the runs and days when nothing is credited', async () => {
    const { device, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 500 });
    await refreshAt('2026-06-15T12:00');
    const { runs, recentDays } = device.getState();

    await refreshAt('2026-06-15T12:30');
    expect(device.getState().runs).toBe(runs);
    expect(device.getState().recentDays).toBe(recentDays);
  });

  test('dates a completion to the day that was walked', async () => {
    const { device, runId, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 200_000 });
    addWalk('2026-06-18T09:00', { distanceM: 1_000 });
    await refreshAt('2026-06-20T12:00');

    expect(device.getRun(runId).completedAt).toBe(toInstant('2026-06-15T23:59:59.999'));
  });

  test('keeps a pause that is made while the health store is being read', async () => {
    const { device, health, runId } = await setUpCrediting();
    device.services.walk(1_000);
    const { readDay } = health;
    health.readDay = async (query) => {
      health.readDay = readDay;
      device.actions.pauseRun(runId);
      device.services.walk(2_000);
      await flushPromises();
      return readDay(query);
    };
    await device.refreshProgress();

    expect(device.getRun(runId)).toMatchObject({ state: 'paused', progressM: 1_000 });
  });
});
