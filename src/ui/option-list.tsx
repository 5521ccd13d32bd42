import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import type { ChoiceProps } from './option';
import { Row } from './row';
import { Section } from './section';
import { Touchable } from './touchable';

export function OptionList<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View accessibilityRole="radiogroup" aria-label={label}>
      <Section>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              label={option.label}
              accessibilityRole="radio"
              accessibilityHint={option.detail}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
            >
              <Row
                label={option.label}
                detail={option.detail}
                tone={isSelected ? 'accent' : 'text'}
              >
                {isSelected && <Icon name="check" tone="accent" />}
              </Row>
            </Touchable>
          );
        })}
      </Section>
    </View>
  );
}
