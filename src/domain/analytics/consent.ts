import type { Settings } from '../settings/settings';

export type ConsentStatus = 'undecided' | 'granted' | 'declined';

/** `analyticsOn` is true by default, so only its false value is the user's choice. */
export function getConsentStatus(
  { analyticsOn }: Settings,
  hasAnalyticsConsent: boolean,
): ConsentStatus {
  if (!analyticsOn) return 'declined';
  return hasAnalyticsConsent ? 'granted' : 'undecided';
}
