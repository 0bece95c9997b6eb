import type { ErrorBody, ErrorCode } from '@dingdot/contract/errors';
import type { AxiosResponse } from 'axios';

export type FailureKind =
  /** No network, an unreachable backend or a timeout. */
  | 'offline'
  | 'unauthorized'
  | 'premiumRequired'
  | 'dotLimitReached'
  | 'notActive'
  | 'notFound'
  | 'replyExpired'
  | 'invalidTransaction'
  | 'rateLimited'
  | 'failed';

export class ApiError extends Error {
  constructor(readonly kind: FailureKind) {
    super(`API request failed with kind ${kind}`);
    this.name = 'ApiError';
  }
}

const KINDS_BY_CODE: Partial<Record<ErrorCode, FailureKind>> = {
  unauthorized: 'unauthorized',
  premium_required: 'premiumRequired',
  dot_limit_reached: 'dotLimitReached',
  not_active: 'notActive',
  not_found: 'notFound',
  reply_expired: 'replyExpired',
  invalid_transaction: 'invalidTransaction',
  rate_limited: 'rateLimited',
};

/** A proxy also answers with these statuses, and without an error code, if the backend is down. */
const UNREACHABLE_STATUSES = [502, 503, 504];

type ErrorResponse = Pick<AxiosResponse<Partial<ErrorBody> | undefined>, 'status' | 'data'>;

/** Trusts the error code over the status: a proxy's 401 must not discard the owner token. */
export function classifyFailure(response: ErrorResponse | undefined): FailureKind {
  if (!response || UNREACHABLE_STATUSES.includes(response.status)) return 'offline';
  const code = response.data?.error;
  return (code && KINDS_BY_CODE[code]) ?? 'failed';
}

export function getFailureKind(error: unknown): FailureKind {
  return error instanceof ApiError ? error.kind : 'failed';
}

/** Resolves with null if `request` fails with `kind`. */
export async function ignoreFailure<Result>(
  kind: FailureKind,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof ApiError && error.kind === kind) return null;
    throw error;
  }
}
