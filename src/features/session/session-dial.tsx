import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { HOUR_MS } from '../../domain/time/units';
import { Dial } from '../../ui/figures/dial';
import { getDialFontSize, RING_INSET } from '../../ui/figures/dial-geometry';
import { Icon } from '../../ui/theme/icon';
import { useTheme } from '../../ui/theme/theme';
import { OPACITY, RADIUS, SPACING } from '../../ui/theme/tokens';
import { SessionTime, useAreDigitsHidden } from './session-time';
import { useBellMarks } from './use-bell-marks';
import { useAnimatedElapsedMs, type PhaseProps } from './use-progress';

// The arc is redrawn only when it has moved by one step, which is less than a pixel.
const ARC_STEP_COUNT = 3000;
const FONT_TO_RING_RATIO = { small: 0.2, large: 0.28 };
const ICON_TO_DIAL_RATIO = 0.3;
// The time would be unreadable inside a smaller ring, so it is shown alone.
const MIN_DIAL_SIZE = 136;
const RINGLESS_FONT_SIZE = 52;

interface SessionDialProps extends PhaseProps {
  size: number;
}

/**
 * Each activity has its own shape: practice is a ring, a break a tinted disc with a cup, a wait a
 * solid disc with a bell, and a pause a faded ring around two bars.
 */
export function SessionDial(props: SessionDialProps): ReactElement {
  const { session, activity, size } = props;
  const theme = useTheme();
  if (size < MIN_DIAL_SIZE) {
    return (
      <SessionTime session={session} variant="timer" style={{ fontSize: RINGLESS_FONT_SIZE }} />
    );
  }
  const backgroundColor = {
    practice: 'transparent',
    break: theme.accentTint,
    wait: theme.accent,
    pause: 'transparent',
  }[activity];
  return (
    <View>
      <View style={activity === 'pause' && styles.faded}>
        <PhaseRing {...props} />
      </View>
      <View style={[StyleSheet.absoluteFill, styles.disc, { backgroundColor }]}>
        <DialContent {...props} />
      </View>
    </View>
  );
}

/** The ring empties over a countdown, and fills once an hour in an `open` phase. */
function PhaseRing({ session, phase, size }: SessionDialProps): ReactElement {
  const { startMs, durationMs, end } = phase;
  const elapsedMs = useAnimatedElapsedMs(session);
  const bellMarks = useBellMarks(session);
  const arcFraction = useDerivedValue(() => {
    const phaseElapsedMs = Math.min(Math.max(elapsedMs.get() - startMs, 0), durationMs);
    const fraction =
      end === 'open' ? (phaseElapsedMs % HOUR_MS) / HOUR_MS : 1 - phaseElapsedMs / durationMs;
    return Math.round(fraction * ARC_STEP_COUNT) / ARC_STEP_COUNT;
  });
  return <Dial size={size} progress={arcFraction} marks={bellMarks} />;
}

function DialContent({ session, phase, activity, size }: SessionDialProps): ReactElement {
  const areDigitsHidden = useAreDigitsHidden(session);
  const iconSize = size * ICON_TO_DIAL_RATIO;
  const hasLargeDigits = activity === 'practice' && phase.durationMs < HOUR_MS;
  const fontSize = getDialFontSize(size, FONT_TO_RING_RATIO[hasLargeDigits ? 'large' : 'small']);
  return (
    <>
      {activity === 'break' && <Icon name="cup" size={iconSize} tone="accent" />}
      {activity === 'wait' && <Icon name="bell" size={iconSize} tone="onAccent" />}
      {activity === 'pause' && <Icon name="pause" size={iconSize} />}
      {activity === 'practice' && areDigitsHidden && (
        <Icon name={session.preset.mode} size={iconSize} tone="accent" />
      )}
      <SessionTime
        session={session}
        variant="timer"
        tone={activity === 'wait' ? 'onAccent' : 'text'}
        style={{ fontSize }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  faded: { opacity: OPACITY.disabled },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    margin: RING_INSET,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
