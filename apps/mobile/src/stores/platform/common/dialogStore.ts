import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OpenDialog extends ConfirmationRequest {
  close: (isConfirmed: boolean) => void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Shows a modal question and resolves to whether the user confirmed it. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useDialogStore.getState().dialog?.close(false);
  return new Promise((resolve) => {
    const close = (isConfirmed: boolean): void => {
      useDialogStore.setState({ dialog: null });
      resolve(isConfirmed);
    };
    useDialogStore.setState({ dialog: { ...request, close } });
  });
}
