import { z } from 'zod';

import type { CommandQueueModule } from '../../../modules/timer-widgets/timer-widgets-module';
import { queuedCommandSchema, type QueuedCommand } from '../../domain/session/command';
import type { Device } from '../../services/device';
import type { CommandQueue } from '../../services/widgets';

const storedCommandsSchema = z.array(z.looseObject({ id: z.string() }));

export function createCommandQueue(
  nativeModule: CommandQueueModule,
  logError: Device['logError'],
  platformFields: Pick<CommandQueue, 'isAppliedNatively' | 'setCommandListener'>,
): CommandQueue {
  /** Removes an invalid command, so that it does not block the later commands. */
  async function readCommands(): Promise<QueuedCommand[]> {
    const commandsJson = await nativeModule.readCommands();
    const commands: QueuedCommand[] = [];
    for (const storedCommand of storedCommandsSchema.parse(JSON.parse(commandsJson))) {
      const result = queuedCommandSchema.safeParse(storedCommand);
      if (result.success) {
        commands.push(result.data);
      } else {
        logError('command-queue', result.error);
        await nativeModule.removeCommands([storedCommand.id]);
      }
    }
    return commands;
  }

  return {
    ...platformFields,
    readCommands,
    removeCommands: (commandIds) => nativeModule.removeCommands(commandIds),
  };
}
