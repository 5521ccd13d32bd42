import { settingsSchema, type Settings } from '../../domain/settings/settings';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

export function updateSettings(
  { store, services }: Core,
  changes: Partial<Settings>,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const storedSettings = store.getValue('settings');
    const updatedAt = getNextUpdatedAt(storedSettings, services.clock.getNowMs());
    const settings = { ...storedSettings, ...changes, updatedAt };
    transaction.setValue('settings', settingsSchema.parse(settings));
  });
}
