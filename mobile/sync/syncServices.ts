import type { AxiosAdapter } from 'axios';

import type { components } from './apiTypes';

/** The version of an account's records. `revision` counts changes and is never a time. */
export type SyncPosition = components['schemas']['SyncPosition'];

export type RevisionSubscription = {
  apiBaseUrl: string;
  sessionToken: string;
  /** Called with the current position on connecting, and after each change. */
  onPosition(position: SyncPosition): void;
  /** Called at most once, when the connection fails or the server closes it. */
  onClose(): void;
};

/** Connects to the server's revision announcements. Returns the function that disconnects. */
export type RevisionListener = (subscription: RevisionSubscription) => () => void;

export type SyncServices = {
  apiBaseUrl: string;
  /** Replaces the transport that axios picks for the platform. */
  httpAdapter?: AxiosAdapter;
  /** Resolves the device's 256-bit token as 64 hexadecimal digits, creating it on first use. */
  getDeviceToken(): Promise<string>;
  listenToRevisions: RevisionListener;
};
