import { formatValidationError } from '@tarelka/core/platform/api/errors';
import type { FieldState } from '@tarelka/core/platform/sync/merge';
import type { Change, Rejection } from '@tarelka/core/platform/sync/protocol';
import type { SyncRegistry } from '@tarelka/core/platform/sync/registry';
import { MIN_TIMESTAMP, timestampSchema } from '@tarelka/core/platform/sync/timestamp';
import { z } from 'zod';
import type { TableRecordKey } from './RecordBatch';
import type { Scope } from './scopeRepository';

export interface ValidChange extends TableRecordKey, FieldState {
  authorId: string | null;
  isMove: boolean;
  /** The same id in the caller's other scope: the source of a move, or the target of a past one. */
  otherScopeKey: TableRecordKey | null;
}

const metadataSchema = z.object({
  id: z.uuid().lowercase(),
  timestamps: z.record(z.string(), timestampSchema),
});

/** Checks one pushed record against the registry and the scopes that the caller may write. */
export function validateChange(
  registry: SyncRegistry,
  change: Change,
  writableScopes: ReadonlyMap<string, Scope>,
): ValidChange | Rejection {
  const { table, scopeId, id, movedFromScopeId } = change;
  if (!registry.isTableName(table))
    return { code: 'unknown_table', message: `table "${table}" is not in the sync registry` };
  const definition = registry.tables[table];
  const sourceScopeId = movedFromScopeId ?? scopeId;
  for (const requiredScopeId of [scopeId, sourceScopeId]) {
    const scope = writableScopes.get(requiredScopeId);
    if (!scope || !definition.scopes.includes(scope.kind)) {
      return {
        code: 'scope_forbidden',
        message: `scope ${requiredScopeId} is not writable for table "${table}"`,
      };
    }
  }
  const metadata = metadataSchema.safeParse(change);
  if (!metadata.success)
    return { code: 'invalid_record', message: formatValidationError(metadata.error) };
  const values = definition.storedSchema.safeParse(change.values);
  if (!values.success)
    return { code: 'invalid_record', message: formatValidationError(values.error) };
  const otherScopeId =
    registry.isMovableTable(table) &&
    [...writableScopes.keys()].find((writableId) => writableId !== scopeId);
  return {
    table,
    scopeId,
    id,
    values: values.data,
    timestamps: Object.fromEntries(
      definition.fieldNames.map((field) => [
        field,
        metadata.data.timestamps[field] ?? MIN_TIMESTAMP,
      ]),
    ),
    authorId: change.authorId ?? null,
    isMove: sourceScopeId !== scopeId,
    otherScopeKey: otherScopeId ? { table, scopeId: otherScopeId, id } : null,
  };
}
