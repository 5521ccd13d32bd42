import { KEY_BYTE_COUNT, PBKDF2_ITERATION_COUNT } from '../../domain/transfer/backup/backup-file';
import type { Cipher } from '../../services/cipher';

const ALGORITHM = 'aes-256-gcm';

interface CipherStream {
  update: (data: Uint8Array) => Uint8Array;
  final: () => Uint8Array;
}

/** What react-native-quick-crypto and `node:crypto` share. Each has its own `Buffer` class. */
interface CryptoLibrary<LibraryBuffer> {
  Buffer: { from: (bytes: Uint8Array) => LibraryBuffer };
  pbkdf2: (
    password: Uint8Array,
    salt: Uint8Array,
    iterationCount: number,
    keyByteCount: number,
    digest: string,
    callback: (error: Error | null, key?: Uint8Array) => void,
  ) => void;
  createCipheriv: (
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ) => CipherStream & { getAuthTag: () => Uint8Array };
  createDecipheriv: (
    algorithm: typeof ALGORITHM,
    key: Uint8Array,
    iv: Uint8Array,
  ) => CipherStream & { setAuthTag: (tag: NoInfer<LibraryBuffer>) => unknown };
}

// GCM is a stream mode: `update` returns all of the output, and `final` only handles the tag.
export function createCipher<LibraryBuffer>(library: CryptoLibrary<LibraryBuffer>): Cipher {
  return {
    // react-native-get-random-values installs this global.
    createRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    deriveKey: (password, salt) =>
      new Promise((resolve, reject) => {
        library.pbkdf2(
          password,
          salt,
          PBKDF2_ITERATION_COUNT,
          KEY_BYTE_COUNT,
          'sha256',
          (error, key) =>
            key ? resolve(key) : reject(new Error('pbkdf2 returned no key', { cause: error })),
        );
      }),
    encryptData: async (key, iv, plaintext) => {
      const cipher = library.createCipheriv(ALGORITHM, key, iv);
      const ciphertext = cipher.update(plaintext);
      cipher.final();
      return { iv, ciphertext, tag: cipher.getAuthTag() };
    },
    decryptData: async (key, { iv, ciphertext, tag }) => {
      const decipher = library.createDecipheriv(ALGORITHM, key, iv);
      decipher.setAuthTag(library.Buffer.from(tag));
      const plaintext = decipher.update(ciphertext);
      try {
        decipher.final();
      } catch {
        // The tag does not match.
        return undefined;
      }
      return plaintext;
    },
  };
}
