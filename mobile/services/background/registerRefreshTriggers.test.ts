import { AppState, Platform } from 'react-native';

import { healthKit } from '@/test/platform/fakeHealthKit';
import { launchHeadless, resetHomeScreen, runAndroidTask } from '@/test/platform/homeScreen';
import { disposeDevices, flushPromises } from '@/test/testDevice';

const { defineTask } = jest.requireMock('expo-task-manager');
const { registerTaskAsync, BackgroundTaskResult } = jest.requireMock('expo-background-task');

beforeEach(resetHomeScreen);
afterEach(disposeDevices);

test('the background task is scheduled for every 30 minutes', async () => {
  await launchHeadless();

  const [taskName] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 30 });
});

test('the background task credits new steps', async () => {
  const phone = await launchHeadless();
  const runId = phone.startRun();
  phone.services.walk(900);

  const [, runTask] = defineTask.mock.lastCall;

  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  expect(phone.getRun(runId).progressM).toBe(900);
});

test('a system trigger shows no notice while the app is open', async () => {
  const phone = await launchHeadless();
  phone.startRun('last-lantern');
  await phone.actions.setStageNoticeEnabled(true);
  AppState.currentState = 'active';

  phone.services.walk(2400);
  await phone.triggerSystemRefresh();

  expect(phone.getState().celebrations).toHaveLength(1);
  expect(phone.services.notifications.notices).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('HealthKit delivery starts only once access has been requested', async () => {
    healthKit.hasRequested = false;
    const phone = await launchHeadless();
    expect(healthKit.backgroundTypes).toEqual([]);

    await phone.actions.connectHealth();
    await flushPromises();

    expect(healthKit.backgroundTypes).toEqual(['HKQuantityTypeIdentifierStepCount']);
    expect(healthKit.observer).not.toBeNull();
  });
} else {
  test('resizing a widget redraws it for its new size without a health read', async () => {
    const phone = await launchHeadless();
    phone.startRun('last-lantern');

    await runAndroidTask('WIDGET_RESIZED', 'small', { width: 320 });

    expect((await phone.readWidget('small')).texts).toContain('The Last Lantern');
    expect(phone.services.health.queries).toEqual([]);
  });
}
