import { keepSpareDatabaseFiles } from './sql-pool.web';
import type * as Native from './storage-claim';

const LOCK = 'lectern-storage';

/** Only one tab can hold the databases. A second one waits here until the first closes. */
export const claimStorage: typeof Native.claimStorage = async (onHeldElsewhere) => {
  if (!window.isSecureContext) {
    throw new Error('Lectern can store your classes only at an https:// address or on localhost.');
  }
  if (!(await holdLock({ ifAvailable: true }))) {
    onHeldElsewhere();
    await holdLock({});
  }
  await keepSpareDatabaseFiles();
};

/** Only a new page gets a new database worker, and with it more files. */
export const reopenStorage: typeof Native.reopenStorage = async () => location.reload();

/** Answers whether the lock was granted, and then keeps it for the life of the page. */
function holdLock(options: LockOptions): Promise<boolean> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(LOCK, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise(() => undefined);
      })
      .catch(reject);
  });
}
