import type { z } from 'zod';

import { describeError } from '../describe-error';

/** An error whose message is safe to send to the client. Its `cause` is only logged. */
export class HttpError extends Error {
  readonly statusCode: number;

  constructor(statusCode: number, message: string, options?: ErrorOptions) {
    super(message, options);
    this.statusCode = statusCode;
  }
}

/** Responds with 400 when `input`, a body or a query, does not match `schema`. */
export function parseInput<Input>(schema: z.ZodType<Input>, input: unknown): Input {
  const result = schema.safeParse(input);
  if (!result.success) throw new HttpError(400, describeError(result.error));
  return result.data;
}

/** Responds with 503 when `operation` fails, which tells the client to retry later. */
export async function requireAvailable<Value>(
  resourceName: string,
  operation: Promise<Value>,
): Promise<Value> {
  try {
    return await operation;
  } catch (error) {
    throw new HttpError(503, `${resourceName} is unavailable`, { cause: error });
  }
}
