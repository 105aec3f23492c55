import {
  AuthorizationRequestStatus,
  configureBackgroundTypes,
  type FilterForSamples,
  getEarliestAuthorizedSampleDates,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  subscribeToChanges,
  UpdateFrequency,
} from '@kingstinct/react-native-healthkit';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { Linking } from 'react-native';

import type { Instant } from '@/domain/run';

import {
  createEmptyReading,
  getDawnInterval,
  getLatestSampleEnd,
  isWholeDayRecord,
} from './dayReading';
import type { DayQuery, DayReading, HealthSource, Interval } from './healthSource';

const STEPS = 'HKQuantityTypeIdentifierStepCount';
const DISTANCE = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
const UNITS = { [STEPS]: 'count', [DISTANCE]: 'm' } as const;
const AUTHORIZATION = { toRead: [STEPS, DISTANCE] } as const;
const DENIAL_LOOKBACK_MS = 30 * millisecondsInDay;
const EARLY_SAMPLE_LIMIT = 50;
/** The app's own page in Settings has no health switches. */
const HEALTH_APP_URL = 'x-apple-health://';

type Sample = Interval & { uuid: string };

function toFilter({ startsAt, endsAt }: Interval): FilterForSamples {
  return { date: { startDate: new Date(startsAt), endDate: new Date(endsAt) } };
}

/**
 * Totals `interval` as one bucket of a statistics collection, which merges sources and prorates
 * samples that cross its bounds. Buckets are whole minutes; rounding down counts nothing twice.
 */
async function readTotal(
  type: keyof typeof UNITS,
  interval: Interval,
  excludedSamples: Sample[] = [],
): Promise<number> {
  const minuteCount = Math.floor((interval.endsAt - interval.startsAt) / millisecondsInMinute);
  if (minuteCount <= 0) {
    return 0;
  }
  const filter = toFilter(interval);
  if (excludedSamples.length > 0) {
    filter.NOT = [{ uuids: excludedSamples.map(({ uuid }) => uuid) }];
  }
  const buckets = await queryStatisticsCollectionForQuantity(
    type,
    ['cumulativeSum'],
    new Date(interval.startsAt),
    { minute: minuteCount },
    { unit: UNITS[type], filter },
  );
  // A sample that crosses a bound also produces a partial bucket outside the interval.
  const bucket = buckets.find(
    ({ startDate }) =>
      startDate && Math.abs(startDate.getTime() - interval.startsAt) < millisecondsInMinute / 2,
  );
  return bucket?.sumQuantity?.quantity ?? 0;
}

async function readStepSamples(
  day: Interval,
  ascending: boolean,
  limit: number,
): Promise<Sample[]> {
  const options = { filter: toFilter(day), unit: UNITS[STEPS], ascending, limit };
  const samples = await queryQuantitySamples(STEPS, options);
  return samples.map(({ uuid, startDate, endDate }) => ({
    uuid,
    startsAt: startDate.getTime(),
    endsAt: endDate.getTime(),
  }));
}

async function readDay(query: DayQuery): Promise<DayReading | null> {
  const earliestDates: Partial<Record<string, Date>> = await getEarliestAuthorizedSampleDates([
    STEPS,
  ]);
  if (query.endsAt <= (earliestDates[STEPS]?.getTime() ?? 0)) {
    return null;
  }
  const [steps, distanceM] = await Promise.all([
    readTotal(STEPS, query),
    readTotal(DISTANCE, query),
  ]);
  if (steps === 0 && distanceM === 0) {
    return createEmptyReading(query);
  }

  // Samples are sorted by start, so a whole-day sample is among the first but ends last.
  const [earlySamples, lastSamples, intervalTotals] = await Promise.all([
    readStepSamples(query, true, EARLY_SAMPLE_LIMIT),
    readStepSamples(query, false, 1),
    Promise.all(
      query.intervals.map(async (interval) => ({
        steps: Math.round(await readTotal(STEPS, interval)),
        distanceM: distanceM > 0 ? await readTotal(DISTANCE, interval) : null,
      })),
    ),
  ]);
  const wholeDaySamples = earlySamples.filter(isWholeDayRecord);
  return {
    steps: Math.round(steps),
    distanceM: distanceM > 0 ? distanceM : null,
    dawnSteps: Math.round(await readTotal(STEPS, getDawnInterval(query), wholeDaySamples)),
    latestSampleEndsAt: getLatestSampleEnd([...earlySamples, ...lastSamples], query),
    intervalTotals,
  };
}

/** Querying HealthKit before this is true can crash the app. */
export async function hasRequestedHealthKitAccess(): Promise<boolean> {
  const status = await getRequestStatusForAuthorization(AUTHORIZATION);
  if (status === AuthorizationRequestStatus.unknown) {
    throw new Error('The HealthKit authorization request status is unknown');
  }
  return status === AuthorizationRequestStatus.unnecessary;
}

/** Has iOS wake the app, at most hourly, to call `listener` when new steps arrive. */
export async function subscribeToHealthKitSteps(listener: () => void): Promise<void> {
  // Configuring drops the type's existing callback, so it must come first.
  await configureBackgroundTypes([STEPS], UpdateFrequency.hourly);
  subscribeToChanges(STEPS, listener);
}

export function createHealthKitSource(getNow: () => Instant): HealthSource {
  return {
    readDay,
    async getPermissionStatus() {
      if (!isHealthDataAvailable()) {
        return 'unavailable';
      }
      if (!(await hasRequestedHealthKitAccess())) {
        return 'notRequested';
      }
      // HealthKit reports a denied read as an empty store.
      const now = getNow();
      const lookback = { startsAt: now - DENIAL_LOOKBACK_MS, endsAt: now };
      return (await readStepSamples(lookback, false, 1)).length > 0 ? 'granted' : 'denied';
    },
    async requestPermission() {
      await requestAuthorization(AUTHORIZATION);
    },
    async openSettings() {
      await Linking.openURL(HEALTH_APP_URL);
    },
  };
}
