import * as fc from 'fast-check';

import { createTestRun } from '@/test/createRecords';

import { trackRun } from './crediting';
import { mergeCoins, mergeRuns, mergeSettings, mergeTrackedRun } from './merge';
import mergeCases from '../../server/tests/fixtures/merge-cases.json';

describe.each([
  ['mergeRuns', mergeRuns, mergeCases.runs],
  ['mergeCoins', mergeCoins, mergeCases.coins],
  ['mergeSettings', mergeSettings, mergeCases.settings],
])('%s agrees with the server', (_, merge, cases) => {
  test.each(cases)('$name', ({ left, right, expected }) => {
    expect(merge(left, right)).toEqual(expected);
    expect(merge(right, left)).toEqual(expected);
  });
});

test('mergeRuns gives one result in any order', () => {
  const smallNumber = fc.integer({ min: 0, max: 2 });
  const run = fc
    .record({
      progressM: smallNumber,
      updatedAt: smallNumber,
      lastCreditedAt: smallNumber,
      stateUpdatedAt: smallNumber,
      state: fc.constantFrom('active', 'paused', 'abandoned', 'completed'),
      pauseReason: fc.constantFrom(null, 'user', 'lapse'),
      completedAt: fc.option(smallNumber),
      creditWindows: fc.array(fc.record({ startsAt: smallNumber, endsAt: fc.option(smallNumber) })),
    })
    .map((fields) => createTestRun(1, fields));

  fc.assert(
    fc.property(run, run, run, (first, second, third) => {
      expect(mergeRuns(mergeRuns(first, second), third)).toEqual(
        mergeRuns(mergeRuns(third, first), second),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

describe('mergeTrackedRun', () => {
  const local = trackRun(createTestRun(1, { startedAt: 100, progressM: 500 }));

  test('makes a run that is new here the baseline, to be read from its start', () => {
    const remote = { ...local.run, lastCreditedAt: 300 };

    expect(mergeTrackedRun(undefined, remote)).toMatchObject({
      baseline: { progressM: 500, lastCreditedAt: 300 },
      unreadSince: 100,
    });
  });

  test('makes strictly more progress the baseline', () => {
    const remote = { ...local.run, progressM: 501, lastCreditedAt: 300 };

    expect(mergeTrackedRun(local, remote)).toMatchObject({
      baseline: { progressM: 501, lastCreditedAt: 300 },
      unreadSince: 300,
    });
  });

  test('keeps the baseline for equal progress', () => {
    expect(mergeTrackedRun(local, { ...local.run, updatedAt: 999 }).baseline).toBeNull();
  });

  test('reads again from the first change in the credit windows', () => {
    const creditWindows = [{ startsAt: 100, endsAt: 200 }];
    const remote = { ...local.run, state: 'paused', stateUpdatedAt: 200, creditWindows };

    expect(mergeTrackedRun(local, remote).unreadSince).toBe(200);
  });
});
