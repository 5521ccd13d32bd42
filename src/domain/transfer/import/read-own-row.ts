import { MODES } from '../../session/mode';
import { CLARITY_RANGE, sessionSchema } from '../../session/session';
import { idSchema } from '../../validation/field-schemas';
import { unescapeFormula } from '../formula-escape';
import { parseKeyword, parseNumber } from './parse-cell';
import type { RowReader } from './row-reader';
import { assertPlausibleDuration, type SessionFields } from './session-fields';

const STATUSES = sessionSchema.shape.status.options;
const CLARITY_EXPECTATION = `a whole number from ${CLARITY_RANGE.min} to ${CLARITY_RANGE.max}`;

function parseClarity(text: string): number | undefined {
  const clarity = parseNumber(text) ?? NaN;
  const isInRange = clarity >= CLARITY_RANGE.min && clarity <= CLARITY_RANGE.max;
  return isInRange && Number.isInteger(clarity) ? clarity : undefined;
}

function readClarity(row: RowReader, columnName: string): number | undefined {
  if (!row.hasValue(columnName)) return undefined;
  return row.readValue(columnName, parseClarity, CLARITY_EXPECTATION);
}

/** Reads a row of this app's own CSV. An id that is not a uuid counts as missing. */
export function readOwnRow(row: RowReader): SessionFields {
  const start = row.readTime('startedAt');
  const endedAtMs = row.hasValue('endedAt') ? row.readTime('endedAt').timestampMs : undefined;
  const actualSec = Math.round(row.readValue('actualSec', parseNumber, 'a number'));
  if (endedAtMs === undefined) assertPlausibleDuration(actualSec);
  return {
    // This app's ids are lowercase, and Merge compares them exactly.
    id: idSchema.safeParse(row.getText('id').trim().toLowerCase()).data,
    mode: row.readValue('mode', (text) => parseKeyword(text, MODES), 'focus, meditate or breathe'),
    start,
    endedAtMs,
    actualSec,
    status: row.readValue('status', (text) => parseKeyword(text, STATUSES), STATUSES.join(' or ')),
    preClarity: readClarity(row, 'preClarity'),
    postClarity: readClarity(row, 'postClarity'),
    note: unescapeFormula(row.getText('note')),
  };
}
