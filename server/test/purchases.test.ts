import { verificationResponseSchema } from '@focus-timer/contracts';

import { type AppleMock, startAppleMock } from './apple-mock';
import { buildGoogleError, type GoogleMock, startGoogleMock } from './google-mock';
import { startTestServer, type TestServer } from './test-server';
import { waitUntil } from './wait-until';

let mocks: { apple: AppleMock; google: GoogleMock };
let server: TestServer;

beforeAll(async () => {
  mocks = { apple: await startAppleMock(), google: await startGoogleMock() };
  server = await startTestServer({ stores: [mocks.apple, mocks.google] });
});
afterEach(() => {
  mocks.apple.setFailure(undefined);
  mocks.google.setFailure(undefined);
});
afterAll(() => Promise.all([mocks.apple.close(), mocks.google.close(), server.close()]));

async function verifyPurchase(store: string, purchaseToken: string, testServer = server) {
  const response = await testServer.post('/v1/purchases/verify', { store, purchaseToken });
  return verificationResponseSchema.parse(await response.json()).result;
}

describe.each(['apple', 'google'] as const)('%s', (store) => {
  test('a valid purchase is verified', async () => {
    expect(await verifyPurchase(store, mocks[store].createPurchase())).toBe('verified');
  });

  test('a forged purchase is invalid', async () => {
    expect(await verifyPurchase(store, mocks[store].createForgedPurchase())).toBe('invalid');
  });

  test('a purchase of another product is invalid', async () => {
    const token = mocks[store].createPurchase({ productId: 'tip' });

    expect(await verifyPurchase(store, token)).toBe('invalid');
  });

  test('a token that was verified before is revoked after a refund', async () => {
    const token = mocks[store].createPurchase();
    await verifyPurchase(store, token);

    mocks[store].refund(token);

    expect(await verifyPurchase(store, token)).toBe('revoked');
  });

  test.each(['..', 'a.b.c', 'a/b?c#d', '\0', '\ud800'])(
    'the token %j is invalid',
    async (token) => {
      expect(await verifyPurchase(store, token)).toBe('invalid');
    },
  );

  test.each([401, 403, 409, 429, 500, 503])(
    'HTTP %i from the store is unavailable',
    async (status) => {
      mocks[store].setFailure({ status });

      expect(await verifyPurchase(store, mocks[store].createPurchase())).toBe('unavailable');
    },
  );

  test('a response without a purchase is unavailable', async () => {
    mocks[store].setFailure({ status: 200, body: {} });

    expect(await verifyPurchase(store, mocks[store].createPurchase())).toBe('unavailable');
  });
});

describe('a store that never responds', () => {
  let shortTimeoutServer: TestServer;

  beforeAll(async () => {
    shortTimeoutServer = await startTestServer({
      stores: [mocks.apple, mocks.google],
      environment: { STORE_TIMEOUT_MS: '200' },
    });
  });
  afterAll(() => shortTimeoutServer.close());

  test.each(['apple', 'google'] as const)('is unavailable: %s', async (store) => {
    mocks[store].setFailure('timeout');
    const token = mocks[store].createPurchase();

    expect(await verifyPurchase(store, token, shortTimeoutServer)).toBe('unavailable');
  });
});

describe('App Store', () => {
  test('a purchase in another app is invalid', async () => {
    const token = mocks.apple.createPurchase({ bundleId: 'com.example.other' });

    expect(await verifyPurchase('apple', token)).toBe('invalid');
  });

  test('a token with the signature of another transaction is invalid', async () => {
    const [header, payload] = mocks.apple.createPurchase().split('.');
    const [, , signature] = mocks.apple.createPurchase().split('.');

    expect(await verifyPurchase('apple', `${header}.${payload}.${signature}`)).toBe('invalid');
  });

  test('a Sandbox purchase is verified while the Production API answers 401', async () => {
    mocks.apple.setFailure({ status: 401 }, 'Production');
    const token = mocks.apple.createPurchase({ environment: 'Sandbox' });

    expect(await verifyPurchase('apple', token)).toBe('verified');
  });

  test.each(['Xcode', 'LocalTesting'])('a purchase in %s is invalid', async (environment) => {
    const token = mocks.apple.createPurchase({ environment });

    expect(await verifyPurchase('apple', token)).toBe('invalid');
  });

  test('a response that Apple did not sign is unavailable', async () => {
    const signedTransactionInfo = mocks.apple.createForgedPurchase();
    mocks.apple.setFailure({ status: 200, body: { signedTransactionInfo } });

    expect(await verifyPurchase('apple', mocks.apple.createPurchase())).toBe('unavailable');
  });

  test.each([
    [400, 4000006, 'invalid'],
    [404, 4040010, 'invalid'],
    [404, 4040002, 'unavailable'],
    [404, 4040004, 'unavailable'],
    [404, 4040006, 'unavailable'],
    [429, 4290000, 'unavailable'],
  ])('HTTP %i with the error %i is %s', async (status, errorCode, expected) => {
    mocks.apple.setFailure({ status, body: { errorCode } });

    expect(await verifyPurchase('apple', mocks.apple.createPurchase())).toBe(expected);
  });
});

describe('Google Play', () => {
  test('a purchase in another app is invalid', async () => {
    const token = mocks.google.createPurchase({ packageName: 'com.example.other' });

    expect(await verifyPurchase('google', token)).toBe('invalid');
  });

  test.each([
    ['PENDING', 'pending'],
    ['PURCHASE_STATE_UNSPECIFIED', 'unavailable'],
  ] as const)('a purchase in the state %s is %s', async (purchaseState, expected) => {
    const token = mocks.google.createPurchase({ purchaseState });

    expect(await verifyPurchase('google', token)).toBe(expected);
  });

  test('a purchase that is verified twice is acknowledged once', async () => {
    const token = mocks.google.createPurchase();

    await verifyPurchase('google', token);
    await verifyPurchase('google', token);

    expect(mocks.google.getAcknowledgementCount(token)).toBe(1);
  });

  test('a pending purchase is not acknowledged', async () => {
    const token = mocks.google.createPurchase({ purchaseState: 'PENDING' });

    await verifyPurchase('google', token);

    expect(mocks.google.getAcknowledgementCount(token)).toBe(0);
  });

  test('a failed acknowledgement is unavailable, so that the app retries', async () => {
    mocks.google.setFailure(buildGoogleError(400, 'invalidPurchaseState'), ':acknowledge');

    expect(await verifyPurchase('google', mocks.google.createPurchase())).toBe('unavailable');
  });

  test.each([
    [404, 'notFound', 'invalid'],
    [410, 'purchaseTokenNoLongerValid', 'invalid'],
    [404, 'applicationNotFound', 'unavailable'],
  ])('HTTP %i with the reason %s is %s', async (status, reason, expected) => {
    const token = mocks.google.createPurchase();
    mocks.google.setFailure(buildGoogleError(status, reason), token);

    expect(await verifyPurchase('google', token)).toBe(expected);
  });

  test('rejected credentials are unavailable', async () => {
    await server.restart(); // Discards the cached access token.
    mocks.google.setFailure({ status: 400, body: { error: 'invalid_grant' } }, '/token');

    expect(await verifyPurchase('google', mocks.google.createPurchase())).toBe('unavailable');
  });

  test('a failure is logged without the purchase token or the access token', async () => {
    const token = mocks.google.createPurchase();
    mocks.google.setFailure(buildGoogleError(500, 'backendError'), token);

    await verifyPurchase('google', token);

    await waitUntil(() => server.getOutput().includes('backendError'));
    expect(server.getOutput()).not.toContain(token);
    expect(server.getOutput()).not.toContain('test-access-token');
  });
});
