import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { LINK_PREFIX } from '@/constants/links';

import { launchHeadless, resetHomeScreen } from '../platform/homeScreen';
import { launchApp, pressControl } from '../renderApp';
import { disposeDevices } from '../testDevice';

beforeEach(resetHomeScreen);

/** Walks with the app closed, and returns what the next launch needs. */
async function walkInBackground(distanceM: number) {
  const phone = await launchHeadless();
  phone.actions.completeOnboarding();
  phone.startRun('last-lantern');
  await phone.addWidget('small');
  phone.services.walk(distanceM);
  await phone.triggerSystemRefresh();
  const [link] = (await phone.readWidget('small')).links;

  disposeDevices();
  AppState.currentState = 'active';
  return { services: phone.services, widgetPath: link.replace(LINK_PREFIX, '') };
}

test('a stage completed headless shows its sheet at exactly one launch', async () => {
  const { services } = await walkInBackground(2400);

  const app = await launchApp(services);
  expect(screen.getByText('Stage complete')).toBeOnTheScreen();
  await pressControl('Keep walking');
  await app.relaunch();

  expect(screen.queryByText('Stage complete')).not.toBeOnTheScreen();
});

test('the widget’s link opens the run’s map from a cold start', async () => {
  const { services, widgetPath } = await walkInBackground(300);

  await launchApp(services, widgetPath);

  expect(screen.getAllByTestId('milestone-label', { includeHiddenElements: true })).not.toEqual([]);
});

test('the link of a deleted run opens Today', async () => {
  const { services, widgetPath } = await walkInBackground(300);
  const phone = await launchHeadless(services);
  await phone.actions.deleteAllProgress();
  disposeDevices();

  await launchApp(services, widgetPath);

  expect(screen.getByText('No journey yet')).toBeOnTheScreen();
});
