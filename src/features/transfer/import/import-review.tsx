import type { ReactElement } from 'react';

import type { SampledColumn } from '../../../domain/transfer/import/classify-column';
import { convertToNumber } from '../../../domain/transfer/import/parse-cell';
import type { LengthUnit } from '../../../domain/transfer/import/parse-length';
import type { CsvTable } from '../../../domain/transfer/import/read-csv-table';
import type { ImportChoices, ParsedCsv } from '../../../domain/transfer/import/session-parser';
import type { ClockSeconds, TransferError } from '../../../domain/transfer/transfer-error';
import { i18n } from '../../../i18n/i18n';
import { formatDuration } from '../../../text/time/format-duration';
import { describeTransferError } from '../../../text/transfer/describe-transfer-error';
import { Button } from '../../../ui/inputs/button';
import type { Option } from '../../../ui/inputs/option-list';
import { Banner } from '../../../ui/layout/banner';
import { EmptyState } from '../../../ui/layout/empty-state';
import { FirstSessions, ImportSummary } from './import-summary';
import { getUnitOptions, MappingSection } from './mapping-section';

export interface LoadedFile {
  name: string;
  table: CsvTable;
  columns: SampledColumn[];
}

/** A file, the user's choices for it, and the preview or the error that they lead to. */
export interface ImportDraft {
  file: LoadedFile;
  choices: ImportChoices;
  preview?: ParsedCsv;
  error?: TransferError;
}

interface DraftProps {
  draft: ImportDraft;
  onChange: (choices: ImportChoices) => unknown;
}

export function ImportReview({ draft, onChange }: DraftProps): ReactElement {
  const { file, choices, preview, error } = draft;
  return (
    <>
      {error && <DraftError error={error} />}
      {choices.mapping && (
        <>
          {preview && <FirstSessions sessions={preview.sessions} maxCount={3} />}
          <MappingSection
            columns={file.columns}
            mapping={choices.mapping}
            detectedUnit={preview?.lengthUnit}
            onChange={(mapping) => onChange({ ...choices, mapping })}
          >
            {preview && <FirstSessions sessions={preview.sessions} maxCount={1} />}
            {error && <Banner message={describeTransferError(error)} />}
          </MappingSection>
        </>
      )}
      {preview && <ImportSummary fileName={file.name} preview={preview} />}
    </>
  );
}

function DraftError({ error }: { error: TransferError }): ReactElement {
  const message = describeTransferError(error);
  switch (error.code) {
    case 'ambiguous-date-order':
      return <EmptyState icon="calendar" title={i18n.t('Day or month first?')} message={message} />;
    case 'ambiguous-length-unit':
      return <EmptyState icon="focus" title={i18n.t('Which unit?')} message={message} />;
    case 'unmapped-date':
    case 'unmapped-length':
      return <EmptyState icon="file" title={i18n.t('Which column is which?')} message={message} />;
    default:
      return <Banner tone="error" message={message} />;
  }
}

/** A clock's options are its possible lengths, because "Minutes" for 01:30:00 suggests 90 minutes. */
function listUnitOptions(text: string, clockSec: ClockSeconds | undefined): Option<LengthUnit>[] {
  if (clockSec) {
    return [
      { value: 'hours', label: formatDuration(clockSec.hours) },
      { value: 'minutes', label: formatDuration(clockSec.minutes) },
    ];
  }
  // The size of its values settles a column of milliseconds.
  const units: LengthUnit[] =
    convertToNumber(text) < 1 ? ['hours', 'minutes', 'days'] : ['hours', 'minutes', 'seconds'];
  return getUnitOptions().filter(({ value }) => units.includes(value));
}

function listChoiceOptions({ choices, error }: ImportDraft): Option<ImportChoices>[] {
  const { mapping } = choices;
  if (error?.code === 'ambiguous-date-order') {
    return [
      { label: i18n.t('Day first (31/12)'), value: { mapping, dateOrder: 'day-first' } },
      { label: i18n.t('Month first (12/31)'), value: { mapping, dateOrder: 'month-first' } },
    ];
  }
  if (error?.detail.code !== 'ambiguous-length-unit' || !mapping) return [];
  return listUnitOptions(error.detail.text, error.detail.clockSec).map(({ label, value }) => ({
    label,
    value: { ...choices, mapping: { ...mapping, lengthUnit: value } },
  }));
}

/** One button for each option, when a choice would resolve the draft's error. */
export function ChoiceButtons({ draft, onChange }: DraftProps): ReactElement[] {
  return listChoiceOptions(draft).map(({ label, value }) => (
    <Button key={label} label={label} variant="secondary" onPress={() => onChange(value)} />
  ));
}
