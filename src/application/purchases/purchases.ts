import {
  applyPurchaseResult,
  isAbortedPurchase,
  isRecentlyVerified,
  type PurchaseResult,
  type PurchaseStatus,
} from '../../domain/purchases/entitlement';
import { createObservable, type Observable } from '../../primitives/observable';
import { createTaskQueue } from '../../primitives/task-queue';
import { trackEvent } from '../analytics/event-sender';
import { subscribeToAppOpen, type Core } from '../core';
import { createRetryTimer } from '../retry-timer';

/** Resolves to undefined when the app store does not return the lifetime product's price. */
export async function loadPrice({ services }: Core): Promise<string | undefined> {
  try {
    return await services.billing.getLocalizedPrice();
  } catch (error) {
    services.device.logError('purchases', error);
    return undefined;
  }
}

/** Tracks `purchase_done` at the first verification of a purchase that was made on this device. */
async function savePurchaseResult(core: Core, result: PurchaseResult): Promise<void> {
  const { storage, services } = core;
  const isNewPurchase = await storage.runTransaction((transaction) => {
    const storedEntitlement = storage.getValue('entitlement');
    const entitlement = applyPurchaseResult(storedEntitlement, result, services.clock.getNowMs());
    if (entitlement === storedEntitlement) return false;
    transaction.setValue('entitlement', entitlement);
    transaction.resetValue('hasUnverifiedPurchase');
    return entitlement.lifetime && storage.getValue('hasUnverifiedPurchase');
  });
  if (isNewPurchase) await trackEvent(core, { name: 'purchase_done', properties: {} });
}

/** Each action rejects, with the entitlement unchanged, when the app store or a write fails. */
export interface Purchases {
  /** The latest result of this launch. What is unlocked follows the stored entitlement instead. */
  status: Observable<PurchaseStatus>;
  purchaseLifetime: () => Promise<PurchaseStatus>;
  restorePurchases: () => Promise<PurchaseStatus>;
  verifyPurchases: () => Promise<PurchaseStatus>;
}

export function createPurchases(core: Core): Purchases {
  const { storage } = core;
  const { billing, clock, device } = core.services;
  const status = createObservable<PurchaseStatus>('none');
  const enqueueTask = createTaskQueue();
  const retryTimer = createRetryTimer(clock, verifyInBackground);

  function updateStatus(newStatus: PurchaseStatus): void {
    // The app store lists nothing while Ask to Buy awaits approval.
    const isStillDeferred = status.get() === 'deferred' && newStatus === 'none';
    if (!isAbortedPurchase(newStatus) && !isStillDeferred) status.set(newStatus);
  }

  /** Operations run in order, so that a slow response cannot overwrite a newer one. */
  function runOperation(operation: () => Promise<PurchaseResult>): Promise<PurchaseStatus> {
    return enqueueTask(async () => {
      try {
        const result = await operation();
        await savePurchaseResult(core, result);
        updateStatus(result.status);
        return result.status;
      } finally {
        if (status.get() === 'unavailable') retryTimer.scheduleRetry();
        else retryTimer.resetBackoff();
      }
    });
  }

  async function requestPurchase(): Promise<PurchaseResult> {
    const hadUnverifiedPurchase = storage.getValue('hasUnverifiedPurchase');
    // This write precedes the payment, so that a full disk fails before the buyer is charged.
    await storage.saveValue('hasUnverifiedPurchase', true);
    const result = await billing.purchaseLifetime();
    if (isAbortedPurchase(result.status)) {
      await storage.saveValue('hasUnverifiedPurchase', hadUnverifiedPurchase);
    }
    return result;
  }

  function verifyPurchases(): Promise<PurchaseStatus> {
    return runOperation(() => billing.verify(storage.getValue('entitlement').purchaseToken));
  }

  function verifyInBackground(): void {
    // A purchase that is delivered before the load is verified when the app opens.
    if (storage.loadStatus.get() !== 'loaded') return;
    verifyPurchases().catch((error: unknown) => device.logError('purchases', error));
  }

  billing.setPurchaseListener(verifyInBackground);
  // No app store event announces a refund, so every launch verifies again.
  subscribeToAppOpen(core, () => {
    const isCurrent =
      status.get() === 'verified' &&
      isRecentlyVerified(storage.getValue('entitlement'), clock.getNowMs());
    if (!isCurrent) verifyInBackground();
  });

  return {
    status,
    purchaseLifetime: () => runOperation(requestPurchase),
    restorePurchases: () => runOperation(() => billing.restore()),
    verifyPurchases,
  };
}
