import type { ReactElement } from 'react';

import { BELL_LABELS, bellChoiceSchema, type BellChoice } from '../../domain/sound/bell';
import type { ChoiceProps } from '../../ui/inputs/option';
import { PickerRow } from '../../ui/inputs/picker-row';
import type { RowProps } from '../../ui/layout/row';
import { useBellPreview } from './use-bell-preview';

const BELL_OPTIONS = bellChoiceSchema.options.map((value) => ({
  value,
  label: BELL_LABELS[value],
}));

type BellPickerRowProps = Omit<ChoiceProps<BellChoice>, 'options'> & Pick<RowProps, 'detail'>;

/** Rings each bell as it is selected. */
export function BellPickerRow({ onChange, ...rowProps }: BellPickerRowProps): ReactElement {
  const { previewBell, errorMessage } = useBellPreview();

  function selectBell(bell: BellChoice): void {
    previewBell(bell);
    onChange(bell);
  }

  return (
    <PickerRow
      {...rowProps}
      options={BELL_OPTIONS}
      error={errorMessage}
      onChange={selectBell}
      staysOpen
    />
  );
}
