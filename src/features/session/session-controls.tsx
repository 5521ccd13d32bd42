import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usesHaptics } from '../../domain/breath/breath-guidance';
import type { ActiveSession } from '../../domain/session/active-session';
import { EXTENSION_MIN } from '../../domain/session/command';
import type { Progress } from '../../domain/session/progress';
import { getSessionControls, type ControlAction } from '../../domain/session/session-controls';
import { i18n } from '../../i18n/i18n';
import { describeWait } from '../../text/session/session-labels';
import { formatTotalDuration } from '../../text/time/format-duration';
import { Button, type ButtonProps } from '../../ui/inputs/button';
import { SIZES, SPACING } from '../../ui/theme/tokens';
import { SessionSoundButton } from '../sound/sound-button';
import { useProgress } from './use-progress';

type ControlContent = Pick<ButtonProps, 'label' | 'value' | 'icon'>;

function describeControl(
  action: ControlAction,
  { phase, isWaiting, actualSec, sinceBellSec = 0 }: Progress,
): ControlContent {
  switch (action) {
    case 'pause':
      return {
        label: i18n.t('Pause', {}, { comment: 'A verb: pause the timer. Not a break' }),
        icon: 'pause',
      };
    case 'resume':
      return { label: isWaiting ? describeWait(phase) : i18n.t('Resume'), icon: 'play' };
    case 'end':
      return { label: i18n.t('End', {}, { comment: 'A verb: end the session' }) };
    case 'endAndKeep':
      return {
        label: i18n.t('Keep {duration}', { duration: formatTotalDuration(actualSec) }),
        icon: 'check',
      };
    case 'extend':
      return { label: i18n.t('+{minutes, number} min', { minutes: EXTENSION_MIN }) };
    case 'skipBreak':
      return { label: i18n.t('Skip break') };
    case 'keepWorking':
      return {
        label: i18n.t('Keep working', {}, { comment: 'Work on instead of taking the break' }),
        value: sinceBellSec < 60 ? undefined : `+${formatTotalDuration(sinceBellSec)}`,
      };
    case 'takeBreak':
      return { label: i18n.t('Take break'), icon: 'cup' };
  }
}

interface SessionControlsProps {
  session: ActiveSession;
  onAction: (action: ControlAction) => void;
}

export function SessionControls({ session, onAction }: SessionControlsProps): ReactElement {
  const { main, others } = useProgress(session, (progress) => {
    const { mainAction, otherActions } = getSessionControls(session, progress);
    return {
      main: { action: mainAction, ...describeControl(mainAction, progress) },
      others: otherActions.map((action) => ({ action, ...describeControl(action, progress) })),
    };
  });
  return (
    <>
      <View style={[styles.row, styles.wrappingRow]}>
        {others.map(({ action, label, value }) => (
          <Button
            key={action}
            variant="secondary"
            style={action === 'keepWorking' ? styles.wideButton : styles.halfButton}
            label={label}
            value={value}
            onPress={() => onAction(action)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <Button
          variant={usesHaptics(session.preset) ? 'secondary' : 'primary'}
          style={styles.mainButton}
          label={main.label}
          icon={main.icon}
          onPress={() => onAction(main.action)}
        />
        {session.kind !== 'finalBreak' && <SessionSoundButton session={session} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
  wideButton: { width: '100%' },
  // With large text, the longer label takes width from End instead of wrapping.
  halfButton: { flexGrow: 1, minWidth: '33%', paddingHorizontal: SPACING.xs },
  mainButton: { flex: 1, minHeight: SIZES.mainButton, paddingHorizontal: SPACING.md },
});
