import type { ReactElement } from 'react';

import { useAnnouncement } from '../layout/use-announcement';
import { Text } from '../theme/text';

export function FieldError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" tone="danger" accessibilityRole="alert">
      {message}
    </Text>
  );
}
