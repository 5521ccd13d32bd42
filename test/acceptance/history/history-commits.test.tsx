import { screen } from 'expo-router/testing-library';

import { addLabelsAndPresets, generateSessions } from '../../../bench/generate-sessions';
import { START_MS } from '../../fakes/fake-clock';
import { createPreparedDatabase } from '../../fakes/prepared-database';
import { createFakeServices } from '../../harness/fake-services';
import { pressControl } from '../../harness/operate-controls';
import { renderApp } from '../../harness/render-app';

async function countCommitsToOpenHistory(sessionCount: number) {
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

test('opening History takes as many commits with 50,000 sessions as with 50', async () => {
  const expected = await countCommitsToOpenHistory(50);

  expect(await countCommitsToOpenHistory(50_000)).toBe(expected);
}, 120_000);
