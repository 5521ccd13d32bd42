import { useState, type ReactElement } from 'react';

import { useApplication, useObservable } from '../../application/react/hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { useAsyncAction } from '../feedback/use-async-action';
import { NotificationBanner } from '../notifications/notification-banner';
import { SoundNotice } from '../sound/sound-notice';
import { CenteredScreen } from './centered-screen';
import { EndDialog } from './end-dialog';
import { SessionControls } from './session-controls';
import { SessionFigure } from './session-figure';
import { SessionHeading } from './session-heading';
import { usePhase } from './use-progress';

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
