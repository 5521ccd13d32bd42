import type { EncryptedData } from '../domain/transfer/backup/backup-file';

/** PBKDF2-HMAC-SHA256 and AES-256-GCM, with the parameters of the backup format. */
export interface Cipher {
  createRandomBytes: (byteCount: number) => Uint8Array;
  /** Runs off the JavaScript thread. */
  deriveKey: (password: Uint8Array, salt: Uint8Array) => Promise<Uint8Array>;
  encryptData: (key: Uint8Array, iv: Uint8Array, plaintext: Uint8Array) => Promise<EncryptedData>;
  /** Resolves with undefined when authentication fails. */
  decryptData: (key: Uint8Array, data: EncryptedData) => Promise<Uint8Array | undefined>;
}
