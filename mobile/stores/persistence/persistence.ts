import { shallow } from 'zustand/vanilla/shallow';

import type { Services } from '@/services/services';

import type { AppData } from '../appData';
import { createRetryTimer } from '../retryTimer';
import { createSerialTask } from '../serialTask';
import type { DataAccess } from '../storeContext';
import { importBackup, serializeBackup } from './backup';
import { createPagedStorage, type LoadResult } from './pagedStorage';

const LOAD_ATTEMPT_COUNT = 3;
const LOAD_RETRY_DELAY_MS = 500;
const MAXIMUM_SAVE_RETRY_DELAY_MS = 60_000;

export type Persistence = {
  /** Resolves the stored data, or the current data with the backup file merged in. */
  loadData(): Promise<AppData>;
  /** Writes the main storage, then the backup file. Failed writes are retried. */
  saveData(): Promise<void>;
  /** Makes the next save remove the unreadable data that was set aside. */
  discardSetAsideData(): void;
  dispose(): void;
};

type PersistenceOptions = DataAccess &
  Pick<Services, 'storage' | 'backupFile'> & { onSaveSettled(hasFailed: boolean): void };

export function createPersistence(options: PersistenceOptions): Persistence {
  const { getData, updateData, backupFile } = options;
  const pagedStorage = createPagedStorage(options.storage);
  const retryTimer = createRetryTimer(() => void saveData(), MAXIMUM_SAVE_RETRY_DELAY_MS);
  let writtenBackup: string[] = [];
  let shouldRemoveSetAsideData = false;
  let isDisposed = false;

  /** A storage error may be temporary, and starting empty instead would hide the user's data. */
  async function loadWithRetries(attemptNumber: number): Promise<LoadResult> {
    try {
      return await pagedStorage.load(attemptNumber >= LOAD_ATTEMPT_COUNT);
    } catch {
      await new Promise((resolve) => setTimeout(resolve, LOAD_RETRY_DELAY_MS));
      return isDisposed ? { kind: 'empty' } : loadWithRetries(attemptNumber + 1);
    }
  }

  async function writeStorage(): Promise<void> {
    await pagedStorage.save(getData());
    if (shouldRemoveSetAsideData) {
      await pagedStorage.removeSetAsideData();
      shouldRemoveSetAsideData = false;
    }
  }

  async function writeBackup(): Promise<void> {
    if (!getData().hasImportedBackup) {
      const contents = await backupFile.read();
      updateData((data) => (data.hasImportedBackup ? data : importBackup(data, contents)));
    }
    const fragments = serializeBackup(getData());
    if (!shallow(fragments, writtenBackup)) {
      await backupFile.write(fragments.join(''));
      writtenBackup = fragments;
    }
  }

  const saveData = createSerialTask(async () => {
    if (isDisposed) {
      return;
    }
    const [storageResult] = await Promise.allSettled([writeStorage()]);
    const [backupResult] = await Promise.allSettled([writeBackup()]);
    const hasFailed = storageResult.status === 'rejected' || backupResult.status === 'rejected';
    if (hasFailed && !isDisposed) {
      retryTimer.schedule();
    } else {
      retryTimer.reset();
    }
    options.onSaveSettled(hasFailed);
  });

  return {
    async loadData() {
      const result = await loadWithRetries(1);
      if (result.kind === 'loaded') {
        return result.data;
      }
      const data: AppData =
        result.kind === 'unreadable'
          ? { ...getData(), hasOnboarded: true, recoveryNotice: 'notRestored' }
          : getData();
      // If the file cannot be read now, each save tries again before it writes the file.
      return backupFile.read().then(
        (contents) => importBackup(data, contents),
        () => data,
      );
    },
    saveData,
    discardSetAsideData() {
      shouldRemoveSetAsideData = true;
    },
    dispose() {
      isDisposed = true;
      retryTimer.reset();
    },
  };
}
