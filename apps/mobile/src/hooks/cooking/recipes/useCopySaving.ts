import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../stores/platform/common/toastStore';
import { useAction, type Action } from '../../platform/common/useAction';

/** Runs `saveCopy` and, unless it resolves to null, replaces the screen with the new recipe. */
export function useCopySaving(saveCopy: () => Promise<string | null>): Action<[]> {
  const { t } = useTranslation('recipes');
  return useAction(async () => {
    const id = await saveCopy();
    if (id === null) return;
    showToast({ message: t('saved') });
    router.replace(`/recipes/${id}`);
  });
}
