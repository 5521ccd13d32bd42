import { unparse } from 'papaparse';

import type { Session } from '../../session/session';
import { MINUTE_MS } from '../../time/units';
import { clampSessionTimes } from '../../validation/incoming-session';
import { escapeFormula } from '../formula-escape';

const LINE_END = '\r\n';
const HEADER = 'id,mode,startedAt,endedAt,actualSec,status,preClarity,postClarity,note';

/** Returns "+05:30" for 330. */
function formatUtcOffset(utcOffsetMin: number): string {
  const absoluteMin = Math.abs(utcOffsetMin);
  const parts = [Math.floor(absoluteMin / 60), absoluteMin % 60];
  const sign = utcOffsetMin < 0 ? '-' : '+';
  return sign + parts.map((part) => String(part).padStart(2, '0')).join(':');
}

function formatLocalInstant(instant: string, utcOffsetMin: number): string {
  const localTime = new Date(Date.parse(instant) + utcOffsetMin * MINUTE_MS);
  return localTime.toISOString().replace('Z', formatUtcOffset(utcOffsetMin));
}

function formatNote(note: string): string {
  const text = escapeFormula(note);
  // Import trims a field unless it is quoted.
  return unparse([[text]], { quotes: text !== text.trim() });
}

// Only the note can need quotes. Passing the whole table to `unparse` would keep an array and a
// chain of partial strings alive for every row.
function formatRow(session: Session): string {
  return [
    session.id,
    session.mode,
    formatLocalInstant(session.startedAt, session.utcOffsetMin),
    formatLocalInstant(session.endedAt, session.utcOffsetMin),
    session.actualSec,
    session.status,
    session.preClarity ?? '',
    session.postClarity ?? '',
    formatNote(session.note),
  ].join(',');
}

/** Returns RFC 4180 text, with the rows in the order of `sessions`. */
export function formatSessionCsv(sessions: readonly Session[]): string {
  return [HEADER, ...sessions.map(clampSessionTimes).map(formatRow)].join(LINE_END) + LINE_END;
}
