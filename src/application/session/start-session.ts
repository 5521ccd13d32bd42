import { presetSchema } from '../../domain/presets/preset';
import { startFieldsSchema } from '../../domain/session/active-session';
import type { StartAction } from '../../domain/session/command';
import type { Mode } from '../../domain/session/session';
import type { Core } from '../core';
import { requestNotificationAccess } from '../notifications/notification-access';
import { getSetup, getSetupMix, getStartPreset } from '../presets/setups';

type DerivedField = 'type' | 'kind' | 'sessionId' | 'device' | 'utcOffsetMin';

interface StartOptions extends Omit<StartAction, DerivedField> {
  /** Starts the break that follows the last round of `preset`. */
  isFinalBreak?: boolean;
}

/** The prompt comes before the start, so the timer does not run while it is open. Never rejects. */
export function requestNotificationsForStart(core: Core): Promise<void> {
  return requestNotificationAccess(core).catch(core.errorReporter.createHandler('notifications'));
}

/** Takes over from playback, and does nothing while a timer is active. */
export async function startSession(
  core: Core,
  { preset, mix, isFinalBreak, playback, ...startFields }: StartOptions,
): Promise<void> {
  const { clock, device } = core.services;
  await requestNotificationsForStart(core);
  const utcOffsetMin = clock.getUtcOffsetMin(clock.getNowMs());
  const timerKind = isFinalBreak ? 'finalBreak' : 'practice';
  await core.sessionController.dispatchAction({
    ...startFieldsSchema.parse({ ...startFields, device: device.kind, utcOffsetMin }),
    type: 'start',
    kind: playback ? 'playback' : timerKind,
    playback,
    preset: presetSchema.parse(preset),
    mix: isFinalBreak ? getSetupMix(core, getSetup(core, preset.mode)) : mix,
    sessionId: device.createUuid(),
  });
}

/** Starts what the screen of `mode` shows. */
export function startSetup(
  core: Core,
  mode: Mode,
  startFields: Omit<StartOptions, 'preset' | 'mix' | 'isFinalBreak' | 'playback'> = {},
): Promise<void> {
  const setup = getSetup(core, mode);
  const preset = getStartPreset(core, setup);
  const label = core.storage.getValue('selectedLabels')[mode];
  return startSession(core, { label, ...startFields, preset, mix: getSetupMix(core, setup) });
}
