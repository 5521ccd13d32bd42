import * as fc from 'fast-check';

import { startSession } from '../../../src/application/session/start-session';
import type { Preset } from '../../../src/domain/presets/preset';
import type { SessionAction } from '../../../src/domain/session/command';
import { getProgress } from '../../../src/domain/session/progress';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { actionArbitrary, delayMsArbitrary, presetArbitrary } from '../../builders/arbitraries';
import { buildFocusPreset } from '../../builders/records';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const SINGLE_BLOCK = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 1 });

test('continues a session after a kill', async () => {
  const { services } = await launchWithSession(SINGLE_BLOCK);
  services.clock.jumpTime(15 * MINUTE_MS);

  const { storage } = await launchApplication(services);

  expect(
    getProgress(storage.getValue('activeSession')!, services.clock.getNowMs()).remainingMs,
  ).toBe(10 * MINUTE_MS);
});

test('logs a session that ended while the app was killed at its planned end', async () => {
  const { services } = await launchWithSession(SINGLE_BLOCK);
  services.clock.jumpTime(2 * HOUR_MS);

  const { storage } = await launchApplication(services);

  expect(storage.getRecords('sessions')).toMatchObject([
    {
      status: 'completed',
      actualSec: 1500,
      startedAt: '2026-06-15T13:00:00.000Z',
      endedAt: '2026-06-15T13:25:00.000Z',
    },
  ]);
});

test('keeps the offset of the time zone in which the session started', async () => {
  const { services, application } = await launchWithSession(SINGLE_BLOCK);
  services.clock.utcOffsetMin = 120;

  await services.clock.advanceTime(25 * MINUTE_MS);

  expect(application.storage.getRecords('sessions')).toMatchObject([
    { utcOffsetMin: -240, actualSec: 1500 },
  ]);
});

test('does not log the final break', async () => {
  const { services, application } = await launchWithSession(SINGLE_BLOCK);
  await services.clock.advanceTime(25 * MINUTE_MS);

  await startSession(application, { preset: SINGLE_BLOCK, isFinalBreak: true });
  await services.clock.advanceTime(HOUR_MS);

  expect(application.storage.getRecords('sessions')).toHaveLength(1);
});

test('logs the session although an output throws', async () => {
  const { services, application } = await launchWithSession(SINGLE_BLOCK);
  application.outputs.addOutput('failing', () => Promise.reject(new Error('output failed')));
  services.appState.setForeground(false);

  await services.clock.advanceTime(25 * MINUTE_MS);

  expect(application.storage.getRecords('sessions')).toHaveLength(1);
});

interface Step {
  action: SessionAction;
  uptimeMs: number;
  downtimeMs: number;
}

async function logSession(preset: Preset, steps: Step[], { isKilled }: { isKilled: boolean }) {
  const launch = await launchWithSession(preset);
  const { services } = launch;
  let { application } = launch;
  const lastStep: Step = { uptimeMs: 0, downtimeMs: DAY_MS, action: { type: 'end' } };

  for (const { uptimeMs, downtimeMs, action } of [...steps, lastStep]) {
    await services.clock.advanceTime(uptimeMs);
    if (isKilled) {
      services.clock.jumpTime(downtimeMs);
      application = await launchApplication(services);
    } else {
      await services.clock.advanceTime(downtimeMs);
    }
    await application.sessionController.dispatchAction(action);
  }
  return (await launchApplication(services)).storage.getRecords('sessions');
}

const stepsArbitrary = fc.array(
  fc.record({ action: actionArbitrary, uptimeMs: delayMsArbitrary, downtimeMs: delayMsArbitrary }),
);
const RUN_PARAMETERS = { seed: 5, numRuns: 150 };

test('logs the same session with a kill at any instant as without one', async () => {
  const property = fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
    const expectedSessions = await logSession(preset, steps, { isKilled: false });

    expect(await logSession(preset, steps, { isKilled: true })).toEqual(expectedSessions);
  });

  await fc.assert(property, RUN_PARAMETERS);
}, 90_000);

test('logs a session at most once with a kill at any instant', async () => {
  const property = fc.asyncProperty(presetArbitrary, stepsArbitrary, async (preset, steps) => {
    const sessions = await logSession(preset, steps, { isKilled: true });

    expect(sessions.length).toBeLessThanOrEqual(1);
  });

  await fc.assert(property, RUN_PARAMETERS);
});
