import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Row } from '../layout/row';
import { Section } from '../layout/section';
import { Icon } from '../theme/icon';
import { PressGuardView } from './press-guard';
import { Touchable } from './touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown only in an `OptionList`. */
  detail?: string;
}

/** The props of each control that selects one of several options. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => unknown;
}

interface RadioOptionsProps<Value> extends Omit<ChoiceProps<Value>, 'label'> {
  optionStyle?: StyleProp<ViewStyle>;
  renderOption: (option: Option<Value>, isSelected: boolean) => ReactNode;
}

/** One radio button per option. The caller supplies the group around them. */
export function RadioOptions<Value>({
  options,
  value,
  onChange,
  optionStyle,
  renderOption,
}: RadioOptionsProps<Value>): ReactElement[] {
  return options.map((option) => (
    <Touchable
      key={String(option.value)}
      label={option.label}
      accessibilityRole="radio"
      accessibilityHint={option.detail}
      aria-checked={option.value === value}
      onPress={() => onChange(option.value)}
      style={optionStyle}
    >
      {renderOption(option, option.value === value)}
    </Touchable>
  ));
}

export function OptionList<Value>({ label, ...choiceProps }: ChoiceProps<Value>): ReactElement {
  return (
    <PressGuardView accessibilityRole="radiogroup" aria-label={label}>
      <Section>
        <RadioOptions
          {...choiceProps}
          renderOption={(option, isSelected) => (
            <Row label={option.label} detail={option.detail} tone={isSelected ? 'accent' : 'text'}>
              {isSelected && <Icon name="check" tone="accent" />}
            </Row>
          )}
        />
      </Section>
    </PressGuardView>
  );
}
