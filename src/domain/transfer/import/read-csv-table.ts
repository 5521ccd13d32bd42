import { runSynchronously, type BatchedTask } from '../../../primitives/batched-task';
import { TransferError } from '../transfer-error';
import type { SampledColumn } from './classify-column';
import { KNOWN_FORMATS, type KnownFormat } from './csv-formats';
import { normalizeKeyword } from './parse-cell';
import { readCsvRows, type CsvDialect, type CsvRow } from './read-csv-rows';
import { isTimeColumnName } from './suggest-mapping';

const DELIMITERS = [',', ';', '\t', '|'];
// A title or export details may precede the header.
const HEADER_SEARCH_LENGTH = 8192;
const LINE = /([^\r\n]*)(\r*\n|\r|$)/g;
const STARTS_WITH_DIGIT = /^\d/;
const DATE_DIGITS = /\d[-./]\d\d?[-./]\d|\d{8}/;
const SAMPLE_ROW_COUNT = 50;

interface CsvLine {
  text: string;
  line: number;
  dialect: CsvDialect;
  cells: string[];
  /** The offset of the next line. */
  endOffset: number;
}

export interface CsvTable {
  /** Undefined for a file that needs a column mapping. */
  format: KnownFormat | undefined;
  /** No name is empty or repeated. */
  columnNames: string[];
  /** The rows below the header. */
  rows: CsvRow[];
  /** Returns an empty string when the file or the row lacks the column. */
  getCell: (row: CsvRow, columnName: string) => string;
}

/** Yields each of the first lines once for every delimiter that splits it. */
function* listFirstLines(csvText: string): Generator<CsvLine> {
  let line = 0;
  for (const match of csvText.slice(0, HEADER_SEARCH_LENGTH).matchAll(LINE)) {
    const [fullLine, text = '', lineEnd] = match;
    line += 1;
    for (const delimiter of DELIMITERS.filter((candidate) => text.includes(candidate))) {
      const dialect: CsvDialect = { delimiter, newline: lineEnd === '\r' ? '\r' : '\n' };
      const cells = runSynchronously(readCsvRows(text, dialect, line))[0]?.cells ?? [];
      yield { text, line, dialect, cells, endOffset: match.index + fullLine.length };
    }
  }
}

function getMissingColumns(columnNames: string[], cells: string[]): string[] {
  const keywords = cells.map(normalizeKeyword);
  return columnNames.filter((name) => !keywords.includes(normalizeKeyword(name)));
}

/** A mapping would lose what the missing column holds, such as which rows are breaks. */
function assertNotIncompleteExport({ cells }: CsvLine): void {
  for (const { appName, requiredColumns, optionalColumns } of KNOWN_FORMATS) {
    const columnNames = [...requiredColumns, ...optionalColumns];
    const [columnName, ...otherMissingColumns] = getMissingColumns(columnNames, cells);
    const hasOnlyItsColumns =
      otherMissingColumns.length === 0 && cells.length === columnNames.length - 1;
    // Two names, such as "duration" and "label", could be from any app.
    if (columnName !== undefined && hasOnlyItsColumns && cells.length > 2) {
      throw new TransferError({ code: 'missing-column', appName, columnName });
    }
  }
}

/** Of the lines that hold only names, the one with the most names of times is the header. */
function findGeneralHeader(lines: CsvLine[]): CsvLine | undefined {
  const lastDateLine = lines.findLast(({ text }) => DATE_DIGITS.test(text))?.line ?? 0;
  const candidates = lines.flatMap((header) => {
    const names = header.cells.filter((cell) => cell !== '');
    const timeNameCount = names.filter(isTimeColumnName).length;
    const valueCount = names.filter((name) => STARTS_WITH_DIGIT.test(name)).length;
    const isHeader = timeNameCount > valueCount || (valueCount === 0 && header.line < lastDateLine);
    return isHeader && names.length > 1 ? [{ header, score: names.length + timeNameCount }] : [];
  });
  return candidates.sort((left, right) => right.score - left.score)[0]?.header;
}

function findHeader(csvText: string): { header: CsvLine; format?: KnownFormat } {
  const lines: CsvLine[] = [];
  for (const header of listFirstLines(csvText)) {
    const format = KNOWN_FORMATS.find(
      ({ requiredColumns }) => getMissingColumns(requiredColumns, header.cells).length === 0,
    );
    if (format) return { header, format };
    lines.push(header);
  }
  const header = findGeneralHeader(lines);
  if (header) assertNotIncompleteExport(header);
  if (header && csvText.slice(header.endOffset).trim() !== '') return { header };
  throw new TransferError({ code: 'unknown-format' });
}

function assignColumnNames(headerCells: string[]): string[] {
  const keywords = headerCells.map(normalizeKeyword);
  return headerCells.map((cell, index) => {
    if (cell.trim() === '') return `#${index + 1}`;
    const isRepeated = keywords.indexOf(normalizeKeyword(cell)) < index;
    return isRepeated ? `${cell} #${index + 1}` : cell;
  });
}

function createCellGetter(columnNames: string[]): CsvTable['getCell'] {
  const keywords = columnNames.map(normalizeKeyword);
  const indexByColumnName = new Map<string, number>();
  return ({ cells }, columnName) => {
    let index = indexByColumnName.get(columnName);
    if (index === undefined) {
      index = keywords.indexOf(normalizeKeyword(columnName));
      indexByColumnName.set(columnName, index);
    }
    return index === -1 ? '' : (cells[index] ?? '');
  };
}

/** The header decides the format, the delimiter and the line end. */
export function* readCsvTable(csvText: string): BatchedTask<CsvTable> {
  if (csvText.trim() === '') throw new TransferError({ code: 'empty-file' });
  const { header, format } = findHeader(csvText);
  const columnNames = assignColumnNames(header.cells);
  const rawBody = csvText.slice(header.endOffset);
  const body = format?.repairBody?.(header.text, rawBody) ?? rawBody;
  const rows = yield* readCsvRows(body, header.dialect, header.line + 1);
  return { format, columnNames, rows, getCell: createCellGetter(columnNames) };
}

/** Returns rows from all parts of the file, because a log's first entries are often trials. */
export function sampleRows({ rows }: CsvTable): CsvRow[] {
  const stride = Math.ceil(rows.length / SAMPLE_ROW_COUNT);
  return rows.filter((_row, index) => index % stride === 0);
}

export function sampleColumns(table: CsvTable): SampledColumn[] {
  const rows = sampleRows(table);
  return table.columnNames.map((name) => {
    const cells = rows.map((row) => table.getCell(row, name).trim());
    return { name, cells, values: cells.filter((cell) => cell !== '') };
  });
}
