import initSqlJs, { type Database } from 'sql.js';
import type { DatabaseDriver } from '../src/db/LocalDatabase';

/** Real SQLite in memory. A closed database keeps its committed content until it is deleted. */
export function createSqlJsDriver(): DatabaseDriver & { databases: Map<string, Database> } {
  const databases = new Map<string, Database>();
  return {
    databases,
    async openConnection(name) {
      const database = databases.get(name) ?? new (await initSqlJs()).Database();
      databases.set(name, database);
      return {
        async query<Row>(sql: string, parameters: readonly (string | number | null)[] = []) {
          const statement = database.prepare(sql, [...parameters]);
          try {
            const rows: Row[] = [];
            while (statement.step()) rows.push(statement.getAsObject() as Row);
            return rows;
          } finally {
            statement.free();
          }
        },
        executeScript: async (sql) => void database.exec(sql),
        // `export` closes and reopens the file, which rolls back an open transaction.
        close: async () => void database.export(),
      };
    },
    deleteDatabase: async (name) => void databases.delete(name),
  };
}
