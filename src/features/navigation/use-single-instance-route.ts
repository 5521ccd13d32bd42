import { useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useCallback } from 'react';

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
