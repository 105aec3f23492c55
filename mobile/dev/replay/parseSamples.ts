import { DAY_MS } from '@/domain/localDate';
import type { Instant } from '@/domain/run';
import type { HealthSample } from '@/test/fakes/fakeHealthSource';
import { parse } from 'csv-parse/sync';
import { parseISO } from 'date-fns/parseISO';

const COLUMNS = ['type', 'startsAt', 'endsAt', 'receivedAt', 'value'] as const;
/** A mistyped year would otherwise make the replay run for hours. */
const MAXIMUM_SPAN_YEARS = 20;
const MAXIMUM_VALUE = 10_000_000;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?$/;

type Column = (typeof COLUMNS)[number];
type Row = Record<Column, string>;

function parseInstant(row: Row, column: Column): Instant {
  const text = row[column].toUpperCase();
  const instant = INSTANT_PATTERN.test(text) ? parseISO(text).getTime() : NaN;
  if (Number.isNaN(instant)) {
    throw new Error(`${column} must be an ISO 8601 instant, got "${row[column]}"`);
  }
  return instant;
}

function parseRow(row: Row): HealthSample {
  const type = row.type.toLowerCase();
  if (type !== 'steps' && type !== 'distance') {
    throw new Error(`type must be steps or distance, got "${row.type}"`);
  }
  const startsAt = parseInstant(row, 'startsAt');
  const endsAt = parseInstant(row, 'endsAt');
  if (endsAt < startsAt) {
    throw new Error(`endsAt "${row.endsAt}" is before startsAt "${row.startsAt}"`);
  }
  const value = row.value === '' ? NaN : Number(row.value);
  if (!(value >= 0 && value <= MAXIMUM_VALUE)) {
    throw new Error(`value must be a number from 0 to ${MAXIMUM_VALUE}, got "${row.value}"`);
  }
  return { type, startsAt, endsAt, receivedAt: parseInstant(row, 'receivedAt'), value };
}

/** Returns the header's names in their canonical case. Other columns are ignored. */
function parseHeader(names: string[]): string[] {
  const columns = names.map(
    (name) => COLUMNS.find((column) => column.toLowerCase() === name.toLowerCase()) ?? name,
  );
  const missingColumn = COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) {
    throw new Error(`line 1: the header must be ${COLUMNS.join(',')}, but has no ${missingColumn}`);
  }
  return columns;
}

/** Parses a CSV file of health samples. Throws an error that names the line of a bad row. */
export function parseSamples(csv: Buffer | string): HealthSample[] {
  if (csv.length === 0) {
    throw new Error(`line 1: the header must be ${COLUMNS.join(',')}, but the file is empty`);
  }
  let earliest = Infinity;
  let latest = -Infinity;

  function parseRowInSpan(row: Row): HealthSample {
    const sample = parseRow(row);
    earliest = Math.min(earliest, sample.startsAt);
    latest = Math.max(latest, sample.endsAt, sample.receivedAt);
    if (latest - earliest > MAXIMUM_SPAN_YEARS * 366 * DAY_MS) {
      throw new Error(`the samples must span at most ${MAXIMUM_SPAN_YEARS} years`);
    }
    return sample;
  }

  return parse<HealthSample, Row>(csv, {
    bom: true,
    trim: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    columns: parseHeader,
    on_record(row, { lines }) {
      try {
        return parseRowInSpan(row);
      } catch (error) {
        throw new Error(`line ${lines}: ${(error as Error).message}`, { cause: error });
      }
    },
  });
}
