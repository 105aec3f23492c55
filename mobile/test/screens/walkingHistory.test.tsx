import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';

it.each([
  ['today', '6,622 steps'],
  ['settings', 'How your walking counts'],
])('opens from %s', async (scenario, label) => {
  await renderApp(scenario);
  await pressControl(label);
  expect(screen.getByText('Last successful read')).toBeOnTheScreen();
});

it('shows the time of the last successful read', async () => {
  await renderApp('history');
  expect(screen.getByText('8 Oct, 09:00')).toBeOnTheScreen();
});

it('lists what a day added to each journey', async () => {
  await renderApp('history');
  expect(screen.getByText('+4.1 km · The Last Lantern')).toBeOnTheScreen();
});

it('marks a day that was estimated from steps', async () => {
  await renderApp('history');
  expect(screen.getByText('1,600 steps · estimated from steps')).toBeOnTheScreen();
});

it('marks a day before the journey started', async () => {
  await renderApp('history');
  expect(screen.getByText('Not added to a journey')).toBeOnTheScreen();
});

it('says that a failed read loses nothing', async () => {
  await renderApp('history-read-failed');
  expect(screen.getByText(/Nothing is lost/)).toBeOnTheScreen();
});

it('gives the fix when nothing has arrived', async () => {
  await renderApp('history-empty');
  expect(screen.getByText(/^No walking has arrived yet/)).toBeOnTheScreen();
  expect(screen.getByText(/Missed days are added afterwards/)).toBeOnTheScreen();
});
