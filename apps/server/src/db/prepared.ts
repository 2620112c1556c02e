import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './db';

class Slot {
  constructor(readonly name: string) {}
}

/**
 * A query of the hot path, built and compiled once for each database. `build` is given stand-ins,
 * so it may pass its values on as parameters but not look at them.
 */
export function prepared<Values extends Record<string, string | number>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
) {
  const compiled = new WeakMap<object, CompiledQuery<Row>>();
  const slots = new Proxy({} as Values, { get: (_, name: string) => new Slot(name) });
  return async (db: Db, values: Values): Promise<Row[]> => {
    const executor = db.getExecutor();
    const query = compiled.get(executor.adapter) ?? build(db, slots).compile();
    compiled.set(executor.adapter, query);
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
