import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useApplication, useObservable } from '../../application/react/hooks';
import { joinSentences } from '../../i18n/formatters';
import { i18n } from '../../i18n/i18n';
import { DialogPanel } from '../../ui/overlays/dialog';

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

function describeLoss(sessionCount: number | undefined, hasDamage: boolean): string {
  if (sessionCount === undefined) return i18n.t('You will lose the sessions on this device.');
  if (sessionCount === 0) {
    return hasDamage
      ? i18n.t('You will lose the damaged records that a backup leaves out.')
      : i18n.t('You will lose no sessions.');
  }
  return hasDamage
    ? i18n.t(
        'You will lose {count, plural, one {# session} other {# sessions}}, and the damaged records that a backup leaves out.',
        { count: sessionCount },
      )
    : i18n.t('You will lose {count, plural, one {# session} other {# sessions}}.', {
        count: sessionCount,
      });
}

/** The content of an `Overlay` that confirms an action that only a backup can undo. */
export function DataLossPanel({
  message,
  lostSessionCount,
  confirmLabel,
  isBusy,
  onConfirm,
  ...panelProps
}: DataLossPanelProps): ReactElement {
  const { storage } = useApplication();
  const isCorrupt = useObservable(storage.isCorrupt);
  const hasDamage = useObservable(storage.invalidRowKeys).length > 0 || isCorrupt;

  function openBackup(): void {
    panelProps.onClose();
    router.navigate('/backup');
  }

  return (
    <DialogPanel
      {...panelProps}
      message={joinSentences(describeLoss(lostSessionCount, hasDamage), message)}
      actions={[
        {
          label: i18n.t('Back up first'),
          variant: 'secondary',
          isDisabled: isBusy,
          onPress: openBackup,
        },
      ]}
      holdAction={{ label: confirmLabel, isBusy, onConfirm }}
    />
  );
}
