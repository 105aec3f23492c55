import { DAY_MS } from '@/domain/localDate';
import {
  disposeDevices,
  flushPromises,
  launchDevice,
  launchVoyagerDevice,
} from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const getStates = (device) => device.getState().runs.map((run) => run.pauseReason ?? run.state);

/** Starts a quest, a free route and a paid route, a minute apart. */
async function launchWithThreeRuns() {
  const device = await launchVoyagerDevice();
  const runIds = ['quest', 'camino-sarria', 'paid-route'].map((journeyId) => {
    device.services.clock.advance(60_000);
    return device.startRun(journeyId);
  });
  await device.walk(500);
  return { device, runIds };
}

async function expireSubscription(device) {
  device.services.billing.expireSubscription();
  await device.refreshProgress();
}

afterEach(() => {
  disposeDevices();
  jest.useRealTimers();
});

describe('a lapse', () => {
  test('leaves the latest started of equally recent runs active, after a relaunch', async () => {
    const { device } = await launchWithThreeRuns();
    const relaunched = await device.relaunch();
    await expireSubscription(relaunched);

    expect(getStates(relaunched)).toEqual(['lapse', 'lapse', 'active']);
    expect(relaunched.getState().hasLapseNotice).toBe(true);
  });

  test('leaves the most recently updated run active', async () => {
    const { device, runIds } = await launchWithThreeRuns();
    device.actions.pauseRun(runIds[0]);
    device.actions.resumeRun(runIds[0]);
    await expireSubscription(device);

    expect(getStates(device)).toEqual(['active', 'lapse', 'lapse']);
  });

  test('lets the active paid run finish, and its slot go to a new run', async () => {
    const { device, runIds } = await launchWithThreeRuns();
    await expireSubscription(device);
    await device.walk(30_000);

    expect(device.getRun(runIds[2]).state).toBe('completed');
    expect(device.getRun(device.startRun('long-route')).state).toBe('active');
  });

  test('resumes a free run only once no other is active', async () => {
    const { device, runIds } = await launchWithThreeRuns();
    await expireSubscription(device);

    expect(device.actions.resumeRun(runIds[0])).toBe('needsSlot');
    device.actions.pauseRun(runIds[2]);
    expect(device.actions.resumeRun(runIds[0])).toBe('resumed');
  });

  test('needs Voyager to resume a paid run', async () => {
    const { device, runIds } = await launchWithThreeRuns();
    await expireSubscription(device);
    device.actions.pauseRun(runIds[2]);

    expect(device.actions.resumeRun(runIds[2])).toBe('needsVoyager');
  });
});

describe('subscribing again', () => {
  test('resumes the runs that the lapse paused, not those that the user paused', async () => {
    const { device, runIds } = await launchWithThreeRuns();
    device.actions.pauseRun(runIds[0]);
    await expireSubscription(device);
    await device.actions.purchaseSubscription();

    expect(getStates(device)).toEqual(['user', 'active', 'active']);
    expect(device.getState().hasLapseNotice).toBe(false);
  });

  test('resumes no more runs than the limit', async () => {
    const device = await launchVoyagerDevice();
    ['quest', 'camino-sarria', 'paid-route'].forEach((journeyId) => device.startRun(journeyId));
    await expireSubscription(device);
    device.actions.abandonRun(device.getState().runs[2].id);
    device.startRun('long-route');
    await device.actions.purchaseSubscription();

    expect(getStates(device)).toEqual(['active', 'active', 'abandoned', 'active']);
  });
});

describe('an unreachable store', () => {
  test('keeps the cached entitlement until 7 days after its expiry', async () => {
    const device = await launchVoyagerDevice();
    const { billing, clock } = device.services;
    billing.setReachable(false);

    clock.setNow(device.getState().entitlement.expiresAt + 7 * DAY_MS - 1);
    await device.refreshProgress();
    expect(device.getState().entitlement.voyager).toBe(true);

    clock.advance(1);
    await device.refreshProgress();
    expect(device.getState().entitlement.voyager).toBe(false);
  });

  test('does not hold up crediting when it never answers', async () => {
    jest.useFakeTimers();
    const device = await launchDevice();
    const runId = device.startRun();
    device.services.billing.getEntitlement = () => new Promise(() => {});
    device.services.walk(700);
    const refresh = device.actions.refreshProgress('foreground');
    await jest.advanceTimersByTimeAsync(5_000);
    await refresh;

    expect(device.getRun(runId).progressM).toBe(700);
  });

  test('has its answer applied when it arrives after the timeout', async () => {
    jest.useFakeTimers();
    const device = await launchDevice();
    const { billing } = device.services;
    const { getEntitlement } = billing;
    billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(() => resolve(getEntitlement()), 6_000));
    void device.actions.purchaseSubscription();
    await jest.advanceTimersByTimeAsync(6_000);

    expect(device.getState().entitlement.voyager).toBe(true);
  });

  test('makes a purchase and a restore unavailable', async () => {
    const device = await launchDevice();
    device.services.billing.setReachable(false);

    expect(await device.actions.purchaseSubscription()).toBe('unavailable');
    expect(await device.actions.restorePurchases()).toBe('unavailable');
  });
});

describe('purchases', () => {
  test.each(['cancelled', 'failed', 'pending'])('change nothing when %s', async (outcome) => {
    const device = await launchDevice();
    const state = device.getState();
    device.services.billing.setPurchaseOutcome(outcome);

    expect(await device.actions.purchaseSubscription()).toBe(outcome);
    expect(device.getState()).toBe(state);
  });

  test('take effect when a pending one is approved', async () => {
    const device = await launchDevice();
    device.services.billing.setPurchaseOutcome('pending');
    await device.actions.purchaseSubscription();
    device.services.billing.approvePendingPurchase();
    await flushPromises();

    expect(device.getState().entitlement.voyager).toBe(true);
  });

  test('are restored only when the store account has one', async () => {
    const device = await launchDevice();
    expect(await device.actions.restorePurchases()).toBe('nothingToRestore');

    device.services.billing.addRestorablePurchase();
    expect(await device.actions.restorePurchases()).toBe('restored');
    expect(device.getState().entitlement.voyager).toBe(true);
  });

  test('are not undone by a slow answer from before the purchase', async () => {
    const device = await launchDevice();
    const { billing } = device.services;
    const { getEntitlement } = billing;
    const staleEntitlement = await getEntitlement();
    let resolveAnswer;
    billing.getEntitlement = () => new Promise((resolve) => (resolveAnswer = resolve));
    const refresh = device.refreshProgress();
    await flushPromises();

    billing.getEntitlement = getEntitlement;
    await device.actions.purchaseSubscription();
    resolveAnswer(staleEntitlement);
    await refresh;

    expect(device.getState().entitlement.voyager).toBe(true);
  });
});
