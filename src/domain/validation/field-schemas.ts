import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

const MAX_NAME_LENGTH = 40;

/** The messages are shown to the user beside the field. */
export function createRangeSchema({ min, max, step }: NumberRange): z.ZodNumber {
  const rangeMessage = `Choose a value from ${min} to ${max}`;
  const stepMessage = step === 1 ? 'Use a whole number' : `Use steps of ${step}`;
  return z
    .number(rangeMessage)
    .min(min, rangeMessage)
    .max(max, rangeMessage)
    .multipleOf(step, stepMessage);
}

export const idSchema = z.guid();

/** An instant in UTC, as `Date.prototype.toISOString` writes it. */
export const instantSchema = z.iso.datetime();

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
