import type { ReactElement } from 'react';

import {
  canPrintSessionTable,
  countReportPages,
  MAX_PAGE_COUNT,
  OVERVIEW_PAGE_COUNT,
} from '../../domain/export/report';
import { Button } from '../../ui/button';
import { ProgressIndicator } from '../../ui/progress-indicator';
import { Text } from '../../ui/text';

interface LongReportChoiceProps {
  sessionCount: number;
  isBusy: boolean;
  onExport: (hasSessionTable: boolean) => unknown;
}

/** This is not a dialog, because iOS cannot open the share sheet while a modal closes. */
export function LongReportChoice({
  sessionCount,
  isBusy,
  onExport,
}: LongReportChoiceProps): ReactElement {
  if (isBusy) return <ProgressIndicator label="Creating the report…" />;
  const canPrintTable = canPrintSessionTable(sessionCount);
  return (
    <>
      <Text variant="caption" isCentered>
        {canPrintTable
          ? `This is a long report. Its summary and heatmaps alone take ${OVERVIEW_PAGE_COUNT} pages.`
          : `A report holds at most ${MAX_PAGE_COUNT} pages. To list every session, choose fewer dates, or CSV.`}
      </Text>
      <Button label="Export summary" icon="export" onPress={() => onExport(false)} />
      {canPrintTable && (
        <Button
          label={`Export all ${countReportPages(sessionCount)} pages`}
          variant="plain"
          onPress={() => onExport(true)}
        />
      )}
    </>
  );
}
