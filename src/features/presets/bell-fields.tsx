import type { ReactElement } from 'react';

import {
  isDriftOff,
  MEDITATE_MINUTES_RANGE,
  type MeditatePreset,
} from '../../domain/presets/preset';
import type { BellChoice } from '../../domain/sound/bell';
import { Section } from '../../ui/layout/section';
import { BellPickerRow } from '../sound/bell-picker-row';
import type { FieldsProps } from './fields-props';

const DEFAULT_INTERVAL_MIN = 5;

export function BellFields({
  preset,
  errors,
  onChange,
  NumberRow,
}: FieldsProps<MeditatePreset>): ReactElement {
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
    <Section title="Bells">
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
      {intervalMin !== undefined && (
        <NumberRow
          label="Interval"
          unit="min"
          range={{ ...MEDITATE_MINUTES_RANGE, max: maxIntervalMin }}
          value={intervalMin}
          error={errors.intervalMin}
          onChange={(minutes) => onChange({ intervalMin: minutes })}
        />
      )}
    </Section>
  );
}
