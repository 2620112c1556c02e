import DataLoader from 'dataloader';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './db';
import { together, type Write } from './dialect';

/** Few enough that the database works on one statement while this process answers another. */
const MAX_SHARERS = 16;

class Slot {
  constructor(readonly name: string) {}
}

type Values = Record<string, string | number>;

/** Statements that are built and compiled once for each database, and run in turn. Gives the last one's rows. */
function compiledOnce<Given extends Values, Row>(
  build: (db: Db, values: Given) => CompiledQuery<Row>[],
) {
  const compiled = new WeakMap<object, CompiledQuery<Row>[]>();
  const slots = new Proxy({} as Given, { get: (_, name: string) => new Slot(name) });
  return async (db: Db, values: Given): Promise<Row[]> => {
    const executor = db.getExecutor();
    const queries = compiled.get(executor.adapter) ?? build(db, slots);
    compiled.set(executor.adapter, queries);
    let rows: Row[] = [];
    for (const query of queries) {
      const parameters = query.parameters.map((value) =>
        value instanceof Slot ? values[value.name] : value,
      );
      ({ rows } = await executor.executeQuery<Row>({ ...query, parameters }));
    }
    return rows;
  };
}

/**
 * A query of the hot path. `build` is given stand-ins, so it may pass its values on as parameters
 * but not look at them.
 */
export const prepared = <Given extends Values, Row>(
  build: (db: Db, values: Given) => Compilable<Row>,
) => compiledOnce((db, values: Given) => [build(db, values).compile()]);

/** Likewise, writes of which none reads what another writes. */
export const preparedTogether = <Given extends Values>(build: (db: Db, values: Given) => Write[]) =>
  compiledOnce((db, values: Given) => together(db, build(db, values)));

/** One whose only parameter is a list, as JSON. An empty list costs no statement. */
export function preparedForList<Row>(build: (db: Db, json: string) => Compilable<Row>) {
  const run = prepared((db, { json }: { json: string }) => build(db, json));
  return async (db: Db, items: unknown[]): Promise<Row[]> =>
    items.length > 0 ? run(db, { json: JSON.stringify(items) }) : [];
}

/**
 * A look-up that callers arriving together share one statement for. Nothing is cached, and the
 * statement starts after each of them has arrived, so none gets an older answer than it would alone.
 * Each is given the rows of all, and picks its own.
 */
export function shared<Wanted, Row>(run: (db: Db, all: Wanted[]) => Promise<Row[]>) {
  const loaders = new WeakMap<Db, DataLoader<Wanted[], Row[]>>();
  const loaderFor = (db: Db) =>
    new DataLoader(
      async (lists: readonly Wanted[][]) => {
        const rows = await run(db, ([] as Wanted[]).concat(...lists));
        return lists.map(() => rows);
      },
      {
        cache: false,
        maxBatchSize: MAX_SHARERS,
        // A transaction holds locks, and no new request can join it.
        batchScheduleFn: db.isTransaction ? undefined : setImmediate,
      },
    );
  return (db: Db, wanted: Wanted[]): Promise<Row[]> => {
    const loader = loaders.get(db) ?? loaderFor(db);
    loaders.set(db, loader);
    return loader.load(wanted);
  };
}

/** One in which each caller wants the rows of one key. */
export function sharedLookUp<Row extends { key: string }>(
  build: (db: Db, json: string) => Compilable<Row>,
) {
  const run = shared(preparedForList(build));
  return async (db: Db, wanted: string | { key: string }): Promise<Row[]> => {
    const key = typeof wanted === 'string' ? wanted : wanted.key;
    return (await run(db, [wanted])).filter((row) => row.key === key);
  };
}
