import { errorStatus, type ErrorCode } from '@lectern/domain';

/** A refusal whose message the student may read. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, status: number = errorStatus[code]) {
    super(message);
    this.code = code;
    this.status = status;
  }
}
