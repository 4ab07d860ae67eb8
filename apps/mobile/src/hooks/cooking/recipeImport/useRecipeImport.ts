import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportSource } from '../../../services/cooking/recipeImport/types';
import {
  importRecipe,
  type CompletedImport,
  type ImportProgress,
} from '../../../stores/cooking/recipeImport/importActions';
import { showToast } from '../../../stores/platform/common/toastStore';

type ImportState =
  | { status: 'idle' }
  | { status: 'running'; source: ImportSource; progress: ImportProgress }
  | { status: 'failed'; source: ImportSource; error: unknown }
  | { status: 'duplicate'; savedRecipeId: string }
  | { status: 'completed'; result: CompletedImport };

export interface RecipeImport {
  state: ImportState;
  startImport(source: ImportSource): Promise<void>;
  /** Cancels a running import, or dismisses a failure. */
  resetImport(): void;
}

/** Runs one import at a time, and cancels it when the screen closes. */
export function useRecipeImport(): RecipeImport {
  const { t } = useTranslation('recipes');
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function startImport(source: ImportSource): Promise<void> {
    controller.current?.abort();
    controller.current = new AbortController();
    const { signal } = controller.current;
    const updateState = (nextState: ImportState): void => {
      if (!signal.aborted) setState(nextState);
    };
    const onProgress = (progress: ImportProgress): void =>
      updateState({ status: 'running', source, progress });
    onProgress({ stage: 'uri' in source ? 'preparing' : 'reading' });
    try {
      const result = await importRecipe(source, { signal, onProgress });
      if (result && 'savedRecipeId' in result) {
        showToast({ message: t('alreadySaved') });
        updateState({ status: 'duplicate', ...result });
      } else updateState(result ? { status: 'completed', result } : { status: 'idle' });
    } catch (error) {
      updateState({ status: 'failed', source, error });
    }
  }

  function resetImport(): void {
    controller.current?.abort();
    setState({ status: 'idle' });
  }

  return { state, startImport, resetImport };
}
