import { z } from 'zod';
import type { FieldPartition, FieldPartitions } from './merge';
import { compileDefaults } from './schemaDefaults';

export const SCOPE_KINDS = ['user', 'household'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

interface SyncTableOptions<Schema extends z.ZodObject, Key extends string | null> {
  /** Scope kinds that may hold the table's records; the first is the default. */
  scopes: readonly [ScopeKind, ...ScopeKind[]];
  /**
   * Each top-level key is one last-write-wins field, so no rule may span two keys. A key added
   * after a release, at any depth, needs `.default()` or `.optional()`, and a union discriminates
   * on `kind` or `type`. `id`, `scopeId`, `authorId`, `deleted`, `timestamps` and `version` are
   * reserved.
   */
  schema: Schema;
  /** The natural key of a record that is unique by nature; null gives it a random id. */
  getKey?(values: z.output<Schema>): Key;
  /** Fields whose parts merge individually. */
  partitions?: { [Field in keyof z.output<Schema>]?: FieldPartition<z.output<Schema>[Field]> };
  /** The table grows daily and has a `date` field: it is pulled last, recent dates first. */
  isHistory?: boolean;
  /** Only its author deletes or restores a household record, for as long as they are a member. */
  isDeletedByAuthor?: boolean;
}

export interface SyncTableDefinition<
  Schema extends z.ZodObject = z.ZodObject,
  Key extends string | null = string | null,
> extends Pick<
  SyncTableOptions<Schema, Key>,
  'scopes' | 'schema' | 'isHistory' | 'isDeletedByAuthor'
> {
  /** `schema` plus the `deleted` tombstone field. */
  storedSchema: z.ZodObject<Record<string, z.ZodType>>;
  fieldNames: string[];
  partitions: FieldPartitions;
  getKey(values: z.output<Schema>): Key;
  /** Fills in, in place, the defaults that values from an earlier version lack. */
  applyDefaults: (values: Record<string, unknown>) => Record<string, unknown>;
}

export function defineSyncTable<Schema extends z.ZodObject, Key extends string | null = null>(
  options: SyncTableOptions<Schema, Key>,
): SyncTableDefinition<Schema, Key> {
  const storedSchema = z.object({ ...options.schema.shape, deleted: z.boolean() });
  const applyDefaults = compileDefaults(storedSchema);
  return {
    getKey: () => null as Key,
    ...options,
    storedSchema,
    fieldNames: Object.keys(storedSchema.shape),
    partitions: options.partitions ?? {},
    applyDefaults(values) {
      applyDefaults?.(values);
      return values;
    },
  };
}
