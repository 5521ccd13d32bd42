import type { ReactElement, ReactNode } from 'react';

import { shortenText } from '../../../domain/text/format-text';
import type { SampledColumn } from '../../../domain/transfer/import/classify-column';
import type { ColumnMapping, MappedColumns } from '../../../domain/transfer/import/column-mapping';
import type { LengthUnit } from '../../../domain/transfer/import/parse-length';
import { formatCommaList } from '../../../i18n/formatters';
import { i18n } from '../../../i18n/i18n';
import { getModeOptions } from '../../../text/session/session-labels';
import type { ChoiceProps, Option } from '../../../ui/inputs/option-list';
import { PickerRow } from '../../../ui/inputs/picker-row';
import { SegmentedControl } from '../../../ui/inputs/segmented-control';
import { SheetRow } from '../../../ui/inputs/sheet-row';
import { Section, SectionItem } from '../../../ui/layout/section';

const MAX_OPTION_LENGTH = 40;

export function getUnitOptions(): Option<LengthUnit>[] {
  return [
    { value: 'hours', label: i18n.t('Hours'), detail: i18n.t('1.5 or 1:30 is an hour and a half') },
    {
      value: 'minutes',
      label: i18n.t('Minutes'),
      detail: i18n.t('1.5 or 1:30 is a minute and a half'),
    },
    { value: 'seconds', label: i18n.t('Seconds') },
    { value: 'milliseconds', label: i18n.t('Milliseconds') },
    {
      value: 'days',
      label: i18n.t('Fractions of a day'),
      detail: i18n.t('0.0208 is half an hour'),
    },
  ];
}

function listColumnOptions(columns: SampledColumn[]): Option<string | undefined>[] {
  const emptyText = i18n.t('Empty', {}, { comment: 'A column without values' });
  return [
    { value: undefined, label: i18n.t('None') },
    ...columns.map(({ name, values: [firstValue = emptyText] }) => ({
      value: name,
      label: shortenText(name, MAX_OPTION_LENGTH),
      detail: shortenText(firstValue, MAX_OPTION_LENGTH),
    })),
  ];
}

function summarizeColumns({ columns }: ColumnMapping): string {
  const names = [...new Set(Object.values(columns))].filter((name) => name !== undefined);
  return names.length > 0
    ? formatCommaList(names)
    : i18n.t('None chosen', {}, { comment: 'No column is chosen' });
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
  const lengthUnit = mapping.lengthUnit ?? detectedUnit;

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
      <SheetRow
        label={i18n.t('Columns', {}, { comment: 'Of a CSV file' })}
        summary={summarizeColumns(mapping)}
      >
        {children}
        <Section footnote={i18n.t('A date without a time starts at noon.')}>
          <PickerRow label={i18n.t('Start date')} {...getPickerProps('start')} />
          <PickerRow
            label={i18n.t('Start time')}
            detail={i18n.t(
              'If separate',
              {},
              { comment: 'If the file has its own column for this' },
            )}
            {...getPickerProps('startTime')}
          />
          <PickerRow
            label={i18n.t('Form timestamp', {}, { comment: 'When a row of a form was submitted' })}
            detail={i18n.t('If separate')}
            {...getPickerProps('entryTime')}
          />
        </Section>
        <Section footnote={i18n.t('A length or an end is enough. With both, the length counts.')}>
          <PickerRow
            label={i18n.t('Length', {}, { comment: 'A length of time' })}
            {...getPickerProps('length')}
          />
          {mapping.columns.length !== undefined && (
            <PickerRow
              label={i18n.t('Unit', {}, { comment: 'Of time, such as minutes' })}
              options={getUnitOptions()}
              value={lengthUnit}
              onChange={(unit) => onChange({ ...mapping, lengthUnit: unit })}
            />
          )}
          {lengthUnit === 'hours' && (
            <PickerRow
              label={i18n.t('Minutes')}
              detail={i18n.t('If separate')}
              {...getPickerProps('lengthMinutes')}
            />
          )}
          <PickerRow label={i18n.t('End time')} {...getPickerProps('end')} />
          {mapping.columns.end !== undefined && (
            <PickerRow
              label={i18n.t('End date')}
              detail={i18n.t(
                'If separate',
                {},
                { comment: 'If the file has its own column for this' },
              )}
              {...getPickerProps('endDate')}
            />
          )}
        </Section>
        <Section>
          <PickerRow label={i18n.t('Label')} {...getPickerProps('label')} />
          <PickerRow label={i18n.t('Note')} {...getPickerProps('note')} />
        </Section>
      </SheetRow>
      <SectionItem>
        <SegmentedControl
          label={i18n.t('Mode')}
          options={getModeOptions()}
          value={mapping.mode}
          onChange={(mode) => onChange({ ...mapping, mode })}
        />
      </SectionItem>
    </Section>
  );
}
