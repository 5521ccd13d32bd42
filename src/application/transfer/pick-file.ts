import { createFileSizeError } from '../../domain/transfer/limits';
import type { NamedFile } from '../../services/files';
import type { Core } from '../core';

/** Resolves with undefined when the user closes the picker. */
export async function pickFile(
  { services }: Core,
  maxByteCount: number,
): Promise<NamedFile | undefined> {
  const result = await services.files.pickFile(maxByteCount);
  if (result === 'too-large') throw createFileSizeError(maxByteCount);
  return result === 'cancelled' ? undefined : result;
}
