import type { ReactElement } from 'react';

import { IconButton } from '../../ui/inputs/icon-button';

/** Scrolls the session list to the day of the selected heatmap cell. */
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
