import type { Mode } from '../../domain/session/session';
import { settingsSchema, type Settings } from '../../domain/settings/settings';
import { getNextUpdatedAt } from '../../domain/time/updated-at';
import type { Core } from '../core';

function writeSettings(
  { storage, services }: Core,
  getChanges: (storedSettings: Settings) => Partial<Settings>,
): Promise<void> {
  return storage.runTransaction((transaction) => {
    const storedSettings = storage.getValue('settings');
    const updatedAt = getNextUpdatedAt(storedSettings, services.clock.getNowMs());
    const settings = { ...storedSettings, ...getChanges(storedSettings), updatedAt };
    transaction.setValue('settings', settingsSchema.parse(settings));
  });
}

export function updateSettings(core: Core, changes: Partial<Settings>): Promise<void> {
  return writeSettings(core, () => changes);
}

/** An undefined `goalMin` turns the goal of `mode` off. */
export function setDailyGoal(core: Core, mode: Mode, goalMin: number | undefined): Promise<void> {
  return writeSettings(core, ({ dailyGoalMin }) => ({
    dailyGoalMin: { ...dailyGoalMin, [mode]: goalMin },
  }));
}

/** Plays one pulse at `strength`, a value of the setting `haptics`. */
export function previewHaptics({ services, errorReporter }: Core, strength: number): void {
  services.haptics.playPulse('strong', strength).catch(errorReporter.createHandler('haptics'));
}
