import { scaleProgress, type StepRunner } from '../../primitives/batched-task';
import type { Core } from '../core';

/** Receives the finished fraction of an operation, from 0 to 1. */
export type ProgressListener = (fraction: number) => Promise<void> | void;

/** Between two batches, the runner reports its progress and lets the screen render it. */
export function createStepRunner({ services }: Core, onProgress?: ProgressListener): StepRunner {
  return async (startFraction, endFraction, task) => {
    const scaledTask = scaleProgress(startFraction, endFraction, task);
    let step = scaledTask.next();
    for (; !step.done; step = scaledTask.next()) {
      await onProgress?.(step.value);
      await services.clock.yieldThread();
    }
    return step.value;
  };
}
