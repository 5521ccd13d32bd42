import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { useApplication } from '../../application/react/application-context';
import { useObservable } from '../../application/react/store-hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { SPACING } from '../../ui/tokens';
import { useAsyncAction } from '../feedback/use-async-action';
import { SoundNotice } from '../mixer/sound-notice';
import { StackScreen } from '../navigation/stack-screen';
import { CenteredColumn } from './centered-column';
import { EndDialog } from './end-dialog';
import { NotificationBanner } from './notification-banner';
import { SessionBloom } from './session-bloom';
import { SessionControls } from './session-controls';
import { SessionDial } from './session-dial';
import { getMsUntilPhaseEnd, useProgress } from './use-progress';

const MAX_FIGURE_SIZE = 480;
const FIGURE_TO_WINDOW_HEIGHT_RATIO = 0.45;
const SAVE_PENDING_MESSAGE =
  'This session is not saved yet. Free up some storage, and it will be saved by itself.';

export function RunningSessionScreen({ session }: { session: ActiveSession }): ReactElement {
  const { sessionController } = useApplication();
  const isSavePending = useObservable(sessionController.isSavePending);
  const { runAction, errorMessage } = useAsyncAction('session');
  const [isEndDialogOpen, setIsEndDialogOpen] = useState(false);
  const { phase } = useProgress(session, getMsUntilPhaseEnd);
  const { width, height } = useWindowDimensions();
  const size = Math.min(
    width - 2 * SPACING.xl,
    height * FIGURE_TO_WINDOW_HEIGHT_RATIO,
    MAX_FIGURE_SIZE,
  );
  const { preset } = session;

  function dispatchAction(action: SessionAction): void {
    setIsEndDialogOpen(false);
    void runAction(() => sessionController.dispatchAction(action));
  }

  function requestEnd(): void {
    if (session.isFinalBreak) dispatchAction({ type: 'end' });
    else setIsEndDialogOpen(true);
  }

  return (
    <StackScreen
      title={preset.name}
      banner={
        <>
          <NotificationBanner />
          <SoundNotice />
        </>
      }
      errorMessage={isSavePending ? SAVE_PENDING_MESSAGE : errorMessage}
      footer={
        <SessionControls
          session={session}
          phase={phase}
          onAction={dispatchAction}
          onEnd={requestEnd}
        />
      }
    >
      <CenteredColumn>
        {preset.mode === 'breathe' ? (
          <SessionBloom session={session} pattern={preset} size={size} />
        ) : (
          <SessionDial session={session} phase={phase} size={size} />
        )}
      </CenteredColumn>
      {isEndDialogOpen && (
        <EndDialog
          session={session}
          onConfirm={dispatchAction}
          onClose={() => setIsEndDialogOpen(false)}
        />
      )}
    </StackScreen>
  );
}
