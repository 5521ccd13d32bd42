import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useApplication, useObservable, useSessions } from '../../application/react/hooks';
import { repairDatabase, saveDatabaseCopy } from '../../application/storage/repair-database';
import { i18n } from '../../i18n/i18n';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { EmptyState } from '../../ui/layout/empty-state';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';
import { HistoryLoadScreen } from '../history/history-states';
import { goBack, StackScreen } from '../navigation/stack-screen';

export function RepairScreen(): ReactElement {
  const isCorrupt = useObservable(useApplication().storage.isCorrupt);
  const sessions = useSessions();
  if (!sessions) return <HistoryLoadScreen title={i18n.t('Repair')} />;
  return isCorrupt ? <RepairSteps sessionCount={sessions.length} /> : <RepairResult />;
}

function RepairSteps({ sessionCount }: { sessionCount: number }): ReactElement {
  const application = useApplication();
  const [isCopySaved, setIsCopySaved] = useState(false);
  const copy = useAsyncAction('storage', i18n.t('The copy could not be saved.'));
  const repair = useAsyncAction('storage', i18n.t('The repair failed.'));

  function saveCopy(): Promise<boolean> {
    repair.clearError();
    return copy.runAction(async () => {
      if ((await saveDatabaseCopy(application)) === 'saved') setIsCopySaved(true);
    });
  }

  const footer = (
    <>
      <Button
        label={i18n.t('Save a copy')}
        variant={isCopySaved ? 'secondary' : 'primary'}
        isBusy={copy.isBusy}
        isDisabled={repair.isBusy}
        onPress={saveCopy}
      />
      <Button
        label={isCopySaved ? i18n.t('Repair now') : i18n.t('Repair without a copy')}
        variant={isCopySaved ? 'primary' : 'plain'}
        isBusy={repair.isBusy}
        isDisabled={copy.isBusy}
        onPress={() => repair.runAction(() => repairDatabase(application))}
      />
    </>
  );

  return (
    <StackScreen
      title={i18n.t('Repair')}
      errorMessage={repair.errorMessage ?? copy.errorMessage}
      footer={footer}
    >
      <Text>
        {i18n.t(
          'The file that holds your data is damaged. A repair replaces it with a new file that has everything that can still be read, including {count, plural, one {# session} other {# sessions}}.',
          { count: sessionCount },
        )}
      </Text>
      <Text variant="secondary">
        {i18n.t(
          'Save a copy of the damaged file first: a recovery tool may find more in it. The copy is not encrypted, and it includes your notes.',
        )}
      </Text>
      {isCopySaved && <Banner icon="check" message={i18n.t('Copy saved.')} />}
    </StackScreen>
  );
}

function RepairResult(): ReactElement {
  const footer = (
    <>
      <Button label={i18n.t('Done')} onPress={goBack} />
      <Button
        label={i18n.t('Restore a backup')}
        variant="plain"
        onPress={() => router.replace('/restore')}
      />
    </>
  );
  return (
    <StackScreen title={i18n.t('Repair')} footer={footer}>
      <EmptyState
        icon="check"
        title={i18n.t('Your data is in order')}
        message={i18n.t('If anything is missing, merge a backup to bring it back.')}
      />
    </StackScreen>
  );
}
