import { v5 } from 'uuid';

// Stored ids derive from this value: it must never change.
const NAMESPACE = '6f0b6c1e-52d4-4b0c-9a57-3c1f8e7d2a90';

/** The same parts give the same UUID on every device and server. */
export function stableId(...parts: string[]): string {
  return v5(JSON.stringify(parts), NAMESPACE);
}
