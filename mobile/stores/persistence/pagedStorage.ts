/**
 * Stores `AppData` as one root value and copy-on-write pages of its growing lists. A save writes
 * the changed pages under new keys and then the root that names them, so it is atomic.
 */
import * as v from 'valibot';

import type { KeyValueStorage } from '@/services/storage/storage';

import type { AppData } from '../appData';
import { appDataSchema, FORMAT_VERSION } from './schemas';

const PAGE_SIZE = 32;
const PAGED_LISTS = ['finishedRuns', 'coins', 'days', 'viewedProgress'] as const;
const KEY_PATTERN = /^senda\/(\d+)\//;

type PagedList = (typeof PAGED_LISTS)[number];

const pageCommitsSchema = v.array(v.number());
const rootSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  commit: v.number(),
  /** For each list, the number of the commit that wrote each of its pages. */
  pages: v.object(v.entriesFromList(PAGED_LISTS, pageCommitsSchema)),
  fields: v.looseObject({}),
});

type Manifest = Pick<v.InferOutput<typeof rootSchema>, 'commit' | 'pages'>;

const EMPTY_MANIFEST: Manifest = {
  commit: 0,
  pages: { finishedRuns: [], coins: [], days: [], viewedProgress: [] },
};

export type LoadResult =
  { kind: 'loaded'; data: AppData } | { kind: 'empty' } | { kind: 'unreadable' };

export type PagedStorage = {
  /**
   * Unreadable data is set aside: it stays under its keys, and saves move to the next namespace.
   * Rejects when the storage fails, unless `isLastAttempt` makes a failing value unreadable.
   */
  load(isLastAttempt: boolean): Promise<LoadResult>;
  /** Calls must not overlap. After a rejection the storage still holds a whole version. */
  save(data: AppData): Promise<void>;
  removeSetAsideData(): Promise<void>;
};

function getNamespace(key: string): number {
  return Number(KEY_PATTERN.exec(key)?.[1] ?? NaN);
}

/** Returns the indexes of the pages of `items` that differ from those of `savedItems`. */
function findChangedPages(savedItems: unknown[], items: unknown[]): number[] {
  const pageIndexes: number[] = [];
  for (let start = 0; items !== savedItems && start < items.length; start += PAGE_SIZE) {
    const end = start + PAGE_SIZE;
    let index = start;
    while (index < end && items[index] === savedItems[index]) {
      index += 1;
    }
    if (index < end) {
      pageIndexes.push(start / PAGE_SIZE);
    }
  }
  return pageIndexes;
}

export function createPagedStorage(storage: KeyValueStorage): PagedStorage {
  let namespace = 0;
  let manifest = EMPTY_MANIFEST;
  let savedData: AppData | null = null;
  /** Keys of this namespace that the stored root does not name. */
  let unusedKeys = new Set<string>();

  const getRootKey = (): string => `senda/${namespace}/root`;
  const getPageKey = (list: PagedList, pageIndex: number, commit: number): string =>
    `senda/${namespace}/${list}/${pageIndex}/${commit}`;

  async function readData(getItem: KeyValueStorage['getItem']): Promise<AppData> {
    const root = v.parse(rootSchema, JSON.parse((await getItem(getRootKey())) ?? ''));
    const lists: Record<string, unknown[]> = {};
    for (const list of PAGED_LISTS) {
      const keys = root.pages[list].map((commit, pageIndex) => getPageKey(list, pageIndex, commit));
      const pages = await Promise.all(keys.map(getItem));
      lists[list] = pages.flatMap((page) => JSON.parse(page ?? ''));
      keys.forEach((key) => unusedKeys.delete(key));
    }
    const data = v.parse(appDataSchema, { ...root.fields, ...lists });
    manifest = root;
    return data;
  }

  function selectNamespace(selected: number, keys: readonly string[]): void {
    namespace = selected;
    unusedKeys = new Set(keys.filter((key) => getNamespace(key) === namespace));
    unusedKeys.delete(getRootKey());
  }

  async function commitData(data: AppData): Promise<void> {
    const commit = manifest.commit + 1;
    const pages = { ...manifest.pages };
    const fields: Partial<AppData> = { ...data };
    const writtenKeys: string[] = [];
    const replacedKeys: string[] = [];

    for (const list of PAGED_LISTS) {
      delete fields[list];
      const savedCommits = manifest.pages[list];
      const pageCount = Math.ceil(data[list].length / PAGE_SIZE);
      pages[list] = savedCommits.slice(0, pageCount);
      for (const pageIndex of findChangedPages(savedData?.[list] ?? [], data[list])) {
        const key = getPageKey(list, pageIndex, commit);
        const items = data[list].slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
        unusedKeys.add(key);
        await storage.setItem(key, JSON.stringify(items));
        writtenKeys.push(key);
        pages[list][pageIndex] = commit;
      }
      savedCommits.forEach((savedCommit, pageIndex) => {
        if (pages[list][pageIndex] !== savedCommit) {
          replacedKeys.push(getPageKey(list, pageIndex, savedCommit));
        }
      });
    }

    const root = { formatVersion: FORMAT_VERSION, commit, pages, fields };
    await storage.setItem(getRootKey(), JSON.stringify(root));
    manifest = { commit, pages };
    savedData = data;
    writtenKeys.forEach((key) => unusedKeys.delete(key));
    replacedKeys.forEach((key) => unusedKeys.add(key));
  }

  return {
    async load(isLastAttempt) {
      const keys = await storage.getAllKeys();
      const namespaces = keys.filter((key) => /^senda\/\d+\/root$/.test(key)).map(getNamespace);
      selectNamespace(Math.max(0, ...namespaces), keys);
      if (namespaces.length === 0) {
        return { kind: 'empty' };
      }

      let hasStorageFailed = false;
      try {
        savedData = await readData((key) =>
          storage.getItem(key).catch((error: unknown) => {
            hasStorageFailed = true;
            throw error;
          }),
        );
        return { kind: 'loaded', data: savedData };
      } catch (error) {
        if (hasStorageFailed && !isLastAttempt) {
          throw error;
        }
        selectNamespace(namespace + 1, keys);
        return { kind: 'unreadable' };
      }
    },

    async save(data) {
      if (data !== savedData) {
        await commitData(data);
      }
      for (const key of [...unusedKeys]) {
        await storage.removeItem(key);
        unusedKeys.delete(key);
      }
    },

    async removeSetAsideData() {
      const keys = await storage.getAllKeys();
      for (const key of keys.filter((candidate) => getNamespace(candidate) < namespace)) {
        await storage.removeItem(key);
      }
    },
  };
}
