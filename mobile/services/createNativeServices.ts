import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { BACKUP_DIRECTORY_NAME } from '@/constants/appIdentity';
import { requireStoreBilling } from '@/modules/store-billing';
import { socketRevisionListener } from '@/sync/socketRevisionListener';

import { createStoreBilling } from './billing/storeBilling';
import { getDeviceLocale } from './deviceLocale';
import { createHealthConnectSource } from './health/healthConnect';
import { createHealthKitSource } from './health/healthKit';
import { notifeeService } from './notification/notifeeService';
import type { Services } from './services';
import { getDeviceToken } from './storage/deviceToken';
import { createTextFile } from './storage/textFile';
import { createAndroidWidgetService } from './widget/androidWidgetService';
import { createIosWidgetService } from './widget/iosWidgetService';

export function createNativeServices(): Services {
  const getNow = Date.now;
  const isIos = Platform.OS === 'ios';
  return {
    getNow,
    createUuid: randomUUID,
    getDeviceLocale,
    storage: AsyncStorage,
    backupFile: createTextFile(
      Paths.join(Paths.document.uri, BACKUP_DIRECTORY_NAME),
      'progress.json',
    ),
    health: isIos ? createHealthKitSource(getNow) : createHealthConnectSource(getNow, AsyncStorage),
    billing: createStoreBilling(requireStoreBilling()),
    notifications: notifeeService,
    widget: isIos ? createIosWidgetService() : createAndroidWidgetService(getNow),
    sync: {
      apiBaseUrl: Constants.expoConfig?.extra?.apiBaseUrl ?? '',
      getDeviceToken,
      listenToRevisions: socketRevisionListener,
    },
  };
}
