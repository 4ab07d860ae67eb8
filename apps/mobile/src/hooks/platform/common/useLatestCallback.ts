import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the `callback` of the latest render. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: (...args: Arguments) => void,
): (...args: Arguments) => void {
  const latestCallback = useRef(callback);
  useLayoutEffect(() => {
    latestCallback.current = callback;
  });
  return useCallback((...args: Arguments) => latestCallback.current(...args), []);
}
