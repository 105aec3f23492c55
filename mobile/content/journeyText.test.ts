import { LANGUAGES, type Journey, type Language, type LocalizedText } from '@/domain/journey';
import { ca } from '@/i18n/locales/ca';
import { en } from '@/i18n/locales/en';
import { es } from '@/i18n/locales/es';

import { JOURNEYS } from './catalog';

const MESSAGES = { en, es, ca };
const STORY_WORD_LIMITS = { real: { min: 40, max: 70 }, fantasy: { min: 60, max: 100 } };
const DEFAULT_MAX_GAP_M = 5000;
const MAX_GAP_M_BY_JOURNEY_ID: Record<string, number> = { 'camino-frances': 8000 };

const QUESTS = JOURNEYS.filter(({ kind }) => kind === 'fantasy');
const REAL_ROUTES = JOURNEYS.filter(({ kind }) => kind === 'real');

function getStages(journey: Journey) {
  return [...journey.stages, ...journey.extendedStages];
}

function getTexts(journey: Journey): LocalizedText[] {
  const stages = getStages(journey);
  return [
    journey.title,
    journey.region,
    journey.description,
    journey.startName,
    journey.endingTitle,
    ...(journey.extendedEndingTitle ? [journey.extendedEndingTitle] : []),
    ...stages.flatMap(({ name, story }) => [name, story]),
    ...stages.flatMap(({ sights }) => sights).flatMap(({ name, text }) => [name, text]),
    ...journey.coins.map(({ name }) => name),
  ];
}

function flattenMessages(messages: object): string[] {
  return Object.values(messages).flatMap((value) =>
    typeof value === 'string' ? [value] : flattenMessages(value),
  );
}

/** Returns every journey text and interface message in `language`. */
function getAllStrings(language: Language): string[] {
  return [
    ...JOURNEYS.flatMap(getTexts).map((text) => text[language]),
    ...flattenMessages(MESSAGES[language]),
  ];
}

function countWords(text: string): number {
  return text.trim().split(/\s+/).length;
}

/** Returns the difference between each element of `values` and its predecessor. */
function getDifferences(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index]);
}

function findDuplicateIds(items: { id: string }[]): string[] {
  return items.map(({ id }) => id).filter((id, index, ids) => ids.indexOf(id) !== index);
}

describe.each(JOURNEYS)('text of $id', (journey) => {
  const stages = getStages(journey);

  test.each(LANGUAGES)('every text is present in %s', (language) => {
    expect(getTexts(journey).filter((text) => !text[language].trim())).toEqual([]);
  });

  test('stages are 500 to 50,000 m long', () => {
    expect(stages.filter(({ lengthM }) => lengthM < 500 || lengthM > 50_000)).toEqual([]);
  });

  test.each(LANGUAGES)('story word counts in %s are within the limits for its kind', (language) => {
    const { min, max } = STORY_WORD_LIMITS[journey.kind];
    const counts = stages.map(({ id, story }) => ({ id, wordCount: countWords(story[language]) }));
    expect(counts.filter(({ wordCount }) => wordCount < min || wordCount > max)).toEqual([]);
  });

  test('sight offsets ascend within each stage', () => {
    const unorderedStages = stages.filter(({ sights }) =>
      getDifferences(sights.map(({ offsetM }) => offsetM)).some((gapM) => gapM <= 0),
    );
    expect(unorderedStages).toEqual([]);
  });

  test('sights lie strictly inside their stage', () => {
    const outOfRangeSights = stages.flatMap(({ sights, lengthM }) =>
      sights.filter(({ offsetM }) => offsetM <= 0 || offsetM >= lengthM),
    );
    expect(outOfRangeSights).toEqual([]);
  });

  test('no gap between consecutive sights and milestones exceeds the maximum', () => {
    const maxGapM = MAX_GAP_M_BY_JOURNEY_ID[journey.id] ?? DEFAULT_MAX_GAP_M;
    const gaps = stages.flatMap(({ id, sights, lengthM }) => {
      const offsetsM = [0, ...sights.map(({ offsetM }) => offsetM), lengthM];
      return getDifferences(offsetsM).map((gapM) => ({ id, gapM }));
    });
    expect(gaps.filter(({ gapM }) => gapM > maxGapM)).toEqual([]);
  });

  test('stage ids are unique', () => {
    expect(findDuplicateIds(stages)).toEqual([]);
  });

  test('sight ids are unique', () => {
    expect(findDuplicateIds(stages.flatMap(({ sights }) => sights))).toEqual([]);
  });

  test('extendedEndingTitle is set exactly when there are extended stages', () => {
    expect(journey.extendedEndingTitle !== null).toBe(journey.extendedStages.length > 0);
  });
});

describe.each(QUESTS)('quest $id', ({ stages, coins }) => {
  const secretCoins = coins.filter(({ variant }) => variant === 'secret');

  test('has 6 to 10 stages', () => {
    expect(stages.length).toBeGreaterThanOrEqual(6);
    expect(stages.length).toBeLessThanOrEqual(10);
  });

  test.each(['base', 'hero'])('has one %s coin', (variant) => {
    expect(coins.filter((coin) => coin.variant === variant)).toHaveLength(1);
  });

  test('has one or two secret coins', () => {
    expect(secretCoins.length).toBeGreaterThanOrEqual(1);
    expect(secretCoins.length).toBeLessThanOrEqual(2);
  });

  describe.each(secretCoins)('secret coin $id', ({ name }) => {
    test.each(LANGUAGES)('has a name that no other text in %s contains', (language) => {
      const matches = getAllStrings(language).filter((text) =>
        text.toLowerCase().includes(name[language].toLowerCase()),
      );
      expect(matches).toEqual([name[language]]);
    });
  });
});

describe.each(REAL_ROUTES)('real route $id', ({ coins }) => {
  test('has no coins', () => {
    expect(coins).toEqual([]);
  });
});

test('coin ids are unique across journeys', () => {
  expect(findDuplicateIds(JOURNEYS.flatMap(({ coins }) => coins))).toEqual([]);
});
