/** `unsure`: the phone was killed before it could say whether the change was stored. */
export type Verdict = 'accepted' | 'unsure' | 'rejected';

/** A set of things that the student did: the end state has all accepted ones, and no others. */
class Tally<Thing> {
  readonly required = new Set<Thing>();
  readonly allowed = new Set<Thing>();

  note(verdict: Verdict, things: Iterable<Thing>): void {
    for (const thing of things) {
      if (verdict === 'accepted') this.required.add(thing);
      if (verdict !== 'rejected') this.allowed.add(thing);
    }
  }

  faultsIn(found: Thing[]) {
    const present = new Set(found);
    return {
      lost: [...this.required.difference(present)],
      invented: [...present.difference(this.allowed)],
      doubled: found.length - present.size,
    };
  }
}

/** Values that the last change decides: after an unsure change, either value is right. */
export class LastWord<Value> {
  private readonly possible = new Map<string, (Value | undefined)[]>();

  note(verdict: Verdict, key: string, value: Value): void {
    if (verdict === 'accepted') this.possible.set(key, [value]);
    if (verdict === 'unsure') this.possible.set(key, [...this.valuesOf(key), value]);
  }

  valuesOf(key: string): (Value | undefined)[] {
    return this.possible.get(key) ?? [undefined];
  }
}

/** What the student really did, kept apart from the engine and its merge rules. */
export class Ledger {
  /** As `<class id>@<second>`. */
  readonly seconds = new Tally<string>();
  /** As `<question id>:<chosen index>@<step>`. */
  readonly answers = new Tally<string>();
  /** As `<item's id>@<step>`. */
  readonly reviews = new Tally<string>();
  readonly positions = new LastWord<number>();
  readonly listed = new LastWord<boolean>();
  readonly notes = new LastWord<string>();
}
