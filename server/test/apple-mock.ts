import type { JWSTransactionDecodedPayload as Transaction } from '@apple/app-store-server-library';
import { LIFETIME_PRODUCT_ID } from '@focus-timer/contracts';

import { createCertificateChain, generateEcKeyPair } from './certificate-chain';
import { type MockResponse, startMockServer } from './mock-server';
import { createTemporaryDirectory } from './temporary-directory';

const BUNDLE_ID = 'com.example.focustimer';
const FIRST_TRANSACTION_ID = 2_000_000_000;
const NOT_FOUND = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };

export type AppleMock = Awaited<ReturnType<typeof startAppleMock>>;

/** Serves the App Store Server API's Get Transaction Info, for both environments. */
export async function startAppleMock() {
  const chain = createCertificateChain();
  const directory = createTemporaryDirectory();
  const transactionsByToken = new Map<string, Transaction>();
  let failure: { response?: MockResponse; pathPrefix: string } = { pathPrefix: '/' };

  const signTransaction = (transaction: Transaction, signingChain = chain) =>
    signingChain.signPayload({ ...transaction, signedDate: Date.now() });

  const server = await startMockServer(({ url = '', headers }) => {
    if (failure.response && url.startsWith(failure.pathPrefix)) return failure.response;
    if (!headers.authorization?.startsWith('Bearer ')) return { status: 401 };
    const transaction = [...transactionsByToken.values()].find(
      ({ environment, transactionId }) =>
        url === `/${environment}/inApps/v1/transactions/${transactionId}`,
    );
    if (!transaction) return { status: 404, body: NOT_FOUND };
    return { status: 200, body: { signedTransactionInfo: signTransaction(transaction) } };
  });

  function createPurchase(overrides: Transaction = {}, signingChain = chain) {
    const transaction = {
      transactionId: String(FIRST_TRANSACTION_ID + transactionsByToken.size),
      bundleId: BUNDLE_ID,
      productId: LIFETIME_PRODUCT_ID,
      type: 'Non-Consumable',
      environment: 'Production',
      purchaseDate: Date.now(),
      ...overrides,
    };
    const purchaseToken = signTransaction(transaction, signingChain);
    transactionsByToken.set(purchaseToken, transaction);
    return purchaseToken;
  }

  return {
    environment: {
      APPLE_MOCK_URL: server.url,
      APPLE_BUNDLE_ID: BUNDLE_ID,
      APPLE_APP_ID: '1234567890',
      APPLE_ISSUER_ID: 'test-issuer',
      APPLE_KEY_ID: 'TESTKEY123',
      APPLE_PRIVATE_KEY_FILE: directory.writeFile('key.p8', generateEcKeyPair().privateKey),
      APPLE_ROOT_CERTIFICATE_FILES: directory.writeFile('root.cer', chain.rootCertificate),
    },
    /** Returns the purchase token that the phone would receive. */
    createPurchase,
    /** Returns a token that names a real transaction, signed under an untrusted root. */
    createForgedPurchase: () => createPurchase({}, createCertificateChain()),
    refund(purchaseToken: string) {
      const transaction = transactionsByToken.get(purchaseToken);
      if (!transaction) throw new Error(`Unknown purchaseToken ${purchaseToken}`);
      transaction.revocationDate = Date.now();
    },
    /** Overrides the response to every request, or to those of one environment. undefined resets it. */
    setFailure(response: MockResponse | undefined, environment = '') {
      failure = { response, pathPrefix: `/${environment}` };
    },
    async close() {
      await server.close();
      directory.remove();
    },
  };
}
