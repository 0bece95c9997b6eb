/** Every error code of the HTTP API, with its status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  premium_required: 403,
  dot_limit_reached: 403,
  not_active: 404,
  not_found: 404,
  reply_expired: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  invalid_transaction: 422,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export interface ErrorBody {
  error: ErrorCode;
  /** Names the invalid field or the exceeded limit. */
  message?: string;
}
