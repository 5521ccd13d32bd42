import { z } from 'zod';

/** Returns the messages of `error` and of its causes, on one line. */
export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return error.issues.map(describeIssue).join('; ');
  if (error instanceof AggregateError) return error.errors.map(describeError).join('; ');
  if (!(error instanceof Error)) return String(error);
  if (error.cause === undefined) return error.message;
  return `${error.message}: ${describeError(error.cause)}`;
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length === 0 ? message : `${path.join('.')}: ${message}`;
}
