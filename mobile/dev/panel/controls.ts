import { DAY_MS } from '@/domain/localDate';
import type { TestServices } from '@/test/createTestServices';

const HOUR_MS = 3_600_000;

type Control = (services: TestServices) => void;

/** The panel's buttons by group and label. Each changes a fake; the app then refreshes. */
export const CONTROL_GROUPS: Record<string, Record<string, Control>> = {
  Walking: {
    'Walk 100 m': ({ walk }) => walk(100),
    'Walk 500 m': ({ walk }) => walk(500),
    'Walk 2.4 km': ({ walk }) => walk(2400),
    'Walk 10 km': ({ walk }) => walk(10_000),
    'Add 2,000 steps without distance': ({ health }) => health.addWalk({ steps: 2000 }),
    'Add a late 1 km sample, an hour old': ({ health, clock }) =>
      health.addWalk({ distanceM: 1000, startsAt: clock.getNow() - HOUR_MS }),
  },
  Clock: {
    'Advance 1 hour': ({ clock }) => clock.advance(HOUR_MS),
    'Advance 1 day': ({ clock }) => clock.advance(DAY_MS),
  },
  Health: {
    'Deny access': ({ health }) => {
      health.setPermissionStatus('denied');
      health.setRequestResult('denied');
    },
    'Allow access': ({ health }) => {
      health.setPermissionStatus('granted');
      health.setRequestResult('granted');
    },
    'Fail reads': ({ health }) => health.failReads(),
    'Allow reads': ({ health }) => health.allowReads(),
  },
  Billing: {
    'Grant Voyager': ({ billing }) => billing.grantSubscription(),
    'Expire Voyager': ({ billing }) => billing.expireSubscription(),
    'Purchases succeed': ({ billing }) => billing.setPurchaseOutcome('purchased'),
    'Purchases fail': ({ billing }) => billing.setPurchaseOutcome('failed'),
    'Purchases are cancelled': ({ billing }) => billing.setPurchaseOutcome('cancelled'),
    'Purchases stay pending': ({ billing }) => billing.setPurchaseOutcome('pending'),
    'Approve pending purchase': ({ billing }) => billing.approvePendingPurchase(),
    'Add restorable purchase': ({ billing }) => billing.addRestorablePurchase(),
    'Store unreachable': ({ billing }) => billing.setReachable(false),
    'Store reachable': ({ billing }) => billing.setReachable(true),
  },
  Storage: {
    'Fail writes': ({ storage }) => storage.failWrites(),
    'Allow writes': ({ storage }) => storage.allowWrites(),
  },
};
