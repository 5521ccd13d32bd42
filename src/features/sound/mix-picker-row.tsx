import type { ReactElement } from 'react';

import { useRecords } from '../../application/react/storage-hooks';
import { sortMixes } from '../../domain/sound/mix-list';
import type { ChoiceProps } from '../../ui/inputs/option';
import { PickerRow } from '../../ui/inputs/picker-row';
import { describeMix } from './stem-options';

interface MixPickerRowProps extends Omit<ChoiceProps<string | undefined>, 'options'> {
  /** Names the choice of no mix. The id of a deleted mix is shown as that choice. */
  emptyLabel: string;
}

export function MixPickerRow({ emptyLabel, value, ...rowProps }: MixPickerRowProps): ReactElement {
  const mixes = sortMixes(useRecords('mixes'));
  const options = [
    { value: undefined, label: emptyLabel },
    ...mixes.map((mix) => ({ value: mix.id, label: mix.name, detail: describeMix(mix) })),
  ];
  return (
    <PickerRow {...rowProps} options={options} value={mixes.find(({ id }) => id === value)?.id} />
  );
}
