import type { ReactElement } from 'react';

import { useApplication, useObservable, useValue } from '../../application/react/hooks';
import { unmuteSoundscape } from '../../application/sound/sound-actions';
import { isTimerActive } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { Banner } from '../../ui/layout/banner';
import { useAsyncAction } from '../feedback/use-async-action';

function getFailureMessage(isTimerRunning: boolean, hasNotifications: boolean): string {
  if (!isTimerRunning) return i18n.t('Sound could not start.');
  return hasNotifications
    ? i18n.t('Sound could not start. The timer is running, and notifications alert you instead.')
    : i18n.t('Sound could not start. The timer is still running.');
}

/** Shows a banner while playback has failed or the soundscape is muted. */
export function SoundNotice(): ReactElement | null {
  const application = useApplication();
  const { sound } = application;
  const session = useValue('activeSession');
  const hasFailed = useObservable(sound.hasFailed);
  const isSoundscapeMuted = useObservable(sound.isSoundscapeMuted);
  const hasNotifications = useObservable(application.notificationStatus) === 'granted';
  const { runAction, errorMessage } = useAsyncAction('sound');

  if (hasFailed) {
    return (
      <Banner
        tone="error"
        icon="mute"
        message={getFailureMessage(
          isTimerActive(session) && session?.status === 'running',
          hasNotifications,
        )}
        action={{ label: i18n.t('Try again'), onPress: sound.retryPlayback }}
      />
    );
  }
  if (!isSoundscapeMuted) return null;
  return (
    <Banner
      tone={errorMessage === undefined ? 'info' : 'error'}
      icon="headphones"
      message={errorMessage ?? i18n.t('Headphones disconnected, so only bells play.')}
      action={{
        label: i18n.t('Unmute'),
        onPress: () => runAction(() => unmuteSoundscape(application)),
      }}
    />
  );
}
