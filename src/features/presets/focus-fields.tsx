import type { ReactElement } from 'react';

import { DEFAULT_PRESETS } from '../../domain/presets/built-in-presets';
import {
  FOCUS_CYCLES_RANGE,
  FOCUS_MINUTES_RANGE,
  type FocusPreset,
} from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';
import { describeFocusOptions } from '../../text/presets/describe-options';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { PresetForm } from './preset-form';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

const DEFAULT_LONG_BREAK_RATIO = 3;
const MINUTES_PROPS = { unit: 'min', range: FOCUS_MINUTES_RANGE } as const;

export function FocusFields(props: FieldsProps<FocusPreset>): ReactElement {
  const { preset, isCompact } = props;
  const options = {
    label: i18n.t('Options'),
    summary: describeFocusOptions(preset),
    rows: (
      <>
        {!preset.isOpenEnded && <RoundOptionRows {...props} />}
        <OpenEndedRow {...props} />
      </>
    ),
  };
  return (
    <PresetForm isCompact={isCompact} options={options}>
      {!preset.isOpenEnded && (
        <>
          <PresetNumberRow
            {...props}
            name="workMin"
            label={i18n.t('Work', {}, { comment: 'The working time of one focus round' })}
            {...MINUTES_PROPS}
          />
          <PresetNumberRow {...props} name="breakMin" label={i18n.t('Break')} {...MINUTES_PROPS} />
          <PresetNumberRow
            {...props}
            name="cycles"
            label={i18n.t('Rounds')}
            range={FOCUS_CYCLES_RANGE}
          />
        </>
      )}
    </PresetForm>
  );
}

function RoundOptionRows(props: FieldsProps<FocusPreset>): ReactElement {
  const { preset, onChange } = props;
  const defaultLongBreakMin = Math.min(
    DEFAULT_LONG_BREAK_RATIO * preset.breakMin,
    FOCUS_MINUTES_RANGE.max,
  );
  return (
    <>
      <SwitchRow
        label={i18n.t('Longer fourth break')}
        value={preset.longBreakMin !== undefined}
        onChange={(isOn) => onChange({ longBreakMin: isOn ? defaultLongBreakMin : undefined })}
      />
      <PresetNumberRow
        {...props}
        name="longBreakMin"
        label={i18n.t('Long break')}
        {...MINUTES_PROPS}
      />
      <SwitchRow
        label={i18n.t('Wait between phases')}
        detail={i18n.t('You start each break and round')}
        value={preset.waitsBetweenPhases === true}
        onChange={(isOn) => onChange({ waitsBetweenPhases: isOn || undefined })}
      />
    </>
  );
}

function OpenEndedRow({ preset, errors, onChange }: FieldsProps<FocusPreset>): ReactElement {
  // The switch hides the numbers, and an invalid value in a hidden field would block saving.
  const getValidSource = (fieldName: keyof FocusPreset): FocusPreset =>
    errors[fieldName] ? DEFAULT_PRESETS.focus : preset;

  function changeOpenEnded(isOn: boolean): unknown {
    return onChange({
      isOpenEnded: isOn || undefined,
      workMin: getValidSource('workMin').workMin,
      breakMin: getValidSource('breakMin').breakMin,
      longBreakMin: getValidSource('longBreakMin').longBreakMin,
      cycles: getValidSource('cycles').cycles,
    });
  }

  return (
    <SwitchRow
      label={i18n.t('Open-ended')}
      detail={i18n.t('Counts up until you end it')}
      value={preset.isOpenEnded === true}
      onChange={changeOpenEnded}
    />
  );
}
