import { shallow } from 'zustand/vanilla/shallow';

import { createRetryTimer } from '@/stores/retryTimer';

import type { SyncPosition, SyncServices } from './syncServices';

const MAXIMUM_RECONNECT_DELAY_MS = 60_000;

type RevisionWatcherOptions = {
  services: SyncServices;
  getPosition(): SyncPosition | null;
  /** Its successful end is expected to call `connect` again. */
  requestRound(): void;
};

export type RevisionWatcher = { connect(sessionToken: string): void; disconnect(): void };

/** Requests a round when the server announces a new position, or after the connection closes. */
export function createRevisionWatcher(options: RevisionWatcherOptions): RevisionWatcher {
  const { services, getPosition, requestRound } = options;
  const reconnectTimer = createRetryTimer(requestRound, MAXIMUM_RECONNECT_DELAY_MS);
  let closeConnection: (() => void) | null = null;
  let announcedPosition: SyncPosition | null = null;

  return {
    connect(sessionToken) {
      closeConnection ??= services.listenToRevisions({
        apiBaseUrl: services.apiBaseUrl,
        sessionToken,
        onPosition(position) {
          reconnectTimer.reset();
          const isNew = !shallow(position, announcedPosition) && !shallow(position, getPosition());
          announcedPosition = position;
          if (isNew) {
            requestRound();
          }
        },
        onClose() {
          closeConnection = null;
          reconnectTimer.schedule();
        },
      });
    },

    disconnect() {
      closeConnection?.();
      closeConnection = null;
      announcedPosition = null;
      reconnectTimer.reset();
    },
  };
}
