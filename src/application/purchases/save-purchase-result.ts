import { applyPurchaseResult } from '../../domain/entitlement/entitlement';
import type { PurchaseResult } from '../../domain/entitlement/purchase-result';
import { trackEvent } from '../analytics/track-event';
import type { Core } from '../core';

/** Tracks `purchase_done` at the first verification of a purchase that was made on this device. */
export async function savePurchaseResult(core: Core, result: PurchaseResult): Promise<void> {
  const { store, services } = core;
  const isNewPurchase = await store.runTransaction((transaction) => {
    const storedEntitlement = store.getValue('entitlement');
    const entitlement = applyPurchaseResult(storedEntitlement, result, services.clock.getNowMs());
    if (entitlement === storedEntitlement) return false;
    transaction.setValue('entitlement', entitlement);
    transaction.resetValue('hasUnverifiedPurchase');
    return entitlement.lifetime && store.getValue('hasUnverifiedPurchase');
  });
  if (isNewPurchase) await trackEvent(core, { name: 'purchase_done', properties: {} });
}
