import { useFocusEffect, useLocalSearchParams, useNavigation, useScrollToTop } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

import { useValue } from '../../application/react/hooks';
import { MODES, type Mode } from '../../domain/session/session';

/** Returns the route's `mode` parameter, or the last-used mode when it is missing or unknown. */
export function useModeParam(): Mode {
  const params = useLocalSearchParams();
  const lastMode = useValue('lastMode');
  return MODES.find((mode) => mode === params.mode) ?? lastMode;
}

/**
 * A link pushes a route even when the stack already holds it. This removes the earlier instance and
 * the routes between the two, which `dangerouslySingular` would leave under the new one.
 */
export function useSingleInstanceRoute(): void {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const state = navigation.getState();
      const currentRoute = state?.routes[state.index];
      if (!state || !currentRoute) return;
      const firstIndex = state.routes.findIndex(({ name }) => name === currentRoute.name);
      if (firstIndex === state.index) return;
      const routes = [...state.routes.slice(0, firstIndex), currentRoute];
      navigation.dispatch(CommonActions.reset({ ...state, routes, index: firstIndex }));
    }, [navigation]),
  );
}

/** Returns the ref for a scroll view that a tap on its selected tab returns to the top. */
export function useTabScrollRef(): RefObject<ScrollView | null> {
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);
  return scrollViewRef;
}
