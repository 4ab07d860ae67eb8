import { PAGE_SIZE, type Page } from '@tarelka/core/platform/api/paging';
import type { Database } from './connection';
import { prepareQuery } from './preparedQuery';

export type PageQuery<Item> = (
  database: Database,
  values: unknown[],
  cursor: string | undefined,
) => Promise<Page<Item>>;

/**
 * Pages `selection` by its bigint column `position`, highest first. `parameterCount` is the
 * number of parameters that `selection` uses.
 */
export function preparePageQuery<Item>(
  selection: string,
  parameterCount: number,
  pageSize = PAGE_SIZE,
  defineQuery = prepareQuery,
): PageQuery<Item> {
  const selectRows = defineQuery<Item & { position: string }>(`
    select * from (${selection}) page where position < $${parameterCount + 1}
    order by position desc limit ${pageSize + 1}`);
  return async (database, values, cursor) => {
    const rows = await selectRows(database, [...values, cursor ?? Number.MAX_SAFE_INTEGER]);
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return { items: rows.slice(0, pageSize), nextCursor: lastRow?.position ?? null };
  };
}
