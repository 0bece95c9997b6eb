import { ERROR_STATUSES, type ErrorBody, type ErrorCode } from '@dingdot/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

import { ApiError, RateLimitError } from './apiError';
import { isDatabaseUnavailable } from './database';

/** The codes for the client errors that Fastify and its plugins raise, by status. */
const FRAMEWORK_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  400: 'invalid_request',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) return new ApiError('unavailable');

  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.map(({ instancePath, message = 'is invalid' }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
      return `${field}: ${message}`;
    });
    return new ApiError('invalid_request', issues.join('; '));
  }

  if (error instanceof Error && 'statusCode' in error) {
    const code = FRAMEWORK_ERROR_CODES[Number(error.statusCode)];
    if (code) return new ApiError(code, error.message);
  }
  return new ApiError('internal_error');
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = toApiError(error);
  const status = ERROR_STATUSES[apiError.code];

  if (status >= 500) {
    // The route's pattern, because the URL itself can contain a token.
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  }
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSeconds);

  const body: ErrorBody = { error: apiError.code, message: apiError.detail };
  reply.status(status).send(body);
}
