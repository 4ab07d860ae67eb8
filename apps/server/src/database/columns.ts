import { inArray, sql } from 'drizzle-orm';
import {
  check,
  timestamp,
  type AnyPgColumn,
  type CheckBuilder,
  type PgTimestampBuilderInitial,
} from 'drizzle-orm/pg-core';

export function createInstantColumn(name: string): PgTimestampBuilderInitial<string> {
  return timestamp(name, { withTimezone: true, mode: 'date', precision: 3 });
}

export function createEnumCheck(
  column: AnyPgColumn,
  values: readonly (string | number)[],
): CheckBuilder {
  return check(`${column.name}_values`, inArray(column, values).inlineParams());
}

export function createRangeCheck(
  column: AnyPgColumn,
  range: { min: number; max: number },
): CheckBuilder {
  return check(
    `${column.name}_range`,
    sql`${column} between ${range.min} and ${range.max}`.inlineParams(),
  );
}
