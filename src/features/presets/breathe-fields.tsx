import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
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
import { SECOND_MS } from '../../domain/time/units';
import type { Option } from '../../ui/inputs/option';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Row, RowNote } from '../../ui/layout/row';
import { Section } from '../../ui/layout/section';
import type { FieldsProps } from './fields-props';

const UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'minutes', label: 'Minutes' },
  { value: 'cycles', label: 'Cycles' },
];

const GUIDANCE_OPTIONS: Option<BreathePreset['guidance']>[] = [
  { value: 'visual', label: 'Visual' },
  { value: 'haptic', label: 'Haptic' },
];

export function BreatheFields({
  preset,
  errors,
  onChange,
  NumberRow,
}: FieldsProps<BreathePreset>): ReactElement {
  const areHapticsOn = useValue('settings').haptics > 0;
  // The duration of a draft with an invalid number is undefined.
  const hasValidTiming = Object.keys(errors).every((fieldName) => fieldName === 'name');
  const isTooShort = hasValidTiming && getBreatheDurationMs(preset) < MIN_LOGGED_SEC * SECOND_MS;

  function changeUnit(unit: LengthUnit): unknown {
    return onChange(convertBreatheLength(hasValidTiming ? preset : DEFAULT_PRESETS.breathe, unit));
  }

  return (
    <Section>
      {preset.durationMin !== undefined && (
        <NumberRow
          label="Length"
          unit="min"
          range={BREATHE_MINUTES_RANGE}
          value={preset.durationMin}
          error={errors.durationMin}
          onChange={(durationMin) => onChange({ durationMin })}
        />
      )}
      {preset.cycles !== undefined && (
        <NumberRow
          label="Cycles"
          range={BREATHE_CYCLES_RANGE}
          value={preset.cycles}
          error={errors.cycles}
          onChange={(cycles) => onChange({ cycles })}
        />
      )}
      {isTooShort && <RowNote message="Under 60 seconds, so it will not be logged." />}
      <Row label="Length in">
        <SegmentedControl
          isCompact
          label="Length in"
          options={UNIT_OPTIONS}
          value={preset.cycles === undefined ? 'minutes' : 'cycles'}
          onChange={changeUnit}
        />
      </Row>
      <Row label="Guidance">
        <SegmentedControl
          isCompact
          label="Guidance"
          options={GUIDANCE_OPTIONS}
          value={preset.guidance}
          onChange={(guidance) => onChange({ guidance })}
        />
      </Row>
      {preset.guidance === 'haptic' && (
        <RowNote
          message={
            areHapticsOn
              ? 'The screen dims. Close your eyes and follow the pulses.'
              : 'Haptics are off. Turn them on in Settings to feel the pulses.'
          }
        />
      )}
    </Section>
  );
}

const DEFAULT_SECOND_INHALE_SEC = 1;

const STEP_FIELDS = [
  { fieldName: 'inhale', label: 'Inhale', range: BREATH_SEC_RANGE },
  { fieldName: 'secondInhale', label: 'Inhale again', range: BREATH_SEC_RANGE },
  { fieldName: 'hold1', label: 'Hold full', range: HOLD_SEC_RANGE },
  { fieldName: 'exhale', label: 'Exhale', range: BREATH_SEC_RANGE },
  { fieldName: 'hold2', label: 'Hold empty', range: HOLD_SEC_RANGE },
] as const;

export function BreathPatternFields({
  preset,
  errors,
  onChange,
  NumberRow,
}: FieldsProps<BreathePreset>): ReactElement {
  return (
    <Section title="Pattern">
      {STEP_FIELDS.map(({ fieldName, ...rowProps }) => {
        const value = preset[fieldName];
        if (value === undefined) return null;
        return (
          <NumberRow
            key={fieldName}
            {...rowProps}
            unit="s"
            value={value}
            error={errors[fieldName]}
            onChange={(seconds) => onChange({ [fieldName]: seconds })}
          />
        );
      })}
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
    </Section>
  );
}
