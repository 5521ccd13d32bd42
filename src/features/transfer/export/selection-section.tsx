import type { ReactElement } from 'react';

import { useLocale } from '../../../application/react/system';
import { formatDayRange } from '../../../domain/history/format-day';
import { get30DayRange } from '../../../domain/history/heatmap';
import type { HistoryFilter } from '../../../domain/history/labels';
import { formatCount } from '../../../domain/text/format-text';
import {
  resolveRange,
  type ExportRange,
  type NamedRange,
} from '../../../domain/transfer/export/select-sessions';
import { i18n } from '../../../i18n/i18n';
import { getModeOptions } from '../../../text/session/session-labels';
import type { Option } from '../../../ui/inputs/option-list';
import { PickerRow } from '../../../ui/inputs/picker-row';
import { Section } from '../../../ui/layout/section';
import { DateField } from '../../history/date-field';
import { useToday } from '../../history/history-hooks';
import { LabelFilterRow } from '../../history/labels/label-controls';

const NAMED_RANGE_OPTIONS: Option<NamedRange>[] = [
  { value: 'all', label: 'All time' },
  { value: 'this-week', label: 'This week' },
  { value: 'last-week', label: 'Last week' },
  { value: '30-days', label: '30 days' },
];

function getModeFilterOptions(): Option<HistoryFilter['mode']>[] {
  return [{ value: 'all', label: i18n.t('All modes') }, ...getModeOptions()];
}

export interface ExportSelection {
  range: ExportRange;
  filter: HistoryFilter;
}

interface SelectionSectionProps {
  selection: ExportSelection;
  sessionCount: number;
  onChange: (selection: ExportSelection) => void;
}

/** Moving one end of a custom range past the other moves both. */
export function SelectionSection({
  selection: { range, filter },
  sessionCount,
  onChange,
}: SelectionSectionProps): ReactElement {
  const { firstWeekday } = useLocale();
  const today = useToday();
  const isCustom = typeof range !== 'string';
  const namedOptions = NAMED_RANGE_OPTIONS.map((option) => {
    const days = resolveRange(option.value, today, firstWeekday);
    return { ...option, detail: days && formatDayRange(days) };
  });

  function changeRange(newRange: ExportRange | 'custom'): void {
    const customRange = resolveRange(range, today, firstWeekday) ?? get30DayRange(today);
    onChange({ filter, range: newRange === 'custom' ? customRange : newRange });
  }

  return (
    <Section
      title="Sessions"
      footnote={sessionCount === 0 ? 'No sessions match' : formatCount(sessionCount, 'session')}
    >
      <PickerRow<NamedRange | 'custom'>
        label="Dates"
        options={[...namedOptions, { value: 'custom', label: 'Custom' }]}
        value={isCustom ? 'custom' : range}
        onChange={changeRange}
      />
      {isCustom && (
        <>
          <DateField
            label="From"
            value={range.firstDay}
            maxDay={today}
            onChange={(firstDay) =>
              changeRange({ firstDay, lastDay: Math.max(firstDay, range.lastDay) })
            }
          />
          <DateField
            label="To"
            value={range.lastDay}
            maxDay={today}
            onChange={(lastDay) =>
              changeRange({ firstDay: Math.min(range.firstDay, lastDay), lastDay })
            }
          />
        </>
      )}
      <PickerRow
        label="Mode"
        options={getModeFilterOptions()}
        value={filter.mode}
        onChange={(mode) => onChange({ range, filter: { ...filter, mode } })}
      />
      <LabelFilterRow
        value={filter.label}
        onChange={(label) => onChange({ range, filter: { ...filter, label } })}
      />
    </Section>
  );
}
