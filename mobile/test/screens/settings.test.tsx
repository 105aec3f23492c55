import { fireEvent, screen } from '@testing-library/react-native';

import { SCENARIOS } from '@/dev/scenarios';

import { createTestServices } from '../createTestServices';
import {
  chooseMenuItem,
  getButton,
  hasMenuMessage,
  pressControl,
  renderApp,
  toggleSwitch,
} from '../renderApp';

describe('preferences', () => {
  it('shows distances in miles once chosen', async () => {
    await renderApp('settings');
    await pressControl('Miles', 'radio');
    await pressControl('Back');
    expect(screen.getByText('14.0 of 15.4 mi')).toBeOnTheScreen();
  });

  it('keeps the appearance across a relaunch', async () => {
    const app = await renderApp('settings');
    await pressControl('Dark', 'radio');
    await app.relaunch('settings');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it("follows the device's language by default", async () => {
    await renderApp('settings', { language: 'es' });
    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  it('asks for notification permission only when the notice is switched on', async () => {
    const { services } = await renderApp('settings');
    expect(services.notifications.getRequestCount()).toBe(0);
    await toggleSwitch('Stage complete notice');
    expect(services.notifications.getRequestCount()).toBe(1);
  });

  it('says why the notice stays off when permission is refused', async () => {
    const { services } = await renderApp('settings');
    services.notifications.setRequestResult(false);
    await toggleSwitch('Stage complete notice');
    expect(screen.getByText(/Notifications are off for Senda/)).toBeOnTheScreen();
  });
});

it("opens the store's subscription page", async () => {
  const { services } = await renderApp('sync');
  await pressControl('Manage subscription');
  expect(services.billing.getManagementOpenCount()).toBe(1);
});

it('opens the privacy page from a link before onboarding', async () => {
  await renderApp({ ...SCENARIOS.onboarding, path: 'privacy' });
  expect(screen.getByText('Health data stays on your phone')).toBeOnTheScreen();
});

describe('deleting all progress', () => {
  it('deletes nothing after only one confirmation', async () => {
    const app = await renderApp('settings-delete');
    await chooseMenuItem('Delete progress');
    await chooseMenuItem('Cancel');
    expect(app.getRuns()).toHaveLength(1);
  });

  it('deletes everything after two', async () => {
    const app = await renderApp('settings-delete');
    await chooseMenuItem('Delete progress');
    await chooseMenuItem('Delete for good');
    await app.relaunch();
    expect(screen.getByText('No journey yet')).toBeOnTheScreen();
  });

  it('warns that linked phones lose it too', async () => {
    await renderApp('settings-delete');
    expect(hasMenuMessage(/Linked phones will lose them too/)).toBe(true);
  });
});

describe('cloud sync', () => {
  it('opens the Paywall for a free user and calls no server', async () => {
    const { services } = await renderApp('settings');
    await toggleSwitch('Sync across devices');
    expect(getButton('Subscribe')).toBeOnTheScreen();
    expect(services.syncServer.requests).toEqual([]);
  });

  it.each([
    ['sync', /^Up to date/],
    ['sync-refused', /did not accept your changes/],
    ['sync-waiting', /^Waiting for a connection/],
    ['sync-sign-in-failed', /could not sign in/],
    ['sync-not-voyager', /subscription could not be confirmed/],
    ['sync-account-deleted', /cloud account was deleted/],
  ])('shows the state of %s', async (scenario, message) => {
    await renderApp(scenario);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('rejects an invalid address beside its field and keeps the text', async () => {
    await renderApp('sync-link');
    fireEvent.changeText(screen.getByLabelText('Email address'), 'walker');
    await pressControl('Send code');
    expect(screen.getByText('That does not look like an email address.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('walker')).toBeOnTheScreen();
  });

  it('links the device with the mailed code after a wrong one', async () => {
    const { services } = await renderApp('sync-link-wrong-code');
    const code = services.syncServer.getMailedCode('walker@example.com');
    fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
    await pressControl('Link this device');
    expect(getButton('Link another device')).toHaveAccessibleName(/walker@example.com/);
  });

  it('asks a restored phone to link before its earlier account can be deleted', async () => {
    const { services } = await renderApp('sync');
    const { clock, syncServer, backupFile } = services;
    screen.unmount();
    await renderApp(
      { seed: () => {}, path: 'settings' },
      {
        services: createTestServices({
          clock,
          syncServer,
          backupFile,
          deviceToken: 'b'.repeat(64),
        }),
      },
    );
    await pressControl('Delete cloud data and account');
    await chooseMenuItem('Delete account');
    await chooseMenuItem('Link this device');
    expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  });

  it('lets a lapsed user delete the cloud account', async () => {
    const app = await renderApp('sync');
    app.services.billing.expireSubscription();
    await app.relaunch('settings');
    await pressControl('Delete cloud data and account');
    await chooseMenuItem('Delete account');
    expect(app.services.syncServer.getAccounts()).toEqual([]);
  });
});
