import { reorderPresets } from '../../domain/presets/preset-order';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

/** A negative `offset` moves the preset toward the top of its list. */
export function movePreset(
  { store, services }: Core,
  presetId: string,
  offset: number,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const preset = store.getRecord('presets', presetId);
    if (!preset) return;
    const nowMs = services.clock.getNowMs();
    const movedPresets = reorderPresets(store.getRecords('presets'), preset, offset);
    transaction.putRecords(
      'presets',
      movedPresets.map((moved) => ({ ...moved, updatedAt: getNextUpdatedAt(moved, nowMs) })),
    );
  });
}
