import { type Canvas, getLightSign, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import {
  interpolateValue,
  movePoints,
  type Pair,
  createSequence,
  samplePath,
  smoothPoints,
  traceLine,
  tracePolygon,
} from './geometry';
import { drawMottling } from './land';
import type { Random } from './random';
import type { Species } from './scatter';
import { createGradient, drawPolygon, drawStroke, type Markup } from './svg';

/** Returns a faceted rock: a boulder, a standing stone or a sea stack, by its proportions. */
export function drawRock(random: Random, width: number, height: number, color: string): Markup {
  const jitterPoint = (x: number, y: number): Pair => [
    (x + random.between(-0.06, 0.06)) * width,
    y * random.between(0.85, 1.1) * height,
  ];
  const [left, leftShoulder, top, topRight] = [
    jitterPoint(-0.5, 0),
    jitterPoint(-0.4, -0.6),
    jitterPoint(-0.12, -1),
    jitterPoint(0.24, -0.9),
  ];
  const [rightShoulder, right, centre] = [
    jitterPoint(0.44, -0.45),
    jitterPoint(0.52, 0),
    jitterPoint(0, -0.55),
  ];
  const foot: Pair = [-width * 0.1, Math.min(height * 0.1, 2.5)];
  return [
    drawPolygon(
      [left, leftShoulder, top, topRight, rightShoulder, right, foot],
      darkenColor(color, 0.3),
    ),
    drawPolygon([top, topRight, rightShoulder, right, foot, centre], color),
    drawPolygon([top, topRight, rightShoulder, centre], lightenColor(color, 0.22)),
  ];
}

export const BOULDER: Species = {
  width: 18,
  height: 11,
  hasShadow: true,
  draw: (random, color) => drawRock(random, random.between(11, 20), random.between(7, 13), color),
};

export type CliffStyle = { height: number; color: string; foamColor?: string };

/** Paints a faceted rock face that hangs below `edge`, with surf at its foot if `foamColor` is set. */
export function paintCliff(
  canvas: Canvas,
  edge: Pair[],
  { height, color, foamColor }: CliffStyle,
): void {
  const { random } = canvas;
  const top = samplePath(traceLine(edge), 7);
  const foot = top.map(([x, y]): Pair => [
    x + random.between(-3, 3),
    y + height * random.between(0.82, 1.12),
  ]);
  const facets = createSequence(top.length - 1, (index) => {
    const exposure = (top[index + 1][1] - top[index][1]) / 7;
    const light = 0.5 + exposure * 0.3 * getLightSign(canvas) + random.between(-0.35, 0.35);
    const tone = mixColors(darkenColor(color, 0.4), lightenColor(color, 0.2), light);
    const corners = [top[index], top[index + 1], foot[index + 1], foot[index]];
    const ledgeRatio = random.between(0.3, 0.7);
    const ledge: Pair = [
      top[index][0],
      interpolateValue(top[index][1], foot[index][1], ledgeRatio),
    ];
    const markup = [
      drawStroke(tracePolygon(corners), tone, 0.5),
      drawPolygon(corners, createGradient([tone, darkenColor(tone, 0.22)])),
      drawPolygon([ledge, foot[index + 1], foot[index]], darkenColor(tone, 0.35), 0.45),
    ];
    return { y: top[index][1], corners, markup };
  }).sort((first, second) => first.y - second.y);

  if (foamColor) {
    const surf = traceLine(smoothPoints(foot, false, 2));
    paintLayer(canvas, 'ground', [
      drawStroke(surf, foamColor, 30, 0.1),
      drawStroke(surf, foamColor, 16, 0.2),
      drawStroke(surf, foamColor, 6, 0.85),
      drawStroke(
        traceLine(smoothPoints(movePoints(foot, -2, 8), false, 2)),
        foamColor,
        1,
        0.7,
        '22 9 8 12',
      ),
    ]);
  }
  facets.forEach(({ corners }) => markSurface(canvas, 'blocked', corners));
  paintLayer(
    canvas,
    'ground',
    facets.map(({ markup }) => markup),
  );
}

/** Paints raised land with cliffs below `outline`: a headland, an island, a mesa or a terrace. */
export function paintPlateau(
  canvas: Canvas,
  outline: Pair[],
  topColors: [far: string, near: string],
  cliff: CliffStyle,
): void {
  const edge = smoothPoints(outline, true, 2);
  paintCliff(canvas, [...edge, edge[0]], cliff);
  markSurface(canvas, 'land', edge);
  paintLayer(canvas, 'ground', [
    drawPolygon(movePoints(edge, 0, 2.5), darkenColor(topColors[1], 0.3)),
    drawPolygon(edge, createGradient(topColors)),
    drawMottling(canvas, edge, mixColors(...topColors, 0.5)),
    drawStroke(tracePolygon(edge), lightenColor(topColors[0], 0.25), 1, 0.6),
  ]);
}
