import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** Keyboards differ in whether they write "é" as one code point or as two. */
function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

export function encodePassword(password: string): Uint8Array {
  return new TextEncoder().encode(normalizePassword(password));
}

export const passwordSchema = z
  .string()
  .refine(
    (password) => Array.from(normalizePassword(password)).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  );

export const passwordFormSchema = z
  .object({ password: passwordSchema, confirmation: z.string() })
  .refine((form) => normalizePassword(form.password) === normalizePassword(form.confirmation), {
    path: ['confirmation'],
    error: 'The passwords do not match',
  });
