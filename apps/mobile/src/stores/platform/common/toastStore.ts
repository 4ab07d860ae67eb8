import { create } from 'zustand';
import { translateError } from '../../../i18n/translateError';

const TOAST_DURATION_MS = 5000;

export interface Toast {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => Promise<unknown>;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: translateError(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Resolves once no toast has been visible for `idleMs`, so that a new one hides no Undo button. */
export function waitUntilToastsIdle(idleMs: number): Promise<void> {
  return new Promise((resolve) => {
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = useToastStore.subscribe(restartTimer);

    function restartTimer(): void {
      clearTimeout(idleTimer);
      if (useToastStore.getState().toast) return;
      idleTimer = setTimeout(() => {
        unsubscribe();
        resolve();
      }, idleMs);
    }

    restartTimer();
  });
}
