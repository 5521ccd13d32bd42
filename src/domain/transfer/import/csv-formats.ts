/* eslint-disable translation/no-literal-text -- The literals are names of apps and of their columns. */
import { z } from 'zod';

import { normalizeLabel } from '../../history/labels';
import type { Session } from '../../session/session';
import { SECOND_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import type { CsvColumnName } from '../export/format-session-csv';
import { unescapeFormula } from '../formula-escape';
import { parseLocalInstant } from '../local-instant';
import { normalizeKeyword, parseDurationSec, parseNumber } from './parse-cell';
import { MAX_PLAUSIBLE_SEC } from './parse-length';
import { quoteGoodtimeFields } from './quote-goodtime-fields';
import { RowError, type RowReader } from './row-reader';

const GUID = z.regexes.guid;
const FOREST_EMPTY_TAG = /^Unset$/;

/** What a format reads from one row. */
export interface SessionFields extends Omit<
  Session,
  'id' | 'startedAt' | 'endedAt' | 'utcOffsetMin' | 'device' | 'updatedAt'
> {
  /** Only this app's own CSV has ids. */
  id?: string;
  start: ZonedTime;
  /** The hash of `mode` and `label`. Undefined for a row that states a time of day. */
  dateOnlyHash?: number;
  /** Undefined when the session ended `actualSec` after its start. */
  endedAtMs?: number;
}

export function assertPlausibleDuration(actualSec: number): void {
  if (actualSec > MAX_PLAUSIBLE_SEC) throw new RowError('too-long');
}

/** A spreadsheet can save the time in any other form. */
function readOwnTime(row: RowReader, columnName: string): ZonedTime {
  return parseLocalInstant(row.getText(columnName)) ?? row.readTime(columnName);
}

/** Makes `readOwnRow` set the field of every exported column, the optional ones too. */
type OwnRowFields = SessionFields & Record<CsvColumnName & keyof SessionFields, unknown>;

/** Reads a row of this app's own CSV. An id that is not a uuid counts as missing. */
function readOwnRow(row: RowReader): OwnRowFields {
  const { parseMode, parseStatus, parseClarity } = row.context;
  // This app's ids are lowercase, and Merge compares them exactly.
  const id = row.getText('id').trim().toLowerCase();
  const label = row.getText('label');
  const start = readOwnTime(row, 'startedAt');
  const endedAtMs = row.hasText('endedAt') ? readOwnTime(row, 'endedAt').timestampMs : undefined;
  const actualSec = Math.round(row.readValue('actualSec', parseNumber, 'invalid-number'));
  if (endedAtMs === undefined) assertPlausibleDuration(actualSec);
  return {
    id: GUID.test(id) ? id : undefined,
    mode: row.readValue('mode', parseMode, 'invalid-mode'),
    start,
    endedAtMs,
    actualSec,
    status: row.readValue('status', parseStatus, 'invalid-status'),
    preClarity: row.findValue('preClarity', parseClarity, 'invalid-clarity'),
    postClarity: row.findValue('postClarity', parseClarity, 'invalid-clarity'),
    note: unescapeFormula(row.getText('note')),
    label: label === '' ? undefined : normalizeLabel(unescapeFormula(label)),
  };
}

export interface CsvFormat {
  dateColumns: string[];
  /** Matches the app's own date format, when that format has the month first. */
  monthFirstPattern?: RegExp;
  /** Throws a `RowError` to skip the row. */
  readRow: (row: RowReader) => SessionFields;
}

export interface KnownFormat extends CsvFormat {
  appName: string;
  /** A header that holds all of these columns has this format. */
  requiredColumns: string[];
  /** The other columns that the app always writes. */
  optionalColumns: string[];
  /** Turns the text below the header into valid CSV, for an app that does not write it so. */
  repairBody?: (headerText: string, bodyText: string) => string;
}

function readInsightTimerRow(row: RowReader): SessionFields {
  const start = row.readTime('Started At');
  const actualSec = row.readValue('Duration', parseDurationSec, 'invalid-duration');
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
  const endedAtMs = row.readEndMs('End Time', start);
  const actualSec = Math.round((endedAtMs - start.timestampMs) / SECOND_MS);
  assertPlausibleDuration(actualSec);
  return {
    mode: 'focus',
    start,
    endedAtMs,
    actualSec,
    status: row.readValue('Is Success', row.context.parseBoolean, 'invalid-boolean')
      ? 'completed'
      : 'abandoned',
    label: normalizeLabel(row.getText('Tag').replace(FOREST_EMPTY_TAG, '')),
    note: row.getText('Note').trim(),
  };
}

function readGoodtimeSession(row: RowReader, endColumnName: string): SessionFields {
  const actualSec = Math.round(row.readValue('duration', parseNumber, 'invalid-number') * 60);
  assertPlausibleDuration(actualSec);
  return {
    mode: 'focus',
    start: row.readTimeBefore(endColumnName, actualSec * SECOND_MS),
    actualSec,
    status: 'completed',
    label: normalizeLabel(row.getText('label')),
    note: row.getText('notes').trim(),
  };
}

function readGoodtimeRow(row: RowReader): SessionFields {
  if (row.readValue('is_break', row.context.parseBoolean, 'invalid-boolean')) {
    throw new RowError('break-row');
  }
  return readGoodtimeSession(row, 'end');
}

export const KNOWN_FORMATS: KnownFormat[] = [
  {
    appName: 'Focus Timer',
    requiredColumns: ['mode', 'startedAt', 'actualSec', 'status'],
    optionalColumns: ['id', 'endedAt', 'preClarity', 'postClarity', 'note'],
    dateColumns: ['startedAt', 'endedAt'],
    readRow: readOwnRow,
  },
  {
    appName: 'Insight Timer',
    requiredColumns: ['Started At', 'Duration', 'Activity'],
    optionalColumns: ['Preset'],
    dateColumns: ['Started At'],
    monthFirstPattern: /^\d\d\/\d\d\/\d{4} \d\d:\d\d:\d\d$/,
    readRow: readInsightTimerRow,
  },
  {
    appName: 'Forest',
    requiredColumns: ['Start Time', 'End Time', 'Is Success'],
    optionalColumns: ['Tag', 'Note', 'Tree Type'],
    dateColumns: ['Start Time', 'End Time'],
    readRow: readForestRow,
  },
  {
    appName: 'Goodtime',
    requiredColumns: ['end', 'duration', 'is_break'],
    optionalColumns: ['interruptions', 'label', 'notes', 'is_archived'],
    dateColumns: ['end'],
    repairBody: quoteGoodtimeFields,
    readRow: readGoodtimeRow,
  },
  {
    appName: 'Goodtime',
    requiredColumns: ['time-of-completion', 'duration'],
    optionalColumns: ['label'],
    dateColumns: ['time-of-completion'],
    // Older versions export neither breaks nor notes.
    readRow: (row) => readGoodtimeSession(row, 'time-of-completion'),
  },
];
