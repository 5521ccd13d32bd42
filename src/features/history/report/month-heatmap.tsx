import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { Heatmap, HeatmapCell } from '../../../domain/history/heatmap';
import { DAYS_PER_WEEK, isFirstDayOfMonth } from '../../../domain/history/local-day';
import { i18n } from '../../../i18n/i18n';
import {
  describeCell,
  describeCells,
  getWeekdayLabels,
} from '../../../text/history/describe-heatmap';
import { formatDay } from '../../../text/time/format-day';
import { PressGuardView } from '../../../ui/inputs/press-guard';
import { Touchable } from '../../../ui/inputs/touchable';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { SIZES, SPACING } from '../../../ui/theme/tokens';
import { DayCallout, HeatmapHeading, RAISED_STYLE, type DaySelectionProps } from './heatmap-parts';

const CELL_SIZE = 44;
const COLUMN_PERCENT = 100 / DAYS_PER_WEEK;
// The text of a cell has to fit in its circle.
const MAX_CELL_FONT_SCALE = 1.2;

interface MonthHeatmapProps extends DaySelectionProps {
  heatmap: Heatmap;
}

/** The last 30 days as a calendar, with one row for each week. */
export function MonthHeatmap({
  heatmap,
  selection,
  onSelect,
  onShowDay,
}: MonthHeatmapProps): ReactElement {
  const selectedCell = heatmap.cells.find(({ day }) => day === selection?.day);
  const monthNames = new Set(heatmap.cells.map(({ day }) => formatDay(day, 'month')));

  return (
    <PressGuardView style={[styles.heatmap, selectedCell && RAISED_STYLE]}>
      <HeatmapHeading title={i18n.t('Last 30 days')} description={describeCells(heatmap.cells)}>
        <Text variant="secondary" style={styles.monthNames}>
          {[...monthNames].join(' – ')}
        </Text>
      </HeatmapHeading>
      <View aria-hidden style={styles.weekdays}>
        {getWeekdayLabels(heatmap).map((label) => (
          <Text
            key={label}
            variant="caption"
            isCentered
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.weekday}
          >
            {label}
          </Text>
        ))}
      </View>
      <View style={{ height: heatmap.weekCount * SIZES.touchTarget }}>
        {heatmap.cells.map((cell) => (
          <DayCell
            key={cell.day}
            cell={cell}
            isSelected={cell === selectedCell}
            onPress={(tapY) =>
              onSelect(
                cell === selectedCell ? undefined : { day: cell.day, tappedDay: cell.day, tapY },
              )
            }
          />
        ))}
        {selection && selectedCell && (
          <DayCallout
            cell={selectedCell}
            anchor={{
              x: (selectedCell.weekdayIndex + 0.5) / DAYS_PER_WEEK,
              top: selectedCell.weekIndex / heatmap.weekCount,
              bottom: (selectedCell.weekIndex + 1) / heatmap.weekCount,
            }}
            tapY={selection.tapY}
            onClose={() => onSelect(undefined)}
            onShowDay={onShowDay}
          />
        )}
      </View>
    </PressGuardView>
  );
}

interface DayCellProps {
  cell: HeatmapCell;
  isSelected: boolean;
  onPress: (pageY: number) => void;
}

function DayCell({ cell, isSelected, onPress }: DayCellProps): ReactElement {
  const theme = useTheme();
  const pageYRef = useRef(0);
  const isMonthStart = isFirstDayOfMonth(cell.day);
  return (
    <Touchable
      label={describeCell(cell)}
      aria-selected={isSelected}
      onPressIn={({ nativeEvent }) => {
        pageYRef.current = nativeEvent.pageY;
      }}
      onPress={() => onPress(pageYRef.current)}
      style={[
        styles.cell,
        { top: cell.weekIndex * SIZES.touchTarget, left: `${cell.weekdayIndex * COLUMN_PERCENT}%` },
      ]}
    >
      <Svg width={CELL_SIZE} height={CELL_SIZE} viewBox="-22 -22 44 44" style={styles.circle}>
        <Circle r={18} fill={theme.heatmapBins[cell.binIndex]} />
        {isSelected && <Circle r={21} fill="none" stroke={theme.text} strokeWidth={1.5} />}
      </Svg>
      <Text
        variant="caption"
        maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
        style={[{ color: theme.onHeatmapBins[cell.binIndex] }, isMonthStart && styles.month]}
      >
        {formatDay(cell.day, isMonthStart ? 'month' : 'dayOfMonth')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  heatmap: { gap: SPACING.xs },
  monthNames: { alignSelf: 'flex-start', padding: SPACING.xs },
  weekdays: { flexDirection: 'row', marginTop: SPACING.xs },
  weekday: { flex: 1 },
  cell: {
    position: 'absolute',
    width: `${COLUMN_PERCENT}%`,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: { position: 'absolute' },
  month: { fontWeight: '600' },
});
