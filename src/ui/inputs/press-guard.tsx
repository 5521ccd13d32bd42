import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useReducer,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

/** Longer than the interval of a double tap, and than the time to react to a change. */
const PRESS_GUARD_MS = 400;

const IsScopeGuardedContext = createContext(false);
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

/**
 * Returns a style that keeps touches from a control that has just appeared or changed its `label`.
 * Unlike `disabled`, it changes neither how the control looks nor its accessibility state.
 */
export function usePressGuardStyle(label?: string): ViewStyle | undefined {
  return useIsGuarded(label) ? styles.guarded : undefined;
}

interface PressGuardScopeProps {
  /** Changes when the content is revealed without being mounted again. */
  resetKey: unknown;
  children: ReactNode;
}

/** Guards every control inside after each change of `resetKey`. */
export function PressGuardScope({ resetKey, children }: PressGuardScopeProps): ReactElement {
  return <IsScopeGuardedContext value={useIsGuarded(resetKey)}>{children}</IsScopeGuardedContext>;
}

/** Guards every control of the app after an overlay closes, because any of them can be under it. */
export function PressGuardRoot({ children }: { children: ReactNode }): ReactElement {
  const [closeCount, incrementCloseCount] = useReducer((count: number) => count + 1, 0);
  return (
    <OverlayCloseListenerContext value={incrementCloseCount}>
      <PressGuardScope resetKey={closeCount}>{children}</PressGuardScope>
    </OverlayCloseListenerContext>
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
