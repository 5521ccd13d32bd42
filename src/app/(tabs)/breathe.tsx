import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/presets/setup/setup-screen';

export default function BreatheRoute(): ReactElement {
  return <SetupScreen mode="breathe" />;
}
