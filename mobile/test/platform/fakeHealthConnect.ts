/** Stands in for react-native-health-connect, following its source and Android's documentation. */
import { type HealthRecord, overlapsRange, sortByStart, sumMergedRecords } from './healthRecords';

export const SdkAvailabilityStatus = {
  SDK_UNAVAILABLE: 1,
  SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
  SDK_AVAILABLE: 3,
};

function createState() {
  return {
    records: [] as HealthRecord[],
    sdkStatus: SdkAvailabilityStatus.SDK_AVAILABLE,
    isInitialized: false,
    grantedTypes: ['Steps', 'Distance'],
    requestedTypes: [] as string[],
    userAllowsRequests: true,
    /** Every read rejects with this code. */
    errorCode: null as string | null,
    historyStartsAt: 0,
    readCount: 0,
  };
}

export const healthConnect = createState();

export function resetHealthConnect() {
  Object.assign(healthConnect, createState());
}

type ReadOptions = {
  timeRangeFilter: { startTime: string; endTime: string };
  dataOriginFilter?: string[];
};

function throwError(code: string): never {
  throw Object.assign(new Error(code), { code });
}

function requireClient() {
  if (!healthConnect.isInitialized) {
    throwError('CLIENT_NOT_INITIALIZED');
  }
}

function findRecords(recordType: string, { timeRangeFilter, dataOriginFilter = [] }: ReadOptions) {
  requireClient();
  healthConnect.readCount += 1;
  const startsAt = Date.parse(timeRangeFilter.startTime);
  const endsAt = Date.parse(timeRangeFilter.endTime);
  if (endsAt <= startsAt) {
    throwError('ARGUMENT_VALIDATION_ERROR');
  }
  if (healthConnect.errorCode) {
    throwError(healthConnect.errorCode);
  }
  if (
    !healthConnect.grantedTypes.includes(recordType) ||
    startsAt < healthConnect.historyStartsAt
  ) {
    throwError('PERMISSION_ERROR');
  }
  const records = healthConnect.records.filter(
    (record) =>
      record.type === recordType.toLowerCase() &&
      overlapsRange(record, startsAt, endsAt) &&
      (dataOriginFilter.length === 0 || dataOriginFilter.includes(record.origin)),
  );
  return { records, total: sumMergedRecords(records, startsAt, endsAt) };
}

export async function aggregateRecord(request: ReadOptions & { recordType: string }) {
  const { total } = findRecords(request.recordType, request);
  return request.recordType === 'Steps'
    ? { COUNT_TOTAL: Math.round(total), dataOrigins: [] }
    : { DISTANCE: { inMeters: total }, dataOrigins: [] };
}

export async function readRecords(
  recordType: string,
  options: ReadOptions & { ascendingOrder: boolean; pageSize: number },
) {
  const records = sortByStart(findRecords(recordType, options).records, options.ascendingOrder);
  return {
    records: records.slice(0, options.pageSize).map(({ startsAt, endsAt, origin }) => ({
      startTime: new Date(startsAt).toISOString(),
      endTime: new Date(endsAt).toISOString(),
      metadata: { dataOrigin: origin },
    })),
  };
}

export const getSdkStatus = async () => healthConnect.sdkStatus;

export async function initialize() {
  if (healthConnect.sdkStatus !== SdkAvailabilityStatus.SDK_AVAILABLE) {
    throwError('SERVICE_UNAVAILABLE');
  }
  healthConnect.isInitialized = true;
  return true;
}

export async function getGrantedPermissions() {
  requireClient();
  return healthConnect.grantedTypes.map((recordType) => ({ accessType: 'read', recordType }));
}

export async function requestPermission(permissions: { recordType: string }[]) {
  requireClient();
  const recordTypes = permissions.map(({ recordType }) => recordType);
  healthConnect.requestedTypes.push(...recordTypes);
  if (healthConnect.userAllowsRequests) {
    healthConnect.grantedTypes.push(...recordTypes);
  }
  return getGrantedPermissions();
}

export const openHealthConnectSettings = jest.fn();
