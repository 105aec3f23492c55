import { createFakeBilling, type FakeBilling } from '@/dev/fakeBilling';
import type { DeviceLocale, Services } from '@/services/services';

import { createFakeClock, type FakeClock } from './fakes/fakeClock';
import { createFakeHealthSource, type FakeHealthSource } from './fakes/fakeHealthSource';
import { createFakeSyncServer, type FakeSyncServer } from './fakes/fakeSyncServer';
import {
  createMemoryBackupFile,
  createMemoryStorage,
  type MemoryBackupFile,
  type MemoryStorage,
} from './fakes/memoryStorage';
import {
  createRecordingNotifications,
  createRecordingWidget,
  type RecordingNotifications,
  type RecordingWidget,
} from './fakes/recordingServices';

/** A Monday at 09:00 in the process's time zone. */
export const DEFAULT_NOW = '2026-06-15T09:00';

const WALK_DURATION_MS = 60_000;

export type TestServices = Services & {
  clock: FakeClock;
  health: FakeHealthSource;
  billing: FakeBilling;
  storage: MemoryStorage;
  backupFile: MemoryBackupFile;
  notifications: RecordingNotifications;
  widget: RecordingWidget;
  syncServer: FakeSyncServer;
  /** Adds a one-minute walk that starts now, and advances the clock to its end. */
  walk(distanceM: number): void;
};

/** Pass another device's `clock`, `health`, `billing` or `syncServer` to share it. */
export type TestServicesOptions = Partial<
  Pick<TestServices, 'clock' | 'health' | 'billing' | 'backupFile' | 'syncServer'> &
    DeviceLocale & { now: number | string; deviceToken: string }
>;

let uuidCount = 0;

/** Sequential, so that tests are repeatable, and unique across simulated devices. */
function createUuid(): string {
  return `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`;
}

export function createTestServices(options: TestServicesOptions = {}): TestServices {
  const {
    language = 'en',
    units = 'km',
    clock = createFakeClock(options.now ?? DEFAULT_NOW),
    health = createFakeHealthSource(clock.getNow),
    billing = createFakeBilling(clock.getNow),
    backupFile = createMemoryBackupFile(),
    syncServer = createFakeSyncServer(),
  } = options;

  return {
    clock,
    health,
    billing,
    backupFile,
    syncServer,
    getNow: clock.getNow,
    createUuid,
    getDeviceLocale: () => ({ language, units }),
    storage: createMemoryStorage(),
    notifications: createRecordingNotifications(),
    widget: createRecordingWidget(),
    sync: syncServer.createSyncServices(options.deviceToken),
    walk(distanceM) {
      const startsAt = clock.getNow();
      clock.advance(WALK_DURATION_MS);
      health.addWalk({ distanceM, startsAt, endsAt: clock.getNow() });
    },
  };
}
