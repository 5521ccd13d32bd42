import type { ReactElement } from 'react';

import { BREATH_SEC_RANGE, HOLD_SEC_RANGE, type BreathePreset } from '../../domain/presets/preset';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section } from '../../ui/layout/section';
import type { FieldsProps } from './fields-props';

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
