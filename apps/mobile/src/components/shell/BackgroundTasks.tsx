import { useAccountDeletionWatch } from '../../hooks/accountDeletion/useAccountDeletionWatch';
import { useBarcodeQueue } from '../../hooks/barcode/useBarcodeQueue';
import { useCatalogLoading } from '../../hooks/catalog/useCatalogLoading';
import { useNameIndexing } from '../../hooks/catalog/useNameIndexing';
import { useStepReporting } from '../../hooks/challenges/useStepReporting';
import { useCommunityUpdates } from '../../hooks/community/useCommunityUpdates';
import { useHealthRefresh } from '../../hooks/health/useHealthRefresh';
import { useMediaUploads } from '../../hooks/media/useMediaUploads';
import { usePlanValidation } from '../../hooks/planning/usePlanValidation';
import { usePaywallNavigation } from '../../hooks/premium/usePaywallNavigation';
import { usePurchaseRecovery } from '../../hooks/premium/usePurchaseRecovery';
import { useIncomingShare } from '../../hooks/recipeImport/useIncomingShare';
import { useReminderScheduling } from '../../hooks/reminders/useReminderScheduling';
import { usePendingLink } from '../../hooks/usePendingLink';

/** Runs each subject's background work while an account with a profile is signed in. */
export function BackgroundTasks(): null {
  usePendingLink();
  useAccountDeletionWatch();
  useCatalogLoading();
  useNameIndexing();
  useMediaUploads();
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
