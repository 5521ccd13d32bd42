import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication, useValue } from '../../application/react/hooks';
import { startSetup } from '../../application/session/start-session';
import { AccentProvider } from '../../ui/theme/theme';
import { useModeParam } from '../navigation/use-mode-param';
import { CheckIn } from './check-in';

export function PreCheckInScreen(): ReactElement {
  const application = useApplication();
  const activeSession = useValue('activeSession');
  const mode = useModeParam();

  if (activeSession) return <Redirect href="/session" />;
  return (
    <AccentProvider name={mode}>
      <CheckIn
        title="Before you begin"
        // Someone who presses Start and locks the phone at once expects the timer to be running.
        shouldSkipInBackground
        onSubmit={(preClarity) => startSetup(application, mode, { preClarity })}
      />
    </AccentProvider>
  );
}
