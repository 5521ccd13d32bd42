import type { ComponentProps, ReactElement } from 'react';

import { useLayout } from '../../ui/use-layout';
import { StackScreen } from '../navigation/stack-screen';
import { CenteredColumn } from './centered-column';

/** Centers `figure` and `children` together, or each in a pane of its own. */
export function CenteredScreen({
  figure,
  children,
  ...screenProps
}: ComponentProps<typeof StackScreen>): ReactElement {
  const { hasTwoPanes } = useLayout();
  return (
    <StackScreen {...screenProps} figure={hasTwoPanes ? figure : undefined}>
      <CenteredColumn>
        {!hasTwoPanes && figure}
        {children}
      </CenteredColumn>
    </StackScreen>
  );
}
