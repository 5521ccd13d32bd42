import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { getSetup } from '../../application/presets/setups';
import { useApplication, useValue } from '../../application/react/hooks';
import { requestNotificationsForStart, startSetup } from '../../application/session/start-session';
import { isDriftOff } from '../../domain/presets/preset';
import type { Mode } from '../../domain/session/session';
import { isTimerActive } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { Button, BUTTON_STYLES } from '../../ui/inputs/button';
import { Dialog } from '../../ui/overlays/dialog';
import { useAsyncAction } from '../feedback/use-async-action';

/** Fills a `FooterRow`. */
export function StartButton({ mode }: { mode: Mode }): ReactElement {
  const application = useApplication();
  const activeSession = useValue('activeSession');
  const { checkinsOn } = useValue('settings');
  const { runAction, isBusy, errorMessage, clearError } = useAsyncAction('session');
  const openSession = (): void => router.navigate('/session');

  async function openCheckInOrSession(): Promise<void> {
    if (checkinsOn && !isDriftOff(getSetup(application, mode).preset)) {
      await requestNotificationsForStart(application);
      router.navigate({ pathname: '/check-in', params: { mode } });
    } else {
      await startSetup(application, mode);
      openSession();
    }
  }

  function handlePress(): void {
    // Android cancels a second permission request, and the session would start behind the first.
    if (!isBusy) void runAction(openCheckInOrSession);
  }

  if (isTimerActive(activeSession))
    return (
      <Button
        label={i18n.t('Return to session')}
        style={BUTTON_STYLES.fill}
        onPress={openSession}
      />
    );
  return (
    <>
      <Button label={i18n.t('Start')} style={BUTTON_STYLES.fill} onPress={handlePress} />
      <Dialog
        isOpen={errorMessage !== undefined}
        title={i18n.t('The session did not start')}
        message={errorMessage}
        closeLabel={i18n.t('OK')}
        onClose={clearError}
      />
    </>
  );
}
