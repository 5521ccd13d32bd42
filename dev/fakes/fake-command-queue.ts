import type { QueuedCommand } from '../../src/domain/session/command';
import type { CommandQueue } from '../../src/services/widgets';

export class FakeCommandQueue implements CommandQueue {
  isAppliedNatively = true;
  /** Push to this array to queue a command while JavaScript is not running. */
  commands: QueuedCommand[] = [];
  private listener?: () => Promise<void>;

  async readCommands(): Promise<QueuedCommand[]> {
    return [...this.commands];
  }

  async removeCommands(commandIds: string[]): Promise<void> {
    this.commands = this.commands.filter(({ id }) => !commandIds.includes(id));
  }

  setCommandListener(listener: () => Promise<void>): void {
    this.listener = listener;
  }

  /** Queues a command and tells the running app. */
  async sendCommand(command: QueuedCommand): Promise<void> {
    this.commands.push(command);
    await this.listener?.();
  }
}
