import { parse } from 'papaparse';

import type { BatchedTask } from '../../../primitives/batched-task';
import { TransferError } from '../transfer-error';

// These bound the time and memory that a file within the size limit can take on a phone.

// Leaves room for breaks and duplicates beside the largest import.
const MAX_ROW_COUNT = 200_000;
// A spreadsheet may save all of its empty rows.
const MAX_LINE_COUNT = 1_048_576;
const MAX_ROW_LENGTH = 100_000;
const MAX_COLUMN_COUNT = 1024;
// Each malformed quote makes the parser read up to `MAX_ROW_LENGTH` characters again.
const MAX_MALFORMED_ROW_COUNT = 20;

// Papa Parse follows a malformed quote to the end of its input, so it gets the text in chunks.
// A chunk is longer than any valid row with its line end.
const CHUNK_LENGTH = MAX_ROW_LENGTH + 2;

function assertRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new TransferError({ code: 'too-many-rows', limit: MAX_ROW_COUNT });
  }
}

function assertColumnCount(columnCount: number, line: number): void {
  if (columnCount > MAX_COLUMN_COUNT) {
    throw new TransferError({ code: 'too-many-columns', line, limit: MAX_COLUMN_COUNT });
  }
}

function assertMalformedRowCount(malformedRowCount: number, line: number): void {
  if (malformedRowCount <= MAX_MALFORMED_ROW_COUNT) return;
  throw new TransferError({ code: 'malformed-quotes', line });
}

function assertLineLimits(text: string, newline: string, firstLine: number): void {
  for (let line = firstLine, startOffset = 0; startOffset < text.length; line++) {
    const newlineOffset = text.indexOf(newline, startOffset);
    const endOffset = newlineOffset === -1 ? text.length : newlineOffset;
    if (line > MAX_LINE_COUNT) {
      throw new TransferError({ code: 'too-many-lines', limit: MAX_LINE_COUNT });
    }
    if (endOffset - startOffset > MAX_ROW_LENGTH) {
      throw new TransferError({ code: 'line-too-long', line, limit: MAX_ROW_LENGTH });
    }
    startOffset = endOffset + 1;
  }
}

export interface CsvRow {
  line: number;
  cells: string[];
  hasMalformedQuotes: boolean;
}

export interface CsvDialect {
  delimiter: string;
  /** "\n" also covers CRLF, because the carriage return is trimmed from the last cell. */
  newline: '\n' | '\r';
}

/** Splits `text` into parts of about `CHUNK_LENGTH`, and never inside a match of `pattern`. */
function splitBeforeMatches(text: string, pattern: RegExp): string[] {
  const parts: string[] = [];
  let partOffset = 0;
  for (const { index } of text.matchAll(pattern)) {
    if (index - partOffset < CHUNK_LENGTH) continue;
    parts.push(text.slice(partOffset, index));
    partOffset = index;
  }
  return [...parts, text.slice(partOffset)];
}

/** Papa Parse takes a quote as plain text when a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!new RegExp(`(?:^|[\\r\\n${delimiter}]) +"`).test(text)) return text;
  // Each repetition of a group takes stack space, so the count needs a bound.
  const quotedField = `"[^"]*(?:""[^"]*){0,${MAX_ROW_LENGTH / 2}}"`;
  const pattern = new RegExp(`(^|[\\r\\n${delimiter}]) *(${quotedField})`, 'g');
  // One `replace` holds all of its matches in memory, and a file can have millions.
  return splitBeforeMatches(text, pattern)
    .map((part) => part.replace(pattern, '$1$2'))
    .join('');
}

/** Papa Parse does not report which cells were quoted, so this locates each one in `rowText`. */
function trimUnquotedCells(cells: string[], rowText: string, delimiter: string): string[] {
  if (!rowText.includes('"')) return cells.map((cell) => cell.trim());
  let cellOffset = 0;
  return cells.map((cell) => {
    const isQuoted = rowText[cellOffset] === '"';
    const cellText = isQuoted ? `"${cell.replaceAll('"', '""')}"` : cell;
    cellOffset = rowText.indexOf(delimiter, cellOffset + cellText.length) + 1;
    return isQuoted ? cell : cell.trim();
  });
}

/**
 * Returns the rows that are not empty. After a row with a malformed quote, reading resumes on the
 * next line, so that the quote does not consume the rows below it. A quote that stays open for
 * `MAX_ROW_LENGTH` characters counts as malformed.
 */
export function* readCsvRows(
  csvText: string,
  dialect: CsvDialect,
  firstLine: number,
): BatchedTask<CsvRow[]> {
  const { delimiter, newline } = dialect;
  assertLineLimits(csvText, newline, firstLine);
  const text = removeSpacesBeforeQuotes(csvText, delimiter);
  const rows: CsvRow[] = [];
  let rowOffset = 0;
  let line = firstLine;
  let malformedRowCount = 0;

  /** Advances `rowOffset` and `line`, and returns the line that they pass. */
  function consumeLine(): string {
    const startOffset = rowOffset;
    const newlineOffset = text.indexOf(newline, startOffset);
    rowOffset = newlineOffset === -1 ? text.length : newlineOffset + 1;
    line += 1;
    return text.slice(startOffset, rowOffset);
  }

  /** Consumes the lines of a row, which are several if a quoted cell holds a line end. */
  function consumeRow(cells: string[]): string {
    const lineText = consumeLine();
    if (!lineText.includes('"')) return lineText;
    return lineText + cells.join('').split(newline).slice(1).map(consumeLine).join('');
  }

  function addRow(rawCells: string[]): void {
    const rowLine = line;
    assertColumnCount(rawCells.length, rowLine);
    const cells = trimUnquotedCells(rawCells, consumeRow(rawCells), delimiter);
    if (cells.every((cell) => cell.trim() === '')) return;
    rows.push({ line: rowLine, cells, hasMalformedQuotes: false });
    assertRowCount(rows.length);
  }

  function addMalformedRow(): void {
    malformedRowCount += 1;
    assertMalformedRowCount(malformedRowCount, line);
    rows.push({ line, cells: [], hasMalformedQuotes: true });
    consumeLine();
  }

  /** Stops before a malformed row and before the row that the chunk cuts, unless it is the first. */
  function readChunk(chunk: string): void {
    const { data, errors } = parse<string[]>(chunk, dialect);
    const wholeRowCount = chunk.length < CHUNK_LENGTH ? data.length : data.length - 1;
    const validRowCount = Math.min(wholeRowCount, errors[0]?.row ?? Infinity);
    if (validRowCount === 0) addMalformedRow();
    else data.slice(0, validRowCount).forEach(addRow);
  }

  while (rowOffset < text.length) {
    // Papa Parse drops a leading byte-order mark, which would shift its offsets.
    if (text[rowOffset] === '\ufeff') rowOffset += 1;
    else readChunk(text.slice(rowOffset, rowOffset + CHUNK_LENGTH));
    if (text.length > CHUNK_LENGTH) yield rowOffset / text.length;
  }
  return rows;
}
