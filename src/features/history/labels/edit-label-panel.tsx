import { useMemo, useState, type ReactElement } from 'react';

import { getKnownLabels, replaceLabel } from '../../../application/history/labels';
import { useApplication, useSelector, useSessions } from '../../../application/react/hooks';
import {
  areLabelsEqual,
  createFilterPredicate,
  findLabel,
  normalizeLabel,
} from '../../../domain/history/labels';
import { MAX_LABEL_LENGTH } from '../../../domain/session/session';
import { formatCount } from '../../../domain/text/format-text';
import { TextField } from '../../../ui/inputs/text-field';
import { DialogPanel } from '../../../ui/overlays/dialog';
import { Overlay } from '../../../ui/overlays/overlay';
import { useAsyncAction } from '../../feedback/use-async-action';

interface EditLabelPanelProps {
  label: string;
  onReplaced: (label: string | undefined) => unknown;
  onClose: () => void;
}

/** The content of an `Overlay` that renames, merges or removes a label everywhere. */
export function EditLabelPanel({ label, onReplaced, onClose }: EditLabelPanelProps): ReactElement {
  const application = useApplication();
  const labels = useSelector(getKnownLabels);
  const sessions = useSessions();
  const { runAction, isBusy, errorMessage } = useAsyncAction('labels');
  const [text, setText] = useState(label);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const sessionCount = useMemo(
    () => sessions?.filter(createFilterPredicate({ mode: 'all', label })).length,
    [sessions, label],
  );
  const newLabel = normalizeLabel(text);
  const mergeTarget = areLabelsEqual(label, newLabel) ? undefined : findLabel(labels, newLabel);

  async function saveReplacement(replacement: string | undefined): Promise<void> {
    if (!(await runAction(() => replaceLabel(application, label, replacement)))) return;
    onReplaced(replacement);
    onClose();
  }

  return isConfirmingRemoval ? (
    <DialogPanel
      key="remove"
      title={`Remove “${label}”?`}
      message="Its sessions stay in your history, without a label. This cannot be undone."
      errorMessage={errorMessage}
      actions={[
        {
          label: 'Remove',
          variant: 'destructive',
          isBusy,
          onPress: () => saveReplacement(undefined),
        },
      ]}
      onClose={() => setIsConfirmingRemoval(false)}
    />
  ) : (
    <DialogPanel
      key="rename"
      title="Edit label"
      message={
        sessionCount ? `A change applies to ${formatCount(sessionCount, 'session')}.` : undefined
      }
      errorMessage={errorMessage}
      actions={[
        {
          label: mergeTarget === undefined ? 'Rename' : 'Merge',
          isBusy,
          isDisabled: newLabel === undefined,
          onPress: () => saveReplacement(mergeTarget ?? newLabel),
        },
        {
          label: 'Remove label',
          variant: 'destructive',
          isDisabled: isBusy,
          onPress: () => setIsConfirmingRemoval(true),
        },
      ]}
      onClose={onClose}
    >
      <TextField
        label="Name"
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        error={newLabel === undefined ? 'Enter a name' : undefined}
        hint={mergeTarget && `“${mergeTarget}” exists. Merging the two cannot be undone.`}
        onChangeText={setText}
      />
    </DialogPanel>
  );
}
