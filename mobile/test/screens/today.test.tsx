import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  chooseMenuItem,
  getButton,
  getTab,
  pressControl,
  renderApp,
  settleApp,
} from '../renderApp';

it("shows today's steps and distance", async () => {
  await renderApp('today');
  expect(getButton('6,622 steps')).toHaveAccessibleName(/4\.9 km/);
});

it('names the next sight and its distance on the card', async () => {
  await renderApp('today');
  expect(getButton('Camino de Santiago')).toHaveAccessibleName(/Next: O Rosario, 0.6.km/);
});

it('leads from the empty state to the Library', async () => {
  await renderApp('today-empty');
  await pressControl('Browse the Library');
  expect(getTab('Library')).toBeSelected();
});

it('opens the map from a card', async () => {
  await renderApp('today');
  await pressControl('Camino de Santiago');
  expect(getButton('All stages')).toBeOnTheScreen();
});

it('abandons a journey from its swipe action once confirmed', async () => {
  await renderApp('today');
  fireEvent.press(screen.getByText('Abandon', { includeHiddenElements: true }));
  await settleApp();
  await chooseMenuItem('Abandon journey');
  expect(screen.getByText('No journey yet')).toBeOnTheScreen();
});

it('resumes a paused journey from its card', async () => {
  const app = await renderApp('today-paused');
  await pressControl('Resume');
  expect(app.getRuns()[0].state).toBe('active');
});

it('swaps the active journey when a resume finds no free slot', async () => {
  const app = await renderApp('slot-resume');
  await pressControl('Pause');
  expect(app.getRuns().map(({ state }) => state)).toEqual(['paused', 'active', 'paused']);
});

it('refreshes when the app returns to the foreground', async () => {
  const app = await renderApp('today');
  app.services.walk(1000);
  act(() =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
  await settleApp();
  expect(screen.getByText('23.6 of 24.8 km')).toBeOnTheScreen();
});

it.each([
  ['health-not-requested', 'Connect health'],
  ['health-connect-missing', 'Get Health Connect'],
  ['health-connect-outdated', 'Update Health Connect'],
])('offers the fix for %s', async (scenario, label) => {
  await renderApp(scenario);
  expect(getButton(label)).toBeOnTheScreen();
});

it('shows no permission banner after a failed read', async () => {
  const app = await renderApp('today');
  app.services.health.failReads();
  await app.walkDistance(100);
  expect(screen.queryByText('Allow step access to keep walking')).toBeNull();
});

it('reports a failed write until it succeeds', async () => {
  const app = await renderApp('write-failed');
  expect(screen.getByText(/Senda keeps trying/)).toBeOnTheScreen();
  app.services.storage.allowWrites();
  await pressControl('Try again');
  expect(screen.queryByText(/Senda keeps trying/)).toBeNull();
});

it('restores the journey from the backup file when the storage is unreadable', async () => {
  await renderApp('storage-restored');
  expect(screen.getByText('Progress restored from your backup')).toBeOnTheScreen();
  expect(getButton('Camino de Santiago')).toHaveAccessibleName(/39 percent/);
});
