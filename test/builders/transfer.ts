import fc from 'fast-check';

import { parseSessionCsv } from '../harness/parse-session-csv';

export const OWN_HEADER = 'id,mode,startedAt,endedAt,actualSec,status,preClarity,postClarity,note';
export const INSIGHT_TIMER_HEADER = 'Started At,Duration,Preset,Activity';
export const FOREST_HEADER = 'Start Time,End Time,Tag,Note,Tree Type,Is Success';
export const GOODTIME_HEADER = 'end,duration,interruptions,label,notes,is_break,is_archived';

export function parseCsvLines(...lines: string[]) {
  return parseSessionCsv(lines.join('\n'));
}

/** Text that is dense in the characters that CSV, JSON and spreadsheets treat specially. */
export const noteArbitrary = fc.string({
  maxLength: 30,
  unit: fc.oneof(
    { weight: 4, arbitrary: fc.constantFrom(...',;"\'=+-@ \t\r\n\\a\0\ufeff\ufffd🙂') },
    { weight: 1, arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }) },
  ),
});
