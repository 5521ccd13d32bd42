import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';

import { CANCELLATION, createFakeFileLibraries } from '../../../test/fakes/fake-file-libraries';
import { DAY_MS, HOUR_MS } from '../../domain/time/units';
import { createFiles, type FilesDependencies } from './files';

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

function createLibraries(pickedContent?: Buffer) {
  return createFakeFileLibraries(cacheDirectory, pickedContent);
}

test('shares the URI of a file that holds every chunk', async () => {
  const libraries = createLibraries();

  await createFiles(libraries).shareFile({ name: 'a.fbk', bytes: LARGE_CONTENT }, 'text/csv');

  const [uri] = libraries.sharing.shareAsync.mock.calls[0]!;
  expect(readFileSync(fileURLToPath(uri)).equals(LARGE_CONTENT)).toBe(true);
});

function createFilesWithPicker(overrides: Partial<FilesDependencies['documentPicker']>) {
  const { documentPicker, ...libraries } = createLibraries();
  return createFiles({ ...libraries, documentPicker: { ...documentPicker, ...overrides } });
}

test('a share leaves an earlier file of the same name unchanged', async () => {
  const libraries = createLibraries();
  const files = createFiles(libraries);

  await files.shareFile(SMALL_FILE, 'text/csv');
  await files.shareFile({ ...SMALL_FILE, bytes: Buffer.from('c,d') }, 'text/csv');

  const [uri] = libraries.sharing.shareAsync.mock.calls[0]!;
  expect(readFileSync(fileURLToPath(uri), 'utf8')).toBe('a,b');
});

test.each([
  [23, ['report.pdf']],
  [25, []],
  [-25, []],
])('deleting day-old files %i hours after a share leaves %j', async (hourCount, expected) => {
  const libraries = createLibraries();
  const files = createFiles(libraries);
  await files.sharePdf({ name: 'report.pdf', html: '' });
  libraries.clock.getNowMs = () => Date.now() + hourCount * HOUR_MS;

  await files.deleteTemporaryFiles(DAY_MS);

  expect(listCachedFiles()).toEqual(expected);
});

test('passes the content to the save dialog', async () => {
  const libraries = createLibraries();

  await createFiles(libraries).saveFile(SMALL_FILE, 'text/csv');

  expect(libraries.savedContents).toEqual(['a,b']);
});

test('keeps no copy of a saved file', async () => {
  await createFiles(createLibraries()).savePdf({ name: 'report.pdf', html: '' });

  expect(listCachedFiles()).toEqual([]);
});

test('reports a closed save dialog', async () => {
  const files = createFilesWithPicker({ saveDocuments: () => Promise.reject(CANCELLATION) });

  expect(await files.saveFile(SMALL_FILE, 'text/csv')).toBe('cancelled');
});

test('rejects when the save dialog resolves with an error', async () => {
  const files = createFilesWithPicker({
    saveDocuments: async () => [{ uri: '', name: null, error: 'No output stream' }],
  });

  await expect(files.saveFile(SMALL_FILE, 'text/csv')).rejects.toThrow('No output stream');
});

test.each([
  [0, { name: 'log.csv', bytes: new Uint8Array() }],
  [4, 'too-large'],
])('needs no copy of a picked file of %i bytes when the limit is 3', async (size, expected) => {
  const files = createFilesWithPicker({ pick: async () => [{ uri: '', name: 'log.csv', size }] });

  expect(await files.pickFile(3)).toEqual(expected);
});

test('leaves no partial file when the disk is full', async () => {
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

test('rejects a picked file past the size limit', async () => {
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
