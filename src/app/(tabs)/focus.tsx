import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/setup/setup-screen';

export default function FocusRoute(): ReactElement {
  return <SetupScreen mode="focus" />;
}
