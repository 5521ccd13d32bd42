import { getToday, subscribeToToday } from '../../../src/application/history/today';
import { updateSettings } from '../../../src/application/settings/update-settings';
import { DAY_MS, MINUTE_MS } from '../../../src/domain/time/units';
import { formatDay } from '../../../src/text/time/format-day';
import { parseDay } from '../../builders/history';
import { createFakeServices } from '../../harness/fake-services';
import { launchApplication } from '../../harness/launch-application';
import { launchWithData } from '../../harness/launch-with-data';

/** Subscribes at 23:50 on 2026-06-15. */
async function recordDates() {
  const services = createFakeServices();
  services.clock.jumpTime((14 * 60 + 50) * MINUTE_MS);
  const application = await launchApplication(services);
  const dates: string[] = [];
  const unsubscribe = subscribeToToday(application, () =>
    dates.push(formatDay(getToday(application), 'iso')),
  );
  return { ...services, dates, unsubscribe };
}

test('reports the new day at midnight', async () => {
  const { clock, dates } = await recordDates();

  await clock.advanceTime(10 * MINUTE_MS);

  expect(dates).toEqual(['2026-06-16']);
});

test('reports days that passed in the background only on return', async () => {
  const { appState, clock, dates } = await recordDates();
  appState.setForeground(false);
  await clock.advanceTime(2 * DAY_MS);

  appState.setForeground(true);

  expect(dates).toEqual(['2026-06-17']);
});

test('reports nothing after unsubscribing', async () => {
  const { clock, dates, unsubscribe } = await recordDates();

  unsubscribe();
  await clock.advanceTime(DAY_MS);

  expect(dates).toEqual([]);
});

test('counts the hours before the start of a day as the day before', async () => {
  const application = await launchWithData();

  await updateSettings(application, { dayStartHour: 10 });

  expect(getToday(application)).toBe(parseDay('2026-06-14'));
});
