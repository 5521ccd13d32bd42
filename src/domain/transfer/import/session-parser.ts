import { scaleProgress, visitItems, type BatchedTask } from '../../../primitives/batched-task';
import { MAX_NOTE_LENGTH, sessionSchema, type Session } from '../../session/session';
import { shortenText } from '../../text/format-text';
import { DAY_MS, SECOND_MS } from '../../time/units';
import type { GetUtcOffsetMin } from '../../time/utc-offset';
import { getSessionTimesError } from '../../validation/incoming-session';
import { createCellParsers } from './cell-parsers';
import { assertCompleteMapping, createMappedRowReader, type ColumnMapping } from './column-mapping';
import type { CsvFormat, SessionFields } from './csv-formats';
import { detectDateOrder } from './detect-date-order';
import { detectLengthUnit } from './detect-length-unit';
import { createLengthParser } from './length-parser';
import {
  buildIdentity,
  createDuplicateIndex,
  deriveSessionId,
  indexStoredSessions,
} from './imported-session';
import type { DateOrder } from './parse-date';
import type { LengthUnit } from './parse-length';
import type { CsvRow } from './read-csv-rows';
import { sampleColumns, sampleRows, type CsvTable } from './read-csv-table';
import { createTimeFormat, listDateColumns } from './read-row-times';
import { RowError, RowReader, type RowContext } from './row-reader';
import type { SkippedRow, SkipReason } from './skipped-rows';
import { suggestMapping } from './suggest-mapping';

/** What the user chose. An undefined choice is detected from the file, or else throws. */
export interface ImportChoices {
  dateOrder?: DateOrder;
  /** A file of a known format ignores it. */
  mapping?: ColumnMapping;
}

export interface ParseOptions extends ImportChoices {
  /** The zone of a time that states no offset. */
  getUtcOffsetMin: GetUtcOffsetMin;
  /** A row that duplicates one of these is skipped. */
  storedSessions?: readonly Session[];
  /** A row without an id that starts more than a day after this time is skipped. */
  nowMs?: number;
}

export interface ParsedCsv {
  /** Undefined for a file of no known format. */
  appName: string | undefined;
  sessions: Session[];
  skippedRows: SkippedRow[];
  shortenedNoteCount: number;
  /** The unit of a mapped length column, as chosen or detected. */
  lengthUnit?: LengthUnit;
}

interface ResolvedFormat {
  readRow: CsvFormat['readRow'];
  context: RowContext;
  lengthUnit?: LengthUnit;
}

function buildContext(table: CsvTable, dateOrder: DateOrder, options: ParseOptions): RowContext {
  return {
    ...createCellParsers(dateOrder),
    getCell: table.getCell,
    getUtcOffsetMin: options.getUtcOffsetMin,
  };
}

function* resolveFormat(table: CsvTable, options: ParseOptions): BatchedTask<ResolvedFormat> {
  const { format } = table;
  if (format) {
    const dateOrder = options.dateOrder ?? (yield* detectDateOrder(table, format));
    return { readRow: format.readRow, context: buildContext(table, dateOrder, options) };
  }

  const mapping = options.mapping ?? suggestMapping(sampleColumns(table));
  const { columns } = mapping;
  assertCompleteMapping(columns);
  const dateColumns = listDateColumns(columns);
  const dateOrder = options.dateOrder ?? (yield* detectDateOrder(table, { dateColumns }));
  const context = buildContext(table, dateOrder, options);
  const readers = sampleRows(table).map((row) => new RowReader(row, context));
  const timeFormat = createTimeFormat(columns, dateOrder, readers);
  const parseLength = createLengthParser(readers.map((row) => row.getOptionalText(columns.length)));
  const lengthUnit =
    mapping.lengthUnit ?? detectLengthUnit(readers, columns.length, timeFormat, parseLength);
  const readRow = createMappedRowReader(
    { ...mapping, lengthUnit },
    table.columnNames,
    timeFormat,
    parseLength,
  );
  return { readRow, context, lengthUnit };
}

function assertWellFormedRow({ cells, hasMalformedQuotes }: CsvRow, columnCount: number): void {
  if (hasMalformedQuotes) throw new RowError('malformed-quotes');
  if (cells.length > columnCount && cells.slice(columnCount).some((cell) => cell !== '')) {
    throw new RowError('too-many-cells');
  }
}

function assertNotInFuture({ id, start }: SessionFields, nowMs: number): void {
  // A row with an id was logged by this app, perhaps before its clock was set back.
  if (id === undefined && start.timestampMs > nowMs + DAY_MS) throw new RowError('in-future');
}

/** The schema counts code points, which never exceed `length`, so most notes skip it. */
function isNoteTooLong(note: string): boolean {
  return note.length > MAX_NOTE_LENGTH && !sessionSchema.shape.note.safeParse(note).success;
}

function buildSession(fields: SessionFields): Session {
  const { start, actualSec } = fields;
  const { timestampMs: startedAtMs, utcOffsetMin } = start;
  const endedAtMs = fields.endedAtMs ?? startedAtMs + actualSec * SECOND_MS;
  const reason = getSessionTimesError({ startedAtMs, endedAtMs, utcOffsetMin, actualSec });
  if (reason !== undefined) throw new RowError(reason);
  const endedAt = new Date(endedAtMs).toISOString();
  const session: Session = {
    id: fields.id ?? deriveSessionId(fields),
    mode: fields.mode,
    startedAt: new Date(startedAtMs).toISOString(),
    endedAt,
    utcOffsetMin,
    actualSec,
    status: fields.status,
    note: fields.note,
    device: 'phone',
    // An imported session counts as never edited, so a merge replaces it with an edited copy.
    updatedAt: endedAt,
  };
  if (fields.preClarity !== undefined) session.preClarity = fields.preClarity;
  if (fields.postClarity !== undefined) session.postClarity = fields.postClarity;
  if (fields.label !== undefined) session.label = fields.label;
  return session;
}

/** Throws a `TransferError` when the whole file cannot be read, or needs a choice of the user. */
export function* parseSessions(table: CsvTable, options: ParseOptions): BatchedTask<ParsedCsv> {
  const { storedSessions = [], nowMs = Infinity } = options;
  const { readRow, context, lengthUnit } = yield* scaleProgress(
    0,
    0.1,
    resolveFormat(table, options),
  );
  const storedIndex = yield* scaleProgress(0.1, 0.2, indexStoredSessions(storedSessions));
  const fileIndex = createDuplicateIndex();
  const sessions: Session[] = [];
  const skippedRows: SkippedRow[] = [];
  let shortenedNoteCount = 0;

  /** Returns the reason to skip a duplicate. Throwing one is too slow for a file full of them. */
  function addSession(fields: SessionFields): SkipReason | undefined {
    const session = buildSession(fields);
    const identity = buildIdentity(session.id, session, fields.start);
    if (storedIndex.hasDuplicate(identity)) return 'already-stored';
    // Rows with different ids were different sessions in the history that they were exported from.
    const isRepeated =
      fields.id === undefined ? fileIndex.hasDuplicate(identity) : fileIndex.hasId(fields.id);
    if (isRepeated) return 'duplicate-row';
    if (isNoteTooLong(session.note)) {
      session.note = shortenText(session.note, MAX_NOTE_LENGTH);
      shortenedNoteCount += 1;
    }
    fileIndex.addSession(identity);
    sessions.push(session);
    return undefined;
  }

  function parseRow(row: CsvRow): void {
    try {
      assertWellFormedRow(row, table.columnNames.length);
      const fields = readRow(new RowReader(row, context));
      assertNotInFuture(fields, nowMs);
      const reason = addSession(fields);
      if (reason !== undefined) skippedRows.push({ line: row.line, reason });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ line: row.line, reason: error.reason, columnName: error.columnName });
    }
  }

  yield* scaleProgress(0.2, 1, visitItems(table.rows, parseRow));
  return { appName: table.format?.appName, sessions, skippedRows, shortenedNoteCount, lengthUnit };
}
