import { refreshOutputs } from '../../../src/application/core';
import { buildFocusPreset, buildSession } from '../../builders/records';
import { activateLocale } from '../../../src/i18n/i18n';
import { createFakeServices } from '../../harness/fake-services';
import { formatSessionCsv } from '../../harness/format-session-csv';
import { launchApplication } from '../../harness/launch-application';
import { launchWithSession } from '../../harness/launch-with-session';
import { updateSettings } from '../../../src/application/settings/update-settings';

const PRESET = buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 2 });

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
