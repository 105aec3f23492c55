import { createTestServices } from '@/test/createTestServices';
import { healthKit, resetHealthKit } from '@/test/platform/fakeHealthKit';
import { createDayQuery, createRecord } from '@/test/platform/healthRecords';
import { disposeDevices, launchDevice } from '@/test/testDevice';

import { createHealthKitSource } from './healthKit';

jest.mock('@kingstinct/react-native-healthkit', () =>
  jest.requireActual('@/test/platform/fakeHealthKit'),
);

const DATE = '2026-06-15';
const source = createHealthKitSource(() => Date.parse(`${DATE}T20:00`));

function addRecord(
  type: 'steps' | 'distance',
  value: number,
  start: string,
  end: string,
  origin?: string,
) {
  healthKit.records.push(createRecord(type, value, `${DATE}T${start}`, `${DATE}T${end}`, origin));
}

beforeEach(resetHealthKit);
afterEach(disposeDevices);

describe('readDay', () => {
  test('an empty day has no steps, distance or latest sample', async () => {
    expect(await source.readDay(createDayQuery(DATE, [['12:00', '24:00']]))).toEqual({
      steps: 0,
      distanceM: null,
      dawnSteps: 0,
      latestSampleEndsAt: null,
      intervalTotals: [{ steps: 0, distanceM: null }],
    });
  });

  test('a sample that crosses midnight counts only its part of the day', async () => {
    healthKit.records.push(createRecord('steps', 600, '2026-06-14T23:40', `${DATE}T00:10`));

    expect(await source.readDay(createDayQuery(DATE))).toMatchObject({ steps: 200 });
  });

  test('each interval is totalled separately', async () => {
    addRecord('steps', 1000, '11:00', '13:00');
    addRecord('distance', 800, '11:00', '13:00');

    const reading = await source.readDay(createDayQuery(DATE, [['12:00', '24:00']]));

    expect(reading?.intervalTotals).toEqual([{ steps: 500, distanceM: 400 }]);
  });

  test('an interval that is not whole minutes counts nothing after its end', async () => {
    addRecord('steps', 600, '12:00', '12:10');

    const reading = await source.readDay(createDayQuery(DATE, [['12:00', '12:01:30']]));

    expect(reading?.intervalTotals[0].steps).toBeLessThanOrEqual(90);
  });

  test('dawn steps leave out a sample that spans the day', async () => {
    addRecord('steps', 9000, '00:00', '23:59');
    addRecord('steps', 1200, '06:00', '06:30');

    expect(await source.readDay(createDayQuery(DATE))).toMatchObject({ dawnSteps: 1200 });
  });

  test('the latest sample is the one that ends last, not the one that starts last', async () => {
    addRecord('steps', 9000, '00:00', '23:59');
    addRecord('steps', 100, '10:00', '10:05');

    const reading = await source.readDay(createDayQuery(DATE));

    expect(reading?.latestSampleEndsAt).toBe(Date.parse(`${DATE}T23:59`));
  });

  test('a day before date-limited access is outside the history', async () => {
    healthKit.earliestDate = new Date('2026-06-16T00:00');

    expect(await source.readDay(createDayQuery(DATE))).toBeNull();
  });
});

describe('getPermissionStatus', () => {
  test('is notRequested before the prompt, without a query', async () => {
    healthKit.hasRequested = false;

    expect(await source.getPermissionStatus()).toBe('notRequested');
  });

  test.each([
    ['granted', '2026-05-17'],
    ['denied', '2026-05-15'],
  ])('is %s when the last steps are from %s', async (status, date) => {
    healthKit.records.push(createRecord('steps', 10, `${date}T10:00`, `${date}T10:01`));

    expect(await source.getPermissionStatus()).toBe(status);
  });

  test('rejects while the phone is locked', async () => {
    healthKit.isLocked = true;

    await expect(source.getPermissionStatus()).rejects.toThrow('inaccessible');
  });
});

describe('through the store', () => {
  async function launchWithRun() {
    const services = createTestServices({ now: `${DATE}T08:00` });
    Object.assign(services.health, createHealthKitSource(services.getNow));
    const device = await launchDevice(services);
    const runId = device.startRun();
    services.clock.setNow(`${DATE}T20:00`);
    async function readProgressM() {
      await device.refreshProgress();
      return device.getRun(runId).progressM;
    }
    return { device, readProgressM };
  }

  test('a walk recorded by both phone and watch is credited once', async () => {
    const { readProgressM } = await launchWithRun();
    for (const origin of ['watch', 'phone']) {
      addRecord('steps', 2500, '10:00', '10:30', origin);
      addRecord('distance', 2000, '10:00', '10:30', origin);
    }

    expect(await readProgressM()).toBe(2000);
  });

  test('steps without distance are credited at 0.75 m each', async () => {
    const { readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '10:00', '11:00');

    expect(await readProgressM()).toBe(3000);
  });

  test('a locked phone is neither zero nor a denial', async () => {
    const { device, readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '10:00', '11:00');
    await readProgressM();

    healthKit.isLocked = true;

    expect(await readProgressM()).toBe(3000);
    expect(device.getState().healthStatus).toBe('granted');
  });

  test('days missed during a hidden denial are credited when access returns', async () => {
    const { device, readProgressM } = await launchWithRun();
    addRecord('steps', 4000, '10:00', '11:00');
    healthKit.isDenied = true;
    device.services.clock.setNow('2026-06-20T12:00');
    expect(await readProgressM()).toBe(0);
    expect(device.getState().healthStatus).toBe('denied');

    healthKit.isDenied = false;

    expect(await readProgressM()).toBe(3000);
  });
});
