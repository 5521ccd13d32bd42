import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSelector, useValue } from '../../application/react/hooks';
import { getTargetSession, type SoundTarget } from '../../application/sound/current-sound';
import { startPlayback, stopPlayback } from '../../application/sound/playback';
import { isTimerActive, PLAYBACK_MINUTES } from '../../domain/sound/playback';
import { i18n } from '../../i18n/i18n';
import { formatDuration } from '../../text/time/format-duration';
import { Button } from '../../ui/inputs/button';
import { Banner } from '../../ui/layout/banner';
import { Dialog } from '../../ui/overlays/dialog';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { useAsyncAction } from '../feedback/use-async-action';

export function StopPlaybackButton(): ReactElement {
  const application = useApplication();
  const { runAction, errorMessage, clearError } = useAsyncAction('sound');
  return (
    <>
      <Button
        variant="secondary"
        icon="stop"
        label={i18n.t('Stop', {}, { comment: 'A verb: stop the sound' })}
        onPress={() => runAction(() => stopPlayback(application))}
        style={styles.footerButton}
      />
      <Dialog
        isOpen={errorMessage !== undefined}
        title={i18n.t('The sound has stopped')}
        message={errorMessage}
        closeLabel={i18n.t('OK')}
        onClose={clearError}
      />
    </>
  );
}

interface PlayButtonProps {
  target: SoundTarget;
  isDisabled: boolean;
}

/** Plays the target's sound on its own, for a length that a sheet asks for. A timer hides it. */
export function PlayButton({ target, isDisabled }: PlayButtonProps): ReactElement | null {
  const application = useApplication();
  const hasTimer = isTimerActive(useValue('activeSession'));
  const isPlaying = useSelector((core) => getTargetSession(core, target) !== undefined);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { runAction, isBusy, errorMessage } = useAsyncAction('sound');

  async function playSound(durationMin?: number): Promise<void> {
    if (isBusy) return;
    if (await runAction(() => startPlayback(application, target.mode, durationMin)))
      setIsSheetOpen(false);
  }

  if (hasTimer) return null;
  return (
    <>
      {isPlaying ? (
        <StopPlaybackButton />
      ) : (
        <Button
          variant="secondary"
          icon="play"
          label={i18n.t('Play', {}, { comment: 'A verb: play the sound without a timer' })}
          isDisabled={isDisabled}
          onPress={() => setIsSheetOpen(true)}
          style={styles.footerButton}
        />
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={i18n.t('Play for how long?')}
        onClose={() => setIsSheetOpen(false)}
      >
        <Text variant="secondary">
          {i18n.t(
            'The sound goes on while the phone is locked, and fades out at the end. It is not logged.',
          )}
        </Text>
        {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
        <View style={styles.lengths}>
          {PLAYBACK_MINUTES.map((durationMin) => (
            <Button
              key={durationMin}
              variant="secondary"
              label={formatDuration(durationMin * 60)}
              onPress={() => playSound(durationMin)}
              style={styles.length}
            />
          ))}
          <Button
            variant="secondary"
            label={i18n.t('Until I stop it')}
            onPress={() => playSound()}
            style={styles.length}
          />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  footerButton: { minHeight: SIZES.mainButton },
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  length: { flexGrow: 1, minWidth: '30%' },
});
