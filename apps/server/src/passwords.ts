import { hash, verify, type Options } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  /** Takes as long when there is no stored hash, so that timing reveals no account. */
  matches(password: string, stored: string | null | undefined): Promise<boolean>;
}

/** Argon2id, by default with 19 MiB and two passes. Each hash records its own cost. */
export function createPasswords(cost: Options = { memoryCost: 19_456, timeCost: 2 }): Passwords {
  // Keyboards differ in how they compose accented letters.
  const normalise = (password: string): string => password.normalize('NFKC');
  return {
    hash: (password) => hash(normalise(password), cost),
    async matches(password, stored) {
      if (stored) return verify(stored, normalise(password));
      await hash(password, cost);
      return false;
    },
  };
}
