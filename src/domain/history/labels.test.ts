import fc from 'fast-check';

import { buildSessionAt, sessionArbitrary } from '../../../test/builders/history';
import { buildSession } from '../../../test/builders/records';
import { sessionSchema } from '../session/session';
import {
  areLabelsEqual,
  createFilterPredicate,
  limitLabelTotals,
  listLabels,
  NO_LABEL,
  normalizeLabel,
  searchLabels,
  sumSessionsByLabel,
  type HistoryFilter,
} from './labels';
import { sumSessions } from './session-totals';

test.each([
  ['  Thesis ', 'Thesis'],
  ['Two\r\nlines', 'Two lines'],
  [' \t', undefined],
  ['a'.repeat(41), 'a'.repeat(40)],
  [`${'a'.repeat(39)}🙂`, 'a'.repeat(39)],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizeLabel(text)).toBe(expected);
});

test('the session schema accepts any normalized text unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60, size: 'max' }), (text) => {
      const label = normalizeLabel(text);

      expect(sessionSchema.shape.label.parse(label)).toBe(label);
    }),
    { seed: 1 },
  );
});

test.each([
  ['Thesis', ' tHESIS '],
  ['Straße', 'STRASSE'],
  ['ΛΌΓΟΣ', 'λόγος'],
  ['Caf\u00e9', 'Cafe\u0301'],
])('%j and %j are the same label', (left, right) => {
  expect(areLabelsEqual(left, right)).toBe(true);
});

test('an accent makes another label', () => {
  expect(areLabelsEqual('Résumé', 'Resume')).toBe(false);
});

test('lists each label once, recent ones first, in its latest spelling', () => {
  const sessions = [
    buildSessionAt('2026-06-12T08:00Z', { label: 'thesis' }),
    buildSessionAt('2026-06-13T08:00Z', { label: 'Piano' }),
    buildSessionAt('2026-06-14T08:00Z', { label: 'Thesis' }),
    buildSessionAt('2026-06-15T08:00Z'),
  ];

  expect(listLabels(sessions)).toEqual(['Thesis', 'Piano']);
});

test('a search lists the equal label before those that contain the query', () => {
  expect(searchLabels(['Homework', 'Piano', 'Work'], 'work')).toEqual(['Work', 'Homework']);
});

const SESSIONS = [
  buildSession({ actualSec: 6000 }),
  buildSession({ label: 'Piano', actualSec: 600 }),
  buildSession({ label: 'Thesis', actualSec: 300 }),
  buildSession({ label: 'THESIS', actualSec: 900, mode: 'meditate' }),
];

test.each<[HistoryFilter, number[]]>([
  [{ mode: 'all' }, [6000, 600, 300, 900]],
  [{ mode: 'all', label: 'thesis' }, [300, 900]],
  [{ mode: 'focus', label: 'thesis' }, [300]],
  [{ mode: 'all', label: NO_LABEL }, [6000]],
])('the filter %j selects the sessions of %j seconds', (filter, expected) => {
  const sessions = SESSIONS.filter(createFilterPredicate(filter));

  expect(sessions.map(({ actualSec }) => actualSec)).toEqual(expected);
});

test('orders the totals by time, with no label last', () => {
  expect(sumSessionsByLabel(SESSIONS)).toEqual([
    { label: 'Thesis', completedCount: 2, completedSec: 1200 },
    { label: 'Piano', completedCount: 1, completedSec: 600 },
    { label: undefined, completedCount: 1, completedSec: 6000 },
  ]);
});

test('the label totals add up to the completed time', () => {
  const labeledArbitrary = fc
    .tuple(sessionArbitrary, fc.constantFrom(undefined, 'a', 'A', 'b', '__proto__'))
    .map(([session, label]) => ({ ...session, label }));
  fc.assert(
    fc.property(fc.array(labeledArbitrary), (sessions) => {
      const totals = sumSessionsByLabel(sessions);

      expect(totals.reduce((totalSec, { completedSec }) => totalSec + completedSec, 0)).toBe(
        sumSessions(sessions).completedSec,
      );
    }),
    { seed: 1 },
  );
});

test.each([
  [3, undefined],
  [2, { count: 2, completedSec: 180 }],
])('three totals in %i rows leave the others %j', (maxRowCount, expected) => {
  const totals = [180, 120, 60].map((completedSec) => ({
    label: String(completedSec),
    completedCount: 1,
    completedSec,
  }));

  expect(limitLabelTotals(totals, maxRowCount).others).toEqual(expected);
});
