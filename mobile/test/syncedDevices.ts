import { createTestServices, type TestServicesOptions } from './createTestServices';
import { flushPromises, launchVoyagerDevice, type TestDevice } from './testDevice';

/** Launches a Voyager's device and switches sync on. */
export async function launchSyncedDevice(options?: TestServicesOptions): Promise<TestDevice> {
  const device = await launchVoyagerDevice(createTestServices(options));
  device.actions.setSyncEnabled(true);
  await flushPromises();
  return device;
}

/** Launches another device with the same server and clock, and by default the same account. */
export function launchSecondDevice(
  { services: { clock, syncServer } }: TestDevice,
  options?: TestServicesOptions,
): Promise<TestDevice> {
  return launchSyncedDevice({ clock, syncServer, ...options });
}

/** Runs a round on each device, in order. */
export async function syncDevices(...devices: TestDevice[]): Promise<void> {
  for (const device of devices) {
    await device.actions.syncNow();
    await flushPromises();
  }
}
