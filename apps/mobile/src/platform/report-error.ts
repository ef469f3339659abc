/** Logs a fault in work that nobody is waiting for. Nothing leaves the device. */
export function reportError(error: unknown): void {
  console.error(error);
}
