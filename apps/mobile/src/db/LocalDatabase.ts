import { createSerialQueue } from '@tarelka/core/platform/common/serialQueue';

export type SqlValue = string | number | null;

/** A raw SQLite connection: expo-sqlite in the app, sql.js in tests. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, if any. */
  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  /** Runs several statements without parameters. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseDriver {
  openConnection(name: string): Promise<SqlConnection>;
  deleteDatabase(name: string): Promise<void>;
}

export type SqlReader = Pick<SqlConnection, 'query'>;

export interface SqlTransaction extends Pick<SqlConnection, 'query' | 'executeScript'> {
  /** Reports `topic` (a registry table name or a local table's own) to subscribers on commit. */
  markChanged(topic: string): void;
}

export interface TransactionOptions {
  /**
   * Withholds the changed topics until the next other transaction or `publishChanges`, so that
   * subscribers do not reload after each batch of a bulk write. The commit is not delayed.
   */
  isPublishDeferred?: boolean;
}

type ChangeListener = (topics: ReadonlySet<string>) => void;

/** Serializes all access to one connection, because overlapping transactions would share it. */
export class LocalDatabase implements SqlReader {
  private readonly enqueueOperation = createSerialQueue();
  private readonly listeners = new Set<ChangeListener>();
  private unpublishedTopics = new Set<string>();

  constructor(private readonly connection: SqlConnection) {}

  query<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]> {
    return this.enqueueOperation(() => this.connection.query<Row>(sql, parameters));
  }

  /** `operation` must use only its `transaction` argument; a call on this object would deadlock. */
  async runTransaction<Result>(
    operation: (transaction: SqlTransaction) => Promise<Result>,
    { isPublishDeferred }: TransactionOptions = {},
  ): Promise<Result> {
    const { connection } = this;
    const changedTopics = new Set<string>();
    const result = await this.enqueueOperation(async () => {
      await connection.executeScript('BEGIN IMMEDIATE');
      try {
        const operationResult = await operation({
          query: (sql, parameters) => connection.query(sql, parameters),
          executeScript: (sql) => connection.executeScript(sql),
          markChanged: (topic) => changedTopics.add(topic),
        });
        await connection.executeScript('COMMIT');
        return operationResult;
      } catch (error) {
        // SQLite has already rolled back after some failures, such as a full disk.
        await connection.executeScript('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    changedTopics.forEach((topic) => this.unpublishedTopics.add(topic));
    if (!isPublishDeferred) this.publishChanges();
    return result;
  }

  publishChanges(): void {
    const topics = this.unpublishedTopics;
    this.unpublishedTopics = new Set();
    if (topics.size > 0) this.listeners.forEach((listener) => listener(topics));
  }

  subscribeToChanges(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.enqueueOperation(() => this.connection.close());
  }
}
