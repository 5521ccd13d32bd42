import { useState, type ReactElement } from 'react';

import {
  formatLineRanges,
  type SkippedRowGroup,
} from '../../../domain/transfer/import/group-skipped-rows';
import { Button } from '../../../ui/inputs/button';
import { Row } from '../../../ui/layout/row';

const INITIAL_RANGE_COUNT = 12;
const ADDED_RANGE_COUNT = 200;

export function SkippedRowsItem({ reason, rowCount, lineRanges }: SkippedRowGroup): ReactElement {
  const [visibleCount, setVisibleCount] = useState(INITIAL_RANGE_COUNT);
  const hasMore = lineRanges.length > visibleCount;
  const lines = formatLineRanges(lineRanges.slice(0, visibleCount));
  return (
    <>
      <Row
        label={reason}
        detail={`${rowCount === 1 ? 'Line' : 'Lines'} ${lines}${hasMore ? ', …' : ''}`}
      />
      {hasMore && (
        <Button
          label="Show more lines"
          variant="plain"
          onPress={() => setVisibleCount(visibleCount + ADDED_RANGE_COUNT)}
        />
      )}
    </>
  );
}
