export type ColorScheme = 'light' | 'dark';

const darkColors = {
  background: '#070908',
  surface: '#151917',
  raised: '#242A27',
  text: '#F5F3EC',
  muted: '#A3ACA6',
  accent: '#3DDC84',
  onAccent: '#06130B',
  danger: '#FF8A80',
  caution: '#F2C14E',
};

export type ColorName = keyof typeof darkColors;
export type Colors = Record<ColorName, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  dark: darkColors,
  light: {
    background: '#F6F3EA',
    surface: '#FFFFFF',
    raised: '#E9E5D8',
    text: '#17201B',
    muted: '#5B655F',
    accent: '#0A733F',
    onAccent: '#FFFFFF',
    danger: '#B3261E',
    caution: '#8A5A00',
  },
};

/** Colours drawn over illustrations, which look the same in both schemes. */
export const ART_COLORS = {
  text: '#FFFFFF',
  scrim: 'rgba(12, 16, 14, 0.78)',
  trail: '#14B866',
  trailEdge: '#FFFFFF',
  marker: '#FFFFFF',
  markerEdge: '#1D3B2C',
  sight: '#FFD166',
  halo: '#FFF8E1',
} as const;

/** Each name is both the font's file name and its PostScript name, so both platforms resolve it. */
export const FONTS = {
  title: 'Fraunces-SemiBold',
  regular: 'Figtree-Regular',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const SCREEN_MARGIN = 20;
export const CARD_GAP = 14;
export const CARD_RADIUS = 24;
