import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApplication } from '../../application/react/hooks';
import { DateTimePicker, useLocale } from '../../application/react/system';
import { getMinuteOfDay, type DayIndex } from '../../domain/history/local-day';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time/units';
import type { LocalMs } from '../../domain/time/utc-offset';
import { i18n } from '../../i18n/i18n';
import { formatDay, formatMinuteOfDay } from '../../text/time/format-day';
import { Touchable } from '../../ui/inputs/touchable';
import { Row } from '../../ui/layout/row';
import { Text } from '../../ui/theme/text';
import { useTheme } from '../../ui/theme/theme';
import { SIZES, SPACING } from '../../ui/theme/tokens';

// A picker needs both a date and a time. No clock change falls on these.
const DATE_PICKER_TIME_MS = 12 * HOUR_MS;
const TIME_PICKER_DATE_MS = Date.UTC(2026, 0, 15);

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface DateFieldProps extends FieldProps<DayIndex> {
  maxDay: DayIndex;
}

/** A row of a `Section` that opens the system's date picker. */
export function DateField({ value, onChange, maxDay, ...rowProps }: DateFieldProps): ReactElement {
  return (
    <PickerField
      {...rowProps}
      mode="date"
      value={value * DAY_MS + DATE_PICKER_TIME_MS}
      valueText={formatDay(value, 'date')}
      maxLocalMs={(maxDay + 1) * DAY_MS - 1}
      onChange={(localMs) => onChange(Math.floor(localMs / DAY_MS))}
    />
  );
}

/** A row of a `Section` that opens the system's time picker. `value` is the minute of the day. */
export function TimeField({ value, onChange, ...rowProps }: FieldProps<number>): ReactElement {
  const { uses24HourClock } = useLocale();
  return (
    <PickerField
      {...rowProps}
      mode="time"
      value={TIME_PICKER_DATE_MS + value * MINUTE_MS}
      valueText={formatMinuteOfDay(value, uses24HourClock)}
      onChange={(localMs) => onChange(getMinuteOfDay(localMs, 0))}
    />
  );
}

interface PickerFieldProps extends FieldProps<LocalMs> {
  mode: 'date' | 'time';
  valueText: string;
  maxLocalMs?: LocalMs;
}

function PickerField({
  label,
  error,
  value,
  valueText,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { errorReporter } = useApplication();
  const theme = useTheme();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(pickerError: unknown): void {
    errorReporter.reportError('date-picker', pickerError);
    setHasFailed(true);
  }

  function handleChange(localMs: LocalMs): void {
    setHasFailed(false);
    pickerProps.onChange(localMs);
  }

  return (
    <Row
      label={label}
      error={hasFailed ? i18n.t('The picker could not be opened. Try again.') : error}
    >
      <DateTimePicker
        {...pickerProps}
        label={label}
        valueLocalMs={value}
        colorScheme={theme.isDark ? 'dark' : 'light'}
        accentColor={theme.accent}
        onChange={handleChange}
        onError={handleError}
        renderButton={(openDialog) => (
          <Touchable
            label={label}
            aria-valuetext={valueText}
            onPress={openDialog}
            style={styles.button}
          >
            <Text tone="accent">{valueText}</Text>
          </Touchable>
        )}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: SIZES.touchTarget, paddingLeft: SPACING.xl },
});
