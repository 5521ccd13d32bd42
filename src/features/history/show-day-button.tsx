import type { ReactElement } from 'react';

import { IconButton } from '../../ui/icon-button';

/** Leads from a selected heatmap cell to its day in the session list. */
export function ShowDayButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <IconButton
      icon="list"
      label="Show this day's sessions"
      variant="tinted"
      size="small"
      onPress={onPress}
    />
  );
}
