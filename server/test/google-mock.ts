import { LIFETIME_PRODUCT_ID } from '@focus-timer/contracts';
import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { generateKeyPairSync, randomBytes } from 'node:crypto';

import { type MockResponse, startMockServer } from './mock-server';
import { createTemporaryDirectory } from './temporary-directory';

const PACKAGE_NAME = 'com.example.focustimer';
const ACCESS_TOKEN = 'test-access-token';
const PURCHASE_PATH_PATTERN =
  /^\/androidpublisher\/v3\/applications\/([^/]+)\/purchases\/(.+)\/tokens\/([^/:]+)(:\w+)?$/;

interface Purchase {
  packageName: string;
  productId: string;
  purchaseState: 'PURCHASED' | 'PENDING' | 'CANCELLED' | 'PURCHASE_STATE_UNSPECIFIED';
  refundableQuantity: number;
  acknowledgementCount: number;
}

export type GoogleMock = Awaited<ReturnType<typeof startGoogleMock>>;

/** Serves Google's token endpoint, and the Play Developer API's purchase lookup and acknowledge. */
export async function startGoogleMock() {
  const directory = createTemporaryDirectory();
  const purchasesByToken = new Map<string, Purchase>();
  let failure: { response?: MockResponse; pathSuffix: string } = { pathSuffix: '' };

  const server = await startMockServer(({ url = '', method, headers }) => {
    if (failure.response && url.endsWith(failure.pathSuffix)) return failure.response;
    if (url === '/token') {
      return { status: 200, body: { access_token: ACCESS_TOKEN, expires_in: 3600 } };
    }
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`)
      return buildGoogleError(401, 'authError');

    const [, packageName, resource, token = '', action] = PURCHASE_PATH_PATTERN.exec(url) ?? [];
    const purchase = purchasesByToken.get(token);
    if (!purchase) return buildGoogleError(400, 'invalidValue');
    if (purchase.packageName !== packageName) {
      return buildGoogleError(400, 'purchaseTokenDoesNotMatchPackageName');
    }
    if (method === 'GET' && resource === 'productsv2') {
      return { status: 200, body: buildPurchaseResource(purchase) };
    }
    if (action === ':acknowledge' && resource === `products/${purchase.productId}`) {
      purchase.acknowledgementCount += 1;
      return { status: 204 };
    }
    return buildGoogleError(404, 'notFound');
  });

  function getPurchase(purchaseToken: string) {
    const purchase = purchasesByToken.get(purchaseToken);
    if (!purchase) throw new Error(`Unknown purchaseToken ${purchaseToken}`);
    return purchase;
  }

  return {
    environment: {
      GOOGLE_MOCK_URL: server.url,
      GOOGLE_PACKAGE_NAME: PACKAGE_NAME,
      GOOGLE_SERVICE_ACCOUNT_FILE: directory.writeFile('account.json', generateServiceAccount()),
    },
    /** Returns the purchase token that the phone would receive. */
    createPurchase(overrides: Partial<Purchase> = {}) {
      const purchaseToken = generatePurchaseToken();
      purchasesByToken.set(purchaseToken, {
        packageName: PACKAGE_NAME,
        productId: LIFETIME_PRODUCT_ID,
        purchaseState: 'PURCHASED',
        refundableQuantity: 1,
        acknowledgementCount: 0,
        ...overrides,
      });
      return purchaseToken;
    },
    /** Returns a well-formed token that the store never issued. */
    createForgedPurchase: generatePurchaseToken,
    completePayment(purchaseToken: string) {
      getPurchase(purchaseToken).purchaseState = 'PURCHASED';
    },
    /** `revoke` is the parameter of Google's `orders.refund`. */
    refund(purchaseToken: string, { revoke = true } = {}) {
      const purchase = getPurchase(purchaseToken);
      purchase.refundableQuantity = 0;
      if (revoke) purchase.purchaseState = 'CANCELLED';
    },
    getAcknowledgementCount: (token: string) => getPurchase(token).acknowledgementCount,
    /** Overrides the response for each path that ends with `pathSuffix`. undefined resets it. */
    setFailure(response: MockResponse | undefined, pathSuffix = '') {
      failure = { response, pathSuffix };
    },
    async close() {
      await server.close();
      directory.remove();
    },
  };
}

export function buildGoogleError(status: number, reason: string): MockResponse {
  return {
    status,
    body: { error: { code: status, message: reason, errors: [{ reason, message: reason }] } },
  };
}

function buildPurchaseResource(purchase: Purchase): androidpublisher_v3.Schema$ProductPurchaseV2 {
  const acknowledgementState = purchase.acknowledgementCount > 0 ? 'ACKNOWLEDGED' : 'PENDING';
  return {
    kind: 'androidpublisher#productPurchaseV2',
    productLineItem: [
      {
        productId: purchase.productId,
        productOfferDetails: { quantity: 1, refundableQuantity: purchase.refundableQuantity },
      },
    ],
    purchaseStateContext: { purchaseState: purchase.purchaseState },
    acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgementState}`,
  };
}

function generatePurchaseToken() {
  return `${randomBytes(12).toString('hex')}.${randomBytes(90).toString('base64url')}`;
}

function generateServiceAccount() {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return JSON.stringify({
    client_email: 'verifier@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
}
