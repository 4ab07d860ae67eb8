import { expect, test } from 'vitest';
import { createSqlJsDriver } from '../../test/sqlJsDriver';
import { LocalDatabase } from './LocalDatabase';
import { runMigrations } from './runMigrations';

const MIGRATIONS = ['CREATE TABLE items (id INTEGER)', 'INSERT INTO items VALUES (1)'];

test('a script is skipped when another connection applied it after the version was read', async () => {
  const driver = createSqlJsDriver();
  const database = new LocalDatabase(await driver.openConnection('account.db'));
  const otherDatabase = new LocalDatabase(await driver.openConnection('account.db'));
  const delayedDatabase = {
    query: (sql) => database.query(sql),
    async runTransaction(operation) {
      await runMigrations(otherDatabase, MIGRATIONS);
      return database.runTransaction(operation);
    },
  };

  await runMigrations(delayedDatabase, MIGRATIONS);
  expect(await database.query('SELECT id FROM items')).toEqual([{ id: 1 }]);
});
