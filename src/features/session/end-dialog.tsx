import type { ReactElement } from 'react';

import type { ActiveSession } from '../../domain/session/active-session';
import type { SessionAction } from '../../domain/session/command';
import { getEndOptions } from '../../domain/session/end-options';
import type { Outcome } from '../../domain/session/outcome';
import { formatCount } from '../../domain/text/format-count';
import { formatDuration } from '../../domain/time/format-duration';
import type { ButtonProps } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { RealLengthDialog } from './real-length-dialog';
import { getMsUntilNextSecond, useProgress } from './use-progress';

function describeOutcome(outcome: Outcome, actualSec: number): string {
  // Whole minutes keep the text still while it is being read.
  const length = formatDuration(actualSec - (actualSec % 60));
  switch (outcome) {
    case 'discarded':
      return 'It is under a minute long, so nothing will be logged.';
    case 'abandoned':
      return `Ending now logs an abandoned session of ${length}.`;
    case 'completed':
      return `Ending now logs a completed session of ${length}.`;
  }
}

interface EndDialogProps {
  session: ActiveSession;
  onConfirm: (action: SessionAction) => void;
  onClose: () => void;
}

export function EndDialog({ session, onConfirm, onClose }: EndDialogProps): ReactElement {
  const progress = useProgress(session, getMsUntilNextSecond);
  const { outcome, keepableRoundCount, needsRealLength } = getEndOptions(progress);

  if (needsRealLength) {
    return (
      <RealLengthDialog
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
    <Dialog
      isOpen
      title="End this session?"
      message={describeOutcome(outcome, progress.actualSec)}
      actions={
        keepableRoundCount > 0 ? [keepAction, { ...endAction, variant: 'secondary' }] : [endAction]
      }
      onClose={onClose}
    />
  );
}
