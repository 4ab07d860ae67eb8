import { SOURCE_NAMES } from '@tarelka/core/userData/import/importTypes';
import { useTranslation } from 'react-i18next';
import type { PastImport } from '../../../repositories/userData/import/importRepository';
import { requestConfirmation } from '../../../stores/platform/common/dialogStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { undoImport } from '../../../stores/userData/import/importStore';
import { useAction, type Action } from '../../platform/common/useAction';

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
