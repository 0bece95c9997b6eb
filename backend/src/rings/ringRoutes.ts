import { idempotencyKeySchema, ringBodySchema } from '@dingdot/contract/schemas/rings';
import multipart from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { ApiError } from '../core/apiError';
import type { RingService } from './ringService';
import { createUploadReader, MULTIPART_LIMITS } from './ringUpload';

const params = z.object({ token: z.string() });
const headers = z.object({ 'idempotency-key': idempotencyKeySchema.optional() });

export const ringRoutes: FastifyPluginAsyncZod<{ ringService: RingService }> = async (
  server,
  { ringService },
) => {
  await server.register(multipart, { limits: MULTIPART_LIMITS });
  const withUpload = createUploadReader();

  server.get('/ring/:token', { schema: { params } }, async ({ params }) => {
    const doorbell = await ringService.findDoorbell(params.token);
    if (!doorbell) throw new ApiError('not_active');
    return doorbell;
  });

  server.post(
    '/ring/:token',
    { schema: { params, headers, body: ringBodySchema.nullish() } },
    async (request, reply) => {
      const key = {
        token: request.params.token,
        idempotencyKey: request.headers['idempotency-key'],
      };
      const receipt = request.isMultipart()
        ? await withUpload(request, (upload) => ringService.ring({ ...key, ...upload }))
        : await ringService.ring({ ...key, note: request.body?.note });
      return reply.status(201).send(receipt);
    },
  );

  server.get(
    '/ring/:token/events/:eventId/reply',
    { schema: { params: params.extend({ eventId: z.string().toLowerCase() }) } },
    ({ params }) => ringService.getReplyStatus(params.token, params.eventId),
  );
};
