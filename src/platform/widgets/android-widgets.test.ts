import type { TaskProvider } from 'react-native';

import { buildActiveSession, buildFocusPreset } from '../../../test/builders/records';
import { FakeClock, START_MS } from '../../../test/fakes/fake-clock';
import { FakeDevice } from '../../../test/fakes/fake-device';
import { MINUTE_MS } from '../../domain/time/units';
import { buildWidgetSnapshot } from '../../domain/widgets/widget-snapshot';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { createAndroidWidgets } from './android-widgets';

function setUpWidgets() {
  const clock = new FakeClock();
  const taskProviders = new Map<string, TaskProvider>();
  const nativeModule = {
    publishEntries: jest.fn(async (_entriesJson: string) => {}),
    isBackgroundRestricted: jest.fn(),
    hasDeniedPrompt: jest.fn(),
    readCommands: jest.fn(),
    removeCommands: jest.fn(),
  };
  const services = createAndroidWidgets({
    nativeModule,
    appRegistry: { registerHeadlessTask: (name, provider) => taskProviders.set(name, provider) },
    clock,
    device: new FakeDevice(),
  });
  return { clock, taskProviders, nativeModule, ...services };
}

test('passes the entries from the current phase on to Kotlin', async () => {
  const { clock, nativeModule, widgets } = setUpWidgets();
  const lastPreset = buildFocusPreset({ name: 'Writing', workMin: 25, breakMin: 5, cycles: 2 });
  const activeSession = buildActiveSession(lastPreset, START_MS);
  clock.jumpTime(26 * MINUTE_MS);

  await widgets.publishSnapshot(buildWidgetSnapshot({ activeSession, lastPreset }, WIDGET_TEXT));

  expect(JSON.parse(nativeModule.publishEntries.mock.calls[0]![0])).toMatchObject([
    { title: 'Break' },
    { title: 'Focus' },
    { title: 'Writing' },
  ]);
});

test('registers the listener as the headless task that Kotlin starts', () => {
  const { taskProviders, commandQueue } = setUpWidgets();
  const listener = jest.fn();

  commandQueue.setCommandListener(listener);

  expect(taskProviders.get('RefreshSession')?.()).toBe(listener);
});

test('reports that Kotlin does not apply a command itself', () => {
  expect(setUpWidgets().commandQueue.isAppliedNatively).toBe(false);
});
