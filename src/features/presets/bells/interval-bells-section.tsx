import type { ReactElement } from 'react';

import { MEDITATE_MINUTES_RANGE, type MeditatePreset } from '../../../domain/presets/preset';
import {
  DEFAULT_INTERVAL_MIN,
  getIntervalBell,
  getIntervalKind,
  getMeditationLengthMin,
  type IntervalKind,
} from '../../../domain/sound/meditation-bells';
import { i18n } from '../../../i18n/i18n';
import type { Option } from '../../../ui/inputs/option-list';
import { SegmentedItem } from '../../../ui/inputs/segmented-control';
import { RowNote } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { BellPickerRow } from '../../sound/picker-rows';
import { PresetNumberRow, type FieldsProps } from '../preset-number-row';
import { TimedBellRows } from './timed-bell-rows';

function getKindOptions(): Option<IntervalKind>[] {
  return [
    { value: 'off', label: i18n.t('Off') },
    {
      value: 'periodic',
      label: i18n.t('Regular', {}, { comment: 'Interval bells: every N minutes. Keep it short' }),
    },
    {
      value: 'timed',
      label: i18n.t('Set times', {}, { comment: 'Interval bells: at chosen times. Keep it short' }),
    },
  ];
}

export function IntervalBellsSection(props: FieldsProps<MeditatePreset>): ReactElement {
  const { preset, errors, onChange } = props;
  const kind = getIntervalKind(preset);
  const lengthMin = errors.durationMin ? Infinity : getMeditationLengthMin(preset);
  const range = { ...MEDITATE_MINUTES_RANGE, max: Math.min(lengthMin, MEDITATE_MINUTES_RANGE.max) };

  // Each kind hides the other's fields, and an invalid value in a hidden field would block saving.
  function changeKind(nextKind: IntervalKind): unknown {
    const keptIntervalMin = errors.intervalMin ? undefined : preset.intervalMin;
    const intervalsMin = {
      off: undefined,
      periodic: keptIntervalMin ?? Math.min(DEFAULT_INTERVAL_MIN, range.max),
      timed: keptIntervalMin,
    };
    return onChange({
      intervalMin: intervalsMin[nextKind],
      intervalBell: getIntervalBell(preset),
      usesTimedBells: nextKind === 'timed' || undefined,
      timedBells: preset.timedBells?.filter((_, index) => !errors[`timedBells.${index}.offsetMin`]),
    });
  }

  return (
    <Section title={i18n.t('Interval bells')}>
      <SegmentedItem
        label={i18n.t('Interval bells')}
        options={getKindOptions()}
        value={kind}
        onChange={changeKind}
      />
      {kind === 'periodic' && (
        <>
          <PresetNumberRow
            {...props}
            name="intervalMin"
            label={i18n.t('Interval')}
            unit="min"
            range={range}
          />
          {preset.intervalMin === lengthMin && (
            <RowNote message={i18n.t('As long as the sit, so this bell will not ring.')} />
          )}
          <BellPickerRow
            label={i18n.t('Interval bell')}
            value={preset.intervalBell}
            onChange={(intervalBell) => onChange({ intervalBell })}
            isRequired
          />
        </>
      )}
      {kind === 'timed' && <TimedBellRows {...props} range={range} />}
    </Section>
  );
}
