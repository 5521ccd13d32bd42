import type { ComponentType, ReactElement } from 'react';

import type { PresetChanges } from '../../domain/presets/preset-changes';
import type { FieldErrors } from '../../domain/validation/field-schemas';
import type { RangeProps } from '../../ui/inputs/value-range';

export interface NumberRowProps extends RangeProps {
  unit?: 'min' | 's';
  error: string | undefined;
}

/** A mode's screen and the preset editor show the same fields. */
export interface FieldsProps<ModePreset> {
  preset: ModePreset;
  errors: FieldErrors;
  onChange: (changes: PresetChanges) => unknown;
  /** A stepper on a mode's screen, and a field that can also be typed in the editor. */
  NumberRow: ComponentType<NumberRowProps>;
}

type PresetNumberRowProps<Name extends string> = FieldsProps<
  Partial<Record<NoInfer<Name>, number>>
> &
  Pick<NumberRowProps, 'label' | 'range' | 'unit'> & { name: Name };

/** Edits the number `preset[name]`. It renders nothing while that field is not set. */
export function PresetNumberRow<Name extends string>({
  name,
  preset,
  errors,
  onChange,
  NumberRow,
  ...rowProps
}: PresetNumberRowProps<Name>): ReactElement | null {
  const value = preset[name];
  if (value === undefined) return null;
  return (
    <NumberRow
      {...rowProps}
      value={value}
      error={errors[name]}
      onChange={(nextValue) => onChange({ [name]: nextValue })}
    />
  );
}
