import { ERROR_STATUSES } from '@dingdot/contract/errors';
import type { FastifyInstance, FastifyReply, FastifyRequest, InjectOptions } from 'fastify';

import type { FaultRegistry } from './faultRegistry';

/** Returns a hook that passes each request without a dev route to the app, subject to `faults`. */
export function createForwardingHook(
  getApp: () => Promise<FastifyInstance>,
  faults: FaultRegistry,
) {
  return async function forwardRequest(request: FastifyRequest, reply: FastifyReply) {
    if (!request.is404) return;

    const app = await getApp();
    const { url, headers, raw } = request;
    const fault = faults.consume(request.method, url);
    if (fault?.mode === 'failing') {
      return reply.status(ERROR_STATUSES[fault.error]).send({ error: fault.error });
    }
    if (fault?.mode === 'hanging') await faults.waitUntilCleared();

    reply.hijack();
    if (fault?.mode === 'responseLost') {
      const method = request.method as InjectOptions['method'];
      await app.inject({ method, url, headers, payload: raw });
    }
    if (fault?.mode === 'unreachable' || fault?.mode === 'responseLost') {
      raw.socket.destroy();
      return;
    }

    // A hijacked reply no longer sends the CORS headers by itself.
    for (const [name, value] of Object.entries(reply.getHeaders())) {
      if (value !== undefined) reply.raw.setHeader(name, value);
    }
    app.routing(raw, reply.raw);
  };
}
