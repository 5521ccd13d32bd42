import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../theme/text';
import { SPACING } from '../theme/tokens';
import { FieldError } from './field-error';
import { Input, type InputProps } from './input';

interface TextFieldProps extends InputProps {
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField({ hint, ...inputProps }: TextFieldProps): ReactElement {
  const { label, error } = inputProps;
  return (
    <View style={styles.field}>
      <Text variant="caption" aria-hidden style={[styles.inset, styles.label]}>
        {label}
      </Text>
      <Input {...inputProps} />
      {error !== undefined && (
        <View style={styles.inset}>
          <FieldError message={error} />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // Lines up with the typed text, and with the title and footnote of a `Section`.
  inset: { paddingHorizontal: SPACING.lg },
  label: { fontWeight: '600' },
});
