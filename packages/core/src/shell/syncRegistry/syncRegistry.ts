import { profileSyncTables } from '../../account/profile/syncTables';
import { householdSyncTables } from '../../cooking/household/syncTables';
import { pantrySyncTables } from '../../cooking/pantry/syncTables';
import { planningSyncTables } from '../../cooking/planning/syncTables';
import { recipesSyncTables } from '../../cooking/recipes/syncTables';
import { shoppingSyncTables } from '../../cooking/shopping/syncTables';
import { captureSyncTables } from '../../diary/capture/syncTables';
import { entriesSyncTables } from '../../diary/entries/syncTables';
import { progressSyncTables } from '../../diary/progress/syncTables';
import { targetsSyncTables } from '../../diary/targets/syncTables';
import { foodsSyncTables } from '../../food/foods/syncTables';
import { coachSyncTables } from '../../health/coach/syncTables';
import { remindersSyncTables } from '../../health/reminders/syncTables';
import { workoutsSyncTables } from '../../health/workouts/syncTables';
import { createSyncRegistry, type SyncRegistry } from '../../platform/sync/registry';

/**
 * `profiles` is first so that the first pulled page decides on onboarding. A table follows those
 * whose derived ids it stores, because a restore maps ids in this order.
 */
const tables = {
  ...profileSyncTables,
  ...targetsSyncTables,
  ...foodsSyncTables,
  ...entriesSyncTables,
  ...captureSyncTables,
  ...householdSyncTables,
  ...recipesSyncTables,
  ...planningSyncTables,
  ...shoppingSyncTables,
  ...pantrySyncTables,
  ...workoutsSyncTables,
  ...coachSyncTables,
  ...remindersSyncTables,
  ...progressSyncTables,
};
type RegisteredTables = typeof tables;

declare module '../../platform/sync/registry' {
  interface SyncTables extends RegisteredTables {}
}

/** Every synced table. Entry points hand it to the sync engine. */
export const syncRegistry: SyncRegistry = createSyncRegistry(tables);
