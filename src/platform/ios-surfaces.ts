import type { IosSurfacesModule } from '../../modules/timer-surfaces/timer-surfaces-module';
import type { CommandQueue } from '../services/command-queue';
import type { Device } from '../services/device';
import type { Surfaces } from '../services/surfaces';
import { createCommandQueue } from './command-queue';

export function createIosSurfaces(
  nativeModule: IosSurfacesModule,
  device: Device,
): { commandQueue: CommandQueue; surfaces: Surfaces } {
  return {
    commandQueue: createCommandQueue(nativeModule, device.logError, (listener) => {
      nativeModule.addListener('onReplayRequest', ({ requestId }) => {
        listener()
          .finally(() => nativeModule.finishReplay(requestId))
          .catch((error: unknown) => device.logError('command-queue', error));
      });
    }),
    surfaces: {
      publishSnapshot: (snapshot) => nativeModule.publishSnapshot(JSON.stringify(snapshot)),
    },
  };
}
