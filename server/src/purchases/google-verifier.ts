import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher';
import { LIFETIME_PRODUCT_ID } from '@focus-timer/contracts';
import { z } from 'zod';

import type { GoogleCredentials } from '../config/store-credentials';
import type { StoreResult, StoreVerification, Verifier } from './verifier';

type Purchase = androidpublisher_v3.Schema$ProductPurchaseV2;

// The token becomes a URL path segment, so it must be printable ASCII and not `.` or `..`.
const PURCHASE_TOKEN_PATTERN = /^(?!\.)[!-~]+$/;
const NONEXISTENT_PURCHASE_TOKEN = 'nonexistent';

const rejectedLookupSchema = z.object({
  response: z.object({ status: z.literal([400, 404, 410]), data: z.unknown() }),
});
const unknownAppSchema = z.object({
  error: z.object({ errors: z.tuple([z.object({ reason: z.literal('applicationNotFound') })]) }),
});

export function createGoogleVerifier(
  { packageName, clientEmail, privateKey }: GoogleCredentials,
  fetchImplementation: typeof fetch,
  timeoutMs: number,
): Verifier {
  // auth.GoogleAuth would also probe a cloud metadata address for credentials.
  const authClient = new auth.JWT({
    email: clientEmail,
    key: privateKey,
    scopes: ['https://www.googleapis.com/auth/androidpublisher'],
    transporterOptions: { fetchImplementation, timeout: timeoutMs },
  });
  // The app retries with backoff.
  const { purchases } = androidpublisher({ version: 'v3', auth: authClient, retry: false });

  async function fetchPurchase(token: string): Promise<Purchase | undefined> {
    // Rejected credentials (invalid_grant) are a 400 too, and say nothing about the purchase.
    await authClient.getAccessToken();
    try {
      return (await purchases.productsv2.getproductpurchasev2({ packageName, token })).data;
    } catch (error) {
      if (isUnknownTokenError(error)) return undefined;
      throw error;
    }
  }

  async function verifyPurchase(token: string): Promise<StoreVerification> {
    if (!PURCHASE_TOKEN_PATTERN.test(token)) return { result: 'invalid' };
    const purchase = await fetchPurchase(token);
    if (purchase === undefined) return { result: 'invalid' };

    const result = getResult(purchase);
    const isAcknowledged = purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    if (result !== 'verified' || isAcknowledged) return { result };
    return {
      result,
      // Google refunds a purchase that is not acknowledged within 3 days.
      acknowledgePurchase: () =>
        purchases.products.acknowledge({ packageName, productId: LIFETIME_PRODUCT_ID, token }),
    };
  }

  return { checkAccess: () => fetchPurchase(NONEXISTENT_PURCHASE_TOKEN), verifyPurchase };
}

// An unknown app is a 404 too, but it means that GOOGLE_PACKAGE_NAME is wrong.
function isUnknownTokenError(error: unknown): boolean {
  const response = rejectedLookupSchema.safeParse(error).data?.response;
  return response !== undefined && !unknownAppSchema.safeParse(response.data).success;
}

function getResult({ productLineItem, purchaseStateContext }: Purchase): StoreResult {
  if (!productLineItem) throw new Error('The response has no productLineItem');
  const lineItem = productLineItem.find((item) => item.productId === LIFETIME_PRODUCT_ID);
  if (!lineItem) return 'invalid';
  switch (purchaseStateContext?.purchaseState) {
    case 'PURCHASED':
      // A refund without revocation changes only `refundableQuantity`.
      return lineItem.productOfferDetails?.refundableQuantity === 0 ? 'revoked' : 'verified';
    case 'PENDING':
      return 'pending';
    case 'CANCELLED':
      return 'revoked';
    default:
      throw new Error(`Unknown purchaseState ${purchaseStateContext?.purchaseState}`);
  }
}
