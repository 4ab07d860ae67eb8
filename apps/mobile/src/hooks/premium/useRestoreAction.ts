import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../../stores/premium/billingStore';
import { showToast } from '../../stores/toastStore';
import { useAction, type Action } from '../useAction';

export function useRestoreAction(): Action<[]> {
  const { t } = useTranslation('premium');
  return useAction(async () => {
    showToast({ message: t((await restorePurchases()) ? 'restore.done' : 'restore.nothing') });
  });
}
