import type { ReactElement, ReactNode } from 'react';

import { i18n } from '../../i18n/i18n';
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
    <StackScreen title={title} footer={<Button label={i18n.t('Done')} onPress={goBack} />}>
      <EmptyState icon="check" title={heading} message={message} />
      {children}
    </StackScreen>
  );
}
