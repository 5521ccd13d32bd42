import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useValue } from '../../application/react/hooks';

export function LastModeRedirect(): ReactElement {
  const lastMode = useValue('lastMode');
  return <Redirect href={`/${lastMode}`} />;
}
