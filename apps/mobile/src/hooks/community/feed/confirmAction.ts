import { requestConfirmation } from '../../../stores/platform/common/dialogStore';

/** Runs an action that cannot be undone, if the user confirms it. */
export async function confirmAction(
  texts: { title: string; message: string; confirmLabel: string; cancelLabel?: string },
  runAction: () => Promise<unknown>,
): Promise<void> {
  if (await requestConfirmation({ ...texts, isDestructive: true })) await runAction();
}
