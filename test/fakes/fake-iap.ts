import { LIFETIME_PRODUCT_ID } from '@focus-timer/contracts';
import type { ErrorCode, Product, Purchase } from 'expo-iap';

import type { IapLibrary } from '../../src/platform/backend/purchases';

const LIFETIME_PRODUCT: Product = {
  id: LIFETIME_PRODUCT_ID,
  platform: 'android',
  type: 'in-app',
  title: 'Lifetime',
  nameAndroid: 'Lifetime',
  description: '',
  currency: 'EUR',
  displayPrice: '14,99 €',
};

export function buildPurchase(purchaseToken: string, productId = LIFETIME_PRODUCT_ID): Purchase {
  return {
    id: purchaseToken,
    productId,
    purchaseToken,
    purchaseState: 'purchased',
    store: 'google',
    quantity: 1,
    isAutoRenewing: false,
    transactionDate: 0,
  };
}

function createStoreError(code: `${ErrorCode}`) {
  return Object.assign(new Error(code), { code });
}

/** expo-iap with one store account. Like Google Play, it rejects calls before a connection. */
export class FakeIap implements IapLibrary {
  products = [LIFETIME_PRODUCT];
  listedPurchases: Purchase[] = [];
  /** The token of the purchase that the payment dialog makes. */
  nextPurchaseToken = 'token';
  /** Awaited while the payment dialog is open. */
  onDialogOpen?: () => unknown;
  /** The named calls reject with these codes. */
  errorCodes: Partial<Record<keyof IapLibrary, `${ErrorCode}`>> = {};
  readonly finishedTransactions: {
    purchaseToken?: string | null;
    isConsumable?: boolean | null;
  }[] = [];
  isConnected = false;
  private listener?: (purchase: Purchase) => void;

  initConnection: IapLibrary['initConnection'] = async () => {
    this.isConnected = true;
    return true;
  };

  fetchProducts: IapLibrary['fetchProducts'] = async ({ skus }) => {
    this.checkCall('fetchProducts');
    return this.products.filter(({ id }) => skus.includes(id));
  };

  requestPurchase: IapLibrary['requestPurchase'] = async () => {
    this.checkCall('requestPurchase');
    await this.onDialogOpen?.();
    const purchase = buildPurchase(this.nextPurchaseToken);
    this.listedPurchases.push(purchase);
    this.emitPurchase(purchase);
    return [purchase];
  };

  restorePurchases: IapLibrary['restorePurchases'] = async () => this.checkCall('restorePurchases');

  getAvailablePurchases: IapLibrary['getAvailablePurchases'] = async () => {
    this.checkCall('getAvailablePurchases');
    return this.listedPurchases;
  };

  finishTransaction: IapLibrary['finishTransaction'] = async ({ purchase, isConsumable }) => {
    this.checkCall('finishTransaction');
    this.finishedTransactions.push({ purchaseToken: purchase.purchaseToken, isConsumable });
  };

  purchaseUpdatedListener: IapLibrary['purchaseUpdatedListener'] = (listener) => {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  };

  emitPurchase(purchase: Purchase) {
    this.listener?.(purchase);
  }

  private checkCall(name: keyof IapLibrary) {
    const code = this.isConnected ? this.errorCodes[name] : 'not-prepared';
    if (code) throw createStoreError(code);
  }
}
