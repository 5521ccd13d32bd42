import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/presets/setup/setup-screen';

export default function MeditateRoute(): ReactElement {
  return <SetupScreen mode="meditate" />;
}
