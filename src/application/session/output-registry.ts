import isEqual from 'fast-deep-equal';

import type { Observable } from '../../primitives/observable';
import { createTaskQueue } from '../../primitives/task-queue';
import type { ErrorReporter } from '../error-reporter';
import type { SessionController } from './session-controller';

export interface OutputRegistry {
  /**
   * `updateOutput` makes one service match the stored session, and must be idempotent. It runs
   * after each update of the controller, never twice at once, and its failure affects nothing else.
   * Returns a function that requests a further run.
   */
  addOutput: (outputName: string, updateOutput: () => Promise<void> | void) => () => void;
  /** Resolves when no output has a run pending. A background task awaits this before it exits. */
  waitUntilIdle: () => Promise<void>;
}

export function createOutputRegistry(
  controller: SessionController,
  { reportError }: ErrorReporter,
): OutputRegistry {
  const pendingRuns = new Set<Promise<void>>();
  // Before the first update, the stored session may lack commands that a widget has queued.
  let isSessionCurrent = false;
  controller.subscribeToUpdates(() => {
    isSessionCurrent = true;
  });

  return {
    addOutput: (outputName, updateOutput) => {
      const enqueueTask = createTaskQueue();
      let isRunQueued = false;

      function requestRun(): void {
        if (!isSessionCurrent || isRunQueued) return;
        isRunQueued = true;
        const run = enqueueTask(async () => {
          isRunQueued = false;
          await updateOutput();
        })
          .catch((error: unknown) => reportError(outputName, error))
          .finally(() => pendingRuns.delete(run));
        pendingRuns.add(run);
      }

      controller.subscribeToUpdates(requestRun);
      return requestRun;
    },
    waitUntilIdle: async () => {
      while (pendingRuns.size > 0) await Promise.all(pendingRuns);
    },
  };
}

interface ValueOutputDependencies {
  outputs: OutputRegistry;
  isForeground: Observable<boolean>;
  localeKey: Observable<string>;
}

interface ValueOutput<Value> {
  outputName: string;
  getValue: () => Value;
  publishValue: (value: Value) => Promise<void>;
}

/**
 * Adds an output that publishes only a changed value, because both systems rate-limit updates of
 * widgets and notifications. Returns a function that requests a further run.
 */
export function addValueOutput<Value>(
  { outputs, isForeground, localeKey }: ValueOutputDependencies,
  { outputName, getValue, publishValue }: ValueOutput<Value>,
): () => void {
  let lastPublished: { value: Value } | undefined;

  // Opening the app restores a value that the user dismissed or the system rejected.
  isForeground.subscribe(() => {
    if (isForeground.get()) lastPublished = undefined;
  });
  // A service can add text of its own to an unchanged value.
  localeKey.subscribe(() => {
    lastPublished = undefined;
  });

  return outputs.addOutput(outputName, async () => {
    const value = getValue();
    if (lastPublished && isEqual(value, lastPublished.value)) return;
    lastPublished = { value };
    try {
      await publishValue(value);
    } catch (error) {
      // A failed call may have been applied in part, so no value counts as published after it.
      lastPublished = undefined;
      throw error;
    }
  });
}
