import type { AppRegistry } from 'react-native';

import type { AndroidWidgetsModule } from '../../../modules/timer-widgets/timer-widgets-module';
import { listWidgetEntries } from '../../domain/widgets/widget-snapshot';
import type { Clock } from '../../services/clock';
import type { Device } from '../../services/device';
import type { CommandQueue, Widgets } from '../../services/widgets';
import { WIDGET_TEXT } from '../../text/widgets/widget-text';
import { createCommandQueue } from './command-queue';

// RefreshTask.kt starts this task after a command, a phase end or a reboot.
const HEADLESS_TASK_NAME = 'RefreshSession';

interface AndroidWidgetsDependencies {
  nativeModule: AndroidWidgetsModule;
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>;
  clock: Clock;
  device: Device;
}

export function createAndroidWidgets({
  nativeModule,
  appRegistry,
  clock,
  device,
}: AndroidWidgetsDependencies): { commandQueue: CommandQueue; widgets: Widgets } {
  return {
    commandQueue: createCommandQueue(nativeModule, device.logError, {
      isAppliedNatively: false,
      setCommandListener: (listener) =>
        appRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => listener),
    }),
    widgets: {
      publishSnapshot: (snapshot) => {
        const nowMs = clock.getNowMs();
        const entries = listWidgetEntries(
          snapshot,
          nowMs,
          clock.getUtcOffsetMin(nowMs),
          WIDGET_TEXT,
        );
        return nativeModule.publishEntries(JSON.stringify(entries));
      },
    },
  };
}
