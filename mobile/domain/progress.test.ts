import { defineJourney } from '@/content/defineJourney';

import { getNextWaypoint, getProgress } from './progress';
import { getRoute } from './route';

const createText = (value) => ({ en: value, es: value, ca: value });
const createStage = (id, lengthM, sights = []) => ({
  id,
  name: createText(id),
  story: createText(id),
  lengthM,
  sights,
});

const journey = defineJourney({
  overview: { id: 'example' },
  map: { milestones: [{ pathEnd: 0.2 }, { pathEnd: 0.6 }, { pathEnd: 1 }] },
  stages: [
    createStage('first', 2000, [{ id: 'well', name: createText('well'), offsetM: 500 }]),
    createStage('second', 1001),
  ],
  extendedStages: [createStage('third', 4000)],
});
const route = getRoute(journey, { mode: 'normal', extended: false });

describe('getRoute', () => {
  it('scales every stage by 1.5 in Hero Mode', () => {
    const { stages } = getRoute(journey, { mode: 'hero', extended: false });
    expect(stages.map(({ lengthM }) => lengthM)).toEqual([3000, 1501.5]);
  });

  it('scales sight distances in Hero Mode', () => {
    expect(getRoute(journey, { mode: 'hero', extended: false }).sights[0].distanceM).toBe(750);
  });

  it('combines Hero Mode with the extended stages', () => {
    expect(getRoute(journey, { mode: 'hero', extended: true }).totalM).toBe(10_501.5);
  });
});

describe('getProgress', () => {
  it('enters the next stage exactly at a milestone', () => {
    expect(getProgress(route, 2000).stage.id).toBe('second');
  });

  it('reports 100 percent only at the total length', () => {
    expect([3000.999, 3001].map((progressM) => getProgress(route, progressM).percent)).toEqual([
      99, 100,
    ]);
  });

  it('interpolates the path fraction within the stage', () => {
    expect(getProgress(route, 1000).pathFraction).toBeCloseTo(0.1);
  });

  it('ends a base route at its own destination', () => {
    expect(getProgress(route, 3001).pathFraction).toBeCloseTo(0.6);
  });
});

describe('getNextWaypoint', () => {
  it('returns a sight that precedes the milestone', () => {
    expect(getNextWaypoint(route, 100)).toMatchObject({ kind: 'sight', remainingM: 400 });
  });

  it('returns the milestone once the sights of the stage are passed', () => {
    expect(getNextWaypoint(route, 500)).toMatchObject({ kind: 'milestone', remainingM: 1500 });
  });

  it('returns null on a complete route', () => {
    expect(getNextWaypoint(route, 3001)).toBeNull();
  });
});
