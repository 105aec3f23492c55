import { darkenColor, lightenColor } from './color';
import { interpolateValue, type Pair, createSequence } from './geometry';
import type { Random } from './random';
import type { Species } from './scatter';
import { drawAt, drawEllipse, drawPath, drawStroke, type Markup } from './svg';

const BARK_COLOR = '#54402f';

function traceScallops(
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): string {
  const count = Math.round(Math.min(6 + radiusX * 0.45, 18));
  const phase = random.between(0, 1);
  const points = createSequence(count, (index): Pair => {
    const angle = ((index + phase + random.between(-0.2, 0.2)) / count) * 2 * Math.PI;
    const reach = random.between(0.82, 1);
    return [x + Math.cos(angle) * radiusX * reach, y + Math.sin(angle) * radiusY * reach];
  });
  const arcs = points.map(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % count];
    const radius = (Math.hypot(endX - startX, endY - startY) * 0.6).toFixed(2);
    return `A${radius} ${radius} 0 0 1 ${endX.toFixed(2)} ${endY.toFixed(2)}`;
  });
  return `M${points[0].join(' ')}${arcs.join('')}Z`;
}

/** Returns a mass of leaves in three tones, centred on (`x`, `y`). */
export function drawFoliage(
  random: Random,
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  color: string,
): Markup {
  return [
    drawPath(traceScallops(random, x, y, radiusX, radiusY), darkenColor(color, 0.3)),
    drawPath(
      traceScallops(random, x + radiusX * 0.15, y - radiusY * 0.2, radiusX * 0.8, radiusY * 0.76),
      color,
    ),
    drawPath(
      traceScallops(random, x + radiusX * 0.34, y - radiusY * 0.44, radiusX * 0.46, radiusY * 0.4),
      lightenColor(color, 0.24),
    ),
  ];
}

function drawTrunk(height: number, width: number, color = BARK_COLOR): Markup {
  return drawPath(
    `M${-width} 1Q${-width * 0.35} -2 ${-width * 0.35} ${-height}H${width * 0.35}Q${width * 0.35} -2 ${width} 1Z`,
    color,
  );
}

/** Returns a conifer of `tierCount` drooping tiers, each capped with `snowColor` if given. */
export function drawConifer(
  random: Random,
  width: number,
  height: number,
  tierCount: number,
  color: string,
  snowColor?: string,
): Markup {
  const tiers = createSequence(tierCount, (_, ratio) => {
    const half = (width / 2) * interpolateValue(1, 0.36, ratio) * random.between(0.9, 1.1);
    const bottom = -height * interpolateValue(0.1, 0.72, ratio);
    const top = bottom - height * interpolateValue(0.42, 0.28, ratio);
    const traceFlank = (sign: number): string =>
      `M0 ${top}Q${sign * half * 0.35} ${bottom - height * 0.11} ${sign * half} ${bottom}`;
    return [
      drawPath(
        `${traceFlank(-1)}l${half * 0.42} -.4l${half * 0.2} 1.8L${half * 0.3} ${bottom + 1}Z`,
        darkenColor(color, 0.42 - ratio * 0.1),
      ),
      drawPath(
        `${traceFlank(1)}l${-half * 0.4} -.4l${-half * 0.2} 1.8L${-half * 0.05} ${bottom - 1}Z`,
        lightenColor(color, 0.04 + ratio * 0.22),
      ),
      snowColor
        ? drawPath(
            `${traceFlank(1)}Q${half * 0.2} ${bottom - 1} 0 ${bottom - 3.5}L${-half * 0.7} ${bottom - 2.5}Z`,
            snowColor,
          )
        : '',
    ];
  });
  return drawAt(0, 0, [drawTrunk(height * 0.2, 2, darkenColor(BARK_COLOR, 0.3)), tiers], {
    rotation: random.between(-2, 2),
  });
}

function defineTree(width: number, height: number, draw: Species['draw']): Species {
  return { width, height, hasShadow: true, draw };
}

/** A broad crown: oak, chestnut, beech or, in pink, cherry. */
export const OAK = defineTree(32, 34, (random, color) => [
  drawTrunk(16, 3),
  drawStroke('M0 -7L-6 -14M0 -8L6 -14', BARK_COLOR, 1.3),
  drawFoliage(random, random.between(-2, 2), -24, 11, 9.5, color),
  drawFoliage(random, -8, random.between(-18, -15), 8, 6.5, darkenColor(color, 0.08)),
  drawFoliage(random, 7.5, random.between(-18, -14), 8.5, 7, color),
]);

/** A small round crown: an orchard tree, an olive or a holm oak. */
export const ROUND_TREE = defineTree(20, 25, (random, color) => [
  drawTrunk(10, 2),
  drawFoliage(random, 0, -15, 9.5, 9, color),
]);

export const FIR = defineTree(22, 44, (random, color) => drawConifer(random, 23, 44, 5, color));

export const SNOWY_FIR = defineTree(22, 44, (random, color) =>
  drawConifer(random, 23, 44, 4, color, '#f4f7ff'),
);

export const CYPRESS = defineTree(10, 40, (_, color) => [
  drawPath('M0 -41C5 -28 7 -8 2.5 0H-2.5C-7 -8 -5 -28 0 -41Z', darkenColor(color, 0.3)),
  drawPath('M0 -41C5 -28 7 -8 2.5 0L0 -5L1.5 -9L-1 -14L1 -19L-1 -25Z', lightenColor(color, 0.08)),
]);

export const UMBRELLA_PINE = defineTree(34, 36, (random, color) => {
  const lean = random.between(-5, 5);
  return [
    drawStroke(
      `M0 0Q${-lean * 0.3} -13 ${lean} -27M${lean * 0.3} -17l${lean - 8} -9M${lean * 0.3} -17l${lean + 8} -9`,
      '#6b4636',
      1.8,
    ),
    drawFoliage(random, lean - 6, -28, 11, 4.5, darkenColor(color, 0.1)),
    drawFoliage(random, lean + 4, -30, 13, 5.5, color),
  ];
});

export const BIRCH = defineTree(18, 38, (random, color) => [
  drawFoliage(random, 0, -26, 8, 12, color),
  drawStroke('M0 0Q1 -12 0 -25M.4 -14l4 -6', '#efe9dc', 1.6),
  drawStroke('M-.4 -4h1M0 -9h1M0 -15h.8', '#4a443f', 0.7),
  drawFoliage(random, -4, -20, 5, 5, color),
]);

export const EUCALYPTUS = defineTree(22, 58, (random, color) => [
  drawStroke('M0 0Q-1.5 -24 .5 -50M-.5 -24l-5 -10M-.3 -30l6 -9', '#dccbb0', 1.7),
  [
    [-5, -35],
    [6, -40],
    [-3, -45],
    [2, -52],
  ].map(([x, y]) => drawFoliage(random, x + random.between(-1.5, 1.5), y, 6, 6, color)),
]);

export const BUSH = defineTree(18, 11, (random, color) => [
  drawFoliage(random, -3, -5, 6.5, 5, color),
  drawFoliage(random, 4, -3.5, 5.5, 4, color),
]);

/** Returns a low shrub in flower, such as gorse, heather or hydrangea. Its colour is the blossom's. */
export function createFloweringShrub(leafColor: string): Species {
  return defineTree(16, 10, (random, color) => [
    drawFoliage(random, 0, -4, 8, 4.5, leafColor),
    createSequence(9, (index) =>
      drawEllipse(
        random.between(-6, 6.5),
        random.between(-8, -3),
        1.7,
        1.4,
        index % 3 === 0 ? lightenColor(color) : color,
      ),
    ),
  ]);
}
