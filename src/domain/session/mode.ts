export const MODES = ['focus', 'meditate', 'breathe'] as const;
export type Mode = (typeof MODES)[number];

export const MODE_LABELS: Record<Mode, string> = {
  focus: 'Focus',
  meditate: 'Meditate',
  breathe: 'Breathe',
};
