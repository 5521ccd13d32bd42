import type { AppRegistry } from 'react-native';

import type { AndroidSurfacesModule } from '../../modules/timer-surfaces/timer-surfaces-module';
import { listSurfaceEntries } from '../domain/surfaces/surface-entry';
import type { Clock } from '../services/clock';
import type { CommandQueue } from '../services/command-queue';
import type { Device } from '../services/device';
import type { Surfaces } from '../services/surfaces';
import { createCommandQueue } from './command-queue';

// RefreshTask.kt starts this task after a command, a phase end or a reboot.
const HEADLESS_TASK_NAME = 'RefreshSession';

interface AndroidSurfacesDependencies {
  nativeModule: AndroidSurfacesModule;
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>;
  clock: Clock;
  device: Device;
}

export function createAndroidSurfaces({
  nativeModule,
  appRegistry,
  clock,
  device,
}: AndroidSurfacesDependencies): { commandQueue: CommandQueue; surfaces: Surfaces } {
  return {
    commandQueue: createCommandQueue(nativeModule, device.logError, (listener) =>
      appRegistry.registerHeadlessTask(HEADLESS_TASK_NAME, () => listener),
    ),
    surfaces: {
      publishSnapshot: (snapshot) => {
        const nowMs = clock.getNowMs();
        const entries = listSurfaceEntries(snapshot, nowMs, clock.getUtcOffsetMin(nowMs));
        return nativeModule.publishEntries(JSON.stringify(entries));
      },
    },
  };
}
