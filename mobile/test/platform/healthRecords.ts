export type HealthRecord = {
  type: 'steps' | 'distance';
  value: number;
  startsAt: number;
  endsAt: number;
  origin: string;
};

/** `start` and `end` are local times, such as `2026-06-15T10:00`. */
export function createRecord(
  type: HealthRecord['type'],
  value: number,
  start: string,
  end: string,
  origin = 'phone',
): HealthRecord {
  return { type, value, startsAt: Date.parse(start), endsAt: Date.parse(end), origin };
}

export function overlapsRange(record: HealthRecord, startsAt: number, endsAt: number) {
  return record.endsAt > startsAt && record.startsAt < endsAt;
}

/** Prorates by time, and leaves out a record that overlaps an earlier one from another origin. */
export function sumMergedRecords(records: HealthRecord[], startsAt: number, endsAt: number) {
  const isDuplicate = (record: HealthRecord, index: number) =>
    records
      .slice(0, index)
      .some(
        (other) =>
          other.origin !== record.origin && overlapsRange(other, record.startsAt, record.endsAt),
      );
  return records
    .filter((record, index) => !isDuplicate(record, index))
    .reduce((sum, record) => {
      const overlapMs = Math.min(record.endsAt, endsAt) - Math.max(record.startsAt, startsAt);
      return sum + (record.value * Math.max(overlapMs, 0)) / (record.endsAt - record.startsAt);
    }, 0);
}

export function sortByStart(records: HealthRecord[], isAscending: boolean) {
  return [...records].sort(
    (left, right) => (left.startsAt - right.startsAt) * (isAscending ? 1 : -1),
  );
}

/** Returns the query for a whole local date, with `intervals` as pairs of `HH:MM` times. */
export function createDayQuery(date: string, intervals: [string, string][] = []) {
  const toInstant = (time: string) => Date.parse(`${date}T${time}`);
  return {
    startsAt: toInstant('00:00'),
    endsAt: toInstant('24:00'),
    dawnEndsAt: toInstant('07:00'),
    intervals: intervals.map(([start, end]) => ({
      startsAt: toInstant(start),
      endsAt: toInstant(end),
    })),
  };
}
