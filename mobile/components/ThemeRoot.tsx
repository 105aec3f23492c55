import { StatusBar } from 'expo-status-bar';
import { colorScheme, vars } from 'nativewind';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Size } from '@/domain/journey';
import { useAppState } from '@/hooks/useAppStore';
import { ScreenSizeContext } from '@/hooks/useScreenSize';
import { useTheme } from '@/hooks/useTheme';

/** The root view: it defines the colour variables of the class names and measures the screen. */
export default function ThemeRoot({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppState((state) => state.settings.appearance);
  const { scheme, colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<Size>();

  // Native controls, such as the action sheet and the keyboard, follow this setting.
  useEffect(() => colorScheme.set(appearance), [appearance]);

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      style={vars(colors)}
      onLayout={({ nativeEvent }) => setMeasuredSize(nativeEvent.layout)}
    >
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ScreenSizeContext value={measuredSize ?? windowSize}>{children}</ScreenSizeContext>
    </View>
  );
}
