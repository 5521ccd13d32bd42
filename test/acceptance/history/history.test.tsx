import { screen } from 'expo-router/testing-library';

import { updateSettings } from '../../../src/application/settings/update-settings';
import { AMBIENCE_MIXES } from '../../../src/domain/sound/built-in-mixes';
import { DAY_MS, HOUR_MS } from '../../../src/domain/time/units';
import { buildSessionAt } from '../../builders/history';
import { buildFocusPreset } from '../../builders/records';
import { createFakeServices } from '../../harness/fake-services';
import {
  adjustControl,
  getAdjustable,
  pressControl,
  typeText,
} from '../../harness/operate-controls';
import {
  advanceTime,
  pressButton,
  renderApp,
  renderWithSessions,
  runAndFlush,
  suspendApp,
} from '../../harness/render-app';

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

test('Try again loads a history that failed to load', async () => {
  const services = createFakeServices();
  services.database.unreadableTableName = 'sessions';
  await renderWithSessions(SESSIONS, '/history', services);
  services.database.unreadableTableName = undefined;

  await pressButton('Try again');

  expect(screen.getByLabelText('Today: 25 min')).toBeOnTheScreen();
});

test.each([
  'This week: 25 min',
  'All time: 1 h 35 min',
  'Streak: 2 days',
  'Longest streak: 2 days',
  'Last week: 10 min',
])('shows "%s"', async (label) => {
  await renderWithSessions(SESSIONS, '/history');

  expect(screen.getByLabelText(label)).toBeOnTheScreen();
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

test('shows the new day when midnight passes with the screen open', async () => {
  const { services } = await renderWithSessions(SESSIONS, '/history');

  await advanceTime(services, 15 * HOUR_MS);

  expect(screen.getByLabelText('Today: 0 min')).toBeOnTheScreen();
});

test('tapping a cell shows its date and minutes', async () => {
  await renderWithSessions(SESSIONS, '/history');

  await pressButton(/^Sun, Jun 14, 2026/);

  expect(screen.getByRole('button', { name: 'Close' })).toHaveTextContent(
    '10 minutesSun, Jun 14, 2026',
  );
});

test('browses back to the previous year that has sessions', async () => {
  await renderWithSessions(SESSIONS, '/history');

  await pressButton('Earlier year');

  expect(screen.getByLabelText('2023: 1 of 365 days, 1 h')).toBeOnTheScreen();
});

test('browses on to an earlier year after the shown year loses its only session', async () => {
  const session = buildSessionAt('2022-03-01T07:00Z');
  const { application } = await renderWithSessions(
    [buildSessionAt('2023-03-01T07:00Z'), session, buildSessionAt('2021-03-01T07:00Z')],
    '/history',
  );
  await pressButton('Earlier year');
  await pressButton('Earlier year');
  await runAndFlush(() => application.sessionDeletion.deleteSession(session.id));

  await pressButton('Earlier year');

  expect(screen.getByText('2021')).toBeOnTheScreen();
});

test('a screen reader steps through the 52 weeks by month', async () => {
  await renderWithSessions([buildSessionAt('2025-07-04T09:00Z')], '/history');

  await adjustControl('Last 52 weeks, by month', 'increment');

  expect(getAdjustable('Last 52 weeks, by month')).toHaveAccessibilityValue({
    text: 'July 2025: 1 of 31 days, 25 min',
  });
});

test('What helps lists an ambience, which is not a stored mix', async () => {
  const { id, name } = AMBIENCE_MIXES[0]!;
  const sessions = Array.from({ length: 5 }, () =>
    buildSessionAt('2026-06-14T07:00Z', {
      presetId: buildFocusPreset().id,
      mixId: id,
      preClarity: 4,
      postClarity: 6,
    }),
  );

  await renderWithSessions(sessions, '/history');

  expect(screen.getByLabelText(`${name}: +2, 5 sessions`)).toBeOnTheScreen();
});

test('ignores a layout event of a row that a filter has removed', async () => {
  await renderWithSessions(SESSIONS, '/sessions');
  const lastCell = screen.root.find(
    ({ type, props }) => typeof type === 'string' && props.index === 5,
  );
  const { onLayout } = lastCell.props as { onLayout: (event: unknown) => void };

  await pressControl('radio', 'Meditate');

  expect(() => onLayout({ nativeEvent: { layout: { width: 360, height: 60 } } })).not.toThrow();
});

describe('going to a date', () => {
  const TODAY_ROW_LABEL = /^Focus, 25 min/;

  test('starts the list on that day', async () => {
    await renderWithSessions(SESSIONS, '/sessions');

    await typeText('Go to date', '2023-03-01');

    expect(screen.getByLabelText(/^(Focus|Meditate), /)).toHaveTextContent(/1 h/);
  });

  test('before the first session says what to do', async () => {
    await renderWithSessions(SESSIONS, '/sessions');

    await typeText('Go to date', '2020-01-01');

    expect(screen.getByText('Choose a later date.')).toBeOnTheScreen();
  });

  test('is undone by Show latest', async () => {
    await renderWithSessions(SESSIONS, '/sessions');
    await typeText('Go to date', '2023-03-01');

    await pressButton('Show latest');

    expect(screen.getByLabelText(TODAY_ROW_LABEL)).toBeOnTheScreen();
  });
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

test('a session before the start of the day says which day it counts for', async () => {
  const { application } = await renderWithSessions(SESSIONS, '/sessions');

  await runAndFlush(() => updateSettings(application, { dayStartHour: 4 }));

  expect(screen.getByText(/^Counts for/)).toHaveTextContent('Counts for Sun, Jun 14');
});
