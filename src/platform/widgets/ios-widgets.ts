import type { IosWidgetsModule } from '../../../modules/timer-widgets/timer-widgets-module';
import type { Device } from '../../services/device';
import type { CommandQueue, Widgets } from '../../services/widgets';
import { createCommandQueue } from './command-queue';

export function createIosWidgets(
  nativeModule: IosWidgetsModule,
  device: Device,
): { commandQueue: CommandQueue; widgets: Widgets } {
  return {
    commandQueue: createCommandQueue(nativeModule, device.logError, {
      isAppliedNatively: true,
      setCommandListener: (listener) => {
        nativeModule.addListener('onReplayRequest', ({ requestId }) => {
          listener()
            .finally(() => nativeModule.finishReplay(requestId))
            .catch((error: unknown) => device.logError('command-queue', error));
        });
      },
    }),
    widgets: {
      publishSnapshot: (snapshot) => nativeModule.publishSnapshot(JSON.stringify(snapshot)),
    },
  };
}
