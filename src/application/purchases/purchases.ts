import { createTaskQueue } from '../../domain/concurrency/task-queue';
import { isRecentlyVerified } from '../../domain/entitlement/entitlement';
import {
  isAbortedPurchase,
  type PurchaseResult,
  type PurchaseStatus,
} from '../../domain/entitlement/purchase-result';
import type { Core } from '../core';
import { createObservable, type Observable } from '../runtime/observable';
import { createRetryTimer } from '../runtime/retry-timer';
import { subscribeToAppOpen } from '../subscribe-to-app-open';
import { savePurchaseResult } from './save-purchase-result';

/** Each action rejects, with the entitlement unchanged, when the phone's store or a write fails. */
export interface Purchases {
  /** The latest result of this launch. What is unlocked follows the stored entitlement instead. */
  status: Observable<PurchaseStatus>;
  purchaseLifetime: () => Promise<PurchaseStatus>;
  restorePurchases: () => Promise<PurchaseStatus>;
  verifyPurchases: () => Promise<PurchaseStatus>;
}

export function createPurchases(core: Core): Purchases {
  const { store } = core;
  const { billing, clock, device } = core.services;
  const status = createObservable<PurchaseStatus>('none');
  const enqueueTask = createTaskQueue();
  const retryTimer = createRetryTimer(clock, verifyInBackground);

  function updateStatus(newStatus: PurchaseStatus): void {
    // The store lists nothing while Ask to Buy awaits approval.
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
    const result = await billing.purchaseLifetime();
    if (!isAbortedPurchase(result.status)) {
      await store.runTransaction((transaction) =>
        transaction.setValue('hasUnverifiedPurchase', true),
      );
    }
    return result;
  }

  function verifyPurchases(): Promise<PurchaseStatus> {
    return runOperation(() => billing.verify(store.getValue('entitlement').purchaseToken));
  }

  function verifyInBackground(): void {
    // A purchase that is delivered before the load is verified when the app opens.
    if (store.loadStatus.get() !== 'loaded') return;
    verifyPurchases().catch((error: unknown) => device.logError('billing', error));
  }

  billing.setPurchaseListener(verifyInBackground);
  // No store event announces a refund, so every launch verifies again.
  subscribeToAppOpen(core, () => {
    const isCurrent =
      status.get() === 'verified' &&
      isRecentlyVerified(store.getValue('entitlement'), clock.getNowMs());
    if (!isCurrent) verifyInBackground();
  });

  return {
    status,
    purchaseLifetime: () => runOperation(requestPurchase),
    restorePurchases: () => runOperation(() => billing.restore()),
    verifyPurchases,
  };
}
