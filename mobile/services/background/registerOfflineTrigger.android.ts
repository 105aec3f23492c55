import { registerWidgetTaskHandler } from 'react-native-android-widget';

import type { AppStore } from '@/stores/appState';
import { createWidgetTaskHandler } from '@/widgets/android/widgetTaskHandler';

export function registerOfflineTrigger(store: AppStore): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(store));
}
