import * as fc from 'fast-check';

import { createFakeClock } from '@/test/fakes/fakeClock';
import { createFakeHealthSource } from '@/test/fakes/fakeHealthSource';
import { createFakeSyncServer } from '@/test/fakes/fakeSyncServer';
import { launchSyncedDevice, syncDevices } from '@/test/syncedDevices';
import { disposeDevices, flushPromises } from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const MINUTE_MS = 60_000;
const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 25 };

const forEachDevice = (arbitrary) => fc.array(arbitrary, { minLength: 3, maxLength: 3 });

function createScenarioArbitrary(isHealthShared, actions) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    deviceIndex: fc.nat(2),
    runIndex: fc.nat(2),
    idleMinutes: fc.nat(600),
    distanceM: fc.integer({ min: 1, max: 6_000 }),
    arrivalDelayMinutes: forEachDevice(fc.nat(600)),
  });
  return fc.record({
    isHealthShared,
    skewMinutes: forEachDevice(fc.integer({ min: -60, max: 60 })),
    steps: fc.array(step, { maxLength: 30, size: 'max' }),
    faults: fc.array(fc.constantFrom('none', 'none', 'none', 'lostRequest', 'lostReply'), {
      maxLength: 80,
      size: 'max',
    }),
  });
}

function injectFaults(syncServer, faults) {
  const remainingFaults = [...faults];
  syncServer.setInterceptor((_, forward) => {
    const fault = remainingFaults.shift() ?? 'none';
    const reply = fault === 'lostRequest' ? null : forward();
    if (fault !== 'none') {
      throw new Error('Network Error');
    }
    return reply;
  });
}

/** Starts two runs on three devices, plays the steps with faults, then syncs without faults. */
async function playScenario({ isHealthShared, skewMinutes, steps, faults }) {
  const trueClock = createFakeClock('2026-06-15T09:00');
  const syncServer = createFakeSyncServer();
  const devices = [];
  for (const skew of skewMinutes) {
    const clock = { ...trueClock, getNow: () => trueClock.getNow() + skew * MINUTE_MS };
    const health = createFakeHealthSource(trueClock.getNow);
    devices.push(await launchSyncedDevice({ clock, health, syncServer }));
  }
  const routeId = devices[0].startRun('long-route');
  devices[0].startRun('quest');
  await syncDevices(...devices);
  trueClock.advance(60 * MINUTE_MS);
  injectFaults(syncServer, faults);

  const walkedM = [0, 0, 0];
  const abandonedRunIds = new Set();
  const earnedCoinIds = new Set();
  for (const step of steps) {
    trueClock.advance(step.idleMinutes * MINUTE_MS);
    const device = devices[step.deviceIndex];
    const { runs } = device.getState();
    const run = runs[step.runIndex % runs.length];

    if (step.action === 'walk') {
      const startsAt = trueClock.getNow();
      const endsAt = startsAt + 20 * MINUTE_MS;
      trueClock.setNow(endsAt);
      walkedM[step.deviceIndex] += step.distanceM;
      for (const recorder of isHealthShared ? devices : [device]) {
        const receivedAt = endsAt + step.arrivalDelayMinutes[devices.indexOf(recorder)] * MINUTE_MS;
        recorder.services.health.addWalk({
          distanceM: step.distanceM,
          startsAt,
          endsAt,
          receivedAt,
        });
      }
    } else if (step.action === 'relaunch') {
      devices[step.deviceIndex] = await device.relaunch();
    } else if (step.action === 'startRun') {
      const journeyId = ['quest', 'camino-sarria', 'paid-route'][step.runIndex];
      device.actions.startRun({ journeyId, mode: 'normal', extended: false });
    } else if (step.action !== 'refresh') {
      device.actions[step.action](run.id);
    }
    await devices[step.deviceIndex].actions.refreshProgress('background');
    await flushPromises();

    const state = devices[step.deviceIndex].getState();
    state.earnedCoins.forEach(({ coinId }) => earnedCoinIds.add(coinId));
    if (step.action === 'abandonRun') {
      abandonedRunIds.add(run.id);
    }
  }

  trueClock.advance(600 * MINUTE_MS);
  syncServer.setInterceptor(null);
  await syncDevices(...devices, ...devices, ...devices);
  disposeDevices();
  const totalWalkedM = walkedM.reduce((sum, distanceM) => sum + distanceM);
  return { devices, routeId, walkedM, totalWalkedM, abandonedRunIds, earnedCoinIds };
}

function checkProperty(scenarioArbitrary, check) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) => check(await playScenario(scenario))),
    PROPERTY_OPTIONS,
  );
}

const WALKING_ACTIONS = ['walk', 'walk', 'walk', 'refresh', 'refresh', 'relaunch'];
const anyScenario = createScenarioArbitrary(fc.boolean(), [
  ...WALKING_ACTIONS,
  'startRun',
  'pauseRun',
  'resumeRun',
  'abandonRun',
]);

function getRecords(device) {
  const { runs, earnedCoins } = device.getState();
  return { runs, coins: earnedCoins.toSorted((a, b) => a.coinId.localeCompare(b.coinId)) };
}

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

describe('three devices with skewed clocks, late samples and lost requests and replies', () => {
  test('converge', () =>
    checkProperty(anyScenario, ({ devices }) => {
      expect(getRecords(devices[1])).toEqual(getRecords(devices[0]));
      expect(getRecords(devices[2])).toEqual(getRecords(devices[0]));
    }));

  test('lose no coin', () =>
    checkProperty(anyScenario, ({ devices, earnedCoinIds }) => {
      const coinIds = getRecords(devices[0]).coins.map(({ coinId }) => coinId);
      expect(coinIds).toEqual(expect.arrayContaining([...earnedCoinIds]));
    }));

  test('undo no Abandon, except by a finish', () =>
    checkProperty(anyScenario, ({ devices, abandonedRunIds }) => {
      for (const runId of abandonedRunIds) {
        expect(['abandoned', 'completed']).toContain(devices[0].getRun(runId).state);
      }
    }));

  test('credit no more than was walked', () =>
    checkProperty(anyScenario, ({ devices, routeId, totalWalkedM }) => {
      expect(devices[0].getRun(routeId).progressM).toBeLessThan(totalWalkedM + 0.01);
    }));

  test('credit what a single device would on a shared health store', () =>
    checkProperty(
      createScenarioArbitrary(fc.constant(true), WALKING_ACTIONS),
      ({ devices, routeId, totalWalkedM }) => {
        expect(devices[0].getRun(routeId).progressM).toBeCloseTo(totalWalkedM, 1);
      },
    ));

  test('credit at least the longest device’s distance on separate health stores', () =>
    checkProperty(
      createScenarioArbitrary(fc.constant(false), WALKING_ACTIONS),
      ({ devices, routeId, walkedM }) => {
        expect(devices[0].getRun(routeId).progressM).toBeGreaterThan(Math.max(...walkedM) - 0.01);
      },
    ));
});
