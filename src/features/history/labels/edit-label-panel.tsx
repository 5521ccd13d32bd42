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
import { i18n } from '../../../i18n/i18n';
import { TextField } from '../../../ui/inputs/text-field';
import { DialogPanel } from '../../../ui/overlays/dialog';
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
      title={i18n.t('Remove “{label}”?', { label })}
      message={i18n.t('Its sessions stay in your history, without a label. This cannot be undone.')}
      errorMessage={errorMessage}
      actions={[
        {
          label: i18n.t('Remove'),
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
      title={i18n.t('Edit label')}
      message={
        sessionCount
          ? i18n.t(
              '{count, plural, one {A change applies to # session.} other {A change applies to # sessions.}}',
              { count: sessionCount },
            )
          : undefined
      }
      errorMessage={errorMessage}
      actions={[
        {
          label: mergeTarget === undefined ? i18n.t('Rename') : i18n.t('Merge'),
          isBusy,
          isDisabled: newLabel === undefined,
          onPress: () => saveReplacement(mergeTarget ?? newLabel),
        },
        {
          label: i18n.t('Remove label'),
          variant: 'destructive',
          isDisabled: isBusy,
          onPress: () => setIsConfirmingRemoval(true),
        },
      ]}
      onClose={onClose}
    >
      <TextField
        label={i18n.t('Name')}
        value={text}
        maxLength={MAX_LABEL_LENGTH}
        returnKeyType="done"
        error={newLabel === undefined ? i18n.t('Enter a name') : undefined}
        hint={
          mergeTarget &&
          i18n.t('“{label}” exists. Merging the two cannot be undone.', { label: mergeTarget })
        }
        onChangeText={setText}
      />
    </DialogPanel>
  );
}
