import type { ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getEndOptions } from '../../domain/session/end-options';
import type { Outcome } from '../../domain/session/outcome';
import { formatCount } from '../../domain/text/format-count';
import { formatDuration } from '../../domain/time/format-duration';
import type { ButtonProps } from '../../ui/inputs/button';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { RealLengthPanel } from './real-length-panel';
import { getMsUntilNextSecond, useProgress } from './use-progress';

function describeOutcome(outcome: Outcome, actualSec: number): string {
  // Rounded down to whole minutes, so that the message does not change every second.
  const length = formatDuration(actualSec - (actualSec % 60));
  switch (outcome) {
    case 'discarded':
      return 'It is under a minute long, so nothing will be logged.';
    case 'abandoned':
      return `Ending now logs ${length} as an abandoned session.`;
    case 'completed':
      return `Ending now logs ${length} as a completed session.`;
  }
}

interface EndDialogProps {
  session: ActiveSession;
  onConfirm: (action: SessionAction) => void;
  onClose: () => void;
}

/** The panel can change while the dialog is open, and iOS cannot swap one modal for another. */
export function EndDialog(props: EndDialogProps): ReactElement {
  return (
    <Overlay isOpen onClose={props.onClose}>
      <EndPanel {...props} />
    </Overlay>
  );
}

function EndPanel({ session, onConfirm, onClose }: EndDialogProps): ReactElement {
  const progress = useProgress(session, getMsUntilNextSecond);
  const { outcome, keepableRoundCount, needsRealLength } = getEndOptions(progress);

  if (needsRealLength) {
    return (
      <RealLengthPanel
        timerSec={progress.actualSec}
        onConfirm={(actualSec) => onConfirm({ type: 'endWithLength', actualSec })}
        onClose={onClose}
      />
    );
  }

  const endAction: ButtonProps = {
    label: 'End session',
    onPress: () => onConfirm({ type: 'end' }),
  };
  const keepAction: ButtonProps = {
    label: `Keep ${formatCount(keepableRoundCount, 'finished round')}`,
    onPress: () => onConfirm({ type: 'endWithFinishedRounds' }),
  };
  return (
    <DialogPanel
      title="End this session?"
      message={describeOutcome(outcome, progress.actualSec)}
      actions={
        keepableRoundCount > 0 ? [keepAction, { ...endAction, variant: 'secondary' }] : [endAction]
      }
      onClose={onClose}
    />
  );
}
