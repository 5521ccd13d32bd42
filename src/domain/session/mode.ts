export const MODES = ['focus', 'meditate', 'breathe'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_LABELS: Record<Mode, string> = {
  focus: 'Focus',
  meditate: 'Meditate',
  breathe: 'Breathe',
};

export const MODE_OPTIONS = MODES.map((mode) => ({ value: mode, label: MODE_LABELS[mode] }));
