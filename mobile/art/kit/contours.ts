import type { Rect } from '@/domain/journey';

import { type Pair, parsePoints, samplePath, smoothPoints, traceLine } from './geometry';
import { hashText, type Random } from './random';
import { createGradient, drawRect, joinMarkup, type Markup } from './svg';

/** Returns the rounded, closed outline of a list of `x,y` pairs. */
export function parseLoop(text: string): Pair[] {
  return smoothPoints(parsePoints(text), true, 3);
}

/** Returns the rounded, open line of a list of `x,y` pairs. */
export function parseCurve(text: string): Pair[] {
  return smoothPoints(parsePoints(text), false, 3);
}

/** Resamples `line` every `spacing` units and moves each point by up to `amplitude`. */
export function roughenLine(
  random: Random,
  line: Pair[],
  spacing: number,
  amplitude: number,
): Pair[] {
  return samplePath(traceLine(line), spacing).map(([x, y]) => [
    x + random.between(-amplitude, amplitude),
    y + random.between(-amplitude, amplitude),
  ]);
}

/** Draws `markup` within `frame`, fading to transparent over the last `fadeHeight` units. */
export function drawFaded(frame: Rect, fadeHeight: number, markup: Markup): string {
  const { x, y, width, height } = frame;
  const id = `fade-${hashText([x, y, width, height, fadeHeight].join())}`;
  const fill = createGradient([
    [1 - fadeHeight / height, 'white'],
    [1, 'white', 0],
  ]);
  return `<mask id="${id}">${drawRect(x, y, width, height, fill)}</mask><g mask="url(#${id})">${joinMarkup(markup)}</g>`;
}
