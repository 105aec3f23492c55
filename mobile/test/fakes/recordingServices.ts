import type { NotificationService, StageNotice } from '@/services/notification/notificationService';
import type { WidgetService } from '@/services/widget/widgetService';
import type { WidgetSnapshot } from '@/widgets/snapshot';

export function createRecordingWidget() {
  const snapshots: WidgetSnapshot[] = [];
  const service: WidgetService = {
    async publishSnapshot(snapshot) {
      snapshots.push(snapshot);
    },
  };
  return { ...service, snapshots };
}

export function createRecordingNotifications() {
  const notices: StageNotice[] = [];
  let isAllowed = true;
  let requestCount = 0;
  const service: NotificationService = {
    async requestPermission() {
      requestCount += 1;
      return isAllowed;
    },
    async showStageNotice(notice) {
      notices.push(notice);
    },
  };
  return {
    ...service,
    notices,
    getRequestCount: (): number => requestCount,
    setRequestResult(value: boolean): void {
      isAllowed = value;
    },
  };
}

export type RecordingWidget = ReturnType<typeof createRecordingWidget>;
export type RecordingNotifications = ReturnType<typeof createRecordingNotifications>;
