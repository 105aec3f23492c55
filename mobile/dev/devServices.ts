import type { Language } from '@/domain/journey';
import { getDeviceLocale } from '@/services/deviceLocale';
import { createTestServices, type TestServices } from '@/test/createTestServices';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomBytes, randomUUID } from 'expo-crypto';

import { pollingRevisionListener } from './pollingRevisionListener';

const STORAGE_KEY = 'senda-dev-fakes';
const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8787';
const STATEFUL_FAKES = ['clock', 'health', 'billing', 'storage', 'backupFile'] as const;

type SavedFakes = Record<(typeof STATEFUL_FAKES)[number], never> & { deviceToken: string };

export type DevServices = TestServices & {
  /** Writes the state of the fakes, so that a reload continues from it. */
  saveFakes(): Promise<void>;
};

function createDeviceToken(): string {
  return Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns fakes for the phone's own services, and a client of the dev server for sync. */
export function createDevServices(
  language?: Language,
  deviceToken = createDeviceToken(),
): DevServices {
  const locale = getDeviceLocale();
  const fakes = createTestServices({ now: Date.now(), language: language ?? locale.language });
  const apiHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

  function saveFakes(): Promise<void> {
    const states = STATEFUL_FAKES.map((name) => [name, fakes[name].exportState()]);
    return AsyncStorage.setItem(
      STORAGE_KEY,
      JSON.stringify({ ...Object.fromEntries(states), deviceToken }),
    );
  }

  return {
    ...fakes,
    saveFakes,
    createUuid: randomUUID,
    storage: {
      ...fakes.storage,
      setItem: (key, value) => fakes.storage.setItem(key, value).then(saveFakes),
      removeItem: (key) => fakes.storage.removeItem(key).then(saveFakes),
    },
    sync: {
      apiBaseUrl: `http://${apiHost}:${API_PORT}`,
      getDeviceToken: async () => deviceToken,
      listenToRevisions: pollingRevisionListener,
    },
  };
}

/** Returns the services as the last `saveFakes` left them, or null before the first. */
export async function restoreDevServices(language?: Language): Promise<DevServices | null> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  if (json === null) {
    return null;
  }
  const saved: SavedFakes = JSON.parse(json);
  const services = createDevServices(language, saved.deviceToken);
  STATEFUL_FAKES.forEach((name) => services[name].restoreState(saved[name]));
  return services;
}
