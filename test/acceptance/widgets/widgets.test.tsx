import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import type { QueuedCommand } from '../../../src/domain/session/command';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildUuid } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { createFakeServices } from '../../harness/fake-services';
import { pressStart } from '../../harness/operate-controls';
import { advanceTime, pressButton, renderApp, runAndFlush } from '../../harness/render-app';

const START_COMMAND: QueuedCommand = {
  id: buildUuid(),
  type: 'start',
  sessionId: buildUuid(),
  timestampMs: START_MS,
};

test('a tap on a widget opens a session whose start is still in the queue', async () => {
  const services = createFakeServices();
  await renderApp(services);
  services.commandQueue.commands.push(START_COMMAND);

  await runAndFlush(() => router.navigate('/session'));

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a launch opens a session whose start is replayed after the first render', async () => {
  const services = createFakeServices();
  services.commandQueue.commands.push(START_COMMAND);
  jest.spyOn(services.commandQueue, 'readCommands').mockResolvedValueOnce([]);

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a tap on an idle widget opens the last mode', async () => {
  await renderApp(createFakeServices(), '/session');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('Done returns to the tabs after a widget was tapped with the mixer open', async () => {
  const { services } = await pressStart(buildFocusPreset({ workMin: 25, cycles: 1 }));
  await pressButton(/^Mixer/);
  await runAndFlush(() => router.navigate('/session'));
  await advanceTime(services, 25 * MINUTE_MS);

  await pressButton('Done');

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Focus');
});
