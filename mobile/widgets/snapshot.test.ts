import { createSampleRun, createSampleState } from '@/dev/widgetGallery/widgetStates';
import type { AppState } from '@/stores/appState';

import { buildWidgetSnapshot } from './snapshot';

const NOW = Date.parse('2026-06-15T09:00');

function buildSnapshot(progressM: number, changes: Partial<AppState> = {}) {
  const runs = [{ ...createSampleRun('last-lantern', 0, NOW), progressM }];
  return buildWidgetSnapshot(createSampleState({ runs, ...changes }), NOW);
}

test('the accessibility label summarizes the journey', () => {
  expect(buildSnapshot(600).journeys[0].accessibilityLabel).toMatch(
    /^The Last Lantern, \d+%, Stage 1 of 6, Teapot Gate, 1\.4\skm to go$/,
  );
});

test('the next sight is named with its distance', () => {
  expect(buildSnapshot(600).journeys[0].sightText).toBe('Next: The snail crossing · 0.7\u00a0km');
});

test('no sight is named when the milestone comes first', () => {
  expect(buildSnapshot(1900).journeys[0].sightText).toBeNull();
});

test('distances follow the units setting', () => {
  const settings = { units: 'mi', language: null, appearance: 'system', updatedAt: 0 } as const;

  expect(buildSnapshot(0, { settings }).journeys[0].remainingText).toBe('1.2\u00a0mi to go');
});

test('each stage has its walked fraction', () => {
  expect(buildSnapshot(2900).journeys[0].stageFractions).toEqual([1, 0.5, 0, 0, 0, 0]);
});

test('the snapshot turns stale at the midnight after the last read', () => {
  const snapshot = buildSnapshot(0, { lastReadAt: Date.parse('2026-06-13T22:00') });

  expect(snapshot.staleAt).toBe(Date.parse('2026-06-14T00:00'));
});

test('an undetermined health status shows no banner', () => {
  expect(buildSnapshot(0, { healthStatus: null }).accessBanner).toBeNull();
});

test('at most three journeys are included', () => {
  const runs = [1, 2, 3, 4].map((startedAt) => createSampleRun('last-lantern', 0, startedAt));

  expect(buildSnapshot(0, { runs }).journeys).toHaveLength(3);
});
