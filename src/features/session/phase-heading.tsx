import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n } from '../../i18n/i18n';
import { useAnnouncement } from '../../ui/layout/use-announcement';
import { Text } from '../../ui/theme/text';
import { SPACING } from '../../ui/theme/tokens';

interface PhaseHeadingProps {
  label: string;
  isPaused: boolean;
  /** A line of detail under the label. */
  children: ReactNode;
}

/** The phase word, which a screen reader speaks whenever it changes. */
export function PhaseHeading({ label, isPaused, children }: PhaseHeadingProps): ReactElement {
  const displayedLabel = isPaused ? i18n.t('Paused') : label;
  useAnnouncement(displayedLabel);
  return (
    <View style={styles.heading}>
      <Text variant="display" accessibilityRole="header" isCentered>
        {displayedLabel}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: SPACING.xs },
});
