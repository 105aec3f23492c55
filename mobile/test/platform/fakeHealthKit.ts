/** Stands in for @kingstinct/react-native-healthkit, following its source and Apple's documentation. */
import type { FilterForSamples } from '@kingstinct/react-native-healthkit';

import { type HealthRecord, overlapsRange, sortByStart, sumMergedRecords } from './healthRecords';

export const AuthorizationRequestStatus = { unknown: 0, shouldRequest: 1, unnecessary: 2 };
export const UpdateFrequency = { hourly: 2 };

function createState() {
  return {
    records: [] as HealthRecord[],
    hasRequested: true,
    isDenied: false,
    isLocked: false,
    earliestDate: null as Date | null,
    backgroundTypes: [] as string[],
    observer: null as (() => void) | null,
  };
}

export const healthKit = createState();

export function resetHealthKit() {
  Object.assign(healthKit, createState());
}

function getUuid(record: HealthRecord) {
  return String(healthKit.records.indexOf(record));
}

function findRecords(identifier: string, { date, NOT = [] }: FilterForSamples) {
  if (!healthKit.hasRequested) {
    throw new Error('Authorization not determined');
  }
  if (healthKit.isLocked) {
    throw new Error('Protected health data is inaccessible');
  }
  const type = identifier.endsWith('StepCount') ? 'steps' : 'distance';
  return healthKit.records.filter(
    (record) =>
      !healthKit.isDenied &&
      record.type === type &&
      overlapsRange(record, Number(date?.startDate), Number(date?.endDate)) &&
      !NOT.some(({ uuids }) => uuids?.includes(getUuid(record))),
  );
}

export async function queryStatisticsCollectionForQuantity(
  identifier: string,
  _statistics: string[],
  anchorDate: Date,
  { minute }: { minute: number },
  { filter, unit }: { filter: FilterForSamples; unit: string },
) {
  const records = findRecords(identifier, filter);
  const durationMs = minute * 60_000;
  return [-1, 0, 1]
    .map((index) => {
      const startsAt = anchorDate.getTime() + index * durationMs;
      const quantity = sumMergedRecords(records, startsAt, startsAt + durationMs);
      return { startDate: new Date(startsAt), sumQuantity: { unit, quantity } };
    })
    .filter(({ sumQuantity }) => sumQuantity.quantity > 0);
}

export async function queryQuantitySamples(
  identifier: string,
  { filter, ascending, limit }: { filter: FilterForSamples; ascending: boolean; limit: number },
) {
  return sortByStart(findRecords(identifier, filter), ascending)
    .slice(0, limit)
    .map((record) => ({
      uuid: getUuid(record),
      startDate: new Date(record.startsAt),
      endDate: new Date(record.endsAt),
    }));
}

export const isHealthDataAvailable = () => true;

export async function getEarliestAuthorizedSampleDates([identifier]: string[]) {
  return healthKit.earliestDate ? { [identifier]: healthKit.earliestDate } : {};
}

export async function getRequestStatusForAuthorization() {
  const { unnecessary, shouldRequest } = AuthorizationRequestStatus;
  return healthKit.hasRequested ? unnecessary : shouldRequest;
}

/** Resolves true whether the user allows or denies. */
export async function requestAuthorization() {
  healthKit.hasRequested = true;
  return true;
}

export async function configureBackgroundTypes(identifiers: string[]) {
  healthKit.backgroundTypes = identifiers;
  healthKit.observer = null;
  return true;
}

export function subscribeToChanges(_identifier: string, callback: () => void) {
  healthKit.observer = callback;
}
