import { z } from 'zod';
import {
  type RecordValues,
  type SyncRegistry,
  type TableName,
} from '../../../platform/sync/registry';
import { SCOPE_KINDS } from '../../../platform/sync/tableDefinition';
import type { ExportDocument } from '../../export/exportDocument';
import type { ImportRecord, ScopeIds } from './importRecord';

/** It counts uses of the free tier, which belong to the account that made them. */
const UNRESTORED_TABLE: TableName = 'planGenerations';

const envelopeSchema = z.object({ id: z.uuid().toLowerCase(), scope: z.enum(SCOPE_KINDS) });

/** A restored entry earns no points, and a restored recipe has no post. */
const FIELD_OVERRIDES: { [Table in TableName]?: Partial<RecordValues<Table>> } = {
  diaryEntries: { inputMethod: 'import' },
  recipes: { visibility: 'private' },
};

/** Media files stay with the account that uploaded them. */
const MEDIA_REMOVERS: {
  [Table in TableName]?: (values: RecordValues<Table>) => Partial<RecordValues<Table>>;
} = {
  diaryEntries: () => ({ photoMediaId: null }),
  recipes: () => ({ photoMediaIds: [], videoMediaId: null }),
  customWorkouts: ({ exercises }) => ({
    videoMediaIds: [],
    exercises: exercises.map((exercise) => ({ ...exercise, videoMediaId: null })),
  }),
};

export interface ExportedItem {
  tableName: string;
  index: number;
  item: unknown;
}

/** Lists the items in registry order, in which a shopping source precedes its marks. */
export function listExportedItems(
  registry: SyncRegistry,
  { records }: ExportDocument,
): ExportedItem[] {
  return [...new Set([...registry.tableNames, ...Object.keys(records)])]
    .filter((tableName) => tableName !== UNRESTORED_TABLE)
    .flatMap(
      (tableName) => records[tableName]?.map((item, index) => ({ tableName, index, item })) ?? [],
    );
}

export function describeExportedItem({ tableName, index }: ExportedItem): string {
  return `${tableName}[${index}]`;
}

/** Returns a converter for the items of `document`, in order; an invalid item gives null. */
export function createRecordRestorer(
  registry: SyncRegistry,
  document: ExportDocument,
  scopeIds: ScopeIds,
): (exportedItem: ExportedItem) => ImportRecord | null {
  const isSameAccount = document.account.id === scopeIds.user;
  const newSourceIds = new Map<string, string>();

  return (exportedItem) => {
    const { tableName: table, item } = exportedItem;
    if (!registry.isTableName(table)) return null;
    const { schema, scopes } = registry.tables[table];
    const envelope = envelopeSchema.safeParse(item).data;
    const values = schema.safeParse(item).data;
    if (!envelope || !values || !scopes.includes(envelope.scope)) return null;

    Object.assign(
      values,
      FIELD_OVERRIDES[table],
      !isSameAccount && MEDIA_REMOVERS[table]?.(values as never),
    );
    if ('sourceId' in values)
      values.sourceId = newSourceIds.get(values.sourceId) ?? values.sourceId;
    // A record without a natural key keeps its id, and with it the references to it.
    const id = registry.deriveId(scopeIds[envelope.scope], table, values) ?? envelope.id;
    if (table === 'shoppingSources') newSourceIds.set(envelope.id, id);
    const origin = { text: describeExportedItem(exportedItem) };
    return { table, id, scope: envelope.scope, values, origin } as ImportRecord;
  };
}
