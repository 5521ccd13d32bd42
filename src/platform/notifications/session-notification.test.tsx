import * as NotifyKit from 'react-native-notify-kit';

import { FakeNotifyKit, isService } from '../../../test/fakes/fake-notify-kit';
import { flushPromises } from '../../../test/fakes/flush-promises';
import type { SessionNotificationContent } from '../../domain/notifications/session-notification-content';
import { createNotificationEvents } from './notification-events';
import { createSessionNotification } from './session-notification';

const { AuthorizationStatus, EventType } = NotifyKit;

const SILENT: SessionNotificationContent = {
  title: 'Focus',
  clockStartsAtMs: 1000,
  clockEndsAtMs: 9000,
  actions: ['pause'],
  isUsingAudio: false,
};
const WITH_AUDIO = { ...SILENT, isUsingAudio: true };

async function showContents(...contents: (SessionNotificationContent | undefined)[]) {
  const notifee = new FakeNotifyKit();
  const listener = jest.fn();
  const service = createSessionNotification({
    os: 'android',
    notifee,
    addEventListener: createNotificationEvents(notifee),
    enums: NotifyKit,
  });
  service.setEventListener(listener);
  for (const content of contents) await service.setContent(content);
  await flushPromises();
  return { notifee, listener, service };
}

test('counts down to the end of the phase', async () => {
  const { notifee } = await showContents(SILENT);

  expect(notifee.displayed).toMatchObject([
    { android: { showChronometer: true, chronometerDirection: 'down', timestamp: 9000 } },
  ]);
});

test('counts up from the start of an open-ended meditation', async () => {
  const { notifee } = await showContents({ ...SILENT, clockEndsAtMs: undefined });

  expect(notifee.displayed).toMatchObject([
    { android: { showChronometer: true, chronometerDirection: 'up', timestamp: 1000 } },
  ]);
});

test.each(['title', 'body'] as const)('keeps markup in the %s as text', async (fieldName) => {
  const { notifee } = await showContents({ ...SILENT, [fieldName]: '<b>' });

  expect(notifee.displayed[0]?.[fieldName]).toBe('&#60;b&#62;');
});

test.each([
  ['audio starts', [SILENT, WITH_AUDIO], [true]],
  ['audio stops', [WITH_AUDIO, SILENT], [false]],
  ['a silent session ends', [SILENT, undefined], []],
  ['a session with audio ends', [WITH_AUDIO, undefined], []],
])('replaces the notification when %s', async (_description, contents, expectedServiceFlags) => {
  const { notifee } = await showContents(...contents);

  expect(notifee.displayed.map(isService)).toEqual(expectedServiceFlags);
});

test('keeps one service task running across updates', async () => {
  const { notifee } = await showContents(WITH_AUDIO, { ...WITH_AUDIO, title: 'Break' });

  expect(notifee.runningTaskCount).toBe(1);
});

test('finishes the service task when audio stops', async () => {
  const { notifee } = await showContents(WITH_AUDIO, WITH_AUDIO, SILENT);

  expect(notifee.runningTaskCount).toBe(0);
});

test('shows a plain notification when Android rejects the service', async () => {
  const { notifee, service } = await showContents();
  notifee.shouldRejectService = true;

  await expect(service.setContent(WITH_AUDIO)).rejects.toThrow('StartNotAllowed');

  expect(notifee.displayed.map(isService)).toEqual([false]);
});

describe('after Android has stopped the service and rejected its restart', () => {
  async function rejectRestart() {
    const system = await showContents(WITH_AUDIO);
    system.notifee.displayed = [];
    system.notifee.shouldRejectService = true;
    await expect(system.service.setContent(WITH_AUDIO)).rejects.toThrow('StartNotAllowed');
    return system;
  }

  test('shows a plain notification', async () => {
    const { notifee } = await rejectRestart();

    expect(notifee.displayed.map(isService)).toEqual([false]);
  });

  test('finishes the service task', async () => {
    const { notifee } = await rejectRestart();

    expect(notifee.runningTaskCount).toBe(0);
  });

  test('starts the service with the next update that Android allows', async () => {
    const { notifee, service } = await rejectRestart();
    notifee.shouldRejectService = false;

    await service.setContent(WITH_AUDIO);

    expect(notifee.displayed.map(isService)).toEqual([true]);
  });
});

test('has a group of its own', async () => {
  const { notifee } = await showContents(SILENT);

  expect(notifee.displayed[0]?.android?.groupId).toBe('session');
});

describe('without the notification permission', () => {
  test('requests no plain notification', async () => {
    const { notifee, service } = await showContents();
    notifee.authorizationStatus = AuthorizationStatus.DENIED;

    await service.setContent(SILENT);

    expect(notifee.displayed).toEqual([]);
  });

  test('still runs the service', async () => {
    const { notifee, service } = await showContents();
    notifee.authorizationStatus = AuthorizationStatus.DENIED;

    await service.setContent(WITH_AUDIO);

    expect(notifee.runningTaskCount).toBe(1);
  });
});

test('shows nothing on iOS', async () => {
  const notifee = new FakeNotifyKit();

  await createSessionNotification({
    os: 'ios',
    notifee,
    addEventListener: createNotificationEvents(notifee),
    enums: NotifyKit,
  }).setContent(SILENT);

  expect(notifee.displayed).toEqual([]);
});

test('passes a pressed action to the listener', async () => {
  const { notifee, listener } = await showContents(SILENT);
  const pressAction = notifee.displayed[0]?.android?.actions?.[0]?.pressAction;

  await notifee.sendBackgroundEvent({ type: EventType.ACTION_PRESS, detail: { pressAction } });

  expect(listener.mock.calls).toEqual([['pause']]);
});

test('passes the delivery of a phase-end alert to the listener', async () => {
  const { notifee, listener } = await showContents();

  await notifee.displayNotification({ id: 'phase-end_1', android: { channelId: 'phase-end' } });

  expect(listener.mock.calls).toEqual([[]]);
});

test('does not pass on the delivery of its own notification', async () => {
  const { listener } = await showContents(SILENT);

  expect(listener).not.toHaveBeenCalled();
});
