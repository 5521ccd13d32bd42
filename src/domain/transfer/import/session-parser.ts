import { MAX_NOTE_LENGTH, sessionSchema, type Session } from '../../session/session';
import { shortenText } from '../../text/format-text';
import { DAY_MS, SECOND_MS } from '../../time/units';
import type { GetUtcOffsetMin } from '../../time/utc-offset';
import { getSessionTimesError } from '../../validation/incoming-session';
import type { SessionFields } from './csv-formats';
import { detectDateOrder } from './detect-date-order';
import { createDuplicateIndex, type ImportedSession } from './imported-session';
import type { DateOrder } from './parse-date-time';
import type { CsvRow } from './read-csv-rows';
import { readCsvTable, type CsvTable } from './read-csv-table';
import { RowError, RowReader, type RowContext } from './row-reader';
import type { SkippedRow } from './skipped-rows';

export interface ParseOptions {
  /** The user's response to an `ambiguous-date-order` error. */
  dateOrder?: DateOrder;
  /** The zone of a time that states no offset. */
  getUtcOffsetMin: GetUtcOffsetMin;
  /** A row that duplicates one of these is skipped. */
  storedSessions?: readonly Session[];
  /** A row without an id that starts more than a day after this time is skipped. */
  nowMs?: number;
}

export interface ParsedCsv {
  appName: string;
  sessions: ImportedSession[];
  skippedRows: SkippedRow[];
  shortenedNoteCount: number;
}

interface SessionParser {
  rows: CsvRow[];
  /** Adds `row` to the sessions or to the skipped rows of `result`. */
  parseRow: (row: CsvRow) => void;
  result: ParsedCsv;
}

function detectTableDateOrder({ format, rows, getCell }: CsvTable): DateOrder {
  const dateCells = rows.flatMap((row) =>
    format.dateColumns.map((name) => ({ line: row.line, text: getCell(row, name).trim() })),
  );
  return detectDateOrder(dateCells, format.monthFirstPattern);
}

function assertWellFormedRow({ cells, hasMalformedQuotes }: CsvRow, columnCount: number): void {
  if (hasMalformedQuotes) throw new RowError('A quotation mark is missing or misplaced');
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new RowError('More values than the header has columns');
  }
}

function assertNotInFuture({ id, start }: SessionFields, nowMs: number): void {
  // A row with an id was logged by this app, perhaps before its clock was set back.
  if (id === undefined && start.timestampMs > nowMs + DAY_MS) throw new RowError('In the future');
}

/** The schema counts code points, which never exceed `length`, so most notes skip it. */
function isNoteTooLong(note: string): boolean {
  return note.length > MAX_NOTE_LENGTH && !sessionSchema.shape.note.safeParse(note).success;
}

function buildSession({ start, endedAtMs, ...fields }: SessionFields): ImportedSession {
  const { timestampMs: startedAtMs, utcOffsetMin } = start;
  const { actualSec } = fields;
  endedAtMs ??= startedAtMs + actualSec * SECOND_MS;
  const reason = getSessionTimesError({ startedAtMs, endedAtMs, utcOffsetMin, actualSec });
  if (reason !== undefined) throw new RowError(reason);
  return {
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    utcOffsetMin,
    device: 'phone',
    ...fields,
  };
}

/** Lets the caller pause between rows. Throws a `TransferError` when the whole file cannot be read. */
export function createSessionParser(csvText: string, options: ParseOptions): SessionParser {
  const { getUtcOffsetMin, storedSessions = [], nowMs = Infinity } = options;
  const table = readCsvTable(csvText);
  const { format, columnCount, rows, getCell } = table;
  const dateOrder = options.dateOrder ?? detectTableDateOrder(table);
  const context: RowContext = { getCell, dateOrder, getUtcOffsetMin };
  const storedIndex = createDuplicateIndex(storedSessions);
  const fileIndex = createDuplicateIndex([]);
  const result: ParsedCsv = {
    appName: format.appName,
    sessions: [],
    skippedRows: [],
    shortenedNoteCount: 0,
  };

  function addSession(session: ImportedSession): void {
    if (storedIndex.hasDuplicate(session)) throw new RowError('Already in your history');
    // Rows with different ids were different sessions in the history that they were exported from.
    const isRepeated =
      session.id === undefined ? fileIndex.hasDuplicate(session) : fileIndex.hasId(session.id);
    if (isRepeated) throw new RowError('Duplicate of an earlier row');
    if (isNoteTooLong(session.note)) {
      session.note = shortenText(session.note, MAX_NOTE_LENGTH);
      result.shortenedNoteCount += 1;
    }
    fileIndex.addSession(session);
    result.sessions.push(session);
  }

  function parseRow(row: CsvRow): void {
    try {
      assertWellFormedRow(row, columnCount);
      const fields = format.readRow(new RowReader(row, context));
      assertNotInFuture(fields, nowMs);
      addSession(buildSession(fields));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      result.skippedRows.push({ line: row.line, reason: error.message });
    }
  }

  return { rows, parseRow, result };
}
