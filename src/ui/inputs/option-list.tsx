import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../layout/row';
import { Section } from '../layout/section';
import { Icon } from '../theme/icon';
import type { ChoiceProps } from './option';
import { RadioOptions } from './radio-options';

export function OptionList<Value>({ label, ...choiceProps }: ChoiceProps<Value>): ReactElement {
  return (
    <View accessibilityRole="radiogroup" aria-label={label}>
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
    </View>
  );
}
