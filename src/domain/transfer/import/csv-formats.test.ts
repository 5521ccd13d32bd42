import {
  FOREST_HEADER,
  GOODTIME_HEADER,
  INSIGHT_TIMER_HEADER,
  OWN_HEADER,
  parseCsvLines,
} from '../../../../test/builders/transfer';
import { describeSkipReason } from '../../../text/transfer/describe-skip-reason';

test.each([
  ['Focus Timer', OWN_HEADER],
  ['Insight Timer', INSIGHT_TIMER_HEADER],
  ['Forest', FOREST_HEADER],
  ['Goodtime', GOODTIME_HEADER],
])('recognizes the header of %s', (appName, header) => {
  expect(parseCsvLines(header).appName).toBe(appName);
});

describe('Insight Timer', () => {
  test('reads a month-first local start and an unpadded duration', () => {
    const { sessions } = parseCsvLines(
      INSIGHT_TIMER_HEADER,
      '07/04/2023 05:45:09,1:2:3,Dawn,Meditation',
    );

    expect(sessions).toEqual([
      {
        id: '01ad6519-0000-8000-8000-000000000e8b',
        mode: 'meditate',
        startedAt: '2023-07-04T09:45:09.000Z',
        endedAt: '2023-07-04T10:47:12.000Z',
        utcOffsetMin: -240,
        actualSec: 3723,
        status: 'completed',
        note: '',
        device: 'phone',
        updatedAt: '2023-07-04T10:47:12.000Z',
      },
    ]);
  });

  test.each([
    ['PracticeType.Meditation', 'meditate', ''],
    ['PracticeType.Breathing', 'breathe', ''],
    ['BREATHING', 'breathe', ''],
    ['PracticeType.Walking', 'meditate', 'Walking'],
    ['Tai Chi', 'meditate', 'Tai Chi'],
  ])('maps the activity %s', (activity, mode, note) => {
    const { sessions } = parseCsvLines(
      INSIGHT_TIMER_HEADER,
      `07/24/2023 05:45:00,0:9:0,,${activity}`,
    );

    expect(sessions).toMatchObject([{ mode, note }]);
  });
});

describe('Forest', () => {
  const TIMES = '2022-11-20T14:00:00.500+0900,2022-11-20T14:40:00.500+0900';

  test('reads times whose offset has no colon', () => {
    expect(parseCsvLines(FOREST_HEADER, `${TIMES},,,Cedar,True`).sessions).toMatchObject([
      {
        mode: 'focus',
        startedAt: '2022-11-20T05:00:00.500Z',
        utcOffsetMin: 540,
        actualSec: 2400,
        status: 'completed',
      },
    ]);
  });

  test('imports a failed tree as abandoned', () => {
    expect(parseCsvLines(FOREST_HEADER, `${TIMES},,,Cedar,False`).sessions).toMatchObject([
      { status: 'abandoned' },
    ]);
  });

  test.each([
    ['Piano,"Scales, étude"', 'Piano', 'Scales, étude'],
    ['Piano,', 'Piano', ''],
    [',Scales', undefined, 'Scales'],
    ['Unset,Scales', undefined, 'Scales'],
  ])('reads the tag and note %s', (cells, label, note) => {
    const [session] = parseCsvLines(FOREST_HEADER, `${TIMES},${cells},Cedar,True`).sessions;

    expect([session?.label, session?.note]).toEqual([label, note]);
  });
});

describe('Goodtime', () => {
  test('counts the start back from the local end', () => {
    const { sessions } = parseCsvLines(
      GOODTIME_HEADER,
      '2025-01-10T00:10,40,0,Essay,Draft,false,false',
    );

    expect(sessions).toMatchObject([
      {
        mode: 'focus',
        startedAt: '2025-01-10T04:30:00.000Z',
        utcOffsetMin: -300,
        actualSec: 2400,
        label: 'Essay',
        note: 'Draft',
      },
    ]);
  });

  test('reads the three columns of older versions', () => {
    const { sessions } = parseCsvLines(
      'time-of-completion,duration,label',
      '2021-01-10-09-25,25,Essay',
    );

    expect(sessions).toMatchObject([
      { startedAt: '2021-01-10T14:00:00.000Z', actualSec: 1500, label: 'Essay' },
    ]);
  });

  test('takes the offset of the start when the clocks change during a session', () => {
    const { sessions } = parseCsvLines(GOODTIME_HEADER, '2025-03-09T03:10,30,0,,,false,false');

    expect(sessions).toMatchObject([{ startedAt: '2025-03-09T06:40:00.000Z', utcOffsetMin: -300 }]);
  });
});

test.each([
  ['Shorter than 1 minute', INSIGHT_TIMER_HEADER, '07/24/2023 05:45:00,0:0:59,,Meditation'],
  ['Longer than 24 hours', INSIGHT_TIMER_HEADER, '07/24/2023 05:45:00,24:0:1,,Meditation'],
  [
    '“Started At” is not a date and time',
    INSIGHT_TIMER_HEADER,
    '02/30/2023 05:45:00,0:9:0,,Meditation',
  ],
  [
    '“Duration” is not hours:minutes:seconds',
    INSIGHT_TIMER_HEADER,
    '07/24/2023 05:45:00,20:00,,Meditation',
  ],
  ['Ends before it starts', FOREST_HEADER, '2022-11-20 14:00,2022-11-20 13:00,,,Cedar,True'],
  [
    '“Is Success” is not true or false',
    FOREST_HEADER,
    '2022-11-20 14:00,2022-11-20 15:00,,,Cedar,Maybe',
  ],
  ['A break', GOODTIME_HEADER, '2025-01-10T10:00,5,0,,,true,false'],
  ['“duration” is empty', GOODTIME_HEADER, '2025-01-10T10:00,,0,,,false,false'],
  ['Longer than 24 hours', GOODTIME_HEADER, '2025-01-10T10:00,1e999,0,,,false,false'],
  [
    '“mode” is not focus, meditate or breathe',
    OWN_HEADER,
    ',nap,2025-01-10 10:00,,600,completed,,,',
  ],
  [
    '“preClarity” is not a whole number from 1 to 10',
    OWN_HEADER,
    ',focus,2025-01-10 10:00,,600,completed,11,,',
  ],
  [
    'Longer than the time from start to end',
    OWN_HEADER,
    ',focus,2025-01-10 10:00,2025-01-10 10:10,600.000,completed,,,',
  ],
  [
    'More values than the header has columns',
    OWN_HEADER,
    ',focus,2025-01-10 10:00,,600,completed,,,one,two',
  ],
])('skips a row with the reason: %s', (reason, header, row) => {
  const { sessions, skippedRows } = parseCsvLines(header, row);

  expect(sessions).toEqual([]);
  expect(skippedRows.map(describeSkipReason)).toEqual([reason]);
});
