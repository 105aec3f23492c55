import { requestWidgetUpdate } from 'react-native-android-widget';

import { ANDROID_WIDGET_NAMES } from '@/constants/appIdentity';
import type { Instant } from '@/domain/run';
import { renderAndroidWidget } from '@/widgets/android/renderAndroidWidget';

import type { WidgetService } from './widgetService';

export function createAndroidWidgetService(getNow: () => Instant): WidgetService {
  return {
    async publishSnapshot(snapshot) {
      await Promise.all(
        Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
          requestWidgetUpdate({
            widgetName,
            renderWidget: (widgetInfo) => renderAndroidWidget(snapshot, widgetInfo, getNow()),
          }),
        ),
      );
    },
  };
}
