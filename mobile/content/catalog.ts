import type { Coin, Journey } from '@/domain/journey';
import { getBaseRoute, getRoute, type Route } from '@/domain/route';
import type { RunOptions } from '@/domain/run';

import * as journeyExports from './journeys';

const journeysById = new Map<string, Journey>(
  Object.values(journeyExports).map((journey) => [journey.id, journey]),
);

export const JOURNEYS: Journey[] = [...journeysById.values()];

const coinsById = new Map<string, Coin>(
  JOURNEYS.flatMap(({ coins }) => coins).map((coin) => [coin.id, coin]),
);

/** Returns undefined for an id that only a later release knows, which sync can deliver. */
export function findJourney(journeyId: string): Journey | undefined {
  return journeysById.get(journeyId);
}

export function getJourney(journeyId: string): Journey {
  const journey = findJourney(journeyId);
  if (!journey) {
    throw new Error(`Unknown journeyId ${journeyId}`);
  }
  return journey;
}

export function findCoin(coinId: string): Coin | undefined {
  return coinsById.get(coinId);
}

export function getCoin(coinId: string): Coin {
  const coin = findCoin(coinId);
  if (!coin) {
    throw new Error(`Unknown coinId ${coinId}`);
  }
  return coin;
}

export function getRunRoute(run: RunOptions): Route {
  return getRoute(getJourney(run.journeyId), run);
}

/** Returns the journeys in Library order: free ones first, then the shortest first. */
export function getLibraryJourneys(): Journey[] {
  return [...JOURNEYS].sort(
    (left, right) =>
      Number(right.tier === 'free') - Number(left.tier === 'free') ||
      getBaseRoute(left).totalM - getBaseRoute(right).totalM,
  );
}
