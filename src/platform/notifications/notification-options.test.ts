import * as NotifyKit from 'react-native-notify-kit';

import { createMockedNotifications, NOTICE } from '../../../test/harness/mocked-notifications';
import soundFileNames from '../../../test/vectors/widget-sounds.json';
import type { AlertSound } from '../../domain/notifications/phase-notifications';
import { BELLS } from '../../domain/sound/bell';

const { AlarmType, AndroidDefaults, AndroidImportance } = NotifyKit;

async function scheduleAlert(sound: AlertSound) {
  const { notifee, notifications } = createMockedNotifications();
  await notifications.scheduleNotification({
    ...NOTICE,
    id: 'phase-end_1',
    sound,
    timestampMs: 1_900_000_000_123,
  });
  const [{ android, ios, data }, trigger] = notifee.createTriggerNotification.mock.lastCall!;
  return { android, ios, data, trigger, channel: notifee.createChannel.mock.lastCall![0] };
}

test('schedules an alarm clock at the exact millisecond', async () => {
  const { trigger } = await scheduleAlert('gong');

  expect(trigger).toMatchObject({
    timestamp: 1_900_000_000_123,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

test('does not end Do Not Disturb with an alarm clock for a silent notification', async () => {
  const { trigger } = await scheduleAlert('silent');

  expect(trigger).toMatchObject({
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

describe('an iOS alert', () => {
  test.each([...BELLS, 'vibration'] as const)('plays the file for "%s"', async (sound) => {
    const { ios } = await scheduleAlert(sound);

    expect(ios).toEqual({ interruptionLevel: 'timeSensitive', sound: soundFileNames[sound] });
  });

  test('has an interval trigger, which no time zone moves', async () => {
    expect((await scheduleAlert('bowl')).data).toEqual({ iosTrigger: 'interval' });
  });

  test('is passive when it is silent', async () => {
    expect((await scheduleAlert('silent')).ios).toEqual({ interruptionLevel: 'passive' });
  });
});

describe('an Android alert', () => {
  test.each(BELLS)('has a channel that plays the %s', async (bell) => {
    const { android, channel } = await scheduleAlert(bell);

    expect(android?.channelId).toBe(`phase-end-${bell}`);
    expect(channel).toMatchObject({ id: `phase-end-${bell}`, sound: `alert_${bell}` });
  });

  test.each(['gong', 'vibration'] as const)('vibrates for "%s"', async (sound) => {
    const { channel } = await scheduleAlert(sound);

    expect(channel).toMatchObject({ importance: AndroidImportance.HIGH, vibration: true });
  });

  test('does not vibrate when it is silent', async () => {
    const { channel } = await scheduleAlert('silent');

    expect(channel).toMatchObject({ importance: AndroidImportance.LOW, vibration: false });
  });

  test.each(['vibration', 'silent'] as const)('plays nothing for "%s"', async (sound) => {
    const { android, channel } = await scheduleAlert(sound);

    expect([channel.sound, android?.sound]).toEqual([undefined, undefined]);
    expect(android?.defaults).toEqual([AndroidDefaults.LIGHTS]);
  });

  test('names its bell and vibration itself for Android 7', async () => {
    const { android } = await scheduleAlert('gong');

    expect(android).toMatchObject({ sound: 'alert_gong', vibrationPattern: [1, 400, 200, 400] });
  });

  test('has a group of its own', async () => {
    expect((await scheduleAlert('gong')).android?.groupId).toBe('phase-end_1');
  });

  test('opens the session from a tap', async () => {
    const { android } = await scheduleAlert('gong');

    expect(android?.pressAction?.launchActivity).toBe('focustimer.surfaces.OpenSessionActivity');
  });
});

describe('a reminder', () => {
  async function scheduleReminder() {
    const { notifee, notifications } = createMockedNotifications();
    await notifications.scheduleReminder({ ...NOTICE, timestampMs: 1_900_000_000_000 });
    const [notification, trigger] = notifee.createTriggerNotification.mock.lastCall!;
    return { ...notification, trigger, channel: notifee.createChannel.mock.lastCall![0] };
  }

  test('is exact, but not an alarm clock', async () => {
    expect((await scheduleReminder()).trigger).toMatchObject({
      timestamp: 1_900_000_000_000,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    });
  });

  test('keeps the calendar trigger of iOS, which holds a local time', async () => {
    expect((await scheduleReminder()).data?.iosTrigger).toBeUndefined();
  });

  test('is not time-sensitive on iOS', async () => {
    expect((await scheduleReminder()).ios?.interruptionLevel).toBe('active');
  });

  test('has an Android channel of its own', async () => {
    const { android, channel } = await scheduleReminder();

    expect([android?.channelId, channel.id]).toEqual(['reminders', 'reminders']);
  });

  test('launches the main activity', async () => {
    expect((await scheduleReminder()).android?.pressAction?.launchActivity).toBe('default');
  });
});
