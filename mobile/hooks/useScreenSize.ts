import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Size } from '@/domain/journey';

const LARGE_FONT_SCALE = 1.4;

export const ScreenSizeContext = createContext<Size>({ width: 0, height: 0 });

/** Returns the measured size of the app's root view. */
export function useScreenSize(): Size {
  return useContext(ScreenSizeContext);
}

/** Returns true when the system text size is too large for side-by-side text. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
