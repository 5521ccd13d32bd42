import type { ActiveSession } from '../../domain/session/active-session';
import type { Core } from '../core';
import { replaceSetupPreset } from './select-preset';
import { getSetup, getSetupMix } from './setups';

/** Returns the last preset, with the mix that it would play now on its mode's screen. */
export function getWidgetStart(core: Pick<Core, 'store'>): Pick<ActiveSession, 'preset' | 'mix'> {
  const preset = core.store.getValue('lastPreset');
  const setup = getSetup(core, preset.mode);
  const isSelected = setup.preset.id === preset.id;
  return { preset, mix: getSetupMix(core, isSelected ? setup : replaceSetupPreset(setup, preset)) };
}
