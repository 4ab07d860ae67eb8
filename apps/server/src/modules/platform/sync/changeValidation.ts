import { formatValidationError } from '@tarelka/core/platform/api/errors';
import { pickFieldTimestamps, type FieldState } from '@tarelka/core/platform/sync/merge';
import type { Change, Rejection } from '@tarelka/core/platform/sync/protocol';
import type { SyncRegistry } from '@tarelka/core/platform/sync/registry';
import { timestampSchema } from '@tarelka/core/platform/sync/timestamp';
import { z } from 'zod';
import { getCompiledSchema } from '../../../http/compiledSchemas';
import type { TableRecordKey } from './RecordBatch';
import type { Scope } from './scopeRepository';

export interface ValidChange extends TableRecordKey, FieldState {
  authorId: string | null;
  isMove: boolean;
  /** The same id in the caller's other scope: the source of a move, or the target of a past one. */
  otherScopeKey: TableRecordKey | null;
}

const MAX_TIMESTAMP_KEY_LENGTH = 128;
const MAX_TIMESTAMP_COUNT = 256;

const metadataSchema = z.object({
  id: z.uuid().lowercase(),
  timestamps: z
    .record(z.string().max(MAX_TIMESTAMP_KEY_LENGTH), timestampSchema)
    .refine(
      (timestamps) => Object.keys(timestamps).length <= MAX_TIMESTAMP_COUNT,
      `expected at most ${MAX_TIMESTAMP_COUNT} keys`,
    ),
});

export function isValidChange(change: ValidChange | Rejection): change is ValidChange {
  return !('code' in change);
}

/** Checks one pushed record against the registry and the scopes that the caller may write. */
export function validateChange(
  registry: SyncRegistry,
  change: Change,
  writableScopes: ReadonlyMap<string, Pick<Scope, 'kind'>>,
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
  const metadata = getCompiledSchema(metadataSchema).safeParse(change);
  if (!metadata.success)
    return { code: 'invalid_record', message: formatValidationError(metadata.error) };
  const values = getCompiledSchema(definition.storedSchema).safeParse(change.values);
  // A device may know a tombstone only in its erased form.
  if (!values.success && change.values?.deleted !== true)
    return { code: 'invalid_record', message: formatValidationError(values.error) };
  // The default of a field that the client did not send never overwrites a stored value.
  const timestamps: FieldState['timestamps'] = {};
  for (const field of definition.fieldNames)
    Object.assign(
      timestamps,
      pickFieldTimestamps(field in change.values ? metadata.data.timestamps : {}, field),
    );
  const otherScopeId =
    registry.isMovableTable(table) &&
    [...writableScopes.keys()].find((writableId) => writableId !== scopeId);
  return {
    table,
    scopeId,
    id,
    values: values.data ?? { deleted: true },
    timestamps,
    authorId: change.authorId ?? null,
    isMove: sourceScopeId !== scopeId,
    otherScopeKey: otherScopeId ? { table, scopeId: otherScopeId, id } : null,
  };
}
