import {
  LocalDatabase,
  type SqlConnection,
  type TransactionOptions,
} from '../../../db/LocalDatabase';
import { migrations } from '../../../db/migrations';
import { runMigrations } from '../../../db/runMigrations';
import { RecordReader } from './RecordReader';
import { RecordWriter, type WriterEnvironment } from './RecordWriter';
import { adoptRegistry } from './syncState';

/** The synced records of one account on this device. */
export class RecordRepository extends RecordReader {
  constructor(
    readonly database: LocalDatabase,
    readonly environment: WriterEnvironment,
  ) {
    super(database, environment.userId, environment.registry);
  }

  /** Runs `operation` in one transaction. Inside it, read and write only through `writer`. */
  runWrite<Result>(
    operation: (writer: RecordWriter) => Promise<Result>,
    options?: TransactionOptions,
  ): Promise<Result> {
    return this.database.runTransaction(
      (transaction) => operation(new RecordWriter(transaction, this.environment)),
      options,
    );
  }
}

/** Migrates the database behind `connection`; a failed migration closes it and throws. */
export async function openRecordRepository(
  connection: SqlConnection,
  environment: WriterEnvironment,
): Promise<RecordRepository> {
  const database = new LocalDatabase(connection);
  try {
    await runMigrations(database, migrations);
    await database.runTransaction((transaction) =>
      adoptRegistry(transaction, environment.registry),
    );
  } catch (error) {
    await database.close();
    throw error;
  }
  return new RecordRepository(database, environment);
}
