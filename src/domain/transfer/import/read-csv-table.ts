import { TransferError } from '../transfer-error';
import { CSV_FORMATS, type CsvFormat } from './csv-formats';
import { normalizeKeyword } from './parse-cell';
import { readCsvRows, type CsvDialect, type CsvRow } from './read-csv-rows';

const DELIMITERS = [',', ';', '\t', '|'];
// A title or export details may precede the header.
const HEADER_SEARCH_LENGTH = 8192;
const LINE = /([^\r\n]*)(\r*\n|\r|$)/g;
const UNKNOWN_FORMAT_MESSAGE =
  'This file has an unknown format. It must be a UTF-8 CSV with the columns of Insight Timer, ' +
  'Forest, Goodtime or this app.';

export interface CsvTable {
  format: CsvFormat;
  columnCount: number;
  /** The rows below the header. */
  rows: CsvRow[];
  /** Returns an empty string when the file or the row lacks the column. */
  getCell: (row: CsvRow, columnName: string) => string;
}

function getMissingColumns({ requiredColumns }: CsvFormat, headerKeywords: string[]): string[] {
  return requiredColumns.filter((name) => !headerKeywords.includes(normalizeKeyword(name)));
}

function findFormat(headerKeywords: string[]): CsvFormat | undefined {
  return CSV_FORMATS.find((format) => getMissingColumns(format, headerKeywords).length === 0);
}

/** Returns a message when the header lacks only one of a format's columns. */
function describeMissingColumn(headerKeywords: string[]): string | undefined {
  for (const format of CSV_FORMATS) {
    const missingColumns = getMissingColumns(format, headerKeywords);
    // One matching name, such as "duration", could be from any app.
    if (missingColumns.length === 1 && format.requiredColumns.length > 2) {
      return `This looks like an export of ${format.appName}, but its “${missingColumns[0]}” column is missing.`;
    }
  }
  return undefined;
}

function createCellGetter(headerKeywords: string[]): CsvTable['getCell'] {
  const indexByColumnName: Record<string, number> = {};
  return ({ cells }, columnName) => {
    indexByColumnName[columnName] ??= headerKeywords.indexOf(normalizeKeyword(columnName));
    return cells[indexByColumnName[columnName]] ?? '';
  };
}

/** The first line that names a format's columns decides the format, delimiter and line end. */
export function readCsvTable(csvText: string): CsvTable {
  if (csvText.trim() === '') throw new TransferError('empty-file', 'This file is empty.');

  let bodyOffset = 0;
  let line = 0;
  let missingColumnMessage: string | undefined;
  for (const [fullLine, text = '', lineEnd] of csvText
    .slice(0, HEADER_SEARCH_LENGTH)
    .matchAll(LINE)) {
    bodyOffset += fullLine.length;
    line += 1;
    for (const delimiter of DELIMITERS) {
      const dialect: CsvDialect = { delimiter, newline: lineEnd === '\r' ? '\r' : '\n' };
      const headerKeywords = readCsvRows(text, dialect, line)[0]?.cells.map(normalizeKeyword) ?? [];
      const format = findFormat(headerKeywords);
      missingColumnMessage ??= describeMissingColumn(headerKeywords);
      if (!format) continue;
      const bodyText = csvText.slice(bodyOffset);
      return {
        format,
        columnCount: headerKeywords.length,
        rows: readCsvRows(format.repairBody?.(text, bodyText) ?? bodyText, dialect, line + 1),
        getCell: createCellGetter(headerKeywords),
      };
    }
  }
  throw new TransferError('unknown-format', missingColumnMessage ?? UNKNOWN_FORMAT_MESSAGE);
}
