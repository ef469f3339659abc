/** Why a request gave no result. `message` is fit to show to the student. */
export type Failure =
  /** The request never reached a server. */
  | { kind: 'offline'; message: string }
  /** Worth trying again later: a 5xx, a timeout, 408, 429, or an answer that is not the API's. */
  | { kind: 'transient'; message: string }
  /** The API said no, and would say so again. */
  | { kind: 'refused'; code: string; message: string }
  | { kind: 'signed-out'; message: string };

export interface Success<Value> {
  kind: 'ok';
  value: Value;
}

export type Outcome<Value> = Success<Value> | Failure;

export const failures = {
  offline: { kind: 'offline', message: "Can't reach your college. Check your connection." },
  timeout: { kind: 'transient', message: 'Your college is taking too long to answer. Try again.' },
  foreign: {
    kind: 'transient',
    message:
      'Something other than your college answered. If this Wi-Fi has a sign-in page, open it first.',
  },
  down: { kind: 'transient', message: "Your college's server is not available. Try again soon." },
  unreadable: { kind: 'transient', message: "Your college's answer could not be read. Try again." },
  notStored: {
    kind: 'transient',
    message: "Couldn't save on this phone. Free some space, then try again.",
  },
  signedOut: { kind: 'signed-out', message: 'Your sign-in has ended. Sign in again.' },
} as const satisfies Record<string, Failure>;
