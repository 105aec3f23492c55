import { DAY_MS } from '@/domain/localDate';
import { setUpCrediting, toInstant } from '@/test/setUpCrediting';
import { disposeDevices } from '@/test/testDevice';
import { resetTimeZone, setTimeZone } from '@/test/timeZone';

beforeEach(() => setTimeZone('Europe/Madrid'));
afterEach(disposeDevices);
afterAll(resetTimeZone);

describe('failed and denied reads', () => {
  test('treats a failed read as neither zero nor a denial', async () => {
    const { device, health, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 2_000 });
    await refreshAt('2026-06-15T10:00');

    health.failReads();
    expect(await refreshAt('2026-06-15T11:00')).toBe(2_000);
    expect(device.getState()).toMatchObject({
      healthStatus: 'granted',
      hasReadFailed: true,
      lastReadAt: toInstant('2026-06-15T10:00'),
    });

    health.allowReads();
    addWalk('2026-06-15T11:30', { distanceM: 600 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(2_600);
  });

  test('keeps the days before a failed read and continues from there', async () => {
    const { health, addWalk, refreshAt } = await setUpCrediting();
    for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
      addWalk(toInstant('2026-06-15T09:00') + dayIndex * DAY_MS, { distanceM: 1_000 });
    }
    health.failReads(toInstant('2026-06-19T00:00'));
    expect(await refreshAt('2026-06-24T12:00', 'background')).toBe(4_000);

    health.allowReads();
    expect(await refreshAt('2026-06-24T12:30', 'background')).toBe(10_000);
  });

  test('treats a total that is not a number as a failed read', async () => {
    const { device, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { steps: 100, distanceM: NaN });

    expect(await refreshAt('2026-06-15T10:00')).toBe(0);
    expect(device.getState().hasReadFailed).toBe(true);
  });

  test('keeps the last status when the status cannot be determined', async () => {
    const { device, health, refreshAt } = await setUpCrediting();
    await refreshAt('2026-06-15T10:00');
    health.getPermissionStatus = () => Promise.reject(new Error('The phone is locked'));

    await refreshAt('2026-06-15T11:00');
    expect(device.getState()).toMatchObject({ healthStatus: 'granted', hasReadFailed: true });
  });

  test('freezes while access is revoked and catches up when it returns', async () => {
    const { device, health, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 3_000 });
    await refreshAt('2026-06-15T10:00');

    health.setPermissionStatus('denied');
    addWalk('2026-06-15T11:00', { distanceM: 1_200 });
    expect(await refreshAt('2026-06-15T12:00')).toBe(3_000);
    expect(device.getState().healthStatus).toBe('denied');

    health.setPermissionStatus('granted');
    expect(await refreshAt('2026-06-15T13:00')).toBe(4_200);
  });

  test('skips days outside the history limit', async () => {
    const { device, health, addWalk, refreshAt } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 3_000 });
    addWalk('2026-06-17T09:00', { distanceM: 500 });
    health.setHistoryStart(toInstant('2026-06-16T00:00'));

    expect(await refreshAt('2026-06-17T12:00')).toBe(500);
    expect(device.getState().hasReadFailed).toBe(false);
  });
});

describe('read range', () => {
  test('starts at the oldest unfinished run until a day returns steps', async () => {
    const { refreshAt, getReadDates } = await setUpCrediting();
    await refreshAt('2026-06-17T12:00', 'background');

    expect(getReadDates()).toEqual([14, 15, 16, 17]);
  });

  test('starts two days before the latest day with steps', async () => {
    const { addWalk, refreshAt, getReadDates } = await setUpCrediting();
    addWalk('2026-06-20T09:00', { distanceM: 500 });
    await refreshAt('2026-06-21T12:00', 'background');
    getReadDates();

    await refreshAt('2026-06-22T12:00', 'background');
    expect(getReadDates()).toEqual([18, 19, 20, 21, 22]);
  });

  test('covers 30 days on only the first foreground refresh of a day', async () => {
    const { addWalk, refreshAt, getReadDates } = await setUpCrediting();
    addWalk('2026-06-15T09:00', { distanceM: 500 });

    await refreshAt('2026-06-15T12:00');
    expect(getReadDates()).toHaveLength(30);
    await refreshAt('2026-06-15T13:00');
    expect(getReadDates()).toHaveLength(3);
  });

  test('continues an interrupted read of the 30 days at the day that failed', async () => {
    const { health, refreshAt, getReadDates } = await setUpCrediting();
    health.failReads(toInstant('2026-06-12T00:00'));
    await refreshAt('2026-06-15T12:00');
    getReadDates();

    health.allowReads();
    await refreshAt('2026-06-15T13:00');
    expect(getReadDates()).toEqual([12, 13, 14, 15]);
  });
});
