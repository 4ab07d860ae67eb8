import { create } from 'zustand';
import { translateError } from '../i18n/translateError';

export interface Toast {
  message: string;
  isError?: boolean;
  /** Adds an Undo button. */
  onUndo?: () => Promise<unknown>;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function showErrorToast(error: unknown): void {
  showToast({ message: translateError(error), isError: true });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
