export { batched } from './batched';
export { insertOrLock, locking, upsert } from './dialects';
export { openStore } from './open';
export { prepared } from './prepared';
export { SQLITE_FILE } from './sqlite';
export { DatabaseBusyError, type Db, type Store } from './store';
export { toFlag, type SyncedTable, type Tables } from './tables';
