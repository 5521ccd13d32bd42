import {
  APIError,
  APIException,
  type AppStoreServerAPIClient,
  Environment,
  type JWSTransactionDecodedPayload,
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { LIFETIME_PRODUCT_ID } from '@focus-timer/contracts';

import type { AppleCredentials } from '../config/store-credentials';
import type { StoreResult, Verifier } from './verifier';

const UNAUTHORIZED_STATUS = 401;
const NONEXISTENT_TRANSACTION_ID = '0';
const UNKNOWN_TRANSACTION_ERRORS: APIException['apiError'][] = [
  APIError.INVALID_TRANSACTION_ID,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

export interface AppleTransport {
  ApiClient: typeof AppStoreServerAPIClient;
  /** Whether to ask Apple's OCSP responder if a signing certificate was revoked. */
  enableOnlineChecks: boolean;
}

interface EnvironmentClients {
  apiClient: AppStoreServerAPIClient;
  tokenVerifier: SignedDataVerifier;
  responseVerifier: SignedDataVerifier;
}

/** Never returns `pending`: a purchase that awaits approval has no transaction yet. */
export function createAppleVerifier(
  credentials: AppleCredentials,
  { ApiClient, enableOnlineChecks }: AppleTransport,
): Verifier {
  const { privateKey, keyId, issuerId, bundleId, appId, rootCertificates: roots } = credentials;
  const createClients = (environment: Environment): EnvironmentClients => ({
    apiClient: new ApiClient(privateKey, keyId, issuerId, bundleId, environment),
    // Online checks would reject a token that the app has kept past its certificate's expiry.
    // The token only names the transaction: Apple's current response decides the result.
    tokenVerifier: new SignedDataVerifier(roots, false, environment, bundleId, appId),
    responseVerifier: new SignedDataVerifier(
      roots,
      enableOnlineChecks,
      environment,
      bundleId,
      appId,
    ),
  });
  // App Review buys in Sandbox against the production server. The library's two other
  // environments, Xcode and LocalTesting, accept unsigned data and must never be added.
  const productionClients = createClients(Environment.PRODUCTION);
  const sandboxClients = createClients(Environment.SANDBOX);

  async function checkAccess(): Promise<void> {
    try {
      await fetchResult(productionClients, NONEXISTENT_TRANSACTION_ID);
    } catch (error) {
      // Both environments take the same key, and Production rejects it until the app is released.
      if (!isUnauthorized(error)) throw error;
      await fetchResult(sandboxClients, NONEXISTENT_TRANSACTION_ID);
    }
  }

  async function fetchTokenResult(purchaseToken: string): Promise<StoreResult> {
    for (const clients of [productionClients, sandboxClients]) {
      const transaction = await decodeToken(clients.tokenVerifier, purchaseToken);
      // A signed transaction still verifies after a refund, so every call queries Apple.
      if (transaction?.transactionId) return fetchResult(clients, transaction.transactionId);
    }
    return 'invalid';
  }

  return {
    checkAccess,
    verifyPurchase: async (purchaseToken) => ({ result: await fetchTokenResult(purchaseToken) }),
  };
}

/** Returns undefined unless Apple signed the token for this app and the verifier's environment. */
async function decodeToken(
  tokenVerifier: SignedDataVerifier,
  purchaseToken: string,
): Promise<JWSTransactionDecodedPayload | undefined> {
  try {
    return await tokenVerifier.verifyAndDecodeTransaction(purchaseToken);
  } catch (error) {
    if (error instanceof VerificationException) return undefined;
    throw error;
  }
}

async function fetchResult(
  { apiClient, responseVerifier }: EnvironmentClients,
  transactionId: string,
): Promise<StoreResult> {
  try {
    const { signedTransactionInfo } = await apiClient.getTransactionInfo(transactionId);
    if (!signedTransactionInfo) throw new Error('The response has no signedTransactionInfo');
    const transaction = await responseVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
    // The library checks neither of these two fields.
    if (transaction.productId !== LIFETIME_PRODUCT_ID) return 'invalid';
    return transaction.revocationDate === undefined ? 'verified' : 'revoked';
  } catch (error) {
    if (error instanceof APIException && UNKNOWN_TRANSACTION_ERRORS.includes(error.apiError)) {
      return 'invalid';
    }
    throw addErrorMessage(error);
  }
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof APIException && error.httpStatusCode === UNAUTHORIZED_STATUS;
}

// The library's exceptions have an empty message.
function addErrorMessage(error: unknown): unknown {
  if (error instanceof APIException) {
    error.message = `Received HTTP ${error.httpStatusCode} with errorCode ${error.apiError}`;
  } else if (error instanceof VerificationException) {
    error.message = `The response failed verification: ${VerificationStatus[error.status]}`;
  }
  return error;
}
