import { getDocumentAsync } from 'expo-document-picker';

import { getPaperSize } from '../../src/domain/export/paper-size';
import type { Files } from '../../src/services/files';

function downloadFile(name: string, content: Blob): void {
  const link = document.createElement('a');
  link.download = name;
  link.href = URL.createObjectURL(content);
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Downloads stand in for the share sheet. A report downloads as the HTML that a phone prints. */
export function createBrowserFiles(): Files {
  return {
    pickFile: async (maxByteCount) => {
      const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
      if (!file) return 'cancelled';
      if (file.size > maxByteCount) return 'too-large';
      return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
    },
    shareFile: async ({ name, bytes }, type) =>
      downloadFile(name, new Blob([bytes.slice()], { type })),
    getPaperSize: () => getPaperSize(navigator.language.split('-')[1]),
    sharePdf: async ({ name, html }) =>
      downloadFile(`${name}.html`, new Blob([html], { type: 'text/html' })),
    deleteTemporaryFiles: async () => undefined,
  };
}
