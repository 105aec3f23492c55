import type { Instant } from '@/domain/run';

/** `unavailable` and `updateRequired` mean that Health Connect is missing or outdated. */
export type HealthPermissionStatus =
  'notRequested' | 'granted' | 'denied' | 'unavailable' | 'updateRequired';

export type Interval = { startsAt: Instant; endsAt: Instant };

/** The store's merged totals. `distanceM` is null when it has no usable walking distance. */
export type HealthTotals = { steps: number; distanceM: number | null };

export type DayQuery = Interval & {
  /** 07:00 local time on that day. */
  dawnEndsAt: Instant;
  /** Parts of the day to total separately, such as the part after a run started. */
  intervals: Interval[];
};

export type DayReading = HealthTotals & {
  /** Steps before `dawnEndsAt`, without any record that spans the whole day. */
  dawnSteps: number;
  /** End of the day's latest sample, at most the day's end. Null when there is none. */
  latestSampleEndsAt: Instant | null;
  /** One per `DayQuery.intervals`. `distanceM` is null whenever the whole day's is. */
  intervalTotals: HealthTotals[];
};

export interface HealthSource {
  /**
   * Resolves null for a day outside the store's history limit. Rejects when the store cannot be
   * read now (locked phone, quota, no background grant), which is neither zero nor a denial.
   */
  readDay(query: DayQuery): Promise<DayReading | null>;
  /** Rejects when the status cannot be determined now. */
  getPermissionStatus(): Promise<HealthPermissionStatus>;
  requestPermission(): Promise<void>;
  /** Opens the system screen on which the user can fix `status`. */
  openSettings(status: HealthPermissionStatus): Promise<void>;
}
