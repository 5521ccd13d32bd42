import type { Settings } from '../settings/settings';

export type ConsentStatus = 'unanswered' | 'granted' | 'declined';

/** `analyticsOn` is true by default, so only its false value is an answer. */
export function getConsentStatus(
  { analyticsOn }: Settings,
  hasAnalyticsConsent: boolean,
): ConsentStatus {
  if (!analyticsOn) return 'declined';
  return hasAnalyticsConsent ? 'granted' : 'unanswered';
}
