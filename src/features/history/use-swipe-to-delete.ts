import { useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const DELETE_DISTANCE = 120;
const TIMING = { duration: 160 };

interface SwipeToDelete {
  gesture: PanGesture;
  /** 0 at rest, and negative during a swipe. */
  offsetX: SharedValue<number>;
}

/** `onDelete` resolves to whether the session was deleted. If not, the row slides back. */
export function useSwipeToDelete(
  sessionId: string,
  onDelete: (sessionId: string) => Promise<boolean>,
): SwipeToDelete {
  const { width } = useWindowDimensions();
  const offsetX = useSharedValue(0);

  // The list recycles a row for other sessions.
  useLayoutEffect(() => offsetX.set(0), [offsetX, sessionId]);

  async function deleteSession(): Promise<void> {
    if (!(await onDelete(sessionId))) offsetX.set(withTiming(0, TIMING));
  }

  const gesture = Gesture.Pan()
    .withTestId(`swipe ${sessionId}`)
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX }, isReleased) => {
      const shouldDelete = isReleased && translationX <= -DELETE_DISTANCE;
      offsetX.set(withTiming(shouldDelete ? -width : 0, TIMING));
      if (shouldDelete) scheduleOnRN(deleteSession);
    });

  return { gesture, offsetX };
}
