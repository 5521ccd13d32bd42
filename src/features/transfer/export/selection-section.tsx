import type { ReactElement } from 'react';

import { useLocale } from '../../../application/react/system';
import { get30DayRange } from '../../../domain/history/heatmap';
import type { HistoryFilter } from '../../../domain/history/labels';
import {
  resolveRange,
  type ExportRange,
  type NamedRange,
} from '../../../domain/transfer/export/select-sessions';
import { i18n } from '../../../i18n/i18n';
import { formatSessionCount } from '../../../text/history/describe-totals';
import { getModeOptions } from '../../../text/session/session-labels';
import { formatDayRange } from '../../../text/time/format-day';
import type { Option } from '../../../ui/inputs/option-list';
import { PickerRow } from '../../../ui/inputs/picker-row';
import { Section } from '../../../ui/layout/section';
import { DateField } from '../../history/date-field';
import { useToday } from '../../history/history-hooks';
import { LabelFilterRow } from '../../history/labels/label-controls';

function getNamedRangeOptions(): Option<NamedRange>[] {
  return [
    { value: 'all', label: i18n.t('All time') },
    { value: 'this-week', label: i18n.t('This week') },
    { value: 'last-week', label: i18n.t('Last week') },
    { value: '30-days', label: i18n.t('30 days') },
  ];
}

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
  const namedOptions = getNamedRangeOptions().map((option) => {
    const days = resolveRange(option.value, today, firstWeekday);
    return { ...option, detail: days && formatDayRange(days) };
  });

  function changeRange(newRange: ExportRange | 'custom'): void {
    const customRange = resolveRange(range, today, firstWeekday) ?? get30DayRange(today);
    onChange({ filter, range: newRange === 'custom' ? customRange : newRange });
  }

  return (
    <Section
      title={i18n.t('Sessions')}
      footnote={sessionCount === 0 ? i18n.t('No sessions match') : formatSessionCount(sessionCount)}
    >
      <PickerRow<NamedRange | 'custom'>
        label={i18n.t('Dates')}
        options={[
          ...namedOptions,
          { value: 'custom', label: i18n.t('Custom (dates)', {}, { message: 'Custom' }) },
        ]}
        value={isCustom ? 'custom' : range}
        onChange={changeRange}
      />
      {isCustom && (
        <>
          <DateField
            label={i18n.t('From', {}, { comment: 'The first date of a range' })}
            value={range.firstDay}
            maxDay={today}
            onChange={(firstDay) =>
              changeRange({ firstDay, lastDay: Math.max(firstDay, range.lastDay) })
            }
          />
          <DateField
            label={i18n.t('To', {}, { comment: 'The last date of a range' })}
            value={range.lastDay}
            maxDay={today}
            onChange={(lastDay) =>
              changeRange({ firstDay: Math.min(range.firstDay, lastDay), lastDay })
            }
          />
        </>
      )}
      <PickerRow
        label={i18n.t('Mode')}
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
