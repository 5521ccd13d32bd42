import { z } from 'zod';

import type { FieldErrorCode } from './field-errors';

export interface NumberRange {
  min: number;
  max: number;
  step: number;
}

export const MAX_NAME_LENGTH = 40;
const MAX_TIMESTAMP_MS = 8.64e15;

export function createRangeSchema({ min, max, step }: NumberRange): z.ZodNumber {
  const rangeError: FieldErrorCode = 'outOfRange';
  return z
    .number(rangeError)
    .min(min, rangeError)
    .max(max, rangeError)
    .multipleOf(step, 'stepMismatch' satisfies FieldErrorCode);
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
  .min(1, 'nameMissing' satisfies FieldErrorCode)
  .max(MAX_NAME_LENGTH, 'nameTooLong' satisfies FieldErrorCode);

/** Ignores letter case and surrounding white space. */
export function isSameName(left: string, right: string): boolean {
  return left.trim().toLowerCase() === right.trim().toLowerCase();
}
