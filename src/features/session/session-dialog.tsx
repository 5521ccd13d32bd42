import { useState, type ReactElement } from 'react';

import { getEndOptions, type Outcome } from '../../domain/session/progress';
import type { DialogAction } from '../../domain/session/session-controls';
import { i18n } from '../../i18n/i18n';
import { formatTotalDuration } from '../../text/time/format-duration';
import type { ButtonProps } from '../../ui/inputs/button';
import { DialogPanel } from '../../ui/overlays/dialog';
import { Overlay } from '../../ui/overlays/overlay';
import { ForgottenTimerPanel, type SessionPanelProps } from './forgotten-timer';
import { useProgress } from './use-progress';

interface SessionDialogProps extends SessionPanelProps {
  action: DialogAction;
}

/** The panel can change while the dialog is open, and iOS cannot swap one modal for another. */
export function SessionDialog({ action, ...panelProps }: SessionDialogProps): ReactElement {
  return (
    <Overlay isOpen onClose={panelProps.onClose}>
      {action === 'end' ? (
        <EndPanel {...panelProps} />
      ) : (
        <ForgottenTimerPanel {...panelProps} actionType={action} />
      )}
    </Overlay>
  );
}

function describeOutcome(outcome: Outcome, duration: string): string {
  switch (outcome) {
    case 'discarded':
      return i18n.t('It is under a minute long, so nothing will be logged.');
    case 'abandoned':
      return i18n.t('Time that you keep counts toward your totals. An abandoned session does not.');
    case 'completed':
      return i18n.t('Ending now logs {duration} as a completed session.', { duration });
  }
}

function EndPanel(props: SessionPanelProps): ReactElement {
  const { session, onConfirm, onClose } = props;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { outcome, isTimerForgotten } = useProgress(session, getEndOptions);
  const duration = useProgress(session, ({ actualSec }) => formatTotalDuration(actualSec));
  const endSession = (): void => onConfirm({ type: 'end' });
  const discardSession = (): void => onConfirm({ type: 'discard' });

  if (isConfirmingDiscard) {
    return (
      <DiscardPanel
        duration={duration}
        onDiscard={discardSession}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  const discardButton: ButtonProps = {
    label: i18n.t('Discard session'),
    variant: 'destructive',
    onPress: outcome === 'discarded' ? discardSession : () => setIsConfirmingDiscard(true),
  };
  if (isTimerForgotten) {
    return (
      <ForgottenTimerPanel {...props} actionType="endWithLength" otherButtons={[discardButton]} />
    );
  }
  const endButtons: ButtonProps[] =
    outcome === 'abandoned'
      ? [
          {
            label: i18n.t(
              'Keep {duration}',
              { duration },
              { comment: 'Counts this time as completed' },
            ),
            actionId: 'endAndKeep',
            onPress: () => onConfirm({ type: 'endAndKeep' }),
          },
          { label: i18n.t('End as abandoned'), variant: 'secondary', onPress: endSession },
        ]
      : [{ label: i18n.t('End session'), onPress: endSession }];
  return (
    <DialogPanel
      title={i18n.t('End this session?')}
      message={describeOutcome(outcome, duration)}
      actions={[...endButtons, discardButton]}
      onClose={onClose}
    />
  );
}

interface DiscardPanelProps {
  duration: string;
  onDiscard: () => void;
  onClose: () => void;
}

function DiscardPanel({ duration, onDiscard, onClose }: DiscardPanelProps): ReactElement {
  return (
    <DialogPanel
      title={i18n.t('Discard {duration}?', { duration })}
      message={i18n.t('This session will not be saved, and you cannot get it back.')}
      actions={[{ label: i18n.t('Discard'), variant: 'destructive', onPress: onDiscard }]}
      onClose={onClose}
    />
  );
}
