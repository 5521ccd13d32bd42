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
import { MINUTE_MS, SECOND_MS } from '../../domain/time/units';
import { i18n } from '../../i18n/i18n';
import { describeBreathSteps } from '../../text/presets/describe-preset';
import { formatDuration } from '../../text/time/format-duration';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedRow } from '../../ui/inputs/segmented-control';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { RowNote } from '../../ui/layout/row';
import { GuidanceRow } from './guidance-row';
import { PresetForm } from './preset-form';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

function getUnitOptions(): Option<LengthUnit>[] {
  return [
    { value: 'minutes', label: i18n.t('Minutes') },
    { value: 'cycles', label: i18n.t('Breaths') },
  ];
}

/** The last breath is always finished, so a session can run longer than its minutes. */
function describeRunningTime(preset: BreathePreset): string | undefined {
  const durationMs = getBreatheDurationMs(preset);
  if (durationMs / MINUTE_MS === preset.durationMin) return undefined;
  const duration = formatDuration(Math.ceil(durationMs / SECOND_MS));
  return i18n.t('Runs {duration}', { duration }, { comment: 'How long the session will last' });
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
    label: i18n.t('Steps', {}, { comment: 'The parts of one breath: inhale, hold, exhale' }),
    summary: describeBreathSteps(preset),
    rows: <StepRows {...props} />,
  };

  return (
    <PresetForm isCompact={isCompact} options={options}>
      <PresetNumberRow
        {...props}
        name="durationMin"
        label={i18n.t('Length')}
        detail={detail}
        unit="min"
        range={BREATHE_MINUTES_RANGE}
      />
      <PresetNumberRow
        {...props}
        name="cycles"
        label={i18n.t('Breaths', {}, { comment: 'A unit of length. Keep it short' })}
        detail={detail}
        range={BREATHE_CYCLES_RANGE}
      />
      {isTooShort && <RowNote message={i18n.t('Under 60 seconds, so it will not be logged.')} />}
      <SegmentedRow
        label={i18n.t(
          'Length in',
          {},
          { comment: 'Followed by a choice of unit: Minutes or Breaths. Keep it short' },
        )}
        options={getUnitOptions()}
        value={preset.cycles === undefined ? 'minutes' : 'cycles'}
        onChange={changeUnit}
      />
      <GuidanceRow {...props} />
    </PresetForm>
  );
}

const DEFAULT_SECOND_INHALE_SEC = 1;

function StepRows(props: FieldsProps<BreathePreset>): ReactElement {
  const { preset, onChange } = props;
  const stepFields = [
    { name: 'inhale', label: i18n.t('Inhale'), range: BREATH_SEC_RANGE },
    { name: 'secondInhale', label: i18n.t('Inhale again'), range: BREATH_SEC_RANGE },
    {
      name: 'hold1',
      label: i18n.t('Hold full', {}, { comment: 'Holding the breath after inhaling' }),
      range: HOLD_SEC_RANGE,
    },
    { name: 'exhale', label: i18n.t('Exhale'), range: BREATH_SEC_RANGE },
    {
      name: 'hold2',
      label: i18n.t('Hold empty', {}, { comment: 'Holding the breath after exhaling' }),
      range: HOLD_SEC_RANGE,
    },
  ] as const;
  return (
    <>
      {stepFields.map((field) => (
        <PresetNumberRow key={field.name} {...props} {...field} unit="s" />
      ))}
      <SwitchRow
        label={i18n.t('Double inhale')}
        detail={i18n.t('A short second inhale')}
        value={preset.secondInhale !== undefined}
        onChange={(isOn) =>
          onChange({ secondInhale: isOn ? DEFAULT_SECOND_INHALE_SEC : undefined })
        }
      />
      <SwitchRow
        label={i18n.t('Speed up', {}, { comment: 'A switch: the breaths get faster' })}
        detail={i18n.t('Faster after 10 and 20 breaths')}
        value={preset.accelerates === true}
        onChange={(isOn) => onChange({ accelerates: isOn ? true : undefined })}
      />
    </>
  );
}
