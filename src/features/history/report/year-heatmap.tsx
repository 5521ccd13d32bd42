import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DailySeconds } from '../../../domain/history/daily-totals';
import {
  buildHeatmap,
  get52WeekRange,
  getCalendarYearRange,
  getEarlierYears,
  splitRange,
} from '../../../domain/history/heatmap';
import type { DayIndex } from '../../../domain/history/local-day';
import { i18n } from '../../../i18n/i18n';
import { describeCells, describeMonths } from '../../../text/history/describe-heatmap';
import { formatDay } from '../../../text/time/format-day';
import { getAdjustableProps } from '../../../ui/inputs/adjustable-value';
import { IconButton } from '../../../ui/inputs/icon-button';
import { PressGuardView } from '../../../ui/inputs/press-guard';
import { stepValue } from '../../../ui/inputs/value-range';
import { SPACING } from '../../../ui/theme/tokens';
import {
  DayCallout,
  HeatmapHeading,
  RAISED_STYLE,
  type CellAnchor,
  type DaySelectionProps,
} from './heatmap-parts';
import { WeekGrid } from './week-grid';

interface YearHeatmapProps extends DaySelectionProps {
  dailySeconds: DailySeconds;
  today: DayIndex;
  firstWeekday: number;
}

/**
 * The last 52 weeks or an earlier calendar year, in two halves so that it fits a phone. It is one
 * `adjustable` element, whose value steps through the months.
 */
export function YearHeatmap({
  dailySeconds,
  today,
  firstWeekday,
  selection,
  onSelect,
  onShowDay,
}: YearHeatmapProps): ReactElement {
  const [year, setYear] = useState<number>();
  const [spokenMonthIndex, setSpokenMonthIndex] = useState(0);

  const recentRange = get52WeekRange(today, firstWeekday);
  const years = getEarlierYears(dailySeconds, recentRange.firstDay);
  const earlierYear = years.find((otherYear) => otherYear < (year ?? Infinity));
  const laterYear = years.filter((otherYear) => otherYear > (year ?? Infinity)).at(-1);
  const range = year === undefined ? recentRange : getCalendarYearRange(year);
  const title = year === undefined ? i18n.t('Last 52 weeks') : formatDay(range.firstDay, 'year');

  const halves = splitRange(range, firstWeekday).map((half) =>
    buildHeatmap(dailySeconds, half, firstWeekday),
  );
  const cells = halves.flatMap((half) => half.cells);
  const selectedCell = cells.find(({ day }) => day === selection?.day);
  const months = describeMonths(cells);
  const adjustableProps = getAdjustableProps(
    i18n.t('{title}, by month', { title }, { comment: 'title is a year or “Last 52 weeks”' }),
    months[spokenMonthIndex] ?? '',
    (direction) =>
      setSpokenMonthIndex(
        stepValue(spokenMonthIndex, direction, { min: 0, max: months.length - 1, step: 1 }),
      ),
  );

  function showYear(nextYear: number | undefined): void {
    setYear(nextYear);
    setSpokenMonthIndex(0);
  }

  // A cell is smaller than a touch target, so buttons move the selection by one day.
  function renderCallout(anchor: CellAnchor): ReactElement | undefined {
    if (!selection || !selectedCell) return undefined;
    return (
      <DayCallout
        cell={selectedCell}
        tapY={selection.tapY}
        anchor={anchor}
        onClose={() => onSelect(undefined)}
        onShowDay={onShowDay}
      >
        <IconButton
          icon="chevronLeft"
          label={i18n.t('Previous day')}
          size="small"
          isDisabled={selectedCell.day === range.firstDay}
          onPress={() => onSelect({ ...selection, day: selection.day - 1 })}
        />
        <IconButton
          icon="chevronRight"
          label={i18n.t('Next day')}
          size="small"
          isDisabled={selectedCell.day === range.lastDay}
          onPress={() => onSelect({ ...selection, day: selection.day + 1 })}
        />
      </DayCallout>
    );
  }

  return (
    <PressGuardView style={selectedCell && RAISED_STYLE}>
      <HeatmapHeading title={title} description={describeCells(cells)}>
        {(years.length > 0 || year !== undefined) && (
          <>
            <IconButton
              icon="chevronLeft"
              label={i18n.t('Earlier year')}
              isDisabled={earlierYear === undefined}
              onPress={() => showYear(earlierYear)}
            />
            <IconButton
              icon="chevronRight"
              label={i18n.t('Later year')}
              isDisabled={year === undefined}
              onPress={() => showYear(laterYear)}
            />
          </>
        )}
      </HeatmapHeading>
      <View {...adjustableProps} style={styles.halves}>
        {halves.map((heatmap, halfIndex) => (
          <WeekGrid
            key={halfIndex}
            heatmap={heatmap}
            columnCount={Math.max(...halves.map(({ weekCount }) => weekCount))}
            selectedDay={selection?.day}
            onSelectDay={(day, tapY) => onSelect({ day, tappedDay: day, tapY })}
            calloutDay={selection?.tappedDay}
            renderCallout={renderCallout}
          />
        ))}
      </View>
    </PressGuardView>
  );
}

const styles = StyleSheet.create({ halves: { gap: SPACING.sm, paddingBottom: SPACING.xs } });
