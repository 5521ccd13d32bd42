import { useScrollToTop } from 'expo-router';
import { useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** Returns the ref for a scroll view that a tap on its selected tab returns to the top. */
export function useTabScrollRef(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return scrollViewRef;
}
