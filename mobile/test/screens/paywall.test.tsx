import { act, screen } from '@testing-library/react-native';

import { getButton, getTab, pressControl, renderApp, settleApp } from '../renderApp';

const isVoyager = (app) => app.store.getState().entitlement.voyager;

it("shows the store's price and period", async () => {
  await renderApp('paywall');
  expect(screen.getByText('€19.99 a year')).toBeOnTheScreen();
});

it('disables Subscribe while the price loads', async () => {
  await renderApp('paywall-loading');
  expect(getButton('Subscribe')).toBeDisabled();
});

it.each([
  ['paywall-unavailable', /^Store unavailable/],
  ['paywall-cancelled', /^Purchase cancelled/],
  ['paywall-failed', /^The purchase did not go through/],
  ['paywall-pending', /waiting for approval/],
  ['paywall-nothing-to-restore', /no subscription to restore/],
])('explains %s and keeps the free tier', async (scenario, message) => {
  const app = await renderApp(scenario);
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(isVoyager(app)).toBe(false);
});

it('loads the price again once the store is back', async () => {
  const app = await renderApp('paywall-unavailable');
  app.services.billing.setReachable(true);
  await pressControl('Try again');
  expect(screen.getByText('€19.99 a year')).toBeOnTheScreen();
});

it('continues when a pending purchase is approved', async () => {
  const app = await renderApp('paywall-pending');
  act(() => app.services.billing.approvePendingPurchase());
  await settleApp();
  expect(getButton('Start')).toBeOnTheScreen();
});

it('restores a purchase', async () => {
  const app = await renderApp('paywall');
  app.services.billing.addRestorablePurchase();
  await pressControl('Restore purchases');
  expect(isVoyager(app)).toBe(true);
});

it('returns from the terms', async () => {
  await renderApp('paywall-terms');
  await pressControl('Close');
  expect(getButton('Subscribe')).toBeOnTheScreen();
});

it('returns to where the user was when closed', async () => {
  await renderApp('paywall');
  await pressControl('Close');
  expect(getTab('Library')).toBeSelected();
});
