import { z } from 'zod';

/** A schema gives one of these as a check's message. Zod's own messages become `invalid`. */
const fieldErrorCodeSchema = z
  .enum([
    'invalid',
    'outOfRange',
    'stepMismatch',
    'nameMissing',
    'nameTooLong',
    'noteTooLong',
    'duplicatePresetName',
    'duplicateMixName',
    'builtInMixName',
    'lengthMissing',
    'lengthAmbiguous',
    'intervalTooLong',
    'endsInFuture',
    'unsupportedYear',
    'passwordTooShort',
    'passwordMismatch',
  ])
  .catch('invalid');

export type FieldErrorCode = z.infer<typeof fieldErrorCodeSchema>;

/** The first error of each invalid field, keyed by its dotted path. */
export type FieldErrors = Partial<Record<string, FieldErrorCode>>;

export function getFieldErrors(schema: z.ZodType, value: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of schema.safeParse(value).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= fieldErrorCodeSchema.parse(issue.message);
  }
  return errors;
}

/** Returns the first error of a single field's `value`. */
export function getFieldError(schema: z.ZodType, value: unknown): FieldErrorCode | undefined {
  return Object.values(getFieldErrors(schema, value))[0];
}
