import { createTestServices } from '@/test/createTestServices';
import { disposeDevices, launchDevice, launchVoyagerDevice } from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const getCoinIds = (device) => device.getState().earnedCoins.map(({ coinId }) => coinId);

/** Starts the 12 km quest on 15 June at 09:00. */
async function startQuest(launch = launchDevice) {
  const device = await launch(createTestServices({ now: '2026-06-15T09:00' }));
  return {
    device,
    runId: device.startRun('quest'),
    addWalk: (time, walk) =>
      device.services.health.addWalk({ startsAt: new Date(time).getTime(), ...walk }),
    async refreshAt(time) {
      device.services.clock.setNow(time);
      await device.refreshProgress();
    },
  };
}

afterEach(disposeDevices);

describe('coins', () => {
  test('awards the base coin at the finish and not before', async () => {
    const { device, runId, refreshAt } = await startQuest();
    await device.walk(6_000);
    await refreshAt('2026-06-25T09:00');
    await device.walk(5_900);
    expect(getCoinIds(device)).toEqual([]);

    await device.walk(200);
    expect(device.getState().earnedCoins).toEqual([
      { coinId: 'quest-base', earnedAt: device.services.getNow(), activeJourneyId: runId },
    ]);
  });

  test('awards the hero coin after one and a half times the distance', async () => {
    const { device } = await startQuest(launchVoyagerDevice);
    await device.walk(12_000);
    device.startRun('quest', { mode: 'hero' });
    await device.walk(17_999);
    expect(getCoinIds(device)).not.toContain('quest-hero');

    await device.walk(1);
    expect(getCoinIds(device)).toContain('quest-hero');
  });

  test('awards no coin twice', async () => {
    const { device } = await startQuest();
    await device.walk(12_000);
    const { earnedCoins } = device.getState();
    device.startRun('quest');
    await device.walk(12_000);

    expect(device.getState().earnedCoins).toBe(earnedCoins);
  });

  test.each([
    ['2026-06-17T23:30', true],
    ['2026-06-18T00:30', false],
  ])('withinDays 3, finished at %s and opened a week later: %s', async (time, isAwarded) => {
    const { device, addWalk, refreshAt } = await startQuest();
    addWalk(time, { distanceM: 12_000 });
    await refreshAt('2026-06-26T12:00');

    expect(getCoinIds(device).includes('quest-fast')).toBe(isAwarded);
  });

  test.each([
    ['06:59', 1_000, true],
    ['06:59', 999, false],
    ['07:00', 1_000, false],
  ])('dawnWalks 2, with a second walk at %s of %i steps: %s', async (time, steps, isAwarded) => {
    const { device, addWalk, refreshAt } = await startQuest();
    addWalk('2026-06-16T06:00', { steps: 1_000 });
    addWalk(`2026-06-18T${time}`, { steps });
    await refreshAt('2026-06-18T12:00');

    expect(getCoinIds(device).includes('quest-dawn')).toBe(isAwarded);
  });

  test.each([
    [10_000, true],
    [9_999, false],
  ])('singleDayDistance 10, with %i m in a day: %s', async (distanceM, isAwarded) => {
    const { device } = await startQuest();
    await device.walk(distanceM);

    expect(getCoinIds(device).includes('quest-far')).toBe(isAwarded);
  });

  test('ignores days that were not credited to the quest', async () => {
    const { device, runId, addWalk, refreshAt } = await startQuest();
    addWalk('2026-06-14T06:00', { distanceM: 11_000 });
    device.actions.pauseRun(runId);
    addWalk('2026-06-16T06:00', { distanceM: 11_000 });
    await refreshAt('2026-06-17T12:00');
    device.actions.resumeRun(runId);
    await device.walk(100);

    expect(getCoinIds(device)).toEqual([]);
  });

  test('ignores days after the finish in a catch-up', async () => {
    const { device, addWalk, refreshAt } = await startQuest();
    addWalk('2026-06-20T12:00', { distanceM: 6_000 });
    addWalk('2026-06-21T12:00', { distanceM: 6_000 });
    addWalk('2026-06-22T12:00', { distanceM: 15_000 });
    await refreshAt('2026-06-23T12:00');

    expect(getCoinIds(device)).toEqual(['quest-base']);
  });
});

describe('celebrations', () => {
  test('adds one for a stage, once', async () => {
    const { device, runId } = await startQuest();
    await device.walk(2_400);
    await device.refreshProgress();

    expect(device.getState().celebrations).toMatchObject([
      { kind: 'stage', runId, firstStageIndex: 0, lastStageIndex: 0 },
    ]);
  });

  test('makes one of all the stages passed before it is seen', async () => {
    const { device } = await startQuest();
    await device.walk(4_000);
    await device.walk(2_000);

    expect(device.getState().celebrations).toMatchObject([
      { kind: 'stage', firstStageIndex: 0, lastStageIndex: 2 },
    ]);
  });

  test('shows only the journey, with its coins, at the finish', async () => {
    const { device } = await startQuest();
    await device.walk(2_400);
    await device.walk(10_000);

    expect(device.getState().celebrations).toMatchObject([
      { kind: 'journey', coinIds: ['quest-base', 'quest-fast', 'quest-far'] },
    ]);
  });

  test('gives a secret met before the finish its own', async () => {
    const { device } = await startQuest();
    await device.walk(10_000);

    expect(device.getState().celebrations).toMatchObject([
      { kind: 'stage' },
      { kind: 'secret', coinId: 'quest-far' },
    ]);
  });

  test('keeps one across launches until it is dismissed', async () => {
    const { device } = await startQuest();
    device.services.walk(2_400);
    await device.actions.refreshProgress('background');

    const secondLaunch = await device.relaunch();
    await secondLaunch.refreshProgress();
    expect(secondLaunch.getState().celebrations).toHaveLength(1);
    secondLaunch.actions.dismissCelebration(secondLaunch.getState().celebrations[0].id);

    const thirdLaunch = await secondLaunch.relaunch();
    await thirdLaunch.refreshProgress();
    expect(thirdLaunch.getState().celebrations).toEqual([]);
  });

  test('drops the stage celebration of an abandoned run', async () => {
    const { device, runId } = await startQuest();
    await device.walk(2_400);
    device.actions.abandonRun(runId);

    expect(device.getState().celebrations).toEqual([]);
  });
});
