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

type Props = TextProps & {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: keyof typeof TONE_CLASSES;
};

/** Large titles scale less than body text, so that one long word still fits a line. */
const TITLE_MAX_FONT_SCALE = 1.35;

export default function Text({
  variant = 'body',
  tone = 'text',
  className = '',
  ...props
}: Props): ReactElement {
  const isTitle = variant === 'display' || variant === 'title';
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={isTitle ? TITLE_MAX_FONT_SCALE : 2}
      {...props}
    />
  );
}
