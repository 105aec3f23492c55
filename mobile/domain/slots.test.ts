import { createTestRun } from '@/test/createRecords';

import { FREE_ENTITLEMENT } from './entitlement';
import { pauseExcessRuns, resumeLapsedRuns } from './slots';

const VOYAGER = { ...FREE_ENTITLEMENT, voyager: true };

test('pauseExcessRuns breaks a full tie by id', () => {
  const runs = [createTestRun(2), createTestRun(1)];

  expect(pauseExcessRuns(runs, FREE_ENTITLEMENT, 0).map(({ id }) => id)).toEqual([runs[1].id]);
});

test('resumeLapsedRuns fills only the free slots, most recently updated first', () => {
  const lapsed = { state: 'paused', pauseReason: 'lapse' };
  const runs = [
    createTestRun(1),
    createTestRun(2),
    createTestRun(3, { ...lapsed, updatedAt: 20 }),
    createTestRun(4, { ...lapsed, updatedAt: 10 }),
  ];

  expect(resumeLapsedRuns(runs, VOYAGER, 30)).toMatchObject([{ id: runs[2].id, state: 'active' }]);
});
