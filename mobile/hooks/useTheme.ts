import { useColorScheme } from 'react-native';

import { COLORS, type Colors, type ColorScheme } from '@/constants/theme';

import { useAppState } from './useAppStore';

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const appearance = useAppState((state) => state.settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return { scheme, colors: COLORS[scheme] };
}
