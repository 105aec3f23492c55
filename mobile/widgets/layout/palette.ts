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

const getDarkColor = createPalette('dark');

/** Illustrations look the same in both schemes, and so does what is drawn over them. */
export const OVER_ART = {
  text: { light: ART_COLORS.text, dark: ART_COLORS.text },
  caution: getDarkColor('caution'),
  scrim: getDarkColor('background'),
};
