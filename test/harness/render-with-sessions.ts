import type { Session } from '../../src/domain/session/session';
import { createFakeServices } from './fake-services';
import { seedDatabase } from './launch-application';
import { renderApp } from './render-app';

export async function renderWithSessions(
  sessions: Session[],
  initialUrl: string,
  services = createFakeServices(),
) {
  await seedDatabase(services, (transaction) => transaction.putRecords('sessions', sessions));
  return { services, application: await renderApp(services, initialUrl) };
}
