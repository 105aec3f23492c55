import type { Instant } from './run';

/** `expiresAt` is null on the free tier and on Google Play, which reports no expiry. */
export type Entitlement = { voyager: boolean; expiresAt: Instant | null; source: 'store' };
