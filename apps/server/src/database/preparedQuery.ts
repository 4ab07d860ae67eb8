import type { QueryResultRow } from 'pg';
import type { Database } from './connection';

export type PreparedQuery<Row> = (database: Database, values: unknown[]) => Promise<Row[]>;

let statementCount = 0;

/** Defines a statement that each connection parses and plans once; for hot paths. */
export function prepareQuery<Row extends QueryResultRow>(text: string): PreparedQuery<Row> {
  const name = `statement_${++statementCount}`;
  return async (database, values) =>
    (await database.$client.query<Row>({ name, text, values })).rows;
}
