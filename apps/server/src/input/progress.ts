const QUIET_MS = 3_000;

/** Prints a line about long work every few seconds, and nothing about short work. */
export function progressPrinter(print: (line: string) => void): (describe: () => string) => void {
  let lastMs = performance.now();
  return (describe) => {
    if (performance.now() - lastMs < QUIET_MS) return;
    lastMs = performance.now();
    print(describe());
  };
}
