import { buildFocusPreset, buildMeditatePreset } from '../../../test/builders/records';
import type { FocusPreset, MeditatePreset } from '../../domain/presets/preset';
import { describeFocusOptions, describeMeditateOptions } from './describe-options';

test.each<[Partial<FocusPreset>, string]>([
  [{ longBreakMin: undefined }, 'Advances by itself'],
  [{ waitsBetweenPhases: true, longBreakMin: 15 }, 'Waits for you · 15 min long break'],
  [{ isOpenEnded: true, waitsBetweenPhases: true, longBreakMin: 15 }, 'Open-ended'],
])('summarizes the Focus options %j as "%s"', (fields, expected) => {
  expect(describeFocusOptions(buildFocusPreset(fields))).toBe(expected);
});

test.each<[Partial<MeditatePreset>, string]>([
  [{ settleSec: 0, fadeSec: 0 }, 'No settle-in · no drift-off'],
  [{ settleSec: 90, fadeSec: 300 }, '1 min 30 s settle-in · 5 min drift-off'],
  [{ kind: 'open', settleSec: 10, fadeSec: 300 }, '10 s settle-in'],
])('summarizes the Meditate options %j as "%s"', (fields, expected) => {
  expect(describeMeditateOptions(buildMeditatePreset(fields))).toBe(expected);
});
