import { resetTimeZone, setTimeZone } from '@/test/timeZone';

import { simulateRefreshes } from './simulateRefreshes';

function createSample(type, startTime, receivedTime, value) {
  const startsAt = Date.parse(startTime);
  const receivedAt = Date.parse(receivedTime);
  return { type, startsAt, endsAt: startsAt + 600_000, receivedAt, value };
}

beforeEach(() => setTimeZone('Europe/Madrid'));
afterAll(resetTimeZone);

test('credits late samples to their local days', async () => {
  const result = await simulateRefreshes([
    createSample('steps', '2026-06-14T22:00Z', '2026-06-14T22:20Z', 1_000),
    createSample('distance', '2026-06-16T08:00Z', '2026-06-17T20:00Z', 900),
  ]);

  expect(result).toEqual({
    progressM: 1_650,
    days: [
      { date: '2026-06-15', steps: 1_000, distanceM: 750 },
      { date: '2026-06-16', steps: 0, distanceM: 900 },
    ],
  });
});

test('credits a sample that is ten days late at the next day’s first refresh', async () => {
  const result = await simulateRefreshes([
    createSample('steps', '2026-06-01T08:00Z', '2026-06-11T12:00Z', 1_000),
    createSample('steps', '2026-06-10T08:00Z', '2026-06-10T09:00Z', 400),
    createSample('steps', '2026-06-12T08:00Z', '2026-06-12T09:00Z', 400),
  ]);

  expect(result.progressM).toBe(1_350);
});

test('never finishes the run', async () => {
  const sample = createSample('distance', '2026-06-15T08:00Z', '2026-06-15T09:00Z', 5_000_000);

  expect((await simulateRefreshes([sample])).progressM).toBe(5_000_000);
});

test('reports nothing for no samples', async () => {
  expect(await simulateRefreshes([])).toEqual({ progressM: 0, days: [] });
});
