import { getCurrentSound, selectSound } from '../../../src/application/sound/current-sound';
import { DEFAULT_PRESETS } from '../../../src/domain/presets/built-in-presets';
import type { Mode } from '../../../src/domain/session/session';
import { SILENT_MIX } from '../../../src/domain/sound/built-in-mixes';
import { updateStem } from '../../../src/domain/sound/mix-recipe';
import { getSoundLabel } from '../../../src/text/sound/sound-names';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { launchWithData, type FakeApplication } from '../../harness/launch-with-data';

export const FOCUS = { mode: 'focus' } as const;
export const POMODORO = DEFAULT_PRESETS.focus;
export const RAINY = buildMix({ name: 'Rainy', ambience: { kind: 'rain', vol: 60 } });
export const WINDY = buildMix({ name: 'Windy', ambience: { kind: 'wind', vol: 30 } });
export const LOUD_RAIN = updateStem(RAINY, 'ambience', { vol: 90 });
export const THUNDER = updateStem(SILENT_MIX, 'ambience', { kind: 'thunder' });
export const WRITING = buildFocusPreset({ name: 'Writing', mixId: WINDY.id });

export function launchWithMixes() {
  return launchWithData({ presets: [WRITING], mixes: [RAINY, WINDY] });
}

export function getSoundText(application: FakeApplication, mode: Mode = 'focus') {
  const { mix } = getCurrentSound(application, { mode });
  return getSoundLabel(mix, application.storage.getRecords('mixes'));
}

export function selectRainy(application: FakeApplication) {
  return selectSound(application, FOCUS, { type: 'mix', mixId: RAINY.id });
}
