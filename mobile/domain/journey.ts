/** Bundled, read-only content: journeys, their stages, sights, map layout and coins. */

export const LANGUAGES = ['en', 'es', 'ca'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

export type JourneyKind = 'real' | 'fantasy';
export type Tier = 'free' | 'voyager';

/** A point in scene units: x runs from 0 to `SCENE_WIDTH`, y from the top of the scene down. */
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Rect = Point & Size;

export type LabelSide = 'left' | 'right' | 'below';

/** A named point between two milestones. */
export type Sight = {
  id: string;
  /** Distance from the start of its stage, in normal mode. */
  offsetM: number;
  name: LocalizedText;
  text: LocalizedText;
};

/** A stage as authored in `stages.ts`. */
export type StageContent = {
  id: string;
  /** Name of the milestone at which the stage ends. */
  name: LocalizedText;
  lengthM: number;
  /** Shown once the milestone is reached. */
  story: LocalizedText;
  sights: Sight[];
};

/** The map layout of the milestone at which a stage ends. */
export type Milestone = {
  /** Position along `pathSvg`, as a fraction of its length. */
  pathEnd: number;
  labelSide: LabelSide;
  /** Centre of the landmark drawn beside the milestone. */
  landmark: Point;
};

/** A journey's map as authored in `map.ts`. */
export type JourneyMap = {
  sceneHeight: number;
  /** The road from the start (bottom of the scene) to the last milestone (top). */
  pathSvg: string;
  /** One per stage: base stages, then extended stages. */
  milestones: Milestone[];
};

export type Stage = StageContent & Milestone & { order: number; pathStart: number };

export type CoinVariant = 'base' | 'hero' | 'secret';

/** `conditionValue` is in days for `withinDays` and `dawnWalks`, and in km for `singleDayDistance`. */
export type CoinCondition =
  | { conditionType: 'complete' | 'completeHero'; conditionValue: null }
  | { conditionType: 'withinDays' | 'dawnWalks' | 'singleDayDistance'; conditionValue: number };

/** A coin as authored in `coins.ts`. Its `id` is also the key of its art. */
export type CoinContent = CoinCondition & { id: string; variant: CoinVariant; name: LocalizedText };
export type Coin = CoinContent & { journeyId: string };

/** A journey's identity and framing text, as authored in `overview.ts`. */
export type JourneyOverview = {
  id: string;
  kind: JourneyKind;
  tier: Tier;
  title: LocalizedText;
  /** The real region, or the quest's world. */
  region: LocalizedText;
  description: LocalizedText;
  startName: LocalizedText;
  /** Headline of the Journey complete sheet; the last stage's story is its body. */
  endingTitle: LocalizedText;
  /** Replaces `endingTitle` on an extended run. Null when there are no extended stages. */
  extendedEndingTitle: LocalizedText | null;
};

export type Journey = JourneyOverview & {
  stages: Stage[];
  extendedStages: Stage[];
  pathSvg: string;
  sceneHeight: number;
  coins: Coin[];
};
