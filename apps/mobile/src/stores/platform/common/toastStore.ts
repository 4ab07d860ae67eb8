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
