import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useValue } from '../../../application/react/hooks';
import { useLocale } from '../../../application/react/system';
import type { FilteredHistory } from '../../../domain/history/filtered-history';
import type { HistoryFilter } from '../../../domain/history/labels';
import type { DayIndex } from '../../../domain/history/local-day';
import { getPeriod, isDayInRange, type PeriodUnit } from '../../../domain/history/period';
import {
  buildPeriodReport,
  getChartGoal,
  type PeriodReport,
} from '../../../domain/history/period-report';
import { selectDayRange } from '../../../domain/history/session-list';
import { i18n } from '../../../i18n/i18n';
import { formatPeriod } from '../../../text/history/format-period';
import { formatTotalDuration } from '../../../text/time/format-duration';
import { IconButton } from '../../../ui/inputs/icon-button';
import { RadioOptions, type Option } from '../../../ui/inputs/option-list';
import { PressGuardView } from '../../../ui/inputs/press-guard';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { SIZES, SPACING } from '../../../ui/theme/tokens';
import { ShortSessionList } from '../session-list';
import { BarChart } from './bar-chart';
import { LabelTotals, ModeTotals } from './period-breakdown';

function getUnitOptions(): Option<PeriodUnit>[] {
  return [
    { value: 'week', label: i18n.t('Week') },
    { value: 'month', label: i18n.t('Month') },
    { value: 'year', label: i18n.t('Year') },
  ];
}

export interface PeriodSelection {
  unit: PeriodUnit;
  /** A day of the period. Without it, the period follows today. */
  periodDay?: DayIndex;
  /** A day of the selected bar. */
  barDay?: DayIndex;
}

interface PeriodSectionProps {
  history: FilteredHistory;
  filter: HistoryFilter;
  today: DayIndex;
  selection: PeriodSelection;
  onSelect: (selection: PeriodSelection) => void;
  onDelete: (sessionId: string) => Promise<boolean>;
}

/** A week, a month or a year: its total, its chart, its time per label and its sessions. */
export function PeriodSection({
  history,
  filter,
  today,
  selection,
  onSelect,
  onDelete,
}: PeriodSectionProps): ReactElement {
  const { firstWeekday } = useLocale();
  const { dailyGoalMin } = useValue('settings');
  const { unit, periodDay = today, barDay } = selection;
  const report = useMemo(
    () =>
      buildPeriodReport(
        history.datedSessions,
        getPeriod(unit, periodDay, firstWeekday),
        firstWeekday,
      ),
    [history, unit, periodDay, firstWeekday],
  );
  const { period, bars } = report;
  const selectedBar = bars.find((bar) => barDay !== undefined && isDayInRange(barDay, bar));

  function showPeriod(day: DayIndex): void {
    const isCurrent = isDayInRange(today, getPeriod(unit, day, firstWeekday));
    onSelect({ unit, periodDay: isCurrent ? undefined : day });
  }

  return (
    <>
      <PressGuardView style={styles.section}>
        <View style={styles.controls}>
          <UnitTabs
            value={unit}
            onChange={(nextUnit) =>
              onSelect({ unit: nextUnit, periodDay: barDay ?? selection.periodDay })
            }
          />
          <IconButton
            icon="chevronLeft"
            label={i18n.t('Previous period')}
            size="small"
            onPress={() => showPeriod(period.firstDay - 1)}
          />
          <IconButton
            icon="chevronRight"
            label={i18n.t('Next period')}
            size="small"
            isDisabled={period.lastDay >= today}
            onPress={() => showPeriod(period.lastDay + 1)}
          />
        </View>
        <View style={styles.figures}>
          <PeriodTotals report={report} today={today} />
          <BarChart
            report={report}
            today={today}
            goal={getChartGoal(filter, dailyGoalMin)}
            selectedBar={selectedBar}
            onSelectBar={(bar) => onSelect({ ...selection, barDay: bar?.firstDay })}
          />
          {filter.mode === 'all' && <ModeTotals bars={bars} />}
          <LabelTotals labelTotals={report.labelTotals} />
        </View>
      </PressGuardView>
      <ShortSessionList
        // Other sessions start collapsed again.
        key={JSON.stringify([filter, selection])}
        datedSessions={selectDayRange(report.datedSessions, selectedBar ?? period)}
        today={today}
        onDelete={onDelete}
      />
    </>
  );
}

interface UnitTabsProps {
  value: PeriodUnit;
  onChange: (unit: PeriodUnit) => void;
}

function UnitTabs(props: UnitTabsProps): ReactElement {
  const theme = useTheme();
  return (
    <View
      accessibilityRole="radiogroup"
      aria-label={i18n.t('Period', {}, { comment: 'A week, a month or a year' })}
      style={styles.tabs}
    >
      <RadioOptions
        {...props}
        options={getUnitOptions()}
        optionStyle={styles.tab}
        renderOption={({ label }, isSelected) => (
          <View
            style={[styles.underline, { borderColor: isSelected ? theme.text : 'transparent' }]}
          >
            <Text variant="secondary" tone={isSelected ? 'text' : 'secondaryText'}>
              {label}
            </Text>
          </View>
        )}
      />
    </View>
  );
}

function PeriodTotals({ report, today }: { report: PeriodReport; today: DayIndex }): ReactElement {
  const { firstWeekday } = useLocale();
  const name = formatPeriod(report.period, today, firstWeekday);
  const total = formatTotalDuration(report.completedSec);
  const previousName = formatPeriod(report.previousPeriod, today, firstWeekday);
  const previousTotal = formatTotalDuration(report.previousCompletedSec);
  return (
    <View style={styles.totals}>
      <View accessible aria-live="polite" aria-label={`${name}: ${total}`}>
        <Text variant="display">{total}</Text>
        <Text variant="caption">{name}</Text>
      </View>
      <View accessible aria-label={`${previousName}: ${previousTotal}`} style={styles.previous}>
        <Text tone="secondaryText">{previousTotal}</Text>
        <Text variant="caption">{previousName}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: SPACING.sm },
  controls: { flexDirection: 'row', alignItems: 'center' },
  tabs: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  tab: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.md },
  underline: { paddingVertical: SPACING.xs / 2, borderBottomWidth: 1.5 },
  figures: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  previous: { flexGrow: 1, alignItems: 'flex-end', gap: SPACING.xs },
});
