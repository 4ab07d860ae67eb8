import type { RecordValues, TableName } from '../../../platform/sync/registry';
import type { ScopeKind } from '../../../platform/sync/tableDefinition';
import type { ItemOrigin } from '../importTypes';

export type ScopeIds = Record<ScopeKind, string>;

export const RECIPE_WARNINGS = ['missingServings', 'servingsRange', 'truncated'] as const;
export type RecipeWarning = (typeof RECIPE_WARNINGS)[number];

/** A `group` is a part of a day that has no known meal. */
export type TotalKind = 'meal' | 'group' | 'day';

export interface TableRecord<Table extends TableName> {
  table: Table;
  /** The same on every import of the same item, which is how duplicates are found. */
  id: string;
  scope: ScopeKind;
  values: RecordValues<Table>;
  origin: ItemOrigin;
  /** Set for a diary entry that sums a whole meal or day. */
  totalOf?: TotalKind;
  /** Set for an entry from a table: the id that release 1.0.0 derived from its energy. */
  getEnergyBasedId?: () => string;
  /** Set for a record of a Tarelka export. */
  isRestored?: boolean;
  /** Set when the record replaces a stored one: that record's latest sync timestamp. */
  replacedTimestamp?: string;
  /** A recipe's photo as a `data:` URL. */
  photoUrl?: string | null;
  warnings?: readonly RecipeWarning[];
}

export type ImportRecord = { [Table in TableName]: TableRecord<Table> }[TableName];

export interface StoredRecord<Table extends TableName = TableName> {
  id: string;
  scope: ScopeKind;
  /** Null for a tombstone whose content was erased. */
  values: RecordValues<Table> | null;
  isDeleted: boolean;
  /** A field was written after the record was last saved whole. */
  isEdited: boolean;
  /** The latest sync timestamp. */
  timestamp: string;
}
