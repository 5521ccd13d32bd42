import { buildActiveSession, buildMeditatePreset } from '../../../test/builders/records';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { applyCommand } from './command';
import { getAddableSec, getSessionResult } from './session-result';

const END_MS = 10 * MINUTE_MS;
const SESSION = buildActiveSession(buildMeditatePreset({ durationMin: 10 }), 0);

describe('the time that can be added', () => {
  test.each([
    [-MINUTE_MS, 0],
    [59_999, 0],
    [12.5 * MINUTE_MS, 720],
    [HOUR_MS, 3600],
    [HOUR_MS + 1, 0],
  ])('%i ms after the bell is %i s', (delayMs, expectedSec) => {
    expect(getAddableSec(getSessionResult(SESSION, END_MS), END_MS + delayMs)).toBe(expectedSec);
  });

  test('is 0 after End', () => {
    const session = applyCommand(SESSION, { type: 'end', timestampMs: 9 * MINUTE_MS })!;

    expect(getAddableSec(getSessionResult(session, END_MS), 20 * MINUTE_MS)).toBe(0);
  });

  test('is 0 after a drift-off meditation', () => {
    const session = buildActiveSession(buildMeditatePreset({ durationMin: 10, fadeSec: 60 }), 0);

    expect(getAddableSec(getSessionResult(session, END_MS), 20 * MINUTE_MS)).toBe(0);
  });
});
