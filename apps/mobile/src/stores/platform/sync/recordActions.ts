import type { TableName } from '@tarelka/core/platform/sync/registry';
import { showToast } from '../common/toastStore';
import { getSession } from '../sessions/sessionStore';

/** Deletes synced records and shows `message` in a toast whose Undo restores them. */
export async function deleteRecordsWithUndo(
  table: TableName,
  ids: readonly string[],
  message: string,
): Promise<void> {
  const { records } = getSession();
  await records.runWrite((writer) => writer.deleteRecords(table, ids));
  showToast({
    message,
    onUndo: () => records.runWrite((writer) => writer.restoreRecords(table, ids)),
  });
}
