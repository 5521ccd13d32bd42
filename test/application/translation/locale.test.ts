import { refreshOutputs } from '../../../src/application/core';
import { MINUTE_MS } from '../../../src/domain/time/units';
import { listWidgetEntries } from '../../../src/domain/widgets/widget-snapshot';
import { WIDGET_TEXT } from '../../../src/text/widgets/widget-text';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { activateLocale, i18n } from '../../../src/i18n/i18n';
import { createFakeServices } from '../../harness/fake-services';
import { formatSessionCsv } from '../../harness/format-session-csv';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';
import { updateSettings } from '../../../src/application/settings/update-settings';

const PRESET = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });

// These tests do not depend on the wording of the shipped catalog.
i18n.load('de', {
  'Time for a break': 'Zeit für eine Pause',
  '{count, plural, one {#-day streak} other {#-day streak}}': 'Serie: {count}',
});

async function launchInEnglish() {
  const { services, application } = await launchWithSession(PRESET);

  async function changeLanguage(tag: string) {
    services.device.languageTags = [tag];
    await refreshOutputs(application);
  }

  return { services, application, changeLanguage };
}

test('a background launch schedules alerts in the language of the phone', async () => {
  const services = createFakeServices();
  await launchWithSession(PRESET, services);
  services.appState.setForeground(false);
  services.device.languageTags = ['ja-JP'];

  await launchApplication(services);

  expect(services.notifications.pending[0]?.body).toContain('5分');
});

describe('a change of the language', () => {
  test('rewrites the pending alerts', async () => {
    const { services, changeLanguage } = await launchInEnglish();

    await changeLanguage('de-DE');

    expect(services.notifications.pending[0]?.body).toContain('5 Min.');
  });

  test('translates the title of a pending alert', async () => {
    const { services, changeLanguage } = await launchInEnglish();

    await changeLanguage('de-DE');

    expect(services.notifications.pending[0]?.title).toBe('Zeit für eine Pause');
  });

  test('keeps the ids of the pending alerts', async () => {
    const { services, changeLanguage } = await launchInEnglish();
    const expectedIds = await services.notifications.listPendingIds();

    await changeLanguage('de-DE');

    expect(await services.notifications.listPendingIds()).toEqual(expectedIds);
  });

  test('schedules the reminders again', async () => {
    const { services, application, changeLanguage } = await launchInEnglish();
    const reminder = { isOn: true, minuteOfDay: 480, weekdays: [3] };
    await updateSettings(application, { reminders: { breathe: reminder } });
    await refreshOutputs(application);
    const scheduleReminder = jest.spyOn(services.notifications, 'scheduleReminder');

    await changeLanguage('de-DE');

    expect(scheduleReminder).toHaveBeenCalledTimes(4);
  });

  test('renames the notification channels', async () => {
    const { services, changeLanguage } = await launchInEnglish();
    services.notifications.channelRenameCount = 0;

    await changeLanguage('de-DE');

    expect(services.notifications.channelRenameCount).toBe(1);
  });

  test('publishes the widgets again', async () => {
    const { services, changeLanguage } = await launchInEnglish();
    const publishSnapshot = jest.spyOn(services.widgets, 'publishSnapshot');

    await changeLanguage('ja-JP');

    expect(JSON.stringify(publishSnapshot.mock.lastCall)).toContain('5分');
  });

  test('translates the streak of an idle widget', async () => {
    const { services, changeLanguage } = await launchInEnglish();
    const { clock, widgets } = services;
    await clock.advanceTime(55 * MINUTE_MS);
    const publishSnapshot = jest.spyOn(widgets, 'publishSnapshot');

    await changeLanguage('de-DE');

    const [snapshot] = publishSnapshot.mock.lastCall!;
    const [entry] = listWidgetEntries(snapshot, clock.getNowMs(), 0, WIDGET_TEXT);
    expect(entry?.detail).toBe('Serie: 1');
  });

  test('publishes the session notification again', async () => {
    const { services, changeLanguage } = await launchInEnglish();
    const setContent = jest.spyOn(services.sessionNotification, 'setContent');

    await changeLanguage('de-DE');

    expect(setContent).toHaveBeenCalledTimes(1);
  });
});

test.each(['de-DE', 'ja-JP', 'ar-EG'])('a CSV file is the same in %s', (tag) => {
  const sessions = [buildSession()];
  activateLocale(['en-US']);
  const expected = formatSessionCsv(sessions);

  activateLocale([tag]);

  expect(formatSessionCsv(sessions)).toEqual(expected);
});
