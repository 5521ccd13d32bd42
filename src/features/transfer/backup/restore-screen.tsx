import { useState, type ReactElement } from 'react';

import type { Backup } from '../../../domain/transfer/backup/backup-payload';
import { CompletionScreen } from '../completion-screen';
import { RestorePreviewScreen } from './restore-preview-screen';
import { UnlockScreen } from './unlock-screen';

/** Each step replaces the one before it, which frees the encrypted file and then its content. */
export function RestoreScreen(): ReactElement {
  const [step, setStep] = useState<'unlock' | { backup: Backup } | 'done'>('unlock');

  if (step === 'unlock') return <UnlockScreen onUnlock={(backup) => setStep({ backup })} />;
  if (step === 'done') {
    return (
      <CompletionScreen
        title="Restore"
        heading="Backup restored"
        message="Your history, presets, mixes and badges are up to date."
      />
    );
  }
  return <RestorePreviewScreen backup={step.backup} onRestore={() => setStep('done')} />;
}
