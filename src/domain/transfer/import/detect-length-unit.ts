import { MIN_LOGGED_SEC } from '../../session/progress';
import { TransferError, type ClockSeconds } from '../transfer-error';
import { hasMajority } from './classify-column';
import { UNIT_WORDS } from './column-words';
import type { LengthParser } from './length-parser';
import { parseDurationSec, splitHeaderWords } from './parse-cell';
import { isTwoPartClock, LENGTH_UNITS, MAX_PLAUSIBLE_SEC, type LengthUnit } from './parse-length';
import { readRowTimes, type TimeFormat } from './read-row-times';
import { RowError, type RowReader } from './row-reader';

// Pauses shorten a length, and rounding can lengthen it. Two units differ by a factor of 24 or more.
const MIN_ELAPSED_RATIO = 0.1;
const MAX_ELAPSED_RATIO = 2;
// "7:30" can be a working day, but a typical "10:00" or more is minutes and seconds.
// Likewise, "0.3" can be a fraction of a day, but a typical "0.5" is hours.
const MAX_WORKING_DAY_SEC = 10 * 3600 - 1;
// A spreadsheet stores 0:30 as 0.0208 days, also under "Hours". As hours, these are under 5 minutes.
const SMALL_FRACTION = /^0?[.,]0[0-7]/;

interface LengthCell {
  text: string;
  getLengthSec: (unit: LengthUnit) => number;
  elapsedSec: number | undefined;
}

function tryFindElapsedSec(row: RowReader, timeFormat: TimeFormat): number | undefined {
  try {
    return readRowTimes(row, timeFormat).elapsedSec;
  } catch (error) {
    // The preview lists this row with its error.
    if (error instanceof RowError) return undefined;
    throw error;
  }
}

function matchesElapsedTime(
  { getLengthSec, elapsedSec = 0 }: LengthCell,
  unit: LengthUnit,
): boolean {
  const ratio = getLengthSec(unit) / elapsedSec;
  return ratio >= MIN_ELAPSED_RATIO && ratio <= MAX_ELAPSED_RATIO;
}

function isPlausibleLength({ text, getLengthSec }: LengthCell, unit: LengthUnit): boolean {
  const lengthSec = getLengthSec(unit);
  const maxSec = isTwoPartClock(text) || unit === 'days' ? MAX_WORKING_DAY_SEC : MAX_PLAUSIBLE_SEC;
  return lengthSec >= MIN_LOGGED_SEC && lengthSec <= maxSec;
}

/** Returns the unit that suits at least half of `cells`, if no other unit does. */
function findOnlyUnit(
  cells: LengthCell[],
  isMatch: (cell: LengthCell, unit: LengthUnit) => boolean,
): LengthUnit | undefined {
  const hasOnlyClocks = cells.every(({ text }) => text.includes(':'));
  const candidates: readonly LengthUnit[] = hasOnlyClocks ? ['hours', 'minutes'] : LENGTH_UNITS;
  const units = candidates.filter((unit) => hasMajority(cells, (cell) => isMatch(cell, unit)));
  return units.length === 1 ? units[0] : undefined;
}

/** Under "Minutes" or "mm:ss", "01:30:00" can be 90 minutes or a padded 1:30. */
function canBeUnpaddedClocks(cells: LengthCell[]): boolean {
  const typicalClocks = cells.filter(
    ({ text }) => (parseDurationSec(text) ?? Infinity) <= MAX_WORKING_DAY_SEC,
  );
  return typicalClocks.length > cells.length / 2;
}

/** Returns undefined for a plain number, which can also be seconds. */
function findClockSeconds({ getLengthSec }: LengthCell): ClockSeconds | undefined {
  const minutes = getLengthSec('minutes');
  return minutes === getLengthSec('seconds')
    ? { hours: getLengthSec('hours'), minutes }
    : undefined;
}

/**
 * The time from start to end settles the unit, then the column's name, then the size of its values.
 * Returns undefined when no value depends on a unit, and throws when nothing settles it.
 */
export function detectLengthUnit(
  rows: RowReader[],
  columnName: string | undefined,
  timeFormat: TimeFormat,
  parseLength: LengthParser,
): LengthUnit | undefined {
  if (columnName === undefined) return undefined;
  const cells = rows
    .map((row): LengthCell => ({
      text: row.getText(columnName),
      getLengthSec: (unit) => parseLength(row.getText(columnName), unit) ?? 0,
      elapsedSec: tryFindElapsedSec(row, timeFormat),
    }))
    .filter(({ getLengthSec }) => getLengthSec('hours') !== getLengthSec('minutes'));
  const words = splitHeaderWords(columnName);
  const namedUnit = LENGTH_UNITS.find((unit) => UNIT_WORDS[unit].test(words));
  if (!cells[0]) return namedUnit;

  const timedCells = cells.filter(({ elapsedSec = 0 }) => elapsedSec > 0);
  const canBeDays = hasMajority(cells, ({ text }) => SMALL_FRACTION.test(text));
  const isNameDoubtful =
    (canBeDays && namedUnit !== 'days') || (canBeUnpaddedClocks(cells) && namedUnit !== 'hours');
  const unit =
    findOnlyUnit(timedCells, matchesElapsedTime) ??
    (isNameDoubtful ? undefined : namedUnit) ??
    findOnlyUnit(cells, isPlausibleLength);
  if (unit) return unit;
  throw new TransferError({
    code: 'ambiguous-length-unit',
    columnName,
    text: cells[0].text,
    clockSec: findClockSeconds(cells[0]),
  });
}
