import { visitItems, type BatchedTask } from '../../../primitives/batched-task';
import { TransferError, type DateCell } from '../transfer-error';
import type { CsvFormat } from './csv-formats';
import type { DateOrder } from './parse-date';
import { createLogTimeParser } from './parse-log-time';
import type { CsvTable } from './read-csv-table';

// Neither a date that starts with its year nor a time of day has an order to detect.
const ORDERLESS_TEXT = /^(?:\d{4}|[\d:]*$)/;
// No locale writes the month first with dots.
const DOTTED_DATE = /^\d+\./;
const MONTH_FIRST = /^(?:0?[1-9]|1[0-2])[./-]/;
const MONTH_SECOND = /^\d\d?[./-](?:0?[1-9]|1[0-2])[./-]/;
const SHORT_DATE = /^(\d\d?)[^\d:]+\d\d?\D+(\d\d?)(?!\d)/;

/** 24-03-14 is also valid with the day first, but no log has more years than days of the month. */
function assertYearIsLast(cells: DateCell[]): void {
  const matches = cells.map(({ text }) => SHORT_DATE.exec(text)).filter((match) => match !== null);
  const days = new Set(matches.map((match) => match[1]));
  const years = new Set(matches.map((match) => match[2]));
  if (years.size <= days.size) return;
  throw new TransferError({ code: 'ambiguous-year' });
}

/**
 * Decides once for a whole file whether 01/02/2024 is in January or in February.
 * `monthFirstPattern` matches the dates of an app that writes the month first, until a spreadsheet
 * rewrites them.
 */
export function* detectDateOrder(
  { rows, getCell }: CsvTable,
  { dateColumns, monthFirstPattern }: Omit<CsvFormat, 'readRow'>,
): BatchedTask<DateOrder> {
  const parseDayFirst = createLogTimeParser('day-first');
  const parseMonthFirst = createLogTimeParser('month-first');
  const cells: DateCell[] = [];
  let dayFirstCell: DateCell | undefined;
  let monthFirstCell: DateCell | undefined;
  const ambiguousCells: DateCell[] = [];

  function classifyCell(cell: DateCell): void {
    cells.push(cell);
    // A cell that fits the order found so far cannot change the result.
    if (dayFirstCell && MONTH_SECOND.test(cell.text)) return;
    if (monthFirstCell && MONTH_FIRST.test(cell.text)) return;
    const dayFirstMs = parseDayFirst(cell.text)?.localMs;
    const monthFirstMs = parseMonthFirst(cell.text)?.localMs;
    if (dayFirstMs === monthFirstMs) return;
    if (monthFirstMs === undefined) dayFirstCell ??= cell;
    else if (dayFirstMs === undefined) monthFirstCell ??= cell;
    else ambiguousCells.push(cell);
  }

  yield* visitItems(rows, (row) =>
    dateColumns.forEach((name) => {
      const text = getCell(row, name).trim();
      if (!ORDERLESS_TEXT.test(text)) classifyCell({ line: row.line, text });
    }),
  );

  if (dayFirstCell && monthFirstCell) {
    throw new TransferError({ code: 'mixed-date-order', dayFirstCell, monthFirstCell });
  }
  if (dayFirstCell) {
    assertYearIsLast(cells);
    return 'day-first';
  }
  const [ambiguousCell] = ambiguousCells;
  if (monthFirstCell || !ambiguousCell) return 'month-first';
  if (ambiguousCells.every(({ text }) => monthFirstPattern?.test(text))) return 'month-first';
  // A day-first spreadsheet misreads a month-first 03/04/2024, and saves it as 03.04.2024.
  if (!monthFirstPattern && ambiguousCells.every(({ text }) => DOTTED_DATE.test(text))) {
    return 'day-first';
  }
  throw new TransferError({ code: 'ambiguous-date-order', cell: ambiguousCell });
}
