import type { Compilable, CompiledQuery } from 'kysely';
import { dialectOf } from './dialects';
import type { Db } from './store';

/**
 * A query that is compiled once for each number of arguments, for the routes that every phone
 * calls all the time. `build` runs on placeholders, so it may only pass its arguments on as values.
 */
export function prepared<Args extends (string | number)[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const compiled: Record<string, { query: CompiledQuery<Row>; slots: number[] }> = {};

  function compile(db: Db, args: Args): { query: CompiledQuery<Row>; slots: number[] } {
    const placeholders: unknown[] = args.map((_, index) => `\0argument ${index}`);
    const query = build(db, ...(placeholders as Args)).compile();
    return { query, slots: query.parameters.map((value) => placeholders.indexOf(value)) };
  }

  return async (db, ...args) => {
    const { query, slots } = (compiled[dialectOf(db) + args.length] ??= compile(db, args));
    const parameters = slots.map((slot, at) => (slot < 0 ? query.parameters[at] : args[slot]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
