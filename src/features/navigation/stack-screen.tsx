import type { ReactElement } from 'react';

import { Screen, type ScreenProps } from '../../ui/layout/screen';
import { goBack } from './go-back';

/** A screen above the tabs, with a title and a back button. */
export function StackScreen(props: ScreenProps & { title: string }): ReactElement {
  return <Screen onBack={goBack} {...props} />;
}
