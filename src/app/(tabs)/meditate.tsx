import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/setup/setup-screen';

export default function MeditateRoute(): ReactElement {
  return <SetupScreen mode="meditate" />;
}
