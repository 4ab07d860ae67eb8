import { usePurchaseRecovery } from '../../../hooks/account/billing/usePurchaseRecovery';
import { usePaywallNavigation } from '../../../hooks/account/premium/usePaywallNavigation';
import { useStepReporting } from '../../../hooks/community/challenges/useStepReporting';
import { useCommunityUpdates } from '../../../hooks/community/feed/useCommunityUpdates';
import { usePlanValidation } from '../../../hooks/cooking/planning/usePlanValidation';
import { useIncomingShare } from '../../../hooks/cooking/recipeImport/useIncomingShare';
import { useBarcodeQueue } from '../../../hooks/diary/scanning/useBarcodeQueue';
import { useCatalogLoading } from '../../../hooks/food/catalog/useCatalogLoading';
import { useHealthRefresh } from '../../../hooks/health/metrics/useHealthRefresh';
import { useReminderScheduling } from '../../../hooks/health/reminders/useReminderScheduling';
import { usePendingLink } from '../../../hooks/platform/common/usePendingLink';
import { useMediaUploads } from '../../../hooks/platform/media/useMediaUploads';
import { usePhotoRecovery } from '../../../hooks/platform/media/usePhotoRecovery';
import { useAccountDeletionWatch } from '../../../hooks/userData/accountDeletion/useAccountDeletionWatch';

/** Runs each subject's background work while an account with a profile is signed in. */
export function BackgroundTasks(): null {
  usePendingLink();
  useAccountDeletionWatch();
  useCatalogLoading();
  useMediaUploads();
  usePhotoRecovery();
  useBarcodeQueue();
  useIncomingShare();
  usePlanValidation();
  useHealthRefresh();
  useCommunityUpdates();
  useStepReporting();
  useReminderScheduling();
  usePaywallNavigation();
  usePurchaseRecovery();
  return null;
}
