import { router } from 'expo-router';

/** Opens a route of the tab navigator; `navigate` alone would stack a second navigator. */
export function openTabPath(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
