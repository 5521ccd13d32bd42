import { z } from 'zod';

import { DAY_MS } from '../time/units';
import { instantSchema } from '../validation/field-schemas';

// A store account can hold several purchases. A valid purchase, or one that could not be checked,
// takes precedence over a refund.
const STATUS_PRECEDENCE = ['verified', 'unavailable', 'revoked', 'pending', 'invalid'] as const;

/** The backend's response for one purchase. `unavailable` also stands for no response. */
export interface Verification {
  status: (typeof STATUS_PRECEDENCE)[number];
  purchaseToken: string;
}

/**
 * Four results have no purchase to verify: `none` when the store account holds none, `cancelled`
 * when the user closed the app store's dialog, `deferred` while Ask to Buy awaits approval, and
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

const PASS_DURATION_MS = DAY_MS;
const VERIFICATION_INTERVAL_MS = DAY_MS;

export const entitlementSchema = z.object({
  lifetime: z.boolean(),
  adFreeUntil: instantSchema.optional(),
  lastVerifiedAt: instantSchema.optional(),
  /** The purchase that granted `lifetime`. After a refund the app store no longer lists it. */
  purchaseToken: z.string().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { lifetime: false };

/** Returns `entitlement` itself unless the result grants `lifetime` or revokes its purchase. */
export function applyPurchaseResult(
  entitlement: Entitlement,
  result: PurchaseResult,
  nowMs: number,
): Entitlement {
  const lastVerifiedAt = new Date(nowMs).toISOString();
  if (result.status === 'verified') {
    return { ...entitlement, lifetime: true, purchaseToken: result.purchaseToken, lastVerifiedAt };
  }
  if (result.status === 'revoked' && result.purchaseToken === entitlement.purchaseToken) {
    return { ...entitlement, lifetime: false, purchaseToken: undefined, lastVerifiedAt };
  }
  return entitlement;
}

export function isRecentlyVerified(
  { lifetime, lastVerifiedAt }: Entitlement,
  nowMs: number,
): boolean {
  if (!lifetime || lastVerifiedAt === undefined) return false;
  return nowMs - Date.parse(lastVerifiedAt) < VERIFICATION_INTERVAL_MS;
}

/** A second pass replaces the first. The two do not add up. */
export function grantAdFreePass(entitlement: Entitlement, nowMs: number): Entitlement {
  return { ...entitlement, adFreeUntil: new Date(nowMs + PASS_DURATION_MS).toISOString() };
}

/** Returns undefined when no pass is active at `nowMs`. */
export function getPassExpiryMs({ adFreeUntil }: Entitlement, nowMs: number): number | undefined {
  if (adFreeUntil === undefined) return undefined;
  const expiryMs = Date.parse(adFreeUntil);
  return expiryMs > nowMs ? expiryMs : undefined;
}

export function isAdFree(entitlement: Entitlement, nowMs: number): boolean {
  return entitlement.lifetime || getPassExpiryMs(entitlement, nowMs) !== undefined;
}

/** The number of custom presets per mode, and of saved mixes, without the lifetime purchase. */
export const FREE_LIMIT = 3;

/** `records` are the presets of one mode, or the mixes. */
export function canAddCustomRecord(
  { lifetime }: Entitlement,
  records: readonly { builtIn: boolean }[],
): boolean {
  return lifetime || records.filter(({ builtIn }) => !builtIn).length < FREE_LIMIT;
}
