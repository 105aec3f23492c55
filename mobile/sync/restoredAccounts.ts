import { hasErrorCode } from './apiError';
import type { SyncApi } from './syncApi';

/** The server answers 410 for a deleted account's epoch, whichever account the caller is in. */
async function isAccountDeleted(api: SyncApi, epoch: string): Promise<boolean> {
  try {
    await api.pullRecords({ epoch, generation: 0, revision: 0 });
    return false;
  } catch (error) {
    if (hasErrorCode(error, 'account_deleted', 'subscription_required', 'epoch_changed')) {
      return error.code === 'account_deleted';
    }
    throw error;
  }
}

/** Returns those of `restoredEpochs` whose account is neither this device's nor deleted. */
export async function findUnlinkedEpochs(
  api: SyncApi,
  restoredEpochs: string[],
): Promise<string[]> {
  if (restoredEpochs.length === 0) {
    return [];
  }
  const { position } = await api.getAccount();
  const unlinkedEpochs: string[] = [];
  for (const epoch of restoredEpochs) {
    if (epoch !== position.epoch && !(await isAccountDeleted(api, epoch))) {
      unlinkedEpochs.push(epoch);
    }
  }
  return unlinkedEpochs;
}
