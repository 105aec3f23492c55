import type { LocalizedText } from './journey';
import type { Route, RouteSight, RouteStage } from './route';

export type Progress = {
  /** The first stage that ends beyond `progressM`, or the last stage once the route is complete. */
  stage: RouteStage;
  completedStageCount: number;
  stageDoneM: number;
  stageRemainingM: number;
  /** Of the whole route, rounded down. */
  percent: number;
  isComplete: boolean;
  /** Position along `pathSvg`, as a fraction of its length. */
  pathFraction: number;
};

export function getProgress(route: Route, progressM: number): Progress {
  const currentStage = route.stages.find(({ endM }) => endM > progressM);
  const stage = currentStage ?? route.stages[route.stages.length - 1];
  const isComplete = currentStage === undefined;
  const stageDoneM = Math.min(progressM - stage.startM, stage.lengthM);
  const stagePathLength = stage.pathEnd - stage.pathStart;
  return {
    stage,
    completedStageCount: isComplete ? route.stages.length : stage.index,
    stageDoneM,
    stageRemainingM: stage.lengthM - stageDoneM,
    percent: isComplete ? 100 : Math.min(Math.floor((progressM * 100) / route.totalM), 99),
    isComplete,
    pathFraction: stage.pathStart + (stagePathLength * stageDoneM) / stage.lengthM,
  };
}

/** Returns the sights after `fromM`, up to and including `toM`. */
export function getSightsBetween(route: Route, fromM: number, toM: number): RouteSight[] {
  return route.sights.filter(({ distanceM }) => distanceM > fromM && distanceM <= toM);
}

/** Returns the stages that end after `fromM`, up to and including `toM`. */
export function getStagesBetween(route: Route, fromM: number, toM: number): RouteStage[] {
  return route.stages.filter(({ endM }) => endM > fromM && endM <= toM);
}

export type Waypoint = { kind: 'sight' | 'milestone'; name: LocalizedText; remainingM: number };

/** Returns the next sight or milestone, whichever is nearer, or null once the route is complete. */
export function getNextWaypoint(route: Route, progressM: number): Waypoint | null {
  const { stage, stageRemainingM, isComplete } = getProgress(route, progressM);
  if (isComplete) {
    return null;
  }
  const [sight] = getSightsBetween(route, progressM, stage.endM);
  return sight
    ? { kind: 'sight', name: sight.name, remainingM: sight.distanceM - progressM }
    : { kind: 'milestone', name: stage.name, remainingM: stageRemainingM };
}

export type StageStatus = 'reached' | 'current' | 'ahead';

export function getStageStatus(stage: RouteStage, progressM: number): StageStatus {
  if (progressM >= stage.endM) {
    return 'reached';
  }
  return progressM >= stage.startM ? 'current' : 'ahead';
}
