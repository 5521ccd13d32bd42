import type { ReactElement } from 'react';

import { Dialog } from '../../ui/dialog';

interface DiscardDialogProps {
  isOpen: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ isOpen, onDiscard, onClose }: DiscardDialogProps): ReactElement {
  return (
    <Dialog
      isOpen={isOpen}
      title="Discard changes?"
      message="What you entered has not been saved."
      actions={[{ label: 'Discard', variant: 'destructive', onPress: onDiscard }]}
      closeLabel="Keep editing"
      onClose={onClose}
    />
  );
}
