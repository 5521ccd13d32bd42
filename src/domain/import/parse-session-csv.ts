import { MIN_LOGGED_SEC } from '../session/outcome';
import { MAX_NOTE_LENGTH, sessionSchema, type Session } from '../session/session';
import { SECOND_MS } from '../time/units';
import { shortenText } from '../transfer/shorten-text';
import { detectDateOrder } from './detect-date-order';
import { createDuplicateIndex } from './duplicates';
import type { ImportedSession, SkippedRow } from './imported-session';
import type { DateOrder } from './parse-date';
import type { CsvRow } from './read-csv-rows';
import { readCsvTable, type CsvTable } from './read-csv-table';
import { createRowReader, RowError } from './row-reader';
import type { SessionFields } from './session-fields';
import { getSystemUtcOffsetMin, type GetUtcOffsetMin } from './time-zone';

interface ParseOptions {
  /** The user's answer to an `ambiguous-date-order` error. */
  dateOrder?: DateOrder;
  /** The zone of a time that states no offset. */
  getUtcOffsetMin?: GetUtcOffsetMin;
  /** A row that duplicates one of these is skipped. */
  storedSessions?: readonly Session[];
}

export interface ParsedCsv {
  appName: string;
  sessions: ImportedSession[];
  skippedRows: SkippedRow[];
  shortenedNoteCount: number;
}

function detectTableDateOrder({ format, rows, getCell }: CsvTable): DateOrder {
  const dateCells = rows.flatMap((row) =>
    format.dateColumns.map((name) => ({ line: row.line, text: getCell(row, name).trim() })),
  );
  return detectDateOrder(dateCells, format.monthFirstSpelling);
}

function assertWellFormed({ cells, hasBrokenQuotes }: CsvRow, columnCount: number): void {
  if (hasBrokenQuotes) throw new RowError('A quotation mark is missing or misplaced');
  if (cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new RowError('More values than the header has columns');
  }
}

function buildSession(fields: SessionFields, getUtcOffsetMin: GetUtcOffsetMin): ImportedSession {
  const { start, endedAtMs = start.timestampMs + fields.actualSec * SECOND_MS, ...rest } = fields;
  if (endedAtMs < start.timestampMs) throw new RowError('Ends before it starts');
  if (fields.actualSec < MIN_LOGGED_SEC) throw new RowError('Shorter than 1 minute');
  return {
    ...rest,
    startedAt: new Date(start.timestampMs).toISOString(),
    endedAt: new Date(endedAtMs).toISOString(),
    utcOffsetMin: start.utcOffsetMin ?? getUtcOffsetMin(start.timestampMs),
    device: 'phone',
  };
}

/** Skips and lists each bad row. Throws a `TransferError` when the whole file cannot be read. */
export function parseSessionCsv(csvText: string, options: ParseOptions = {}): ParsedCsv {
  const { getUtcOffsetMin = getSystemUtcOffsetMin, storedSessions = [] } = options;
  const table = readCsvTable(csvText);
  const dateOrder = options.dateOrder ?? detectTableDateOrder(table);
  const storedIndex = createDuplicateIndex(storedSessions);
  const fileIndex = createDuplicateIndex([]);
  const sessions: ImportedSession[] = [];
  const skippedRows: SkippedRow[] = [];
  let shortenedNoteCount = 0;

  function addRow(row: CsvRow): void {
    assertWellFormed(row, table.columnCount);
    const reader = createRowReader((name) => table.getCell(row, name), dateOrder, getUtcOffsetMin);
    const session = buildSession(table.format.readRow(reader), getUtcOffsetMin);
    if (storedIndex.hasDuplicate(session)) throw new RowError('Already in your history');
    if (fileIndex.hasDuplicate(session)) throw new RowError('Duplicate of an earlier row');
    if (!sessionSchema.shape.note.safeParse(session.note).success) {
      session.note = shortenText(session.note, MAX_NOTE_LENGTH);
      shortenedNoteCount += 1;
    }
    fileIndex.addSession(session);
    sessions.push(session);
  }

  for (const row of table.rows) {
    try {
      addRow(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ line: row.line, reason: error.message });
    }
  }
  return { appName: table.format.appName, sessions, skippedRows, shortenedNoteCount };
}
