import type { ReactElement } from 'react';

import { SetupScreen } from '../../features/setup/setup-screen';

export default function BreatheRoute(): ReactElement {
  return <SetupScreen mode="breathe" />;
}
