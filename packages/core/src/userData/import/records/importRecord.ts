import type { RecordValues, TableName } from '../../../platform/sync/registry';
import type { ScopeKind } from '../../../platform/sync/tableDefinition';
import type { ItemOrigin } from '../importTypes';

export type ScopeIds = Record<ScopeKind, string>;

export const RECIPE_WARNINGS = ['missingServings', 'truncated'] as const;
export type RecipeWarning = (typeof RECIPE_WARNINGS)[number];

export interface TableRecord<Table extends TableName> {
  table: Table;
  /** The same on every import of the same item, which is how duplicates are found. */
  id: string;
  scope: ScopeKind;
  values: RecordValues<Table>;
  origin: ItemOrigin;
  /** Set for a diary entry that sums a whole meal or day. */
  totalOf?: 'meal' | 'day';
  /** A recipe's photo as a `data:` URL. */
  photoUrl?: string | null;
  warnings?: readonly RecipeWarning[];
}

export type ImportRecord = { [Table in TableName]: TableRecord<Table> }[TableName];
