import type { Rect, Size } from '@/domain/journey';

import { OVER_ART, type Palette } from './palette';
import { createTextLayer, estimateTextWidth, type TextStyle } from './textLayer';
import type { FillLayer, Layers, ThemedColor } from './widgetLayout';

/** Keeps white text above 4.5:1 even over white art. */
export const MIN_SCRIM_OPACITY = 0.6;
const SCRIM_FADE_HEIGHT = 30;
const BADGE = { margin: 10, height: 22, paddingX: 9, opacity: 0.74 };
const BAR_GAP = 3;
/** Narrower segments are drawn as one continuous bar. */
const MIN_SEGMENT_WIDTH = 12;

function createPill(frame: Rect, color: ThemedColor, opacity = 1): FillLayer {
  return {
    frame,
    cornerRadius: Math.min(frame.width, frame.height) / 2,
    color,
    stops: [0, 1].map((offset) => ({ offset, opacity })),
  };
}

/** Darkens the bottom `textHeight` of a widget, and fades out above it. */
export function createScrim({ width, height }: Size, textHeight: number): FillLayer {
  const scrimHeight = textHeight + SCRIM_FADE_HEIGHT;
  const fadeEnd = SCRIM_FADE_HEIGHT / scrimHeight;
  return {
    frame: { x: 0, y: height - scrimHeight, width, height: scrimHeight },
    cornerRadius: 0,
    color: OVER_ART.scrim,
    stops: [
      { offset: 0, opacity: 0 },
      { offset: fadeEnd * 0.3, opacity: MIN_SCRIM_OPACITY * 0.14 },
      { offset: fadeEnd * 0.7, opacity: MIN_SCRIM_OPACITY * 0.68 },
      { offset: fadeEnd, opacity: MIN_SCRIM_OPACITY },
      { offset: 1, opacity: 0.72 },
    ],
  };
}

/** A pill in the top left corner of the art. Returns no layers for a null `text`. */
export function createBadge(text: string | null, widgetWidth: number): Partial<Layers> {
  if (text === null) {
    return {};
  }
  const { margin, height, paddingX, opacity } = BADGE;
  const style: TextStyle = {
    font: 'semibold',
    fontSize: 11,
    color: OVER_ART.text,
    align: 'center',
  };
  const width = Math.min(estimateTextWidth(text, style) + 2 * paddingX, widgetWidth - 2 * margin);
  const frame = { x: margin, y: margin, width, height };
  const textFrame = { ...frame, x: margin + paddingX / 2, width: width - paddingX };
  return {
    fills: [createPill(frame, OVER_ART.scrim, opacity)],
    texts: [createTextLayer(text, textFrame, style)],
  };
}

/** One segment for each of `stageFractions`. */
export function createStageBar(
  stageFractions: number[],
  frame: Rect,
  palette: Palette,
): FillLayer[] {
  const stageCount = stageFractions.length;
  const fractions =
    frame.width / stageCount >= MIN_SEGMENT_WIDTH + BAR_GAP
      ? stageFractions
      : [stageFractions.reduce((sum, fraction) => sum + fraction, 0) / stageCount];
  const pitch = (frame.width + BAR_GAP) / fractions.length;

  return fractions.flatMap((fraction, index) => {
    const segment = { ...frame, x: frame.x + index * pitch, width: pitch - BAR_GAP };
    const walked = { ...segment, width: Math.max(segment.width * fraction, frame.height) };
    const track = createPill(segment, palette('raised'));
    return fraction > 0 ? [track, createPill(walked, palette('accent'))] : [track];
  });
}
