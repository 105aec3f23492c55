import { createHistory } from '@/test/createHistory';
import { createMemoryStorage } from '@/test/fakes/memoryStorage';

import { createPagedStorage } from './pagedStorage';

jest.mock('@/content/journeys', () => jest.requireActual('@/test/testJourneys'));

function createData(dayCount) {
  return createHistory({
    now: Date.parse('2036-06-15T12:00Z'),
    dayCount,
    activeJourneyIds: ['quest', 'camino-sarria', 'long-route'],
    activeDayCount: 2,
    pastJourneyIds: ['quest'],
  });
}

async function openStorage(storage) {
  const pagedStorage = createPagedStorage(storage);
  return { ...pagedStorage, result: await pagedStorage.load(true) };
}

async function createSavedStorage(data) {
  const storage = createMemoryStorage();
  const pagedStorage = await openStorage(storage);
  await pagedStorage.save(data);
  return { storage, pagedStorage };
}

describe('ten years of three journeys that each finish every third day', () => {
  const data = createData(3_653);

  test('open whole', async () => {
    const { storage } = await createSavedStorage(data);

    expect((await openStorage(storage)).result).toEqual({ kind: 'loaded', data });
  });

  test('take under 1 MB a value and under 4 MB of Android’s 6 MB', async () => {
    const { storage } = await createSavedStorage(data);
    const sizes = Object.entries(storage.exportState()).map((entry) =>
      Buffer.byteLength(entry.join('')),
    );

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(4_000_000);
  });

  test('need one page and the root to change today', async () => {
    const { storage, pagedStorage } = await createSavedStorage(data);
    const setItem = jest.spyOn(storage, 'setItem');
    await pagedStorage.save({
      ...data,
      days: data.days.with(-1, { ...data.days.at(-1), steps: 1 }),
    });

    expect(setItem).toHaveBeenCalledTimes(2);
  });
});

describe.each([
  ['grows', 40, 100],
  ['shrinks', 100, 40],
])('a save that %s the data, interrupted at each write', (_, dayCountBefore, dayCountAfter) => {
  const before = createData(dayCountBefore);
  const after = createData(dayCountAfter);

  async function* interruptEachWrite() {
    for (let successCount = 0; ; successCount += 1) {
      const { storage, pagedStorage } = await createSavedStorage(before);
      storage.failWrites(successCount);
      const [{ status }] = await Promise.allSettled([pagedStorage.save(after)]);
      if (status === 'fulfilled') {
        expect(successCount).toBeGreaterThan(5);
        return;
      }
      storage.allowWrites();
      yield { storage, pagedStorage };
    }
  }

  test('leaves the old or the new version', async () => {
    for await (const { storage } of interruptEachWrite()) {
      expect([before, after]).toContainEqual((await openStorage(storage)).result.data);
    }
  });

  test('is completed by a retry', async () => {
    for await (const { storage, pagedStorage } of interruptEachWrite()) {
      await pagedStorage.save(after);

      expect((await openStorage(storage)).result.data).toEqual(after);
    }
  });

  test('leaves no unused page after the next launch has saved', async () => {
    const expectedKeys = await (await createSavedStorage(after)).storage.getAllKeys();
    for await (const { storage } of interruptEachWrite()) {
      await (await openStorage(storage)).save(after);

      expect(await storage.getAllKeys()).toHaveLength(expectedKeys.length);
    }
  });
});

test.each([
  ['a page is missing', (values, pageKey) => delete values[pageKey]],
  ['a page has an invalid record', (values, pageKey) => (values[pageKey] = '[{"date":1}]')],
  [
    'a later release wrote it',
    (values) =>
      (values['senda/0/root'] = values['senda/0/root'].replace('Version":1', 'Version":2')),
  ],
])('data is unreadable when %s', async (_, damage) => {
  const { storage } = await createSavedStorage(createData(10));
  const values = storage.exportState();
  damage(values, 'senda/0/days/0/1');
  storage.restoreState(values);

  expect((await openStorage(storage)).result).toEqual({ kind: 'unreadable' });
});
