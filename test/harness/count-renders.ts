import { screen } from 'expo-router/testing-library';

import { addLabelsAndPresets, generateSessions } from '../../bench/generate-sessions';
import { startSetup } from '../../src/application/session/start-session';
import { SECOND_MS } from '../../src/domain/time/units';
import { START_MS } from '../fakes/fake-clock';
import { createPreparedDatabase } from '../fakes/prepared-database';
import { createFakeServices } from './fake-services';
import { pressControl } from './operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from './render-app';

/** A native element gets a new props object each time that it renders. */
export function trackRenders(isTracked = (_element: typeof screen.UNSAFE_root) => true) {
  const listElements = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');
  const previousProps = new Set(listElements().map(({ props }) => props));
  return () =>
    listElements()
      .filter(({ props }) => !previousProps.has(props))
      .filter((element) => isTracked(element))
      .map(({ type }) => type);
}

/** Shows a running Focus session, with every tab mounted behind it. */
export async function openSessionOverTabs() {
  const services = createFakeServices();
  const onCommit = jest.fn();
  const application = await renderApp(services, '/', onCommit);
  for (const tabName of ['Meditate', 'Breathe', 'History', 'Settings']) {
    await pressControl('tab', tabName);
  }
  await runAndFlush(() => startSetup(application, 'focus'));
  await pressButton('Open the running session');

  /** Advances in short steps, because React merges all updates of one step into one commit. */
  async function advanceTenSeconds() {
    onCommit.mockClear();
    for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
      await advanceTime(services, SECOND_MS / 4);
    }
  }
  return { onCommit, advanceTenSeconds };
}

export async function countCommitsToOpenHistory(sessionCount: number) {
  const services = createFakeServices();
  const sessions = addLabelsAndPresets(generateSessions(sessionCount, { endMs: START_MS }));
  services.database.readRows = createPreparedDatabase(sessions).readRows;
  const onCommit = jest.fn();
  await renderApp(services, '/settings', onCommit);
  onCommit.mockClear();

  await pressControl('tab', 'History');

  expect(screen.getByText(sessionCount.toLocaleString('en-US'))).toBeOnTheScreen();
  const commitCount = onCommit.mock.calls.length;
  screen.unmount();
  return commitCount;
}
