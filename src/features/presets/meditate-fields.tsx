import type { ReactElement } from 'react';

import {
  FADE_SEC_RANGE,
  MEDITATE_MINUTES_RANGE,
  SETTLE_SEC_RANGE,
  type MeditatePreset,
} from '../../domain/presets/preset';
import { i18n } from '../../i18n/i18n';
import { describeMeditateOptions } from '../../text/presets/describe-options';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedItem } from '../../ui/inputs/segmented-control';
import { BellsRow } from './bells/bells-row';
import { PresetForm } from './preset-form';
import { PresetNumberRow, type FieldsProps } from './preset-number-row';

const DEFAULT_DURATION_MIN = 10;

// The buttons take larger steps than the one second that can be typed.
const SETTLE_PROPS = { unit: 's', range: { ...SETTLE_SEC_RANGE, step: 5 } } as const;
const FADE_PROPS = { unit: 's', range: { ...FADE_SEC_RANGE, step: 30 } } as const;

function getKindOptions(): Option<MeditatePreset['kind']>[] {
  return [
    { value: 'countdown', label: i18n.t('Countdown') },
    { value: 'open', label: i18n.t('Open-ended') },
  ];
}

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
    label: i18n.t('Options'),
    summary: describeMeditateOptions(preset),
    footnote: isCountdown
      ? i18n.t('Drift-off fades all sound away. No bell or alert wakes you at the end.')
      : undefined,
    rows: (
      <>
        <PresetNumberRow
          {...props}
          name="settleSec"
          label={i18n.t('Settle-in', {}, { comment: 'A quiet time before a meditation begins' })}
          {...SETTLE_PROPS}
        />
        {isCountdown && (
          <PresetNumberRow
            {...props}
            name="fadeSec"
            label={i18n.t(
              'Drift-off',
              {},
              { comment: 'A fade-out at the end, for falling asleep' },
            )}
            {...FADE_PROPS}
          />
        )}
      </>
    ),
  };

  return (
    <PresetForm isCompact={isCompact} options={options}>
      <SegmentedItem
        label={i18n.t('Kind of sit', {}, { comment: 'A sit is a meditation session' })}
        options={getKindOptions()}
        value={preset.kind}
        onChange={changeKind}
      />
      {isCountdown && (
        <PresetNumberRow
          {...props}
          preset={{ durationMin }}
          name="durationMin"
          label={i18n.t('Length')}
          unit="min"
          range={MEDITATE_MINUTES_RANGE}
        />
      )}
      <BellsRow {...props} />
    </PresetForm>
  );
}
