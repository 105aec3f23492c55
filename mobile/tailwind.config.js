const { ART_COLORS, CARD_RADIUS, COLORS, FONTS } = require('./constants/theme');

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: ['./App.tsx', './{components,navigation,screens}/**/*.tsx'],
  },
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeRoot sets these variables for the current colour scheme.
      colors: {
        ...Object.fromEntries(Object.keys(COLORS.dark).map((name) => [name, `var(--${name})`])),
        scrim: ART_COLORS.scrim,
      },
      fontFamily: {
        serif: FONTS.title,
        sans: FONTS.regular,
        'sans-semibold': FONTS.semibold,
        'sans-bold': FONTS.bold,
      },
      borderRadius: { card: `${CARD_RADIUS}px` },
    },
  },
};
