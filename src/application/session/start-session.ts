import { presetSchema } from '../../domain/presets/preset';
import type { StartAction } from '../../domain/session/command';
import type { Core } from '../core';
import { requestNotificationsOnce } from '../settings/request-notifications';

type StartOptions = Pick<StartAction, 'preset' | 'mix' | 'preClarity' | 'isFinalBreak'>;

/** Does nothing while another session is active. */
export async function startSession(core: Core, options: StartOptions): Promise<void> {
  const { clock, device } = core.services;
  // The prompt comes first, so that the timer does not run behind it.
  await requestNotificationsOnce(core).catch((error: unknown) =>
    core.errorReporter.reportError('notifications', error),
  );
  await core.sessionController.dispatchAction({
    ...options,
    type: 'start',
    preset: presetSchema.parse(options.preset),
    sessionId: device.createUuid(),
    device: device.kind,
    utcOffsetMin: clock.getUtcOffsetMin(clock.getNowMs()),
  });
}
