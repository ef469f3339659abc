import { DAY, toTime } from '@lectern/domain';
import type { NetworkKind } from '../ports';
import type { Copy } from './records';

export const DOWNLOAD_DAYS = 30;
const EXPIRY_WARNING_DAYS = 7;
/** How many unwatched classes the "keep ahead" option downloads. */
export const CLASSES_AHEAD = 3;

/** A download needs 1.2 × its size. */
export function spaceNeededFor(sizeBytes: number): number {
  return Math.ceil((sizeBytes * 6) / 5);
}

export function expiryFrom(nowMs: number): string {
  return toTime(nowMs + DOWNLOAD_DAYS * DAY);
}

export type Validity = 'valid' | 'expiring' | 'expired';

export function validityOf({ expiresAt }: Pick<Copy, 'expiresAt'>, nowMs: number): Validity {
  const leftMs = Date.parse(expiresAt) - nowMs;
  if (leftMs <= 0) return 'expired';
  return leftMs <= EXPIRY_WARNING_DAYS * DAY ? 'expiring' : 'valid';
}

export type NetworkWait = 'no-connection' | 'wifi' | 'unknown-network';

/** The Wi-Fi rule: why a transfer may not use this network, or null if it may. */
export function networkWait(
  network: NetworkKind,
  mobileData: boolean,
  accepted: readonly NetworkKind[],
): NetworkWait | null {
  if (network === 'none') return 'no-connection';
  if (network === 'wifi' || mobileData || accepted.includes(network)) return null;
  return network === 'cellular' ? 'wifi' : 'unknown-network';
}
