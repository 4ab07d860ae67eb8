import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** Removes Drizzle's wrapper, whose message lists the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns the SQLSTATE of a PostgreSQL error, or an empty string for any other error. */
function getSqlState(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? (cause.code ?? '') : '';
}

/** True for SQLSTATE classes 22 (data exception) and 23 (constraint violation). */
export function isDataError(error: unknown): boolean {
  return /^2[23]/.test(getSqlState(error));
}

/** True when a retry can succeed: a lost connection, a shutdown, overload, a timeout or a deadlock. */
export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return false;
  const { code, message } = cause as NodeJS.ErrnoException;
  return (
    /^(08|40|53|55P03|57)/.test(getSqlState(cause)) ||
    /^E(CONNREFUSED|CONNRESET|PIPE)$/.test(code ?? '') ||
    /^Connection terminated|not queryable|^timeout exceeded when trying to connect/.test(message)
  );
}
