import { BADGE_DEFINITIONS } from '../../../domain/badges/badge-definitions';
import { getBadgeDrawing } from './badge-drawings';

const pathTexts = BADGE_DEFINITIONS.map(getBadgeDrawing).map(({ lines = [], shapes = [] }) =>
  [...lines, ...shapes].join(' '),
);

test('every badge has its own drawing', () => {
  expect(new Set(pathTexts).size).toBe(108);
});

test('every path holds only commands and finite numbers', () => {
  expect(pathTexts.filter((pathText) => !/^M[MLHVCQTAZqt\d. -]+$/.test(pathText))).toEqual([]);
});
