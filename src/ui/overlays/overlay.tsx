import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { PressGuardBoundary, usePressGuardOnClose, usePressGuard } from '../inputs/press-guard';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '../theme/text';
import { useTheme } from '../theme/theme';

interface OverlayProps {
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * The modal layer of a sheet or dialog. It is a native window of its own, so it needs its own
 * gesture root and safe area. iOS shows one at a time, unless one is nested in the other.
 */
export function Overlay({ isOpen, onClose, children }: OverlayProps): ReactElement {
  usePressGuardOnClose(isOpen);
  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill} onAccessibilityEscape={onClose}>
        <SafeAreaProvider>
          <Scrim onPress={onClose} />
          <KeyboardAvoidingView behavior="padding" style={styles.content}>
            {/* An overlay that a header's button opens must not inherit the header's limit. */}
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              <PressGuardBoundary>{children}</PressGuardBoundary>
            </MaxFontScaleContext>
          </KeyboardAvoidingView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const theme = useTheme();
  const { guardStyle } = usePressGuard();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }, guardStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, pointerEvents: 'box-none' },
});
