import { BADGE_DEFINITIONS, BADGE_TABLES } from './badge-definitions';

test('the ids run from 1 to 108', () => {
  expect(BADGE_DEFINITIONS.map(({ id }) => id)).toEqual(
    Array.from({ length: 108 }, (_, index) => index + 1),
  );
});

test.each(BADGE_TABLES)('the %s thresholds are strictly increasing', (_metric, rows) => {
  const thresholds = rows.map(([, threshold]) => threshold);

  expect(thresholds).toEqual([...new Set(thresholds)].sort((left, right) => left - right));
});
