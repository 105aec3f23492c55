import { darkenColor, lightenColor } from './color';
import { interpolateValue, createSequence } from './geometry';
import { createRandom } from './random';
import {
  createGradient,
  drawAt,
  drawClipped,
  drawPath,
  drawRect,
  drawStroke,
  type Markup,
} from './svg';

/** Every building stands with the centre of its front wall's base on the origin. */
export type BuildingStyle = {
  wall: string;
  roof: string;
  /** Pass it through `toEmissive` for lit windows. */
  window: string;
  hasMasonry?: boolean;
};

/** Returns path data for a round-headed opening whose sill is centred on (`x`, `y`). */
function traceArch(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x - radius} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${y}Z`;
}

export function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  frameColor?: string,
): Markup {
  const outline = traceArch(x, y, width, height);
  return [
    frameColor ? drawStroke(outline, frameColor, Math.max(width * 0.32, 1.4)) : '',
    drawPath(outline, fill),
  ];
}

/** Returns `count` arches side by side, centred on (`x`, `y`) and `span` units wide in all. */
export function drawArcade(
  x: number,
  y: number,
  span: number,
  count: number,
  height: number,
  fill: string,
  frameColor?: string,
): Markup {
  const bay = span / count;
  return createSequence(count, (index) =>
    drawArch(x - span / 2 + bay * (index + 0.5), y, bay * 0.56, height, fill, frameColor),
  );
}

/** Returns scattered stones in courses, over a wall centred on the origin. */
export function drawMasonry(width: number, height: number, color: string): Markup {
  const random = createRandom(`${width}x${height}`);
  return createSequence((width * height) / 34, (index) => {
    const y = -3 * Math.floor(random.between(1, height / 3));
    const tone = index % 3 === 0 ? lightenColor(color, 0.2) : darkenColor(color, 0.2);
    return drawRect(
      random.between(-width / 2, width / 2 - 4.5),
      y,
      random.between(2.5, 4.5),
      2,
      tone,
      0.55,
    );
  });
}

/** Returns a lit front wall, with a shaded side wall of `depth` to its left. */
export function drawBlock(
  width: number,
  height: number,
  depth: number,
  style: BuildingStyle,
): Markup {
  return [
    drawRect(-width / 2 - depth, -height, depth + 0.3, height, darkenColor(style.wall, 0.34)),
    drawRect(
      -width / 2,
      -height,
      width,
      height,
      createGradient([lightenColor(style.wall, 0.08), darkenColor(style.wall, 0.08)]),
    ),
    style.hasMasonry ? drawMasonry(width, height, style.wall) : '',
  ];
}

/** Returns a projecting ledge, centred on (`x`, `y`), with its shadow. */
export function drawCornice(x: number, y: number, width: number, color: string): Markup {
  return [
    drawRect(x - width / 2 + 1, y, width - 2, 1.6, darkenColor(color, 0.45), 0.6),
    drawRect(x - width / 2, y - 1.6, width, 1.8, lightenColor(color, 0.2)),
  ];
}

export function drawBattlements(width: number, color: string): Markup {
  return createSequence(Math.max(width / 6, 2), (_, ratio) =>
    drawRect(interpolateValue(-width / 2, width / 2 - 3.4, ratio), -3.6, 3.4, 4, color),
  );
}

export function drawCross(x: number, y: number, height: number, color: string): Markup {
  return drawStroke(
    `M${x} ${y}v${-height}m${-height * 0.26} ${height * 0.3}h${height * 0.52}`,
    color,
    Math.max(height * 0.13, 0.9),
  );
}

function drawRoofSlope(
  outline: string,
  left: number,
  right: number,
  eaveY: number,
  rise: number,
  color: string,
): Markup {
  const courses = createSequence(
    rise / 2.6,
    (index) => `M${left} ${eaveY - index * 2.6 - 1}H${right}`,
  );
  return [
    drawPath(outline, createGradient([lightenColor(color, 0.14), color])),
    drawClipped(outline, drawStroke(courses.join(''), darkenColor(color, 0.3), 0.5, 0.55)),
  ];
}

/** Returns a house seen from its long side, with a shaded gable end to the left. */
export function drawHouse(width: number, height: number, style: BuildingStyle): Markup {
  const half = width / 2;
  const depth = Math.min(width * 0.45, 15);
  const rise = depth * 0.68;
  const ridgeX = -half - depth / 2;
  const bayCount = Math.max(Math.round(width / 9), 2);
  const openings = createSequence(Math.max(Math.floor(height / 9.5), 1), (storey) =>
    createSequence(bayCount, (bay) => {
      const x = -half + (width / bayCount) * (bay + 0.5);
      if (storey === 0 && bay === Math.floor((bayCount - 1) / 2))
        return drawArch(x, 0, 4.2, 8, darkenColor(style.roof, 0.5));
      const y = -8.4 - storey * 9;
      return [
        drawRect(x - 2.2, y - 0.6, 4.4, 5.4, lightenColor(style.wall, 0.25)),
        drawRect(x - 1.6, y, 3.2, 4, style.window),
      ];
    }),
  );
  const slope = `M${ridgeX} ${-height - rise}H${half - depth / 2 + 1}L${half + 2} ${-height + 0.6}H${-half - 0.5}Z`;
  return [
    drawPath(
      `M${-half - depth} ${-height + 0.3}L${ridgeX} ${-height - rise}L${-half} ${-height + 0.3}Z`,
      darkenColor(style.wall, 0.34),
    ),
    drawBlock(width, height, depth, style),
    drawRect(ridgeX - 1.3, -height, 2.6, 3.6, style.window),
    drawRect(-half, -height, width, 2.2, darkenColor(style.wall, 0.5), 0.45),
    openings,
    drawRoofSlope(slope, ridgeX, half + 2, -height, rise, style.roof),
    drawStroke(
      `M${-half - depth - 1} ${-height + 0.8}L${ridgeX} ${-height - rise + 0.4}`,
      darkenColor(style.roof, 0.3),
      1.4,
    ),
    drawAt(half * 0.3, -height - rise + 3, [
      drawBlock(2.4, 6.5, 1.2, { ...style, hasMasonry: false }),
      drawRect(-3, -7.4, 4.8, 1.2, darkenColor(style.roof)),
    ]),
  ];
}

/** Returns a hall seen from its blank gable end, with a shaded nave of `depth` to the left. */
export function drawGabledHall(
  width: number,
  height: number,
  depth: number,
  style: BuildingStyle,
): Markup {
  const half = width / 2;
  const rise = width * 0.38;
  const slope = `M0 ${-height - rise}H${-depth}L${-half - depth - 2} ${-height + 1}H${-half}Z`;
  return [
    drawBlock(width, height, depth, style),
    drawArcade(
      -half - depth / 2,
      -height * 0.35,
      depth * 0.8,
      Math.max(Math.round(depth / 9), 1),
      height * 0.36,
      style.window,
    ),
    drawRoofSlope(slope, -half - depth - 2, 0, -height, rise, darkenColor(style.roof, 0.1)),
    drawPath(
      `M${-half} ${-height + 0.4}L0 ${-height - rise}L${half} ${-height + 0.4}Z`,
      lightenColor(style.wall, 0.08),
    ),
    drawStroke(
      `M${-half - 1} ${-height + 0.6}L0 ${-height - rise}L${half + 1} ${-height + 0.6}`,
      style.roof,
      1.8,
    ),
  ];
}

export type RoofShape = 'pyramid' | 'spire' | 'dome';

/** Returns a roof, lit on its right half, whose eaves are centred on the origin. */
export function drawRoof(shape: RoofShape, width: number, height: number, color: string): Markup {
  const traceHalf = (half: number): string =>
    ({
      pyramid: `M${half} 0L0 ${-height}`,
      spire: `M${half} 0Q${half * 0.25} ${-height * 0.35} 0 ${-height}`,
      dome: `M${half} 0C${half} ${-height * 0.7} ${half * 0.3} ${-height * 0.85} 0 ${-height}`,
    })[shape];
  return [
    drawPath(`${traceHalf(-width / 2)}V0Z`, darkenColor(color, 0.3)),
    drawPath(`${traceHalf(width / 2)}L${-width * 0.16} 0Z`, color),
  ];
}

/** Returns a square tower with belfry openings, `width` wide with its shaded side included. */
export function drawTower(
  width: number,
  height: number,
  top: RoofShape | 'battlements',
  style: BuildingStyle,
): Markup {
  const depth = width * 0.3;
  const roofHeight = width * (top === 'spire' ? 1.6 : 0.7);
  return [
    drawAt(depth / 2, 0, [
      drawBlock(width - depth, height, depth, style),
      drawArcade(0, -height + 12, (width - depth) * 0.85, width > 16 ? 2 : 1, 7.5, style.window),
      height > 34 ? drawArch(0, -height * 0.35, 2.4, 6, style.window) : '',
    ]),
    drawCornice(0, -height + 15, width + 1.5, style.wall),
    drawAt(
      0,
      -height,
      top === 'battlements'
        ? drawBattlements(width + 2, style.wall)
        : drawRoof(top, width + 4, roofHeight, style.roof),
    ),
    drawCornice(0, -height + 1.4, width + 3, style.wall),
  ];
}

/** Returns a cylinder that tapers to `topWidth`: a round tower, a lighthouse or a windmill. */
export function drawCylinder(
  width: number,
  topWidth: number,
  height: number,
  color: string,
): Markup {
  const shading = createGradient(
    [
      [0, darkenColor(color, 0.42)],
      [0.35, darkenColor(color, 0.2)],
      [0.7, lightenColor(color, 0.12)],
      [1, color],
    ],
    'right',
  );
  return drawPath(
    `M${-width / 2} 0Q0 ${width * 0.14} ${width / 2} 0L${topWidth / 2} ${-height}H${-topWidth / 2}Z`,
    shading,
  );
}

/** Returns houses given as `[x, y, width, height]`, from back to front, cycling through `styles`. */
export function drawHouses(houses: number[][], styles: BuildingStyle[]): Markup {
  return houses.map(([x, y, width, height], index) =>
    drawAt(x, y, drawHouse(width, height, styles[index % styles.length])),
  );
}
