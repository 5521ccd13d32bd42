import type { ReactElement } from 'react';

import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" tone="danger" accessibilityRole="alert">
      {message}
    </Text>
  );
}
