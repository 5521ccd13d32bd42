import type * as DocumentPicker from 'expo-document-picker';
import type { Locale } from 'expo-localization';
import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';

import { getPaperSize, type PaperSize } from '../domain/export/paper-size';
import type { Files } from '../services/files';
import { readInChunks, writeInChunks, type FileSystemLibraries } from './chunked-files';

// These are in the cache directory, which expo-sharing's FileProvider serves on Android.
const OUTPUT_DIRECTORY_NAME = 'Exports';
const TEMPORARY_DIRECTORY_NAMES = [OUTPUT_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

export interface FilesLibraries extends FileSystemLibraries {
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  localization: { getLocales: () => Pick<Locale, 'regionCode'>[] };
  print: Pick<typeof Print, 'printToFileAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

// Expo's modules use percent-encoded URIs, and react-native-blob-util uses plain paths.
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

export function createFiles(libraries: FilesLibraries): Files {
  const { fs, documentPicker, localization, print, sharing } = libraries;

  function getRegionPaperSize(): PaperSize {
    return getPaperSize(localization.getLocales()[0]?.regionCode ?? undefined);
  }

  async function deleteTemporaryFiles(): Promise<void> {
    for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
      const directory = `${fs.dirs.CacheDir}/${directoryName}`;
      if (await fs.exists(directory)) await fs.unlink(directory);
    }
  }

  // An Android app may read the file after the share sheet has closed, so a shared file stays
  // until the next share or launch.
  async function shareNewFile(
    name: string,
    mimeType: string,
    createFile: (path: string) => Promise<unknown>,
  ): Promise<void> {
    const outputDirectory = `${fs.dirs.CacheDir}/${OUTPUT_DIRECTORY_NAME}`;
    const path = `${outputDirectory}/${name}`;
    await deleteTemporaryFiles();
    await fs.mkdir(outputDirectory);
    try {
      await createFile(path);
    } catch (error) {
      await deleteTemporaryFiles();
      throw error;
    }
    await sharing.shareAsync(`file://${encodeURI(path)}`, { mimeType });
  }

  return {
    deleteTemporaryFiles,
    getPaperSize: getRegionPaperSize,
    shareFile: ({ name, bytes }, mimeType) =>
      shareNewFile(name, mimeType, (path) => writeInChunks(libraries, path, bytes)),
    sharePdf: ({ name, html }) =>
      shareNewFile(name, 'application/pdf', async (path) => {
        const { widthPt: width, heightPt: height } = getRegionPaperSize();
        // Without `textZoom`, Android scales the text by the system's font size.
        const { uri } = await print.printToFileAsync({ html, width, height, textZoom: 100 });
        await fs.mv(convertUriToPath(uri), path);
      }),
    pickFile: async (maxByteCount) => {
      // No type filter: providers disagree on a CSV file's MIME type, and know none for a backup.
      const result = await documentPicker.getDocumentAsync({ copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      if (!asset) return 'cancelled';
      const copyPath = convertUriToPath(asset.uri);
      try {
        // `asset.size` is missing for some Android providers.
        const { size } = await fs.stat(copyPath);
        if (size > maxByteCount) return 'too-large';
        return { name: asset.name, bytes: await readInChunks(libraries, copyPath, size) };
      } finally {
        await fs.unlink(copyPath);
      }
    },
  };
}
