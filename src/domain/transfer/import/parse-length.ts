import { DAY_MS, SECOND_MS } from '../../time/units';
import { normalizeCell, convertToNumber, parseDurationSec, parseNumber } from './parse-cell';

/** A longer row of another app is a forgotten timer. */
export const MAX_PLAUSIBLE_SEC = DAY_MS / SECOND_MS;

export const LENGTH_UNITS = ['hours', 'minutes', 'seconds', 'milliseconds', 'days'] as const;
export type LengthUnit = (typeof LENGTH_UNITS)[number];

const UNIT_SEC: Record<LengthUnit, number> = {
  hours: 3600,
  minutes: 60,
  seconds: 1,
  milliseconds: 0.001,
  days: DAY_MS / SECOND_MS,
};

const DECIMAL = /^\d*[.,]\d+$/;
const TWO_PART_CLOCK = /^(\d+):([0-5]?\d(?:[.,]\d+)?)$/;
const AMOUNT = String.raw`(\d+(?:[.,]\d+)?) ?`;
const HOURS_UNIT = /(?:h(?:ours?|rs?|oras?)?|std|stunden?|時間)\.? ?/.source;
const MINUTES_UNIT = /(?:m|mins?|minut(?:e[sn]?|os?)|分)\.? ?/.source;
const SECONDS_UNIT = /(?:s|sec(?:ond)?s?|sek(?:unden?)?|seg(?:undos?)?|秒)\.?/.source;
// "1 hr 5 mins", "1.5h", "1 Std. 5 Min.", "1時間5分", and ISO 8601's "PT25M".
const AMOUNTS_WITH_UNITS = new RegExp(
  String.raw`^(?:pt)?(?=\d)(?:${AMOUNT}${HOURS_UNIT})?(?:${AMOUNT}${MINUTES_UNIT})?` +
    `(?:${AMOUNT}${SECONDS_UNIT})?$`,
);

export function isTwoPartClock(text: string): boolean {
  return TWO_PART_CLOCK.test(normalizeCell(text));
}

function sumSeconds(hours = '0', minutes = '0', seconds = '0'): number {
  return convertToNumber(hours) * 3600 + convertToNumber(minutes) * 60 + convertToNumber(seconds);
}

function parseAmountSec(cell: string, unitSec: number): number | undefined {
  const amount = parseNumber(cell);
  const lengthSec = amount === undefined ? undefined : amount * unitSec;
  // "1.250" is 1,250 seconds, but one and a quarter minutes or hours.
  const canBeGrouped = unitSec <= 1 && lengthSec !== undefined && lengthSec <= MAX_PLAUSIBLE_SEC;
  return !canBeGrouped && DECIMAL.test(cell) ? convertToNumber(cell) * unitSec : lengthSec;
}

/**
 * A plain number needs `unit`. "1:30" is minutes and seconds unless `unit` is hours. Every other
 * form states its own units.
 */
export function parseLengthSec(text: string, unit?: LengthUnit): number | undefined {
  const durationSec = parseDurationSec(text);
  if (durationSec !== undefined) return durationSec;
  const cell = normalizeCell(text);
  const clockMatch = TWO_PART_CLOCK.exec(cell);
  if (clockMatch) {
    const [, first, second] = clockMatch;
    return unit === 'hours' ? sumSeconds(first, second) : sumSeconds('0', first, second);
  }
  const unitsMatch = AMOUNTS_WITH_UNITS.exec(cell);
  if (unitsMatch) return sumSeconds(unitsMatch[1], unitsMatch[2], unitsMatch[3]);
  return unit && parseAmountSec(cell, UNIT_SEC[unit]);
}
