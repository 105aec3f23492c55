import { disposeDevices, launchDevice, launchVoyagerDevice } from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const createOptions = (journeyId, overrides = {}) => ({
  journeyId,
  mode: 'normal',
  extended: false,
  ...overrides,
});

afterEach(disposeDevices);

describe('startRun', () => {
  test('needs a slot for a second journey on the free tier', async () => {
    const device = await launchDevice();
    device.startRun('quest');

    expect(device.actions.startRun(createOptions('long-route'))).toEqual({ kind: 'needsSlot' });
    expect(device.getState().runs).toHaveLength(1);
  });

  test('counts a run that the user paused against the limit', async () => {
    const device = await launchDevice();
    device.actions.pauseRun(device.startRun('quest'));

    expect(device.actions.startRun(createOptions('long-route')).kind).toBe('needsSlot');
  });

  test('frees the slot of an abandoned run', async () => {
    const device = await launchDevice();
    device.actions.abandonRun(device.startRun('quest'));

    expect(device.actions.startRun(createOptions('long-route')).kind).toBe('started');
  });

  test('gives a Voyager three slots', async () => {
    const device = await launchVoyagerDevice();
    ['quest', 'camino-sarria', 'paid-route'].forEach((id) => device.startRun(id));

    expect(device.actions.startRun(createOptions('long-route')).kind).toBe('needsSlot');
  });

  test('returns the unfinished run of the same journey', async () => {
    const device = await launchVoyagerDevice();
    const runId = device.startRun('quest');

    expect(device.actions.startRun(createOptions('quest'))).toEqual({
      kind: 'alreadyUnfinished',
      runId,
    });
  });

  test.each([
    ['a paid journey', createOptions('paid-route')],
    ['an extended route', createOptions('camino-sarria', { extended: true })],
    ['Hero Mode', createOptions('quest', { mode: 'hero' })],
  ])('needs Voyager for %s', async (_, options) => {
    const device = await launchDevice();
    device.startRun('quest');
    await device.walk(12_000);

    expect(device.actions.startRun(options)).toEqual({ kind: 'needsVoyager' });
  });

  test('needs a completed normal run for Hero Mode', async () => {
    const device = await launchVoyagerDevice();

    expect(device.actions.startRun(createOptions('quest', { mode: 'hero' }))).toEqual({
      kind: 'needsNormalCompletion',
    });
  });

  test('ignores extended for a journey without an extension', async () => {
    const device = await launchDevice();

    expect(device.getRun(device.startRun('quest', { extended: true })).extended).toBe(false);
  });
});

describe('crediting several runs', () => {
  test('credits each active run with the whole distance', async () => {
    const device = await launchVoyagerDevice();
    ['quest', 'camino-sarria', 'paid-route'].forEach((id) => device.startRun(id));
    await device.walk(1_500);

    expect(device.getState().runs.map((run) => run.progressM)).toEqual([1_500, 1_500, 1_500]);
  });

  test('starts a replay from zero on the day of the finish', async () => {
    const device = await launchDevice();
    device.startRun('quest');
    await device.walk(13_000);
    const replayId = device.startRun('quest');
    await device.walk(300);

    expect(device.getRun(replayId).progressM).toBe(300);
  });

  test('caps progress and the day’s credit at the length of the route', async () => {
    const device = await launchDevice();
    const runId = device.startRun('quest');
    await device.walk(13_000);

    expect(device.getRun(runId)).toMatchObject({ state: 'completed', progressM: 12_000 });
    expect(device.getState().recentDays.at(-1).creditedTo).toEqual({ [runId]: 12_000 });
  });
});

describe('pausing, resuming and abandoning', () => {
  test('does not resume an abandoned run', async () => {
    const device = await launchDevice();
    const runId = device.startRun();
    device.actions.abandonRun(runId);
    device.actions.resumeRun(runId);

    expect(device.getRun(runId).state).toBe('abandoned');
  });

  test('opens one window when Resume is tapped twice', async () => {
    const device = await launchDevice();
    const runId = device.startRun();
    device.actions.pauseRun(runId);
    device.actions.resumeRun(runId);
    device.actions.resumeRun(runId);

    expect(device.getRun(runId).creditWindows).toHaveLength(2);
  });

  test('stamps an edit later than the previous one when the clock is behind', async () => {
    const device = await launchDevice();
    const runId = device.startRun();
    const { stateUpdatedAt } = device.getRun(runId);
    device.services.clock.advance(-3_600_000);
    device.actions.pauseRun(runId);

    expect(device.getRun(runId).stateUpdatedAt).toBe(stateUpdatedAt + 1);
  });
});
