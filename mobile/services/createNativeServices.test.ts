import '@/test/platform/homeScreen';

import { createAppStore } from '@/stores/createAppStore';
import { fileSystem } from '@/test/platform/fakeFileSystem';
import { healthConnect } from '@/test/platform/fakeHealthConnect';
import { healthKit } from '@/test/platform/fakeHealthKit';
import { createRecord } from '@/test/platform/healthRecords';

import { createNativeServices } from './createNativeServices';

jest.mock('react-native-health-connect', () =>
  jest.requireActual('@/test/platform/fakeHealthConnect'),
);
jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));
jest.mock('react-native-keychain', () => ({}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/modules/store-billing', () => ({
  requireStoreBilling: () => ({
    getSubscription: async () => null,
    addListener: () => ({ remove: jest.fn() }),
  }),
}));

afterEach(() => jest.useRealTimers());

test('a walk in the platform’s health store reaches the backup file', async () => {
  jest.useFakeTimers({ now: Date.parse('2026-06-15T09:00') });
  const { actions } = createAppStore(createNativeServices());
  await actions.waitForHydration();
  actions.startRun({ journeyId: 'last-lantern', mode: 'normal', extended: false });
  const record = createRecord('steps', 1000, '2026-06-15T10:00', '2026-06-15T10:10');
  healthKit.records.push(record);
  healthConnect.records.push(record);
  jest.setSystemTime(Date.parse('2026-06-15T11:00'));

  await actions.refreshProgress('background');
  actions.dispose();

  const backup = fileSystem.files.get('file:///documents/backup/progress.json');
  expect(backup).toContain('"progressM":750');
});
