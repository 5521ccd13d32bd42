import type { ReactElement, ReactNode } from 'react';

import { Button } from '../../ui/inputs/button';
import { EmptyState } from '../../ui/layout/empty-state';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { goBack, StackScreen } from '../navigation/stack-screen';

interface CompletionScreenProps {
  title: string;
  heading: string;
  message: string;
  children?: ReactNode;
}

export function CompletionScreen({
  title,
  heading,
  message,
  children,
}: CompletionScreenProps): ReactElement {
  useAnnouncement(heading);
  return (
    <StackScreen title={title} footer={<Button label="Done" onPress={goBack} />}>
      <EmptyState icon="check" title={heading} message={message} />
      {children}
    </StackScreen>
  );
}
