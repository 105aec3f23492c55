import { BigNumber } from 'bignumber.js';

import type { Journey, Sight, Stage } from './journey';
import type { RunOptions } from './run';

const HERO_LENGTH_FACTOR = 1.5;

/** A stage with its length scaled for the run's mode and its distances from the route's start. */
export type RouteStage = Stage & { index: number; startM: number; endM: number };
export type RouteSight = Sight & { stageIndex: number; distanceM: number };

/** The stages and sights that one combination of journey, mode and extension walks through. */
export type Route = {
  journey: Journey;
  stages: RouteStage[];
  sights: RouteSight[];
  totalM: number;
};

type RouteOptions = Pick<RunOptions, 'mode' | 'extended'>;

function buildRoute(journey: Journey, { mode, extended }: RouteOptions): Route {
  const factor = new BigNumber(mode === 'hero' ? HERO_LENGTH_FACTOR : 1);
  const sourceStages = extended ? [...journey.stages, ...journey.extendedStages] : journey.stages;
  const stages: RouteStage[] = [];
  const sights: RouteSight[] = [];
  let start = new BigNumber(0);

  for (const [index, stage] of sourceStages.entries()) {
    const length = factor.times(stage.lengthM);
    const end = start.plus(length);
    stages.push({
      ...stage,
      index,
      lengthM: length.toNumber(),
      startM: start.toNumber(),
      endM: end.toNumber(),
    });
    for (const sight of stage.sights) {
      const distanceM = start.plus(factor.times(sight.offsetM)).toNumber();
      sights.push({ ...sight, stageIndex: index, distanceM });
    }
    start = end;
  }
  return { journey, stages, sights, totalM: start.toNumber() };
}

const routeCache = new WeakMap<Journey, Record<string, Route>>();

/** Returns the same `Route` object for the same journey, mode and extension. */
export function getRoute(journey: Journey, options: RouteOptions): Route {
  const routes = routeCache.get(journey) ?? {};
  routeCache.set(journey, routes);
  return (routes[`${options.mode}:${options.extended}`] ??= buildRoute(journey, options));
}

export function getBaseRoute(journey: Journey): Route {
  return getRoute(journey, { mode: 'normal', extended: false });
}
