import type { ReactElement } from 'react';

import { describeMeditateOptions } from '../../domain/presets/describe-options';
import {
  FADE_SEC_RANGE,
  isDriftOff,
  MEDITATE_MINUTES_RANGE,
  SETTLE_SEC_RANGE,
  type MeditatePreset,
} from '../../domain/presets/preset';
import type { BellChoice } from '../../domain/sound/bell';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedItem } from '../../ui/inputs/segmented-control';
import { BellPickerRow } from '../sound/picker-rows';
import { PresetForm } from './preset-form';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

const DEFAULT_DURATION_MIN = 10;

// The buttons take larger steps than the one second that can be typed.
const SETTLE_PROPS = { unit: 's', range: { ...SETTLE_SEC_RANGE, step: 5 } } as const;
const FADE_PROPS = { unit: 's', range: { ...FADE_SEC_RANGE, step: 30 } } as const;

const DRIFT_OFF_FOOTNOTE = 'Drift-off fades all sound away. No bell or alert wakes you at the end.';

const KIND_OPTIONS: Option<MeditatePreset['kind']>[] = [
  { value: 'countdown', label: 'Countdown' },
  { value: 'open', label: 'Open-ended' },
];

export function MeditateFields(props: FieldsProps<MeditatePreset>): ReactElement {
  const { preset, errors, isCompact, onChange } = props;
  const { durationMin = DEFAULT_DURATION_MIN } = preset;
  const isCountdown = preset.kind === 'countdown';

  // The kind `open` hides two fields, and an invalid value in a hidden field would block saving.
  function changeKind(kind: MeditatePreset['kind']): unknown {
    return onChange({
      kind,
      durationMin: errors.durationMin ? DEFAULT_DURATION_MIN : durationMin,
      fadeSec: errors.fadeSec ? 0 : preset.fadeSec,
    });
  }

  const options = {
    label: 'Options',
    summary: describeMeditateOptions(preset),
    footnote: isCountdown ? DRIFT_OFF_FOOTNOTE : undefined,
    rows: (
      <>
        <PresetNumberRow {...props} name="settleSec" label="Settle-in" {...SETTLE_PROPS} />
        {isCountdown && (
          <PresetNumberRow {...props} name="fadeSec" label="Drift-off" {...FADE_PROPS} />
        )}
      </>
    ),
  };

  return (
    <PresetForm isCompact={isCompact} options={options}>
      <SegmentedItem
        label="Kind of sit"
        options={KIND_OPTIONS}
        value={preset.kind}
        onChange={changeKind}
      />
      {isCountdown && (
        <PresetNumberRow
          {...props}
          preset={{ durationMin }}
          name="durationMin"
          label="Length"
          unit="min"
          range={MEDITATE_MINUTES_RANGE}
        />
      )}
      <BellFields {...props} />
    </PresetForm>
  );
}

const DEFAULT_INTERVAL_MIN = 5;

function BellFields(props: FieldsProps<MeditatePreset>): ReactElement {
  const { preset, errors, onChange } = props;
  const { kind, intervalMin, durationMin = MEDITATE_MINUTES_RANGE.max } = preset;
  const hasValidLength = kind === 'countdown' && errors.durationMin === undefined;
  const maxIntervalMin = hasValidLength ? durationMin : MEDITATE_MINUTES_RANGE.max;

  function changeIntervalBell(intervalBell: BellChoice): unknown {
    if (intervalBell === 'none') return onChange({ intervalMin: undefined });
    return onChange({
      intervalBell,
      intervalMin: intervalMin ?? Math.min(DEFAULT_INTERVAL_MIN, maxIntervalMin),
    });
  }

  return (
    <>
      <BellPickerRow
        label="Start bell"
        value={preset.startBell}
        onChange={(startBell) => onChange({ startBell })}
      />
      <BellPickerRow
        label="End bell"
        detail={isDriftOff(preset) ? 'Silent with drift-off' : undefined}
        value={preset.endBell}
        onChange={(endBell) => onChange({ endBell })}
      />
      <BellPickerRow
        label="Interval bell"
        value={intervalMin === undefined ? 'none' : preset.intervalBell}
        onChange={changeIntervalBell}
      />
      <PresetNumberRow
        {...props}
        name="intervalMin"
        label="Interval"
        unit="min"
        range={{ ...MEDITATE_MINUTES_RANGE, max: maxIntervalMin }}
      />
    </>
  );
}
