import { createSampleRun } from '@/dev/widgetGallery/widgetStates';
import type { Celebration, Run, RunState } from '@/domain/run';

import { selectWidgetRun } from './selectWidgetRun';

function createRun(id: string, state: RunState, startedAt: number): Run {
  return { ...createSampleRun('last-lantern', 0.5, startedAt), id, state };
}

function selectId(
  runs: Run[],
  widgetRunId: string | null = null,
  celebrations: Celebration[] = [],
) {
  return selectWidgetRun({ runs, widgetRunId, celebrations })?.id;
}

const older = createRun('older', 'active', 1);
const newer = createRun('newer', 'active', 2);
const paused = createRun('paused', 'paused', 3);
const completed = createRun('completed', 'completed', 4);
const sheet: Celebration = { id: 'sheet', kind: 'journey', runId: 'completed', coinIds: [] };

test('without a choice, the newest active run is shown', () => {
  expect(selectId([older, newer, paused])).toBe('newer');
});

test('the chosen run is shown even while paused', () => {
  expect(selectId([newer, paused], 'paused')).toBe('paused');
});

test('a paused run is shown when none is active', () => {
  expect(selectId([paused])).toBe('paused');
});

test('a chosen run that finished is shown until its sheet is dismissed', () => {
  expect(selectId([older, completed], 'completed', [sheet])).toBe('completed');
  expect(selectId([older, completed], 'completed', [])).toBe('older');
});

test('an abandoned run is never shown', () => {
  expect(selectId([createRun('abandoned', 'abandoned', 1)], 'abandoned')).toBeUndefined();
});

test('a run of a journey from a later release is skipped', () => {
  expect(selectId([older, { ...newer, journeyId: 'unreleased' }])).toBe('older');
});
