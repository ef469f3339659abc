import { z } from 'zod';

/** Every answer of the API carries the server's time here, which also tells it from a proxy's. */
export const SERVER_TIME_HEADER = 'lectern-time';

/** The HTTP status of each error code. */
export const errorStatus = {
  invalid_request: 400,
  wrong_credentials: 401,
  signed_out: 401,
  not_enrolled: 403,
  link_invalid: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  server_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof errorStatus;

/** `code` is open, so that a phone still reads the errors of a newer server. */
export const errorAnswerSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
export type ErrorAnswer = z.infer<typeof errorAnswerSchema>;
