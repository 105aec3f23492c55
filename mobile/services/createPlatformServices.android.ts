import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Instant } from '@/domain/run';

import { createHealthConnectSource } from './health/healthConnect';
import type { PlatformServices } from './services';
import { createAndroidWidgetService } from './widget/androidWidgetService';

export function createPlatformServices(getNow: () => Instant): PlatformServices {
  return {
    health: createHealthConnectSource(getNow, AsyncStorage),
    widget: createAndroidWidgetService(getNow),
  };
}
