import {
  INSIGHT_TIMER_HEADER,
  OWN_HEADER,
  parseCsvLines,
} from '../../../../test/builders/transfer';
import { describeThrownError } from '../../../../test/harness/transfer-text';

describe('the order of day and month', () => {
  function parseFirstDate(...starts: string[]) {
    const { sessions } = parseCsvLines(
      INSIGHT_TIMER_HEADER,
      ...starts.map((start) => `${start},0:9:0,,`),
    );
    return sessions[0]?.startedAt.slice(0, 10);
  }

  test.each([
    ['25/04/2025 08:00:00', '2025-04-03'],
    ['04/25/2025 08:00:00', '2025-03-04'],
  ])('follows the later row %s', (laterStart, expected) => {
    expect(parseFirstDate('03/04/2025 08:00:00', laterStart)).toBe(expected);
  });

  test('is day first with dots', () => {
    const { sessions } = parseCsvLines(OWN_HEADER, ',focus,03.04.2025 08:00,,600,completed,,,');

    expect(sessions).toMatchObject([{ startedAt: '2025-04-03T12:00:00.000Z' }]);
  });

  test('is not guessed from dots when the export had the month first', () => {
    expect(describeThrownError(() => parseFirstDate('03.04.2025 08:00'))).toContain(
      'could have the day first',
    );
  });

  test('is month first when a day-first spreadsheet rewrote only the dates that it could read', () => {
    expect(parseFirstDate('03.04.2025 08:00', '03/25/2025 08:00:00')).toBe('2025-03-04');
  });

  test('is day first when two-digit years end the dates', () => {
    expect(parseFirstDate('14/03/24 8:00', '13/03/24 8:00')).toBe('2024-03-14');
  });

  test('is not guessed when two-digit years may start the dates', () => {
    expect(describeThrownError(() => parseFirstDate('24/03/14 8:00', '24/03/13 8:00'))).toContain(
      'with four digits',
    );
  });

  test('is not needed when the day equals the month', () => {
    expect(parseFirstDate('4/4/25 8:00')).toBe('2025-04-04');
  });

  test('is not guessed for ambiguous dates that a spreadsheet rewrote', () => {
    expect(describeThrownError(() => parseFirstDate('3/4/25 8:00'))).toContain(
      '“3/4/25 8:00” on line 2, could have the day first',
    );
  });

  test('must not change from day first to month first', () => {
    expect(describeThrownError(() => parseFirstDate('25/4/25 8:00', '4/26/25 8:00'))).toMatch(
      /line 2 has the day first.*line 3 has the month first/,
    );
  });

  test('must not change from month first to day first', () => {
    expect(describeThrownError(() => parseFirstDate('12/13/25 8:00', '13/12/25 8:00'))).toMatch(
      /line 3 has the day first.*line 2 has the month first/,
    );
  });
});
