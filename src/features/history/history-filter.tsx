import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getLoggedLabels } from '../../application/history/labels';
import { useSelector } from '../../application/react/hooks';
import { resolveFilterLabel, type HistoryFilter } from '../../domain/history/labels';
import { i18n } from '../../i18n/i18n';
import { getModeOptions } from '../../text/session/session-labels';
import type { Option } from '../../ui/inputs/option-list';
import { SegmentedControl } from '../../ui/inputs/segmented-control';
import { AccentProvider } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { LabelFilterChip } from './labels/label-controls';

function getModeFilterOptions(): Option<HistoryFilter['mode']>[] {
  return [{ value: 'all', label: i18n.t('All') }, ...getModeOptions()];
}

/** The state of a filter whose label can be renamed or removed on another screen. */
export function useHistoryFilter(
  initialFilter: HistoryFilter,
): [HistoryFilter, (filter: HistoryFilter) => void] {
  const [{ mode, label: selectedLabel }, setFilter] = useState(initialFilter);
  const label = useSelector((core) => resolveFilterLabel(getLoggedLabels(core), selectedLabel));
  return [useMemo(() => ({ mode, label }), [mode, label]), setFilter];
}

interface FilterProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function ModeFilter({ filter, onChange }: FilterProps): ReactElement {
  return (
    <AccentProvider name={filter.mode === 'all' ? 'breathe' : filter.mode}>
      <SegmentedControl
        label={i18n.t('Filter by mode')}
        options={getModeFilterOptions()}
        value={filter.mode}
        onChange={(mode) => onChange({ ...filter, mode })}
      />
    </AccentProvider>
  );
}

/** For a screen's header. */
export function LabelFilter({ filter, onChange }: FilterProps): ReactElement {
  return (
    <View style={styles.label}>
      <LabelFilterChip value={filter.label} onChange={(label) => onChange({ ...filter, label })} />
    </View>
  );
}

// A long label must not shrink the header's title.
const styles = StyleSheet.create({ label: { maxWidth: '38%', marginRight: SPACING.sm } });
