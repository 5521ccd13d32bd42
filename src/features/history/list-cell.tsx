import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * The container of a FlashList item. A native layout event can arrive after the list has shrunk
 * and unmounted the item, and FlashList then throws "index out of bounds". This drops the event.
 */
export function ListCell({ onLayout, ...viewProps }: ViewProps): ReactElement {
  const isMountedRef = useRef(false);
  useLayoutEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return (
    <View
      {...viewProps}
      onLayout={(event) => {
        if (isMountedRef.current) onLayout?.(event);
      }}
    />
  );
}
