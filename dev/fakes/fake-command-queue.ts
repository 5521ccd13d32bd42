import type { QueuedCommand } from '../../src/domain/session/queued-command';
import type { CommandQueue } from '../../src/services/command-queue';

export class FakeCommandQueue implements CommandQueue {
  /** Push to this array to queue a command while JavaScript is not running. */
  commands: QueuedCommand[] = [];
  private listener?: () => void;

  async readCommands(): Promise<QueuedCommand[]> {
    return [...this.commands];
  }

  async removeCommands(commandIds: string[]): Promise<void> {
    this.commands = this.commands.filter(({ id }) => !commandIds.includes(id));
  }

  setCommandListener(listener: () => void): void {
    this.listener = listener;
  }

  /** Queues a command and tells the running app. */
  sendCommand(command: QueuedCommand): void {
    this.commands.push(command);
    this.listener?.();
  }
}
