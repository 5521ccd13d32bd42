import { router } from 'expo-router';

/** A route that a link opened has no previous route, and is replaced by the tabs instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
