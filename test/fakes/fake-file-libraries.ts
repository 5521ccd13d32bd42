import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { appendFile, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FilesDependencies } from '../../src/platform/storage/files';

export const CANCELLATION = Object.assign(new Error('cancelled'), { code: 'OPERATION_CANCELED' });

/** Like the real libraries, the file system takes paths, and the others use URIs. */
export function createFakeFileLibraries(cacheDirectory: string, pickedContent?: Buffer) {
  function writeCachedFile(directoryName: string, content: string | Buffer) {
    mkdirSync(`${cacheDirectory}/${directoryName}`);
    const path = `${cacheDirectory}/${directoryName}/generated`;
    writeFileSync(path, content);
    return pathToFileURL(path).href;
  }

  const savedContents: string[] = [];
  const libraries = {
    clock: { getNowMs: () => Date.now() },
    device: { createUuid: randomUUID },
    fs: {
      dirs: { CacheDir: cacheDirectory },
      appendFile: (path, data) => appendFile(path, String(data), 'base64').then(() => data.length),
      exists: async (path) => existsSync(path),
      ls: async (path) => readdirSync(path),
      mkdir: (path) => mkdir(path, { recursive: true }).then(() => undefined),
      mv: (path, destination) => rename(path, destination).then(() => true),
      readFile: (path, encoding) => readFile(path, encoding),
      slice: (path, destination, start, end) =>
        writeFile(destination, readFileSync(path).subarray(start, end)).then(() => destination),
      stat: (path) => stat(path).then(({ size, mtimeMs }) => ({ size, lastModified: mtimeMs })),
      unlink: (path) => rm(path, { recursive: true }),
    },
    base64: {
      fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
      toByteArray: (text) => Buffer.from(text, 'base64'),
    },
    documentPicker: {
      errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
      isErrorWithCode: (error): error is typeof CANCELLATION => error === CANCELLATION,
      pick: async () => {
        if (!pickedContent) throw CANCELLATION;
        return [{ uri: 'content://log', name: 'log.csv', size: null }];
      },
      keepLocalCopy: async ({ files: [{ uri: sourceUri }] }) => [
        pickedContent?.length
          ? { status: 'success', sourceUri, localUri: writeCachedFile('Copy', pickedContent) }
          : { status: 'error', sourceUri, copyError: 'No data was copied' },
      ],
      saveDocuments: async ({ sourceUris }) => {
        savedContents.push(readFileSync(fileURLToPath(sourceUris[0]!), 'utf8'));
        return [{ uri: 'content://saved', name: null, error: null }];
      },
    },
    localization: { getLocales: () => [{ regionCode: 'DE' }] },
    print: {
      printToFileAsync: jest.fn(async () => ({
        uri: writeCachedFile('Print', '%PDF'),
        numberOfPages: 1,
      })),
    },
    sharing: { shareAsync: jest.fn<Promise<void>, [string]>() },
  } satisfies FilesDependencies;
  return { ...libraries, savedContents };
}
