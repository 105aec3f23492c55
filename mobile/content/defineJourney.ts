import type {
  CoinContent,
  Journey,
  JourneyMap,
  JourneyOverview,
  Stage,
  StageContent,
} from '@/domain/journey';

type JourneySource = {
  overview: JourneyOverview;
  map: JourneyMap;
  stages: StageContent[];
  extendedStages?: StageContent[];
  coins?: CoinContent[];
};

/** Joins a journey's text to its map: stage `n` ends at `map.milestones[n]`. */
export function defineJourney(source: JourneySource): Journey {
  const { overview, map, stages, extendedStages = [], coins = [] } = source;
  const stageContents = [...stages, ...extendedStages];
  if (stageContents.length !== map.milestones.length) {
    throw new Error(
      `Journey ${overview.id} has ${stageContents.length} stages and ${map.milestones.length} milestones`,
    );
  }

  const allStages: Stage[] = stageContents.map((content, index) => ({
    ...content,
    ...map.milestones[index],
    order: index + 1,
    pathStart: index === 0 ? 0 : map.milestones[index - 1].pathEnd,
  }));

  return {
    ...overview,
    stages: allStages.slice(0, stages.length),
    extendedStages: allStages.slice(stages.length),
    pathSvg: map.pathSvg,
    sceneHeight: map.sceneHeight,
    coins: coins.map((coin) => ({ ...coin, journeyId: overview.id })),
  };
}
