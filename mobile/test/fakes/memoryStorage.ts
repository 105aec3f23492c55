import type { BackupFile, KeyValueStorage } from '@/services/storage/storage';

/** Decides which reads and writes reject. */
function createFaults() {
  let remainingWriteCount = Infinity;
  let areReadsFailing = false;
  return {
    checkWrite(): void {
      if (remainingWriteCount <= 0) {
        throw new Error('The write failed');
      }
      remainingWriteCount -= 1;
    },
    checkRead(): void {
      if (areReadsFailing) {
        throw new Error('The read failed');
      }
    },
    controls: {
      /** Makes every write reject once `successCount` more have succeeded. */
      failWrites(successCount = 0): void {
        remainingWriteCount = successCount;
      },
      allowWrites(): void {
        remainingWriteCount = Infinity;
      },
      failReads(): void {
        areReadsFailing = true;
      },
      allowReads(): void {
        areReadsFailing = false;
      },
    },
  };
}

export function createMemoryStorage() {
  let values = new Map<string, string>();
  const { checkRead, checkWrite, controls } = createFaults();
  const storage: KeyValueStorage = {
    async getItem(key) {
      checkRead();
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      checkWrite();
      values.set(key, value);
    },
    async removeItem(key) {
      checkWrite();
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return {
    ...storage,
    ...controls,
    /** Truncates every value, which makes the stored data unreadable. */
    corruptValues(): void {
      values = new Map([...values].map(([key, value]) => [key, value.slice(0, 10)]));
    },
    exportState: (): Record<string, string> => Object.fromEntries(values),
    restoreState(state: Record<string, string>): void {
      values = new Map(Object.entries(state));
    },
  };
}

export function createMemoryBackupFile() {
  let contents: string | null = null;
  const { checkRead, checkWrite, controls } = createFaults();
  const file: BackupFile = {
    async read() {
      checkRead();
      return contents;
    },
    async write(newContents) {
      checkWrite();
      contents = newContents;
    },
  };
  return {
    ...file,
    ...controls,
    exportState: (): string | null => contents,
    restoreState(state: string | null): void {
      contents = state;
    },
  };
}

export type MemoryStorage = ReturnType<typeof createMemoryStorage>;
export type MemoryBackupFile = ReturnType<typeof createMemoryBackupFile>;
