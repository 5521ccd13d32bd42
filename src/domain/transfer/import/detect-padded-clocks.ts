import { hasMajority } from './classify-column';
import { normalizeCell, parseDurationSec } from './parse-cell';
import { isTwoPartClock, MAX_PLAUSIBLE_SEC, parseLengthSec } from './parse-length';

// A spreadsheet takes the minutes and seconds of "20:00" for hours and minutes, and pads them with
// zero seconds: "20:00:00" or "08:00:00 PM". Some pad every clock, and others only from "24:00".

const ZERO_SECONDS = /^\d+[:.]\d\d[:.]00/;
const MAX_TYPICAL_SEC = 5 * 3600;

export type LengthParser = typeof parseLengthSec;

function isPaddedClock(text: string, minSec: number): boolean {
  return ZERO_SECONDS.test(normalizeCell(text)) && (parseDurationSec(text) ?? 0) >= minSec;
}

function isLongPaddedClock(text: string): boolean {
  return isPaddedClock(text, MAX_TYPICAL_SEC);
}

/**
 * If `sampledLengths` could be padded, the parser reads "20:00:00" as `parseLengthSec` reads "20:00".
 * Otherwise it is `parseLengthSec`.
 */
export function createLengthParser(sampledLengths: string[]): LengthParser {
  const lengths = sampledLengths.filter((text) => text !== '');
  const canBePadded = hasMajority(
    lengths,
    (text) => isTwoPartClock(text) || isLongPaddedClock(text),
  );
  if (!canBePadded) return parseLengthSec;

  const lengthsUnderADay = lengths.filter((text) => !isPaddedClock(text, MAX_PLAUSIBLE_SEC));
  const padsEveryClock = !lengths.some(isTwoPartClock) && lengthsUnderADay.some(isLongPaddedClock);
  const minPaddedSec = padsEveryClock ? 0 : MAX_PLAUSIBLE_SEC;
  return (text, unit) => {
    const lengthSec = parseLengthSec(text, unit);
    const isMinutesAndSeconds = unit !== 'hours' && isPaddedClock(text, minPaddedSec);
    return lengthSec !== undefined && isMinutesAndSeconds ? lengthSec / 60 : lengthSec;
  };
}
