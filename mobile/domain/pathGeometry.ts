import { svgPathProperties } from 'svg-path-properties';

import type { Journey, Point } from './journey';

type PathProperties = InstanceType<typeof svgPathProperties>;

const pathCache = new WeakMap<Journey, PathProperties>();

function getPathProperties(journey: Journey): PathProperties {
  const properties = pathCache.get(journey) ?? new svgPathProperties(journey.pathSvg);
  pathCache.set(journey, properties);
  return properties;
}

/** Returns the length of `journey.pathSvg` in scene units. */
export function getPathLength(journey: Journey): number {
  return getPathProperties(journey).getTotalLength();
}

export function getPathPoint(journey: Journey, pathFraction: number): Point {
  return getPathProperties(journey).getPointAtLength(pathFraction * getPathLength(journey));
}

/** A point on the path and the horizontal direction of travel there: 1 is right, -1 is left. */
export type PathPose = Point & { direction: 1 | -1 };

export function getPathPose(journey: Journey, pathFraction: number): PathPose {
  const { x, y, tangentX } = getPathProperties(journey).getPropertiesAtLength(
    pathFraction * getPathLength(journey),
  );
  return { x, y, direction: tangentX < 0 ? -1 : 1 };
}

const SAMPLE_SPACING = 5;
const MAX_SEGMENT_COUNT = 200;

/** Returns evenly spaced poses from `startFraction` to `endFraction`, both included. */
export function samplePathPoses(
  journey: Journey,
  startFraction: number,
  endFraction: number,
): PathPose[] {
  const span = endFraction - startFraction;
  const segmentCount = Math.min(
    Math.ceil((Math.abs(span) * getPathLength(journey)) / SAMPLE_SPACING),
    MAX_SEGMENT_COUNT,
  );
  return Array.from({ length: segmentCount + 1 }, (_, index) =>
    getPathPose(journey, startFraction + (span * index) / Math.max(segmentCount, 1)),
  );
}
