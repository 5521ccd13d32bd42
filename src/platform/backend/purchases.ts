import {
  availabilityResponseSchema,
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
} from '../../domain/purchases/entitlement';
import type { Device } from '../../services/device';
import type { Billing } from '../../services/purchases';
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
  appStore: VerificationRequest['store'];
  iap: IapLibrary;
  backend: BackendClient;
  device: Device;
}

function hasErrorCode(error: unknown, code: `${ExpoIap.ErrorCode}`): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

function addLifetimePurchases(
  purchasesByToken: Map<string, ExpoIap.Purchase>,
  purchases: ExpoIap.Purchase[],
): void {
  for (const purchase of purchases) {
    const { productId, purchaseToken } = purchase;
    if (productId === LIFETIME_PRODUCT_ID && purchaseToken) {
      purchasesByToken.set(purchaseToken, purchase);
    }
  }
}

export function createBilling({ appStore, iap, backend, device }: BillingDependencies): Billing {
  // The payment dialog and the listener can deliver a purchase before the store lists it.
  const deliveredPurchases = new Map<string, ExpoIap.Purchase>();
  let connection: Promise<boolean> | undefined;

  /** After a failure the next operation connects again, since Google Play can drop a connection. */
  async function runWithConnection<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      connection ??= iap.initConnection();
      if (!(await connection)) throw new Error(`appStore "${appStore}" rejected the connection`);
      return await operation();
    } catch (error) {
      connection = undefined;
      throw error;
    }
  }

  /** A query opens no dialog, so a failed one is repeated once, on a new connection. */
  function runQuery<Result>(query: () => Promise<Result>): Promise<Result> {
    return runWithConnection(query).catch(() => runWithConnection(query));
  }

  async function canVerifyPurchases(): Promise<boolean> {
    try {
      const response = await backend.getJson(`${ROUTES.purchaseAvailability}?store=${appStore}`);
      return availabilityResponseSchema.parse(response).isAvailable;
    } catch (error) {
      device.logError('purchases', error);
      return false;
    }
  }

  async function verifyToken(purchaseToken: string): Promise<Verification> {
    try {
      const response = await backend.postJson(ROUTES.verifyPurchase, {
        store: appStore,
        purchaseToken,
      });
      return { status: verificationResponseSchema.parse(response).result, purchaseToken };
    } catch (error) {
      device.logError('purchases', error);
      return { status: 'unavailable', purchaseToken };
    }
  }

  async function finishPurchase(purchase: ExpoIap.Purchase): Promise<void> {
    try {
      await runWithConnection(() => iap.finishTransaction({ purchase, isConsumable: false }));
    } catch (error) {
      // The purchase is valid regardless, and the next verification finishes it.
      device.logError('purchases', error);
    }
  }

  async function verify(storedToken?: string): Promise<PurchaseResult> {
    const purchasesByToken = new Map(deliveredPurchases);
    try {
      addLifetimePurchases(purchasesByToken, await runQuery(() => iap.getAvailablePurchases()));
    } catch (error) {
      if (storedToken === undefined && purchasesByToken.size === 0) throw error;
      // The backend can verify the tokens that are already known without the app store.
      device.logError('purchases', error);
    }
    const tokens = [...new Set([storedToken, ...purchasesByToken.keys()])];
    const verifications = await Promise.all(
      tokens.filter((token) => token !== undefined).map(verifyToken),
    );

    for (const { status, purchaseToken } of verifications) {
      const purchase = purchasesByToken.get(purchaseToken);
      if (purchase && status === 'verified') await finishPurchase(purchase);
      if (status !== 'unavailable') deliveredPurchases.delete(purchaseToken);
    }
    return combineVerifications(verifications);
  }

  async function openPaymentDialog(): Promise<PurchaseResult> {
    try {
      // Both native modules reject this promise with the error that they emit as an event.
      const purchases = await iap.requestPurchase({
        type: 'in-app',
        request: { apple: { sku: LIFETIME_PRODUCT_ID }, google: { skus: [LIFETIME_PRODUCT_ID] } },
      });
      // iOS resolves to one purchase, and Android to an array.
      addLifetimePurchases(deliveredPurchases, [purchases ?? []].flat());
    } catch (error) {
      if (hasErrorCode(error, 'user-cancelled')) return { status: 'cancelled' };
      if (hasErrorCode(error, 'deferred-payment')) return { status: 'deferred' };
      if (!hasErrorCode(error, 'already-owned')) throw error;
    }
    return verify();
  }

  async function purchaseLifetime(): Promise<PurchaseResult> {
    if (!(await canVerifyPurchases())) return { status: 'not-started' };
    return runWithConnection(openPaymentDialog);
  }

  /** A closed sign-in dialog rejects too, because the iOS module gives that error no code. */
  async function restore(): Promise<PurchaseResult> {
    await iap.restorePurchases();
    return verify();
  }

  async function getLocalizedPrice(): Promise<string> {
    const products = await runQuery(() =>
      iap.fetchProducts({ skus: [LIFETIME_PRODUCT_ID], type: 'in-app' }),
    );
    const product = products?.[0];
    if (!product) throw new Error(`appStore "${appStore}" has no product "${LIFETIME_PRODUCT_ID}"`);
    return product.displayPrice;
  }

  function setPurchaseListener(listener: () => void): void {
    iap.purchaseUpdatedListener((purchase) => {
      addLifetimePurchases(deliveredPurchases, [purchase]);
      listener();
    });
  }

  return {
    getLocalizedPrice,
    purchaseLifetime,
    restore: () => runWithConnection(restore),
    verify,
    setPurchaseListener,
  };
}
