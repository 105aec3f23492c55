import type { WidgetTaskHandler } from 'react-native-android-widget';

import { refreshFromSystem } from '@/services/background/refreshFromSystem';
import type { AppStore } from '@/stores/appState';

import { buildWidgetSnapshot } from '../snapshot';
import { renderAndroidWidget } from './renderAndroidWidget';

/** Android runs the handler headless. Its periodic update is the only refresh that runs offline. */
export function createWidgetTaskHandler(store: AppStore): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction === 'WIDGET_DELETED' || widgetAction === 'WIDGET_CLICK') {
      return;
    }
    // Draws the stored progress first, so a new or resized widget does not wait for a health read.
    await store.actions.waitForHydration();
    const now = store.services.getNow();
    renderWidget(renderAndroidWidget(buildWidgetSnapshot(store.getState(), now), widgetInfo, now));

    if (widgetAction !== 'WIDGET_RESIZED') {
      await refreshFromSystem(store);
    }
  };
}
