import { Linking } from 'react-native';

import { createTestServices } from '@/test/createTestServices';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';
import {
  healthConnect,
  openHealthConnectSettings,
  resetHealthConnect,
} from '@/test/platform/fakeHealthConnect';
import { createDayQuery, createRecord } from '@/test/platform/healthRecords';
import { disposeDevices, launchDevice } from '@/test/testDevice';

import { createHealthConnectSource } from './healthConnect';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@/test/platform/fakeHealthConnect'),
);

const DATE = '2026-06-15';

function createSource(storage = createMemoryStorage()) {
  return createHealthConnectSource(() => Date.parse(`${DATE}T20:00`), storage);
}

function addRecord(
  type: 'steps' | 'distance',
  value: number,
  start: string,
  end: string,
  origin?: string,
) {
  healthConnect.records.push(
    createRecord(type, value, `${DATE}T${start}`, `${DATE}T${end}`, origin),
  );
}

beforeEach(resetHealthConnect);
afterEach(disposeDevices);

describe('readDay', () => {
  test.each([
    [399, null],
    [400, 400],
    [1500, 1500],
    [1501, null],
  ])('%d m over 1,000 steps is reported as %s', async (distanceM, expected) => {
    addRecord('steps', 1000, '10:00', '11:00');
    addRecord('distance', distanceM, '10:00', '11:00');

    expect(await createSource().readDay(createDayQuery(DATE, [['09:00', '24:00']]))).toMatchObject({
      distanceM: expected,
      intervalTotals: [{ steps: 1000, distanceM: expected }],
    });
  });

  test('steps are read when only distance was refused', async () => {
    healthConnect.grantedTypes = ['Steps'];
    addRecord('steps', 1000, '10:00', '11:00');

    const reading = await createSource().readDay(createDayQuery(DATE));

    expect(reading).toMatchObject({ steps: 1000, distanceM: null });
  });

  test('dawn steps end at 07:00', async () => {
    addRecord('steps', 2000, '06:30', '07:30');

    expect(await createSource().readDay(createDayQuery(DATE))).toMatchObject({ dawnSteps: 1000 });
  });

  test('dawn steps leave out the app that wrote a whole-day record', async () => {
    addRecord('steps', 9000, '00:00', '23:59', 'samsung');
    addRecord('steps', 1200, '06:00', '06:30');

    expect(await createSource().readDay(createDayQuery(DATE))).toMatchObject({ dawnSteps: 1200 });
  });

  test('the latest sample ends no later than the day', async () => {
    healthConnect.records.push(createRecord('steps', 600, `${DATE}T23:50`, '2026-06-16T00:10'));
    const query = createDayQuery(DATE);

    expect(await createSource().readDay(query)).toMatchObject({ latestSampleEndsAt: query.endsAt });
  });

  test('an empty day costs one read of the quota', async () => {
    await createSource().readDay(createDayQuery(DATE, [['09:00', '24:00']]));

    expect(healthConnect.readCount).toBe(1);
  });

  test('a day with many records costs five reads of the quota', async () => {
    for (let hour = 0; hour < 24; hour += 1) {
      const prefix = String(hour).padStart(2, '0');
      addRecord('steps', 100, `${prefix}:00`, `${prefix}:10`);
    }

    await createSource().readDay(createDayQuery(DATE));

    expect(healthConnect.readCount).toBe(5);
  });

  test('a day beyond the history limit is null', async () => {
    healthConnect.historyStartsAt = Date.parse('2026-05-10T00:00');

    expect(await createSource().readDay(createDayQuery('2026-05-01'))).toBeNull();
  });

  test('an old day is not skipped when the background grant is what is missing', async () => {
    healthConnect.errorCode = 'PERMISSION_ERROR';

    await expect(createSource().readDay(createDayQuery('2026-05-01'))).rejects.toThrow();
  });
});

describe('permission', () => {
  test.each([
    [1, 'unavailable'],
    [2, 'updateRequired'],
    [3, 'granted'],
  ])('SDK status %d is %s', async (sdkStatus, expected) => {
    healthConnect.sdkStatus = sdkStatus;

    expect(await createSource().getPermissionStatus()).toBe(expected);
  });

  test('a refused request is still denied after a relaunch', async () => {
    const storage = createMemoryStorage();
    Object.assign(healthConnect, { grantedTypes: [], userAllowsRequests: false });
    expect(await createSource(storage).getPermissionStatus()).toBe('notRequested');

    await createSource(storage).requestPermission();

    expect(await createSource(storage).getPermissionStatus()).toBe('denied');
  });

  test.each([
    [true, ['Steps', 'Distance', 'BackgroundAccessPermission']],
    [false, ['Steps', 'Distance']],
  ])('when the user allows steps is %s, it requests %j', async (userAllowsRequests, expected) => {
    Object.assign(healthConnect, { grantedTypes: [], userAllowsRequests });

    await createSource().requestPermission();

    expect(healthConnect.requestedTypes).toEqual(expected);
  });

  test('a denial opens Health Connect’s settings', async () => {
    await createSource().openSettings('denied');

    expect(openHealthConnectSettings).toHaveBeenCalled();
  });

  test('an outdated Health Connect opens its Play Store page', async () => {
    await createSource().openSettings('updateRequired');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('apps.healthdata'));
  });
});

describe('through the store', () => {
  async function launchWithRun() {
    const services = createTestServices({ now: '2026-06-14T08:00' });
    Object.assign(services.health, createHealthConnectSource(services.getNow, services.storage));
    const device = await launchDevice(services);
    const runId = device.startRun();
    services.clock.setNow(`${DATE}T20:00`);
    async function readProgressM() {
      await device.refreshProgress();
      return device.getRun(runId).progressM;
    }
    return { device, readProgressM };
  }

  test('10,000 steps and one 1,000 m workout credit 7,500 m', async () => {
    const { readProgressM } = await launchWithRun();
    addRecord('steps', 10_000, '09:00', '18:00');
    addRecord('distance', 1000, '10:00', '10:15');

    expect(await readProgressM()).toBe(7500);
  });

  test('4,000 steps, 3,000 m on foot and 20,000 m by bicycle credit 3,000 m', async () => {
    const { readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '09:00', '10:00');
    addRecord('distance', 3000, '09:00', '10:00');
    addRecord('distance', 20_000, '11:00', '12:00');

    expect(await readProgressM()).toBe(3000);
  });

  test('a walk recorded by two apps is credited once', async () => {
    const { readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '09:00', '10:00', 'watch');
    addRecord('steps', 4000, '09:00', '10:00', 'phone');

    expect(await readProgressM()).toBe(3000);
  });

  test('a growing whole-day record is credited in full and is no dawn walk', async () => {
    const { device, readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '00:00', '23:59:59.999');
    expect(await readProgressM()).toBe(3000);

    healthConnect.records[0].value = 8000;

    expect(await readProgressM()).toBe(6000);
    expect(device.getState().recentDays.at(-1)).toMatchObject({ date: DATE, dawnSteps: 0 });
  });

  test.each(['PERMISSION_ERROR', 'SERVICE_UNAVAILABLE', 'UNDERLYING_ERROR'])(
    'a read that fails with %s shows no banner and is credited later',
    async (errorCode) => {
      const { device, readProgressM } = await launchWithRun();
      addRecord('steps', 4000, '09:00', '10:00');
      healthConnect.errorCode = errorCode;
      expect(await readProgressM()).toBe(0);
      expect(device.getState().healthStatus).toBe('granted');

      healthConnect.errorCode = null;

      expect(await readProgressM()).toBe(3000);
    },
  );

  test('days beyond the history limit do not block the days after them', async () => {
    const { device, readProgressM } = await launchWithRun();
    healthConnect.historyStartsAt = Date.parse('2026-06-15T00:00');
    addRecord('steps', 4000, '09:00', '10:00');
    device.services.clock.setNow('2026-08-01T12:00');

    expect(await readProgressM()).toBe(3000);
  });
});
