import { screen } from '@testing-library/react-native';

import { createTestServices } from '../createTestServices';
import { getButton, openTab, pressControl, renderApp, settleApp, toggleSwitch } from '../renderApp';
import { disposeDevices, launchVoyagerDevice } from '../testDevice';

afterEach(disposeDevices);

describe('check 9: a Voyager with sync on two devices', () => {
  /** Device B is rendered, and has finished The Last Lantern; device A is a second store. */
  async function launchBothDevices() {
    const deviceB = await renderApp({
      path: 'settings',
      seed: async (seeder) => {
        await seeder.subscribeVoyager();
        await seeder.finishJourney('last-lantern', 2000);
      },
    });
    const { clock, syncServer } = deviceB.services;
    const deviceA = await launchVoyagerDevice(createTestServices({ clock, syncServer }));
    deviceA.actions.setSyncEnabled(true);
    return deviceA;
  }

  async function syncBothDevices(deviceA) {
    await deviceA.actions.syncNow();
    await toggleSwitch('Sync across devices');
    await deviceA.actions.syncNow();
    await pressControl('Back');
    await settleApp();
  }

  it("shows device A's progress on device B", async () => {
    const deviceA = await launchBothDevices();
    deviceA.startRun('camino-sarria');
    await deviceA.walk(3000);
    await syncBothDevices(deviceA);
    expect(screen.getByText('3.0 of 22.2 km')).toBeOnTheScreen();
  });

  it('merges the coins of both devices', async () => {
    const deviceA = await launchBothDevices();
    deviceA.startRun('tide-of-moons');
    await deviceA.walk(26_000);
    await syncBothDevices(deviceA);
    await openTab('Collection');
    expect(screen.getByText('3 coins found')).toBeOnTheScreen();
    expect(getButton('Lamplighter')).toHaveAccessibleName(/Earned on/);
    expect(deviceA.getState().earnedCoins).toHaveLength(3);
  });
});
