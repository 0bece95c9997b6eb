import type { ErrorCode } from '@dingdot/contract/errors';

/** An expected refusal. The error handler sends `code`, and `detail` as the body's message. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly detail?: string,
  ) {
    super(detail ? `${code}: ${detail}` : code);
    this.name = 'ApiError';
  }
}

export class RateLimitError extends ApiError {
  readonly retryAfterSeconds: number;

  constructor(retryAfterMs: number) {
    super('rate_limited');
    this.retryAfterSeconds = Math.ceil(retryAfterMs / 1000);
  }
}
