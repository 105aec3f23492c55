import { type Canvas, getScale, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import {
  getBounds,
  getRibbon,
  interpolateValue,
  movePoints,
  type Pair,
  createSequence,
  smoothPoints,
  tracePolygon,
} from './geometry';
import { createNoise, type Random } from './random';
import {
  createGradient,
  drawCircle,
  drawClipped,
  drawPath,
  drawSoftEllipse,
  drawStroke,
  type Markup,
} from './svg';

export type WaterStyle = {
  /** From the far edge to the near edge. */
  colors: string[];
  foamColor: string;
  /** Sand or mud around the water. Without it there is no shore, as on the open sea. */
  bankColor?: string;
  bankWidth?: number;
};

function drawRipple(x: number, y: number, width: number, color: string, opacity: number): string {
  return drawPath(
    `M${x - width / 2} ${y}q${width / 2} -1.7 ${width} 0q${-width / 2} .9 ${-width} 0Z`,
    color,
    opacity,
  );
}

/** Paints water inside `outline`. Round a lake's outline with `smoothPoints(points, true)`. */
export function paintWater(canvas: Canvas, outline: Pair[], style: WaterStyle): void {
  const { colors, foamColor, bankColor, bankWidth = 4 } = style;
  const { random } = canvas;
  const pathData = tracePolygon(outline);
  const bounds = getBounds(outline);
  const ripples = createSequence((bounds.width * bounds.height) / 330, (index) => {
    const y = bounds.y + random.between(0, bounds.height);
    const color = index % 3 === 0 ? darkenColor(colors[colors.length - 1], 0.2) : foamColor;
    const width = random.between(7, 28) * getScale(canvas, y);
    return drawRipple(
      bounds.x + random.between(0, bounds.width),
      y,
      width,
      color,
      random.between(0.12, 0.5),
    );
  });
  const shallowColor = mixColors(lightenColor(colors[0], 0.2), foamColor, 0.25);
  const shore = bankColor
    ? [
        [24, 13].map((width) => drawStroke(pathData, shallowColor, width, 0.22)),
        drawStroke(tracePolygon(movePoints(outline, 0, 1.5)), foamColor, 1.2, 0.7, '34 7 12 5'),
      ]
    : '';
  markSurface(canvas, 'water', outline);
  paintLayer(canvas, 'ground', [
    bankColor
      ? [
          drawStroke(pathData, canvas.shadowColor, bankWidth * 2 + 5, 0.12),
          drawStroke(pathData, bankColor, bankWidth * 2),
        ]
      : '',
    drawPath(pathData, colors.length > 1 ? createGradient(colors) : colors[0]),
    drawClipped(pathData, [shore, ripples]),
  ]);
}

/** Paints a river along `course`, whose width runs from `widths[0]` to `widths[1]`. */
export function paintRiver(canvas: Canvas, course: Pair[], widths: Pair, style: WaterStyle): void {
  const getNoise = createNoise(canvas.random, 110);
  const outline = getRibbon(
    smoothPoints(course),
    ([x, y], ratio) => interpolateValue(...widths, ratio) * (1 + getNoise(x, y) * 0.16),
  );
  paintWater(canvas, outline, style);
}

/** Paints the reflection of a light on water, from (`x`, `y`) down for `length` units. */
export function paintGlitter(
  canvas: Canvas,
  x: number,
  y: number,
  length: number,
  color: string,
  width = 60,
): void {
  const { random } = canvas;
  const glints = createSequence(length / 2, (_, ratio) =>
    drawRipple(
      x + random.between(-0.5, 0.5) * width * (0.3 + ratio),
      y + 2 + ratio ** 1.4 * length,
      random.between(0.15, 0.6) * width * (1 - ratio * 0.5),
      color,
      0.95 - ratio * 0.7,
    ),
  );
  paintLayer(canvas, 'ground', [
    drawSoftEllipse(x, y + length * 0.35, width, length * 0.42, color, 0.4),
    glints,
  ]);
}

/** Returns a waterfall that lands on the origin. */
export function drawWaterfall(
  random: Random,
  width: number,
  height: number,
  color: string,
  foamColor = '#ffffff',
): Markup {
  const half = width / 2;
  const sheet = `M${-half * 0.8} ${-height}H${half * 0.8}Q${half} ${-height * 0.8} ${half * 1.1} 0H${-half * 1.1}Q${-half} ${-height * 0.8} ${-half * 0.8} ${-height}Z`;
  return [
    drawPath(sheet, createGradient([color, mixColors(color, foamColor, 0.75)])),
    createSequence(width * 0.9, () =>
      drawStroke(
        `M${random.between(-0.75, 0.75) * half} ${-height * random.between(0.4, 0.98)}v${height * random.between(0.15, 0.4)}`,
        foamColor,
        random.between(0.5, 1.3),
        0.7,
      ),
    ),
    drawSoftEllipse(0, -3, width * 1.4, width * 0.6, foamColor, 0.6),
    createSequence(9, (_, ratio) =>
      drawCircle(
        (ratio - 0.5) * width * 1.35,
        random.between(-2, 1),
        random.between(0.09, 0.18) * width,
        foamColor,
        0.9,
      ),
    ),
  ];
}

/** Returns a rowing boat 26 units long, with a sail when `sailColor` is given. */
export function drawBoat(hullColor: string, sailColor?: string): Markup {
  return [
    drawStroke('M-16 1.6H6M-4 4H13', '#ffffff', 0.8, 0.5),
    sailColor
      ? [
          drawPath('M1 -28Q11 -17 12 -7H1Z', sailColor),
          drawPath('M-1 -24L-10 -7H-1Z', darkenColor(sailColor, 0.15)),
          drawStroke('M0 -29V-4', '#5a4034', 0.9),
        ]
      : '',
    drawPath('M-13 -5Q0 -3 13 -6.5Q11 0 7 1H-9Q-12 -1 -13 -5Z', hullColor),
    drawStroke('M-13 -5Q0 -3 13 -6.5', '#f7efdc', 1.3),
  ];
}
