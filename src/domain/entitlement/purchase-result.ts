// A store account can hold several purchases. A valid purchase, or one that could not be checked,
// takes precedence over a refund.
const STATUS_PRECEDENCE = ['verified', 'unavailable', 'revoked', 'pending', 'invalid'] as const;

/** The backend's answer for one purchase. `unavailable` also stands for no answer. */
export interface Verification {
  status: (typeof STATUS_PRECEDENCE)[number];
  purchaseToken: string;
}

/**
 * Three results have no purchase to verify: `none` when the store account holds none, `cancelled`
 * when the user closed the store's dialog, and `deferred` while Ask to Buy awaits approval.
 */
export type PurchaseResult = Verification | { status: 'none' | 'cancelled' | 'deferred' };

export type PurchaseStatus = PurchaseResult['status'];

/** Of several verifications with the same status, the first one wins. */
export function combineVerifications(verifications: readonly Verification[]): PurchaseResult {
  for (const status of STATUS_PRECEDENCE) {
    const verification = verifications.find((candidate) => candidate.status === status);
    if (verification) return verification;
  }
  return { status: 'none' };
}
