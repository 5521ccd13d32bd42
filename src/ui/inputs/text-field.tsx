import {
  useState,
  type ComponentProps,
  type ComponentPropsWithRef,
  type ReactElement,
} from 'react';
import { StyleSheet, TextInput, View, type TextStyle } from 'react-native';

import { useFieldRef } from '../layout/invalid-fields';
import { useAnnouncement } from '../layout/use-announcement';
import { MAX_FONT_SCALE, Text } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SIZES, SPACING, TYPOGRAPHY } from '../theme/tokens';

interface TextFieldProps extends InputProps {
  /** Shown under the field while it has no error. */
  hint?: string;
}

export function TextField({ hint, ...inputProps }: TextFieldProps): ReactElement {
  const { label, error } = inputProps;
  const fieldRef = useFieldRef(label, error);
  return (
    <View ref={fieldRef} style={styles.field}>
      <Text variant="caption" aria-hidden style={[styles.inset, styles.label]}>
        {label}
      </Text>
      <Input {...inputProps} />
      <FieldError message={error} style={styles.inset} />
      {error === undefined && hint !== undefined && (
        <Text variant="caption" style={styles.inset}>
          {hint}
        </Text>
      )}
    </View>
  );
}

interface InputProps extends Omit<ComponentPropsWithRef<typeof TextInput>, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
}

/** The text box of a field. `label` and `error` are spoken here, and drawn by the field. */
export function Input({ label, error, style, ...inputProps }: InputProps): ReactElement {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? theme.accent : theme.outline;
  const borderColor = error === undefined ? validBorderColor : theme.danger;
  return (
    <TextInput
      aria-label={label}
      accessibilityHint={error}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      cursorColor={theme.accent}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: theme.text, backgroundColor: theme.surface, borderColor },
        style,
      ]}
      {...inputProps}
    />
  );
}

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  return <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...props} />;
}

interface FieldErrorProps {
  message: string | undefined;
  style?: TextStyle;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" tone="danger" accessibilityRole="alert" style={style}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  // Lines up with the typed text, and with the title and footnote of a `Section`.
  inset: { paddingHorizontal: SPACING.lg },
  label: { fontWeight: '600' },
  input: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.field,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 96, maxHeight: 160, paddingTop: SPACING.md, textAlignVertical: 'top' },
});
