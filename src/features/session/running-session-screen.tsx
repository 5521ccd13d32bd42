import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable } from '../../application/react/hooks';
import { useClock } from '../../application/react/system';
import { updateSettings } from '../../application/settings/update-settings';
import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getProgress } from '../../domain/session/progress';
import {
  getDialogAction,
  type ControlAction,
  type DialogAction,
} from '../../domain/session/session-controls';
import { i18n } from '../../i18n/i18n';
import { getPresetLabel } from '../../text/presets/preset-names';
import { IconButton } from '../../ui/inputs/icon-button';
import { ScreenHeader } from '../../ui/layout/screen';
import { useLayout } from '../../ui/layout/use-layout';
import { AccentProvider } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { ActiveLabelButton } from '../history/labels/label-controls';
import { goBack } from '../navigation/stack-screen';
import { NotificationBanner } from '../notifications/notification-status';
import { SoundNotice } from '../sound/sound-notice';
import { CenteredScreen } from './centered-screen';
import { FadingControls, useControlsFade } from './fading-controls';
import { SessionControls } from './session-controls';
import { SessionDialog } from './session-dialog';
import { SessionFigure } from './session-figure';
import { SessionHeading } from './session-heading';
import { useAreDigitsHidden } from './session-time';
import { usePhaseProps } from './use-progress';

function useSavePendingMessage(): string | undefined {
  const { sessionController } = useApplication();
  const isSavePending = useObservable(sessionController.isSavePending);
  const isDiskFull = useObservable(sessionController.saveFault) === 'disk-full';
  if (!isSavePending) return undefined;
  return isDiskFull
    ? i18n.t('This session is not saved yet. Free up some storage, and it will be saved by itself.')
    : i18n.t('This session is not saved yet. The app will keep trying.');
}

export function RunningSessionScreen({ session }: { session: ActiveSession }): ReactElement {
  const application = useApplication();
  const clock = useClock();
  const { isLandscapePhone } = useLayout();
  const { runAction, errorMessage } = useAsyncAction('session');
  const savePendingMessage = useSavePendingMessage();
  const [dialogAction, setDialogAction] = useState<DialogAction>();
  const phaseProps = usePhaseProps(session);
  const { mode } = session.preset;
  const { isFaded, showControls } = useControlsFade(
    mode !== 'focus' && phaseProps.activity === 'practice' && dialogAction === undefined,
  );

  function dispatchAction(action: SessionAction): void {
    setDialogAction(undefined);
    void runAction(() => application.sessionController.dispatchAction(action));
  }

  function handleControl(type: ControlAction): void {
    const action = getDialogAction(type, session, getProgress(session, clock.getNowMs()));
    if (action) setDialogAction(action);
    else dispatchAction({ type });
  }

  /** Returns false, which leaves the touch to the control under it. */
  function observeTouch(): boolean {
    showControls();
    return false;
  }

  return (
    <AccentProvider name={phaseProps.activity === 'break' ? 'breathe' : mode}>
      <View
        testID="running-session"
        style={styles.screen}
        onStartShouldSetResponderCapture={observeTouch}
      >
        <CenteredScreen
          header={
            <FadingControls isFaded={isFaded}>
              <SessionHeader
                session={session}
                onDigitsHiddenChange={(digitsHidden) =>
                  runAction(() => updateSettings(application, { digitsHidden }))
                }
              />
            </FadingControls>
          }
          figure={
            <>
              <SessionFigure {...phaseProps} />
              {/* In landscape, the controls leave no height for a banner in their pane. */}
              {isLandscapePhone && (
                <View style={styles.figureBanner}>
                  <SoundNotice />
                </View>
              )}
            </>
          }
          banner={
            <>
              {!isLandscapePhone && <SoundNotice />}
              <NotificationBanner />
            </>
          }
          errorMessage={savePendingMessage ?? errorMessage}
          footer={
            <FadingControls isFaded={isFaded} style={styles.controls}>
              <SessionControls session={session} onAction={handleControl} />
            </FadingControls>
          }
        >
          <SessionHeading {...phaseProps} />
        </CenteredScreen>
        {dialogAction && (
          <SessionDialog
            action={dialogAction}
            session={session}
            onConfirm={dispatchAction}
            onClose={() => setDialogAction(undefined)}
          />
        )}
      </View>
    </AccentProvider>
  );
}

interface SessionHeaderProps {
  session: ActiveSession;
  onDigitsHiddenChange: (areDigitsHidden: boolean) => unknown;
}

function SessionHeader({ session, onDigitsHiddenChange }: SessionHeaderProps): ReactElement {
  const areDigitsHidden = useAreDigitsHidden(session);
  return (
    <ScreenHeader
      title={session.label ?? getPresetLabel(session.preset)}
      onBack={goBack}
      action={
        <>
          {session.kind === 'practice' && <ActiveLabelButton session={session} />}
          {session.preset.mode !== 'focus' && (
            <IconButton
              icon={areDigitsHidden ? 'eye' : 'eyeOff'}
              tone="secondaryText"
              label={areDigitsHidden ? i18n.t('Show the time') : i18n.t('Hide the time')}
              onPress={() => onDigitsHiddenChange(!areDigitsHidden)}
            />
          )}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  figureBanner: { alignSelf: 'stretch', padding: SPACING.sm },
  controls: { gap: SPACING.sm },
});
