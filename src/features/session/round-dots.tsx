import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isBreak, type Phase } from '../../domain/session/timeline';
import { useTheme } from '../../ui/theme/theme';
import { RADIUS, SPACING } from '../../ui/theme/tokens';

const DOT_SIZE = 14;

interface RoundDotsProps {
  phase: Phase;
  roundCount: number;
}

/** A finished round is a filled dot, the current one a thick ring, and a later one a thin ring. */
export function RoundDots({ phase, roundCount }: RoundDotsProps): ReactElement {
  const theme = useTheme();
  const { round = 1 } = phase;
  const finishedCount = isBreak(phase) ? round : round - 1;
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: roundCount }, (_, roundIndex) => (
        <View
          key={roundIndex}
          style={[
            styles.dot,
            { borderColor: theme.outline },
            roundIndex < round && { borderWidth: 3, borderColor: theme.accents.focus },
            roundIndex < finishedCount && { backgroundColor: theme.accents.focus },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.xs },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderWidth: 1, borderRadius: RADIUS.pill },
});
