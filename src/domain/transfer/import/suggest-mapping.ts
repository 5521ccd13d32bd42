import type { Mode } from '../../session/session';
import type { ColumnMapping, MappedColumns } from './column-mapping';
import { parseNumber, splitHeaderWords } from './parse-cell';
import { parseLengthSec } from './parse-length';
import { parseLogTime, parseTimeOfDay } from './parse-log-time';

// Each pattern is matched against the result of `splitHeaderWords`. In a list, the first one wins.

const START_WORD =
  /\b(?:start(?:ed|s)?|beg[ia]n\w*|from|in(?= time|$)|von|anfang|debut|ini[cz]io)\b/;
const END_WORD =
  /\b(?:end(?:e|ed|s)?|stop(?:ped)?|finish(?:ed)?|complet(?:ed|ion)|to|out|until|bis|fi[nm]e?)\b/;
const TIME_WORD = /\b(?:dat[ae]|day|time\w*|when|unix|epoch|ts|at|datum|fecha)\b/;
const HOUR_NAME = /^(?:start|beginn?|from|von|debut|ende?|stop|to|until|bis|fin)(?: time)?$/;
const METADATA_WORD = /\b(?:creat|updat|modif|export|due\b)/;
const LENGTH_WORDS = [
  /\b(?:actual|elapsed|spent)\b/,
  /\b(?:dur(?:ation|ee|acion|ata|acao)?|length|dauer)\b/,
  /\b(?:sec(?:ond)?s?|min(?:s|ut\w+)?|hours?|hrs?|stunden|heures|horas)\b/,
];
const POSSIBLE_LENGTH_WORD = /\b(?:total|time|zeit|temps|tiempo|value|focus|meditation)\b/;
const OTHER_LENGTH_WORD = /\b(?:break|pause|idle|plan|target|goal|estimat|rate|zone|offset)/;
const LABEL_WORDS = [
  /\blabels?\b/,
  /\bpro[jy]e[ck]?to?\b/,
  /\b(?:subject|course|fach|matiere|materia)\b/,
  /\bactivity\b/,
  /\b(?:[ck]ategor\w+|topic)\b/,
  /\btags?\b/,
];
const NOTE_WORDS = [/\b(?:not(?:es?|as?|iz)|[ck]omment\w*|annotation|remarks?|memo)\b/, /\bdesc/];
const TASK_WORDS = [/\b(?:task|title)\b/];
const ID_WORD = /\b(?:u?u?id|code)\b/;
const MODE_WORDS: [Mode, RegExp][] = [
  ['breathe', /breath|pranayama/i],
  ['meditate', /m[eé]dita|mindful|zazen|vipassana/i],
];

const ANY_DATE = { localMs: 0, utcOffsetMin: undefined };

/** A column's name and a sample of its values that are not empty. */
export interface SampledColumn {
  name: string;
  values: string[];
}

interface Column extends SampledColumn {
  words: string;
  kind: 'date-time' | 'date' | 'time-of-day' | 'other';
}

function hasMajority(values: string[], isMatch: (value: string) => boolean): boolean {
  return values.length > 0 && values.filter(isMatch).length * 2 >= values.length;
}

function matchesAny(words: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(words));
}

function getValueKind(text: string): Column['kind'] {
  const time = parseLogTime(text, 'day-first') ?? parseLogTime(text, 'month-first');
  if (time) return time.isDateOnly ? 'date' : 'date-time';
  return parseTimeOfDay(text, ANY_DATE) ? 'time-of-day' : 'other';
}

function classifyColumn({ name, values }: SampledColumn): Column {
  const words = splitHeaderWords(name);
  const valueKinds = values.map(getValueKind);
  const kind = (['date-time', 'date', 'time-of-day'] as const).find((candidate) =>
    hasMajority(valueKinds, (valueKind) => valueKind === candidate),
  );
  // An id or a count can look like a Unix time, a serial number or an hour.
  const timeNames = kind === 'time-of-day' ? [HOUR_NAME] : [START_WORD, END_WORD, TIME_WORD];
  const isNumeric = hasMajority(values, (value) => parseNumber(value) !== undefined);
  const isTime = kind && (!isNumeric || matchesAny(words, timeNames));
  return { name, values, words, kind: isTime ? kind : 'other' };
}

function findByWords(columns: Column[], patterns: RegExp[]): Column | undefined {
  return patterns.flatMap((pattern) => columns.filter(({ words }) => pattern.test(words)))[0];
}

function findByKind(columns: Column[], ...kinds: Column['kind'][]): string | undefined {
  return kinds.flatMap((kind) => columns.filter((column) => column.kind === kind))[0]?.name;
}

function isTimeColumn({ kind, words }: Column): boolean {
  if (kind !== 'time-of-day') return kind !== 'other';
  // A length such as 0:05 looks like a time of day.
  if (OTHER_LENGTH_WORD.test(words)) return false;
  return matchesAny(words, [START_WORD, END_WORD]) || !matchesAny(words, LENGTH_WORDS);
}

function suggestTimeColumns(columns: Column[]): MappedColumns {
  const times = columns.filter(isTimeColumn);
  const ends = times.filter(({ words }) => END_WORD.test(words));
  const starts = times.filter((column) => START_WORD.test(column.words) && !ends.includes(column));
  const others = times.filter((column) => !starts.includes(column) && !ends.includes(column));
  const preferred = [...starts, ...others.filter(({ words }) => !METADATA_WORD.test(words))];
  const candidates = preferred.length > 0 || ends.length > 0 ? preferred : others;

  const fullStart = findByKind(starts, 'date-time');
  const fullEnd = findByKind(ends, 'date-time');
  const endTime = fullEnd ? undefined : findByKind(ends, 'time-of-day');
  const start = fullStart ?? findByKind(candidates, 'date-time', 'date');
  const end = fullEnd ?? endTime;
  return {
    start: start ?? (end ? undefined : findByKind(ends, 'date')),
    startTime: fullStart ? undefined : findByKind(candidates, 'time-of-day'),
    end,
    endDate: endTime && findByKind(ends, 'date'),
  };
}

function isLength(value: string): boolean {
  return parseLengthSec(value, 'seconds') !== undefined;
}

function suggestTimesAndLength(columns: Column[]): MappedColumns {
  const lengths = columns.filter(
    ({ words, kind, values }) =>
      !OTHER_LENGTH_WORD.test(words) &&
      (kind === 'other' || !matchesAny(words, [START_WORD, END_WORD])) &&
      hasMajority(values, isLength),
  );
  // "Time" is the length only in a file that has no other source for it.
  const { start, end } = suggestTimeColumns(columns);
  const possibleLength = lengths.findLast(
    ({ words, kind }) => POSSIBLE_LENGTH_WORD.test(words) && kind !== 'date-time',
  );
  const length = findByWords(lengths, LENGTH_WORDS) ?? (start && end ? undefined : possibleLength);
  return {
    ...suggestTimeColumns(columns.filter((column) => column !== length)),
    length: length?.name,
  };
}

function suggestTextColumns(columns: Column[]): MappedColumns {
  const texts = columns.filter(
    ({ kind, words, values }) => kind === 'other' && values.length > 0 && !ID_WORD.test(words),
  );
  const note = findByWords(texts, [...NOTE_WORDS, ...TASK_WORDS]);
  const otherTexts = texts.filter((column) => column !== note);
  return {
    label: findByWords(otherTexts, [...LABEL_WORDS, ...TASK_WORDS])?.name,
    note: note?.name,
  };
}

function suggestMode(columns: Column[]): Mode {
  const rowCount = Math.max(...columns.map(({ values }) => values.length));
  const match = MODE_WORDS.find(([, pattern]) =>
    columns.some(
      ({ name, values }) =>
        pattern.test(name) || values.filter((value) => pattern.test(value)).length > rowCount / 2,
    ),
  );
  return match?.[0] ?? 'focus';
}

/** True for a name that a log is likely to give the column of a time or a length. */
export function isTimeColumnName(name: string): boolean {
  return matchesAny(splitHeaderWords(name), [START_WORD, END_WORD, TIME_WORD, ...LENGTH_WORDS]);
}

/** A role stays undefined when no column's name and values suit it. */
export function suggestMapping(sampledColumns: SampledColumn[]): ColumnMapping {
  const columns = sampledColumns.map(classifyColumn);
  const timeColumns = suggestTimesAndLength(columns);
  const otherColumns = columns.filter(({ name }) => name !== timeColumns.length);
  return {
    columns: { ...timeColumns, ...suggestTextColumns(otherColumns) },
    mode: suggestMode(columns),
  };
}
