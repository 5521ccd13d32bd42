import { updateSettings } from '../../../src/application/settings/update-settings';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { buildFocusPreset, buildMix } from '../../builders/records';
import { flushPromises } from '../../fakes/flush-promises';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';

const TWO_ROUNDS = buildFocusPreset({ name: 'Writing', workMin: 25, breakMin: 5, cycles: 2 });

// 15 June 2026
const TODAY = 20619;

test('offers no Start before the app has asked for the notification permission', async () => {
  const services = createFakeServices();

  await launchApplication(services);

  expect(services.widgets.snapshot).toEqual({ streakHistory: { streaks: [], dayStartHour: 0 } });
});

test('publishes a pause', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  await services.clock.advanceTime(10 * MINUTE_MS);

  await application.sessionController.dispatchAction({ type: 'pause' });
  await flushPromises();

  expect(services.widgets.snapshot.session).toMatchObject({
    isPaused: true,
    anchorElapsedMs: 10 * MINUTE_MS,
  });
});

test('offers the preset of a finished session to the Start button', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);

  await services.clock.advanceTime(55 * MINUTE_MS);

  expect(services.widgets.snapshot).toMatchObject({
    session: undefined,
    lastPlan: { name: 'Writing' },
  });
});

test('adds a finished session to the streak', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);

  await services.clock.advanceTime(55 * MINUTE_MS);

  expect(services.widgets.snapshot.streakHistory?.streaks).toEqual([
    { firstDay: TODAY, lastDay: TODAY },
  ]);
});

test('leaves out a hidden streak', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  await services.clock.advanceTime(55 * MINUTE_MS);

  await updateSettings(application, { streakHidden: true });
  await flushPromises();

  expect(services.widgets.snapshot.streakHistory).toBeUndefined();
});

test('publishes the session when the history cannot be loaded', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);
  services.widgets.snapshot = {};
  services.database.unreadableTableName = 'sessions';

  await launchApplication(services);

  expect(services.widgets.snapshot.session?.plan.name).toBe('Writing');
});

test('publishes again at a phase end, so that the Live Activity shows the next phase', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);
  services.widgets.publishCount = 0;

  await services.clock.advanceTime(25 * MINUTE_MS);

  expect(services.widgets.publishCount).toBe(1);
});

test('publishes nothing for a change of the mix', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  services.widgets.publishCount = 0;

  await application.sessionController.dispatchAction({ type: 'setMix', mix: buildMix() });
  await flushPromises();

  expect(services.widgets.publishCount).toBe(0);
});

test('publishes again when the app returns to the foreground', async () => {
  const { services } = await launchWithSession(TWO_ROUNDS);
  services.widgets.publishCount = 0;
  services.appState.setForeground(false);
  await flushPromises();

  services.appState.setForeground(true);
  await flushPromises();

  expect(services.widgets.publishCount).toBe(1);
});

test('publishes again when the app returns to the foreground during a publication', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  services.appState.setForeground(false);
  const publishSnapshot = jest
    .spyOn(services.widgets, 'publishSnapshot')
    .mockImplementationOnce(async () => services.appState.setForeground(true));

  await application.sessionController.dispatchAction({ type: 'pause' });
  await flushPromises();

  expect(publishSnapshot).toHaveBeenCalledTimes(2);
});

test('repeats a failed publication at the next update', async () => {
  const { services, application } = await launchWithSession(TWO_ROUNDS);
  services.widgets.publishError = new Error('no space left on device');
  await application.sessionController.dispatchAction({ type: 'pause' });
  await flushPromises();
  services.widgets.publishError = undefined;

  await application.sessionController.refreshSession();
  await flushPromises();

  expect(services.widgets.snapshot.session?.isPaused).toBe(true);
});
