import { getPaperSize } from '../../src/domain/export/paper-size';
import type { Files, HtmlDocument, NamedFile } from '../../src/services/files';

export class FakeFiles implements Files {
  /** What the user chooses in the picker. Undefined cancels it. */
  fileToPick?: NamedFile;
  sharedFiles: (NamedFile & { mimeType: string })[] = [];
  sharedPdfs: HtmlDocument[] = [];
  hasTemporaryFiles = false;
  isDiskFull = false;

  getLastSharedFile() {
    const file = this.sharedFiles.at(-1);
    if (!file) throw new Error('no file was shared');
    return file;
  }

  setTextToPick(text: string) {
    this.fileToPick = { name: 'log.csv', bytes: new TextEncoder().encode(text) };
  }

  async pickFile(maxByteCount: number) {
    if (!this.fileToPick) return 'cancelled';
    return this.fileToPick.bytes.length > maxByteCount ? 'too-large' : this.fileToPick;
  }

  async shareFile(file: NamedFile, mimeType: string) {
    this.writeTemporaryFile();
    this.sharedFiles.push({ ...file, mimeType });
  }

  getPaperSize() {
    return getPaperSize('US');
  }

  async sharePdf(document: HtmlDocument) {
    this.writeTemporaryFile();
    this.sharedPdfs.push(document);
  }

  async deleteTemporaryFiles() {
    this.hasTemporaryFiles = false;
  }

  private writeTemporaryFile() {
    if (this.isDiskFull) throw new Error('ENOSPC: no space left on device');
    this.hasTemporaryFiles = true;
  }
}
