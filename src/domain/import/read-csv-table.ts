import { TransferError } from '../transfer/transfer-error';
import { CSV_FORMATS, type CsvFormat } from './csv-formats';
import { normalizeKeyword } from './parse-cell';
import { readCsvRows, type CsvDialect, type CsvRow } from './read-csv-rows';

const DELIMITERS = [',', ';', '\t', '|'];
// A title or export details may precede the header.
const HEADER_SEARCH_LENGTH = 8192;
const LINE = /([^\r\n]*)(\r*\n|\r|$)/g;

export interface CsvTable {
  format: CsvFormat;
  columnCount: number;
  /** The rows below the header. */
  rows: CsvRow[];
  /** Returns an empty string when the file or the row lacks the column. */
  getCell: (row: CsvRow, columnName: string) => string;
}

function findFormat(headerKeywords: string[]): CsvFormat | undefined {
  return CSV_FORMATS.find(({ requiredColumns }) =>
    requiredColumns.every((columnName) => headerKeywords.includes(normalizeKeyword(columnName))),
  );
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
  for (const [fullLine, text = '', lineEnd] of csvText
    .slice(0, HEADER_SEARCH_LENGTH)
    .matchAll(LINE)) {
    bodyOffset += fullLine.length;
    line += 1;
    for (const delimiter of DELIMITERS) {
      const dialect: CsvDialect = { delimiter, newline: lineEnd === '\r' ? '\r' : '\n' };
      const headerKeywords = readCsvRows(text, dialect, line)[0]?.cells.map(normalizeKeyword) ?? [];
      const format = findFormat(headerKeywords);
      if (!format) continue;
      return {
        format,
        columnCount: headerKeywords.length,
        rows: readCsvRows(csvText.slice(bodyOffset), dialect, line + 1),
        getCell: createCellGetter(headerKeywords),
      };
    }
  }
  throw new TransferError(
    'unknown-format',
    'This file has an unknown format. It must be a UTF-8 CSV with the columns of Insight Timer, ' +
      'Forest, Goodtime or this app.',
  );
}
