import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseDriver } from '../../db/LocalDatabase';
import { acquireStorageLock, CONNECTION_PRAGMAS } from './databaseSetup';

export const sqliteDriver: DatabaseDriver = {
  async openConnection(name) {
    await acquireStorageLock();
    const database = await openDatabaseAsync(name, { useNewConnection: true });
    await database.execAsync(CONNECTION_PRAGMAS);
    return {
      query: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
      executeScript: (sql) => database.execAsync(sql),
      close: () => database.closeAsync(),
    };
  },
  deleteDatabase: (name) => deleteDatabaseAsync(name),
};
