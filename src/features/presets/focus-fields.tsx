import type { ReactElement } from 'react';

import {
  FOCUS_CYCLES_RANGE,
  FOCUS_MINUTES_RANGE,
  type FocusPreset,
} from '../../domain/presets/preset';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section } from '../../ui/layout/section';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

const DEFAULT_LONG_BREAK_RATIO = 3;
const MINUTES_PROPS = { unit: 'min', range: FOCUS_MINUTES_RANGE } as const;

export function FocusFields(props: FieldsProps<FocusPreset>): ReactElement {
  const { preset, onChange } = props;
  const defaultLongBreakMin = Math.min(
    DEFAULT_LONG_BREAK_RATIO * preset.breakMin,
    FOCUS_MINUTES_RANGE.max,
  );
  return (
    <Section>
      <PresetNumberRow {...props} name="workMin" label="Work" {...MINUTES_PROPS} />
      <PresetNumberRow {...props} name="breakMin" label="Break" {...MINUTES_PROPS} />
      <PresetNumberRow {...props} name="cycles" label="Cycles" range={FOCUS_CYCLES_RANGE} />
      <SwitchRow
        label="Longer fourth break"
        value={preset.longBreakMin !== undefined}
        onChange={(isOn) => onChange({ longBreakMin: isOn ? defaultLongBreakMin : undefined })}
      />
      <PresetNumberRow {...props} name="longBreakMin" label="Long break" {...MINUTES_PROPS} />
    </Section>
  );
}
