import { DAY_MS } from '../../domain/time/units';
import type { DeliveryResult, FileDestination } from '../../domain/transfer/delivery';
import { createFileSizeError } from '../../domain/transfer/transfer-error';
import type { HtmlDocument, NamedFile } from '../../services/files';
import type { Core } from '../core';

// The app that receives a shared file may read it hours later, as when it waits for a network.
export const SHARED_FILE_LIFETIME_MS = DAY_MS;

/** Resolves with undefined when the user closes the picker. */
export async function pickFile(
  { services }: Core,
  maxByteCount: number,
): Promise<NamedFile | undefined> {
  const result = await services.files.pickFile(maxByteCount);
  if (result === 'too-large') throw createFileSizeError(maxByteCount);
  return result === 'cancelled' ? undefined : result;
}

export function deliverFile(
  { services: { files } }: Core,
  file: NamedFile,
  mimeType: string,
  destination: FileDestination,
): Promise<DeliveryResult> {
  return destination === 'share' ? files.shareFile(file, mimeType) : files.saveFile(file, mimeType);
}

export function deliverPdf(
  { services: { files } }: Core,
  document: HtmlDocument,
  destination: FileDestination,
): Promise<DeliveryResult> {
  return destination === 'share' ? files.sharePdf(document) : files.savePdf(document);
}

/** Reports a failure instead of rejecting. The next launch tries again. */
export function deleteTemporaryFiles(
  { services, errorReporter }: Core,
  minAgeMs = 0,
): Promise<void> {
  return services.files
    .deleteTemporaryFiles(minAgeMs)
    .catch(errorReporter.createHandler('temporary-files'));
}
