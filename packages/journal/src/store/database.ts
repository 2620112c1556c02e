import type { SqlDriver, SqlValue } from '../ports';
import { createQueue } from './queue';

export interface Reader {
  all<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row[]>;
  get<Row>(statement: string, values?: readonly SqlValue[]): Promise<Row | undefined>;
}

export interface Transaction extends Reader {
  run(statement: string, values?: readonly SqlValue[]): Promise<void>;
  /** Names what changed. Subscribers hear of it after the commit. */
  changed(...topics: string[]): void;
}

export interface Database extends Reader {
  /** Inside `work`, use only its transaction: any other call would wait for it for ever. */
  transact<Value>(work: (tx: Transaction) => Promise<Value>): Promise<Value>;
  subscribe(listener: (topics: ReadonlySet<string>) => void): () => void;
  /** Tells subscribers of a change that is not in the database. */
  announce(...topics: string[]): void;
  close(): Promise<void>;
}

/** Matches any value of a JSON array passed as one parameter: `WHERE id IN ${LIST}`. */
export const LIST = '(SELECT value FROM json_each(?))';

/** A transaction has the connection to itself. The reads between two of them run side by side. */
export function createDatabase(driver: SqlDriver): Database {
  const listeners = new Set<(topics: ReadonlySet<string>) => void>();
  const inTurn = createQueue();
  const reading = new Set<Promise<unknown>>();
  const enqueue = <Value>(task: () => Promise<Value>) =>
    inTurn(() => Promise.allSettled(reading).then(task));
  async function read<Value>(task: () => Promise<Value>): Promise<Value> {
    const { result } = await inTurn(() => {
      const result = task();
      reading.add(result);
      return Promise.resolve({ result });
    });
    return result.finally(() => reading.delete(result));
  }

  function announce(...topics: string[]) {
    const changed = new Set(topics);
    if (changed.size > 0) for (const listener of [...listeners]) listener(changed);
  }

  const direct: Reader = {
    all: (statement, values = []) => driver.query(statement, values),
    get: async <Row>(statement: string, values: readonly SqlValue[] = []) =>
      (await driver.query<Row>(statement, values))[0],
  };

  async function transact<Value>(work: (tx: Transaction) => Promise<Value>): Promise<Value> {
    const topics: string[] = [];
    const value = await enqueue(async () => {
      await driver.exec('BEGIN IMMEDIATE');
      try {
        const value = await work({
          ...direct,
          run: async (statement, values) => void (await direct.all(statement, values)),
          changed: (...names) => void topics.push(...names),
        });
        await driver.exec('COMMIT');
        return value;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and this fails too.
        await driver.exec('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    announce(...topics);
    return value;
  }

  return {
    all: (statement, values) => read(() => direct.all(statement, values)),
    get: (statement, values) => read(() => direct.get(statement, values)),
    transact,
    announce,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // Work that was under way stops at its next call, as it would if the app were closed.
    close: () =>
      new Promise(
        (resolve, reject) =>
          void enqueue(() => new Promise(() => void driver.close().then(resolve, reject))),
      ),
  };
}
