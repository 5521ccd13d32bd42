import { useState, type ReactElement } from 'react';

import { useApplication } from '../../../application/react/hooks';
import {
  importSessions,
  pickCsvFile,
  previewImport,
  type CsvFile,
  type ImportPreview,
} from '../../../application/transfer/import/import-sessions';
import { formatCount } from '../../../domain/text/format-text';
import type { DateOrder } from '../../../domain/transfer/import/parse-date-time';
import { TransferError } from '../../../domain/transfer/transfer-error';
import { Button } from '../../../ui/inputs/button';
import { EmptyState } from '../../../ui/layout/empty-state';
import { ProgressIndicator } from '../../../ui/layout/progress-indicator';
import { StackScreen } from '../../navigation/stack-screen';
import { CompletionScreen } from '../completion-screen';
import { useTransferAction } from '../use-transfer-action';
import { ImportSummary } from './import-summary';

const TITLE = 'Import';

type ImportStep =
  | { type: 'pick' }
  | { type: 'date-order'; file: CsvFile; question: string }
  | { type: 'preview'; fileName: string; preview: ImportPreview }
  | { type: 'done'; importedCount: number };

export function ImportScreen(): ReactElement {
  const application = useApplication();
  const [step, setStep] = useState<ImportStep>({ type: 'pick' });
  const { runAction, isBusy, showProgress, progressFraction, errorMessage } = useTransferAction(
    'import',
    'The import failed, and your history is unchanged.',
  );

  async function showPreview(file: CsvFile, dateOrder?: DateOrder): Promise<void> {
    try {
      const preview = await previewImport(application, file.text, {
        dateOrder,
        onProgress: showProgress,
      });
      setStep({ type: 'preview', fileName: file.name, preview });
    } catch (error) {
      if (!(error instanceof TransferError) || error.code !== 'ambiguous-date-order') throw error;
      setStep({ type: 'date-order', file, question: error.message });
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const file = await pickCsvFile(application);
      if (file) await showPreview(file);
    } catch (error) {
      // An error about this file must not appear under the preview of the previous one.
      setStep({ type: 'pick' });
      throw error;
    }
  }

  async function confirmImport({ sessions }: ImportPreview): Promise<void> {
    setStep({ type: 'done', importedCount: await importSessions(application, sessions) });
  }

  if (step.type === 'done') {
    return (
      <CompletionScreen
        title={TITLE}
        heading={`${formatCount(step.importedCount, 'session')} imported`}
        message="Your history, heatmaps and badges are up to date."
      />
    );
  }

  const buttons = (
    <>
      {step.type === 'date-order' && (
        <>
          <Button
            label="Day first (31/12)"
            variant="secondary"
            onPress={() => runAction(() => showPreview(step.file, 'day-first'))}
          />
          <Button
            label="Month first (12/31)"
            variant="secondary"
            onPress={() => runAction(() => showPreview(step.file, 'month-first'))}
          />
        </>
      )}
      {step.type === 'preview' && step.preview.sessions.length > 0 && (
        <Button
          label={`Import ${formatCount(step.preview.sessions.length, 'session')}`}
          onPress={() => runAction(() => confirmImport(step.preview))}
        />
      )}
      <Button
        label={step.type === 'pick' ? 'Choose a CSV file' : 'Choose another file'}
        variant={step.type === 'pick' ? 'primary' : 'plain'}
        onPress={() => runAction(chooseFile)}
      />
    </>
  );

  return (
    <StackScreen
      title={TITLE}
      errorMessage={errorMessage}
      footer={
        isBusy ? <ProgressIndicator label="One moment…" fraction={progressFraction} /> : buttons
      }
    >
      {step.type === 'pick' && (
        <EmptyState
          icon="import"
          title="Bring your history"
          message="Choose a CSV export of Insight Timer, Forest, Goodtime or this app. You will see a preview before anything is added."
        />
      )}
      {step.type === 'date-order' && (
        <EmptyState icon="calendar" title="Day or month first?" message={step.question} />
      )}
      {step.type === 'preview' && <ImportSummary fileName={step.fileName} preview={step.preview} />}
    </StackScreen>
  );
}
