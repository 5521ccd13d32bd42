import type { BatchedTask } from '../../primitives/batched-task';

// Expo's `TextDecoder` is written in JavaScript, so a whole file would block the thread.
const CHUNK_BYTE_COUNT = 64 * 1024;

/** Throws a `TypeError` for bytes that are not UTF-8. */
export function* decodeUtf8(bytes: Uint8Array): BatchedTask<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
    if (offset > 0) yield offset / bytes.length;
    const endOffset = offset + CHUNK_BYTE_COUNT;
    parts.push(
      decoder.decode(bytes.subarray(offset, endOffset), { stream: endOffset < bytes.length }),
    );
  }
  return parts.join('');
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, { length }) => byteCount + length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
