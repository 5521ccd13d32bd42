import type { ComponentType } from 'react';

import type { PresetChanges } from '../../domain/presets/preset-changes';
import type { FieldErrors, NumberRange } from '../../domain/validation/field-schemas';

export interface NumberRowProps {
  label: string;
  value: number;
  range: NumberRange;
  unit?: 'min' | 's';
  error: string | undefined;
  onChange: (value: number) => unknown;
}

/** A mode's screen and the preset editor show the same fields. */
export interface FieldsProps<ModePreset> {
  preset: ModePreset;
  errors: FieldErrors;
  onChange: (changes: PresetChanges) => unknown;
  /** A stepper on a mode's screen, and a field that can also be typed in the editor. */
  NumberRow: ComponentType<NumberRowProps>;
}
