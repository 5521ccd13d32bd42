import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement } from 'react';

import { i18n } from '../../i18n/i18n';
import { Dialog } from '../../ui/overlays/dialog';
import { goBack } from './stack-screen';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set it once the form is saved. The guard then goes back without asking. */
  isFinished: boolean;
}

/** Asks before a back button or a swipe leaves a route that has unsaved input. */
export function DiscardGuard({ hasChanges, isFinished }: DiscardGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) goBack();
  }, [isFinished]);

  function discardChanges(): void {
    setBlockedAction(undefined);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <Dialog
      isOpen={blockedAction !== undefined}
      title={i18n.t('Discard changes?')}
      message={i18n.t('What you entered has not been saved.')}
      actions={[{ label: i18n.t('Discard'), variant: 'destructive', onPress: discardChanges }]}
      closeLabel={i18n.t('Keep editing')}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
