import { createConnectionError } from '@tarelka/server/database/connection';
import pg from 'pg';

const DEFAULT_CLUSTER_URL = 'postgres://postgres:postgres@localhost:5432/';
const MISSING_DATABASE_SQL_STATE = '3D000';

/** Returns the URL of database `name` on the cluster that DATABASE_URL points to. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_CLUSTER_URL);
  url.pathname = `/${name}`;
  return url.toString();
}

/** The database named in DATABASE_URL, or `tarelka_dev`. */
export function getDevelopmentDatabaseName(): string {
  return (
    new URL(process.env.DATABASE_URL || DEFAULT_CLUSTER_URL).pathname.slice(1) || 'tarelka_dev'
  );
}

export async function runStatement(databaseName: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(name: string): Promise<void> {
  try {
    await runStatement(name, 'select 1');
  } catch (error) {
    if ((error as pg.DatabaseError).code !== MISSING_DATABASE_SQL_STATE)
      throw createConnectionError(error);
    await runStatement(
      'postgres',
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template template0`,
    );
  }
}

export function dropDatabase(name: string): Promise<void> {
  return runStatement(
    'postgres',
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}
