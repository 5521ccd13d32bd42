import type { VerificationRequest, VerificationResult } from '@focus-timer/contracts';

export type StoreResult = Exclude<VerificationResult, 'unavailable'>;

/** Asks a store for the state of a purchase. Rejects when the store gives no definite answer. */
export type Verifier = (purchaseToken: string) => Promise<StoreResult>;

/** A store without credentials has no verifier. */
export type Verifiers = Record<VerificationRequest['store'], Verifier | undefined>;
