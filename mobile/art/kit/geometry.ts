import { svgPathProperties } from 'svg-path-properties';

import type { Rect } from '@/domain/journey';

export type Pair = [x: number, y: number];

export function interpolateValue(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

/** Returns where `value` lies between `from` (0) and `to` (1), clamped to that range. */
export function getRatio(value: number, from: number, to: number): number {
  return Math.min(Math.max((value - from) / (to - from), 0), 1);
}

/** Returns `count` items. `ratio` runs from 0 for the first to 1 for the last. */
export function createSequence<Item>(
  count: number,
  create: (index: number, ratio: number) => Item,
): Item[] {
  const length = Math.round(count);
  return Array.from({ length }, (_, index) =>
    create(index, length > 1 ? index / (length - 1) : 0.5),
  );
}

/** Parses coordinates written as in SVG's `points` attribute: `'10,20 30,40'`. */
export function parsePoints(text: string): Pair[] {
  return text
    .trim()
    .split(/\s+/)
    .map((pair) => {
      const [x, y] = pair.split(',').map(Number);
      return [x, y];
    });
}

export function movePoints(points: Pair[], offsetX: number, offsetY: number): Pair[] {
  return points.map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** Returns path data for straight segments through `points`. */
export function traceLine(points: Pair[]): string {
  return `M${points.map(([x, y]) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

export function tracePolygon(points: Pair[]): string {
  return `${traceLine(points)}Z`;
}

/** Returns a dense polyline that rounds every corner of `points` (Chaikin subdivision). */
export function smoothPoints(points: Pair[], isClosed = false, passCount = 4): Pair[] {
  if (passCount === 0) return points;
  const cut = (isClosed ? points : points.slice(0, -1)).flatMap(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    return [0.25, 0.75].map((ratio): Pair => [
      interpolateValue(x, nextX, ratio),
      interpolateValue(y, nextY, ratio),
    ]);
  });
  const result = isClosed ? cut : [points[0], ...cut, points[points.length - 1]];
  return smoothPoints(result, isClosed, passCount - 1);
}

/** Returns points about `spacing` units apart along SVG path data, both ends included. */
export function samplePath(pathData: string, spacing: number): Pair[] {
  const path = new svgPathProperties(pathData);
  const length = path.getTotalLength();
  return createSequence(length / spacing + 2, (_, ratio) => {
    const { x, y } = path.getPointAtLength(length * ratio);
    return [x, y];
  });
}

/** Returns `line` moved sideways; a positive distance is to the right of its direction. */
export function offsetLine(
  line: Pair[],
  getDistance: (point: Pair, ratio: number) => number,
): Pair[] {
  return line.map(([x, y], index) => {
    const [previousX, previousY] = line[Math.max(index - 1, 0)];
    const [nextX, nextY] = line[Math.min(index + 1, line.length - 1)];
    const angle = Math.atan2(nextY - previousY, nextX - previousX);
    const distance = getDistance([x, y], index / (line.length - 1));
    return [x - Math.sin(angle) * distance, y + Math.cos(angle) * distance];
  });
}

/** Returns the outline of a band of varying width centred on `line`. */
export function getRibbon(line: Pair[], getWidth: (point: Pair, ratio: number) => number): Pair[] {
  return [
    ...offsetLine(line, (point, ratio) => getWidth(point, ratio) / 2),
    ...offsetLine(line, (point, ratio) => -getWidth(point, ratio) / 2).reverse(),
  ];
}

export function getBounds(points: Pair[]): Rect {
  const xValues = points.map(([x]) => x);
  const yValues = points.map(([, y]) => y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getCorners({ x, y, width, height }: Rect): Pair[] {
  return [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
}

export function isInsidePolygon([x, y]: Pair, polygon: Pair[]): boolean {
  let isInside = false;
  polygon.forEach(([startX, startY], index) => {
    const [endX, endY] = polygon[(index + 1) % polygon.length];
    if (
      startY > y !== endY > y &&
      x < interpolateValue(startX, endX, (y - startY) / (endY - startY))
    ) {
      isInside = !isInside;
    }
  });
  return isInside;
}

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function findNearestIndex(points: Pair[], [targetX, targetY]: Pair): number {
  const distances = points.map(([x, y]) => Math.hypot(x - targetX, y - targetY));
  return distances.indexOf(Math.min(...distances));
}
