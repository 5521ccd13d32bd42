import { adjustSetup } from '../../../src/application/presets/setups';
import { startSetup } from '../../../src/application/session/start-session';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { selectSound } from '../../../src/application/sound/current-sound';
import { startPlayback, stopPlayback } from '../../../src/application/sound/playback';
import { MODES } from '../../../src/domain/session/session';
import { BUILT_IN_MIXES, RAIN_MIX } from '../../../src/domain/sound/built-in-mixes';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { listWidgetEntries } from '../../../src/domain/widgets/widget-snapshot';
import { WIDGET_TEXT } from '../../../src/text/widgets/widget-text';
import { buildQueuedCommand, buildUuid } from '../../builders/records';
import { START_MS } from '../../fakes/fake-clock';
import { flushPromises } from '../../fakes/flush-promises';
import { launchWithConsent } from '../../harness/analytics-consent';
import type { FakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import type { FakeApplication } from '../../harness/launch-with-data';

const LOW_TIDE = BUILT_IN_MIXES.find(({ name }) => name === 'Low Tide')!;

let application: FakeApplication;
let services: FakeServices;

beforeEach(async () => {
  const settings = { defaultMixId: RAIN_MIX.id, breathTonesOn: true, ringsWhenSilenced: true };
  application = await launchWithConsent({ settings });
  services = application.services;
});

async function playRain(durationMin?: number) {
  await startPlayback(application, 'focus', durationMin);
  await flushPromises();
}

async function getAudibleAmbience() {
  await flushPromises();
  return services.audio.audibleMix?.ambience.kind;
}

function getActiveSession() {
  return application.storage.getValue('activeSession');
}

test.each([
  [600, 599, 'rain'],
  [600, 600, undefined],
  [undefined, 1000, 'rain'],
])(
  'locked playback of %s minutes plays, after %i minutes, %s',
  async (durationMin, elapsedMin, expected) => {
    await playRain(durationMin);
    services.appState.setForeground(false);

    await services.clock.advanceTime(elapsedMin * MINUTE_MS);

    expect(await getAudibleAmbience()).toBe(expected);
  },
);

test.each([14, 601])('a length of %i minutes is rejected', async (durationMin) => {
  await expect(playRain(durationMin)).rejects.toThrow('durationMin');
});

test('it fades out over its last minute', async () => {
  await playRain(15);

  expect(services.audio.plan.driftOff).toEqual({
    startMs: START_MS + 14 * MINUTE_MS,
    endMs: START_MS + 15 * MINUTE_MS,
  });
});

test.each(MODES)('the sound of %s has no bell and no breath tone', async (mode) => {
  await startPlayback(application, mode, 15);
  await flushPromises();

  expect(services.audio.plan).toMatchObject({ mix: RAIN_MIX, bellCues: [], breathToneCues: [] });
});

test('it leaves no session, summary, alert, ad count or analytics event', async () => {
  const { storage } = application;
  await playRain(15);

  await services.clock.advanceTime(HOUR_MS);

  expect({
    sessions: storage.getRecords('sessions'),
    result: storage.getValue('sessionResult'),
    alerts: services.notifications.delivered,
    bells: services.audio.playedBells,
    adCount: storage.getValue('completedCountSinceAd'),
    events: services.analytics.events,
  }).toEqual({ sessions: [], result: undefined, alerts: [], bells: [], adCount: 0, events: [] });
});

test("it follows the mode's mixer", async () => {
  await playRain(15);

  await selectSound(application, { mode: 'focus' }, { type: 'mix', mixId: LOW_TIDE.id });

  expect(await getAudibleAmbience()).toBe('surf');
});

test('it ends when the sound is turned off', async () => {
  await playRain(15);

  await selectSound(application, { mode: 'focus' }, { type: 'off' });

  expect(getActiveSession()).toBeUndefined();
});

describe('a timer', () => {
  test('takes over with no plan between the two that lacks the mix', async () => {
    await playRain(15);
    const setPlan = jest.spyOn(services.audio, 'setPlan');

    await startSetup(application, 'focus');
    await flushPromises();

    expect(new Set(setPlan.mock.calls.map(([{ mix }]) => mix?.ambience.kind))).toEqual(
      new Set(['rain']),
    );
  });

  test('that has taken over logs only its own time', async () => {
    await adjustSetup(application, 'focus', { cycles: 1 });
    await playRain(15);
    await services.clock.advanceTime(10 * MINUTE_MS);

    await startSetup(application, 'focus');
    await services.clock.advanceTime(HOUR_MS);

    expect(application.storage.getRecords('sessions')).toMatchObject([{ actualSec: 1500 }]);
  });

  test.each([
    ['Play', () => playRain(15)],
    ['a late Stop', () => stopPlayback(application)],
  ])('keeps running through %s', async (_name, runAction) => {
    await startSetup(application, 'focus');

    await runAction();

    expect(getActiveSession()?.kind).toBe('practice');
  });
});

describe('on the lock screen', () => {
  test('the notification names the mix, and holds the foreground service', async () => {
    await playRain(60);

    expect(services.sessionNotification.content).toMatchObject({
      title: 'Sound',
      body: 'Rain',
      clockEndsAtMs: START_MS + HOUR_MS,
      actions: ['pause', 'stopPlayback'],
      isUsingAudio: true,
    });
  });

  test("the notification's Stop ends it", async () => {
    await playRain();

    await services.sessionNotification.pressAction('stopPlayback');

    expect(getActiveSession()).toBeUndefined();
  });

  test('the Live Activity names the mix, in the color of its mode', async () => {
    await playRain(60);

    expect(services.widgets.snapshot.playback).toMatchObject({
      mode: 'focus',
      detail: 'Rain',
      command: 'pause',
    });
  });

  test("the Live Activity's Stop ends it", async () => {
    await playRain();

    await services.commandQueue.sendCommand(
      buildQueuedCommand('stopPlayback', START_MS, getActiveSession()!.id),
    );

    expect(getActiveSession()).toBeUndefined();
  });

  test('a widget goes on offering Start', async () => {
    await playRain();

    const entries = listWidgetEntries(services.widgets.snapshot, START_MS, 0, WIDGET_TEXT);

    expect(entries).toMatchObject([{ command: 'start' }]);
  });

  test("a widget's Start takes over", async () => {
    await playRain();

    await services.commandQueue.sendCommand(buildQueuedCommand('start', START_MS, buildUuid(1)));

    expect(getActiveSession()?.kind).toBe('practice');
  });

  test('a reminder still arrives', async () => {
    const atTen = { isOn: true, minuteOfDay: 600, weekdays: [0, 1, 2, 3, 4, 5, 6] };
    await updateSettings(application, { reminders: { meditate: atTen } });

    await playRain(480);

    expect(services.notifications.pending[0]?.timestampMs).toBe(START_MS + HOUR_MS);
  });
});

test.each([
  [59, 'paused'],
  [60, undefined],
])('after a pause of %i minutes, its status is %s', async (pausedMin, expectedStatus) => {
  await playRain();
  await application.sessionController.dispatchAction({ type: 'pause' });

  await services.clock.advanceTime(pausedMin * MINUTE_MS);

  expect(getActiveSession()?.status).toBe(expectedStatus);
});

test('a call pauses it without a notice', async () => {
  await playRain(60);

  services.audio.receiveCall();
  await flushPromises();

  expect([getActiveSession()?.status, services.notifications.pending]).toEqual(['paused', []]);
});

test('disconnected headphones pause it', async () => {
  await playRain(60);

  services.audio.disconnectHeadphones();
  await flushPromises();

  expect(getActiveSession()).toMatchObject({ status: 'paused', isSoundscapeMuted: false });
});

describe('after a kill', () => {
  test('it does not start again when the app is opened', async () => {
    await playRain();
    services.clock.jumpTime(HOUR_MS);

    await launchApplication(services);

    expect(services.audio.isDeviceHeld()).toBe(false);
  });

  test("a widget's Resume plays it", async () => {
    await playRain();
    await application.sessionController.dispatchAction({ type: 'pause' });
    services.commandQueue.setCommandListener(async () => {});
    services.clock.jumpTime(HOUR_MS);
    const command = buildQueuedCommand('resume', services.clock.getNowMs(), getActiveSession()!.id);
    await services.commandQueue.sendCommand(command);

    await launchApplication(services);

    expect(await getAudibleAmbience()).toBe('rain');
  });
});
