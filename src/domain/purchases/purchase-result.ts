// A store account can hold several purchases. A valid purchase, or one that could not be checked,
// takes precedence over a refund.
const STATUS_PRECEDENCE = ['verified', 'unavailable', 'revoked', 'pending', 'invalid'] as const;

/** The backend's answer for one purchase. `unavailable` also stands for no answer. */
export interface Verification {
  status: (typeof STATUS_PRECEDENCE)[number];
  purchaseToken: string;
}

/**
 * Four results have no purchase to verify: `none` when the store account holds none, `cancelled`
 * when the user closed the store's dialog, `deferred` while Ask to Buy awaits approval, and
 * `not-started` when the dialog was not opened because the backend could not verify a purchase.
 */
export type PurchaseResult =
  Verification | { status: 'none' | 'cancelled' | 'deferred' | 'not-started' };

export type PurchaseStatus = PurchaseResult['status'];

/** Such an attempt charged nothing, and says nothing about earlier purchases. */
export function isAbortedPurchase(status: PurchaseStatus): boolean {
  return status === 'cancelled' || status === 'not-started';
}

/** Of several verifications with the same status, the first one wins. */
export function combineVerifications(verifications: readonly Verification[]): PurchaseResult {
  for (const status of STATUS_PRECEDENCE) {
    const verification = verifications.find((candidate) => candidate.status === status);
    if (verification) return verification;
  }
  return { status: 'none' };
}
