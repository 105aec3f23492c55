import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const SCRIM_COLORS = ['rgba(0, 0, 0, 0.5)', 'rgba(0, 0, 0, 0)'] as const;

/** Keeps the status bar legible on a screen whose illustration runs under it. */
export default function ArtStatusBar(): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <LinearGradient
        colors={SCRIM_COLORS}
        style={{
          position: 'absolute',
          top: 0,
          left: 0,
          right: 0,
          height: insets.top * 1.6,
          pointerEvents: 'none',
        }}
      />
    </>
  );
}
