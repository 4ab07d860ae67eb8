import { z } from 'zod';

export const SCOPE_KINDS = ['user', 'household'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

interface SyncTableOptions<Schema extends z.ZodObject> {
  /** Scope kinds that may hold the table's records; the first is the default. */
  scopes: readonly [ScopeKind, ...ScopeKind[]];
  /**
   * Each top-level key is one last-write-wins field, so no rule may span two keys. A key added
   * after a release needs `.default()`. `id`, `scopeId`, `authorId`, `deleted`, `timestamps` and
   * `version` are reserved.
   */
  schema: Schema;
  /** The table grows daily and has a `date` field: it is pulled last, recent dates first. */
  isHistory?: boolean;
}

export interface SyncTableDefinition<
  Schema extends z.ZodObject = z.ZodObject,
> extends SyncTableOptions<Schema> {
  /** `schema` plus the `deleted` tombstone field. */
  storedSchema: z.ZodObject;
  fieldNames: string[];
}

export function defineSyncTable<Schema extends z.ZodObject>(
  options: SyncTableOptions<Schema>,
): SyncTableDefinition<Schema> {
  const storedSchema = z.object({ ...options.schema.shape, deleted: z.boolean() });
  return { ...options, storedSchema, fieldNames: Object.keys(storedSchema.shape) };
}
