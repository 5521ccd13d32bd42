import { getToday } from '../../../src/application/history/today';
import { startSession } from '../../../src/application/session/start-session';
import { getSessionDay } from '../../../src/domain/history/local-day';
import { HOUR_MS } from '../../../src/domain/time/units';
import { parseDay } from '../../builders/history';
import { buildMeditatePreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';

/** Launches in New York on Monday. It is then 08:00 on Tuesday in Tokyo, and Monday in New York. */
async function launchAndMoveToTokyo() {
  const services = createFakeServices();
  const application = await launchApplication(services);
  services.clock.jumpTime(10 * HOUR_MS);
  services.clock.setTimeZone('Asia/Tokyo');
  return { application, clock: services.clock };
}

test('today follows a change of time zone', async () => {
  const { application } = await launchAndMoveToTokyo();

  expect(getToday(application)).toBe(parseDay('2026-06-16'));
});

test("a session after a change of time zone belongs to the new zone's day", async () => {
  const { application, clock } = await launchAndMoveToTokyo();

  await startSession(application, { preset: buildMeditatePreset() });
  await clock.advanceTime(HOUR_MS);

  const days = application.storage
    .getRecords('sessions')
    .map((session) => getSessionDay(session, 0));
  expect(days).toEqual([parseDay('2026-06-16')]);
});
