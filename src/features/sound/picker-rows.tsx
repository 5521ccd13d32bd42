import type { ReactElement } from 'react';

import { useApplication, useRecords } from '../../application/react/hooks';
import { ringBell } from '../../application/sound/sound-actions';
import { bellChoiceSchema, BELLS, type BellChoice } from '../../domain/sound/bell';
import { AMBIENCE_MIXES } from '../../domain/sound/built-in-mixes';
import { i18n } from '../../i18n/i18n';
import { getBellLabel, getMixName, sortMixes } from '../../text/sound/sound-names';
import type { ChoiceProps, Option } from '../../ui/inputs/option-list';
import { PickerRow } from '../../ui/inputs/picker-row';
import type { RowProps } from '../../ui/layout/row';
import { useAsyncAction } from '../feedback/use-async-action';
import { describeMix } from './stem-options';

interface BellPreview {
  /** `bellVolume` defaults to the setting. */
  previewBell: (bell: BellChoice, bellVolume?: number) => void;
  errorMessage: string | undefined;
}

export function useBellPreview(): BellPreview {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction(
    'sound',
    i18n.t('The bell could not be played.'),
    i18n.t('If you are on a call, try again after it.'),
  );
  return {
    previewBell: (bell, bellVolume) =>
      void runAction(() => ringBell(application, { bell }, bellVolume)),
    errorMessage,
  };
}

interface BellPickerRowProps
  extends Omit<ChoiceProps<BellChoice>, 'options'>, Pick<RowProps, 'detail'> {
  /** Leaves out the choice `none`. */
  isRequired?: boolean;
}

/** Rings each bell as it is selected. */
export function BellPickerRow({
  onChange,
  isRequired = false,
  ...rowProps
}: BellPickerRowProps): ReactElement {
  const { previewBell, errorMessage } = useBellPreview();

  function selectBell(bell: BellChoice): void {
    previewBell(bell);
    onChange(bell);
  }

  const bellChoices = isRequired ? BELLS : bellChoiceSchema.options;
  return (
    <PickerRow
      {...rowProps}
      options={bellChoices.map((value) => ({ value, label: getBellLabel(value) }))}
      error={errorMessage}
      onChange={selectBell}
      shouldStayOpen
    />
  );
}

interface MixPickerRowProps extends Omit<ChoiceProps<string | undefined>, 'options'> {
  /** They precede the mixes. The id of a deleted mix is shown as the one whose value is undefined. */
  extraOptions: Option<string | undefined>[];
}

export function MixPickerRow({
  extraOptions,
  value,
  ...rowProps
}: MixPickerRowProps): ReactElement {
  const mixes = sortMixes(useRecords('mixes'));
  const options = [
    ...extraOptions,
    ...mixes.map((mix) => ({ value: mix.id, label: getMixName(mix), detail: describeMix(mix) })),
    ...AMBIENCE_MIXES.map((mix) => ({ value: mix.id, label: getMixName(mix) })),
  ];
  const selectedOption = options.find((option) => option.value === value);
  return <PickerRow {...rowProps} options={options} value={selectedOption?.value} />;
}
