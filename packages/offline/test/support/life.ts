/** One run of the app's process. After a kill, nothing it asked for has any effect or answer. */
export class Life {
  private readonly abort = new AbortController();
  readonly signal = this.abort.signal;
  /** Counts down with each guarded call; at zero the process is killed on the spot. */
  callsLeft = Infinity;

  get alive(): boolean {
    return !this.signal.aborted;
  }

  end(): void {
    this.abort.abort();
  }

  /** Runs a port's work. A killed process neither starts it nor hears how it ended. */
  async guard<Result>(work: () => Result | Promise<Result>): Promise<Result> {
    this.callsLeft -= 1;
    if (this.callsLeft <= 0) this.end();
    const never = new Promise<never>(() => undefined);
    if (!this.alive) return never;
    try {
      return await work();
    } finally {
      if (!this.alive) await never;
    }
  }
}
