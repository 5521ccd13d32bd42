import type { ReactElement, ReactNode } from 'react';

import { shortenText } from '../../../domain/text/format-text';
import type { ColumnMapping, MappedColumns } from '../../../domain/transfer/import/column-mapping';
import type { LengthUnit } from '../../../domain/transfer/import/parse-length';
import type { SampledColumn } from '../../../domain/transfer/import/suggest-mapping';
import { getModeOptions } from '../../../text/session/session-labels';
import type { ChoiceProps, Option } from '../../../ui/inputs/option-list';
import { PickerRow } from '../../../ui/inputs/picker-row';
import { SegmentedControl } from '../../../ui/inputs/segmented-control';
import { SheetRow } from '../../../ui/inputs/sheet-row';
import { Section, SectionItem } from '../../../ui/layout/section';

const MAX_OPTION_LENGTH = 40;

export const UNIT_OPTIONS: Option<LengthUnit>[] = [
  { value: 'hours', label: 'Hours', detail: '1.5 or 1:30 is an hour and a half' },
  { value: 'minutes', label: 'Minutes', detail: '1.5 or 1:30 is a minute and a half' },
  { value: 'seconds', label: 'Seconds' },
  { value: 'milliseconds', label: 'Milliseconds' },
];

function listColumnOptions(columns: SampledColumn[]): Option<string | undefined>[] {
  return [
    { value: undefined, label: 'None' },
    ...columns.map(({ name, values: [firstValue = 'Empty'] }) => ({
      value: name,
      label: shortenText(name, MAX_OPTION_LENGTH),
      detail: shortenText(firstValue, MAX_OPTION_LENGTH),
    })),
  ];
}

function summarizeColumns({ columns }: ColumnMapping): string {
  const names = Object.values(columns).filter((name) => name !== undefined);
  return names.length > 0 ? names.join(', ') : 'None chosen';
}

interface MappingSectionProps {
  columns: SampledColumn[];
  mapping: ColumnMapping;
  /** Shown until the user chooses a unit. */
  detectedUnit: LengthUnit | undefined;
  onChange: (mapping: ColumnMapping) => unknown;
  /** The result of the mapping, which the sheet shows above the columns. */
  children: ReactNode;
}

export function MappingSection({
  columns,
  mapping,
  detectedUnit,
  onChange,
  children,
}: MappingSectionProps): ReactElement {
  const options = listColumnOptions(columns);

  function getPickerProps(
    role: keyof MappedColumns,
  ): Omit<ChoiceProps<string | undefined>, 'label'> {
    return {
      options,
      value: mapping.columns[role],
      onChange: (name) =>
        onChange({
          ...mapping,
          columns: { ...mapping.columns, [role]: name },
          lengthUnit: role === 'length' ? undefined : mapping.lengthUnit,
        }),
    };
  }

  return (
    <Section>
      <SheetRow label="Columns" summary={summarizeColumns(mapping)}>
        {children}
        <Section footnote="A date without a time starts at noon.">
          <PickerRow label="Start date" {...getPickerProps('start')} />
          <PickerRow label="Start time" detail="If separate" {...getPickerProps('startTime')} />
        </Section>
        <Section footnote="A length or an end is enough. With both, the length counts.">
          <PickerRow label="Length" {...getPickerProps('length')} />
          {mapping.columns.length !== undefined && (
            <PickerRow
              label="Unit"
              options={UNIT_OPTIONS}
              value={mapping.lengthUnit ?? detectedUnit}
              onChange={(lengthUnit) => onChange({ ...mapping, lengthUnit })}
            />
          )}
          <PickerRow label="End time" {...getPickerProps('end')} />
          {mapping.columns.end !== undefined && (
            <PickerRow label="End date" detail="If separate" {...getPickerProps('endDate')} />
          )}
        </Section>
        <Section>
          <PickerRow label="Label" {...getPickerProps('label')} />
          <PickerRow label="Note" {...getPickerProps('note')} />
        </Section>
      </SheetRow>
      <SectionItem>
        <SegmentedControl
          label="Mode"
          options={getModeOptions()}
          value={mapping.mode}
          onChange={(mode) => onChange({ ...mapping, mode })}
        />
      </SectionItem>
    </Section>
  );
}
