import { isDriftOff } from '../presets/preset';
import { isAdFree, type Entitlement } from '../purchases/entitlement';
import type { SessionResult } from '../session/session-result';

export interface AdSchedule {
  entitlement: Entitlement;
  /** An ad follows every Nth completed session. 0 turns those ads off. */
  adFrequency: number;
  /** Includes the session that has just finished. */
  completedCountSinceAd: number;
}

/** An ad that could not be shown stays due until the next completed session. */
export function isAdDue(
  { outcome, preset }: Pick<SessionResult, 'outcome' | 'preset'>,
  { entitlement, adFrequency, completedCountSinceAd }: AdSchedule,
  nowMs: number,
): boolean {
  if (outcome !== 'completed' || isDriftOff(preset) || isAdFree(entitlement, nowMs)) return false;
  return adFrequency > 0 && completedCountSinceAd >= adFrequency;
}
