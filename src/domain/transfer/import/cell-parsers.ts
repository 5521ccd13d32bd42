import { memoizeFunction } from '../../../primitives/memoize';
import {
  CLARITY_RANGE,
  MODES,
  sessionSchema,
  type Mode,
  type Session,
} from '../../session/session';
import { parseBoolean, parseKeyword, parseNumber } from './parse-cell';
import type { TimeParser } from './parse-clock-time';
import type { DateOrder } from './parse-date';
import { createDateTimeParser } from './parse-date-time';

const STATUSES = sessionSchema.shape.status.options;

/** The parsers of one file's cells. They are memoized, because a column repeats its values. */
export interface CellParsers {
  parseTime: TimeParser;
  parseBoolean: (text: string) => boolean | undefined;
  parseMode: (text: string) => Mode | undefined;
  parseStatus: (text: string) => Session['status'] | undefined;
  parseClarity: (text: string) => number | undefined;
}

function parseClarity(text: string): number | undefined {
  const clarity = parseNumber(text) ?? NaN;
  const isInRange = clarity >= CLARITY_RANGE.min && clarity <= CLARITY_RANGE.max;
  return isInRange && Number.isInteger(clarity) ? clarity : undefined;
}

export function createCellParsers(dateOrder: DateOrder): CellParsers {
  return {
    parseTime: createDateTimeParser(dateOrder),
    parseBoolean: memoizeFunction(parseBoolean),
    parseMode: memoizeFunction((text) => parseKeyword(text, MODES)),
    parseStatus: memoizeFunction((text) => parseKeyword(text, STATUSES)),
    parseClarity: memoizeFunction(parseClarity),
  };
}
