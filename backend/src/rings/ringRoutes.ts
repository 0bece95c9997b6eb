import { idempotencyKeySchema, ringBodySchema } from '@dingdot/contract/schemas/rings';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { SEPARATE_REQUEST_LIMIT } from '../core/httpServer';
import type { RingKey } from './ringRepository';
import type { RingService } from './ringService';
import { MULTIPART_LIMITS, readUpload } from './ringUpload';
import { createUploadBudget } from './uploadBudget';

const params = z.object({ token: z.string() });
const headers = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export const ringRoutes: FastifyPluginAsyncZod<{ ringService: RingService }> = async (
  server,
  { ringService },
) => {
  await server.register(multipart, { limits: MULTIPART_LIMITS });
  const uploadBudget = createUploadBudget();

  async function ringWithUpload(request: FastifyRequest, key: RingKey) {
    // Only a dot that accepts photos may use the budget that all dots share.
    const acceptsPhotos = await ringService.acceptsPhotos(key.token);
    const reservation = acceptsPhotos ? uploadBudget.createReservation() : null;
    try {
      return await ringService.ring({ ...key, ...(await readUpload(request, reservation)) });
    } finally {
      reservation?.release();
    }
  }

  server.get('/ring/:token', { schema: { params } }, ({ params }) =>
    ringService.getDoorbell(params.token),
  );

  server.post(
    '/ring/:token',
    { schema: { params, headers, body: ringBodySchema.nullish() } },
    async (request, reply) => {
      const { token } = request.params;
      const idempotencyKey = request.headers['idempotency-key'];
      const receipt = request.isMultipart()
        ? await ringWithUpload(request, { token, idempotencyKey })
        : await ringService.ring({ token, idempotencyKey, note: request.body?.note });
      return reply.status(201).send(receipt);
    },
  );

  server.get(
    '/ring/:token/events/:eventId/reply',
    {
      schema: { params: params.extend({ eventId: z.string().toLowerCase() }) },
      config: SEPARATE_REQUEST_LIMIT,
    },
    ({ params }) => ringService.getReplyStatus(params.token, params.eventId),
  );
};
