import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/presets/setup/setup-screen';

export default function FocusRoute(): ReactElement {
  return <SetupScreen mode="focus" />;
}
