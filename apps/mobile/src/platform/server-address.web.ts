import { configuredOrigin } from './server-address-rule';

/** The server sends the web build itself, so the page's origin is the default. */
export function serverAddress(): string {
  return configuredOrigin(process.env.EXPO_PUBLIC_API_URL) ?? window.location.origin;
}
