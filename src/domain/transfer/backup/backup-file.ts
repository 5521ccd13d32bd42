import { z } from 'zod';

import type { FieldErrorCode } from '../../validation/field-errors';
import { TransferError } from '../transfer-error';

// The layout is documented in docs/file-formats.md. Changing it needs a new FILE_VERSION.

const MAGIC_BYTES = Array.from('FBK1', (character) => character.charCodeAt(0));
const FILE_VERSION = 1;
export const SALT_BYTE_COUNT = 16;
export const IV_BYTE_COUNT = 12;
export const TAG_BYTE_COUNT = 16;
export const KEY_BYTE_COUNT = 32;
export const PBKDF2_ITERATION_COUNT = 600_000;

const VERSION_OFFSET = MAGIC_BYTES.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const IV_OFFSET = SALT_OFFSET + SALT_BYTE_COUNT;
const CIPHERTEXT_OFFSET = IV_OFFSET + IV_BYTE_COUNT;

export interface EncryptedData {
  iv: Uint8Array;
  ciphertext: Uint8Array;
  tag: Uint8Array;
}

export interface BackupFile extends EncryptedData {
  salt: Uint8Array;
}

export function createAuthenticationError(): TransferError {
  return new TransferError({ code: 'authentication-failed' });
}

export function createNewerVersionError(): TransferError {
  return new TransferError({ code: 'newer-version' });
}

export function encodeBackupFile({ salt, iv, ciphertext, tag }: BackupFile): Uint8Array {
  const tagOffset = CIPHERTEXT_OFFSET + ciphertext.length;
  const bytes = new Uint8Array(tagOffset + TAG_BYTE_COUNT);
  bytes.set([...MAGIC_BYTES, FILE_VERSION]);
  bytes.set(salt, SALT_OFFSET);
  bytes.set(iv, IV_OFFSET);
  bytes.set(ciphertext, CIPHERTEXT_OFFSET);
  bytes.set(tag, tagOffset);
  return bytes;
}

export function isBackupFile(bytes: Uint8Array): boolean {
  return MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
}

/** The returned parts are views of `bytes`, not copies. */
export function decodeBackupFile(bytes: Uint8Array, fileName: string): BackupFile {
  if (!isBackupFile(bytes)) {
    throw new TransferError({ code: 'not-a-backup', fileName });
  }
  const version = bytes[VERSION_OFFSET] ?? 0;
  const tagOffset = bytes.length - TAG_BYTE_COUNT;
  if (version > FILE_VERSION) throw createNewerVersionError();
  if (version !== FILE_VERSION || tagOffset <= CIPHERTEXT_OFFSET) throw createAuthenticationError();
  return {
    salt: bytes.subarray(SALT_OFFSET, IV_OFFSET),
    iv: bytes.subarray(IV_OFFSET, CIPHERTEXT_OFFSET),
    ciphertext: bytes.subarray(CIPHERTEXT_OFFSET, tagOffset),
    tag: bytes.subarray(tagOffset),
  };
}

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
    'passwordTooShort' satisfies FieldErrorCode,
  );

export const passwordFormSchema = z
  .object({ password: passwordSchema, confirmation: z.string() })
  .refine((form) => normalizePassword(form.password) === normalizePassword(form.confirmation), {
    path: ['confirmation'],
    error: 'passwordMismatch' satisfies FieldErrorCode,
  });
