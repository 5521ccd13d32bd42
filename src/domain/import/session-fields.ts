import { DAY_MS, SECOND_MS } from '../time/units';
import type { ImportedSession } from './imported-session';
import type { ZonedTime } from '../time/utc-offset';

/** A longer row of another app is a forgotten timer. */
export const MAX_PLAUSIBLE_SEC = DAY_MS / SECOND_MS;

/** What a format reads from one row. */
export interface SessionFields extends Pick<
  ImportedSession,
  'id' | 'mode' | 'actualSec' | 'status' | 'preClarity' | 'postClarity' | 'note'
> {
  start: ZonedTime;
  /** Undefined when the session ended `actualSec` after its start. */
  endedAtMs?: number;
}
