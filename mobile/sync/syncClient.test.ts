import { createErrorReply } from '@/test/fakes/fakeSyncServer';
import { launchSecondDevice, launchSyncedDevice, syncDevices } from '@/test/syncedDevices';
import {
  disposeDevices,
  flushPromises,
  launchDevice,
  launchVoyagerDevice,
} from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const EMAIL = 'walker@example.com';
const OTHER_DEVICE_TOKEN = 'b'.repeat(64);

/** Returns the routes requested since the previous call. */
const takeRoutes = (server) => server.requests.splice(0).map(({ route }) => route);

async function setUp() {
  const device = await launchSyncedDevice();
  const server = device.services.syncServer;
  takeRoutes(server);
  return { device, server, account: server.getAccounts()[0] };
}

async function linkDevice(device) {
  await device.actions.requestLinkCode(EMAIL);
  const code = device.services.syncServer.getMailedCode(EMAIL);
  const outcome = await device.actions.submitLinkCode(EMAIL, code);
  await flushPromises();
  return outcome;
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
    await device.refresh();
    expect(device.getState()).toMatchObject({ syncEnabled: false, syncStatus: 'notVoyager' });

    await device.actions.purchaseSubscription();
    await flushPromises();
    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'upToDate' });
  });
});

describe('failures', () => {
  test('a foreground refresh does not wait for the server', async () => {
    const { device, server } = await setUp();
    server.setInterceptor(() => new Promise(() => {}));
    await device.refresh();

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
    await device.refresh();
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
    await device.refresh();

    expect(takeRoutes(server)).toEqual(['GET /sync', 'POST /auth/session', 'GET /sync']);
    expect(device.getState().syncStatus).toBe('upToDate');
  });

  test('a second 401 pauses sync until the user retries', async () => {
    const { device, server } = await setUp();
    server.refuseRoute('GET /sync', 401, 'unauthorized');
    await device.refresh();
    server.setInterceptor(null);
    await device.refresh();
    expect(device.getState()).toMatchObject({ syncEnabled: true, syncStatus: 'signInFailed' });

    await device.actions.syncNow();
    expect(device.getState().syncStatus).toBe('upToDate');
  });

  test('a 403 after one fresh proof switches sync off', async () => {
    const { device, server } = await setUp();
    server.refuseRoute('GET /sync', 403, 'subscription_required');
    await device.refresh();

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
    await device.refresh();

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

describe('linking by mailed code', () => {
  test('joins the progress of two accounts', async () => {
    const { device: first } = await setUp();
    const second = await launchSecondDevice(first, { deviceToken: OTHER_DEVICE_TOKEN });
    first.startRun('quest');
    second.startRun('long-route');
    await linkDevice(first);
    await linkDevice(second);
    await syncDevices(first);

    expect(first.getState().runs).toHaveLength(2);
    expect(second.getState()).toMatchObject({ runs: first.getState().runs, linkedEmail: EMAIL });
  });

  test('accepts the address and the code as people type them', async () => {
    const { device, server } = await setUp();
    await device.actions.requestLinkCode(' Walker@Example.com ');
    const typedCode = server.getMailedCode(EMAIL).replace(/(...)/, '$1 ');

    expect(await device.actions.submitLinkCode('WALKER@example.com ', typedCode)).toBe('ok');
  });

  test.each([
    ['walker', '123456', 'invalidEmail'],
    ['walker@example', '123456', 'invalidEmail'],
    [EMAIL, '12345', 'invalidCode'],
    [EMAIL, '000000', 'invalidCode'],
  ])('answers %s and %s with %s', async (email, code, expected) => {
    const { device } = await setUp();
    await device.actions.requestLinkCode(EMAIL);

    expect(await device.actions.submitLinkCode(email, code)).toBe(expected);
  });

  test.each([
    ['rateLimited', (server) => server.refuseRoute('POST /auth/code', 429, 'rate_limited')],
    ['unreachable', (server) => server.setReachable(false)],
  ])('reports a request for a code as %s', async (expected, breakServer) => {
    const { device, server } = await setUp();
    breakServer(server);

    expect(await device.actions.requestLinkCode(EMAIL)).toBe(expected);
  });

  test('sends a pending deletion to the old account, not the new one', async () => {
    const { device: first, server } = await setUp();
    const runId = first.startRun('quest');
    await linkDevice(first);
    const second = await launchSecondDevice(first, { deviceToken: OTHER_DEVICE_TOKEN });
    server.setReachable(false);
    await second.actions.deleteAllProgress();
    await flushPromises();
    server.setReachable(true);
    await linkDevice(second);

    expect(second.getState().runs).toMatchObject([{ id: runId }]);
  });
});

describe('deleting the account', () => {
  test('works after a lapse, and keeps local progress', async () => {
    const { device, server } = await setUp();
    device.startRun();
    device.services.billing.expireSubscription();
    await device.refresh();

    expect(await device.actions.deleteCloudAccount()).toBe('deleted');
    expect(server.getAccounts()).toEqual([]);
    expect(device.getState()).toMatchObject({
      runs: [{}],
      syncStatus: 'off',
      hasCloudAccount: false,
    });
  });

  test('changes nothing while the server is unreachable', async () => {
    const { device, server } = await setUp();
    server.setReachable(false);

    expect(await device.actions.deleteCloudAccount()).toBe('unreachable');
    expect(device.getState()).toMatchObject({ syncEnabled: true, hasCloudAccount: true });
  });

  test('switches sync off on the other devices, which keep their progress', async () => {
    const { device: first, server } = await setUp();
    first.startRun();
    const second = await launchSecondDevice(first);
    await first.actions.deleteCloudAccount();
    await second.walk(100);

    expect(second.getState()).toMatchObject({ runs: [{}], syncStatus: 'accountDeleted' });
    expect(server.getAccounts()).toEqual([]);
  });
});
