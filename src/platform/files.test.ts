import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { appendFile, mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createFiles, type FilesLibraries } from './files';

// Three chunks. The period of the pattern does not divide the chunk size.
const LARGE_CONTENT = Buffer.alloc(9_000_000, 'abcdefg');
const SMALL_FILE = { name: 'log.csv', bytes: Buffer.from('a,b') };

let cacheDirectory: string;

beforeEach(() => {
  // The space makes a path differ from its URI.
  cacheDirectory = mkdtempSync(`${tmpdir()}/focus cache `);
});

afterEach(() => rmSync(cacheDirectory, { recursive: true }));

function listCachedFiles() {
  const entries = readdirSync(cacheDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map(({ name }) => name);
}

function writeCachedFile(directoryName: string, content: string | Buffer) {
  mkdirSync(`${cacheDirectory}/${directoryName}`);
  const path = `${cacheDirectory}/${directoryName}/generated`;
  writeFileSync(path, content);
  return pathToFileURL(path).href;
}

/** Like the real libraries, the file system takes paths, and Expo's modules use URIs. */
function createLibraries(pickedContent?: Buffer) {
  return {
    fs: {
      dirs: { CacheDir: cacheDirectory },
      appendFile: (path, data) => appendFile(path, String(data), 'base64').then(() => data.length),
      exists: async (path) => existsSync(path),
      mkdir: (path) => mkdir(path),
      mv: (path, destination) => rename(path, destination).then(() => true),
      readFile: (path, encoding) => readFile(path, encoding),
      slice: (path, destination, start, end) =>
        writeFile(destination, readFileSync(path).subarray(start, end)).then(() => destination),
      stat: (path) => stat(path),
      unlink: (path) => rm(path, { recursive: true }),
    },
    base64: {
      fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
      toByteArray: (text) => Buffer.from(text, 'base64'),
    },
    documentPicker: {
      getDocumentAsync: async () => {
        if (!pickedContent) return { canceled: true, assets: null };
        const uri = writeCachedFile('DocumentPicker', pickedContent);
        return { canceled: false, assets: [{ uri, name: 'log.csv', lastModified: 0 }] };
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
  } satisfies FilesLibraries;
}

test('shares the URI of a file that holds every chunk', async () => {
  const libraries = createLibraries();

  await createFiles(libraries).shareFile({ name: 'a.fbk', bytes: LARGE_CONTENT }, 'text/csv');

  const [uri] = libraries.sharing.shareAsync.mock.calls[0]!;
  expect(readFileSync(fileURLToPath(uri)).equals(LARGE_CONTENT)).toBe(true);
});

test('keeps only the file that was shared last', async () => {
  const files = createFiles(createLibraries());

  await files.shareFile(SMALL_FILE, 'text/csv');
  await files.sharePdf({ name: 'report.pdf', html: '' });

  expect(listCachedFiles()).toEqual(['report.pdf']);
});

test('leaves no partial file when the disk fills up', async () => {
  const libraries = createLibraries();
  libraries.fs.appendFile = async (path) => {
    await writeFile(path, 'a');
    throw new Error('ENOSPC');
  };

  await expect(createFiles(libraries).shareFile(SMALL_FILE, 'text/csv')).rejects.toThrow('ENOSPC');

  expect(listCachedFiles()).toEqual([]);
});

test('prints on the paper of the region, at a fixed text size', async () => {
  const libraries = createLibraries();

  await createFiles(libraries).sharePdf({ name: 'report.pdf', html: '<p>' });

  expect(libraries.print.printToFileAsync).toHaveBeenCalledWith({
    html: '<p>',
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('reads every chunk of a picked file at the size limit', async () => {
  const file = await createFiles(createLibraries(LARGE_CONTENT)).pickFile(LARGE_CONTENT.length);

  expect(typeof file === 'object' && LARGE_CONTENT.equals(file.bytes)).toBe(true);
});

test('refuses a picked file past the size limit', async () => {
  expect(await createFiles(createLibraries(SMALL_FILE.bytes)).pickFile(2)).toBe('too-large');
});

test.each([2, 3])(
  'deletes the copy of a picked file of 3 bytes when the limit is %i',
  async (maxByteCount) => {
    await createFiles(createLibraries(SMALL_FILE.bytes)).pickFile(maxByteCount);

    expect(listCachedFiles()).toEqual([]);
  },
);

test('rejects a truncated chunk', async () => {
  const libraries = createLibraries(SMALL_FILE.bytes);
  libraries.fs.readFile = async () => '';

  await expect(createFiles(libraries).pickFile(3)).rejects.toThrow('must have 3 bytes, received 0');
});

test('reports a closed picker', async () => {
  expect(await createFiles(createLibraries()).pickFile(3)).toBe('cancelled');
});
