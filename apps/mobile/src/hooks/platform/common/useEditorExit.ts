import { navigateBack } from './navigation';
import { useAction, type Action } from './useAction';
import { useDiscardGuard } from './useDiscardGuard';

/**
 * Guards an editor's unsaved input. The returned action runs a save or a deletion and goes back
 * once it succeeds; a failure is shown and keeps the form.
 */
export function useEditorExit(
  hasUnsavedInput: boolean,
): Action<[operation: () => Promise<unknown>]> {
  const releaseGuard = useDiscardGuard(hasUnsavedInput);
  return useAction(async (operation) => {
    await operation();
    releaseGuard();
    navigateBack();
  });
}
