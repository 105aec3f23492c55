import { DAY_MS } from '@/domain/localDate';
import { createTestServices } from '@/test/createTestServices';
import {
  disposeDevices,
  flushPromises,
  launchDevice,
  launchVoyagerDevice,
} from '@/test/testDevice';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

/** A finished quest with its coins, a route at 3,000 m and a changed setting. */
async function launchWithProgress(launch = launchDevice) {
  const device = await launch();
  device.startRun('quest');
  await device.walk(12_000);
  const runId = device.startRun('camino-sarria');
  device.actions.updateSettings({ appearance: 'dark' });
  await device.walk(3_000);
  return { device, runId };
}

function createNewPhoneServices({ services }, options = {}) {
  const newServices = createTestServices({ clock: services.clock, ...options });
  newServices.backupFile.restoreState(services.backupFile.exportState());
  return newServices;
}

function selectProgress(device) {
  const { runs, earnedCoins, settings } = device.getState();
  return { runs, earnedCoins, settings };
}

afterEach(() => {
  disposeDevices();
  jest.useRealTimers();
});

describe('a launch', () => {
  test('takes the default units from the device', async () => {
    const device = await launchDevice(createTestServices({ units: 'mi' }));

    expect(device.getState().settings).toMatchObject({ units: 'mi', updatedAt: 0 });
  });

  test('restores the whole state', async () => {
    const { device, runId } = await launchWithProgress();
    device.actions.completeOnboarding();
    device.actions.setWidgetRun(runId);
    device.actions.markProgressViewed(runId, 3_000);

    expect((await device.relaunch()).getState()).toEqual(device.getState());
  });

  test('after a kill at any write loses and doubles nothing', async () => {
    for (let successCount = 0; successCount < 12; successCount += 1) {
      const device = await launchDevice();
      const runId = device.startRun('quest');
      await device.walk(5_000);
      const { clock, storage, backupFile, walk } = device.services;
      clock.advance(40 * DAY_MS);
      walk(8_000);
      storage.failWrites(successCount);
      backupFile.failWrites();
      await device.refreshProgress();
      device.actions.dispose();
      storage.allowWrites();
      backupFile.allowWrites();

      const relaunched = await launchDevice(device.services);
      await relaunched.refreshProgress();
      const { earnedCoins, celebrations, recoveryNotice } = relaunched.getState();
      expect(relaunched.getRun(runId)).toMatchObject({ state: 'completed', progressM: 12_000 });
      expect(earnedCoins).toMatchObject([{ coinId: 'quest-base' }]);
      expect(celebrations).toMatchObject([{ kind: 'journey' }]);
      expect(recoveryNotice).toBeNull();
    }
  });

  test('waits out a read that fails briefly', async () => {
    const { device } = await launchWithProgress();
    jest.useFakeTimers();
    device.services.storage.failReads();
    const relaunch = device.relaunch();
    await flushPromises();
    await flushPromises();
    device.services.storage.allowReads();
    await jest.advanceTimersByTimeAsync(500);

    expect((await relaunch).getState()).toEqual(device.getState());
  });
});

describe.each(['storage', 'backupFile'])('a failed write to %s', (serviceName) => {
  test('is reported, and retried until it succeeds', async () => {
    jest.useFakeTimers();
    const device = await launchDevice();
    const service = device.services[serviceName];
    service.failWrites();
    const runId = device.startRun();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(device.getState().hasWriteFailed).toBe(true);

    service.allowWrites();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(device.getState().hasWriteFailed).toBe(false);
    expect(JSON.stringify(service.exportState())).toContain(runId);
  });
});

describe('the backup file', () => {
  test('holds no health data', async () => {
    const { device } = await launchWithProgress();

    expect(device.services.backupFile.exportState()).not.toMatch(/steps|distance|day|creditedTo/i);
  });

  test('brings runs, coins and settings to a new phone', async () => {
    const { device } = await launchWithProgress();
    const newPhone = await launchDevice(createNewPhoneServices(device));

    expect(selectProgress(newPhone)).toEqual(selectProgress(device));
    expect(newPhone.getState()).toMatchObject({ hasOnboarded: false, recoveryNotice: null });
  });

  test.each([
    ['the same health data', true],
    ['no earlier health data', false],
  ])('lets a new phone with %s walk on from the restored progress', async (_, isShared) => {
    const { device, runId } = await launchWithProgress();
    const options = isShared ? { health: device.services.health } : {};
    const newPhone = await launchDevice(createNewPhoneServices(device, options));
    await newPhone.walk(400);

    expect(newPhone.getRun(runId).progressM).toBe(3_400);
  });

  test('keeps a Voyager’s three runs active on a new phone', async () => {
    const device = await launchVoyagerDevice();
    ['quest', 'camino-sarria', 'paid-route'].forEach((journeyId) => device.startRun(journeyId));
    await device.refreshProgress();
    const newPhone = await launchVoyagerDevice(createNewPhoneServices(device));

    expect(newPhone.getState().runs).toEqual(device.getState().runs);
  });

  test('is not overwritten before it could be read', async () => {
    const { device } = await launchWithProgress();
    const services = createNewPhoneServices(device);
    services.backupFile.failReads();
    const newPhone = await launchDevice(services);
    await newPhone.refreshProgress();

    services.backupFile.allowReads();
    await newPhone.refreshProgress();
    expect(selectProgress(newPhone)).toEqual(selectProgress(device));
  });
});

describe('unreadable storage', () => {
  test('is recovered from the backup file without counting anything twice', async () => {
    const { device } = await launchWithProgress();
    device.services.storage.corruptValues();
    const relaunched = await device.relaunch();
    await relaunched.refreshProgress();

    expect(selectProgress(relaunched)).toEqual(selectProgress(device));
    expect(relaunched.getState()).toMatchObject({ hasOnboarded: true, recoveryNotice: 'restored' });
  });

  test('is reported as not restored without a backup file', async () => {
    const { device } = await launchWithProgress();
    device.services.storage.corruptValues();
    device.services.backupFile.restoreState(null);

    expect((await device.relaunch()).getState().recoveryNotice).toBe('notRestored');
  });

  test('is set aside and never overwritten', async () => {
    const { device, runId } = await launchWithProgress();
    const { storage } = device.services;
    storage.corruptValues();
    const unreadableValues = storage.exportState();
    const secondLaunch = await device.relaunch();
    await secondLaunch.walk(100);
    const thirdLaunch = await secondLaunch.relaunch();
    await thirdLaunch.walk(100);

    expect(storage.exportState()).toMatchObject(unreadableValues);
    expect(thirdLaunch.getRun(runId).progressM).toBe(3_200);
  });
});

describe('deleteAllProgress', () => {
  test('leaves no run or coin in the storage, the set-aside data or the backup file', async () => {
    const { device } = await launchWithProgress();
    const { storage, backupFile } = device.services;
    await storage.setItem('senda/0/root', 'unreadable');
    const recovered = await device.relaunch();
    await recovered.refreshProgress();
    await recovered.actions.deleteAllProgress();

    expect(recovered.getState()).toMatchObject({ runs: [], earnedCoins: [], celebrations: [] });
    expect(JSON.stringify([storage.exportState(), backupFile.exportState()])).not.toMatch(
      /quest|camino|00000000-/,
    );
  });

  test('keeps the settings and keys that are not the store’s', async () => {
    const { device } = await launchWithProgress();
    await device.services.storage.setItem('healthConnect.hasRequested', 'true');
    await device.actions.deleteAllProgress();

    expect((await device.relaunch()).getState().settings.appearance).toBe('dark');
    expect(await device.services.storage.getItem('healthConnect.hasRequested')).toBe('true');
  });
});
