import {
  KEY_BYTE_COUNT,
  PBKDF2_ITERATION_COUNT,
  TAG_BYTE_COUNT,
} from '../../src/domain/transfer/backup/backup-file';
import type { Cipher } from '../../src/services/cipher';

function importKey(bytes: Uint8Array, algorithm: string, usage: KeyUsage): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', bytes.slice(), algorithm, false, [usage]);
}

/** Reads and writes the same backups as a phone, through WebCrypto. */
export function createBrowserCipher(): Cipher {
  return {
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    deriveKey: async (password, salt) => {
      const keyBits = await crypto.subtle.deriveBits(
        { name: 'PBKDF2', hash: 'SHA-256', salt: salt.slice(), iterations: PBKDF2_ITERATION_COUNT },
        await importKey(password, 'PBKDF2', 'deriveBits'),
        KEY_BYTE_COUNT * 8,
      );
      return new Uint8Array(keyBits);
    },
    encryptData: async (key, iv, plaintext) => {
      const aesKey = await importKey(key, 'AES-GCM', 'encrypt');
      const output = new Uint8Array(
        await crypto.subtle.encrypt({ name: 'AES-GCM', iv: iv.slice() }, aesKey, plaintext.slice()),
      );
      return {
        iv,
        ciphertext: output.subarray(0, -TAG_BYTE_COUNT),
        tag: output.subarray(-TAG_BYTE_COUNT),
      };
    },
    decryptData: async (key, { iv, ciphertext, tag }) => {
      const aesKey = await importKey(key, 'AES-GCM', 'decrypt');
      const input = await new Blob([ciphertext.slice(), tag.slice()]).arrayBuffer();
      return crypto.subtle.decrypt({ name: 'AES-GCM', iv: iv.slice() }, aesKey, input).then(
        (plaintext) => new Uint8Array(plaintext),
        () => undefined,
      );
    },
  };
}
