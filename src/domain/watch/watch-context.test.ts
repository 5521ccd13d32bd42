import {
  buildBreathePreset,
  buildFocusPreset,
  buildMeditatePreset,
  buildUuid,
} from '../../../test/builders/records';
import contextVectors from '../../../test/vectors/watch-contexts.json';
import { BUILT_IN_PRESETS } from '../presets/built-in-presets';
import { DEFAULT_SETTINGS } from '../settings/settings';
import { appendAcknowledgedIds, buildWatchContext } from './watch-context';

const DEFAULT_INPUTS = {
  acknowledgedIds: [],
  dailySeconds: new Map<number, number>(),
  presets: BUILT_IN_PRESETS,
  settings: DEFAULT_SETTINGS,
};

/** A session on every second day, from day 20,000. */
function buildSeparateDays(dayCount: number) {
  return new Map(Array.from({ length: dayCount }, (_, index) => [20_000 + 2 * index, 600]));
}

test('builds the context that Swift decodes for a new phone', () => {
  expect(buildWatchContext(DEFAULT_INPUTS)).toEqual(contextVectors.newPhone);
});

test('builds the context that Swift decodes for a customized phone', () => {
  const pattern = { inhale: 4.5, hold1: 1, exhale: 9, hold2: 0.5 };

  const context = buildWatchContext({
    acknowledgedIds: ['e621e1f8-c36c-495a-93fc-0c247a3e6e5f'],
    dailySeconds: new Map([
      [20619, 60],
      [20618, 1500],
    ]),
    presets: [buildBreathePreset({ id: buildUuid(7), name: 'Évening "slow" 呼吸', ...pattern })],
    settings: { ...DEFAULT_SETTINGS, haptics: 3, dayStartHour: 4, streakHidden: true },
  });

  expect(context).toEqual(contextVectors.customized);
});

test('sends no preset field that a version 1 watch lacks', () => {
  const presets = [
    ...BUILT_IN_PRESETS.map((preset) => ({ ...preset, chosenCycles: 4500 })),
    buildFocusPreset({ isOpenEnded: true }),
    buildFocusPreset({ waitsBetweenPhases: true }),
    buildMeditatePreset({ endStrikeCount: 3, timedBells: [{ offsetMin: 1, bell: 'gong' }] }),
  ];

  expect(buildWatchContext({ ...DEFAULT_INPUTS, presets })).toEqual(contextVectors.newPhone);
});

test('lists the patterns in the order of the presets', () => {
  const presets = [
    buildBreathePreset({ name: 'Second', order: 1 }),
    buildBreathePreset({ name: 'First', order: 0 }),
  ];

  const { breathPatterns } = buildWatchContext({ ...DEFAULT_INPUTS, presets });

  expect(breathPatterns.map(({ name }) => name)).toEqual(['First', 'Second']);
});

test('replaces an unpaired surrogate in a name', () => {
  const presets = [buildBreathePreset({ name: '\u{1F30A}\uD83C' })];

  const { breathPatterns } = buildWatchContext({ ...DEFAULT_INPUTS, presets });

  expect(breathPatterns[0]?.name).toBe('\u{1F30A}\uFFFD');
});

test('keeps the latest streak of a long history', () => {
  const { streaks } = buildWatchContext({
    ...DEFAULT_INPUTS,
    dailySeconds: buildSeparateDays(500),
  });

  expect(streaks.at(-1)).toEqual({ firstDay: 20_998, lastDay: 20_998 });
});

test('stays under 64 KiB with every list at its limit', () => {
  const ids = Array.from({ length: 1000 }, () => buildUuid());
  // JSON escapes a control character with six bytes, the most that any character takes.
  const name = '\u0001'.repeat(40);
  const pattern = { inhale: 19.5, secondInhale: 19.5, hold1: 19.5, exhale: 19.5, hold2: 19.5 };

  const context = buildWatchContext({
    acknowledgedIds: appendAcknowledgedIds([], ids),
    dailySeconds: buildSeparateDays(1000),
    presets: ids.map((id) => buildBreathePreset({ id, name, accelerates: false, ...pattern })),
    settings: DEFAULT_SETTINGS,
  });

  expect(Buffer.byteLength(JSON.stringify(context))).toBeLessThan(65_536);
});

test('moves a repeated id to the end of the acknowledged ids', () => {
  expect(appendAcknowledgedIds(['a', 'b'], ['c', 'a'])).toEqual(['b', 'c', 'a']);
});
