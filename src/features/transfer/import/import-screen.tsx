import { useState, type ReactElement } from 'react';

import { useApplication } from '../../../application/react/hooks';
import {
  importSessions,
  loadCsvTable,
  pickCsvFile,
  previewTable,
} from '../../../application/transfer/import/import-sessions';
import { sampleColumns } from '../../../domain/transfer/import/read-csv-table';
import type { ImportChoices, ParsedCsv } from '../../../domain/transfer/import/session-parser';
import { suggestMapping } from '../../../domain/transfer/import/suggest-mapping';
import { TransferError } from '../../../domain/transfer/transfer-error';
import { i18n } from '../../../i18n/i18n';
import { Button } from '../../../ui/inputs/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { ProgressIndicator } from '../../../ui/layout/progress-indicator';
import { NewBadges } from '../../badges/new-badges';
import { StackScreen } from '../../navigation/stack-screen';
import { CompletionScreen } from '../completion-screen';
import { useTransferAction } from '../use-transfer-action';
import { ExportLocations } from './export-locations';
import { ChoiceButtons, ImportReview, type ImportDraft, type LoadedFile } from './import-review';

interface ImportResult {
  importedCount: number;
  sessionIds: string[];
}

export function ImportScreen(): ReactElement {
  const application = useApplication();
  const [draft, setDraft] = useState<ImportDraft>();
  const [isWriting, setIsWriting] = useState(false);
  const [result, setResult] = useState<ImportResult>();
  const { runAction, isBusy, showProgress, progressFraction, errorMessage } = useTransferAction(
    'import',
    i18n.t('The import failed, and your history is unchanged.'),
  );

  async function showPreview(file: LoadedFile, choices: ImportChoices): Promise<void> {
    // The user can change a choice again before this preview is ready.
    const completeDraft = (outcome: Pick<ImportDraft, 'preview' | 'error'>): void =>
      setDraft((latest) => (latest?.choices === choices ? { file, choices, ...outcome } : latest));
    try {
      const options = { ...choices, onProgress: showProgress };
      completeDraft({ preview: await previewTable(application, file.table, options) });
    } catch (error) {
      completeDraft(error instanceof TransferError ? { error } : {});
      if (!(error instanceof TransferError)) throw error;
    }
  }

  async function changeChoices(choices: ImportChoices): Promise<void> {
    if (!draft) return;
    setDraft({ ...draft, choices });
    await runAction(() => showPreview(draft.file, choices));
  }

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickCsvFile(application);
      if (!pickedFile) return;
      const table = await loadCsvTable(application, pickedFile.text, showProgress);
      const file = { name: pickedFile.name, table, columns: sampleColumns(table) };
      const choices = { mapping: table.format ? undefined : suggestMapping(file.columns) };
      setDraft({ file, choices });
      await showPreview(file, choices);
    } catch (error) {
      // An error about this file must not appear under the preview of the previous one.
      setDraft(undefined);
      throw error;
    }
  }

  async function confirmImport({ sessions }: ParsedCsv): Promise<void> {
    setIsWriting(true);
    await runAction(async () => {
      const importedCount = await importSessions(application, sessions, showProgress);
      setResult({ importedCount, sessionIds: sessions.map(({ id }) => id) });
      setDraft(undefined);
    });
    setIsWriting(false);
  }

  const title = i18n.t('Import', {}, { comment: 'A screen title and a row that opens it' });
  if (result) {
    return (
      <CompletionScreen
        title={title}
        heading={i18n.t('{count, plural, one {# session imported} other {# sessions imported}}', {
          count: result.importedCount,
        })}
        message={i18n.t('Your history, heatmaps and badges are up to date.')}
      >
        <NewBadges sessionIds={result.sessionIds} />
      </CompletionScreen>
    );
  }

  // The mapping is hidden, because a change would no longer apply.
  if (isWriting) {
    return (
      <StackScreen title={title}>
        <ProgressIndicator label={i18n.t('Importing…')} fraction={progressFraction} />
      </StackScreen>
    );
  }

  const preview = draft?.preview;
  const buttons = (
    <>
      {draft && <ChoiceButtons draft={draft} onChange={changeChoices} />}
      {preview && preview.sessions.length > 0 && (
        <Button
          label={i18n.t('{count, plural, one {Import # session} other {Import # sessions}}', {
            count: preview.sessions.length,
          })}
          onPress={() => confirmImport(preview)}
        />
      )}
      <Button
        label={draft ? i18n.t('Choose another file') : i18n.t('Choose a CSV file')}
        variant={draft ? 'plain' : 'primary'}
        onPress={() => runAction(chooseFile)}
      />
    </>
  );

  return (
    <StackScreen
      title={title}
      errorMessage={errorMessage}
      footer={
        isBusy ? (
          <ProgressIndicator label={i18n.t('One moment…')} fraction={progressFraction} />
        ) : (
          buttons
        )
      }
    >
      {draft ? (
        <ImportReview draft={draft} onChange={changeChoices} />
      ) : (
        <>
          <EmptyState
            icon="import"
            title={i18n.t('Bring your history')}
            message={i18n.t(
              'Choose a CSV file from another timer, a time tracker or your own spreadsheet. You will see a preview before anything is added.',
            )}
          />
          <ExportLocations />
        </>
      )}
    </StackScreen>
  );
}
