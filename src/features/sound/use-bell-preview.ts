import { useApplication } from '../../application/react/application-context';
import { ringBell } from '../../application/sound/sound-actions';
import type { BellChoice } from '../../domain/sound/bell';
import { useAsyncAction } from '../feedback/use-async-action';

interface BellPreview {
  /** `bellVolume` defaults to the setting. */
  previewBell: (bell: BellChoice, bellVolume?: number) => void;
  errorMessage: string | undefined;
}

export function useBellPreview(): BellPreview {
  const application = useApplication();
  const { runAction, errorMessage } = useAsyncAction(
    'sound',
    'The bell could not be played.',
    'If you are on a call, try again after it.',
  );
  return {
    previewBell: (bell, bellVolume) =>
      void runAction(() => ringBell(application, bell, bellVolume)),
    errorMessage,
  };
}
