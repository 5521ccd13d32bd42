import type { FS } from 'react-native-blob-util';
import type * as QuickBase64 from 'react-native-quick-base64';

// Bytes cross to native code as base64 text. Android holds several copies of it on the Java heap,
// which a whole backup would exhaust.
const CHUNK_BYTE_COUNT = 4 * 1024 * 1024;

export interface FileSystemLibraries {
  fs: Pick<
    FS,
    'appendFile' | 'exists' | 'ls' | 'mkdir' | 'mv' | 'readFile' | 'slice' | 'unlink'
  > & {
    dirs: Pick<FS['dirs'], 'CacheDir'>;
    stat: (path: string) => Promise<Pick<Awaited<ReturnType<FS['stat']>>, 'lastModified' | 'size'>>;
  };
  base64: Pick<typeof QuickBase64, 'fromByteArray' | 'toByteArray'>;
}

/** The file at `path` must not exist yet. */
export async function writeInChunks(
  { fs, base64 }: FileSystemLibraries,
  path: string,
  bytes: Uint8Array,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    const chunk = bytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    await fs.appendFile(path, base64.fromByteArray(chunk), 'base64');
  }
}

export interface FileReadLibraries {
  fs: Pick<FS, 'readFile' | 'slice' | 'unlink'>;
  base64: Pick<typeof QuickBase64, 'toByteArray'>;
}

/** The library reads only whole files, so each chunk is first copied to a file beside `path`. */
export async function readInChunks(
  { fs, base64 }: FileReadLibraries,
  path: string,
  byteCount: number,
): Promise<Uint8Array> {
  const bytes = new Uint8Array(byteCount);
  const chunkPath = `${path}.chunk`;
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const chunkByteCount = Math.min(CHUNK_BYTE_COUNT, byteCount - offset);
    await fs.slice(path, chunkPath, offset, offset + chunkByteCount);
    const chunk = base64.toByteArray(String(await fs.readFile(chunkPath, 'base64')));
    await fs.unlink(chunkPath);
    // On iOS, `slice` resolves even when the disk is full.
    if (chunk.length !== chunkByteCount) {
      throw new Error(`chunk must have ${chunkByteCount} bytes, received ${chunk.length}`);
    }
    bytes.set(chunk, offset);
  }
  return bytes;
}
