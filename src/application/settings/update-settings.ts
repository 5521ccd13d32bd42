import { settingsSchema, type Settings } from '../../domain/settings/settings';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

export function updateSettings(
  { storage, services }: Core,
  changes: Partial<Settings>,
): Promise<void> {
  return storage.runTransaction((transaction) => {
    const storedSettings = storage.getValue('settings');
    const updatedAt = getNextUpdatedAt(storedSettings, services.clock.getNowMs());
    const settings = { ...storedSettings, ...changes, updatedAt };
    transaction.setValue('settings', settingsSchema.parse(settings));
  });
}

/** Plays one pulse at `strength`, a value of the setting `haptics`. */
export function previewHaptics({ services, errorReporter }: Core, strength: number): void {
  services.haptics.playPulse('strong', strength).catch(errorReporter.createHandler('haptics'));
}
