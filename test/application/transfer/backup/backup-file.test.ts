import { createBackup } from '../../../../src/application/transfer/backup/backup';
import { DEFAULT_SETTINGS } from '../../../../src/domain/settings/settings';
import { buildSession } from '../../../builders/records';
import { createNodeCipher } from '../../../fakes/node-cipher';
import { createBackupBytes, PASSWORD, restoreBytes } from '../../../harness/backup-bytes';
import { launchWithData } from '../../../harness/launch-with-data';
import { describeRejection } from '../../../harness/transfer-text';

const DAMAGED_MESSAGE = 'Wrong password or damaged file';
const SESSION = buildSession({ note: 'Séance 🙂' });

function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

test('a backup starts with the magic bytes and the version', async () => {
  const bytes = await createBackupBytes();

  expect([...bytes.slice(0, 5)]).toEqual([0x46, 0x42, 0x4b, 0x31, 0x01]);
});

describe('with WebCrypto alone', () => {
  async function deriveKey(password: string, salt: BufferSource) {
    const material = await crypto.subtle.importKey('raw', encodeText(password), 'PBKDF2', false, [
      'deriveKey',
    ]);
    const algorithm = { name: 'PBKDF2', hash: 'SHA-256', salt, iterations: 600_000 };
    return crypto.subtle.deriveKey(algorithm, material, { name: 'AES-GCM', length: 256 }, false, [
      'encrypt',
      'decrypt',
    ]);
  }

  test('a reader decrypts a backup from the documented layout', async () => {
    const bytes = await createBackupBytes({ sessions: [SESSION] }, { cipher: createNodeCipher() });

    const key = await deriveKey(PASSWORD, bytes.slice(5, 21));
    const plaintext = await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: bytes.slice(21, 33) },
      key,
      bytes.slice(33),
    );

    expect(JSON.parse(new TextDecoder().decode(plaintext))).toEqual<Record<string, unknown>>({
      schemaVersion: 2,
      createdAt: '2026-06-15T13:00:00.000Z',
      sessions: [SESSION],
      setups: [],
      selectedLabels: {},
      presets: expect.any(Array),
      mixes: expect.any(Array),
      badges: expect.arrayContaining([expect.objectContaining({ unlockedAt: SESSION.endedAt })]),
      settings: DEFAULT_SETTINGS,
    });
  });

  test('a writer makes a backup that the app restores', async () => {
    const application = await launchWithData({}, { cipher: createNodeCipher() });
    const payload = {
      schemaVersion: 1,
      sessions: [SESSION],
      presets: [],
      mixes: [],
      settings: DEFAULT_SETTINGS,
    };
    const salt = new Uint8Array(16).fill(1);
    const iv = new Uint8Array(12).fill(2);
    const key = await deriveKey('s\u00e9r\u00e9nit\u00e9', salt);
    const output = await crypto.subtle.encrypt(
      { name: 'AES-GCM', iv },
      key,
      encodeText(JSON.stringify(payload)),
    );
    const bytes = Buffer.concat([encodeText('FBK1\x01'), salt, iv, new Uint8Array(output)]);

    await restoreBytes(application, bytes, 'merge', 's\u00e9r\u00e9nit\u00e9');

    expect(application.storage.getRecords('sessions')).toEqual([SESSION]);
  });
});

test('accepts the password in another Unicode normalization form', async () => {
  const source = await launchWithData({ sessions: [SESSION] });
  await createBackup(source, 'caf\u00e9 au lait');
  const target = await launchWithData();

  await restoreBytes(
    target,
    source.services.files.getLastSharedFile().bytes,
    'merge',
    'cafe\u0301 au lait',
  );

  expect(target.storage.getRecords('sessions')).toEqual([SESSION]);
});

test('rejects a password of seven characters', async () => {
  await expect(createBackup(await launchWithData(), '🙂'.repeat(7))).rejects.toThrow(
    'passwordTooShort',
  );
});

test.each([
  ['salt', 5, 21],
  ['IV', 21, 33],
])('each backup has a new %s', async (_part, start, end) => {
  const [first, second] = [await createBackupBytes(), await createBackupBytes()];

  expect(first.slice(start, end)).not.toEqual(second.slice(start, end));
});

test.each([
  ['magic bytes', 0, 'not a Focus Timer backup'],
  ['version', 4, 'newer version of the app'],
  ['salt', 5, DAMAGED_MESSAGE],
  ['IV', 21, DAMAGED_MESSAGE],
  ['ciphertext', 33, DAMAGED_MESSAGE],
  ['tag', -1, DAMAGED_MESSAGE],
])('rejects a file with a change to its %s', async (_part, offset, message) => {
  const bytes = await createBackupBytes();
  bytes.subarray(offset)[0]! ^= 2;

  expect(await describeRejection(restoreBytes(await launchWithData(), bytes, 'replace'))).toContain(
    message,
  );
});

test.each([4, 5, 20, 33, 49, 50, -16, -1])(
  'rejects a file that is truncated at offset %i',
  async (offset) => {
    const bytes = (await createBackupBytes()).slice(0, offset);

    expect(
      await describeRejection(restoreBytes(await launchWithData(), bytes, 'replace')),
    ).toContain(DAMAGED_MESSAGE);
  },
);

test('rejects a file of more than 128 MiB', async () => {
  const bytes = new Uint8Array(128 * 1024 * 1024 + 1);

  expect(await describeRejection(restoreBytes(await launchWithData(), bytes, 'merge'))).toContain(
    'The limit is 128 MB.',
  );
});
