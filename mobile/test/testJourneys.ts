/**
 * A catalogue for rule tests that does not change when content is edited. Use it with
 * `jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'))`.
 */
import { defineJourney } from '@/content/defineJourney';
import type { CoinContent, Journey, JourneyKind, StageContent, Tier } from '@/domain/journey';

const createText = (text: string) => ({ en: text, es: text, ca: text });

type Options = {
  kind?: JourneyKind;
  tier?: Tier;
  extendedLengthsM?: number[];
  coins?: CoinContent[];
};

function createStages(prefix: string, lengthsM: number[]): StageContent[] {
  return lengthsM.map((lengthM, index) => {
    const id = `${prefix}-${index + 1}`;
    return { id, name: createText(id), story: createText(id), lengthM, sights: [] };
  });
}

function createJourney(id: string, lengthsM: number[], options: Options = {}): Journey {
  const { kind = 'real', tier = 'free', extendedLengthsM = [], coins } = options;
  const text = createText(id);
  const stageCount = lengthsM.length + extendedLengthsM.length;
  return defineJourney({
    overview: {
      id,
      kind,
      tier,
      title: text,
      region: text,
      description: text,
      startName: text,
      endingTitle: text,
      extendedEndingTitle: extendedLengthsM.length > 0 ? text : null,
    },
    map: {
      sceneHeight: 400,
      pathSvg: 'M100 300 L100 100',
      milestones: Array.from({ length: stageCount }, (_, index) => ({
        pathEnd: (index + 1) / stageCount,
        labelSide: 'left',
        landmark: { x: 0, y: 0 },
      })),
    },
    stages: createStages('stage', lengthsM),
    extendedStages: createStages('extended-stage', extendedLengthsM),
    coins,
  });
}

const name = createText('coin');

/** 12 km. */
export const quest = createJourney('quest', [2_000, 2_000, 2_000, 6_000], {
  kind: 'fantasy',
  coins: [
    { id: 'quest-base', variant: 'base', name, conditionType: 'complete', conditionValue: null },
    {
      id: 'quest-hero',
      variant: 'hero',
      name,
      conditionType: 'completeHero',
      conditionValue: null,
    },
    { id: 'quest-fast', variant: 'secret', name, conditionType: 'withinDays', conditionValue: 3 },
    { id: 'quest-dawn', variant: 'secret', name, conditionType: 'dawnWalks', conditionValue: 2 },
    {
      id: 'quest-far',
      variant: 'secret',
      name,
      conditionType: 'singleDayDistance',
      conditionValue: 10,
    },
  ],
});

/** 100 km. It has this id because the widget's empty state draws it. */
export const route = createJourney('camino-sarria', [50_000, 50_000], {
  extendedLengthsM: [20_000],
});
export const longRoute = createJourney('long-route', Array(200).fill(50_000));
export const paidRoute = createJourney('paid-route', [30_000], { tier: 'voyager' });
