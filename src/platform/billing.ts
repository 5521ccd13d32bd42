import {
  LIFETIME_PRODUCT_ID,
  ROUTES,
  verificationResponseSchema,
  type VerificationRequest,
} from '@focus-timer/contracts';
import type * as ExpoIap from 'expo-iap';

import {
  combineVerifications,
  type PurchaseResult,
  type Verification,
} from '../domain/entitlement/purchase-result';
import type { Billing } from '../services/billing';
import type { Device } from '../services/device';
import type { BackendClient } from './backend-client';

export type IapLibrary = Pick<
  typeof ExpoIap,
  | 'fetchProducts'
  | 'finishTransaction'
  | 'getAvailablePurchases'
  | 'initConnection'
  | 'purchaseUpdatedListener'
  | 'requestPurchase'
  | 'restorePurchases'
>;

interface BillingDependencies {
  store: VerificationRequest['store'];
  iap: IapLibrary;
  backend: BackendClient;
  device: Device;
}

function hasErrorCode(error: unknown, code: `${ExpoIap.ErrorCode}`): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

export function createBilling({ store, iap, backend, device }: BillingDependencies): Billing {
  // The listener can deliver a purchase before the store lists it.
  const deliveredPurchases = new Set<ExpoIap.Purchase>();

  /** Runs before every operation, because Google Play can drop the connection at any time. */
  async function connectToStore(): Promise<void> {
    if (!(await iap.initConnection())) throw new Error(`store "${store}" refused the connection`);
  }

  async function verifyToken(purchaseToken: string): Promise<Verification> {
    try {
      const response = await backend.postJson(ROUTES.verifyPurchase, { store, purchaseToken });
      return { status: verificationResponseSchema.parse(response).result, purchaseToken };
    } catch (error) {
      device.logError('billing', error);
      return { status: 'unavailable', purchaseToken };
    }
  }

  async function finishPurchase(purchase: ExpoIap.Purchase): Promise<void> {
    try {
      await iap.finishTransaction({ purchase, isConsumable: false });
      deliveredPurchases.delete(purchase);
    } catch (error) {
      // The purchase is valid regardless, and the next verification finishes it.
      device.logError('billing', error);
    }
  }

  async function verify(storedToken?: string): Promise<PurchaseResult> {
    await connectToStore();
    const purchases = [...(await iap.getAvailablePurchases()), ...deliveredPurchases].filter(
      ({ productId }) => productId === LIFETIME_PRODUCT_ID,
    );
    const tokens = [storedToken, ...purchases.map(({ purchaseToken }) => purchaseToken)].filter(
      (token) => typeof token === 'string',
    );
    const verifications = await Promise.all([...new Set(tokens)].map(verifyToken));

    for (const purchase of purchases) {
      const verification = verifications.find(
        ({ purchaseToken }) => purchaseToken === purchase.purchaseToken,
      );
      if (verification?.status === 'verified') await finishPurchase(purchase);
    }
    return combineVerifications(verifications);
  }

  async function purchaseLifetime(): Promise<PurchaseResult> {
    await connectToStore();
    try {
      // Both native modules reject this promise with the error that they emit as an event.
      await iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: LIFETIME_PRODUCT_ID }, google: { skus: [LIFETIME_PRODUCT_ID] } },
      });
    } catch (error) {
      if (hasErrorCode(error, 'user-cancelled')) return { status: 'cancelled' };
      if (hasErrorCode(error, 'deferred-payment')) return { status: 'deferred' };
      if (!hasErrorCode(error, 'already-owned')) throw error;
    }
    return verify();
  }

  async function restore(): Promise<PurchaseResult> {
    await connectToStore();
    try {
      await iap.restorePurchases();
    } catch (error) {
      if (hasErrorCode(error, 'user-cancelled')) return { status: 'cancelled' };
      throw error;
    }
    return verify();
  }

  async function getLocalizedPrice(): Promise<string> {
    await connectToStore();
    const products = await iap.fetchProducts({ skus: [LIFETIME_PRODUCT_ID], type: 'in-app' });
    const product = products?.[0];
    if (!product) throw new Error(`store "${store}" has no product "${LIFETIME_PRODUCT_ID}"`);
    return product.displayPrice;
  }

  function setPurchaseListener(listener: () => void): void {
    iap.purchaseUpdatedListener((purchase) => {
      deliveredPurchases.add(purchase);
      listener();
    });
  }

  return { getLocalizedPrice, purchaseLifetime, restore, verify, setPurchaseListener };
}
