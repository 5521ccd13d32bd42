const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;

/** Returns at most `maxLength` UTF-16 code units, and never splits a surrogate pair. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE, '')}…`;
}
