import { i18n } from './i18n';

/** Creating an Intl formatter costs far more than using it, so each is kept until the locale changes. */
function memoizeByLocale<Formatter>(createFormatter: () => Formatter): () => Formatter {
  let formatter: Formatter | undefined;
  i18n.on('change', () => {
    formatter = undefined;
  });
  return () => (formatter ??= createFormatter());
}

/**
 * Call it at module level. `localMs` is a timestamp plus its UTC offset, because Hermes keeps the
 * time zone that the process started with.
 */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
  getLocales = (): Intl.LocalesArgument => i18n.locales,
): (localMs: number) => string {
  const getFormatter = memoizeByLocale(
    // The app's months and years are Gregorian, also where a language tag names another calendar.
    () =>
      new Intl.DateTimeFormat(getLocales(), { ...options, timeZone: 'UTC', calendar: 'gregory' }),
  );
  return (localMs) => getFormatter().format(localMs);
}

const getNumberFormatter = memoizeByLocale(() => new Intl.NumberFormat(i18n.locales));

/** Returns "1,204.5" in the United States and "1.204,5" in Germany. */
export function formatNumber(value: number): string {
  return getNumberFormatter().format(value);
}

/** Returns "07", in the digits of the locale. */
export function formatTwoDigits(value: number): string {
  return formatNumber(value).padStart(2, formatNumber(0));
}

/** Returns "1204,5" in Germany. An input must parse again, so only the separator is local. */
export function formatInputNumber(value: number): string {
  const decimalSeparator = formatNumber(0.5).charAt(1);
  return String(value).replace('.', decimalSeparator);
}

export function joinSentences(first: string, second: string): string {
  return i18n.t(
    '{first} {second}',
    { first, second },
    { comment: 'Two whole sentences. Omit the space if the language has none.' },
  );
}

/** Returns "Rain, Wind, Surf". */
export function formatCommaList(items: readonly string[]): string {
  if (items.length === 0) return '';
  return items.reduce((list, item) => i18n.t('{list}, {item}', { list, item }));
}

/** Returns "Rain, Wind and Surf". Hermes has no Intl.ListFormat. */
export function formatAndList(items: readonly string[]): string {
  if (items.length < 2) return formatCommaList(items);
  return i18n.t('{list} and {item}', {
    list: formatCommaList(items.slice(0, -1)),
    item: items.at(-1),
  });
}
