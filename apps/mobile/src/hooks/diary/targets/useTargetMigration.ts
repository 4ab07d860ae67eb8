import { useEffect } from 'react';
import { useProfile } from '../../../stores/account/profile/profileStore';
import { migrateTargets, useTargets } from '../../../stores/diary/targets/targetStore';
import { useToday } from '../../../stores/platform/common/clockStore';
import { showErrorToast } from '../../../stores/platform/common/toastStore';

/** Starts deriving the targets when a profile has only snapshots, after an upgrade or an import. */
export function useTargetMigration(): void {
  const hasProfile = Boolean(useProfile().data);
  const targets = useTargets(useToday()).data;
  const isMigrationDue = hasProfile && targets !== undefined && !targets?.inputs;
  useEffect(() => {
    if (isMigrationDue) migrateTargets().catch(showErrorToast);
  }, [isMigrationDue]);
}
