import { ART_COLORS, type ColorName, COLORS } from '@/constants/theme';
import type { Appearance } from '@/domain/settings';

import type { ThemedColor } from './widgetLayout';

export type Palette = (name: ColorName) => ThemedColor;

/** An appearance chosen in the app overrides the system's colour scheme. */
export function createPalette(appearance: Appearance): Palette {
  return (name) => ({
    light: COLORS[appearance === 'dark' ? 'dark' : 'light'][name],
    dark: COLORS[appearance === 'light' ? 'light' : 'dark'][name],
  });
}

/** Illustrations look the same in both schemes, and so does what is drawn over them. */
export const OVER_ART = {
  text: { light: ART_COLORS.text, dark: ART_COLORS.text },
  // Paler than the theme's caution colour, which the scrim would not keep above 4.5:1.
  caution: { light: '#FFF0C2', dark: '#FFF0C2' },
  scrim: createPalette('dark')('background'),
};
