import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text/format-count';
import { DialogPanel } from '../../ui/dialog';
import { Overlay } from '../../ui/overlay';

interface DataLossPanelProps {
  title: string;
  /** Follows the sentence that counts the sessions. */
  message: string;
  /** Undefined when the history cannot be counted. */
  lostSessionCount: number | undefined;
  /** Names the gesture, as in "Hold to delete". */
  confirmLabel: string;
  isBusy?: boolean;
  errorMessage?: string;
  onConfirm: () => unknown;
  onClose: () => void;
}

function describeLoss(sessionCount: number | undefined): string {
  if (sessionCount === undefined) return 'You will lose the sessions on this device.';
  if (sessionCount === 0) return 'You will lose no sessions.';
  return `You will lose ${formatCount(sessionCount, 'session')}.`;
}

/** Confirms an action that only a backup can undo. */
export function DataLossDialog({
  isOpen,
  ...panelProps
}: DataLossPanelProps & { isOpen: boolean }): ReactElement {
  return (
    <Overlay isOpen={isOpen} onClose={panelProps.onClose}>
      <DataLossPanel {...panelProps} />
    </Overlay>
  );
}

/** The content of the dialog, for a caller that changes panels inside one `Overlay`. */
export function DataLossPanel({
  message,
  lostSessionCount,
  confirmLabel,
  isBusy,
  onConfirm,
  ...panelProps
}: DataLossPanelProps): ReactElement {
  function openBackup(): void {
    panelProps.onClose();
    router.navigate('/backup');
  }

  return (
    <DialogPanel
      {...panelProps}
      message={`${describeLoss(lostSessionCount)} ${message}`}
      actions={[
        { label: 'Back up first', variant: 'secondary', isDisabled: isBusy, onPress: openBackup },
      ]}
      holdAction={{ label: confirmLabel, isBusy, onConfirm }}
    />
  );
}
