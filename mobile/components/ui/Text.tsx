import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-serif text-[34px] leading-[42px]',
  title: 'font-serif text-[27px] leading-[34px]',
  heading: 'font-serif text-[20px] leading-[26px]',
  subheading: 'font-serif text-[17px] leading-[22px]',
  story: 'font-sans text-[17px] leading-[26px]',
  body: 'font-sans text-[16px] leading-[23px]',
  label: 'font-sans-semibold text-[16px] leading-[22px]',
  button: 'font-sans-bold text-[17px] leading-[22px]',
  caption: 'font-sans text-[14px] leading-[19px]',
  captionBold: 'font-sans-bold text-[14px] leading-[19px]',
  small: 'font-sans text-[12px] leading-[16px]',
  smallBold: 'font-sans-bold text-[12px] leading-[16px]',
  section: 'font-sans-bold text-[12px] uppercase leading-[16px] tracking-wider',
};

const TONE_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  danger: 'text-danger',
  onArt: 'text-white',
};

type Variant = keyof typeof VARIANT_CLASSES;
type Props = TextProps & { variant?: Variant; tone?: keyof typeof TONE_CLASSES };

const MAX_FONT_SCALE = 2;

/** Titles scale less than body text, so that one long word still fits a line. */
const TITLE_MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.35,
  title: 1.35,
  heading: 1.6,
  subheading: 1.8,
};

export default function Text({
  variant = 'body',
  tone = 'text',
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={TITLE_MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      {...props}
    />
  );
}
