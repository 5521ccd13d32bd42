import type { Session } from '../../src/domain/session/session';
import { createFakeServices } from '../harness/fake-services';
import { seedDatabase } from '../harness/launch-application';
import { renderApp } from '../harness/render-app';

export async function renderWithSessions(
  sessions: Session[],
  initialUrl: string,
  services = createFakeServices(),
) {
  await seedDatabase(services, (transaction) => transaction.putRecords('sessions', sessions));
  return { services, application: await renderApp(services, initialUrl) };
}
