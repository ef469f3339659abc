import type { Background } from '../../background';
import type { College } from '../../college';
import type { Contract, Handlers } from '../../http/contract';
import { limitAttempts } from './attempt-limits';
import { resetPassword, sendResetLink } from './password-reset';
import { createAuthenticator, signIn, signOut } from './sessions';

export interface AccountOptions {
  background: Background;
  /** Where students reach this server. Never taken from a request, which could forge it. */
  publicUrl(): string;
  limiter?: typeof limitAttempts;
}

export function accountRoutes(
  college: College,
  { background, publicUrl, limiter = limitAttempts }: AccountOptions,
): Omit<Contract, 'handlers'> & {
  handlers: Handlers<'login' | 'logout' | 'forgotPassword' | 'resetPassword'>;
} {
  const logins = limiter(college, 'login');
  const forgotten = limiter(college, 'forgot');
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
