import { SOURCE_NAMES } from '@tarelka/core/userData/importTypes';
import { useTranslation } from 'react-i18next';
import type { PastImport } from '../../repositories/userData/importRepository';
import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { undoImport } from '../../stores/userData/importStore';
import { useAction, type Action } from '../useAction';

/** Asks, then undoes `pastImport`. The undo continues if the screen closes. */
export function useImportUndo(pastImport: PastImport, onUndone?: () => void): Action<[]> {
  const { t } = useTranslation('userData');
  return useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('undo.question', { source: SOURCE_NAMES[pastImport.source] }),
      message: t('undo.message'),
      confirmLabel: t('undo.confirm'),
      cancelLabel: t('undo.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(pastImport.id);
    showToast({ message: t('undo.done') });
    onUndone?.();
  });
}
