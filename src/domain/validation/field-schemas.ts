import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const MAX_NAME_LENGTH = 40;
const MAX_TIMESTAMP_MS = 8.64e15;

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

// `toISOString` gives a year outside 0000 to 9999 a sign and six digits.
const expandedYearInstantSchema = z
  .string()
  .refine((text) => /^[+-]\d{6}-/.test(text) && new Date(text).toJSON() === text);

/** An instant in UTC, as `Date.prototype.toISOString` writes it. Stored rows hold any year. */
export const instantSchema = z.union([z.iso.datetime(), expandedYearInstantSchema]);

/** Milliseconds since the epoch, within the range of `Date`. */
export const timestampMsSchema = z.number().min(-MAX_TIMESTAMP_MS).max(MAX_TIMESTAMP_MS);

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

/** Ignores letter case and surrounding white space. */
export function isSameName(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}

/** The first message of each invalid field, keyed by its dotted path. */
export type FieldErrors = Partial<Record<string, string>>;

export function getFieldErrors(schema: z.ZodType, value: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of schema.safeParse(value).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}
