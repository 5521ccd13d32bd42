import type { VerificationRequest, VerificationResult } from '@focus-timer/contracts';

export type StoreResult = Exclude<VerificationResult, 'unavailable'>;

export interface StoreVerification {
  result: StoreResult;
  /** Set when the store still awaits an acknowledgement of a verified purchase. */
  acknowledgePurchase?: () => Promise<unknown>;
}

export interface Verifier {
  /** Looks up a purchase that does not exist. Rejects unless the store accepts the credentials. */
  checkAccess: () => Promise<unknown>;
  /** Asks the store for the state of a purchase. Rejects when the response is not definite. */
  verifyPurchase: (purchaseToken: string) => Promise<StoreVerification>;
}

/** A store without credentials has no verifier. */
export type Verifiers = Record<VerificationRequest['store'], Verifier | undefined>;
