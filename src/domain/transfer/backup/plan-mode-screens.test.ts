import { DEFAULT_PRESETS } from '../../presets/built-in-presets';
import { resolveSetup, type Setup } from '../../presets/setup';
import { DEFAULT_SETTINGS } from '../../settings/settings';
import type { BackupData } from './backup-payload';
import { planModeScreens } from './plan-mode-screens';

/** Like a version 1 backup, it has no mode screen. */
const EMPTY_DATA: BackupData = { sessions: [], presets: [], mixes: [], settings: DEFAULT_SETTINGS };

const SILENT_SETUP: Setup = { id: 'focus', preset: DEFAULT_PRESETS.focus, sound: { type: 'off' } };
const DATA_WITH_SETUP = { ...EMPTY_DATA, setups: [SILENT_SETUP] };
const DATA_WITH_LABEL = { ...EMPTY_DATA, selectedLabels: { focus: 'Thesis' } };

describe.each([
  ['a setup', DATA_WITH_SETUP],
  ['a label', DATA_WITH_LABEL],
])('a mode screen with %s', (_name, data) => {
  test('is listed when Merge adds it', () => {
    expect(planModeScreens(EMPTY_DATA, data, 'merge').changes).toEqual([
      { mode: 'focus', isReset: false },
    ]);
  });

  test('is listed as reset when Replace has none', () => {
    expect(planModeScreens(data, EMPTY_DATA, 'replace').changes).toEqual([
      { mode: 'focus', isReset: true },
    ]);
  });

  test('is not listed when Replace has an equal one', () => {
    expect(planModeScreens(data, data, 'replace').changes).toEqual([]);
  });
});

test('Replace does not list a stored setup that has the default values', () => {
  const storedData = { ...EMPTY_DATA, setups: [resolveSetup('focus', EMPTY_DATA)] };

  expect(planModeScreens(storedData, EMPTY_DATA, 'replace').changes).toEqual([]);
});

test("Merge keeps the device's mode screen whole", () => {
  expect(planModeScreens(DATA_WITH_LABEL, DATA_WITH_SETUP, 'merge')).toEqual({
    setups: [],
    selectedLabels: { focus: 'Thesis' },
    changes: [],
  });
});
