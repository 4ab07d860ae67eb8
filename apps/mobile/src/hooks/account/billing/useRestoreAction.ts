import { useTranslation } from 'react-i18next';
import { restorePurchases } from '../../../stores/account/billing/billingStore';
import { showToast } from '../../../stores/platform/common/toastStore';
import { useAction, type Action } from '../../platform/common/useAction';

export function useRestoreAction(): Action<[]> {
  const { t } = useTranslation('premium');
  return useAction(async () => {
    showToast({ message: t((await restorePurchases()) ? 'restore.done' : 'restore.nothing') });
  });
}
