import { z } from 'zod';

import { DAY_MS } from '../time/units';
import { instantSchema } from '../validation/field-schemas';
import type { PurchaseResult } from './purchase-result';

const PASS_DURATION_MS = DAY_MS;
const VERIFICATION_INTERVAL_MS = DAY_MS;

export const entitlementSchema = z.object({
  lifetime: z.boolean(),
  adFreeUntil: instantSchema.optional(),
  lastVerifiedAt: instantSchema.optional(),
  /** The purchase that granted `lifetime`. After a refund the store no longer lists it. */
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
