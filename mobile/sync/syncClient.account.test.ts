import { createTestServices } from '@/test/createTestServices';
import { DEFAULT_DEVICE_TOKEN } from '@/test/fakes/fakeSyncServer';
import { launchSecondDevice, launchSyncedDevice, syncDevices } from '@/test/syncedDevices';
import { disposeDevices, flushPromises, launchDevice } from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

const EMAIL = 'walker@example.com';
const OTHER_DEVICE_TOKEN = 'b'.repeat(64);

async function setUp() {
  const device = await launchSyncedDevice();
  return { device, server: device.services.syncServer };
}

async function linkDevice(device) {
  await device.actions.requestLinkCode(EMAIL);
  const code = device.services.syncServer.getMailedCode(EMAIL);
  const outcome = await device.actions.submitLinkCode(EMAIL, code);
  await flushPromises();
  return outcome;
}

afterEach(disposeDevices);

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
    await device.refreshProgress();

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

describe('deleting the account on a phone restored from a backup', () => {
  /** The new phone has no subscription, and by default a new device token, as on Android. */
  async function restoreBackup({ services }, deviceToken = OTHER_DEVICE_TOKEN) {
    const { clock, syncServer, backupFile } = services;
    const newServices = createTestServices({ clock, syncServer, deviceToken });
    newServices.backupFile.restoreState(backupFile.exportState());
    return launchDevice(newServices);
  }

  async function startSyncing(device) {
    await device.actions.purchaseSubscription();
    device.actions.setSyncEnabled(true);
    await flushPromises();
  }

  test('reports that the earlier account remains', async () => {
    const { device } = await setUp();
    const newPhone = await restoreBackup(device);

    expect(await newPhone.actions.deleteCloudAccount()).toBe('needsLink');
    expect((await newPhone.relaunch()).getState().hasCloudAccount).toBe(true);
  });

  test('deletes the account that it has synced with since, and reports the earlier one', async () => {
    const { device, server } = await setUp();
    const earlierAccounts = server.getAccounts();
    const newPhone = await restoreBackup(device);
    await startSyncing(newPhone);

    expect(await newPhone.actions.deleteCloudAccount()).toBe('needsLink');
    expect(server.getAccounts()).toEqual(earlierAccounts);
  });

  test('remembers the earlier account through a second restore', async () => {
    const { device } = await setUp();
    const secondPhone = await restoreBackup(device);
    await secondPhone.actions.deleteCloudAccount();
    const thirdPhone = await restoreBackup(secondPhone, 'c'.repeat(64));

    expect(await thirdPhone.actions.deleteCloudAccount()).toBe('needsLink');
  });

  test('deletes the earlier account once linked, without a subscription', async () => {
    const { device, server } = await setUp();
    await linkDevice(device);
    const newPhone = await restoreBackup(device);
    await newPhone.actions.deleteCloudAccount();
    await linkDevice(newPhone);

    expect(await newPhone.actions.deleteCloudAccount()).toBe('deleted');
    expect(server.getAccounts()).toEqual([]);
    expect(newPhone.getState().hasCloudAccount).toBe(false);
  });

  test('does not switch sync on by linking', async () => {
    const { device } = await setUp();
    await linkDevice(device);
    const newPhone = await restoreBackup(device);
    await newPhone.actions.purchaseSubscription();

    expect(await linkDevice(newPhone)).toBe('ok');
    expect(newPhone.getState().syncEnabled).toBe(false);
  });

  test('needs no link when the device token came along, as on iOS', async () => {
    const { device, server } = await setUp();
    const newPhone = await restoreBackup(device, DEFAULT_DEVICE_TOKEN);

    expect(await newPhone.actions.deleteCloudAccount()).toBe('deleted');
    expect(server.getAccounts()).toEqual([]);
  });

  test('needs no link after syncing with the earlier account, even if its epoch changes', async () => {
    const { device, server } = await setUp();
    const newPhone = await restoreBackup(device, DEFAULT_DEVICE_TOKEN);
    await startSyncing(newPhone);
    server.restoreDatabase();

    expect(await newPhone.actions.deleteCloudAccount()).toBe('deleted');
  });

  test('needs no link when the old phone has deleted the earlier account', async () => {
    const { device, server } = await setUp();
    const newPhone = await restoreBackup(device);
    await device.actions.deleteCloudAccount();

    expect(await newPhone.actions.deleteCloudAccount()).toBe('deleted');
    expect(server.getAccounts()).toEqual([]);
  });
});
