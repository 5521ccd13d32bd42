import type { ReactElement } from 'react';

import {
  canPrintSessionTable,
  countReportPages,
  MAX_PAGE_COUNT,
  OVERVIEW_PAGE_COUNT,
} from '../../../domain/transfer/export/report';
import { SwitchRow } from '../../../ui/inputs/switch-row';
import { Section } from '../../../ui/layout/section';
import { Text } from '../../../ui/theme/text';

interface LongReportChoiceProps {
  sessionCount: number;
  hasSessionTable: boolean;
  onChange: (hasSessionTable: boolean) => void;
}

export function LongReportChoice({
  sessionCount,
  hasSessionTable,
  onChange,
}: LongReportChoiceProps): ReactElement {
  if (!canPrintSessionTable(sessionCount)) {
    return (
      <Text variant="caption" isCentered>
        {`A report holds at most ${MAX_PAGE_COUNT} pages, so this one has only its summary and heatmaps. To list every session, choose fewer dates, or CSV.`}
      </Text>
    );
  }
  return (
    <Section>
      <SwitchRow
        label="List every session"
        detail={`${countReportPages(sessionCount)} pages instead of ${OVERVIEW_PAGE_COUNT}`}
        value={hasSessionTable}
        onChange={onChange}
      />
    </Section>
  );
}
