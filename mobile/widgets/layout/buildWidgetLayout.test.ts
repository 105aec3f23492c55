import '@/test/restoreTextDecoder';

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { create, type Font } from 'fontkit';

import { COLORS, FONTS } from '@/constants/theme';
import { getRunRoute, JOURNEYS } from '@/content/catalog';
import {
  createSampleRun,
  createSampleState,
  createWidgetStates,
} from '@/dev/widgetGallery/widgetStates';
import { LANGUAGES, type Rect } from '@/domain/journey';
import { SCENE_WIDTH } from '@/domain/sceneLayout';
import type { AppState } from '@/stores/appState';

import { buildWidgetSnapshot } from '../snapshot';
import { buildWidgetLayout } from './buildWidgetLayout';
import { MIN_SCRIM_OPACITY } from './fillLayers';
import { REFERENCE_SIZES, type TextLayer, type WidgetLayout } from './widgetLayout';

const SIZES = Object.values(REFERENCE_SIZES);
/** Sizes that Android launchers give a resized widget. */
const RESIZED_SIZES = [
  { width: 180, height: 400 },
  { width: 250, height: 290 },
  { width: 410, height: 210 },
  { width: 620, height: 520 },
];

const fonts = Object.fromEntries(
  Object.values(FONTS).map((name) => [
    name,
    create(readFileSync(path.join(__dirname, `../../assets/fonts/${name}.ttf`))) as Font,
  ]),
);

function buildLayouts(changes: Partial<AppState>, sizes = SIZES, isStale = false) {
  const snapshot = buildWidgetSnapshot(createSampleState(changes), 0);
  return sizes.map((size) => buildWidgetLayout(snapshot, size, isStale));
}

function containsRect(outer: Rect, inner: Rect) {
  const tolerance = 0.01;
  return (
    inner.x >= outer.x - tolerance &&
    inner.y >= outer.y - tolerance &&
    inner.x + inner.width <= outer.x + outer.width + tolerance &&
    inner.y + inner.height <= outer.y + outer.height + tolerance
  );
}

function intersectsRect(left: Rect, right: Rect) {
  return (
    left.x < right.x + right.width &&
    right.x < left.x + left.width &&
    left.y < right.y + right.height &&
    right.y < left.y + left.height
  );
}

function isTruncated({ text, fontName, fontSize, frame, maxLines }: TextLayer) {
  const font = fonts[fontName];
  return (font.layout(text).advanceWidth / font.unitsPerEm) * fontSize > frame.width * maxLines;
}

function isOnScrim({ frame }: TextLayer, { fills }: WidgetLayout) {
  return fills.some((fill) => {
    const offset = (frame.y - fill.frame.y) / fill.frame.height;
    const stop = fill.stops.findLast((candidate) => candidate.offset <= offset + 1e-9);
    return containsRect(fill.frame, frame) && stop!.opacity >= MIN_SCRIM_OPACITY;
  });
}

describe.each(JOURNEYS)('$id', ({ id }) => {
  const startedRun = { ...createSampleRun(id, 0, 0), extended: true };
  const runs = getRunRoute(startedRun)
    .stages.flatMap(({ startM, endM }) => [startM, (startM + endM) / 2, endM - 1])
    .concat(getRunRoute(startedRun).totalM)
    .map((progressM) => ({ ...startedRun, progressM }));
  const layouts = runs.flatMap((run) =>
    buildLayouts({ runs: [run] }, [...SIZES, ...RESIZED_SIZES]),
  );

  test('tiles cover every scene', () => {
    const uncoveredScenes = layouts
      .flatMap(({ scenes }) => scenes)
      .filter(({ frame, tiles }) => {
        const [first, last] = [tiles[0].frame, tiles[tiles.length - 1].frame];
        return !containsRect({ ...first, height: last.y + last.height - first.y }, frame);
      });

    expect(uncoveredScenes).toEqual([]);
  });

  test('the avatar is whole and no text covers it', () => {
    const faultyLayouts = layouts.filter(({ scenes: [{ frame, walkerFrame }], texts }) => {
      const isCovered = texts.some((text) => intersectsRect(text.frame, walkerFrame));
      return isCovered || !containsRect(frame, walkerFrame);
    });

    expect(faultyLayouts.map(({ size, scenes }) => [size, scenes[0].walkerFrame])).toEqual([]);
  });

  test('the small widget of a finished journey shows its destination', () => {
    const run = createSampleRun(id, 1, 0);
    const { landmark } = getRunRoute(run).stages.at(-1)!;

    const [{ scenes, size }] = buildLayouts({ runs: [run] }, [REFERENCE_SIZES.small]);

    const { x, width } = scenes[0].tiles[0].frame;
    const landmarkX = x + (landmark.x / SCENE_WIDTH) * width;
    expect(Math.abs(landmarkX - size.width / 2)).toBeLessThan(size.width / 2);
  });

  test.each(LANGUAGES)('no text is truncated in %s', (deviceLanguage) => {
    const texts = runs
      .flatMap((run) => [
        ...buildLayouts({ runs: [run], deviceLanguage }),
        ...buildLayouts({ runs: [run, run, run], deviceLanguage }, [REFERENCE_SIZES.large]),
      ])
      .flatMap((layout) => layout.texts);

    expect(texts.filter(isTruncated).map(({ text }) => text)).toEqual([]);
  });
});

describe.each(createWidgetStates(0))('$label', ({ changes, isStale }) => {
  const layouts = LANGUAGES.flatMap((deviceLanguage) =>
    buildLayouts({ ...changes, deviceLanguage }, SIZES, isStale),
  );

  test('text over art is on a scrim', () => {
    const bareTexts = layouts.flatMap((layout) =>
      layout.texts
        .filter((text) => layout.scenes.some(({ frame }) => intersectsRect(frame, text.frame)))
        .filter((text) => !isOnScrim(text, layout)),
    );

    expect(bareTexts).toEqual([]);
  });

  test('no text is truncated', () => {
    expect(layouts.flatMap(({ texts }) => texts).filter(isTruncated)).toEqual([]);
  });
});

test('the large widget links each journey to its own map', () => {
  const runs = [createSampleRun('last-lantern', 0, 2), createSampleRun('camino-sarria', 0, 1)];

  const [{ links }] = buildLayouts({ runs }, [REFERENCE_SIZES.large]);

  expect(links.map(({ link }) => link)).toEqual(runs.map(({ id }) => `senda://runs/${id}`));
});

test.each([
  ['system', COLORS.light.surface, COLORS.dark.surface],
  ['dark', COLORS.dark.surface, COLORS.dark.surface],
  ['light', COLORS.light.surface, COLORS.light.surface],
] as const)('the %s appearance sets the large widget’s background', (appearance, light, dark) => {
  const settings = { ...createSampleState({}).settings, appearance };
  const runs = [createSampleRun('last-lantern', 0, 0)];

  const [layout] = buildLayouts({ runs, settings }, [REFERENCE_SIZES.large]);

  expect(layout.background).toEqual({ light, dark });
});
