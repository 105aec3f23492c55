import { createTestServices } from '@/test/createTestServices';
import {
  disposeDevices,
  flushPromises,
  launchDevice,
  launchVoyagerDevice,
} from '@/test/testDevice';

import { createAppStore } from './createAppStore';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

afterEach(() => {
  disposeDevices();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('refresh', () => {
  test('waits for hydration', async () => {
    const device = await launchDevice();
    device.startRun();
    await flushPromises();
    device.services.walk(600);

    const store = createAppStore(device.services);
    await store.actions.refreshProgress('background');
    store.actions.dispose();
    expect(store.getState().runs[0].progressM).toBe(600);
  });

  test('is shared by simultaneous callers', async () => {
    const device = await launchDevice();
    const triggers = ['background', 'foreground', 'background'];
    await Promise.all(triggers.map(device.actions.refreshProgress));

    expect(device.services.health.queries).toHaveLength(30);
  });

  test('runs again for a caller that arrives during a read', async () => {
    const device = await launchDevice();
    const runId = device.startRun();
    const { health } = device.services;
    const { readDay } = health;
    let laterRefresh;
    health.readDay = async (query) => {
      const reading = await readDay(query);
      laterRefresh ??= device.walk(400);
      return reading;
    };
    await device.actions.refreshProgress('background');
    await laterRefresh;

    expect(device.getRun(runId).progressM).toBe(400);
  });

  test('survives a widget that fails', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const device = await launchDevice();
    device.services.widget.publishSnapshot = () => Promise.reject(new Error('No App Group'));

    await expect(device.actions.refreshProgress('background')).resolves.toBeUndefined();
    expect(warn).toHaveBeenCalledTimes(1);
  });

  test.each([
    [true, '2026-06-16'],
    [false, '2026-06-15'],
  ])('at midnight, with isForeground %s, leaves today at %s', async (isForeground, expected) => {
    jest.useFakeTimers();
    const device = await launchDevice(createTestServices({ now: '2026-06-15T23:59' }));
    device.actions.setForeground(true);
    device.actions.setForeground(isForeground);
    device.services.clock.advance(60_000);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(device.getState().today).toBe(expected);
  });
});

describe('the widget snapshot', () => {
  test('is published once by a refresh', async () => {
    const device = await launchDevice();
    device.startRun('quest');
    await flushPromises();
    const { snapshots } = device.services.widget;
    snapshots.length = 0;
    await device.walk(6_000);

    expect(snapshots.map(({ journeys }) => journeys[0].percentText)).toEqual(['50%']);
  });

  test.each([
    ['language', ({ actions }) => actions.updateSettings({ language: 'ca' }), 1],
    ['units', ({ actions }) => actions.updateSettings({ units: 'mi' }), 1],
    ['appearance', ({ actions }) => actions.updateSettings({ appearance: 'dark' }), 1],
    ['runs', ({ actions }, runId) => actions.pauseRun(runId), 1],
    ['widget run', ({ actions }, runId) => actions.setWidgetRun(runId), 1],
    ['celebrations', ({ actions }, runId) => actions.dismissCelebration(`${runId}:stage:0`), 1],
    ['viewed progress', ({ actions }, runId) => actions.markProgressViewed(runId, 10), 0],
  ])('follows a change of %s only if it shows it', async (_, change, expectedCount) => {
    const device = await launchDevice();
    const runId = device.startRun('quest');
    await device.walk(2_400);
    device.services.widget.snapshots.length = 0;
    change(device, runId);
    await flushPromises();

    expect(device.services.widget.snapshots).toHaveLength(expectedCount);
  });
});

describe('the stage notice', () => {
  async function walkInBackground(device, distanceM) {
    device.services.walk(distanceM);
    await device.actions.refreshProgress('background');
    return device.services.notifications.notices;
  }

  test('is off by default, without asking for permission', async () => {
    const device = await launchDevice();
    device.startRun('quest');

    expect(await walkInBackground(device, 2_400)).toEqual([]);
    expect(device.services.notifications.getRequestCount()).toBe(0);
  });

  test('stays off when permission is refused', async () => {
    const device = await launchDevice();
    device.services.notifications.setRequestResult(false);

    expect(await device.actions.setStageNoticeEnabled(true)).toBe(false);
    expect(device.getState().isStageNoticeEnabled).toBe(false);
  });

  test('is shown once when several runs pass stages', async () => {
    const device = await launchVoyagerDevice();
    await device.actions.setStageNoticeEnabled(true);
    device.startRun('camino-sarria');
    device.startRun('quest');
    await walkInBackground(device, 60_000);

    expect(await walkInBackground(device, 10)).toMatchObject([{ body: 'quest' }]);
  });

  test('is not shown while the app is in the foreground', async () => {
    const device = await launchDevice();
    await device.actions.setStageNoticeEnabled(true);
    device.startRun('quest');
    device.actions.setForeground(true);

    expect(await walkInBackground(device, 2_400)).toEqual([]);
  });
});

test('connectHealth reports a denial without failing', async () => {
  const device = await launchDevice();
  device.services.health.setPermissionStatus('notRequested');
  device.services.health.setRequestResult('denied');
  await device.actions.connectHealth();

  expect(device.getState()).toMatchObject({ healthStatus: 'denied', hasReadFailed: false });
});
