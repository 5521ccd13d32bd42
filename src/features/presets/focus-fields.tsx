import type { ReactElement } from 'react';

import {
  FOCUS_CYCLES_RANGE,
  FOCUS_MINUTES_RANGE,
  type FocusPreset,
} from '../../domain/presets/preset';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section } from '../../ui/layout/section';
import type { FieldsProps } from './fields-props';

const DEFAULT_LONG_BREAK_RATIO = 3;
const MINUTES_PROPS = { unit: 'min', range: FOCUS_MINUTES_RANGE } as const;

export function FocusFields({
  preset,
  errors,
  onChange,
  NumberRow,
}: FieldsProps<FocusPreset>): ReactElement {
  const defaultLongBreakMin = Math.min(
    DEFAULT_LONG_BREAK_RATIO * preset.breakMin,
    FOCUS_MINUTES_RANGE.max,
  );
  return (
    <Section>
      <NumberRow
        label="Work"
        {...MINUTES_PROPS}
        value={preset.workMin}
        error={errors.workMin}
        onChange={(workMin) => onChange({ workMin })}
      />
      <NumberRow
        label="Break"
        {...MINUTES_PROPS}
        value={preset.breakMin}
        error={errors.breakMin}
        onChange={(breakMin) => onChange({ breakMin })}
      />
      <NumberRow
        label="Cycles"
        range={FOCUS_CYCLES_RANGE}
        value={preset.cycles}
        error={errors.cycles}
        onChange={(cycles) => onChange({ cycles })}
      />
      <SwitchRow
        label="Longer fourth break"
        value={preset.longBreakMin !== undefined}
        onChange={(isOn) => onChange({ longBreakMin: isOn ? defaultLongBreakMin : undefined })}
      />
      {preset.longBreakMin !== undefined && (
        <NumberRow
          label="Long break"
          {...MINUTES_PROPS}
          value={preset.longBreakMin}
          error={errors.longBreakMin}
          onChange={(longBreakMin) => onChange({ longBreakMin })}
        />
      )}
    </Section>
  );
}
