import { MEDIA_FIELD_PATTERN } from '@tarelka/core/platform/media/mediaFields';
import type { Transaction } from '../../../database/connection';
import type { RecordChange, ServerContext } from '../../../serverModule';
import type { SessionUser } from '../sessions/sessionRepository';
import { setMediaReferences } from './references';

function listMediaIds(values: RecordChange['previous']): string[] {
  if (!values || values.deleted) return [];
  return Object.entries(values)
    .filter(([field]) => MEDIA_FIELD_PATTERN.test(field))
    .flatMap(([, value]) => (value ?? []) as string | string[]);
}

export function hasMediaChanged({ previous, current }: RecordChange): boolean {
  return listMediaIds(current).join() !== listMediaIds(previous).join();
}

/** Lets a scope read the files in its records' fields named `…MediaId` or `…MediaIds`. */
export async function updateRecordReferences(
  transaction: Transaction,
  context: ServerContext,
  user: SessionUser,
  changes: readonly RecordChange[],
): Promise<void> {
  // A move between scopes must reference the files before its tombstone releases them.
  const orderedChanges = changes
    .filter(hasMediaChanged)
    .sort((first, second) => Number(first.current.deleted) - Number(second.current.deleted));
  for (const { table, scopeId, id, current } of orderedChanges) {
    const mediaIds = listMediaIds(current);
    await setMediaReferences(
      transaction,
      context,
      user,
      { type: table, id: `${scopeId}/${id}`, scopeId },
      mediaIds,
    );
  }
}
