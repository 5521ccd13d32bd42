// Each parser returns undefined for a text that it cannot read.

// A spreadsheet saves booleans in the language of its user.
const TRUE_KEYWORD =
  /^(?:true|1|y(?:es)?|ja|s[ií]|はい|wahr|vrai|verdadei?ro|vero|waar|san[tdn]|tosi|pra[wv]da|igaz|doğru|истина)$/;
const FALSE_KEYWORD =
  /^(?:false|0|no?|nein|いいえ|falsch|faux|falso|onwaar|falskt?|usann|epätosi|fałsz|nepravda|hamis|yanliş|ложь)$/;

/** Toggl and many spreadsheets write this for "none". */
export const EMPTY_CELL_DASH = '-';

const DIGITS = /^\d+$/;
const GROUPED_NUMBER = /^[1-9]\d{0,2}(?:[,. '’]\d{3})+(?:[.,]\d{1,2})?$/;
const GROUP_SEPARATOR = /\D(?=\d{3})/g;
const PLAIN_NUMBER = /^\d+(?:\.\d*)?(?:e[+-]?\d+)?$/;

const CLOCK_DURATION = /^(\d+)[:.]([0-5]?\d)[:.]([0-5]?\d)(?:[.,]\d+)? ?([ap]m)?$/;
const UNIT_DURATION = /^(?=\d)(?:(\d+)h ?)?(?:(\d+)m ?)?(?:(\d+)s)?$/;

const PRINTABLE_ASCII = /^[ -~]*$/;
// Everything but Latin letters, kana and kanji.
const WORD_SEPARATOR = /[^a-z\u3041-\u9fff]+/g;

/** Folds letter case, full-width characters and no-break spaces. */
export function normalizeCell(text: string): string {
  // On Android, Hermes calls into Java for each `normalize`.
  const foldedText = PRINTABLE_ASCII.test(text) ? text : text.normalize('NFKC');
  return foldedText.trim().toLowerCase();
}

/** Returns "issuccess" for "Is Success" and for "is_success". */
export function normalizeKeyword(text: string): string {
  return normalizeCell(text).replace(/[\s_.-]/g, '');
}

/** Returns "start time" for "startTime", "START_TIME" and "starttime", and "duree" for "Durée". */
export function splitHeaderWords(name: string): string {
  return name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/\b(start|begin|end|stop|finish)(?=date|datum|time|zeit)/, '$1 ')
    .replace(WORD_SEPARATOR, ' ')
    .trim();
}

/** Returns the item of `keywords` that `text` spells. */
export function parseKeyword<Keyword extends string>(
  text: string,
  keywords: readonly Keyword[],
): Keyword | undefined {
  const normalizedText = normalizeKeyword(text);
  return keywords.find((keyword) => keyword === normalizedText);
}

export function parseBoolean(text: string): boolean | undefined {
  const keyword = normalizeKeyword(text);
  if (TRUE_KEYWORD.test(keyword)) return true;
  return FALSE_KEYWORD.test(keyword) ? false : undefined;
}

export function convertToNumber(text: string): number {
  return Number(text.replace(',', '.'));
}

/** For a number that is usually whole and never negative: "1.500" and "1,500" are both 1500. */
export function parseNumber(text: string): number | undefined {
  if (DIGITS.test(text)) return Number(text);
  const cell = normalizeCell(text);
  const ungroupedText = GROUPED_NUMBER.test(cell) ? cell.replace(GROUP_SEPARATOR, '') : cell;
  const numberText = ungroupedText.replace(',', '.');
  return PLAIN_NUMBER.test(numberText) ? Number(numberText) : undefined;
}

/** `meridiem` starts with "a" or "p", and is undefined on a 24-hour clock. */
export function convertTo24Hour(hour: number, meridiem: string | undefined): number {
  if (meridiem === undefined || hour > 12) return hour;
  return (hour % 12) + (meridiem.startsWith('p') ? 12 : 0);
}

/** Reads "1:5:3", and a spreadsheet's "01:05:03", "1.05.03", "1:05:03 AM" and "1h 5m 3s". */
export function parseDurationSec(text: string): number | undefined {
  const cell = normalizeCell(text);
  const match = CLOCK_DURATION.exec(cell) ?? UNIT_DURATION.exec(cell);
  if (!match) return undefined;
  const hours = convertTo24Hour(Number(match[1] ?? 0), match[4]);
  return hours * 3600 + Number(match[2] ?? 0) * 60 + Number(match[3] ?? 0);
}
