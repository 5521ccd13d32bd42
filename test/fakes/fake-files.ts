import { getPaperSize } from '../../src/domain/transfer/export/report';
import type { Clock } from '../../src/services/clock';
import type { Files, HtmlDocument, NamedFile } from '../../src/services/files';

export class FakeFiles implements Files {
  /** What the user chooses in the picker. Undefined cancels it. */
  fileToPick?: NamedFile;
  sharedFiles: (NamedFile & { mimeType: string })[] = [];
  sharedPdfs: HtmlDocument[] = [];
  savedFiles: (NamedFile & { mimeType: string })[] = [];
  savedPdfs: HtmlDocument[] = [];
  shouldCancelSaveDialog = false;
  isDiskFull = false;
  private sharedAtMs?: number;
  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  get hasTemporaryFiles() {
    return this.sharedAtMs !== undefined;
  }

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
    return this.recordShare(this.sharedFiles, { ...file, mimeType });
  }

  async saveFile(file: NamedFile, mimeType: string) {
    return this.recordSave(this.savedFiles, { ...file, mimeType });
  }

  getPaperSize() {
    return getPaperSize('US');
  }

  async sharePdf(document: HtmlDocument) {
    return this.recordShare(this.sharedPdfs, document);
  }

  async savePdf(document: HtmlDocument) {
    return this.recordSave(this.savedPdfs, document);
  }

  async deleteTemporaryFiles(minAgeMs: number) {
    if (this.sharedAtMs === undefined) return;
    if (Math.abs(this.clock.getNowMs() - this.sharedAtMs) >= minAgeMs) this.sharedAtMs = undefined;
  }

  private recordShare<Item>(items: Item[], item: Item): 'shared' {
    this.assertFreeSpace();
    this.sharedAtMs = this.clock.getNowMs();
    items.push(item);
    return 'shared';
  }

  private recordSave<Item>(items: Item[], item: Item) {
    this.assertFreeSpace();
    if (this.shouldCancelSaveDialog) return 'cancelled';
    items.push(item);
    return 'saved';
  }

  private assertFreeSpace() {
    if (this.isDiskFull) throw new Error('ENOSPC: no space left on device');
  }
}
