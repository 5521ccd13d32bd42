import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type LayoutRectangle,
  type ViewProps,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '../theme/tokens';

/** Longer than the interval of a double tap, and than the time to react to a change. */
const PRESS_GUARD_MS = 400;
/** A changing value shifts the buttons beside it by less, and they must accept rapid presses. */
const MIN_HORIZONTAL_MOVE = SIZES.touchTarget / 2;

const IsScopeGuardedContext = createContext(false);
const IsRootGuardedContext = createContext(false);
const OverlayCloseListenerContext = createContext<(() => void) | undefined>(undefined);

/** True after the mount, after each change of `resetKey`, and while a scope above is guarded. */
function useIsGuarded(resetKey: unknown): boolean {
  const isScopeGuarded = use(IsScopeGuardedContext);
  const [guard, setGuard] = useState({ resetKey, isExpired: false });
  if (guard.resetKey !== resetKey) setGuard({ resetKey, isExpired: false });

  useEffect(() => {
    const timeoutId = setTimeout(() => setGuard({ resetKey, isExpired: true }), PRESS_GUARD_MS);
    return () => clearTimeout(timeoutId);
  }, [resetKey]);

  return isScopeGuarded || !guard.isExpired;
}

type LayoutListener = (event: LayoutChangeEvent) => void;

/** A view also moves sideways by growing into the space of a removed neighbor. */
function hasMoved(previous: LayoutRectangle, next: LayoutRectangle): boolean {
  const leftShift = Math.abs(next.x - previous.x);
  const rightShift = Math.abs(next.x + next.width - (previous.x + previous.width));
  return next.y !== previous.y || Math.max(leftShift, rightShift) >= MIN_HORIZONTAL_MOVE;
}

/** Counts the changes of a view's layout that satisfy `isCounted`. A scroll changes no layout. */
function useLayoutChangeCount(
  isCounted: (previous: LayoutRectangle, next: LayoutRectangle) => boolean,
): [number, LayoutListener] {
  const [changeCount, setChangeCount] = useState(0);
  const layoutRef = useRef<LayoutRectangle>(undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const previousLayout = layoutRef.current;
    layoutRef.current = layout;
    if (previousLayout && isCounted(previousLayout, layout)) setChangeCount((count) => count + 1);
  }

  return [changeCount, handleLayout];
}

interface PressGuard {
  /** Unlike `disabled`, it changes neither how the control looks nor its accessibility state. */
  guardStyle: ViewStyle | undefined;
  /** For the control's outermost view. */
  onLayout: LayoutListener;
}

/** Blocks the touches on a control that has just appeared, moved or changed its `actionId`. */
export function usePressGuard(actionId = ''): PressGuard {
  const [moveCount, onLayout] = useLayoutChangeCount(hasMoved);
  const isGuarded = useIsGuarded(`${moveCount} ${actionId}`);
  return { guardStyle: isGuarded ? styles.guarded : undefined, onLayout };
}

interface PressGuardScopeProps {
  /** Changes when the content is revealed without being mounted again. */
  resetKey: unknown;
  /** Guards without a timeout, for content that is mounted but invisible. */
  isBlocked?: boolean;
  children: ReactNode;
}

/** Guards every control inside after each change of `resetKey`. */
export function PressGuardScope({
  resetKey,
  isBlocked = false,
  children,
}: PressGuardScopeProps): ReactElement {
  const isGuarded = useIsGuarded(resetKey) || isBlocked;
  return <IsScopeGuardedContext value={isGuarded}>{children}</IsScopeGuardedContext>;
}

/**
 * A `View` for a container of controls that other content can displace. It guards them after it has
 * moved, because a view gets no layout event when only an ancestor moves.
 */
export function PressGuardView({
  children,
  ...viewProps
}: Omit<ViewProps, 'onLayout'>): ReactElement {
  const [moveCount, onLayout] = useLayoutChangeCount(hasMoved);
  return (
    <View {...viewProps} onLayout={onLayout}>
      <PressGuardScope resetKey={moveCount}>{children}</PressGuardScope>
    </View>
  );
}

/** Fills its parent. It guards its content after growing, which reveals what a bar had clipped. */
export function PressGuardViewport({ children }: { children: ReactNode }): ReactElement {
  const [growthCount, onLayout] = useLayoutChangeCount(
    (previous, next) => next.height > previous.height,
  );
  return (
    <View onLayout={onLayout} style={styles.viewport}>
      <PressGuardScope resetKey={growthCount}>{children}</PressGuardScope>
    </View>
  );
}

/** Guards every control of the app after an overlay closes, because any of them can be under it. */
export function PressGuardRoot({ children }: { children: ReactNode }): ReactElement {
  const [closeCount, incrementCloseCount] = useReducer((count: number) => count + 1, 0);
  const isGuarded = useIsGuarded(closeCount);
  return (
    <OverlayCloseListenerContext value={incrementCloseCount}>
      <IsRootGuardedContext value={isGuarded}>
        <PressGuardBoundary>{children}</PressGuardBoundary>
      </IsRootGuardedContext>
    </OverlayCloseListenerContext>
  );
}

/** Applies the root's guard alone. An overlay does not move or fade with the view that renders it. */
export function PressGuardBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <IsScopeGuardedContext value={use(IsRootGuardedContext)}>{children}</IsScopeGuardedContext>
  );
}

/** Notifies `PressGuardRoot` when an open overlay closes or unmounts. */
export function usePressGuardOnClose(isOpen: boolean): void {
  const onOverlayClose = use(OverlayCloseListenerContext);
  useLayoutEffect(() => (isOpen ? onOverlayClose : undefined), [isOpen, onOverlayClose]);
}

const styles = StyleSheet.create({
  guarded: { pointerEvents: 'none' },
  viewport: { flex: 1 },
});
