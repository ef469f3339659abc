/** Settles once this process may open the students' databases. A phone runs only one. */
export function claimStorage(_onHeldElsewhere: () => void): Promise<void> {
  return Promise.resolve();
}

/** Tries again after a database would not open. */
export function reopenStorage(open: () => Promise<void>): Promise<void> {
  return open();
}
