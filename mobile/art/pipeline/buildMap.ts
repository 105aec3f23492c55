import { svgPathProperties } from 'svg-path-properties';

import type { JourneyMap } from '@/domain/journey';

import type { Pair } from '../kit/geometry';
import type { Route, Waypoint } from '../kit/route';

/** Length of a Bézier handle, as a fraction of its segment's chord. */
const HANDLE_RATIO = 0.38;

function getDirection([fromX, fromY]: Waypoint, [toX, toY]: Waypoint): Pair {
  const length = Math.hypot(toX - fromX, toY - fromY) || 1;
  return [(toX - fromX) / length, (toY - fromY) / length];
}

/** The road is vertical beside a side label, so that the avatar clears the label. */
function getTangent(waypoints: Waypoint[], index: number): Pair {
  const waypoint = waypoints[index];
  const [inX, inY] = getDirection(waypoints[index - 1] ?? waypoint, waypoint);
  const [outX, outY] = getDirection(waypoint, waypoints[index + 1] ?? waypoint);
  const hasSideLabel = waypoint[2] === 'left' || waypoint[2] === 'right';
  return getDirection([0, 0], [hasSideLabel ? 0 : inX + outX, inY + outY]);
}

function traceSegment(waypoints: Waypoint[], endIndex: number): string {
  const [startX, startY] = waypoints[endIndex - 1];
  const [endX, endY] = waypoints[endIndex];
  const handle = Math.hypot(endX - startX, endY - startY) * HANDLE_RATIO;
  const [outX, outY] = getTangent(waypoints, endIndex - 1);
  const [inX, inY] = getTangent(waypoints, endIndex);
  const coordinates = [
    startX + outX * handle,
    startY + outY * handle,
    endX - inX * handle,
    endY - inY * handle,
    endX,
    endY,
  ];
  return `C${coordinates.map(Math.round).join(' ')}`;
}

/** Returns the smooth road through a route's waypoints, with the exact fraction of each milestone. */
export function buildMap({ sceneHeight, waypoints }: Route): JourneyMap {
  const commands = waypoints.map(([x, y], index) =>
    index === 0 ? `M${x} ${y}` : traceSegment(waypoints, index),
  );
  const measureLength = (commandCount: number): number =>
    new svgPathProperties(commands.slice(0, commandCount).join('')).getTotalLength();
  const totalLength = measureLength(commands.length);
  const milestones = waypoints.flatMap((waypoint, index) => {
    if (waypoint.length === 2) return [];
    const [, , labelSide, x, y] = waypoint;
    const pathEnd = Number((measureLength(index + 1) / totalLength).toFixed(5));
    return [{ pathEnd, labelSide, landmark: { x, y } }];
  });
  return { sceneHeight, pathSvg: commands.join(''), milestones };
}
