import type { Background } from '../../background';
import type { College } from '../../college';
import type { Contract, Handlers } from '../../http/contract';
import { limitAttempts, noLimit } from './attempt-limits';
import { resetPassword, sendResetLink } from './password-reset';
import { createAuthenticator, signIn, signOut } from './sessions';

export interface AccountOptions {
  background: Background;
  /** Where students reach this server. Never taken from a request, which could forge it. */
  publicUrl(): string;
  rateLimits: boolean;
}

export function accountRoutes(
  college: College,
  { background, publicUrl, rateLimits }: AccountOptions,
): Omit<Contract, 'handlers'> & {
  handlers: Handlers<'login' | 'logout' | 'forgotPassword' | 'resetPassword'>;
} {
  const logins = rateLimits ? limitAttempts(college, 'login') : noLimit;
  const forgotten = rateLimits ? limitAttempts(college, 'forgot') : noLimit;
  return {
    authenticate: createAuthenticator(college, background),
    guards: { login: logins.guards, forgotPassword: forgotten.guards },
    handlers: {
      async login({ body, req }) {
        const session = await signIn(college, body);
        await logins.forgive(req);
        return session;
      },
      async logout({ tokenHash }) {
        await signOut(college, tokenHash);
        return { ok: true };
      },
      async forgotPassword({ body }) {
        // Not awaited: neither the time taken nor a mail failure may tell a known address.
        background.run('Sending a reset link', () =>
          sendResetLink(college, body.email, publicUrl()),
        );
        return { ok: true };
      },
      async resetPassword({ body }) {
        await resetPassword(college, body.token, body.password);
        return { ok: true };
      },
    },
  };
}
