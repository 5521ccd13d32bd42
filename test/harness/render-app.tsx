import { act, fireEvent, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import { Profiler, type ReactNode } from 'react';

import { ApplicationContext } from '../../src/application/react/hooks';
import type { Session } from '../../src/domain/session/session';
import { flushPromises } from '../fakes/flush-promises';
import { createFakeServices, type FakeServices } from './fake-services';
import { launchApplication, seedDatabase } from './launch-application';

const ROUTES_DIRECTORY = './src/app';

// React's development build reads this clock for every fiber, and captures up to 10,000 element
// stacks in each of its seconds. The app under test reads only `services.clock`.
performance.now = () => 0;

// With a cold cache, loading the routes compiles the whole app. No test's timeout covers an import.
const loadRoute = getMockContext(ROUTES_DIRECTORY);
for (const routePath of loadRoute.keys()) loadRoute(routePath);

/** Runs `task`, then lets the writes and renders that it caused finish. */
export async function runAndFlush(task: () => unknown = () => undefined) {
  await act(async () => {
    await task();
    await flushPromises();
  });
}

/** Renders the real routes. To relaunch, call `screen.unmount()` and pass the same `services`. */
export async function renderApp(services: FakeServices, initialUrl = '/', onCommit = () => {}) {
  const application = await launchApplication(services);
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }: { children: ReactNode }) => (
      <Profiler id="app" onRender={onCommit}>
        <ApplicationContext value={application}>{children}</ApplicationContext>
      </Profiler>
    ),
  });
  await runAndFlush();
  return application;
}

/** Calls the handler without a touch, so the press guard does not delay it. */
export function pressButton(name: string | RegExp) {
  return runAndFlush(() => fireEvent.press(screen.getByRole('button', { name })));
}

/** Passes time with the app on screen. */
export function advanceTime({ clock }: FakeServices, durationMs: number) {
  return runAndFlush(() => clock.advanceTime(durationMs));
}

/** Passes time with the phone locked and the app suspended, then brings the app back. */
export async function suspendApp({ appState, clock }: FakeServices, durationMs: number) {
  await runAndFlush(() => appState.setForeground(false));
  clock.jumpTime(durationMs);
  await runAndFlush(() => appState.setForeground(true));
}

export async function renderWithSessions(
  sessions: Session[],
  initialUrl: string,
  services = createFakeServices(),
) {
  await seedDatabase(services, (transaction) => transaction.putRecords('sessions', sessions));
  return { services, application: await renderApp(services, initialUrl) };
}
