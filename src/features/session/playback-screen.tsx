import type { ReactElement } from 'react';

import { useApplication, useRecords } from '../../application/react/hooks';
import type { ActiveSession } from '../../domain/session/active-session';
import { getSoundSource } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { getPhaseLabel } from '../../text/session/session-labels';
import { getSoundLabel } from '../../text/sound/sound-names';
import { Button, BUTTON_STYLES } from '../../ui/inputs/button';
import { FooterRow } from '../../ui/layout/screen';
import { Icon } from '../../ui/theme/icon';
import { Text } from '../../ui/theme/text';
import { AccentProvider } from '../../ui/theme/theme';
import { useAsyncAction } from '../feedback/use-async-action';
import { StopPlaybackButton } from '../sound/play-button';
import { SessionSoundButton } from '../sound/sound-button';
import { SoundNotice } from '../sound/sound-notice';
import { getMixIcon } from '../sound/stem-options';
import { CenteredScreen } from './centered-screen';
import { SessionTime } from './session-time';

const ICON_SIZE = 96;

function describePlayback({ status, playback }: ActiveSession): string {
  if (status === 'paused') return i18n.t('Paused');
  return playback?.durationMin === undefined
    ? i18n.t('Plays until you stop it')
    : i18n.t('Fades out at the end');
}

/** The screen of a `playback` session. */
export function PlaybackScreen({ session }: { session: ActiveSession }): ReactElement {
  const { sessionController } = useApplication();
  const { runAction, errorMessage } = useAsyncAction('session');
  const label = getSoundLabel(session.mix, useRecords('mixes'));
  const isPaused = session.status === 'paused';
  const togglePause = (): Promise<void> =>
    sessionController.dispatchAction({ type: isPaused ? 'resume' : 'pause' });

  return (
    <AccentProvider name={getSoundSource(session).mode}>
      <CenteredScreen
        title={getPhaseLabel('playback')}
        figure={
          <Icon
            name={getMixIcon(session.mix)}
            size={ICON_SIZE}
            tone={isPaused ? 'secondaryText' : 'accent'}
          />
        }
        banner={<SoundNotice />}
        errorMessage={errorMessage}
        footer={
          <FooterRow>
            <StopPlaybackButton />
            <Button
              label={isPaused ? i18n.t('Resume') : i18n.t('Pause')}
              onPress={() => runAction(togglePause)}
              style={BUTTON_STYLES.fill}
            />
            <SessionSoundButton session={session} />
          </FooterRow>
        }
      >
        <Text variant="display" isCentered>
          {label}
        </Text>
        <SessionTime session={session} variant="title" />
        <Text variant="secondary">{describePlayback(session)}</Text>
      </CenteredScreen>
    </AccentProvider>
  );
}
