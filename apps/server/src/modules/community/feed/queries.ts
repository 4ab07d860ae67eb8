import type { Member } from '@tarelka/core/community/feed/member';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { PAGE_SIZE } from '@tarelka/core/platform/api/paging';
import type { QueryResultRow } from 'pg';
import type { Database } from '../../../database/connection';
import { preparePageQuery, type PageQuery } from '../../../database/pageQuery';
import { prepareQuery } from '../../../database/preparedQuery';

/** Like `preparePageQuery`, and merges the JSON column `member` into each item. */
export function prepareMemberPageQuery<Fields>(
  selection: string,
  parameterCount: number,
  order?: 'asc' | 'desc',
): PageQuery<Member & Fields> {
  const selectPage = preparePageQuery<Fields & { member: Member }>(
    selection,
    parameterCount,
    PAGE_SIZE,
    order,
  );
  return async (...parameters) => {
    const { items, nextCursor } = await selectPage(...parameters);
    return { items: items.map((row) => ({ ...row, ...row.member })), nextCursor };
  };
}

/** A `position` that ranks by the highest `countSql`, then by the lowest `positionSql`. */
export function buildRankSql(countSql: string, positionSql: string): string {
  return `((${countSql} + 1)::bigint * 1000000000 - ${positionSql})`;
}

export function createNotFoundError(entityName: string): ApiError {
  return new ApiError(404, 'not_found', `${entityName} does not exist or is not accessible`);
}

export function createIdConflictError(entityName: string): ApiError {
  return new ApiError(409, 'invalid_request', `id belongs to another ${entityName}`);
}

/** Defines a query that returns its first row, or throws 404 naming `entityName`. */
export function prepareRowQuery<Row extends QueryResultRow>(
  entityName: string,
  text: string,
): (database: Database, values: unknown[]) => Promise<Row> {
  const selectRows = prepareQuery<Row>(text);
  return async (database, values) => {
    const [row] = await selectRows(database, values);
    if (!row) throw createNotFoundError(entityName);
    return row;
  };
}
