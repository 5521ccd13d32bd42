import {
  createContext,
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SPACING } from '../theme/tokens';

// Leaves room for the error message under a field.
const FIELD_MARGIN = SPACING.xxxl;

/** Scrolls the nearest `ScrollArea`, so that a view of its content is near the top. */
export const ScrollToViewContext = createContext<((view: View | null) => void) | undefined>(
  undefined,
);

interface ScrollAreaProps {
  ref?: Ref<ScrollView>;
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  /** Takes the height of the content, where a scroll view would take all that is available. */
  shouldFitContent?: boolean;
}

/** A vertical scroll view that keeps its focused field in view when the keyboard shrinks it. */
export function ScrollArea({
  ref,
  children,
  contentStyle,
  shouldFitContent = false,
}: ScrollAreaProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  useImperativeHandle(ref, () => scrollViewRef.current!, []);

  const scrollToView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - FIELD_MARGIN) }),
    );
  }, []);

  const scrollToFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    // measureLayout does not call back for a field outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewportRef.current.height);
        if (minOffset > viewportRef.current.top) scrollViewRef.current?.scrollTo({ y: minOffset });
      },
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedField);
    return () => subscription.remove();
  }, [scrollToFocusedField]);

  return (
    <ScrollView
      ref={scrollViewRef}
      style={shouldFitContent ? styles.fit : styles.fill}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        // The view shrinks before keyboardDidShow on iOS, and after it on Android.
        scrollToFocusedField();
      }}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  fill: { flex: 1 },
  fit: { flexGrow: 0 },
});
