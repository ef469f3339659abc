import { action, computed, makeObservable, observable } from 'mobx';
import type { NetworkKind, Ports } from './ports';

const OFFSET_TOLERANCE_MS = 1_000;

/** What is known right now of the phone's connection, clock and foreground state. */
export class Device {
  /** Null until the platform has answered, which is not the same as offline. */
  network: NetworkKind | null = null;
  foreground = false;
  /** Whether the last request reached the API. */
  reachable = true;
  private offsetMs: number;
  private readonly offsetKey: string;

  constructor(private readonly ports: Ports) {
    this.offsetKey = `clock-offset:${ports.serverUrl}`;
    this.offsetMs = Number(ports.settings.get(this.offsetKey) ?? 0);
    makeObservable(this, {
      network: observable,
      foreground: observable,
      reachable: observable,
      offline: computed,
      setNetwork: action,
      setForeground: action,
      setReachable: action,
    });
  }

  /** For words on screen only. Requests are tried regardless, since the signal can be wrong. */
  get offline(): boolean {
    return this.network === 'none' || !this.reachable;
  }

  /** The server's time in milliseconds, as far as the phone can tell. Every stamp uses it. */
  now(): number {
    return this.ports.clock.now() + this.offsetMs;
  }

  /** Follows the platform's network state until the returned function is called. */
  watchNetwork(): () => void {
    void this.readNetwork();
    return this.ports.network.subscribe((network) => this.setNetwork(network));
  }

  /** Asks the platform afresh: a suspended app misses changes. */
  async readNetwork(): Promise<void> {
    this.setNetwork(await this.ports.network.read().catch((): NetworkKind => 'unknown'));
  }

  setNetwork(network: NetworkKind): void {
    if (network !== this.network && network !== 'none') this.reachable = true;
    this.network = network;
  }

  setForeground(foreground: boolean): void {
    this.foreground = foreground;
  }

  setReachable(reachable: boolean): void {
    this.reachable = reachable;
  }

  /**
   * The server read its clock at some point between asking and now, which can be hours apart
   * if the app was suspended. The correction moves only as far as that proves necessary.
   */
  noteServerTime(serverMs: number, askedAtDeviceMs: number): void {
    const least = serverMs - this.ports.clock.now();
    const most = serverMs - askedAtDeviceMs;
    const offsetMs = Math.max(least, Math.min(this.offsetMs, most));
    if (Math.abs(offsetMs - this.offsetMs) < OFFSET_TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    this.ports.settings.set(this.offsetKey, String(offsetMs));
  }
}
