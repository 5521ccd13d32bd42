/* eslint-disable translation/no-literal-text -- These names are stored. src/text translates them. */
import { RAIN_MIX } from '../sound/built-in-mixes';
import { EPOCH_ISO } from '../time/updated-at';
import {
  presetSchema,
  type BreathePreset,
  type FocusPreset,
  type MeditatePreset,
  type Preset,
} from './preset';

// The ids are stored in users' databases and backups, and must never change.

const COMMON_FIELDS = { builtIn: true, updatedAt: EPOCH_ISO };
const FOCUS_FIELDS = { ...COMMON_FIELDS, mode: 'focus' } as const;
const MEDITATE_FIELDS = {
  ...COMMON_FIELDS,
  mode: 'meditate',
  kind: 'countdown',
  settleSec: 10,
  startBell: 'bowl',
  endBell: 'bowl',
  intervalBell: 'tingsha',
  fadeSec: 0,
} as const;
const BREATHE_FIELDS = {
  ...COMMON_FIELDS,
  mode: 'breathe',
  hold1: 0,
  hold2: 0,
  guidance: 'visual',
} as const;

const POMODORO: FocusPreset = {
  ...FOCUS_FIELDS,
  id: '2edf19cd-5dd5-4b0a-85a6-1d22e5699bd9',
  name: 'Pomodoro',
  order: 0,
  workMin: 25,
  breakMin: 5,
  cycles: 4,
};

const SHORT_MEDITATION: MeditatePreset = {
  ...MEDITATE_FIELDS,
  id: '75a25be0-4e80-42be-85db-f7687b07d200',
  name: 'Short Sit',
  order: 0,
  durationMin: 10,
};

const BOX_PATTERN: BreathePreset = {
  ...BREATHE_FIELDS,
  id: 'ad77721e-03ea-4995-a464-7521c9d1997d',
  name: 'Box',
  order: 0,
  inhale: 4,
  hold1: 4,
  exhale: 4,
  hold2: 4,
  durationMin: 4,
};

/** The preset that each mode shows at the first launch. */
export const DEFAULT_PRESETS = {
  focus: POMODORO,
  meditate: SHORT_MEDITATION,
  breathe: BOX_PATTERN,
};

export const BUILT_IN_PRESETS: Preset[] = [
  POMODORO,
  {
    ...FOCUS_FIELDS,
    id: '6094f01a-daca-47b8-99b6-3d208391b844',
    name: 'Long Focus',
    order: 1,
    workMin: 50,
    breakMin: 10,
    cycles: 2,
  },
  {
    ...FOCUS_FIELDS,
    id: '5a154041-a522-4472-87c6-da02aa87a3d8',
    name: 'Deep Work',
    order: 2,
    workMin: 90,
    breakMin: 20,
    cycles: 2,
  },
  SHORT_MEDITATION,
  {
    ...MEDITATE_FIELDS,
    id: 'b9d4f37c-902e-4d12-b211-777d824edb60',
    name: 'Interval Sit',
    order: 1,
    durationMin: 20,
    intervalMin: 5,
  },
  {
    ...MEDITATE_FIELDS,
    id: '956949c1-f1d9-48bb-b603-bc687d5d9604',
    name: 'Open Sit',
    order: 2,
    kind: 'open',
  },
  {
    ...MEDITATE_FIELDS,
    id: 'e8c92418-43f9-420c-887e-ced99b22e09c',
    name: 'Drift Off',
    order: 3,
    durationMin: 30,
    fadeSec: 300,
    mixId: RAIN_MIX.id,
  },
  BOX_PATTERN,
  {
    ...BREATHE_FIELDS,
    id: 'fc66e555-68fb-43e3-9ffd-98c1bae76bcf',
    name: '4-7-8 Relax',
    order: 1,
    inhale: 4,
    hold1: 7,
    exhale: 8,
    cycles: 4,
  },
  {
    ...BREATHE_FIELDS,
    id: '1ca818eb-6d51-46e3-a714-6ce2ea2aacdf',
    name: 'Physiological Sigh',
    order: 2,
    inhale: 2,
    secondInhale: 1,
    exhale: 6,
    durationMin: 3,
  },
  {
    ...BREATHE_FIELDS,
    id: 'f593bf95-d3f0-48d8-91cc-cf0a7880437a',
    name: 'Coherent Resonance',
    order: 3,
    inhale: 5.5,
    exhale: 5.5,
    durationMin: 5,
  },
  {
    ...BREATHE_FIELDS,
    id: 'c7582717-7f8a-4bc0-a943-c9d7857692d5',
    name: 'Cyclic Alertness',
    order: 4,
    inhale: 2,
    exhale: 1,
    accelerates: true,
    cycles: 30,
  },
];

/** Version 1 stored this name in the edited copy of a preset that a session ran. */
export const VERSION_1_EDITED_NAME = 'Custom';

export function findBuiltInPreset(presetId: string): Preset | undefined {
  return BUILT_IN_PRESETS.find(({ id }) => id === presetId);
}

/** Version 1's Drift Off had no sound, and a reorder, an edit or a backup stored it that way. */
export const storedPresetSchema = presetSchema.overwrite((preset) => {
  const mixId = preset.mixId ?? findBuiltInPreset(preset.id)?.mixId;
  return mixId === undefined ? preset : { ...preset, mixId };
});
