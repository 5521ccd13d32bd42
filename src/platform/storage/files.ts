import type * as DocumentPicker from '@react-native-documents/picker';
import type { Locale } from 'expo-localization';
import type * as Print from 'expo-print';
import type * as Sharing from 'expo-sharing';

import type { SaveResult } from '../../domain/transfer/delivery';
import { getPaperSize, type PaperSize } from '../../domain/transfer/export/report';
import type { Files, HtmlDocument, NamedFile } from '../../services/files';
import { readInChunks, writeInChunks } from './chunked-files';
import {
  createTemporaryFile,
  deleteFilesByAge,
  deleteParentDirectory,
  type TemporaryFileDependencies,
} from './temporary-files';

const PDF_MIME_TYPE = 'application/pdf';
const PICKED_COPY_NAME = 'file';

type PickedDocument = Pick<DocumentPicker.DocumentPickerResponse, 'uri' | 'name' | 'size'>;

export interface FilesDependencies extends TemporaryFileDependencies {
  documentPicker: Pick<
    typeof DocumentPicker,
    'isErrorWithCode' | 'keepLocalCopy' | 'saveDocuments'
  > & {
    errorCodes: Pick<typeof DocumentPicker.errorCodes, 'OPERATION_CANCELED'>;
    pick: () => Promise<DocumentPicker.NonEmptyArray<PickedDocument>>;
  };
  localization: { getLocales: () => Pick<Locale, 'regionCode'>[] };
  print: Pick<typeof Print, 'printToFileAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
}

// react-native-blob-util uses plain paths, and the other libraries use percent-encoded URIs.
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace('file://', ''));
}

function convertPathToUri(path: string): string {
  return `file://${encodeURI(path)}`;
}

export function createFiles(dependencies: FilesDependencies): Files {
  const { fs, documentPicker, localization, print, sharing } = dependencies;

  function getRegionPaperSize(): PaperSize {
    return getPaperSize(localization.getLocales()[0]?.regionCode ?? undefined);
  }

  /** The library rejects when the user closes its dialog. Any other `error` is rethrown. */
  function handleCancellation(error: unknown): 'cancelled' {
    const { isErrorWithCode, errorCodes } = documentPicker;
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }

  function writeBytes({ name, bytes }: NamedFile): Promise<string> {
    return createTemporaryFile(dependencies, name, (path) =>
      writeInChunks(dependencies, path, bytes),
    );
  }

  function printPdf({ name, html }: HtmlDocument): Promise<string> {
    return createTemporaryFile(dependencies, name, async (path) => {
      const { widthPt: width, heightPt: height } = getRegionPaperSize();
      // Without `textZoom`, Android scales the text by the system's font size.
      const { uri } = await print.printToFileAsync({ html, width, height, textZoom: 100 });
      await fs.mv(convertUriToPath(uri), path);
    });
  }

  // The file is not deleted here: an Android app may read it after the share sheet has closed.
  async function openShareSheet(path: string, mimeType: string): Promise<'shared'> {
    await sharing.shareAsync(convertPathToUri(path), { mimeType });
    return 'shared';
  }

  async function openSaveDialog(
    path: string,
    fileName: string,
    mimeType: string,
  ): Promise<SaveResult> {
    try {
      const options = { sourceUris: [convertPathToUri(path)], fileName, mimeType, copy: true };
      const [{ error }] = await documentPicker.saveDocuments(options);
      if (error) throw new Error(`saveDocuments failed: ${error}`);
      return 'saved';
    } catch (error) {
      return handleCancellation(error);
    } finally {
      await deleteParentDirectory(dependencies, path);
    }
  }

  /** Moves the library's copy to where `deleteTemporaryFiles` finds it if the app is killed. */
  async function copyPickedDocument(uri: string): Promise<string> {
    const [copy] = await documentPicker.keepLocalCopy({
      files: [{ uri, fileName: PICKED_COPY_NAME }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
    const copyPath = convertUriToPath(copy.localUri);
    return createTemporaryFile(dependencies, PICKED_COPY_NAME, (path) =>
      fs.mv(copyPath, path),
    ).finally(() => deleteParentDirectory(dependencies, copyPath));
  }

  async function pickFile(maxByteCount: number): Promise<NamedFile | 'too-large'> {
    // No type filter: providers disagree on a CSV file's MIME type, and know none for a backup.
    const [document] = await documentPicker.pick();
    if ((document.size ?? 0) > maxByteCount) return 'too-large';
    const name = document.name ?? PICKED_COPY_NAME;
    // On Android, `keepLocalCopy` fails for an empty file.
    if (document.size === 0) return { name, bytes: new Uint8Array() };
    const path = await copyPickedDocument(document.uri);
    try {
      // `document.size` is null for some Android providers.
      const { size } = await fs.stat(path);
      if (size > maxByteCount) return 'too-large';
      return { name, bytes: await readInChunks(dependencies, path, size) };
    } finally {
      await deleteParentDirectory(dependencies, path);
    }
  }

  return {
    pickFile: (maxByteCount) => pickFile(maxByteCount).catch(handleCancellation),
    shareFile: async (file, mimeType) => openShareSheet(await writeBytes(file), mimeType),
    saveFile: async (file, mimeType) => openSaveDialog(await writeBytes(file), file.name, mimeType),
    getPaperSize: getRegionPaperSize,
    sharePdf: async (document) => openShareSheet(await printPdf(document), PDF_MIME_TYPE),
    savePdf: async (document) =>
      openSaveDialog(await printPdf(document), document.name, PDF_MIME_TYPE),
    deleteTemporaryFiles: (minAgeMs) => deleteFilesByAge(dependencies, minAgeMs),
  };
}
