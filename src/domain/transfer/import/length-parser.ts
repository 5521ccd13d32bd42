import { hasMajority } from './classify-column';
import { normalizeCell, parseDurationSec } from './parse-cell';
import { isTwoPartClock, MAX_PLAUSIBLE_SEC, parseLengthSec } from './parse-length';

// A spreadsheet takes the minutes and seconds of "3:00" for hours and minutes, and pads them with
// zero seconds: "03:00:00" or "03:00:00 AM". Some pad every clock, and others only from "24:00".

const ZERO_SECONDS = /^\d+[:.]\d\d[:.]00/;
const NONZERO_SECONDS = /^\d+[:.]\d\d?[:.](?!00)\d/;
// As minutes and seconds, a shorter clock is under a minute, which is no session.
const MIN_PADDED_SEC = 3600;
// Few sessions last longer, so such clocks can be padded even beside clocks with seconds.
const MAX_TYPICAL_SEC = 5 * 3600;
// A few rows, such as a forgotten timer or a total, say nothing about the others.
const MAX_OUTLIER_FRACTION = 0.1;
// Among sessions of 24 minutes or more, "2:00:00" is two hours, but "3:00:00" is three minutes.
const MAX_HOUR_ROW_SEC = 2 * 3600;

export type LengthParser = typeof parseLengthSec;

function hasZeroSeconds(text: string, minSec: number): boolean {
  return ZERO_SECONDS.test(normalizeCell(text)) && (parseDurationSec(text) ?? 0) >= minSec;
}

function isCommon(lengths: string[], isMatch: (text: string) => boolean): boolean {
  return lengths.filter(isMatch).length > lengths.length * MAX_OUTLIER_FRACTION;
}

function canBePadded(lengths: string[]): boolean {
  const statesSeconds = isCommon(lengths, (text) => NONZERO_SECONDS.test(normalizeCell(text)));
  const minSec = statesSeconds ? MAX_TYPICAL_SEC : MIN_PADDED_SEC;
  return hasMajority(lengths, (text) => isTwoPartClock(text) || hasZeroSeconds(text, minSec));
}

function isEveryClockPadded(lengths: string[]): boolean {
  if (lengths.some(isTwoPartClock)) return false;
  const isOverADay = (text: string): boolean => hasZeroSeconds(text, MAX_PLAUSIBLE_SEC);
  if (!isCommon(lengths, isOverADay)) return true;
  return lengths.some((text) => !isOverADay(text) && hasZeroSeconds(text, MAX_HOUR_ROW_SEC + 1));
}

/**
 * If `sampledLengths` could be padded, the parser reads "03:00:00" as `parseLengthSec` reads "3:00",
 * so its value depends on the unit. Otherwise it is `parseLengthSec`.
 */
export function createLengthParser(sampledLengths: string[]): LengthParser {
  const lengths = sampledLengths.filter((text) => text !== '');
  if (!canBePadded(lengths)) return parseLengthSec;

  const minPaddedSec = isEveryClockPadded(lengths) ? 0 : MAX_PLAUSIBLE_SEC;
  return (text, unit) => {
    const lengthSec = parseLengthSec(text, unit);
    const isMinutesAndSeconds = unit !== 'hours' && hasZeroSeconds(text, minPaddedSec);
    return lengthSec !== undefined && isMinutesAndSeconds ? lengthSec / 60 : lengthSec;
  };
}
