import { getConsentStatus } from '../../domain/analytics/consent';
import type { Core } from '../core';

export function isAnalyticsAllowed(storage: Core['storage']): boolean {
  const status = getConsentStatus(
    storage.getValue('settings'),
    storage.getValue('hasAnalyticsConsent'),
  );
  return status === 'granted';
}

export function setAnalyticsConsent({ storage }: Core, isGranted: boolean): Promise<void> {
  return storage.runTransaction((transaction) => {
    transaction.setValue('hasAnalyticsConsent', isGranted);
    // `updatedAt` is unchanged, so that a Merge on a new phone still takes the backup's settings.
    transaction.setValue('settings', { ...storage.getValue('settings'), analyticsOn: isGranted });
  });
}

/** After this call, only the summary of `sessionId` shows the question. */
export function markConsentQuestionShown({ storage }: Core, sessionId: string): Promise<void> {
  return storage.saveValue('consentQuestionSessionId', sessionId);
}
