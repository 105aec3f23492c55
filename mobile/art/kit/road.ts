import { type Canvas, getNearness, markSurface, paintLayer } from './canvas';
import { darkenColor, lightenColor, sampleColors } from './color';
import {
  findNearestIndex,
  getRibbon,
  interpolateValue,
  movePoints,
  offsetLine,
  type Pair,
  createSequence,
  traceLine,
} from './geometry';
import { createNoise } from './random';
import {
  createGradient,
  drawCircle,
  drawEllipse,
  drawPath,
  drawPolygon,
  drawStroke,
  type Markup,
} from './svg';

export type RoadTexture = 'earth' | 'paving' | 'steps';

export type RoadStyle = {
  /** From the far end to the near end; at least two. */
  colors: string[];
  /** `steps` also serves for the planks of a boardwalk. */
  texture?: RoadTexture;
  /** Width at the horizon and at the bottom edge; at least 9. */
  widths?: Pair;
};

function drawTexture(
  canvas: Canvas,
  texture: RoadTexture,
  getWidth: (point: Pair) => number,
  getColor: (y: number) => string,
): Markup {
  const { random, road } = canvas;
  const getLane = (position: number): Pair[] =>
    offsetLine(road, (point) => getWidth(point) * position);
  if (texture === 'steps') {
    const right = getLane(0.46);
    return getLane(-0.46).map((left, index) =>
      index % 2 === 0
        ? drawStroke(
            traceLine([left, right[index]]),
            darkenColor(getColor(left[1]), 0.35),
            1.2,
            0.6,
          )
        : '',
    );
  }
  const isPaved = texture === 'paving';
  return [-0.28, 0, 0.28].flatMap(getLane).map(([x, y]) => {
    if (!random.chance(isPaved ? 0.55 : 0.13)) return '';
    const radius = isPaved ? random.between(1.4, 2.3) : random.between(0.6, 1.5);
    const color = random.chance(0.65)
      ? darkenColor(getColor(y), 0.2)
      : lightenColor(getColor(y), 0.25);
    return drawEllipse(
      x + random.between(-1, 1),
      y + random.between(-1, 1),
      radius,
      radius * 0.65,
      color,
      0.6,
    );
  });
}

export function paintRoad(
  canvas: Canvas,
  { colors, texture = 'earth', widths = [10, 16] }: RoadStyle,
): void {
  const { road } = canvas;
  const getNoise = createNoise(canvas.random, 45);
  const getWidth = ([x, y]: Pair): number =>
    interpolateValue(...widths, getNearness(canvas, y)) + getNoise(x, y) * 0.7;
  const [start, end] = [road[0], road[road.length - 1]];
  const getColor = (y: number): string => sampleColors(colors, (y - end[1]) / (start[1] - end[1]));
  const outline = getRibbon(road, getWidth);
  paintLayer(canvas, 'road', [
    drawPolygon(
      getRibbon(road, (point) => getWidth(point) + 6),
      colors[0],
      0.16,
    ),
    drawPolygon(movePoints(outline, 0, 1.8), canvas.shadowColor, 0.35),
    drawPolygon(outline, createGradient(colors)),
    [start, end].map((point) => drawCircle(...point, getWidth(point) * 0.56, getColor(point[1]))),
    drawTexture(canvas, texture, getWidth, getColor),
  ]);
}

export type BridgeOptions = {
  from: Pair;
  to: Pair;
  archCount: number;
  height: number;
  color: string;
};

/**
 * Paints a stone bridge under the stretch of road between the points nearest to `from` and `to`,
 * which should run roughly horizontally. Call it after the water and after `paintRoad`.
 */
export function paintBridge(
  canvas: Canvas,
  { from, to, archCount, height, color }: BridgeOptions,
): void {
  const indexes = [from, to].map((point) => findNearestIndex(canvas.road, point));
  const deck = canvas.road
    .slice(Math.min(...indexes), Math.max(...indexes) + 1)
    .sort(([firstX], [secondX]) => firstX - secondX);
  const nearEdge = movePoints(deck, 0, 8);
  const piers = createSequence(
    archCount + 1,
    (_, ratio) => nearEdge[Math.round(ratio * (deck.length - 1))],
  );
  const arches = createSequence(archCount, (index) => {
    const [[leftX, leftY], [rightX, rightY]] = [piers[index], piers[index + 1]];
    const crownY = (leftY + rightY) / 2 + 5;
    const springY = Math.min(crownY + (rightX - leftX) * 0.4, Math.min(leftY, rightY) + height);
    return `L${rightX - 3} ${rightY + height}V${springY}Q${rightX - 3} ${crownY} ${(leftX + rightX) / 2} ${crownY}Q${leftX + 3} ${crownY} ${leftX + 3} ${springY}V${leftY + height}`;
  })
    .reverse()
    .join('');
  const face = `${traceLine(nearEdge)}v${height}${arches}h-3Z`;
  const footprint = [...nearEdge, ...movePoints(nearEdge, 0, height + 8).reverse()];
  const drawParapet = (offsetY: number): Markup => [
    drawStroke(traceLine(movePoints(deck, 0, offsetY + 1.2)), darkenColor(color, 0.35), 2.6),
    drawStroke(traceLine(movePoints(deck, 0, offsetY)), lightenColor(color, 0.2), 2.2),
  ];
  markSurface(canvas, 'blocked', footprint);
  canvas.protectedFrames.push(...piers.map(([x, y]) => ({ x: x - 12, y, width: 24, height })));
  paintLayer(canvas, 'ground', [
    drawPolygon(
      footprint,
      createGradient([
        [0.4, canvas.shadowColor, 0.55],
        [1, canvas.shadowColor, 0.1],
      ]),
    ),
    piers.map(([x, y]) => drawEllipse(x, y + height, 6.5, 1.8, '#ffffff', 0.4)),
    drawPath(face, createGradient([color, darkenColor(color, 0.22)])),
    piers.map(([x, y]) =>
      drawPath(
        `M${x - 2} ${y + height}V${y + 9}l2 -3l2 3V${y + height}Z`,
        lightenColor(color, 0.15),
      ),
    ),
    drawStroke(traceLine(deck), color, 17),
  ]);
  paintLayer(canvas, 'road', [drawParapet(-8), drawParapet(8)]);
}
