import type { Journey, Point } from '@/domain/journey';
import { getPathLength, getPathPoint, getPathPose, type PathPose } from '@/domain/pathGeometry';
import type { Progress } from '@/domain/progress';
import type { Route } from '@/domain/route';

/** In scene units. */
const TRAIL_SAMPLE_SPACING = 8;
/** No widget shows more than this many scene units below the avatar. */
export const MAX_DEPTH_BELOW_AVATAR = 130;

/** The part of a journey's scene around the avatar, in scene units. */
export type SceneSnapshot = {
  journeyId: string;
  sceneHeight: number;
  avatar: PathPose;
  /** Where a narrow crop is centred: on the avatar, or on the destination once it is reached. */
  focusX: number;
  /** The walked path, from the avatar backwards. */
  trail: Point[];
  milestones: (Point & { isReached: boolean })[];
};

const pointCache = new WeakMap<Journey, Map<number, Point>>();

/** Measuring a curve is slow without a JIT, and each refresh asks for the same fractions. */
function getCachedPoint(journey: Journey, pathFraction: number): Point {
  const points = pointCache.get(journey) ?? new Map<number, Point>();
  pointCache.set(journey, points);
  const point = points.get(pathFraction) ?? getPathPoint(journey, pathFraction);
  points.set(pathFraction, point);
  return point;
}

function getTrail(journey: Journey, pathFraction: number, avatar: Point): Point[] {
  const fractionStep = TRAIL_SAMPLE_SPACING / getPathLength(journey);
  const trail = [{ x: avatar.x, y: avatar.y }];
  for (let index = Math.ceil(pathFraction / fractionStep) - 1; index >= 0; index -= 1) {
    const point = getCachedPoint(journey, index * fractionStep);
    trail.push(point);
    if (point.y > avatar.y + MAX_DEPTH_BELOW_AVATAR) {
      break;
    }
  }
  return trail;
}

export function buildSceneSnapshot({ journey, stages }: Route, progress: Progress): SceneSnapshot {
  const avatar = getPathPose(journey, progress.pathFraction);
  const nearbyStages = stages.filter(({ index }) => Math.abs(index - progress.stage.index) <= 2);
  return {
    journeyId: journey.id,
    sceneHeight: journey.sceneHeight,
    avatar,
    focusX: progress.isComplete ? progress.stage.landmark.x : avatar.x,
    trail: getTrail(journey, progress.pathFraction, avatar),
    milestones: nearbyStages.map(({ index, pathEnd }) => ({
      ...getCachedPoint(journey, pathEnd),
      isReached: index < progress.completedStageCount,
    })),
  };
}
