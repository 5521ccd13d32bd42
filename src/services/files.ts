import type { SaveResult } from '../domain/transfer/delivery';
import type { PaperSize } from '../domain/transfer/export/report';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface HtmlDocument {
  /** The name of the PDF file. */
  name: string;
  html: string;
}

export interface Files {
  /** Opens the system's picker. A file larger than `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<NamedFile | 'cancelled' | 'too-large'>;
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile: (file: NamedFile, mimeType: string) => Promise<'shared'>;
  /** Opens the system's save dialog. */
  saveFile: (file: NamedFile, mimeType: string) => Promise<SaveResult>;
  /** The paper of the user's region. `sharePdf` and `savePdf` print on it with no margins. */
  getPaperSize: () => PaperSize;
  sharePdf: (document: HtmlDocument) => Promise<'shared'>;
  savePdf: (document: HtmlDocument) => Promise<SaveResult>;
  /** Deletes the temporary files that were written at least `minAgeMs` ago. */
  deleteTemporaryFiles: (minAgeMs: number) => Promise<void>;
}
