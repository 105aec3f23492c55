import { SCENE_WIDTH } from '@/domain/sceneLayout';

import { type Canvas, getLightSign, getScale, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import {
  interpolateValue,
  movePoints,
  type Pair,
  createSequence,
  samplePath,
  traceLine,
  tracePolygon,
} from './geometry';
import type { Species } from './scatter';
import {
  createGradient,
  drawAt,
  drawCircle,
  drawClipped,
  drawEllipse,
  drawPath,
  drawPolygon,
  drawSoftEllipse,
  drawStroke,
  type Markup,
} from './svg';
import { drawFoliage } from './trees';

export type Crop = 'vines' | 'olives' | 'furrows' | 'sunflowers';

/** A strip that runs down a hill from the stretch of its crest between `fromX` and `toX`. */
export type Plot = [crop: Crop, fromX: number, toX: number, soilColor: string, leafColor?: string];

/** A bell-shaped hill with its summit at (`x`, `y`), whose flanks descend by `height`. */
export type CropHill = [x: number, y: number, height: number, color: string, ...plots: Plot[]];

const HILL_DEPTH = 240;
const HILL_RADIUS = 215;
const ROW_SPACINGS: Record<Crop, number> = { vines: 13, olives: 23, furrows: 9, sunflowers: 12 };

function getCrestY([summitX, summitY, height]: CropHill, x: number): number {
  return summitY + height * (1 - Math.exp(-(((x - summitX) / HILL_RADIUS) ** 2)));
}

/** Returns the line that falls from the crest at `x`, curving away from the summit. */
function sampleRow(hill: CropHill, x: number): Pair[] {
  const drift = (x - hill[0]) * 0.85 + (hill[0] < SCENE_WIDTH / 2 ? 70 : -70);
  return createSequence(20, (_, ratio) => [
    x + drift * Math.sin(ratio * 1.5),
    getCrestY(hill, x) + HILL_DEPTH * ratio ** 1.35,
  ]);
}

function drawRow(canvas: Canvas, row: Pair[], plot: Plot, scale: number): Markup {
  const [crop, , , soilColor, leafColor = '#6f8a34'] = plot;
  const sign = getLightSign(canvas);
  const line = traceLine(row);
  const highlight = traceLine(movePoints(row, sign * 0.7, -1.1));
  switch (crop) {
    case 'furrows':
      return drawStroke(line, darkenColor(soilColor, 0.3), canvas.random.between(1.6, 3.6), 0.13);
    case 'sunflowers':
      return [
        drawStroke(line, leafColor, 8 * scale),
        drawStroke(highlight, '#ffcb2e', 6.6 * scale, 1, `0 ${10 * scale}`),
        drawStroke(highlight, '#7a431c', 2.6 * scale, 1, `0 ${10 * scale}`),
      ];
    case 'vines':
      return [
        drawStroke(traceLine(movePoints(row, -sign * 2, 1.6)), canvas.shadowColor, 6 * scale, 0.22),
        samplePath(line, 5.4 * scale).map(([x, y]) => {
          const radius = canvas.random.between(2.9, 4.2) * scale;
          const centerX = x + canvas.random.between(-0.8, 0.8);
          return [
            drawCircle(centerX, y, radius, darkenColor(leafColor, 0.14)),
            drawCircle(
              centerX + sign * 0.7,
              y - 0.9,
              radius * 0.72,
              lightenColor(leafColor, canvas.random.between(0, 0.2)),
            ),
          ];
        }),
      ];
    case 'olives':
      return samplePath(line, 24 * scale).map(([x, y]) =>
        drawAt(
          x,
          y,
          [
            drawEllipse(-sign * 6, 1.5, 8, 2, canvas.shadowColor, 0.26),
            drawStroke('M0 1L.6 -5', '#5c4536', 1.5),
            drawAt(0, -7, drawFoliage(canvas.random, 0, 0, 6.4, 5, leafColor), {
              isFlipped: sign < 0,
            }),
          ],
          { scale },
        ),
      );
  }
}

function drawPlot(canvas: Canvas, hill: CropHill, plot: Plot): Markup {
  const [crop, fromX, toX, soilColor] = plot;
  const scale = getScale(canvas, hill[1] + 40);
  const crest = createSequence(16, (_, ratio): Pair => {
    const x = interpolateValue(fromX, toX, ratio);
    return [x, getCrestY(hill, x)];
  });
  const outline = [...sampleRow(hill, fromX).reverse(), ...crest, ...sampleRow(hill, toX)];
  if (crop !== 'furrows') markSurface(canvas, 'field', outline);
  return [
    drawPolygon(
      outline,
      createGradient([lightenColor(soilColor, 0.18), soilColor, darkenColor(soilColor, 0.14)]),
    ),
    createSequence((toX - fromX) / (ROW_SPACINGS[crop] * scale), (_, ratio) =>
      drawRow(canvas, sampleRow(hill, interpolateValue(fromX + 3, toX - 3, ratio)), plot, scale),
    ),
  ];
}

/** Paints one hill, with its plots, a shaded flank and haze in the valley behind it. */
export function paintCropHill(canvas: Canvas, hill: CropHill): void {
  const [summitX, summitY, height, color, ...plots] = hill;
  const sign = getLightSign(canvas);
  const crest = createSequence(40, (_, ratio): Pair => {
    const x = interpolateValue(-200, SCENE_WIDTH + 200, ratio);
    return [x, getCrestY(hill, x)];
  });
  const bottomY = summitY + height + HILL_DEPTH;
  const outline: Pair[] = [...crest, [SCENE_WIDTH + 200, bottomY], [-200, bottomY]];
  const shade = `M${summitX - sign * 30} ${summitY - 4}q${-sign * 110} ${height * 0.5} ${-sign * 60} ${height * 0.9}t${-sign * 40} ${HILL_DEPTH}h${-sign * 500}V${summitY - 4}Z`;
  markSurface(canvas, 'land', outline);
  paintLayer(canvas, 'ground', [
    createSequence(12, (index) =>
      drawStroke(traceLine(crest), canvas.hazeColor, (index + 1) * 5, 0.028),
    ),
    drawPolygon(
      outline,
      createGradient([
        [0, lightenColor(color, 0.24)],
        [0.2, color],
        [0.62, mixColors(color, canvas.shadowColor, 0.36)],
      ]),
    ),
    drawStroke(traceLine(crest), lightenColor(color, 0.5), 1.3, 0.7),
    plots.map((plot) => drawPlot(canvas, hill, plot)),
    drawClipped(tracePolygon(outline), [
      drawPath(shade, canvas.shadowColor, Math.min(height / 450, 0.2)),
      drawSoftEllipse(summitX + sign * 70, summitY + 14, 190, 60, lightenColor(color, 0.6), 0.4),
    ]),
  ]);
}

export const POPLAR: Species = {
  width: 13,
  height: 46,
  hasShadow: true,
  draw: (random, color) => [
    drawStroke('M0 0V-12', '#7a6650', 1.5),
    drawFoliage(random, 0, -34, 4.6, 12, color),
    drawFoliage(random, 0, -20, 6.6, 14, color),
  ],
};

export const HAY_BALE: Species = {
  width: 13,
  height: 9,
  hasShadow: true,
  draw: (_, color) => [
    drawStroke('M-4 -4.4L2 -4.2', darkenColor(color, 0.32), 8.2),
    drawCircle(2, -4.2, 4.2, lightenColor(color, 0.2)),
    drawStroke('M2 -4.2a1 1 0 0 1 1.4 1a2.3 2.3 0 1 1 .6 -2.6', darkenColor(color, 0.3), 0.5),
  ],
};
