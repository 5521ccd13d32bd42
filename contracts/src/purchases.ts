import { z } from 'zod';

/** The non-consumable product's id in App Store Connect and in the Play Console. */
export const LIFETIME_PRODUCT_ID = 'focus_timer_lifetime';

const MAX_PURCHASE_TOKEN_LENGTH = 16 * 1024;

const storeSchema = z.enum(['apple', 'google']);

export const availabilityRequestSchema = z.object({ store: storeSchema });

export const availabilityResponseSchema = z.object({
  /** Whether a purchase that is made in that store now could be verified. */
  isAvailable: z.boolean(),
});
export type AvailabilityResponse = z.infer<typeof availabilityResponseSchema>;

export const verificationRequestSchema = z.object({
  store: storeSchema,
  /** Apple's signed transaction (a JWS), or Google's purchase token. */
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
});
export type VerificationRequest = z.infer<typeof verificationRequestSchema>;

export const verificationResponseSchema = z.object({
  /** Only `verified` grants the entitlement, and only `revoked` removes it. */
  result: z.enum(['verified', 'pending', 'revoked', 'invalid', 'unavailable']),
});
export type VerificationResult = z.infer<typeof verificationResponseSchema>['result'];
