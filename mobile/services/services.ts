import type { Language } from '@/domain/journey';
import type { Instant } from '@/domain/run';
import type { Units } from '@/domain/settings';
import type { SyncServices } from '@/sync/syncServices';

import type { BillingService } from './billing/billingService';
import type { HealthSource } from './health/healthSource';
import type { NotificationService } from './notification/notificationService';
import type { BackupFile, KeyValueStorage } from './storage/storage';
import type { WidgetService } from './widget/widgetService';

export type DeviceLocale = { language: Language; units: Units };

/** Everything outside the app's own code. Only an entry point constructs these. */
export type Services = {
  getNow(): Instant;
  createUuid(): string;
  getDeviceLocale(): DeviceLocale;
  storage: KeyValueStorage;
  backupFile: BackupFile;
  health: HealthSource;
  billing: BillingService;
  notifications: NotificationService;
  widget: WidgetService;
  sync: SyncServices;
};

/** The services whose libraries differ between iOS and Android. */
export type PlatformServices = Pick<Services, 'health' | 'widget'>;
