import { updateSettings } from '../../../src/application/settings/update-settings';
import type { BellSettings } from '../../../src/domain/notifications/phase-notifications';
import type { Preset } from '../../../src/domain/presets/preset';
import { MINUTE_MS, SECOND_MS } from '../../../src/domain/time/units';
import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
  buildMix,
} from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';
import { launchWithSound } from '../../harness/launch-with-sound';

const ONE_ROUND = buildFocusPreset({ workMin: 25, cycles: 1 });
const MEDITATION = buildMeditatePreset({ settleSec: 30, startBell: 'tingsha', endBell: 'gong' });

async function launchWithSettings(preset: Preset, settings: Partial<BellSettings>) {
  const { services, application } = await launchWithSession(preset);
  await updateSettings(application, settings);
  await flushPromises();
  return services;
}

test.each<[string, Preset, Partial<BellSettings>, string[]]>([
  ['focus plays the phase bell', ONE_ROUND, { phaseBell: 'woodblock' }, ['woodblock']],
  ['breathwork plays the phase bell', buildBreathePreset(), { phaseBell: 'gong' }, ['gong']],
  ['a meditation plays its own bells', MEDITATION, { phaseBell: 'none' }, ['tingsha', 'gong']],
  ['a phase bell of None only vibrates', ONE_ROUND, { phaseBell: 'none' }, ['vibration']],
  [
    'an end bell of None only vibrates',
    { ...MEDITATION, endBell: 'none' },
    {},
    ['tingsha', 'vibration'],
  ],
  ['a start bell of None is silent', { ...MEDITATION, startBell: 'none' }, {}, ['silent', 'gong']],
  ['a bell volume of 0 counts as None', MEDITATION, { bellVolume: 0 }, ['silent', 'vibration']],
])('%s', async (_description, preset, settings, expectedSounds) => {
  const { notifications } = await launchWithSettings(preset, settings);

  expect(notifications.pending.map(({ sound }) => sound)).toEqual(expectedSounds);
});

test('a bell of None still vibrates while a soundscape plays', async () => {
  const { services, application, startSession, advanceToSecond } = await launchWithSound();
  await updateSettings(application, { phaseBell: 'none' });
  await startSession(
    buildFocusPreset({ workMin: 1, cycles: 1 }),
    buildMix({ ambience: { kind: 'rain', vol: 60 } }),
  );

  await advanceToSecond(61);

  expect(services.notifications.delivered).toMatchObject([{ sound: 'vibration' }]);
});

test('a widget starts its session with the current bell', async () => {
  const { widgets } = await launchWithSettings(ONE_ROUND, { phaseBell: 'gong' });

  expect(widgets.snapshot.lastPlan?.phases).toMatchObject([{ alert: { sound: 'gong' } }]);
});

test('opening the app does not cut off a ringing bell', async () => {
  const { services } = await launchWithSession(ONE_ROUND);
  services.appState.setForeground(false);
  await services.clock.advanceTime(25 * MINUTE_MS + 9 * SECOND_MS);

  services.appState.setForeground(true);
  await flushPromises();

  expect(services.notifications.displayed).toHaveLength(1);
});

test('a launch replaces a pending notification of version 1', async () => {
  const { services } = await launchWithSession(ONE_ROUND);
  const { notifications } = services;
  const expectedNotification = notifications.pending[0]!;
  await notifications.cancelNotification(expectedNotification.id);
  const version1Id = expectedNotification.id.replace(/_bowl$/, '_sound');
  await notifications.scheduleNotification({ ...expectedNotification, id: version1Id });

  await launchApplication(services);

  expect(notifications.pending).toEqual([expectedNotification]);
});
