/** The fixture is what a release wrote. Never regenerate it: add one for each new format. */
import { createTestServices } from '@/test/createTestServices';
import fixture from '@/test/fixtures/storedDataFormat1.json';
import { disposeDevices, launchDevice } from '@/test/testDevice';
import { resetTimeZone, setTimeZone } from '@/test/timeZone';

const EXPECTED_PROGRESS = {
  runs: [
    { journeyId: 'camino-sarria', state: 'abandoned', progressM: 500 },
    { journeyId: 'last-lantern', state: 'completed', progressM: 12_000 },
    { journeyId: 'camino-sarria', state: 'active', extended: true, progressM: 16_700.25 },
    { journeyId: 'last-lantern', state: 'paused', mode: 'hero', progressM: 3_500.25 },
  ],
  earnedCoins: [{ coinId: 'last-lantern-base' }, { coinId: 'last-lantern-secret-1' }],
  settings: { units: 'mi', language: 'ca', appearance: 'dark' },
};

function createServices() {
  const services = createTestServices({ now: '2026-06-16T12:00' });
  services.billing.grantSubscription();
  services.syncServer.setReachable(false);
  return services;
}

function launchOnStoredData() {
  const services = createServices();
  const entries = Object.entries(fixture.storage).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  services.storage.restoreState(Object.fromEntries(entries));
  return launchDevice(services);
}

beforeAll(() => setTimeZone('Europe/Madrid'));
afterEach(disposeDevices);
afterAll(resetTimeZone);

describe('format 1', () => {
  test('stored data opens whole', async () => {
    const state = (await launchOnStoredData()).getState();
    const routeId = state.runs[2].id;

    expect(state).toMatchObject({
      ...EXPECTED_PROGRESS,
      recoveryNotice: null,
      hasOnboarded: true,
      entitlement: { voyager: true },
      celebrations: [{ kind: 'journey' }, { kind: 'stage' }],
      widgetRunId: routeId,
      viewedProgressM: { [routeId]: 12_000 },
      isStageNoticeEnabled: true,
      syncEnabled: true,
      linkedEmail: 'walker@example.com',
    });
    expect(state.recentDays.at(-1)).toMatchObject({ date: '2026-06-16', distanceM: 3_700.25 });
  });

  test('stored data continues from its sync baseline', async () => {
    const device = await launchOnStoredData();
    device.services.clock.setNow('2026-06-17T09:00');
    await device.walk(300);

    expect(device.getState().runs[2].progressM).toBe(17_000.25);
  });

  test('the backup file opens whole', async () => {
    const services = createServices();
    services.backupFile.restoreState(JSON.stringify(fixture.backupFile));

    expect((await launchDevice(services)).getState()).toMatchObject(EXPECTED_PROGRESS);
  });
});
