import '@/test/restoreTextDecoder';

import { buildMap } from './buildMap';
import { findLabelViolations } from './labelLayout';

function findViolations(waypoints, names) {
  return findLabelViolations(buildMap({ sceneHeight: 800, waypoints }), names);
}

test('a label beside a vertical road has no violation', () => {
  expect(
    findViolations(
      [
        [195, 600],
        [195, 400, 'right', 100, 400],
      ],
      ['Arzúa'],
    ),
  ).toEqual([]);
});

test('a label past the edge of the scene is reported', () => {
  expect(
    findViolations(
      [
        [340, 600],
        [340, 400, 'right', 100, 400],
      ],
      ['Arzúa'],
    ),
  ).toEqual([expect.stringContaining('leaves the scene')]);
});

test('a label that the road passes under is reported', () => {
  expect(
    findViolations(
      [
        [300, 440],
        [195, 400, 'right', 100, 400],
      ],
      ['Arzúa'],
    ),
  ).toEqual([expect.stringContaining('intersects the avatar')]);
});

test('labels that overlap are reported', () => {
  const waypoints = [
    [195, 600],
    [195, 410, 'right', 100, 400],
    [195, 400, 'right', 100, 400],
  ];
  expect(findViolations(waypoints, ['Arzúa', 'Melide'])).toEqual([
    expect.stringContaining('overlaps label "Melide"'),
  ]);
});

test('a name that needs three lines is reported', () => {
  const names = ['Monasterio Benedictino Extraordinario'];
  expect(
    findViolations(
      [
        [195, 600],
        [195, 400, 'right', 100, 400],
      ],
      names,
    ),
  ).toEqual([expect.stringContaining('does not fit')]);
});
