import { createErrorReply } from '@/test/fakes/fakeSyncServer';
import { launchSecondDevice, launchSyncedDevice } from '@/test/syncedDevices';
import {
  disposeDevices,
  flushPromises,
  launchDevice,
  launchVoyagerDevice,
} from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

/** Returns the routes requested since the previous call. */
const takeRoutes = (server) => server.requests.splice(0).map(({ route }) => route);

async function setUp() {
  const device = await launchSyncedDevice();
  const server = device.services.syncServer;
  takeRoutes(server);
  return { device, server, account: server.getAccounts()[0] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  disposeDevices();
  jest.useRealTimers();
});

describe('the switch', () => {
  test('while off, the app never calls the server', async () => {
    const device = await launchVoyagerDevice();
    device.actions.setForeground(true);
    device.startRun();
    await device.walk(500);
    await device.actions.syncNow();
    await device.actions.deleteAllProgress();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(device.services.syncServer.requests).toEqual([]);
  });

  test('stays off on the free tier', async () => {
    const device = await launchDevice();
    device.actions.setSyncEnabled(true);

    expect(device.getState()).toMatchObject({ syncEnabled: false, syncStatus: 'off' });
  });

  test('signs in and proves the purchase when switched on', async () => {
    const device = await launchSyncedDevice();

    expect(takeRoutes(device.services.syncServer)).toEqual([
      'POST /auth/session',
      'GET /sync',
      'POST /purchase',
      'GET /sync',
    ]);
    expect(device.getState()).toMatchObject({
      syncStatus: 'upToDate',
      hasCloudAccount: true,
      lastSyncedAt: device.services.getNow(),
    });
  });

  test('goes off with a lapse and on again with a new subscription', async () => {
    const { device } = await setUp();
    device.services.billing.expireSubscription();
    await device.refreshProgress();
    expect(device.getState()).toMatchObject({ syncEnabled: false, syncStatus: 'notVoyager' });

    await device.actions.purchaseSubscription();
    await flushPromises();
    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'upToDate' });
  });

  test('stays off with a new subscription if progress was deleted during the lapse', async () => {
    const { device } = await setUp();
    device.startRun();
    await flushPromises();
    device.services.billing.expireSubscription();
    await device.refreshProgress();
    await device.actions.deleteAllProgress();
    await device.actions.purchaseSubscription();
    await flushPromises();

    expect(device.getState()).toMatchObject({ runs: [], syncStatus: 'off' });
  });
});

describe('failures', () => {
  test('a foreground refresh does not wait for the server', async () => {
    const { device, server } = await setUp();
    server.setInterceptor(() => new Promise(() => {}));
    await device.refreshProgress();

    expect(device.getState().syncStatus).toBe('syncing');
  });

  test('every request has a 15 s timeout', async () => {
    const device = await launchVoyagerDevice();
    const httpAdapter = jest.spyOn(device.services.sync, 'httpAdapter');
    (await device.relaunch()).actions.setSyncEnabled(true);
    await flushPromises();

    expect(new Set(httpAdapter.mock.calls.map(([{ timeout }]) => timeout))).toEqual(
      new Set([15_000]),
    );
  });

  test('an unreachable server is retried with backoff until it answers', async () => {
    const { device, server, account } = await setUp();
    server.setReachable(false);
    device.startRun();
    await jest.advanceTimersByTimeAsync(64_000);
    expect(device.getState().syncStatus).toBe('waiting');
    expect(takeRoutes(server)).toHaveLength(7);

    server.setReachable(true);
    await jest.advanceTimersByTimeAsync(64_000);
    expect(device.getState().syncStatus).toBe('upToDate');
    expect(account.getRecords().runs).toHaveLength(1);
  });

  test('a retry waits for Retry-After', async () => {
    const { device, server } = await setUp();
    server.setInterceptor(() => ({
      ...createErrorReply(503, 'overloaded'),
      headers: { 'retry-after': '30' },
    }));
    await device.refreshProgress();
    await jest.advanceTimersByTimeAsync(29_999);
    expect(takeRoutes(server)).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(1);
    expect(takeRoutes(server)).toHaveLength(1);
  });

  test.each([200, 401, 403])('a captive portal’s %i keeps changes queued', async (status) => {
    const { device, server, account } = await setUp();
    server.setInterceptor((request, forward) =>
      request.route === 'PUT /sync' ? { status, body: '<html>' } : forward(),
    );
    device.startRun();
    await flushPromises();
    expect(device.getState().syncStatus).toBe('waiting');

    server.setInterceptor(null);
    await jest.advanceTimersByTimeAsync(1_000);
    expect(account.getRecords().runs).toHaveLength(1);
  });

  test('a 401 signs in again', async () => {
    const { device, server } = await setUp();
    server.expireSessions();
    await device.refreshProgress();

    expect(takeRoutes(server)).toEqual(['GET /sync', 'POST /auth/session', 'GET /sync']);
    expect(device.getState().syncStatus).toBe('upToDate');
  });

  test('a second 401 pauses sync until the user retries', async () => {
    const { device, server } = await setUp();
    server.refuseRoute('GET /sync', 401, 'unauthorized');
    await device.refreshProgress();
    server.setInterceptor(null);
    await device.refreshProgress();
    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'signInFailed' });

    await device.actions.syncNow();
    expect(device.getState().syncStatus).toBe('upToDate');
  });

  test('a 403 after one fresh proof switches sync off', async () => {
    const { device, server } = await setUp();
    server.refuseRoute('GET /sync', 403, 'subscription_required');
    await device.refreshProgress();

    expect(takeRoutes(server)).toEqual(['GET /sync', 'POST /purchase', 'GET /sync']);
    expect(device.getState()).toMatchObject({ syncEnabled: false, syncStatus: 'notVoyager' });
  });

  test.each([
    [
      'the server',
      ({ syncServer }) => syncServer.refuseRoute('POST /purchase', 503, 'store_unavailable'),
    ],
    ['the phone', ({ billing }) => billing.setReachable(false)],
  ])('a store that %s cannot reach leaves sync on', async (_, disconnectStore) => {
    const { device, account } = await setUp();
    account.isEntitled = false;
    disconnectStore(device.services);
    await device.refreshProgress();

    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'waiting' });
  });

  test('a store that never returns a proof does not block a background refresh', async () => {
    const { device, account } = await setUp();
    account.isEntitled = false;
    device.services.billing.getPurchaseProof = () => new Promise(() => {});
    const onRefreshed = jest.fn();
    void device.actions.refreshProgress('background').then(onRefreshed);
    await jest.advanceTimersByTimeAsync(5_000);

    expect(onRefreshed).toHaveBeenCalled();
    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'waiting' });
  });

  test('a refused push is reported and not retried by itself', async () => {
    const { device, server } = await setUp();
    server.refuseRoute('PUT /sync', 422, 'account_full');
    device.startRun();
    await jest.advanceTimersByTimeAsync(600_000);

    expect(takeRoutes(server)).toEqual(['GET /sync', 'PUT /sync']);
    expect(device.getState().syncStatus).toBe('refused');
  });
});

describe('revision announcements', () => {
  test('bring changes to a device in the foreground', async () => {
    const { device } = await setUp();
    device.actions.setForeground(true);
    const runId = (await launchSecondDevice(device)).startRun();
    await flushPromises();

    expect(device.getRun(runId).state).toBe('active');
  });

  test.each([
    ['in the background', ({ actions }) => actions.setForeground(false)],
    ['with sync off', ({ actions }) => actions.setSyncEnabled(false)],
  ])('are not listened to %s', async (_, stopListening) => {
    const { device, account } = await setUp();
    device.actions.setForeground(true);
    await flushPromises();
    expect(account.listeners.size).toBe(1);

    stopListening(device);
    expect(account.listeners.size).toBe(0);
  });

  test('are listened to again after the server closes the connection', async () => {
    const { device, account } = await setUp();
    device.actions.setForeground(true);
    await flushPromises();
    account.closeListeners();
    await jest.advanceTimersByTimeAsync(1_000);

    expect(account.listeners.size).toBe(1);
  });
});
