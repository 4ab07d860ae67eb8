import { PAGE_SIZE, type Page } from '@tarelka/core/platform/api/paging';
import type { Database } from './connection';
import { prepareQuery } from './preparedQuery';

export type PageQuery<Item> = (
  database: Database,
  values: unknown[],
  cursor: string | undefined,
) => Promise<Page<Item>>;

/**
 * Pages `selection` by its bigint column `position`, by default highest first. `parameterCount`
 * is the number of parameters that `selection` uses.
 */
export function preparePageQuery<Item>(
  selection: string,
  parameterCount: number,
  pageSize = PAGE_SIZE,
  order: 'asc' | 'desc' = 'desc',
): PageQuery<Item> {
  const [operator, firstCursor] = order === 'asc' ? ['>', 0] : ['<', Number.MAX_SAFE_INTEGER];
  const selectRows = prepareQuery<Item & { position: string }>(`
    select * from (${selection}) page where position ${operator} $${parameterCount + 1}
    order by position ${order} limit ${pageSize + 1}`);
  return async (database, values, cursor) => {
    const rows = await selectRows(database, [...values, cursor ?? firstCursor]);
    const lastRow = rows.length > pageSize ? rows[pageSize - 1] : undefined;
    return { items: rows.slice(0, pageSize), nextCursor: lastRow?.position ?? null };
  };
}
