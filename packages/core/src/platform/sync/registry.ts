import { v5 as createNameBasedUuid } from 'uuid';
import type { z } from 'zod';
import { profileSyncTables } from '../../account/profile/syncTables';
import { householdSyncTables } from '../../cooking/household/syncTables';
import { planningSyncTables } from '../../cooking/planning/syncTables';
import { recipesSyncTables } from '../../cooking/recipes/syncTables';
import { shoppingSyncTables } from '../../cooking/shopping/syncTables';
import { diarySyncTables } from '../../diary/entries/syncTables';
import { progressSyncTables } from '../../diary/progress/syncTables';
import { coachSyncTables } from '../../health/coach/syncTables';
import { remindersSyncTables } from '../../health/reminders/syncTables';
import { workoutsSyncTables } from '../../health/workouts/syncTables';

/** Every synced table. `profiles` is first so that the first pulled page decides on onboarding. */
export const syncRegistry = {
  ...profileSyncTables,
  ...diarySyncTables,
  ...householdSyncTables,
  ...recipesSyncTables,
  ...planningSyncTables,
  ...shoppingSyncTables,
  ...workoutsSyncTables,
  ...coachSyncTables,
  ...remindersSyncTables,
  ...progressSyncTables,
};

export type TableName = keyof typeof syncRegistry;
export type RecordValues<Table extends TableName> = z.output<
  (typeof syncRegistry)[Table]['schema']
>;

export const TABLE_NAMES = Object.keys(syncRegistry) as TableName[];

/** Changes whenever a table or field is added; a client then pulls everything again. */
export const REGISTRY_VERSION = TABLE_NAMES.map(
  (table) => `${table}(${syncRegistry[table].fieldNames.join()})`,
).join();

export function isTableName(name: string): name is TableName {
  return Object.hasOwn(syncRegistry, name);
}

/** True when the records of table `name` can move between the user and the household scope. */
export function isMovableTable(name: string): boolean {
  return isTableName(name) && syncRegistry[name].scopes.length > 1;
}

/** Id of a record that is unique by nature, equal on every device. */
export function deriveRecordId(scopeId: string, table: TableName, key: string): string {
  return createNameBasedUuid(`${table}:${key}`, scopeId);
}

/** Id of the personal copy that `userId` keeps of the household record `id` after leaving. */
export function deriveCopyId(userId: string, table: TableName, id: string): string {
  return deriveRecordId(userId, table, `copy:${id}`);
}
