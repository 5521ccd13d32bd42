import type { PurchaseResult } from '../domain/purchases/entitlement';

/** A method rejects when the app store fails. A backend failure is the status `unavailable`. */
export interface Billing {
  /** The lifetime product's price, formatted by the app store for the user's storefront. */
  getLocalizedPrice: () => Promise<string>;
  /** Opens the app store's payment dialog if the backend can verify a purchase, then verifies it. */
  purchaseLifetime: () => Promise<PurchaseResult>;
  /** Synchronizes with the store account, which can ask for a sign-in, then verifies. */
  restore: () => Promise<PurchaseResult>;
  /** Verifies the store account's purchases, and `storedToken` even when the app store fails. */
  verify: (storedToken?: string) => Promise<PurchaseResult>;
  /** The listener runs when the app store delivers a purchase, such as a pending one, once paid. */
  setPurchaseListener: (listener: () => void) => void;
}
