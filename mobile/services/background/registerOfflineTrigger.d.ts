import type { AppStore } from '@/stores/appState';

/**
 * Registers the platform's refresh trigger that needs no network connection. Metro resolves the
 * `.ios.ts` or `.android.ts` file.
 */
export function registerOfflineTrigger(store: AppStore): void;
