import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import SheetHost from '@/components/sheets/SheetHost';
import ToastHost from '@/components/ToastHost';
import { useAppState } from '@/hooks/useAppStore';
import { useForegroundRefresh } from '@/hooks/useForegroundRefresh';
import { useTheme } from '@/hooks/useTheme';

import { getLinking } from './linking';
import RootNavigator from './RootNavigator';

type Props = {
  /** True after a render error: start at the first screen, not at the link that may have caused it. */
  isRetry: boolean;
  onReady?: () => void;
};

export default function AppNavigation({ isRetry, onReady }: Props): ReactElement {
  useForegroundRefresh();
  const hasOnboarded = useAppState((state) => state.hasOnboarded);
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const theme = { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };

  return (
    <NavigationContainer
      theme={theme}
      onReady={onReady}
      linking={getLinking(hasOnboarded)}
      initialState={
        isRetry ? { routes: [{ name: hasOnboarded ? 'Tabs' : 'Onboarding' }] } : undefined
      }
    >
      <SheetHost>
        <RootNavigator />
      </SheetHost>
      <ToastHost />
    </NavigationContainer>
  );
}
