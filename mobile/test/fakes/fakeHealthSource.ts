import { DAY_MS } from '@/domain/localDate';
import type { Instant } from '@/domain/run';
import type {
  DayQuery,
  DayReading,
  HealthPermissionStatus,
  HealthSource,
  HealthTotals,
  Interval,
} from '@/services/health/healthSource';

export type HealthSample = Interval & {
  type: 'steps' | 'distance';
  /** Steps, or metres. */
  value: number;
  /** The sample is invisible until the clock reaches this instant. */
  receivedAt: Instant;
};

export type FakeHealthState = {
  samples: HealthSample[];
  permissionStatus: HealthPermissionStatus;
  /** The status after `requestPermission`. */
  requestResult: HealthPermissionStatus;
  /** Reads of days that end after this instant reject. */
  failingFrom: Instant | null;
  /** Days that end at or before this instant are outside the history limit. */
  historyStartsAt: Instant;
};

export type Walk = Partial<Interval> & {
  /** Omit for a walk of which the store has only the steps. */
  distanceM?: number;
  /** Defaults to one step for each 0.75 m. */
  steps?: number;
  receivedAt?: Instant;
};

/** Returns the part of `sample` inside `interval`, prorated by time as the real stores do. */
function getFractionInside(sample: HealthSample, interval: Interval): number {
  if (sample.startsAt === sample.endsAt) {
    return Number(sample.startsAt >= interval.startsAt && sample.startsAt < interval.endsAt);
  }
  const overlapMs =
    Math.min(sample.endsAt, interval.endsAt) - Math.max(sample.startsAt, interval.startsAt);
  return Math.max(overlapMs, 0) / (sample.endsAt - sample.startsAt);
}

function sumSamples(samples: HealthSample[], type: HealthSample['type'], interval: Interval) {
  return samples
    .filter((sample) => sample.type === type)
    .reduce((sum, sample) => sum + sample.value * getFractionInside(sample, interval), 0);
}

function readSamples(samples: HealthSample[], query: DayQuery): DayReading {
  const hasDistance = samples.some(({ type }) => type === 'distance');
  const getTotals = (interval: Interval): HealthTotals => ({
    steps: sumSamples(samples, 'steps', interval),
    distanceM: hasDistance ? sumSamples(samples, 'distance', interval) : null,
  });
  const partialDaySamples = samples.filter(
    ({ startsAt, endsAt }) => startsAt > query.startsAt || endsAt < query.endsAt,
  );
  const dawn = { startsAt: query.startsAt, endsAt: query.dawnEndsAt };
  // An instantaneous sample occupies the millisecond that follows its timestamp.
  const latestEndsAt = samples.reduce(
    (latest, { startsAt, endsAt }) => Math.max(latest, endsAt, startsAt + 1),
    0,
  );
  return {
    ...getTotals(query),
    dawnSteps: sumSamples(partialDaySamples, 'steps', dawn),
    latestSampleEndsAt: samples.length > 0 ? Math.min(latestEndsAt, query.endsAt) : null,
    intervalTotals: query.intervals.map(getTotals),
  };
}

/** Returns the numbers of the UTC days that `interval` touches. */
function getDayNumbers({ startsAt, endsAt }: Interval): number[] {
  const first = Math.floor(startsAt / DAY_MS);
  return Array.from(
    { length: Math.floor(endsAt / DAY_MS) - first + 1 },
    (_, index) => first + index,
  );
}

/** A health store of timestamped samples. Its state is JSON, and several devices can share it. */
export function createFakeHealthSource(getNow: () => Instant) {
  let state: FakeHealthState = {
    samples: [],
    permissionStatus: 'granted',
    requestResult: 'granted',
    failingFrom: null,
    historyStartsAt: 0,
  };
  /** An index of `state.samples`, so that a read does not scan years of them. */
  const samplesByDay = new Map<number, HealthSample[]>();
  const queries: DayQuery[] = [];
  const openedSettings: HealthPermissionStatus[] = [];

  function addSample(sample: HealthSample): void {
    state.samples.push(sample);
    for (const dayNumber of getDayNumbers(sample)) {
      const samples = samplesByDay.get(dayNumber) ?? [];
      samples.push(sample);
      samplesByDay.set(dayNumber, samples);
    }
  }

  function clearSamples(): void {
    state.samples = [];
    samplesByDay.clear();
  }

  /** Returns the received samples that overlap `interval`. */
  function findVisibleSamples(interval: Interval): HealthSample[] {
    const now = getNow();
    const samples: HealthSample[] = [];
    for (const dayNumber of getDayNumbers(interval)) {
      for (const sample of samplesByDay.get(dayNumber) ?? []) {
        // A sample is indexed under each day that it touches, and must count only once.
        const isFirstDay = Math.max(sample.startsAt, interval.startsAt) >= dayNumber * DAY_MS;
        if (isFirstDay && sample.receivedAt <= now && getFractionInside(sample, interval) > 0) {
          samples.push(sample);
        }
      }
    }
    return samples;
  }

  const source: HealthSource = {
    async readDay(query) {
      queries.push(query);
      if (state.failingFrom !== null && query.endsAt > state.failingFrom) {
        throw new Error('The health store cannot be read now');
      }
      if (query.endsAt <= state.historyStartsAt) {
        return null;
      }
      const isGranted = state.permissionStatus === 'granted';
      return readSamples(isGranted ? findVisibleSamples(query) : [], query);
    },
    getPermissionStatus: async () => state.permissionStatus,
    async requestPermission() {
      state.permissionStatus = state.requestResult;
    },
    async openSettings(status) {
      openedSettings.push(status);
    },
  };

  return {
    ...source,
    queries,
    openedSettings,

    addSample,
    clearSamples,
    /** Adds a steps and a distance sample. They default to the instant `getNow` returns. */
    addWalk({ distanceM, steps, startsAt = getNow(), endsAt = startsAt, receivedAt = 0 }: Walk) {
      const times = { startsAt, endsAt, receivedAt };
      const stepCount = steps ?? Math.round((distanceM ?? 0) / 0.75);
      addSample({ type: 'steps', value: stepCount, ...times });
      if (distanceM !== undefined) {
        addSample({ type: 'distance', value: distanceM, ...times });
      }
    },
    setPermissionStatus(status: HealthPermissionStatus): void {
      state.permissionStatus = status;
    },
    setRequestResult(status: HealthPermissionStatus): void {
      state.requestResult = status;
    },
    /** Makes reads reject: all of them, or those of the day that contains `from` and later. */
    failReads(from: Instant = 0): void {
      state.failingFrom = from;
    },
    allowReads(): void {
      state.failingFrom = null;
    },
    setHistoryStart(instant: Instant): void {
      state.historyStartsAt = instant;
    },
    exportState: (): FakeHealthState => ({ ...state, samples: [...state.samples] }),
    restoreState(saved: FakeHealthState): void {
      state = { ...saved };
      clearSamples();
      saved.samples.forEach(addSample);
    },
  };
}

export type FakeHealthSource = ReturnType<typeof createFakeHealthSource>;
