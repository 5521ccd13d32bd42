import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { useApplication, useObservable, useSessions } from '../../application/react/hooks';
import { repairDatabase, saveDatabaseCopy } from '../../application/storage/repair-database';
import { formatCount } from '../../domain/text/format-text';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { EmptyState } from '../../ui/layout/empty-state';
import { Text } from '../../ui/theme/text';
import { useAsyncAction } from '../feedback/use-async-action';
import { HistoryLoadScreen } from '../history/history-states';
import { goBack, StackScreen } from '../navigation/stack-screen';

const TITLE = 'Repair';

export function RepairScreen(): ReactElement {
  const isCorrupt = useObservable(useApplication().storage.isCorrupt);
  const sessions = useSessions();
  if (!sessions) return <HistoryLoadScreen title={TITLE} />;
  return isCorrupt ? <RepairSteps sessionCount={sessions.length} /> : <RepairResult />;
}

function RepairSteps({ sessionCount }: { sessionCount: number }): ReactElement {
  const application = useApplication();
  const [isCopySaved, setIsCopySaved] = useState(false);
  const copy = useAsyncAction('storage', 'The copy could not be saved.');
  const repair = useAsyncAction('storage', 'The repair failed.');

  function saveCopy(): Promise<boolean> {
    repair.clearError();
    return copy.runAction(async () => {
      if ((await saveDatabaseCopy(application)) === 'saved') setIsCopySaved(true);
    });
  }

  const footer = (
    <>
      <Button
        label="Save a copy"
        variant={isCopySaved ? 'secondary' : 'primary'}
        isBusy={copy.isBusy}
        isDisabled={repair.isBusy}
        onPress={saveCopy}
      />
      <Button
        label={isCopySaved ? 'Repair now' : 'Repair without a copy'}
        variant={isCopySaved ? 'primary' : 'plain'}
        isBusy={repair.isBusy}
        isDisabled={copy.isBusy}
        onPress={() => repair.runAction(() => repairDatabase(application))}
      />
    </>
  );

  return (
    <StackScreen
      title={TITLE}
      errorMessage={repair.errorMessage ?? copy.errorMessage}
      footer={footer}
    >
      <Text>
        The file that holds your data is damaged. A repair replaces it with a new file that has
        everything that can still be read, including {formatCount(sessionCount, 'session')}.
      </Text>
      <Text variant="secondary">
        Save a copy of the damaged file first: a recovery tool may find more in it. The copy is not
        encrypted, and it includes your notes.
      </Text>
      {isCopySaved && <Banner icon="check" message="Copy saved." />}
    </StackScreen>
  );
}

function RepairResult(): ReactElement {
  const footer = (
    <>
      <Button label="Done" onPress={goBack} />
      <Button label="Restore a backup" variant="plain" onPress={() => router.replace('/restore')} />
    </>
  );
  return (
    <StackScreen title={TITLE} footer={footer}>
      <EmptyState
        icon="check"
        title="Your data is in order"
        message="If anything is missing, merge a backup to bring it back."
      />
    </StackScreen>
  );
}
