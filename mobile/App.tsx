import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import ErrorBoundary from '@/components/ErrorBoundary';
import ThemeRoot from '@/components/ThemeRoot';
import { AppStoreContext } from '@/hooks/useAppStore';
import { ReduceMotionContext, useSystemReduceMotion } from '@/hooks/useReduceMotion';
import { getI18n } from '@/i18n';
import AppNavigation from '@/navigation/AppNavigation';
import ErrorScreen from '@/screens/ErrorScreen';
import { selectLanguage, type AppStore } from '@/stores/appState';

type Props = {
  store: AppStore;
  /** Called once the navigator can receive links. */
  onReady?: () => void;
};

/** Renders nothing, which keeps the splash screen up, until the stored state is loaded. */
export default function App({ store, onReady }: Props): ReactElement | null {
  const isHydrated = useStore(store, (state) => state.isHydrated);
  const language = useStore(store, selectLanguage);
  const isMotionReduced = useSystemReduceMotion();
  if (!isHydrated || isMotionReduced === null) {
    return null;
  }

  return (
    <AppStoreContext value={store}>
      <I18nextProvider i18n={getI18n(language)}>
        <ReduceMotionContext value={isMotionReduced}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <ActionSheetProvider>
                <ThemeRoot>
                  <ErrorBoundary Fallback={ErrorScreen}>
                    {(isRetry) => <AppNavigation isRetry={isRetry} onReady={onReady} />}
                  </ErrorBoundary>
                </ThemeRoot>
              </ActionSheetProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </ReduceMotionContext>
      </I18nextProvider>
    </AppStoreContext>
  );
}
