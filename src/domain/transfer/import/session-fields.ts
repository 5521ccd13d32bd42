import { DAY_MS, SECOND_MS } from '../../time/units';
import type { ZonedTime } from '../../time/utc-offset';
import type { ImportedSession } from './imported-session';
import { RowError } from './row-reader';

/** A longer row of another app is a forgotten timer. */
const MAX_PLAUSIBLE_SEC = DAY_MS / SECOND_MS;

/** What a format reads from one row. */
export interface SessionFields extends Pick<
  ImportedSession,
  'id' | 'mode' | 'actualSec' | 'status' | 'preClarity' | 'postClarity' | 'note'
> {
  start: ZonedTime;
  /** Undefined when the session ended `actualSec` after its start. */
  endedAtMs?: number;
}

export function assertPlausibleDuration(actualSec: number): void {
  if (actualSec > MAX_PLAUSIBLE_SEC) throw new RowError('Longer than 24 hours');
}
