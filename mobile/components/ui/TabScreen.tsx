import { useBottomTabBarHeight } from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, SCREEN_MARGIN } from '@/constants/theme';

/** Returns the `contentContainerStyle` that keeps a tab's list clear of the floating tab bar. */
export function useTabListStyle(): ViewStyle {
  return {
    gap: CARD_GAP,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: useBottomTabBarHeight() + SCREEN_MARGIN,
  };
}

export default function TabScreen({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}
