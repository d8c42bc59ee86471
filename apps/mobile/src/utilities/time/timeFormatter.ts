import { addDays } from "date-fns/addDays";

/** An ISO 8601 string or epoch milliseconds. */
export type Instant = string | number;

export interface TimeFormatter {
  /** Equal for two formatters with the same locale and time zone. */
  id: string;
  /** "3:27 PM" */
  formatTime: (instant: Instant) => string;
  /** "3:27", for rows whose neighbors make the half of the day evident. */
  formatShortTime: (instant: Instant) => string;
  /** "Apr 10" */
  formatDate: (instant: Instant) => string;
  /** "Today", "Tomorrow", "Yesterday" or "Sunday, Apr 12" */
  formatDay: (instant: Instant, nowMs: number) => string;
  /** "3:27 PM" on the day of `nowMs`, otherwise "Sun 3:27 PM". */
  formatTimeWithDay: (instant: Instant, nowMs: number) => string;
  isSameDay: (first: Instant, second: Instant) => boolean;
}

const DAY_PERIOD_SUFFIX = /\s*[ap]\.?\s?m\.?$/i;
const RELATIVE_DAYS = [
  { offset: 0, name: "Today" },
  { offset: 1, name: "Tomorrow" },
  { offset: -1, name: "Yesterday" }
];

/** `locale` and `timeZone` default to the device's. */
export function createTimeFormatter(locale?: string, timeZone?: string): TimeFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): (instant: Instant) => string {
    const format = new Intl.DateTimeFormat(locale, { ...options, timeZone });
    return (instant) => format.format(new Date(instant));
  }

  const resolvedOptions = new Intl.DateTimeFormat(locale, { timeZone }).resolvedOptions();
  const formatTime = createFormat({ hour: "numeric", minute: "2-digit" });
  const formatWeekday = createFormat({ weekday: "short" });
  const formatFullDay = createFormat({ weekday: "long", month: "short", day: "numeric" });
  const isSameDay = (first: Instant, second: Instant): boolean =>
    formatFullDay(first) === formatFullDay(second);

  return {
    id: `${resolvedOptions.locale} ${resolvedOptions.timeZone}`,
    formatTime,
    formatShortTime: (instant) => formatTime(instant).replace(DAY_PERIOD_SUFFIX, ""),
    formatDate: createFormat({ month: "short", day: "numeric" }),
    formatDay: (instant, nowMs) =>
      RELATIVE_DAYS.find(({ offset }) => isSameDay(instant, addDays(nowMs, offset).getTime()))?.name ??
      formatFullDay(instant),
    formatTimeWithDay: (instant, nowMs) =>
      isSameDay(instant, nowMs) ? formatTime(instant) : `${formatWeekday(instant)} ${formatTime(instant)}`,
    isSameDay
  };
}
