import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ActiveSession } from '../../domain/session/active-session';
import { canExtend, EXTENSION_MIN } from '../../domain/session/apply-command';
import type { SessionAction } from '../../domain/session/command';
import { isBreak, type Phase } from '../../domain/session/timeline';
import { Button } from '../../ui/button';
import { SPACING } from '../../ui/tokens';
import { MixerButton } from '../mixer/mixer-button';

interface SessionControlsProps {
  session: ActiveSession;
  phase: Phase;
  onAction: (action: SessionAction) => void;
  onEnd: () => void;
}

export function SessionControls({
  session,
  phase,
  onAction,
  onEnd,
}: SessionControlsProps): ReactElement {
  const secondaryProps = { variant: 'secondary', style: styles.button } as const;
  const isPaused = session.status === 'paused';
  return (
    <>
      <View style={styles.row}>
        <Button {...secondaryProps} label="End" onPress={onEnd} />
        {canExtend(phase) && (
          <Button
            {...secondaryProps}
            label={`+${EXTENSION_MIN} min`}
            onPress={() => onAction({ type: 'extend' })}
          />
        )}
        {isBreak(phase) && !session.isFinalBreak && (
          <Button
            {...secondaryProps}
            label="Skip break"
            onPress={() => onAction({ type: 'skipBreak' })}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button
          style={styles.button}
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => onAction({ type: isPaused ? 'resume' : 'pause' })}
        />
        {!session.isFinalBreak && <MixerButton mode={session.preset.mode} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
});
