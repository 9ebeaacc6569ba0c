import type { Language } from "../language";

const LOCALES: Record<Language, string> = { fr: "fr-FR", en: "en-GB" };

const STYLES = {
  date: { day: "numeric", month: "short", year: "numeric" },
  dateTime: {
    day: "numeric",
    month: "short",
    year: "numeric",
    hour: "2-digit",
    minute: "2-digit",
  },
  dayMonth: { day: "numeric", month: "short" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  month: { month: "long", year: "numeric" },
  time: { hour: "2-digit", minute: "2-digit" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
type DateStyle = keyof typeof STYLES;

// Building a formatter is slow on a cheap phone, and lists format many rows.
const formatters = new Map<string, Intl.DateTimeFormat>();

function format(
  iso: string,
  language: Language,
  style: DateStyle,
  timeZone?: string,
): string {
  const key = `${language} ${style} ${timeZone ?? new Date().getTimezoneOffset()}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(LOCALES[language], { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(new Date(iso));
}

/** A moment, in the phone's time zone. */
export function formatInstant(
  instant: string,
  language: Language,
  style: DateStyle = "dateTime",
): string {
  return format(instant, language, style);
}

/** A `YYYY-MM-DD` day, which reads the same in every time zone. */
export function formatDay(
  day: string,
  language: Language,
  style: DateStyle = "date",
): string {
  return format(`${day}T12:00:00Z`, language, style, "UTC");
}
