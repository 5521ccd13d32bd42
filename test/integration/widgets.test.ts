import type { TaskProvider } from 'react-native';

import { startSession } from '../../src/application/session/start-session';
import { MINUTE_MS } from '../../src/domain/time/units';
import { createAndroidWidgets } from '../../src/platform/widgets/android-widgets';
import { createIosWidgets } from '../../src/platform/widgets/ios-widgets';
import { buildFocusPreset, buildQueuedCommand } from '../builders/records';
import { FakeWidgetsModule } from '../fakes/fake-widgets-module';
import { createFakeServices } from '../harness/fake-services';
import { launchApplication } from '../harness/launch-application';

/** Starts 25 minutes of work, and queues a widget's Pause after 10 minutes. */
async function enqueuePause(
  services: Parameters<typeof launchApplication>[0],
  nativeModule: FakeWidgetsModule,
) {
  const application = await launchApplication(services);
  await startSession(application, { preset: buildFocusPreset({ workMin: 25 }) });
  await services.clock.advanceTime(10 * MINUTE_MS);
  const sessionId = application.storage.getValue('activeSession')?.id;
  nativeModule.commands.push(buildQueuedCommand('pause', services.clock.getNowMs(), sessionId));
}

test('on iOS, the paused snapshot is published before the intent returns', async () => {
  const services = createFakeServices();
  const nativeModule = new FakeWidgetsModule();
  const widgetServices = createIosWidgets(nativeModule, services.device);
  await enqueuePause({ ...services, ...widgetServices }, nativeModule);

  await nativeModule.requestReplay();

  expect(nativeModule.published).toMatchObject({
    session: { isPaused: true, anchorElapsedMs: 10 * MINUTE_MS },
  });
});

test('on Android, the paused entry is published before the headless task ends', async () => {
  const services = createFakeServices();
  const nativeModule = new FakeWidgetsModule();
  const taskProviders = new Map<string, TaskProvider>();
  const widgetServices = createAndroidWidgets({
    ...services,
    nativeModule,
    appRegistry: { registerHeadlessTask: (name, provider) => taskProviders.set(name, provider) },
  });
  await enqueuePause({ ...services, ...widgetServices }, nativeModule);
  const runTask = taskProviders.get('RefreshSession')!();

  await runTask({});

  expect(nativeModule.published).toMatchObject([
    { title: 'Paused', command: 'resume', stoppedClockSec: 900 },
  ]);
});
