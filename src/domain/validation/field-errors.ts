import type { z } from 'zod';

/** The first message of each invalid field, keyed by its dotted path. */
export type FieldErrors = Partial<Record<string, string>>;

export function getFieldErrors(schema: z.ZodType, value: unknown): FieldErrors {
  const errors: FieldErrors = {};
  for (const issue of schema.safeParse(value).error?.issues ?? []) {
    errors[issue.path.join('.')] ??= issue.message;
  }
  return errors;
}
