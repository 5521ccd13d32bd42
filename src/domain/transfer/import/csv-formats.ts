import { SECOND_MS } from '../../time/units';
import { normalizeKeyword, parseBoolean, parseDurationSec, parseNumber } from './parse-cell';
import { quoteGoodtimeFields } from './quote-goodtime-fields';
import { readOwnRow } from './read-own-row';
import { RowError, type RowReader } from './row-reader';
import { assertPlausibleDuration, type SessionFields } from './session-fields';

export interface CsvFormat {
  appName: string;
  /** A header that holds all of these columns has this format. */
  requiredColumns: string[];
  dateColumns: string[];
  /** Matches the app's own date format, when that format has the month first. */
  monthFirstPattern?: RegExp;
  /** Turns the text below the header into valid CSV, for an app that does not write it so. */
  repairBody?: (headerText: string, bodyText: string) => string;
  /** Throws a `RowError` to skip the row. */
  readRow: (row: RowReader) => SessionFields;
}

const FOREST_EMPTY_TAG = /^Unset$/;

/** Returns "Thesis: Chapter 2", or the one part that is not empty. */
function joinNote(label: string, note: string): string {
  return [label.trim(), note.trim()].filter((part) => part !== '').join(': ');
}

function readInsightTimerRow(row: RowReader): SessionFields {
  const start = row.readTime('Started At');
  const actualSec = row.readValue('Duration', parseDurationSec, 'hours:minutes:seconds');
  assertPlausibleDuration(actualSec);
  const activity = row
    .getText('Activity')
    .trim()
    .replace(/^PracticeType\./i, '');
  const keyword = normalizeKeyword(activity).replace(/^practicetype/, '');
  return {
    mode: keyword === 'breathing' ? 'breathe' : 'meditate',
    start,
    actualSec,
    status: 'completed',
    note: keyword === 'breathing' || keyword === 'meditation' ? '' : activity,
  };
}

function readForestRow(row: RowReader): SessionFields {
  const start = row.readTime('Start Time');
  const endedAtMs = row.readTime('End Time').timestampMs;
  const actualSec = Math.round((endedAtMs - start.timestampMs) / SECOND_MS);
  assertPlausibleDuration(actualSec);
  return {
    mode: 'focus',
    start,
    endedAtMs,
    actualSec,
    status: row.readValue('Is Success', parseBoolean, 'true or false') ? 'completed' : 'abandoned',
    note: joinNote(row.getText('Tag').replace(FOREST_EMPTY_TAG, ''), row.getText('Note')),
  };
}

function readGoodtimeSession(row: RowReader, endColumnName: string): SessionFields {
  const actualSec = Math.round(row.readValue('duration', parseNumber, 'a number') * 60);
  assertPlausibleDuration(actualSec);
  return {
    mode: 'focus',
    start: row.readTimeBefore(endColumnName, actualSec * SECOND_MS),
    actualSec,
    status: 'completed',
    note: joinNote(row.getText('label'), row.getText('notes')),
  };
}

function readGoodtimeRow(row: RowReader): SessionFields {
  if (row.readValue('is_break', parseBoolean, 'true or false')) throw new RowError('A break');
  return readGoodtimeSession(row, 'end');
}

export const CSV_FORMATS: CsvFormat[] = [
  {
    appName: 'Focus Timer',
    requiredColumns: ['mode', 'startedAt', 'actualSec', 'status'],
    dateColumns: ['startedAt', 'endedAt'],
    readRow: readOwnRow,
  },
  {
    appName: 'Insight Timer',
    requiredColumns: ['Started At', 'Duration', 'Activity'],
    dateColumns: ['Started At'],
    monthFirstPattern: /^\d\d\/\d\d\/\d{4} \d\d:\d\d:\d\d$/,
    readRow: readInsightTimerRow,
  },
  {
    appName: 'Forest',
    requiredColumns: ['Start Time', 'End Time', 'Is Success'],
    dateColumns: ['Start Time', 'End Time'],
    readRow: readForestRow,
  },
  {
    appName: 'Goodtime',
    requiredColumns: ['end', 'duration', 'is_break'],
    dateColumns: ['end'],
    repairBody: quoteGoodtimeFields,
    readRow: readGoodtimeRow,
  },
  {
    appName: 'Goodtime',
    requiredColumns: ['time-of-completion', 'duration'],
    dateColumns: ['time-of-completion'],
    // Older versions export neither breaks nor notes.
    readRow: (row) => readGoodtimeSession(row, 'time-of-completion'),
  },
];
