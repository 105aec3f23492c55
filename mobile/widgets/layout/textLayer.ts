import { FONTS } from '@/constants/theme';
import type { Rect } from '@/domain/journey';

import type { TextLayer, ThemedColor } from './widgetLayout';

const MIN_FONT_SIZE = 10;
/** Wrapping leaves the end of a line unused. */
const WRAPPED_LINE_FILL = 0.82;
const SERIF_WIDTH_FACTOR = 1.13;

export type TextStyle = {
  font: keyof typeof FONTS;
  fontSize: number;
  color: ThemedColor;
  align?: TextLayer['align'];
  maxLines?: number;
};

/** In em, for Figtree SemiBold. */
function estimateCharacterWidth(character: string): number {
  if (/[\sfijlrtíïI.,:·’]/.test(character)) {
    return 0.3;
  }
  if (/[mwMW%]/.test(character)) {
    return 0.86;
  }
  return /[A-Z\d]/.test(character) ? 0.66 : 0.58;
}

/** A headless task cannot measure text. The renderers truncate where this underestimates. */
export function estimateTextWidth(text: string, { font, fontSize }: TextStyle): number {
  const emCount = [...text].reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
  return emCount * fontSize * (font === 'title' ? SERIF_WIDTH_FACTOR : 1);
}

/** Reduces the font size of text that would not fit `frame`. */
export function createTextLayer(text: string, frame: Rect, style: TextStyle): TextLayer {
  const { font, fontSize, color, align = 'left', maxLines = 1 } = style;
  const availableWidth = maxLines === 1 ? frame.width : frame.width * maxLines * WRAPPED_LINE_FILL;
  const fittingSize = (fontSize * availableWidth) / estimateTextWidth(text, style);
  return {
    frame,
    text,
    fontName: FONTS[font],
    fontSize: Math.min(fontSize, Math.max(Math.floor(fittingSize * 2) / 2, MIN_FONT_SIZE)),
    color,
    align,
    maxLines,
  };
}

type StyledText = [text: string, style: TextStyle];

/** Puts `trailing` at the right of `frame`, and gives `leading` the width that remains. */
export function createTextRow(frame: Rect, leading: StyledText, trailing: StyledText): TextLayer[] {
  const trailingWidth = estimateTextWidth(...trailing) + 6;
  const leadingWidth = frame.width - trailingWidth;
  const trailingFrame = { ...frame, x: frame.x + leadingWidth, width: trailingWidth };
  return [
    createTextLayer(leading[0], { ...frame, width: leadingWidth }, leading[1]),
    createTextLayer(trailing[0], trailingFrame, { ...trailing[1], align: 'right' }),
  ];
}
