import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';

/** Mounts images or content below the fold in a second render, so that the screen opens sooner. */
export function AfterFirstRender({
  children,
  fallback,
}: {
  children: ReactNode;
  fallback?: ReactNode;
}): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}

/** Updates `children` at low priority while another screen has the focus. */
export function DeferredWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const deferredChildren = useDeferredValue(children);
  return useIsFocused() ? children : deferredChildren;
}
