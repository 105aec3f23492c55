import type { Language } from '@/domain/journey';
import type { Instant, LocalDate } from '@/domain/run';
import type { Units } from '@/domain/settings';

const LOCALE_TAGS: Record<Language, string> = { en: 'en-GB', es: 'es-ES', ca: 'ca-ES' };
const METRES_PER_UNIT: Record<Units, number> = { km: 1000, mi: 1609.344 };
const NO_BREAK_SPACE = '\u00a0';

const DATE_STYLES = {
  weekdayLong: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayShort: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  medium: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', hour: '2-digit', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export type Formatter = {
  units: Units;
  formatInteger(value: number): string;
  formatPercent(percent: number): string;
  /** One decimal and no unit: `4.9`. */
  formatDistanceValue(distanceM: number): string;
  /** One decimal: `4.9 km`. */
  formatDistance(distanceM: number): string;
  /** Like `formatDistance`, but never `0.0` while any distance remains. */
  formatRemainingDistance(distanceM: number): string;
  /** Whole units, for the length of a journey: `114 km`. */
  formatLength(distanceM: number): string;
  formatDate(instant: Instant, style: DateStyle): string;
  /** Capitalised, to stand alone as a heading. */
  formatLocalDate(date: LocalDate, style: DateStyle): string;
};

function createFormatter(language: Language, units: Units): Formatter {
  const locale = LOCALE_TAGS[language];
  const metresPerUnit = METRES_PER_UNIT[units];
  const integerFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 0 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const decimalFormat = new Intl.NumberFormat(locale, {
    minimumFractionDigits: 1,
    maximumFractionDigits: 1,
  });

  const formatDistanceValue = (distanceM: number): string =>
    decimalFormat.format(distanceM / metresPerUnit);
  const formatDistance = (distanceM: number): string =>
    formatDistanceValue(distanceM) + NO_BREAK_SPACE + units;
  // A cached DateTimeFormat would keep the time zone in which it was created.
  const formatDate = (instant: Instant, style: DateStyle): string =>
    new Intl.DateTimeFormat(locale, DATE_STYLES[style]).format(instant);

  return {
    units,
    formatInteger: (value) => integerFormat.format(value),
    formatPercent: (percent) => percentFormat.format(percent / 100),
    formatDistanceValue,
    formatDistance,
    formatRemainingDistance: (distanceM) =>
      formatDistance(distanceM > 0 ? Math.max(distanceM, metresPerUnit / 10) : 0),
    formatLength: (distanceM) =>
      integerFormat.format(distanceM / metresPerUnit) + NO_BREAK_SPACE + units,
    formatDate,
    formatLocalDate: (date, style) => {
      const text = formatDate(new Date(`${date}T12:00:00`).getTime(), style);
      return text[0].toUpperCase() + text.slice(1);
    },
  };
}

const formatters: Record<string, Formatter> = {};

export function getFormatter(language: Language, units: Units): Formatter {
  return (formatters[`${language}:${units}`] ??= createFormatter(language, units));
}
