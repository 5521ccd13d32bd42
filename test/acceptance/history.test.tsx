import { fireEvent, screen } from 'expo-router/testing-library';

import { DAY_MS } from '../../src/domain/time/units';
import { buildSessionAt } from '../builders/history';
import { createFakeServices } from '../harness/fake-services';
import { pressButton, renderApp, runAndFlush, suspendApp } from '../harness/render-app';
import { pressControl, renderWithSessions } from './render-with-sessions';

// The clock shows 09:00 on Monday 2026-06-15.
const SESSIONS = [
  buildSessionAt('2026-06-15T02:00-04:00', { actualSec: 1500, preClarity: 4, postClarity: 7 }),
  buildSessionAt('2026-06-14T07:00-04:00', { actualSec: 600, mode: 'meditate' }),
  buildSessionAt('2023-03-01T07:00+09:00', { actualSec: 3600, preClarity: 5, postClarity: 5 }),
];

test('a fresh install shows "No sessions yet" and empty heatmaps', async () => {
  await renderWithSessions([], '/history');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 30 days: 0 of 30 days, 0 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last 52 weeks: 0 of 358 days, 0 min')).toBeOnTheScreen();
});

test('shows progress, and no empty state, while the history loads', async () => {
  const services = createFakeServices();
  const readRows = services.database.readRows.bind(services.database);
  services.database.readRows = (tableName, ...page) =>
    tableName === 'sessions' ? new Promise(() => undefined) : readRows(tableName, ...page);

  await renderApp(services, '/history');

  expect(screen.getByRole('progressbar', { name: 'Loading your history' })).toBeOnTheScreen();
  expect(screen.queryByText('No sessions yet')).toBeNull();
});

test('Retry loads a history that failed to load', async () => {
  const services = createFakeServices();
  services.database.unreadableTableName = 'sessions';
  await renderWithSessions(SESSIONS, '/history', services);
  services.database.unreadableTableName = undefined;

  await pressButton('Retry');

  expect(screen.getByLabelText('Today: 25 min')).toBeOnTheScreen();
});

test('shows the totals, the streaks and the average clarity shift', async () => {
  await renderWithSessions(SESSIONS, '/history');

  expect(screen.getByLabelText('This week: 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('All time: 1 h 35 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Focus: +1.5')).toBeOnTheScreen();
});

test("the week starts on the locale's first day", async () => {
  const services = createFakeServices();
  services.device.firstWeekday = 0;

  await renderWithSessions(SESSIONS, '/history', services);

  expect(screen.getByLabelText('This week: 35 min')).toBeOnTheScreen();
});

test('shows the new day after a night in the background', async () => {
  const { services } = await renderWithSessions(SESSIONS, '/history');

  await suspendApp(services, DAY_MS);

  expect(screen.getByLabelText('Today: 0 min')).toBeOnTheScreen();
});

test('tapping a cell shows its date and minutes', async () => {
  await renderWithSessions(SESSIONS, '/history');

  await pressButton(/^Sun, Jun 14, 2026/);

  expect(screen.getByText('Sun, Jun 14, 2026: 10 minutes')).toBeOnTheScreen();
});

test('browses back to the previous year that has sessions', async () => {
  await renderWithSessions(SESSIONS, '/history');

  await pressButton('Earlier year');

  expect(screen.getByLabelText('2023: 1 of 365 days, 1 h')).toBeOnTheScreen();
});

test('a screen reader steps through the 52 weeks by month', async () => {
  await renderWithSessions([buildSessionAt('2025-07-04T09:00Z')], '/history');
  const heatmap = screen.getByRole('adjustable', { name: 'Last 52 weeks, by month' });

  await runAndFlush(() =>
    fireEvent(heatmap, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } }),
  );

  expect(heatmap).toHaveAccessibilityValue({ text: 'July 2025: 1 of 31 days, 25 min' });
});

test('filters the list by mode', async () => {
  await renderWithSessions(SESSIONS, '/history');

  await pressControl('radio', 'Meditate');

  expect(screen.getByLabelText('Meditate, 10 min, 7:00 AM')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Focus, 25 min/)).toBeNull();
});

test('Settings hides the streak', async () => {
  await renderWithSessions(SESSIONS, '/settings');

  await pressControl('switch', 'Show streak');
  await pressControl('tab', 'History');

  expect(screen.getByLabelText('Today: 25 min')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/streak: /i)).toBeNull();
});

test('a later start of the day moves a night session to the day before', async () => {
  await renderWithSessions(SESSIONS, '/settings');

  await pressButton('Day starts at');
  await pressControl('radio', '4:00 AM');
  await pressControl('tab', 'History');

  expect(screen.getByLabelText('Sun, Jun 14, 2026: 35 minutes')).toBeOnTheScreen();
});

describe('the badge grid', () => {
  test('shows the date of an unlocked badge', async () => {
    await renderWithSessions(
      [buildSessionAt('2026-06-01T09:00-04:00', { actualSec: 3600 })],
      '/badges',
    );

    expect(screen.getByRole('button', { name: /^First Drop/ })).toHaveTextContent(/Jun 1, 2026/);
  });

  test('opens a locked badge on its rule and progress', async () => {
    await renderWithSessions(SESSIONS, '/badges');

    await pressButton(/^Dew/);

    expect(screen.getByText('Practice for 2 hours in total.')).toBeOnTheScreen();
    expect(screen.getByText('Locked. So far: 1 of 2 hours')).toBeOnTheScreen();
  });
});
