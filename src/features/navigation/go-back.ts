import { router } from 'expo-router';

/** A route that was opened by a link has nothing under it, and goes to the tabs instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
