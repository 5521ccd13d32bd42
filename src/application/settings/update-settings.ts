import { settingsSchema, type Settings } from '../../domain/settings/settings';
import type { Core } from '../core';

export function updateSettings(
  { store, services }: Core,
  changes: Partial<Settings>,
): Promise<void> {
  return store.runTransaction((transaction) => {
    const updatedAt = new Date(services.clock.getNowMs()).toISOString();
    const settings = { ...store.getValue('settings'), ...changes, updatedAt };
    transaction.setValue('settings', settingsSchema.parse(settings));
  });
}
