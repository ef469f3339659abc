const FOLDER = 'expo-sqlite';
const HEADER_BYTES = 4096;
const SPARE_FILES = 5;

/**
 * On the web, expo-sqlite keeps every database and journal in a pool of six files that it never
 * grows, so a sixth student could not sign in. It adopts the empty files that it finds at start.
 */
export async function keepSpareDatabaseFiles(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle(FOLDER, { create: true });
  const reads: Promise<File>[] = [];
  for await (const entry of pool.values()) {
    if (entry.kind === 'file') reads.push(entry.getFile());
  }
  const spare = (await Promise.all(reads)).filter(({ size }) => size <= HEADER_BYTES).length;
  if (reads.length === 0) return;
  for (let count = spare; count < SPARE_FILES; count += 1) {
    await pool.getFileHandle(crypto.randomUUID(), { create: true });
  }
}
