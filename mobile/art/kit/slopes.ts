/** Parts for steep scenes, which are painted in elevation from the farthest slope to the nearest. */
import { type Canvas, getScale, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import {
  getBounds,
  isInsidePolygon,
  movePoints,
  type Pair,
  parsePoints,
  createSequence,
  samplePath,
  smoothPoints,
  traceLine,
} from './geometry';
import { drawMottling } from './land';
import type { Random } from './random';
import { drawCloud } from './sky';
import {
  createGradient,
  drawPolygon,
  drawRect,
  drawSoftEllipse,
  drawStroke,
  type Markup,
} from './svg';
import { drawFoliage } from './trees';

/** Parses rows of comma-separated numbers: `'1,2,3 4,5,6'`. */
export function parseRows(text: string): number[][] {
  return text
    .trim()
    .split(/\s+/)
    .map((row) => row.split(',').map(Number));
}

/** Returns points about `spacing` units apart along a rounded line through `points`. */
export function sampleCurve(points: string, spacing: number): Pair[] {
  return samplePath(traceLine(smoothPoints(parsePoints(points), false, 3)), spacing);
}

/** Returns one jittered point per grid cell inside `outline`, from the top down. */
export function sampleArea(random: Random, outline: Pair[], spacing: number): Pair[] {
  const { x, y, width, height } = getBounds(outline);
  const rowHeight = spacing * 0.62;
  return createSequence(height / rowHeight, (row) =>
    createSequence(width / spacing + 1, (column): Pair => [
      x + (column + random.between(0, 1)) * spacing,
      y + (row + random.between(0, 1)) * rowHeight,
    ]),
  )
    .flat()
    .filter((point) => isInsidePolygon(point, outline))
    .sort(([, firstY], [, secondY]) => firstY - secondY);
}

/** Paints land under `crest` down to `bottomY`, and returns its outline. */
export function paintSlope(
  canvas: Canvas,
  crest: Pair[],
  bottomY: number,
  [topColor, footColor]: string[],
): Pair[] {
  const outline: Pair[] = [...crest, [crest[crest.length - 1][0], bottomY], [crest[0][0], bottomY]];
  markSurface(canvas, 'land', outline);
  paintLayer(canvas, 'ground', [
    drawPolygon(
      outline,
      createGradient([lightenColor(topColor, 0.12), topColor, footColor, footColor]),
    ),
    drawMottling(canvas, outline, mixColors(topColor, footColor, 0.4)),
  ]);
  return outline;
}

/** Paints a tree crown of about `radius` at each of `points`. */
export function paintCanopy(
  canvas: Canvas,
  points: Pair[],
  radius: number,
  getColor: (point: Pair) => string,
): void {
  const { random } = canvas;
  const crowns = points.map(([x, y]) => {
    const size = radius * getScale(canvas, y) * random.between(0.7, 1.25);
    return drawFoliage(random, x, y, size, size * 0.76, getColor([x, y]));
  });
  paintLayer(canvas, 'ground', crowns);
}

/** Returns overlapping billows of cloud, centred on (`x`, `y`), that fade at their base. */
export function drawCloudBank(
  canvas: Canvas,
  [x, y, width]: number[],
  litColor: string,
  shadeColor: string,
): Markup {
  return [
    drawSoftEllipse(x, y + 8, width * 0.95, width * 0.26, shadeColor, 0.95),
    drawCloud(canvas, x - width * 0.16, y, width * 0.8, mixColors(litColor, shadeColor, 0.45), 1),
    drawCloud(canvas, x + width * 0.2, y + width * 0.06, width * 0.72, litColor, 1),
    drawCloud(canvas, x - width * 0.14, y + width * 0.13, width * 0.6, litColor, 0.95),
    drawSoftEllipse(x, y + width * 0.13, width * 0.85, width * 0.11, litColor, 0.85),
  ];
}

/** Paints a masonry wall of `height` under the road. Call it before `paintRoad`. */
export function paintRetainingWall(
  canvas: Canvas,
  width: number,
  height: number,
  color: string,
): void {
  const traceRoad = (offsetY: number): string => traceLine(movePoints(canvas.road, 0, offsetY));
  paintLayer(canvas, 'road', [
    drawStroke(traceRoad(height + 3), canvas.shadowColor, width + 4, 0.22),
    drawStroke(traceRoad(height), darkenColor(color, 0.25), width),
    drawStroke(traceRoad(height * 0.55), color, width),
    drawStroke(traceRoad(height + width * 0.3), lightenColor(color), 1.3, 0.6, '3 4 2 6'),
  ]);
}

/** Returns rows of small windows that fill `width`, centred on `x`, from `topY` down. */
export function drawWindowGrid(
  [x, topY, width]: number[],
  columnCount: number,
  rowCount: number,
  color: string,
): Markup {
  return createSequence(rowCount, (row) =>
    createSequence(columnCount, (column) =>
      drawRect(
        x + width * ((column + 0.5) / columnCount - 0.5) - 1.2,
        topY + row * 8,
        2.4,
        4,
        color,
      ),
    ),
  );
}

/** Returns a handrail on posts along SVG path data. */
export function drawRailing(pathData: string, color: string, height = 6): Markup {
  const posts = samplePath(pathData, 4.5);
  return [
    drawStroke(posts.map(([x, y]) => `M${x} ${y}v${-height}`).join(''), color, 0.6),
    drawStroke(traceLine(movePoints(posts, 0, -height)), color, 1),
  ];
}
