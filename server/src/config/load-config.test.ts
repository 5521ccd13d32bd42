import { createCertificateChain, generateEcKeyPair } from '../../test/certificate-chain';
import { createTemporaryDirectory } from '../../test/temporary-directory';
import { describeError } from '../describe-error';
import { loadConfig } from './load-config';

const DATABASE_URL = 'postgres://timer@database.example/timer';
const directory = createTemporaryDirectory();
const { privateKey } = generateEcKeyPair();
const APPLE_SETTINGS = {
  APPLE_BUNDLE_ID: 'com.example.timer',
  APPLE_APP_ID: '123',
  APPLE_ISSUER_ID: 'issuer',
  APPLE_KEY_ID: 'KEY',
  APPLE_PRIVATE_KEY_FILE: directory.writeFile('key.p8', privateKey),
  APPLE_ROOT_CERTIFICATE_FILES: directory.writeFile(
    'root.cer',
    createCertificateChain().rootCertificate,
  ),
};

afterAll(() => directory.remove());

function getErrorMessage(variables: Record<string, string>) {
  return loadConfig({ DATABASE_URL, ...variables }).then(() => 'No error', describeError);
}

test('needs only DATABASE_URL', async () => {
  expect(await loadConfig({ DATABASE_URL })).toMatchObject({
    PORT: 3000,
    RATE_LIMIT_PER_MINUTE: 600,
    EVENT_RETENTION_DAYS: 90,
    apple: undefined,
    google: undefined,
  });
});

test('treats an empty setting as unset', async () => {
  expect(await loadConfig({ DATABASE_URL, PORT: '' })).toMatchObject({ PORT: 3000 });
});

test.each(['', 'mysql://timer:secret@database.example'])(
  'rejects the DATABASE_URL "%s" without repeating it',
  async (value) => {
    expect(await getErrorMessage({ DATABASE_URL: value })).toBe(
      'Invalid DATABASE_URL: expected a URL such as postgres://user:password@host:5432/database',
    );
  },
);

test.each([
  ['PORT', 'http', 'an integer from 0 to 65535'],
  ['PORT', '70000', 'an integer from 0 to 65535'],
  ['EVENT_RETENTION_DAYS', '0', 'an integer from 1 to 3650'],
  ['DATABASE_POOL_SIZE', '1.5', 'an integer from 1 to 1000'],
  ['TRUSTED_PROXIES', 'true', 'comma-separated IP addresses or CIDR ranges'],
])('rejects %s=%s', async (name, value, expected) => {
  expect(await getErrorMessage({ [name]: value })).toBe(
    `Invalid ${name}: expected ${expected}, received "${value}"`,
  );
});

test('reports each invalid setting on a line of its own', async () => {
  expect(await getErrorMessage({ PORT: '-1', LOG_LEVEL: 'all' })).toMatch(
    /^Invalid PORT: .*\nInvalid LOG_LEVEL: .*$/,
  );
});

test('rejects incomplete store credentials', async () => {
  expect(await getErrorMessage({ ...APPLE_SETTINGS, APPLE_KEY_ID: '' })).toBe(
    'Invalid APPLE_KEY_ID: expected a value, because another APPLE_ setting has one',
  );
});

test.each([
  'APPLE_PRIVATE_KEY_FILE',
  'APPLE_ROOT_CERTIFICATE_FILES',
  'FLAGS_FILE',
  'ADS_DIRECTORY',
])('rejects a %s that refers to an unrelated file', async (name) => {
  const variables = { ...APPLE_SETTINGS, [name]: directory.writeFile('notes.txt', 'Notes') };

  expect(await getErrorMessage(variables)).toContain(`Invalid ${name}: `);
});

test('rejects a service account with the wrong type of key', async () => {
  const account = JSON.stringify({ client_email: 'a@example.com', private_key: privateKey });

  const message = await getErrorMessage({
    GOOGLE_PACKAGE_NAME: 'com.example.timer',
    GOOGLE_SERVICE_ACCOUNT_FILE: directory.writeFile('account.json', account),
  });

  expect(message).toBe(
    'Invalid GOOGLE_SERVICE_ACCOUNT_FILE: expected an rsa private key, received ec',
  );
});

test('names the invalid key of the flags file', async () => {
  const flags = JSON.stringify({ adFrequency: 3, badgeCopyVariant: 'loud' });

  const message = await getErrorMessage({ FLAGS_FILE: directory.writeFile('flags.json', flags) });

  expect(message).toContain('flags.json: badgeCopyVariant: ');
});
