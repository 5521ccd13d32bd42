import { createCipheriv, createDecipheriv, pbkdf2, pbkdf2Sync } from 'node:crypto';

import { KEY_BYTE_COUNT } from '../../src/domain/transfer/backup/backup-file';
import { createCipher } from '../../src/platform/storage/cipher';
import type { Cipher } from '../../src/services/cipher';

/** The phone's cipher, on `node:crypto`. */
export function createNodeCipher(): Cipher {
  return createCipher<Buffer>({ Buffer, createCipheriv, createDecipheriv, pbkdf2 });
}

/** Derives its key in one round on the calling thread, so that `flushPromises` covers it. */
export function createFastCipher(): Cipher {
  return {
    ...createNodeCipher(),
    deriveKey: async (password, salt) => pbkdf2Sync(password, salt, 1, KEY_BYTE_COUNT, 'sha256'),
  };
}
