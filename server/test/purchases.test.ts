import { verificationResponseSchema } from '@focus-timer/contracts';

import { buildGoogleError } from './google-mock';
import { setUpPurchaseBackend } from './purchase-backend';
import { waitUntil } from './wait-until';

const backend = setUpPurchaseBackend();

async function verifyPurchase(store: string, purchaseToken: string, testServer = backend.server) {
  const response = await testServer.post('/v1/purchases/verify', { store, purchaseToken });
  return verificationResponseSchema.parse(await response.json()).result;
}

describe.each(['apple', 'google'] as const)('%s', (store) => {
  test('a valid purchase is verified', async () => {
    expect(await verifyPurchase(store, backend[store].createPurchase())).toBe('verified');
  });

  test('a forged purchase is invalid', async () => {
    expect(await verifyPurchase(store, backend[store].createForgedPurchase())).toBe('invalid');
  });

  test('a purchase of another product is invalid', async () => {
    const token = backend[store].createPurchase({ productId: 'tip' });

    expect(await verifyPurchase(store, token)).toBe('invalid');
  });

  test('a token that was verified before is revoked after a refund', async () => {
    const token = backend[store].createPurchase();
    await verifyPurchase(store, token);

    backend[store].refund(token);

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
      backend[store].setFailure({ status });

      expect(await verifyPurchase(store, backend[store].createPurchase())).toBe('unavailable');
    },
  );

  test('a response without a purchase is unavailable', async () => {
    backend[store].setFailure({ status: 200, body: {} });

    expect(await verifyPurchase(store, backend[store].createPurchase())).toBe('unavailable');
  });
});

describe('a store that never responds', () => {
  const shortTimeoutBackend = setUpPurchaseBackend({ STORE_TIMEOUT_MS: '1500' });

  test.each(['apple', 'google'] as const)('is unavailable: %s', async (store) => {
    shortTimeoutBackend[store].setFailure('timeout');
    const token = shortTimeoutBackend[store].createPurchase();

    expect(await verifyPurchase(store, token, shortTimeoutBackend.server)).toBe('unavailable');
  });

  test('to an acknowledgement leaves the purchase verified', async () => {
    shortTimeoutBackend.google.setFailure('timeout', ':acknowledge');
    const token = shortTimeoutBackend.google.createPurchase();

    expect(await verifyPurchase('google', token, shortTimeoutBackend.server)).toBe('verified');
  });
});

describe('App Store', () => {
  test('a purchase in another app is invalid', async () => {
    const token = backend.apple.createPurchase({ bundleId: 'com.example.other' });

    expect(await verifyPurchase('apple', token)).toBe('invalid');
  });

  test('a token with the signature of another transaction is invalid', async () => {
    const [header, payload] = backend.apple.createPurchase().split('.');
    const [, , signature] = backend.apple.createPurchase().split('.');

    expect(await verifyPurchase('apple', `${header}.${payload}.${signature}`)).toBe('invalid');
  });

  test('a Sandbox purchase is verified while the Production API responds with 401', async () => {
    backend.apple.setFailure({ status: 401 }, 'Production');
    const token = backend.apple.createPurchase({ environment: 'Sandbox' });

    expect(await verifyPurchase('apple', token)).toBe('verified');
  });

  test.each(['Xcode', 'LocalTesting'])('a purchase in %s is invalid', async (environment) => {
    const token = backend.apple.createPurchase({ environment });

    expect(await verifyPurchase('apple', token)).toBe('invalid');
  });

  test('a response that Apple did not sign is unavailable', async () => {
    const signedTransactionInfo = backend.apple.createForgedPurchase();
    backend.apple.setFailure({ status: 200, body: { signedTransactionInfo } });

    expect(await verifyPurchase('apple', backend.apple.createPurchase())).toBe('unavailable');
  });

  test.each([
    [400, 4000006, 'invalid'],
    [404, 4040010, 'invalid'],
    [404, 4040002, 'unavailable'],
    [404, 4040004, 'unavailable'],
    [404, 4040006, 'unavailable'],
    [429, 4290000, 'unavailable'],
  ])('HTTP %i with the error %i is %s', async (status, errorCode, expected) => {
    backend.apple.setFailure({ status, body: { errorCode } });

    expect(await verifyPurchase('apple', backend.apple.createPurchase())).toBe(expected);
  });
});

describe('Google Play', () => {
  test('a purchase in another app is invalid', async () => {
    const token = backend.google.createPurchase({ packageName: 'com.example.other' });

    expect(await verifyPurchase('google', token)).toBe('invalid');
  });

  test.each([
    ['PENDING', 'pending'],
    ['PURCHASE_STATE_UNSPECIFIED', 'unavailable'],
  ] as const)('a purchase in the state %s is %s', async (purchaseState, expected) => {
    const token = backend.google.createPurchase({ purchaseState });

    expect(await verifyPurchase('google', token)).toBe(expected);
  });

  test('a purchase that is verified twice is acknowledged once', async () => {
    const token = backend.google.createPurchase();

    await verifyPurchase('google', token);
    await verifyPurchase('google', token);

    expect(backend.google.getAcknowledgementCount(token)).toBe(1);
  });

  test('a pending purchase is not acknowledged', async () => {
    const token = backend.google.createPurchase({ purchaseState: 'PENDING' });

    await verifyPurchase('google', token);

    expect(backend.google.getAcknowledgementCount(token)).toBe(0);
  });

  test('a failed acknowledgement leaves the purchase verified', async () => {
    backend.google.setFailure(buildGoogleError(403, 'permissionDenied'), ':acknowledge');

    expect(await verifyPurchase('google', backend.google.createPurchase())).toBe('verified');
  });

  test('a failed acknowledgement is logged', async () => {
    backend.google.setFailure(buildGoogleError(409, 'concurrentUpdate'), ':acknowledge');

    await verifyPurchase('google', backend.google.createPurchase());

    await waitUntil(() => backend.server.getOutput().includes('concurrentUpdate'));
    expect(backend.server.getOutput()).toMatch(/concurrentUpdate.*Cannot acknowledge a purchase/);
  });

  test('a purchase that was refunded without revocation is revoked', async () => {
    const token = backend.google.createPurchase();

    backend.google.refund(token, { revoke: false });

    expect(await verifyPurchase('google', token)).toBe('revoked');
  });

  test.each([
    [404, 'notFound', 'invalid'],
    [410, 'purchaseTokenNoLongerValid', 'invalid'],
    [404, 'applicationNotFound', 'unavailable'],
  ])('HTTP %i with the reason %s is %s', async (status, reason, expected) => {
    const token = backend.google.createPurchase();
    backend.google.setFailure(buildGoogleError(status, reason), token);

    expect(await verifyPurchase('google', token)).toBe(expected);
  });

  test('rejected credentials are unavailable', async () => {
    await backend.server.restart(); // Discards the cached access token.
    backend.google.setFailure({ status: 400, body: { error: 'invalid_grant' } }, '/token');

    expect(await verifyPurchase('google', backend.google.createPurchase())).toBe('unavailable');
  });

  test('a failure is logged without the purchase token or the access token', async () => {
    const token = backend.google.createPurchase();
    backend.google.setFailure(buildGoogleError(500, 'backendError'), token);

    await verifyPurchase('google', token);

    await waitUntil(() => backend.server.getOutput().includes('backendError'));
    expect(backend.server.getOutput()).not.toContain(token);
    expect(backend.server.getOutput()).not.toContain('test-access-token');
  });
});
