import { router } from 'expo-router';

/** A screen opened by a deep link has no history, so it is replaced by the root route. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
