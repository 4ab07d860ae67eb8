import { useDeferredValue, type ReactNode } from 'react';
import { useFoodHistory } from '../../../stores/diary/addFood/foodHistoryStore';

/** Mounts `children` once Home's logging controls have data, so that their reads do not delay it. */
export function AfterFirstLoad({ children }: { children: ReactNode }): ReactNode {
  const { data, error } = useFoodHistory();
  return useDeferredValue(data !== undefined || Boolean(error)) ? children : null;
}
