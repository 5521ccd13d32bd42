import { fireEvent, screen } from 'expo-router/testing-library';

import type { Session } from '../../src/domain/session/session';
import { createFakeServices } from '../harness/fake-services';
import { seedDatabase } from '../harness/launch-application';
import { renderApp, runAndFlush } from '../harness/render-app';

export async function renderWithSessions(
  sessions: Session[],
  initialUrl: string,
  services = createFakeServices(),
) {
  await seedDatabase(services, (transaction) => transaction.putRecords('sessions', sessions));
  return { services, application: await renderApp(services, initialUrl) };
}

export function pressControl(role: string, name: string) {
  return runAndFlush(() => fireEvent.press(screen.getByRole(role, { name })));
}
