import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { requestNotificationAccess } from '../../application/notifications/notification-access';
import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { updateSettings } from '../../application/settings/update-settings';
import { DAYS_PER_WEEK } from '../../domain/history/local-day';
import {
  getDefaultReminder,
  toggleWeekday,
  type Reminder,
} from '../../domain/notifications/reminder';
import { MODES, type Mode } from '../../domain/session/session';
import type { Settings } from '../../domain/settings/settings';
import { DAY_MS } from '../../domain/time/units';
import { createDateFormatter } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { getModeLabel } from '../../text/session/session-labels';
import { formatMinuteOfDay } from '../../text/time/format-day';
import { usePendingValue } from '../../ui/inputs/adjustable-value';
import { SheetRow } from '../../ui/inputs/sheet-row';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Touchable } from '../../ui/inputs/touchable';
import { ScreenErrorContext } from '../../ui/layout/screen';
import { Divider, Section } from '../../ui/layout/section';
import { MAX_FIXED_FONT_SCALE, Text } from '../../ui/theme/text';
import { AccentProvider, useTheme } from '../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { TimeField } from '../history/date-field';
import { NotificationsRow } from './notification-status';

const WEEKDAY_CIRCLE_SIZE = 36;
const SUNDAY_MS = Date.UTC(1970, 0, 4);

const formatWeekdayName = createDateFormatter({ weekday: 'long' });
const formatWeekdayInitial = createDateFormatter({ weekday: 'narrow' });

export function RemindersRow(): ReactElement {
  const application = useApplication();
  const { uses24HourClock } = useLocale();
  const isFocused = useIsFocused();
  const status = useObservable(application.notificationStatus);
  const { runAction, isBusy, errorMessage } = useAsyncAction('notifications');
  const [reminders, changeReminders] = usePendingValue(
    useValue('settings').reminders,
    saveReminders,
  );
  const getReminder = (mode: Mode): Reminder => reminders?.[mode] ?? getDefaultReminder(mode);
  const activeModes = MODES.filter((mode) => getReminder(mode).isOn);
  const isBlocked =
    activeModes.length > 0 && (status === 'denied' || (status === 'unrequested' && !isBusy));
  const times = activeModes.map(
    (mode) =>
      `${getModeLabel(mode)} ${formatMinuteOfDay(getReminder(mode).minuteOfDay, uses24HourClock)}`,
  );

  function saveReminders(nextReminders: Settings['reminders']): Promise<boolean> {
    return runAction(async () => {
      await updateSettings(application, { reminders: nextReminders });
      await requestNotificationAccess(application);
    });
  }

  return (
    <ScreenErrorContext value={errorMessage}>
      <SheetRow
        // A tapped reminder selects another tab. The new key closes the sheet, which would cover it.
        key={String(isFocused)}
        label={i18n.t('Reminders')}
        summary={
          isBlocked
            ? i18n.t('Turn on notifications to get them')
            : times.join(' · ') || i18n.t('Off')
        }
      >
        {isBlocked && (
          <Section>
            <NotificationsRow
              detail={i18n.t(
                'Turn them on to get your reminders',
                {},
                { comment: '“Them” is notifications' },
              )}
            />
          </Section>
        )}
        {MODES.map((mode) => (
          <AccentProvider key={mode} name={mode}>
            <ReminderSection
              mode={mode}
              reminder={getReminder(mode)}
              onChange={(reminder) => changeReminders({ ...reminders, [mode]: reminder })}
            />
          </AccentProvider>
        ))}
        <Text variant="caption" style={styles.footnote}>
          {i18n.t(
            'A reminder does not come once you have practiced that day, or during a session. If the app stays closed for 12 days or more, reminders can pause until you open it. The last one says so.',
          )}
        </Text>
      </SheetRow>
    </ScreenErrorContext>
  );
}

interface ReminderProps {
  reminder: Reminder;
  onChange: (reminder: Reminder) => void;
}

function ReminderSection({
  mode,
  reminder,
  onChange,
}: ReminderProps & { mode: Mode }): ReactElement {
  return (
    <Section>
      <SwitchRow
        label={getModeLabel(mode)}
        icon={mode}
        value={reminder.isOn}
        onChange={(isOn) => onChange({ ...reminder, isOn })}
      />
      {reminder.isOn && (
        <>
          <TimeField
            label={i18n.t('Time')}
            value={reminder.minuteOfDay}
            onChange={(minuteOfDay) => onChange({ ...reminder, minuteOfDay })}
          />
          <Divider />
          <WeekdayToggles reminder={reminder} onChange={onChange} />
        </>
      )}
    </Section>
  );
}

function WeekdayToggles({ reminder, onChange }: ReminderProps): ReactElement {
  const theme = useTheme();
  const { firstWeekday } = useLocale();
  const weekdays = Array.from(
    { length: DAYS_PER_WEEK },
    (_, index) => (firstWeekday + index) % DAYS_PER_WEEK,
  );
  return (
    <View style={styles.weekdays}>
      {weekdays.map((weekday) => {
        const dateMs = SUNDAY_MS + weekday * DAY_MS;
        const isChecked = reminder.weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            label={formatWeekdayName(dateMs)}
            accessibilityRole="checkbox"
            aria-checked={isChecked}
            onPress={() => onChange(toggleWeekday(reminder, weekday))}
            style={styles.weekday}
          >
            <View style={[styles.circle, isChecked && { backgroundColor: theme.accent }]}>
              <Text
                variant="caption"
                tone={isChecked ? 'onAccent' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
              >
                {formatWeekdayInitial(dateMs)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg },
  weekdays: { flexDirection: 'row', paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: SIZES.touchTarget,
  },
  circle: {
    width: WEEKDAY_CIRCLE_SIZE,
    height: WEEKDAY_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    overflow: 'hidden',
  },
});
