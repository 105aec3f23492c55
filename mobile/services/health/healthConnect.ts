import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Linking } from 'react-native';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  type ReadRecordsOptions,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';

import type { Instant } from '@/domain/run';
import type { KeyValueStorage } from '@/services/storage/storage';

import {
  createEmptyReading,
  getDawnInterval,
  getLatestSampleEnd,
  isWholeDayRecord,
} from './dayReading';
import type { DayQuery, DayReading, HealthSource, Interval } from './healthSource';

/** Distance has no activity type: outside this range it is cycling, or covers only workouts. */
const MIN_METRES_PER_STEP = 0.4;
const MAX_METRES_PER_STEP = 1.5;
/** Health Connect always allows reads this far back. */
const GUARANTEED_HISTORY_MS = 30 * millisecondsInDay;
const EARLY_RECORD_LIMIT = 20;
/** Health Connect does not tell a denial from a request that was never made. */
const HAS_REQUESTED_KEY = 'healthConnect.hasRequested';
const PLAY_STORE_URL =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

type StepRecord = Interval & { origin: string };

function toTimeRange({ startsAt, endsAt }: Interval): ReadRecordsOptions['timeRangeFilter'] {
  return {
    operator: 'between',
    startTime: new Date(startsAt).toISOString(),
    endTime: new Date(endsAt).toISOString(),
  };
}

/** Health Connect rejects a time range that does not end after it starts. */
function isEmptyInterval({ startsAt, endsAt }: Interval): boolean {
  return endsAt <= startsAt;
}

/** An empty `origins` totals every app. */
async function readSteps(interval: Interval, origins: string[] = []): Promise<number> {
  if (isEmptyInterval(interval)) {
    return 0;
  }
  const request = { timeRangeFilter: toTimeRange(interval), dataOriginFilter: origins };
  return (await aggregateRecord({ recordType: 'Steps', ...request })).COUNT_TOTAL;
}

async function readDistanceM(interval: Interval): Promise<number> {
  if (isEmptyInterval(interval)) {
    return 0;
  }
  const timeRangeFilter = toTimeRange(interval);
  return (await aggregateRecord({ recordType: 'Distance', timeRangeFilter })).DISTANCE.inMeters;
}

async function readStepRecords(
  day: Interval,
  ascendingOrder: boolean,
  pageSize: number,
): Promise<StepRecord[]> {
  const options = { timeRangeFilter: toTimeRange(day), ascendingOrder, pageSize };
  const { records } = await readRecords('Steps', options);
  return records.map(({ startTime, endTime, metadata }) => ({
    startsAt: Date.parse(startTime),
    endsAt: Date.parse(endTime),
    origin: metadata?.dataOrigin ?? '',
  }));
}

/** Aggregates filter only by origin, so this leaves out each app that wrote a whole-day record. */
async function readDawnSteps(query: DayQuery, earlyRecords: StepRecord[]): Promise<number> {
  const dawn = getDawnInterval(query);
  const wholeDayOrigins = new Set(
    earlyRecords.filter(isWholeDayRecord).map(({ origin }) => origin),
  );
  const origins = earlyRecords
    .filter(({ startsAt, origin }) => startsAt < dawn.endsAt && !wholeDayOrigins.has(origin))
    .map(({ origin }) => origin);
  if (origins.length === 0) {
    return 0;
  }
  return readSteps(dawn, wholeDayOrigins.size > 0 ? [...new Set(origins)] : []);
}

async function hasReadPermission(recordType: 'Steps' | 'Distance'): Promise<boolean> {
  const permissions = await getGrantedPermissions();
  return permissions.some(
    (permission) => permission.accessType === 'read' && permission.recordType === recordType,
  );
}

/** Reads count against a quota: an empty day costs one, and a day with steps four or five. */
async function readDayTotals(query: DayQuery): Promise<DayReading> {
  const steps = await readSteps(query);
  if (steps === 0) {
    return createEmptyReading(query);
  }
  // The user can grant steps and refuse distance.
  const distanceM = (await hasReadPermission('Distance')) ? await readDistanceM(query) : 0;
  const isWalkingDistance =
    distanceM >= steps * MIN_METRES_PER_STEP && distanceM <= steps * MAX_METRES_PER_STEP;

  // Records are sorted by start, so a whole-day record is among the first but ends last.
  const [earlyRecords, lastRecords, intervalTotals] = await Promise.all([
    readStepRecords(query, true, EARLY_RECORD_LIMIT),
    readStepRecords(query, false, 1),
    Promise.all(
      query.intervals.map(async (interval) => ({
        steps: await readSteps(interval),
        distanceM: isWalkingDistance ? await readDistanceM(interval) : null,
      })),
    ),
  ]);
  return {
    steps,
    distanceM: isWalkingDistance ? distanceM : null,
    dawnSteps: await readDawnSteps(query, earlyRecords),
    latestSampleEndsAt: getLatestSampleEnd([...earlyRecords, ...lastRecords], query),
    intervalTotals,
  };
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'PERMISSION_ERROR';
}

export function createHealthConnectSource(
  getNow: () => Instant,
  storage: KeyValueStorage,
): HealthSource {
  return {
    async readDay(query) {
      await initialize();
      try {
        return await readDayTotals(query);
      } catch (error) {
        const now = getNow();
        if (!isPermissionError(error) || query.startsAt >= now - GUARANTEED_HISTORY_MS) {
          throw error;
        }
        // A missing background grant has the same code as the history limit, but fails this too.
        await readSteps({ startsAt: now - millisecondsInHour, endsAt: now });
        return null;
      }
    },

    async getPermissionStatus() {
      const sdkStatus = await getSdkStatus();
      if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE) {
        return 'unavailable';
      }
      if (sdkStatus === SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
        return 'updateRequired';
      }
      await initialize();
      if (await hasReadPermission('Steps')) {
        return 'granted';
      }
      return (await storage.getItem(HAS_REQUESTED_KEY)) ? 'denied' : 'notRequested';
    },

    async requestPermission() {
      await initialize();
      await requestPermission([
        { accessType: 'read', recordType: 'Steps' },
        { accessType: 'read', recordType: 'Distance' },
      ]);
      await storage.setItem(HAS_REQUESTED_KEY, 'true');
      // Requested alone, so a Health Connect version without it cannot affect the two above.
      if (await hasReadPermission('Steps')) {
        await requestPermission([{ accessType: 'read', recordType: 'BackgroundAccessPermission' }]);
      }
    },

    async openSettings(status) {
      if (status === 'unavailable' || status === 'updateRequired') {
        await Linking.openURL(PLAY_STORE_URL);
      } else {
        openHealthConnectSettings();
      }
    },
  };
}
