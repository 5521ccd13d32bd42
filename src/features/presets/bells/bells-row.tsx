import type { ReactElement } from 'react';

import { useValue } from '../../../application/react/hooks';
import {
  isDriftOff,
  MEDITATE_MINUTES_RANGE,
  type MeditatePreset,
} from '../../../domain/presets/preset';
import { formatNumber } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { describeBells } from '../../../text/presets/describe-bells';
import { describeFieldError } from '../../../text/validation/field-errors';
import { SegmentedRow } from '../../../ui/inputs/segmented-control';
import { SheetRow } from '../../../ui/inputs/sheet-row';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { RowNote } from '../../../ui/layout/row';
import { Section } from '../../../ui/layout/section';
import { BellPickerRow } from '../../sound/picker-rows';
import type { FieldsProps } from '../preset-number-row';
import { IntervalBellsSection } from './interval-bells-section';

/** A row that summarizes a meditation's bells, and opens them in a sheet. */
export function BellsRow(props: FieldsProps<MeditatePreset>): ReactElement {
  const { preset, errors, onChange } = props;
  const areHapticsOn = useValue('settings').haptics > 0;
  const strikeOptions = [1, 2, 3].map((value) => ({ value, label: formatNumber(value) }));
  const invalidPath = Object.keys(errors).find(
    (path) => path === 'intervalMin' || path.startsWith('timedBells'),
  );

  // A default is stored as undefined, so that undoing a change restores the stored preset.
  return (
    <SheetRow
      label={i18n.t('Bells')}
      summary={describeBells(preset)}
      error={invalidPath && describeFieldError(errors[invalidPath], MEDITATE_MINUTES_RANGE)}
    >
      <Section>
        <BellPickerRow
          label={i18n.t('Start bell', {}, { comment: 'The bell that begins a meditation' })}
          value={preset.startBell}
          onChange={(startBell) => onChange({ startBell })}
        />
        {preset.startBell !== 'none' && (
          <SegmentedRow
            label={i18n.t('Start strikes', {}, { comment: 'How many times the start bell rings' })}
            options={strikeOptions}
            value={preset.startStrikeCount ?? 1}
            onChange={(count) => onChange({ startStrikeCount: count === 1 ? undefined : count })}
          />
        )}
        <BellPickerRow
          label={i18n.t('End bell', {}, { comment: 'The bell that ends a meditation' })}
          detail={isDriftOff(preset) ? i18n.t('Silent with drift-off') : undefined}
          value={preset.endBell}
          onChange={(endBell) => onChange({ endBell })}
        />
        {preset.endBell !== 'none' && !isDriftOff(preset) && (
          <SegmentedRow
            label={i18n.t('End strikes', {}, { comment: 'How many times the end bell rings' })}
            options={strikeOptions}
            value={preset.endStrikeCount ?? 1}
            onChange={(count) => onChange({ endStrikeCount: count === 1 ? undefined : count })}
          />
        )}
      </Section>
      <IntervalBellsSection {...props} />
      <Section>
        <SwitchRow
          label={i18n.t('Vibrate with bells')}
          detail={i18n.t('Keeps the screen on and dim')}
          value={preset.vibratesWithBells === true}
          onChange={(isOn) => onChange({ vibratesWithBells: isOn || undefined })}
        />
        {preset.vibratesWithBells && (
          <RowNote
            message={
              areHapticsOn
                ? i18n.t('For a quiet room, turn the volume down. A locked phone does not vibrate.')
                : i18n.t('Haptics are off. Turn them on in Settings to feel the bells.')
            }
          />
        )}
      </Section>
    </SheetRow>
  );
}
