import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication } from '../../application/react/application-context';
import { useValue } from '../../application/react/store-hooks';
import { startSetup } from '../../application/session/start-session';
import { MODES } from '../../domain/session/mode';
import { AccentProvider } from '../../ui/theme';
import { NotFoundScreen } from '../navigation/not-found-screen';
import { CheckIn } from './check-in';

export function PreCheckInScreen(): ReactElement {
  const application = useApplication();
  const activeSession = useValue('activeSession');
  const parameters = useLocalSearchParams();
  const mode = MODES.find((candidate) => candidate === parameters.mode);

  if (activeSession) return <Redirect href="/session" />;
  if (!mode) return <NotFoundScreen />;
  return (
    <AccentProvider name={mode}>
      <CheckIn
        title="Before you begin"
        onSubmit={(clarity) => startSetup(application, mode, clarity)}
      />
    </AccentProvider>
  );
}
