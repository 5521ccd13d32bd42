import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { useAnnouncement } from '../layout/use-announcement';
import { Text } from '../theme/text';

interface FieldErrorProps {
  message: string | undefined;
  style?: TextStyle;
}

export function FieldError({ message, style }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text variant="caption" tone="danger" accessibilityRole="alert" style={style}>
      {message}
    </Text>
  );
}
