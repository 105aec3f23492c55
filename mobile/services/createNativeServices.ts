import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';

import { BACKUP_DIRECTORY_NAME } from '@/constants/appIdentity';
import { requireStoreBilling } from '@/modules/store-billing';
import { socketRevisionListener } from '@/sync/socketRevisionListener';

import { createStoreBilling } from './billing/storeBilling';
import { createPlatformServices } from './createPlatformServices';
import { getDeviceLocale } from './deviceLocale';
import { notifeeService } from './notification/notifeeService';
import type { Services } from './services';
import { getDeviceToken } from './storage/deviceToken';
import { createTextFile } from './storage/textFile';

export function createNativeServices(): Services {
  const getNow = Date.now;
  return {
    ...createPlatformServices(getNow),
    getNow,
    createUuid: randomUUID,
    getDeviceLocale,
    storage: AsyncStorage,
    backupFile: createTextFile(
      Paths.join(Paths.document.uri, BACKUP_DIRECTORY_NAME),
      'progress.json',
    ),
    billing: createStoreBilling(requireStoreBilling()),
    notifications: notifeeService,
    sync: {
      apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl ?? '',
      getDeviceToken,
      listenToRevisions: socketRevisionListener,
    },
  };
}
