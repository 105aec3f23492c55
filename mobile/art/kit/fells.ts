import { type Canvas, getLightSign, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, mixColors } from './color';
import {
  getBounds,
  interpolateValue,
  type Pair,
  parsePoints,
  createSequence,
  traceLine,
  tracePolygon,
} from './geometry';
import type { Random } from './random';
import { createGradient, drawClipped, drawPolygon, drawStroke, type Markup } from './svg';

export type FellColors = [summit: string, slope: string, foot: string];

/** Returns `line` with each segment split twice at a displaced midpoint. */
function roughenLine(random: Random, line: Pair[], passCount = 2): Pair[] {
  if (passCount === 0) return line;
  const split = line.flatMap(([x, y], index): Pair[] => {
    if (index === line.length - 1) return [[x, y]];
    const [nextX, nextY] = line[index + 1];
    const reach = Math.hypot(nextX - x, nextY - y) * 0.07;
    return [
      [x, y],
      [
        (x + nextX) / 2 + random.between(-reach, reach),
        (y + nextY) / 2 + random.between(-reach, reach),
      ],
    ];
  });
  return roughenLine(random, split, passCount - 1);
}

/** Returns a spur that zigzags down from `top` to `baseY`, moving `slant` sideways per unit. */
function sampleSpur(random: Random, [x, y]: Pair, baseY: number, slant: number): Pair[] {
  const height = baseY - y;
  return roughenLine(
    random,
    createSequence(6, (index, ratio) => [
      x +
        slant * height * ratio ** 1.3 +
        (index % 2 === 0 ? 1 : -1) * random.between(0.02, 0.08) * height * Math.min(index, 1),
      y + height * ratio,
    ]),
    1,
  );
}

function createFadingFill(color: string): string {
  return createGradient([
    [0, color],
    [0.55, color, 0.75],
    [1, color, 0],
  ]);
}

/**
 * Paints a mountain of any profile, with spurs and gullies, that merges into the ground at its foot.
 * `crest` is written as for `parsePoints`, from its left foot to its right foot.
 */
export function paintFell(
  canvas: Canvas,
  crest: string,
  colors: FellColors,
  snowColor?: string,
): void {
  const { random, shadowColor } = canvas;
  const sign = getLightSign(canvas);
  const corners = parsePoints(crest);
  const ridge = roughenLine(random, corners);
  const { x, y, width, height } = getBounds(corners);
  const baseY = y + height + 24;
  const summit = corners.reduce((highest, point) => (point[1] < highest[1] ? point : highest));
  const outline: Pair[] = [...ridge, [x + width + 30, baseY], [x - 30, baseY]];
  const getSlant = (pointX: number): number => ((pointX - summit[0]) / width) * 2.2;
  const shadedX = sign > 0 ? x - 30 : x + width + 30;
  const lightColor = mixColors(lightenColor(colors[1], 0.6), canvas.hazeColor, 0.2);

  const gullies = ridge
    .filter((_, index) => index % 3 === 1)
    .map(([topX, topY]): Markup => {
      const top: Pair = [topX, topY + random.between(0, 10)];
      const endY = interpolateValue(top[1], baseY, random.between(0.6, 1));
      const spur = sampleSpur(random, top, endY, getSlant(topX));
      const drawFace = (side: number, color: string, opacity: number): Markup =>
        drawPolygon(
          [...spur, ...sampleSpur(random, top, endY, getSlant(topX) + side * 0.3).reverse()],
          createFadingFill(color),
          opacity,
        );
      return [drawFace(-sign, shadowColor, 0.26), drawFace(sign, lightColor, 0.36)];
    });
  const snowPatches = snowColor
    ? ridge
        .filter(([, topY]) => topY < y + height * 0.2)
        .map((top) => {
          const endY = top[1] + random.between(10, 34);
          const slant = getSlant(top[0]);
          return drawPolygon(
            [
              [top[0] - 6, top[1] - 4],
              ...sampleSpur(random, [top[0] + 4, top[1] - 4], endY, slant),
            ],
            snowColor,
            0.9,
          );
        })
    : '';
  markSurface(
    canvas,
    'blocked',
    ridge.map(([pointX, pointY]) => [pointX, Math.min(pointY, y + height * 0.88)]),
  );
  paintLayer(canvas, 'ground', [
    drawPolygon(
      outline,
      createGradient([
        [0, colors[0]],
        [0.42, colors[1]],
        [0.78, colors[2]],
        [1, colors[2], 0],
      ]),
    ),
    drawClipped(tracePolygon(outline), [
      gullies,
      snowPatches,
      drawPolygon(
        [...sampleSpur(random, summit, baseY, -sign * 0.12), [shadedX, baseY], [shadedX, y]],
        createFadingFill(darkenColor(shadowColor, 0.1)),
        0.42,
      ),
      drawStroke(
        traceLine(
          ridge.filter(
            ([pointX, pointY]) => (pointX - summit[0]) * sign >= 0 && pointY < y + height * 0.7,
          ),
        ),
        lightColor,
        2,
        0.6,
      ),
    ]),
  ]);
}
