import { setAnalyticsConsent } from '../../src/application/analytics/consent';
import type { Services } from '../../src/services/services';
import { seedDatabase } from './launch-application';
import { launchWithData } from './launch-with-data';

/** Stores the consent before a launch. */
export function seedConsent(services: Pick<Services, 'database'>) {
  return seedDatabase(services, (transaction) => transaction.setValue('hasAnalyticsConsent', true));
}

export async function launchWithConsent(...parameters: Parameters<typeof launchWithData>) {
  const application = await launchWithData(...parameters);
  await setAnalyticsConsent(application, true);
  return application;
}
