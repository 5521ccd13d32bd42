import type { Core } from '../core';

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
  { outputs, isForeground }: Core,
  { outputName, getValue, publishValue }: ValueOutput<Value>,
): () => void {
  let publishedJson: string | undefined;

  // Opening the app restores a widget that the user dismissed or the system refused.
  isForeground.subscribe(() => {
    if (isForeground.get()) publishedJson = undefined;
  });

  return outputs.addOutput(outputName, async () => {
    const value = getValue();
    const json = JSON.stringify(value ?? null);
    if (json === publishedJson) return;
    publishedJson = json;
    try {
      await publishValue(value);
    } catch (error) {
      // A failed call may have been applied in part, so no value counts as published after it.
      publishedJson = undefined;
      throw error;
    }
  });
}
