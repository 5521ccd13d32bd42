import { endOfDay } from 'date-fns/endOfDay';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApplication } from '../../application/react/application-context';
import { formatDay, formatMinuteOfDay } from '../../domain/history/format-day';
import {
  convertDateToDay,
  convertDayToDate,
  convertMinuteOfDayToDate,
  type DayIndex,
} from '../../domain/history/local-day';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const PICKER_FAILED_MESSAGE = 'The picker could not be opened. Try again.';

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
      value={convertDayToDate(value)}
      valueText={formatDay(value, 'date')}
      maximumDate={endOfDay(convertDayToDate(maxDay))}
      onChange={(date) => onChange(convertDateToDay(date))}
    />
  );
}

/** A row of a `Section` that opens the system's time picker. `value` is the minute of the day. */
export function TimeField({ value, onChange, ...rowProps }: FieldProps<number>): ReactElement {
  const { device } = useApplication().services;
  return (
    <PickerField
      {...rowProps}
      mode="time"
      value={convertMinuteOfDayToDate(value)}
      valueText={formatMinuteOfDay(value, device.uses24HourClock())}
      onChange={(date) => onChange(date.getHours() * 60 + date.getMinutes())}
    />
  );
}

interface PickerFieldProps extends FieldProps<Date> {
  mode: 'date' | 'time';
  valueText: string;
  maximumDate?: Date;
}

function PickerField({ label, error, valueText, ...pickerProps }: PickerFieldProps): ReactElement {
  const { services, errorReporter } = useApplication();
  const theme = useTheme();
  const [hasFailed, setHasFailed] = useState(false);

  function handleError(pickerError: unknown): void {
    errorReporter.reportError('date-picker', pickerError);
    setHasFailed(true);
  }

  function handleChange(date: Date): void {
    setHasFailed(false);
    pickerProps.onChange(date);
  }

  return (
    <Row label={label} error={hasFailed ? PICKER_FAILED_MESSAGE : error}>
      <services.DateTimePicker
        {...pickerProps}
        label={label}
        colorScheme={theme.isDark ? 'dark' : 'light'}
        accentColor={theme.accent}
        uses24HourClock={services.device.uses24HourClock()}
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
