import type { PurchaseResult, Verification } from '../../src/domain/purchases/entitlement';
import type { Billing } from '../../src/services/purchases';

/** Grants the purchase locally. */
export class FakeBilling implements Billing {
  /** How the store's payment dialog ends. */
  dialogResult: 'paid' | 'cancelled' | 'deferred' = 'paid';
  /** The backend's response for any purchase. */
  verificationStatus: Verification['status'] = 'verified';
  isOwned = false;
  isStoreReachable = true;
  canVerifyPurchases = true;
  private listener?: () => void;

  async getLocalizedPrice(): Promise<string> {
    this.assertStoreReachable();
    return '$14.99';
  }

  async purchaseLifetime(): Promise<PurchaseResult> {
    if (!this.canVerifyPurchases) return { status: 'not-started' };
    this.assertStoreReachable();
    if (this.dialogResult !== 'paid') return { status: this.dialogResult };
    this.deliverPurchase();
    return this.verify();
  }

  restore(): Promise<PurchaseResult> {
    return this.verify();
  }

  async verify(storedToken?: string): Promise<PurchaseResult> {
    if (storedToken === undefined) {
      this.assertStoreReachable();
      if (!this.isOwned) return { status: 'none' };
    }
    return { status: this.verificationStatus, purchaseToken: storedToken ?? 'fake-token' };
  }

  setPurchaseListener(listener: () => void): void {
    this.listener = listener;
  }

  deliverPurchase(): void {
    this.isOwned = true;
    this.listener?.();
  }

  private assertStoreReachable(): void {
    if (!this.isStoreReachable) throw new Error('the store is unreachable');
  }
}
