import { getPaperSize } from '../../src/domain/transfer/export/report';
import type { Files, HtmlDocument, NamedFile } from '../../src/services/files';

async function downloadFile({ name, bytes }: NamedFile, type: string): Promise<void> {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads the HTML that a phone prints. */
function downloadReport({ name, html }: HtmlDocument): Promise<void> {
  return downloadFile({ name: `${name}.html`, bytes: new TextEncoder().encode(html) }, 'text/html');
}

function openFileChooser(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Downloads stand in for the share sheet and the save dialog. */
export function createBrowserFiles(): Files {
  return {
    pickFile: async (maxByteCount) => {
      const file = await openFileChooser();
      if (!file) return 'cancelled';
      if (file.size > maxByteCount) return 'too-large';
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
    shareFile: (file, mimeType) => downloadFile(file, mimeType).then(() => 'shared'),
    saveFile: (file, mimeType) => downloadFile(file, mimeType).then(() => 'saved'),
    getPaperSize: () => getPaperSize(navigator.language.split('-')[1]),
    sharePdf: (report) => downloadReport(report).then(() => 'shared'),
    savePdf: (report) => downloadReport(report).then(() => 'saved'),
    deleteTemporaryFiles: async () => undefined,
  };
}
