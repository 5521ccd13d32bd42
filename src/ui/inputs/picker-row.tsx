import { useState, type ReactElement } from 'react';

import { i18n } from '../../i18n/i18n';
import { LinkRow, type RowProps } from '../layout/row';
import { Sheet } from '../overlays/sheet';
import { Button } from './button';
import { OptionList, type ChoiceProps } from './option-list';

interface PickerRowProps<Value> extends RowProps, ChoiceProps<Value> {
  /** Keeps the sheet open until Done, so that the user can try several options. */
  shouldStayOpen?: boolean;
}

export function PickerRow<Value>({
  options,
  value,
  onChange,
  shouldStayOpen = false,
  ...rowProps
}: PickerRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function selectValue(nextValue: Value): void {
    if (!shouldStayOpen) closeSheet();
    onChange(nextValue);
  }

  return (
    <>
      <LinkRow
        {...rowProps}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={rowProps.label}
        onClose={closeSheet}
        footer={shouldStayOpen && <Button label={i18n.t('Done')} onPress={closeSheet} />}
      >
        <OptionList label={rowProps.label} options={options} value={value} onChange={selectValue} />
      </Sheet>
    </>
  );
}
