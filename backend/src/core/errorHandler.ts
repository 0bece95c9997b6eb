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

function toApiError(error: unknown): ApiError {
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

/** Sets the status and headers for `error`, logs it if it is a failure, and returns its API form. */
export function prepareErrorReply(error: unknown, reply: FastifyReply): ApiError {
  const apiError = toApiError(error);
  reply.status(ERROR_STATUSES[apiError.code]);
  if (apiError instanceof RateLimitError) reply.header('retry-after', apiError.retryAfterSeconds);
  if (reply.statusCode >= 500) {
    // The route's pattern, because the URL itself can contain a token.
    reply.log.error({ err: error, route: reply.request.routeOptions.url }, 'Request failed');
  }
  return apiError;
}

export function handleError(error: unknown, _request: FastifyRequest, reply: FastifyReply): void {
  const { code, detail } = prepareErrorReply(error, reply);
  reply.send({ error: code, message: detail } satisfies ErrorBody);
}
