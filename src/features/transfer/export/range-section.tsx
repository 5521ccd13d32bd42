import { useState, type ReactElement } from 'react';

import { get30DayRange } from '../../../domain/history/heatmap';
import type { DayRange } from '../../../domain/history/local-day';
import { formatCount } from '../../../domain/text/format-text';
import type { Option } from '../../../ui/inputs/option';
import { SegmentedControl } from '../../../ui/inputs/segmented-control';
import { Section, SectionItem } from '../../../ui/layout/section';
import { DateField } from '../../history/date-field';
import { useToday } from '../../history/history-hooks';

type RangeKind = 'all' | '30-days' | 'custom';

const RANGE_OPTIONS: Option<RangeKind>[] = [
  { value: 'all', label: 'All time' },
  { value: '30-days', label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

interface RangeSectionProps {
  /** Undefined selects the whole history. */
  range: DayRange | undefined;
  sessionCount: number;
  onChange: (range: DayRange | undefined) => void;
}

/** Moving one end of a custom range past the other moves both. */
export function RangeSection({ range, sessionCount, onChange }: RangeSectionProps): ReactElement {
  const today = useToday();
  const [kind, setKind] = useState<RangeKind>('all');

  function changeKind(newKind: RangeKind): void {
    if (newKind === kind) return;
    setKind(newKind);
    onChange(newKind === 'all' ? undefined : get30DayRange(today));
  }

  return (
    <Section
      title="Dates"
      footnote={
        sessionCount === 0 ? 'No sessions on these dates' : formatCount(sessionCount, 'session')
      }
    >
      <SectionItem>
        <SegmentedControl
          label="Dates"
          options={RANGE_OPTIONS}
          value={kind}
          onChange={changeKind}
        />
      </SectionItem>
      {kind === 'custom' && range && (
        <>
          <DateField
            label="From"
            value={range.firstDay}
            maxDay={today}
            onChange={(firstDay) =>
              onChange({ firstDay, lastDay: Math.max(firstDay, range.lastDay) })
            }
          />
          <DateField
            label="To"
            value={range.lastDay}
            maxDay={today}
            onChange={(lastDay) =>
              onChange({ firstDay: Math.min(range.firstDay, lastDay), lastDay })
            }
          />
        </>
      )}
    </Section>
  );
}
