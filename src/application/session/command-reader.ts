import type { QueuedCommand } from '../../domain/session/command';
import { SECOND_MS } from '../../domain/time/units';
import type { Services } from '../../services/services';
import type { ErrorReporter } from '../error-reporter';

// A command queue that stays unreadable must not keep a finished session from being logged.
const READ_TIMEOUT_MS = 15 * SECOND_MS;

/** Consecutive failed reads, on the monotonic clock. */
interface Outage {
  deadlineMs: number;
  lastReadMs: number;
}

interface CommandReader {
  /**
   * Without the queue, a session that a widget paused would be logged as if it had run on. So with
   * `canRetry`, a failed read rejects until the deadline. Otherwise it resolves with no commands.
   */
  readCommands: (canRetry: boolean) => Promise<QueuedCommand[]>;
  /** True from a failed read until a read succeeds or the deadline passes. */
  isRetrying: () => boolean;
}

function isExpired({ deadlineMs, lastReadMs }: Outage): boolean {
  return lastReadMs >= deadlineMs;
}

function addFailedRead(outage: Outage | undefined, nowMs: number): Outage {
  // A suspended app makes no retries, so a gap between two reads starts a new timeout.
  const isContinued = outage && (isExpired(outage) || nowMs - outage.lastReadMs < READ_TIMEOUT_MS);
  return {
    deadlineMs: isContinued ? outage.deadlineMs : nowMs + READ_TIMEOUT_MS,
    lastReadMs: nowMs,
  };
}

export function createCommandReader(
  { clock, commandQueue }: Services,
  { reportError }: ErrorReporter,
): CommandReader {
  let outage: Outage | undefined;

  return {
    readCommands: async (canRetry) => {
      try {
        const commands = await commandQueue.readCommands();
        outage = undefined;
        return commands;
      } catch (error) {
        outage = addFailedRead(outage, clock.getMonotonicMs());
        if (canRetry && !isExpired(outage)) throw error;
        reportError('command-queue', error);
        return [];
      }
    },
    isRetrying: () => outage !== undefined && !isExpired(outage),
  };
}
