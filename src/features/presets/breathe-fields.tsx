import type { ReactElement } from 'react';

import { getBreatheDurationMs } from '../../domain/breath/breath-steps';
import { DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import {
  BREATH_SEC_RANGE,
  BREATHE_CYCLES_RANGE,
  BREATHE_MINUTES_RANGE,
  HOLD_SEC_RANGE,
  type BreathePreset,
} from '../../domain/presets/preset';
import { convertBreatheLength, type LengthUnit } from '../../domain/presets/preset-changes';
import { MIN_LOGGED_SEC } from '../../domain/session/progress';
import { formatDuration } from '../../domain/time/format-duration';
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { describeBreathSteps } from '../../text/presets/describe-preset';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedRow } from '../../ui/inputs/segmented-control';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { RowNote } from '../../ui/layout/row';
import { GuidanceRow } from './guidance-row';
import { PresetForm } from './preset-form';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

const UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'cycles', label: 'Breaths' },
];

/** The last breath is always finished, so a session can run longer than its minutes. */
function describeRunningTime(preset: BreathePreset): string | undefined {
  const durationMs = getBreatheDurationMs(preset);
  if (durationMs / MINUTE_MS === preset.durationMin) return undefined;
  return `Runs ${formatDuration(Math.ceil(durationMs / SECOND_MS))}`;
}

export function BreatheFields(props: FieldsProps<BreathePreset>): ReactElement {
  const { preset, errors, isCompact, onChange } = props;
  // The duration of a draft with an invalid number is undefined.
  const hasValidTiming = Object.keys(errors).every((fieldName) => fieldName === 'name');
  const isTooShort = hasValidTiming && getBreatheDurationMs(preset) < MIN_LOGGED_SEC * SECOND_MS;
  const detail = hasValidTiming ? describeRunningTime(preset) : undefined;

  function changeUnit(unit: LengthUnit): unknown {
    return onChange(convertBreatheLength(hasValidTiming ? preset : DEFAULT_PRESETS.breathe, unit));
  }

  const options = {
    label: 'Steps',
    summary: describeBreathSteps(preset),
    rows: <StepRows {...props} />,
  };

  return (
    <PresetForm isCompact={isCompact} options={options}>
      <PresetNumberRow
        {...props}
        name="durationMin"
        label="Length"
        detail={detail}
        unit="min"
        range={BREATHE_MINUTES_RANGE}
      />
      <PresetNumberRow
        {...props}
        name="cycles"
        label="Breaths"
        detail={detail}
        range={BREATHE_CYCLES_RANGE}
      />
      {isTooShort && <RowNote message="Under 60 seconds, so it will not be logged." />}
      <SegmentedRow
        label="Length in"
        options={UNIT_OPTIONS}
        value={preset.cycles === undefined ? 'minutes' : 'cycles'}
        onChange={changeUnit}
      />
      <GuidanceRow {...props} />
    </PresetForm>
  );
}

const DEFAULT_SECOND_INHALE_SEC = 1;

const STEP_FIELDS = [
  { name: 'inhale', label: 'Inhale', range: BREATH_SEC_RANGE },
  { name: 'secondInhale', label: 'Inhale again', range: BREATH_SEC_RANGE },
  { name: 'hold1', label: 'Hold full', range: HOLD_SEC_RANGE },
  { name: 'exhale', label: 'Exhale', range: BREATH_SEC_RANGE },
  { name: 'hold2', label: 'Hold empty', range: HOLD_SEC_RANGE },
] as const;

function StepRows(props: FieldsProps<BreathePreset>): ReactElement {
  const { preset, onChange } = props;
  return (
    <>
      {STEP_FIELDS.map((field) => (
        <PresetNumberRow key={field.name} {...props} {...field} unit="s" />
      ))}
      <SwitchRow
        label="Double inhale"
        detail="A short second inhale"
        value={preset.secondInhale !== undefined}
        onChange={(isOn) =>
          onChange({ secondInhale: isOn ? DEFAULT_SECOND_INHALE_SEC : undefined })
        }
      />
      <SwitchRow
        label="Speed up"
        detail="Faster after 10 and 20 breaths"
        value={preset.accelerates === true}
        onChange={(isOn) => onChange({ accelerates: isOn ? true : undefined })}
      />
    </>
  );
}
