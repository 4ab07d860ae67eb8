import { z } from 'zod';
import { MEALS } from '../../../diary/entries/meals';
import { buildRecord } from '../../../platform/common/collections';
import { formatInstant } from '../../../platform/common/dates';
import { mapMediaIds } from '../../../platform/media/mediaFields';
import {
  deriveRecordId,
  type RecordValues,
  type SyncRegistry,
  type TableName,
} from '../../../platform/sync/registry';
import { SCOPE_KINDS } from '../../../platform/sync/tableDefinition';
import type { ExportDocument } from '../../export/exportDocument';
import type { ImportRecord, ScopeIds } from './importRecord';

/** It counts uses of the free tier, which belong to the account that made them. */
const UNRESTORED_TABLE: TableName = 'planGenerations';

const envelopeSchema = z.object({
  id: z.uuid().toLowerCase(),
  scope: z.enum(SCOPE_KINDS),
  /** False for a record that another household member wrote. */
  isOwn: z.boolean().default(true),
});
type Envelope = z.infer<typeof envelopeSchema>;

/** Returns the fields whose value depends on the account that holds the record. */
type AccountFieldSelector<Table extends TableName> = (
  values: RecordValues<Table>,
  envelope: Pick<Envelope, 'id' | 'isOwn'>,
  userId: string | null,
) => Partial<RecordValues<Table>>;

const ACCOUNT_FIELD_SELECTORS: { [Table in TableName]?: AccountFieldSelector<Table> } = {
  // A restored entry earns no points.
  diaryEntries: () => ({ inputMethod: 'import' }),
  // A restored recipe has no post, and is a copy if another member wrote it.
  recipes: ({ sourceRecipeId }, { id, isOwn }) => ({
    visibility: 'private',
    sourceRecipeId: sourceRecipeId ?? (isOwn ? null : id),
  }),
  // The other members become people without an account.
  eaters: (eater, _envelope, userId) => ({ userId: eater.userId === userId ? userId : null }),
};

function selectAccountFields<Table extends TableName>(
  table: Table,
  ...parameters: Parameters<AccountFieldSelector<Table>>
): Partial<RecordValues<Table>> {
  return ACCOUNT_FIELD_SELECTORS[table]?.(...parameters) ?? {};
}

/** An id can be part of a key, such as the `originKey` of a pantry item. */
const EMBEDDED_ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const OFFSET_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?[+-]\d\d:\d\d$/;
/** No record schema nests deeper. */
const MAX_VALUE_DEPTH = 16;

function mapStrings(value: unknown, convertText: (text: string) => string, depth = 0): unknown {
  if (typeof value === 'string') return convertText(value);
  if (typeof value !== 'object' || value === null || depth > MAX_VALUE_DEPTH) return value;
  const convertItem = (item: unknown): unknown => mapStrings(item, convertText, depth + 1);
  return Array.isArray(value)
    ? value.map(convertItem)
    : Object.fromEntries(Object.entries(value).map(([key, item]) => [key, convertItem(item)]));
}

function convertToUtc(text: string): string {
  const timeMs = OFFSET_TIME.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(timeMs) ? text : formatInstant(timeMs);
}

/** Returns the values with which `record` replaces a record that has `storedValues`. */
export function mergeWithStoredValues(
  { table, id, values }: ImportRecord,
  storedValues: Record<string, unknown>,
): Record<string, unknown> {
  const keptFields = Object.keys(selectAccountFields(table, values, { id, isOwn: true }, null));
  return { ...values, ...buildRecord(keptFields, (field) => storedValues[field]) };
}

/** Maps the ids that derive from the account's id although their table has no natural key. */
function mapAccountIds(oldUserId: string, newUserId: string): Map<string, string> {
  if (!z.uuid().safeParse(oldUserId).success) return new Map();
  const reminderIds = MEALS.map((meal): [string, string] => [
    deriveRecordId(oldUserId, 'reminders', meal),
    deriveRecordId(newUserId, 'reminders', meal),
  ]);
  return new Map(reminderIds).set(oldUserId, newUserId);
}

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
  photoIds: Pick<ReadonlySet<string>, 'has'>,
): (exportedItem: ExportedItem) => ImportRecord | null {
  const isSameAccount = document.account.id === scopeIds.user;
  const newIds = mapAccountIds(document.account.id, scopeIds.user);

  return (exportedItem) => {
    const { tableName: table } = exportedItem;
    if (!registry.isTableName(table)) return null;
    const { schema, scopes } = registry.tables[table];
    const item = mapStrings(exportedItem.item, (text) =>
      convertToUtc(text).replace(EMBEDDED_ID, (id) => newIds.get(id) ?? id),
    );
    const envelope = envelopeSchema.safeParse(item).data;
    const parsedValues = schema.safeParse(item).data;
    if (!envelope || !parsedValues || !scopes.includes(envelope.scope)) return null;

    // A file that the export lacks stays with the account that uploaded it.
    const values = isSameAccount
      ? parsedValues
      : mapMediaIds(parsedValues, (mediaId) => (photoIds.has(mediaId) ? mediaId : null));
    Object.assign(values, selectAccountFields(table, values, envelope, scopeIds.user));
    // A record without a natural key keeps its id, and with it the references to it.
    const id = registry.deriveId(scopeIds[envelope.scope], table, values) ?? envelope.id;
    if (id !== envelope.id) newIds.set(envelope.id, id);
    const origin = { text: describeExportedItem(exportedItem) };
    return { table, id, scope: envelope.scope, values, origin, isRestored: true } as ImportRecord;
  };
}
