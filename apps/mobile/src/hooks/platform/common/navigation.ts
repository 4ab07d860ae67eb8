import { router } from 'expo-router';

/** Goes back, or to Home when the screen was opened by a link. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
