import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasHapticGuidance } from '../../domain/breath/breath-guidance';
import { canExtendPhase, EXTENSION_MIN, type SessionAction } from '../../domain/session/command';
import { isBreak } from '../../domain/session/timeline';
import { Button } from '../../ui/inputs/button';
import { useFontScale } from '../../ui/theme/text';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { MixerButton } from '../sound/mixer-button';
import type { PhaseProps } from './use-progress';

interface SessionControlsProps extends PhaseProps {
  onAction: (action: SessionAction) => void;
  onEnd: () => void;
}

export function SessionControls({
  session,
  phase,
  onAction,
  onEnd,
}: SessionControlsProps): ReactElement {
  // With large text, the longer label takes width from End instead of wrapping.
  const phaseButtonStyle = [styles.secondaryButton, { flex: useFontScale() }];
  const isPaused = session.status === 'paused';
  return (
    <>
      <View style={styles.row}>
        <Button variant="secondary" style={styles.secondaryButton} label="End" onPress={onEnd} />
        {canExtendPhase(phase) && (
          <Button
            variant="secondary"
            style={phaseButtonStyle}
            label={`+${EXTENSION_MIN} min`}
            onPress={() => onAction({ type: 'extend' })}
          />
        )}
        {isBreak(phase) && session.kind !== 'finalBreak' && (
          <Button
            variant="secondary"
            style={phaseButtonStyle}
            label="Skip break"
            onPress={() => onAction({ type: 'skipBreak' })}
          />
        )}
      </View>
      <View style={styles.row}>
        <Button
          variant={hasHapticGuidance(session.preset) ? 'secondary' : 'primary'}
          style={styles.mainButton}
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? 'play' : 'pause'}
          onPress={() => onAction({ type: isPaused ? 'resume' : 'pause' })}
        />
        {session.kind !== 'finalBreak' && <MixerButton mode={session.preset.mode} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  secondaryButton: { flex: 1, paddingHorizontal: SPACING.xs },
  mainButton: { flex: 1, minHeight: SIZES.mainButton },
});
