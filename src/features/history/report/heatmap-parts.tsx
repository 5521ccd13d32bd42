import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { HeatmapCell } from '../../../domain/history/heatmap';
import type { DayIndex } from '../../../domain/history/local-day';
import { i18n } from '../../../i18n/i18n';
import {
  describeCell,
  formatCellMinutes,
  getBinLabels,
} from '../../../text/history/describe-heatmap';
import { formatDay } from '../../../text/time/format-day';
import { IconButton } from '../../../ui/inputs/icon-button';
import { usePressGuardOnClose } from '../../../ui/inputs/press-guard';
import { Touchable } from '../../../ui/inputs/touchable';
import {
  MAX_FIXED_FONT_SCALE,
  MaxFontScaleContext,
  Text,
  useFontScale,
} from '../../../ui/theme/text';
import { useTheme } from '../../../ui/theme/theme';
import { RADIUS, SIZES, SPACING } from '../../../ui/theme/tokens';

// `children` move under the labels when the labels would be narrower than this.
const MIN_LABELS_WIDTH = 120;
// The status bar, the header and the filter can cover a callout above a higher tap.
const MIN_TAP_Y_BELOW_CALLOUT = 240;

interface HeatmapHeadingProps {
  title: string;
  description: string;
  children?: ReactNode;
}

export function HeatmapHeading({
  title,
  description,
  children,
}: HeatmapHeadingProps): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.heading}>
      <View
        accessible
        accessibilityRole="header"
        aria-label={`${title}: ${description}`}
        style={[styles.labels, { flexBasis: MIN_LABELS_WIDTH * fontScale }]}
      >
        <Text variant="label">{title}</Text>
        <Text variant="secondary">{description}</Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

/** Hidden from screen readers, which are given the minutes instead of the colors. */
export function HeatmapLegend(): ReactElement {
  const { heatmapBins } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {getBinLabels().map((label, binIndex) => (
        <View key={label} style={styles.bin}>
          <View style={[styles.swatch, { backgroundColor: heatmapBins[binIndex] }]} />
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </View>
  );
}

/** The center and the edges of a cell, as fractions of its grid's width and height. */
export interface CellAnchor {
  x: number;
  top: number;
  bottom: number;
}

export interface DaySelection {
  day: DayIndex;
  /** The callout stays at this day, so that its buttons do not move under the finger. */
  tappedDay: DayIndex;
  tapY: number;
}

export interface DaySelectionProps {
  selection: DaySelection | undefined;
  onSelect: (selection: DaySelection | undefined) => void;
  onShowDay: (day: DayIndex) => void;
}

interface DayCalloutProps {
  cell: HeatmapCell;
  anchor: CellAnchor;
  /** The distance of the tap from the top of the window. */
  tapY: number;
  onClose: () => void;
  onShowDay: (day: DayIndex) => void;
  /** Further buttons. */
  children?: ReactNode;
}

/** A child of a grid that shows the date and minutes of a cell next to it. A tap closes it. */
export function DayCallout({
  cell,
  anchor,
  tapY,
  onClose,
  onShowDay,
  children,
}: DayCalloutProps): ReactElement {
  usePressGuardOnClose(true);
  const theme = useTheme();
  const positionStyle: ViewStyle =
    tapY < MIN_TAP_Y_BELOW_CALLOUT
      ? { top: `${100 * anchor.bottom}%` }
      : { bottom: `${100 * (1 - anchor.top)}%` };
  return (
    // The spacers keep the callout over the anchor and inside the grid, at any width.
    <View style={[styles.calloutRow, positionStyle]}>
      <View style={{ flexGrow: anchor.x }} />
      <View
        style={[styles.callout, { backgroundColor: theme.surface, borderColor: theme.outline }]}
      >
        <Touchable
          label={i18n.t('Close')}
          aria-valuetext={describeCell(cell)}
          onPress={onClose}
          style={styles.calloutTexts}
        >
          <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>
            <Text variant="secondary" tone="text">
              {formatCellMinutes(cell)}
            </Text>
            <Text variant="caption">{formatDay(cell.day, 'full')}</Text>
          </MaxFontScaleContext>
        </Touchable>
        {children}
        <IconButton
          icon="list"
          label={i18n.t("Show this day's sessions")}
          variant="tinted"
          size="small"
          onPress={() => onShowDay(cell.day)}
        />
      </View>
      <View style={{ flexGrow: 1 - anchor.x }} />
    </View>
  );
}

/** For the ancestors of a callout, which it can overflow onto their later siblings. */
export const RAISED_STYLE: ViewStyle = { zIndex: 1 };

const styles = StyleSheet.create({
  calloutRow: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.xs,
    pointerEvents: 'box-none',
  },
  callout: { flexShrink: 1, flexDirection: 'row', borderRadius: RADIUS.overlay, borderWidth: 1 },
  calloutTexts: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', alignItems: 'center' },
  labels: {
    minHeight: SIZES.touchTarget,
    flexGrow: 1,
    justifyContent: 'center',
    paddingLeft: SPACING.xs,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.sm,
  },
  bin: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: 10, height: 10, borderRadius: RADIUS.pill },
});
