import type { ComponentType, ReactElement } from 'react';

import type { PresetChanges } from '../../domain/presets/preset-changes';
import type { FieldErrors } from '../../domain/validation/field-errors';
import { describeFieldError } from '../../text/validation/field-errors';
import type { RangeProps } from '../../ui/inputs/value-range';

export interface NumberRowProps extends RangeProps {
  detail?: string;
  unit?: 'min' | 's';
  error: string | undefined;
}

/** A mode's screen and the preset editor show the same fields. */
export interface FieldsProps<ModePreset> {
  preset: ModePreset;
  errors: FieldErrors;
  onChange: (changes: PresetChanges) => unknown;
  /** True on a mode's screen, which folds the less used fields into one row. */
  isCompact: boolean;
  /** A stepper on a mode's screen, and a field that can also be typed in the editor. */
  NumberRow: ComponentType<NumberRowProps>;
}

type PresetNumberRowProps<Name extends string> = FieldsProps<
  Partial<Record<NoInfer<Name>, number>>
> &
  Pick<NumberRowProps, 'label' | 'detail' | 'range' | 'unit'> & { name: Name };

/** Edits the number `preset[name]`. It renders nothing while that field is not set. */
export function PresetNumberRow<Name extends string>({
  name,
  preset,
  errors,
  onChange,
  NumberRow,
  label,
  detail,
  range,
  unit,
}: PresetNumberRowProps<Name>): ReactElement | null {
  const value = preset[name];
  if (value === undefined) return null;
  return (
    <NumberRow
      label={label}
      detail={detail}
      range={range}
      unit={unit}
      value={value}
      error={describeFieldError(errors[name], range)}
      onChange={(nextValue) => onChange({ [name]: nextValue })}
    />
  );
}
