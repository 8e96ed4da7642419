import type {SqlDriver, SqlValue} from '../../platform/adapters';

/** Executes statements, either through the queue or inside a transaction. */
export type SqlExecutor = SqlDriver;

/**
 * Serializes access to one connection, so that a read never sees another
 * caller's uncommitted writes.
 */
export class Database implements SqlExecutor {
  private queueTail: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: SqlDriver) {}

  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
    return this.enqueue(() => this.driver.execute<Row>(sql, parameters));
  }

  /** `operation` must use its argument: a call to this Database would deadlock. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    return this.enqueue(async () => {
      await this.driver.execute('BEGIN');
      try {
        const result = await operation(this.driver);
        await this.driver.execute('COMMIT');
        return result;
      } catch (error) {
        // After some errors, such as a full disk, SQLite has already rolled
        // back, and the failure of ROLLBACK must not hide the cause.
        await this.driver.execute('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queueTail.then(task);
    this.queueTail = result.catch(() => {});
    return result;
  }
}
