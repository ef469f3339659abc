import { batched, prepared, type Db, type Store } from '../../database';
import { ReadyJson } from '../../http/send-json';

const KEPT_ANSWERS = 500;

const selectVersion = prepared((db) => db.selectFrom('college').select('contentVersion'));

/**
 * Keeps the most recently used answers until the next publish. The version is read from the
 * database on every request, because publishing happens in another process.
 */
export function createAnswerCache<Answer>(
  store: Store,
  read: (db: Db, key: string) => Promise<Answer>,
): (key: string) => Promise<ReadyJson<Answer>> {
  const kept = new Map<string, { version: string; ready: Promise<ReadyJson<Answer>> }>();

  const readVersion = batched<void, string>(async (calls) => {
    const [college] = await selectVersion(store.db);
    return calls.map(() => college!.contentVersion);
  });

  async function prepare(key: string): Promise<ReadyJson<Answer>> {
    try {
      return await ReadyJson.of(await store.snapshot((db) => read(db, key)));
    } catch (error) {
      kept.delete(key);
      throw error;
    }
  }

  return async (key) => {
    const version = await readVersion();
    const held = kept.get(key);
    const entry = held?.version === version ? held : { version, ready: prepare(key) };
    kept.delete(key);
    kept.set(key, entry);
    if (kept.size > KEPT_ANSWERS) kept.delete(kept.keys().next().value!);
    return entry.ready;
  };
}
