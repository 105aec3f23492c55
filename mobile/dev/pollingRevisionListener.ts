import type { RevisionListener, SyncPosition } from '@/sync/syncServices';
import axios from 'axios';

const POLL_INTERVAL_MS = 2_000;

/** Polls `GET /account`, because a browser WebSocket cannot send the bearer header. */
export const pollingRevisionListener: RevisionListener = (subscription) => {
  const abortController = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function pollPosition(): Promise<void> {
    try {
      const response = await axios.get<{ position: SyncPosition }>('/account', {
        baseURL: subscription.apiBaseUrl,
        headers: { Authorization: `Bearer ${subscription.sessionToken}` },
        signal: abortController.signal,
      });
      timer = setTimeout(pollPosition, POLL_INTERVAL_MS);
      subscription.onPosition(response.data.position);
    } catch {
      if (!abortController.signal.aborted) {
        subscription.onClose();
      }
    }
  }

  void pollPosition();
  return () => {
    abortController.abort();
    clearTimeout(timer);
  };
};
