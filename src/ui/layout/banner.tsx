import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from '../inputs/button';
import { PressGuardView } from '../inputs/press-guard';
import { Icon, type IconName } from '../theme/icon';
import { Text, useFontScale } from '../theme/text';
import { useTheme } from '../theme/theme';
import { RADIUS, SPACING } from '../theme/tokens';
import { useAnnouncement } from './use-announcement';

// The action moves under the message when the message would be narrower than this.
const MIN_MESSAGE_WIDTH = 180;

interface BannerProps {
  message: string;
  /** An error is also announced by the screen reader. */
  tone?: 'info' | 'error';
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

export function Banner({ message, tone = 'info', icon, action }: BannerProps): ReactElement {
  const theme = useTheme();
  const fontScale = useFontScale();
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <PressGuardView style={[styles.banner, { backgroundColor: theme.fill }]}>
      <View
        style={[
          styles.body,
          action && styles.bodyBeforeAction,
          { flexBasis: MIN_MESSAGE_WIDTH * fontScale },
        ]}
      >
        <Icon
          name={icon ?? (isError ? 'alert' : 'info')}
          size={20}
          tone={isError ? 'danger' : 'secondaryText'}
        />
        <Text
          variant="secondary"
          tone={isError ? 'danger' : 'text'}
          accessibilityRole={isError ? 'alert' : undefined}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} style={styles.action} />}
    </PressGuardView>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS.surface,
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  bodyBeforeAction: { paddingRight: SPACING.sm, paddingVertical: SPACING.sm },
  action: { paddingLeft: SPACING.xs },
  message: { flex: 1 },
});
