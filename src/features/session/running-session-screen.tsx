import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useObservable } from '../../application/react/hooks';
import { hasHapticGuidance } from '../../domain/breath/breath-guidance';
import type { ActiveSession } from '../../domain/session/active-session';
import { canExtendPhase, EXTENSION_MIN, type SessionAction } from '../../domain/session/command';
import { isBreak } from '../../domain/session/timeline';
import { Button } from '../../ui/inputs/button';
import { useFontScale } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { NotificationBanner } from '../notifications/notification-status';
import { MixerButton } from '../sound/mixer-button';
import { SoundNotice } from '../sound/sound-notice';
import { CenteredScreen } from './centered-screen';
import { EndDialog } from './end-dialog';
import { SessionFigure } from './session-figure';
import { SessionHeading } from './session-heading';
import { usePhase, type PhaseProps } from './use-progress';

const SAVE_PENDING_MESSAGE = 'This session is not saved yet. The app will keep trying.';
const DISK_FULL_MESSAGE =
  'This session is not saved yet. Free up some storage, and it will be saved by itself.';

export function RunningSessionScreen({ session }: { session: ActiveSession }): ReactElement {
  const { sessionController } = useApplication();
  const isSavePending = useObservable(sessionController.isSavePending);
  const isDiskFull = useObservable(sessionController.saveFault) === 'disk-full';
  const savePendingMessage = isDiskFull ? DISK_FULL_MESSAGE : SAVE_PENDING_MESSAGE;
  const { runAction, errorMessage } = useAsyncAction('session');
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const phase = usePhase(session);

  function dispatchAction(action: SessionAction): void {
    setIsEndDialogOpen(false);
    void runAction(() => sessionController.dispatchAction(action));
  }

  function requestEnd(): void {
    if (session.kind === 'finalBreak') dispatchAction({ type: 'end' });
    else setIsEndDialogOpen(true);
  }

  return (
    <CenteredScreen
      title={session.preset.name}
      banner={
        <>
          <NotificationBanner />
          <SoundNotice />
        </>
      }
      figure={<SessionFigure session={session} phase={phase} />}
      errorMessage={isSavePending ? savePendingMessage : errorMessage}
      footer={
        <SessionControls
          session={session}
          phase={phase}
          onAction={dispatchAction}
          onEnd={requestEnd}
        />
      }
    >
      <SessionHeading session={session} phase={phase} />
      {isEndDialogOpen && (
        <EndDialog
          session={session}
          onConfirm={dispatchAction}
          onClose={() => setIsEndDialogOpen(false)}
        />
      )}
    </CenteredScreen>
  );
}

interface SessionControlsProps extends PhaseProps {
  onAction: (action: SessionAction) => void;
  onEnd: () => void;
}

function SessionControls({ session, phase, onAction, onEnd }: SessionControlsProps): ReactElement {
  // With large text, the longer label takes width from End instead of wrapping.
  const phaseButtonStyle = [styles.secondaryButton, { flex: useFontScale() }];
  const isPaused = session.status === 'paused';
  return (
    <>
      <View style={styles.row}>
        <Button variant="secondary" style={styles.secondaryButton} label="End" onPress={onEnd} />
        {canExtendPhase(phase) && (
          <Button
            variant="secondary"
            style={phaseButtonStyle}
            label={`+${EXTENSION_MIN} min`}
            onPress={() => onAction({ type: 'extend' })}
          />
        )}
        {isBreak(phase) && session.kind !== 'finalBreak' && (
          <Button
            variant="secondary"
            style={phaseButtonStyle}
            label="Skip break"
            onPress={() => onAction({ type: 'skipBreak' })}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button
          variant={hasHapticGuidance(session.preset) ? 'secondary' : 'primary'}
          style={styles.mainButton}
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => onAction({ type: isPaused ? 'resume' : 'pause' })}
        />
        {session.kind !== 'finalBreak' && <MixerButton mode={session.preset.mode} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondaryButton: { flex: 1, paddingHorizontal: SPACING.xs },
  mainButton: { flex: 1, minHeight: SIZES.mainButton },
});
