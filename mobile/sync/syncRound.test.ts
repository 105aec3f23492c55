import { createTestCoin, createTestRun } from '@/test/createRecords';
import { createTestServices } from '@/test/createTestServices';
import { launchSecondDevice, launchSyncedDevice, syncDevices } from '@/test/syncedDevices';
import { disposeDevices, flushPromises, launchVoyagerDevice } from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const getAccount = (device) => device.services.syncServer.getAccounts()[0];
const getRunIds = (device) => device.getState().runs.map(({ id }) => id);

/** Two devices on one account that both know one run at 1,000 m. */
async function launchPair({ isHealthShared = false } = {}) {
  const first = await launchSyncedDevice();
  const runId = first.startRun('long-route');
  await first.walk(1_000);
  const { health } = first.services;
  const second = await launchSecondDevice(first, isHealthShared ? { health } : {});
  return { first, second, runId, server: first.services.syncServer };
}

/** Lets the server handle the next request to `route`, then drops the reply. */
function dropNextReply(server, route) {
  server.setInterceptor((request, forward) => {
    const reply = forward();
    if (request.route === route) {
      server.setInterceptor(null);
      throw new Error('Network Error');
    }
    return reply;
  });
}

/** Runs `action` after the server has handled the next request to `route`, before its reply. */
function interceptNextReply(server, route, action) {
  server.setInterceptor((request, forward) => {
    const reply = forward();
    if (request.route === route) {
      server.setInterceptor(null);
      action();
    }
    return reply;
  });
}

afterEach(disposeDevices);

describe('merging', () => {
  test('brings progress and coins to another device', async () => {
    const first = await launchSyncedDevice();
    first.startRun('quest');
    await first.walk(12_000);
    const second = await launchSecondDevice(first);

    expect(second.getState().runs).toEqual(first.getState().runs);
    expect(second.getState().earnedCoins).toEqual(first.getState().earnedCoins);
  });

  test('counts a walk once when both devices read the same health store', async () => {
    const { first, second, runId } = await launchPair({ isHealthShared: true });
    await first.walk(500);
    await syncDevices(second, first, second);

    expect([first, second].map((device) => device.getRun(runId).progressM)).toEqual([1_500, 1_500]);
  });

  test('adds up consecutive walks from separate health stores', async () => {
    const { first, second, runId } = await launchPair();
    await second.walk(500);
    await first.walk(200);
    await syncDevices(second);

    expect([first, second].map((device) => device.getRun(runId).progressM)).toEqual([1_700, 1_700]);
  });

  test('credits a received run with this device’s walks of two months ago', async () => {
    const first = await launchSyncedDevice();
    const runId = first.startRun('long-route');
    await first.walk(1_000);
    const { clock, syncServer } = first.services;
    const services = createTestServices({ clock, syncServer });
    services.walk(700);
    clock.setNow('2026-08-15T09:00');
    services.walk(50);
    const second = await launchVoyagerDevice(services);
    second.actions.setSyncEnabled(true);
    await flushPromises();

    expect(second.getRun(runId).progressM).toBe(1_750);
  });

  test.each([
    ['pauseRun', 'paused'],
    ['abandonRun', 'abandoned'],
  ])('does not let 50 m on another device undo %s', async (action, expectedState) => {
    const { first, second, runId } = await launchPair();
    first.actions[action](runId);
    await flushPromises();
    await second.walk(50);
    await syncDevices(first);

    expect([first, second].map((device) => device.getRun(runId).state)).toEqual([
      expectedState,
      expectedState,
    ]);
  });

  test('keeps edited settings over a fresh install’s defaults', async () => {
    const first = await launchSyncedDevice();
    first.actions.updateSettings({ language: 'ca' });
    await flushPromises();
    const second = await launchSecondDevice(first, { units: 'mi' });

    expect(second.getState().settings).toMatchObject({ language: 'ca', units: 'km' });
  });

  test('pauses the active runs beyond the limit', async () => {
    const first = await launchSyncedDevice();
    const second = await launchSecondDevice(first);
    first.services.syncServer.setReachable(false);
    ['quest', 'camino-sarria'].forEach((journeyId) => first.startRun(journeyId));
    ['long-route', 'paid-route'].forEach((journeyId) => second.startRun(journeyId));
    await flushPromises();
    first.services.syncServer.setReachable(true);
    await syncDevices(first, second, first);

    const states = first.getState().runs.map(({ state }) => state);
    expect(states).toEqual(['paused', 'active', 'active', 'active']);
  });

  test('keeps, but never shows, the records of a later release', async () => {
    const device = await launchSyncedDevice();
    const runs = [
      createTestRun(1, { journeyId: 'later-journey' }),
      createTestRun(2, { journeyId: 'quest', extended: true }),
    ];
    const records = { runs, coins: [createTestCoin('later-coin')], settings: null };
    getAccount(device).mergeRecords(records);
    await syncDevices(device);
    const relaunched = await device.relaunch();
    device.services.syncServer.restoreDatabase();
    await relaunched.walk(20_000);

    expect(relaunched.getState()).toMatchObject({ runs: [], earnedCoins: [] });
    expect(getAccount(device).getRecords()).toEqual(records);
  });
});

describe('the queue', () => {
  test('survives a restart', async () => {
    const { first, runId, server } = await launchPair();
    server.setReachable(false);
    await first.walk(300);
    const relaunched = await first.relaunch();
    server.setReachable(true);
    await relaunched.actions.refreshProgress('background');

    expect(getAccount(first).getRecords().runs).toMatchObject([{ id: runId, progressM: 1_300 }]);
  });

  test('keeps an edit that is made during a push', async () => {
    const { first, runId, server } = await launchPair();
    interceptNextReply(server, 'PUT /sync', () => first.actions.pauseRun(runId));
    await first.walk(300);

    expect(getAccount(first).getRecords().runs[0].state).toBe('paused');
  });

  test('sends nothing when nothing changed', async () => {
    const { first, server } = await launchPair();
    server.requests.length = 0;
    await syncDevices(first, first);

    expect(server.requests.map(({ route }) => route)).toEqual(['GET /sync', 'GET /sync']);
  });

  test('is pulled in pages and, after a database restore, sent again in batches', async () => {
    const device = await launchSyncedDevice();
    const runs = Array.from({ length: 450 }, (_, index) =>
      createTestRun(index, { state: 'abandoned' }),
    );
    getAccount(device).mergeRecords({ runs, coins: [], settings: null });
    await syncDevices(device);
    device.services.syncServer.restoreDatabase();
    await syncDevices(device);

    expect(getAccount(device).getRecords().runs).toEqual(runs);
  });

  test('puts no health data in any request', async () => {
    const device = await launchSyncedDevice();
    device.startRun('quest');
    device.actions.updateSettings({ units: 'mi' });
    device.services.health.addWalk({ steps: 54_321, distanceM: 43_219 });
    await device.refreshProgress();

    const traffic = JSON.stringify(device.services.syncServer.requests);
    expect(traffic).toContain('quest-base');
    expect(traffic).not.toMatch(/steps|distance|creditedTo|baseline|\b(54321|43219)\b/i);
  });
});

describe('deleting progress', () => {
  test('deletes it in the cloud and on the other device', async () => {
    const { first, second } = await launchPair();
    await first.actions.deleteAllProgress();
    await flushPromises();
    await second.walk(100);

    expect(getAccount(first).getRecords().runs).toEqual([]);
    expect(getRunIds(second)).toEqual([]);
  });

  test('leaves the other device the runs that it had never sent', async () => {
    const { first, second, server } = await launchPair();
    server.setReachable(false);
    const unsentRunId = second.startRun('quest');
    await flushPromises();
    server.setReachable(true);
    await first.actions.deleteAllProgress();
    await syncDevices(first, second, first);

    expect(getRunIds(first)).toEqual([unsentRunId]);
  });

  test('removes a run whose push was stored but never acknowledged', async () => {
    const { first, second, server } = await launchPair();
    dropNextReply(server, 'PUT /sync');
    second.startRun('quest');
    await flushPromises();
    await first.actions.deleteAllProgress();
    await syncDevices(first, second);

    expect(getRunIds(second)).toEqual([]);
  });

  test('keeps a run whose push the deletion made the server refuse', async () => {
    const { first, second, server } = await launchPair();
    interceptNextReply(server, 'GET /sync', () => getAccount(first).deleteRecords());
    const runId = second.startRun('quest');
    await flushPromises();

    expect(getRunIds(second)).toEqual([runId]);
  });

  test('made offline is sent before later records, after a restart', async () => {
    const { first, server } = await launchPair();
    server.setReachable(false);
    await first.actions.deleteAllProgress();
    const runId = first.startRun('quest');
    const relaunched = await first.relaunch();
    server.setReachable(true);
    await syncDevices(relaunched);

    expect(getAccount(first).getRecords().runs).toMatchObject([{ id: runId }]);
  });

  test('is sent even if sync is switched off afterwards', async () => {
    const { first, server } = await launchPair();
    server.setReachable(false);
    await first.actions.deleteAllProgress();
    first.actions.setSyncEnabled(false);
    await flushPromises();
    server.setReachable(true);
    await first.refreshProgress();

    expect(getAccount(first).getRecords().runs).toEqual([]);
  });

  test('repeated after a lost reply spares what another device started since', async () => {
    const { first, second, server } = await launchPair();
    dropNextReply(server, 'DELETE /sync');
    await first.actions.deleteAllProgress();
    await flushPromises();
    const runId = second.startRun('quest');
    await syncDevices(second, first);

    expect(getRunIds(first)).toEqual([runId]);
  });

  test('is not undone by a pull that was on its way', async () => {
    const { first, second, server } = await launchPair();
    await second.walk(100);
    interceptNextReply(server, 'GET /sync', () => void first.actions.deleteAllProgress());
    await syncDevices(first, first);

    expect(getRunIds(first)).toEqual([]);
  });

  test('is not undone by an older backup file on a new phone', async () => {
    const { first, server } = await launchPair();
    const services = createTestServices({ clock: first.services.clock, syncServer: server });
    services.backupFile.restoreState(first.services.backupFile.exportState());
    await first.actions.deleteAllProgress();
    const newPhone = await launchVoyagerDevice(services);
    newPhone.actions.setSyncEnabled(true);
    await flushPromises();

    expect(getRunIds(newPhone)).toEqual([]);
  });

  test('with sync off leaves the cloud records, which return with sync', async () => {
    const { first, runId } = await launchPair();
    first.actions.setSyncEnabled(false);
    await first.actions.deleteAllProgress();
    first.actions.setSyncEnabled(true);
    await flushPromises();

    expect(first.getRun(runId).progressM).toBe(1_000);
  });
});
