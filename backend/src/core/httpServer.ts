import { MINUTE_MS, SECOND_MS } from '@dingdot/contract/time';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { maxHeaderSize, type IncomingMessage } from 'node:http';

import { ApiError, RateLimitError } from './apiError';
import type { AppConfig } from './config';
import { handleError } from './errorHandler';

/** For JSON and form bodies. It fits the largest note with every character escaped. */
const MAX_BODY_BYTES = 512 * 1024;
const REQUEST_RECEIVE_TIMEOUT_MS = 15 * SECOND_MS;
const TRACKED_ADDRESS_COUNT = 50_000;

const DEFAULT_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'referrer-policy': 'no-referrer',
  'x-content-type-options': 'nosniff',
};

/** Gives a frequently called route its own counter, so that it cannot use up the limit for rings. */
export const SEPARATE_REQUEST_LIMIT = { rateLimit: {} };

/** Makes a stray "%" literal, so that a damaged link reaches its route as an unknown token. */
function escapeInvalidEncoding({ url = '/' }: IncomingMessage): string {
  try {
    decodeURI(url);
    return url;
  } catch {
    return url.replaceAll('%', '%25');
  }
}

/** Closing the server ends idle connections only. This ends the others after their response. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

/** Creates a server with the limits, headers and error format that all routes share. */
export async function createHttpServer(
  config: AppConfig,
  logger: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: logger,
    // Request logs would contain client addresses and tokens.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy ?? false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS,
    http: { requestTimeout: REQUEST_RECEIVE_TIMEOUT_MS, connectionsCheckingInterval: SECOND_MS },
    // During shutdown, a request on an open connection is served and the connection then closed.
    return503OnClosing: false,
    // An overlong token reaches its route, which answers as for any other unknown token.
    routerOptions: { maxParamLength: maxHeaderSize },
    rewriteUrl: escapeInvalidEncoding,
    frameworkErrors: handleError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.removeContentTypeParser('text/plain');
  closeConnectionsOnShutdown(server);

  server.addHook('onRequest', ({ headers }, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    // Some HTTP clients declare a content type on a request that has no body.
    const hasBody = headers['transfer-encoding'] ?? Number(headers['content-length']) > 0;
    if (!hasBody) headers['content-type'] = undefined;
    done();
  });

  await server.register(rateLimit, {
    max: config.requestLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: TRACKED_ADDRESS_COUNT,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (_request, { ttl }) => new RateLimitError(ttl),
  });

  server.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
  return server;
}
