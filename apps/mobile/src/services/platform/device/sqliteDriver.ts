import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { DatabaseDriver, SqlValue } from '../../../db/LocalDatabase';
import { CONNECTION_PRAGMAS, openDatabaseExclusively } from './databaseSetup';

export const sqliteDriver: DatabaseDriver = {
  async openConnection(name) {
    const database = await openDatabaseExclusively(() =>
      openDatabaseAsync(name, { useNewConnection: true }),
    );
    await database.execAsync(CONNECTION_PRAGMAS);
    // SQL text never contains values, so the number of statements is bounded by the source code.
    const statements = new Map<string, SQLiteStatement>();
    return {
      async query<Row>(sql: string, parameters: readonly SqlValue[] = []) {
        const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
        statements.set(sql, statement);
        return (await statement.executeAsync<Row>([...parameters])).getAllAsync();
      },
      executeScript: (sql) => database.execAsync(sql),
      async close() {
        // Finalizing repeats the error of a statement whose last run failed.
        await Promise.allSettled(
          [...statements.values()].map((statement) => statement.finalizeAsync()),
        );
        await database.closeAsync();
      },
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
