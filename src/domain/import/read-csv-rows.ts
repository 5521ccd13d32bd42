import { parse } from 'papaparse';

import { TransferError } from '../transfer/transfer-error';
import { assertLineLimits, assertRowCount } from './csv-limits';

export interface CsvRow {
  line: number;
  cells: string[];
  hasBrokenQuotes: boolean;
}

export interface CsvDialect {
  delimiter: string;
  /** "\n" also covers CRLF, because the carriage return is trimmed from the last cell. */
  newline: '\n' | '\r';
}

// Each broken quote can cost one more pass over the rest of the file.
const MAX_BROKEN_ROW_COUNT = 20;

/** Papa Parse takes a quote as plain text when a space precedes it. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  const quotedField = new RegExp(`(^|[\\r\\n${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'g');
  return text.replace(quotedField, '$1$2');
}

function trimUnlessQuoted(cell: string, rowText: string): string {
  const trimmedCell = cell.trim();
  if (trimmedCell === cell) return cell;
  return rowText.includes(`"${cell.replaceAll('"', '""')}"`) ? cell : trimmedCell;
}

/**
 * Returns the rows that are not empty. After a row with a broken quote, reading resumes on the
 * next line, so that the quote does not consume the rows below it.
 */
export function readCsvRows(csvText: string, dialect: CsvDialect, firstLine: number): CsvRow[] {
  assertLineLimits(csvText, dialect.newline, firstLine);
  const rows: CsvRow[] = [];
  let line = firstLine;

  /** Returns the text that is left to read. */
  function readUntilBrokenRow(text: string): string {
    let rowOffset = 0;
    parse<string[]>(text, {
      ...dialect,
      // Fast mode splits the whole text into lines before the row limit can apply.
      fastMode: false,
      step: ({ data, errors, meta }, parser) => {
        const rowText = text.slice(rowOffset, meta.cursor);
        if (errors.length > 0) {
          rows.push({ line, cells: [], hasBrokenQuotes: true });
          const [firstLineText = ''] = rowText.split(dialect.newline, 1);
          rowOffset += firstLineText.length + 1;
          line += 1;
          return parser.abort();
        }
        const cells = data.map((cell) => trimUnlessQuoted(cell, rowText));
        if (cells.some((cell) => cell.trim() !== '')) {
          rows.push({ line, cells, hasBrokenQuotes: false });
          assertRowCount(rows.length);
        }
        rowOffset = meta.cursor;
        line += rowText.split(dialect.newline).length - 1;
      },
    });
    return text.slice(rowOffset);
  }

  let remainingText = removeSpacesBeforeQuotes(csvText, dialect.delimiter);
  for (let brokenRowCount = 0; remainingText !== ''; brokenRowCount++) {
    if (brokenRowCount > MAX_BROKEN_ROW_COUNT) {
      throw new TransferError(
        'broken-quotes',
        `Many rows, such as line ${line - 1}, have a misplaced quotation mark. Export the file again.`,
      );
    }
    // Papa Parse drops a leading byte-order mark, which would shift its offsets.
    remainingText = readUntilBrokenRow(remainingText.replace(/^\ufeff+/, ''));
  }
  return rows;
}
