import {
  buildActiveSession,
  buildFocusPreset,
  buildMeditatePreset,
} from '../../../test/builders/records';
import { applyCommand } from '../../domain/session/command';
import { MINUTE_MS } from '../../domain/time/units';
import { getSessionNotificationContent } from './session-notification-text';

const pomodoro = buildActiveSession(buildFocusPreset({ workMin: 25, breakMin: 5, cycles: 4 }));

test('counts down to the end of a work block', () => {
  expect(getSessionNotificationContent(pomodoro, MINUTE_MS, false)).toMatchObject({
    title: 'Focus',
    body: 'Round 1 of 4',
    clockEndsAtMs: 25 * MINUTE_MS,
  });
});

test('offers to extend a work block', () => {
  const content = getSessionNotificationContent(pomodoro, MINUTE_MS, false);

  expect(content?.actions).toEqual(['pause', 'extend']);
});

test('offers to skip a break', () => {
  const content = getSessionNotificationContent(pomodoro, 26 * MINUTE_MS, false);

  expect(content?.actions).toEqual(['pause', 'skipBreak']);
});

test('offers only a pause in an open-ended meditation', () => {
  const openMeditation = buildActiveSession(buildMeditatePreset({ kind: 'open' }));

  expect(getSessionNotificationContent(openMeditation, MINUTE_MS, false)?.actions).toEqual([
    'pause',
  ]);
});

test('states the time left in place of the clock while paused', () => {
  const pausedSession = applyCommand(pomodoro, { type: 'pause', timestampMs: 15 * MINUTE_MS });

  expect(getSessionNotificationContent(pausedSession, 17 * MINUTE_MS, false)).toEqual({
    title: 'Paused',
    body: '10:00 · Round 1 of 4',
    actions: ['resume'],
    isUsingAudio: false,
  });
});

test('stays while the end bell decays', () => {
  expect(getSessionNotificationContent(undefined, 0, true)?.title).toBe('Session ended');
});

test('has no content for a session that is over but not yet logged', () => {
  expect(getSessionNotificationContent(pomodoro, 115 * MINUTE_MS, false)).toBeUndefined();
});
