const DEVELOPMENT_PORT = 4000;
const ORIGIN = /^(https?:\/\/[^\s/?#@]+)(?:\/api)?\/*$/;

/**
 * The origin that EXPO_PUBLIC_API_URL names, or null when it is unset.
 * Spellings of one address give one origin, since each origin has its own local database.
 */
export function configuredOrigin(setting: string | undefined): string | null {
  const address = setting?.trim().toLowerCase();
  if (!address) return null;
  const origin = ORIGIN.exec(address)?.[1];
  if (origin) return origin;
  throw new Error(
    `EXPO_PUBLIC_API_URL must be a server's address with no path, such as https://college.example, but is "${setting}".`,
  );
}

/** A release build talks only to the configured server, and only over HTTPS. */
export function releaseOrigin(setting: string | undefined): string {
  const origin = configuredOrigin(setting);
  if (origin?.startsWith('https://')) return origin;
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL set to an https:// address, but it is ${origin ?? 'not set'}.`,
  );
}

/** A development build falls back on the computer that serves its JavaScript. */
export function developmentOrigin(
  setting: string | undefined,
  bundlerHost: string | undefined,
): string {
  const origin = configuredOrigin(setting);
  if (origin) return origin;
  const computer = bundlerHost?.replace(/(:\d+)?(\/.*)?$/, '') || 'localhost';
  return `http://${computer}:${DEVELOPMENT_PORT}`;
}
