import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';
import { useLocale } from '../../application/react/system';
import { DAY_START_HOUR_RANGE, type Settings } from '../../domain/settings/settings';
import { i18n } from '../../i18n/i18n';
import { formatMinuteOfDay } from '../../text/time/format-day';
import { PickerRow } from '../../ui/inputs/picker-row';
import { SwitchRow } from '../../ui/inputs/switch-row';
import { Section } from '../../ui/layout/section';
import { DailyGoalsRow } from './daily-goal';

interface HistorySettingsProps {
  onChange: (changes: Partial<Settings>) => unknown;
}

export function HistorySettings({ onChange }: HistorySettingsProps): ReactElement {
  const settings = useValue('settings');
  const { uses24HourClock } = useLocale();
  const hourOptions = Array.from({ length: DAY_START_HOUR_RANGE.max + 1 }, (_, hour) => ({
    value: hour,
    label: hour === 0 ? i18n.t('Midnight') : formatMinuteOfDay(hour * 60, uses24HourClock),
  }));

  return (
    <Section
      title={i18n.t('History')}
      footnote={i18n.t('A session before this hour counts toward the day before.')}
    >
      <DailyGoalsRow />
      <SwitchRow
        label={i18n.t('Show streak')}
        value={!settings.streakHidden}
        onChange={(isShown) => onChange({ streakHidden: !isShown })}
      />
      <PickerRow
        label={i18n.t('Day starts at')}
        options={hourOptions}
        value={settings.dayStartHour}
        onChange={(dayStartHour) => onChange({ dayStartHour })}
      />
    </Section>
  );
}
