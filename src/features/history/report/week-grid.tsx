import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Heatmap, HeatmapCell } from '../../../domain/history/heatmap';
import { DAYS_PER_WEEK, type DayIndex } from '../../../domain/history/local-day';
import { getMonthLabels, getWeekdayLabels } from '../../../text/history/describe-heatmap';
import { usePressGuard } from '../../../ui/inputs/press-guard';
import { Text } from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { SPACING, TYPOGRAPHY } from '../../../ui/theme/tokens';
import { RAISED_STYLE, type CellAnchor } from './heatmap-parts';

// In the units of the view box.
const CELL_SIZE = 10;
const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;
const WEEKDAY_LABEL_WIDTH = 36;
const LABELLED_WEEKDAY_INDEXES = [0, 2, 4, 6];

interface WeekGridProps {
  heatmap: Heatmap;
  /** At least the heatmap's week count. */
  columnCount: number;
  selectedDay: DayIndex | undefined;
  /** `day` is outside the heatmap after a tap on an empty corner. */
  onSelectDay: (day: DayIndex, tapY: number) => void;
  calloutDay: DayIndex | undefined;
  renderCallout: (anchor: CellAnchor) => ReactElement | undefined;
}

function getCenter({ weekIndex, weekdayIndex }: HeatmapCell): { cx: number; cy: number } {
  return { cx: (weekIndex + 0.5) * CELL_SIZE, cy: (weekdayIndex + 0.5) * CELL_SIZE };
}

/** One path for each bin keeps a year to ten native views. */
function buildBinPath({ cells }: Heatmap, binIndex: number): string {
  return cells
    .filter((cell) => cell.binIndex === binIndex)
    .map(getCenter)
    .map(({ cx, cy }) => `M${cx - 4} ${cy} a4 4 0 1 0 8 0 a4 4 0 1 0 -8 0`)
    .join(' ');
}

/** A heatmap with one column for each week. */
export function WeekGrid({
  heatmap,
  columnCount,
  selectedDay,
  onSelectDay,
  calloutDay,
  renderCallout,
}: WeekGridProps): ReactElement {
  const theme = useTheme();
  const { guardStyle } = usePressGuard();
  const [columnWidth, setColumnWidth] = useState(CELL_SIZE);
  const selectedCell = heatmap.cells.find(({ day }) => day === selectedDay);
  const calloutCell = heatmap.cells.find(({ day }) => day === calloutDay);
  const weekdayLabels = getWeekdayLabels(heatmap);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SPACING.sm)
    .onStart(({ x, y, absoluteY }) => {
      const weekIndex = Math.floor(x / columnWidth);
      const weekdayIndex = Math.floor(y / columnWidth);
      onSelectDay(heatmap.firstWeekStart + weekIndex * DAYS_PER_WEEK + weekdayIndex, absoluteY);
    });

  return (
    <View aria-hidden style={[styles.frame, calloutCell && RAISED_STYLE]}>
      <View style={{ aspectRatio: columnCount / DAYS_PER_WEEK }}>
        {getMonthLabels(heatmap).map(({ weekIndex, text }) => (
          <Text
            key={weekIndex}
            variant="caption"
            allowFontScaling={false}
            style={[styles.monthLabel, { left: `${(weekIndex * 100) / columnCount}%` }]}
          >
            {text}
          </Text>
        ))}
        {LABELLED_WEEKDAY_INDEXES.map((weekdayIndex) => (
          <Text
            key={weekdayIndex}
            variant="caption"
            allowFontScaling={false}
            style={[
              styles.weekdayLabel,
              { top: `${((weekdayIndex + 0.5) * 100) / DAYS_PER_WEEK}%` },
            ]}
          >
            {weekdayLabels[weekdayIndex]}
          </Text>
        ))}
        <GestureDetector gesture={tap}>
          <View
            testID="week-grid"
            collapsable={false}
            onLayout={({ nativeEvent }) => setColumnWidth(nativeEvent.layout.width / columnCount)}
            style={[StyleSheet.absoluteFill, guardStyle]}
          >
            <Svg
              width="100%"
              height="100%"
              viewBox={`0 0 ${columnCount * CELL_SIZE} ${DAYS_PER_WEEK * CELL_SIZE}`}
            >
              {theme.heatmapBins.map((color, binIndex) => (
                <Path key={binIndex} d={buildBinPath(heatmap, binIndex)} fill={color} />
              ))}
              {selectedCell && (
                <Circle
                  {...getCenter(selectedCell)}
                  r={4.2}
                  fill="none"
                  stroke={theme.accents.focus}
                  strokeWidth={1.6}
                />
              )}
            </Svg>
          </View>
        </GestureDetector>
        {calloutCell &&
          renderCallout({
            x: (calloutCell.weekIndex + 0.5) / columnCount,
            top: calloutCell.weekdayIndex / DAYS_PER_WEEK,
            bottom: (calloutCell.weekdayIndex + 1) / DAYS_PER_WEEK,
          })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingTop: SPACING.xl, paddingLeft: WEEKDAY_LABEL_WIDTH },
  monthLabel: { position: 'absolute', top: -LABEL_HEIGHT, width: SPACING.xxl },
  weekdayLabel: {
    position: 'absolute',
    left: SPACING.xs - WEEKDAY_LABEL_WIDTH,
    marginTop: -LABEL_HEIGHT / 2,
  },
});
