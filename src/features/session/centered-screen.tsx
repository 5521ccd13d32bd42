import type { ComponentProps, ReactElement } from 'react';

import { useLayout } from '../../ui/layout/use-layout';
import { StackScreen } from '../navigation/stack-screen';
import { CenteredColumn } from './centered-column';

/**
 * Centers `figure` above `children`, or beside them on a phone in landscape. `banner` comes last,
 * so that it cannot push them out of view.
 */
export function CenteredScreen({
  figure,
  children,
  banner,
  ...screenProps
}: ComponentProps<typeof StackScreen>): ReactElement {
  const { isLandscapePhone } = useLayout();
  return (
    <StackScreen {...screenProps} figure={isLandscapePhone ? figure : undefined}>
      <CenteredColumn>
        {!isLandscapePhone && figure}
        {children}
      </CenteredColumn>
      {banner}
    </StackScreen>
  );
}
