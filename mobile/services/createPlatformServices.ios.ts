import type { Instant } from '@/domain/run';

import { createHealthKitSource } from './health/healthKit';
import type { PlatformServices } from './services';
import { createIosWidgetService } from './widget/iosWidgetService';

export function createPlatformServices(getNow: () => Instant): PlatformServices {
  return { health: createHealthKitSource(getNow), widget: createIosWidgetService() };
}
