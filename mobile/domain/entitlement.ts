import { DAY_MS } from './localDate';
import type { Instant } from './run';

/** `expiresAt` is null on the free tier and on Google Play, which reports no expiry. */
export type Entitlement = { voyager: boolean; expiresAt: Instant | null; source: 'store' };

export const FREE_ENTITLEMENT: Entitlement = { voyager: false, expiresAt: null, source: 'store' };

const CACHE_GRACE_MS = 7 * DAY_MS;

/** Returns the entitlement that applies while the store is unreachable. */
export function getOfflineEntitlement(cached: Entitlement, now: Instant): Entitlement {
  const hasExpired =
    cached.voyager && cached.expiresAt !== null && now >= cached.expiresAt + CACHE_GRACE_MS;
  return hasExpired ? FREE_ENTITLEMENT : cached;
}
