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
  type ViewProps,
  type ViewStyle,
} from 'react-native';

/** Longer than the interval of a double tap, and than the time to react to a change. */
const PRESS_GUARD_MS = 400;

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

/** Counts the vertical moves of a view within its parent. A scroll is not a move. */
function useMoveCount(): { moveCount: number; onLayout: LayoutListener } {
  const [moveCount, setMoveCount] = useState(0);
  const topRef = useRef<number>(undefined);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasMoved = topRef.current !== undefined && topRef.current !== layout.y;
    topRef.current = layout.y;
    if (hasMoved) setMoveCount((count) => count + 1);
  }

  return { moveCount, onLayout: handleLayout };
}

interface PressGuard {
  /** Unlike `disabled`, it changes neither how the control looks nor its accessibility state. */
  guardStyle: ViewStyle | undefined;
  /** For the control's outermost view. */
  onLayout: LayoutListener;
}

/** Blocks the touches on a control that has just appeared, moved or changed its `actionId`. */
export function usePressGuard(actionId = ''): PressGuard {
  const { moveCount, onLayout } = useMoveCount();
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
  const { moveCount, onLayout } = useMoveCount();
  return (
    <View {...viewProps} onLayout={onLayout}>
      <PressGuardScope resetKey={moveCount}>{children}</PressGuardScope>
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
});
