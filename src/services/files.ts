import type { PaperSize } from '../domain/export/paper-size';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface HtmlDocument {
  /** The name of the PDF file. */
  name: string;
  html: string;
}

/** The share functions resolve when the share sheet closes, whether or not the file was sent. */
export interface Files {
  /** Opens the system's picker. A file larger than `maxByteCount` is not read. */
  pickFile: (maxByteCount: number) => Promise<NamedFile | 'cancelled' | 'too-large'>;
  shareFile: (file: NamedFile, mimeType: string) => Promise<void>;
  /** The paper of the user's region. */
  getPaperSize: () => PaperSize;
  /** Prints on that paper with no margins. */
  sharePdf: (document: HtmlDocument) => Promise<void>;
  deleteTemporaryFiles: () => Promise<void>;
}
