import {
  preferencesSchema,
  registerDeviceSchema,
  unregisterDeviceSchema,
} from '@dingdot/contract/schemas/owners';
import { HOUR_MS } from '@dingdot/contract/time';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { OwnerService } from './ownerService';

export const registrationRoutes: FastifyPluginCallbackZod<{
  ownerService: OwnerService;
  limitPerHour: number;
}> = (server, { ownerService, limitPerHour }, done) => {
  server.post(
    '/owners',
    { config: { rateLimit: { max: limitPerHour, timeWindow: HOUR_MS } } },
    async (_request, reply) => reply.status(201).send(await ownerService.registerOwner()),
  );

  done();
};

export const ownerRoutes: FastifyPluginCallbackZod<{ ownerService: OwnerService }> = (
  server,
  { ownerService },
  done,
) => {
  server.delete('/owners/me', async ({ ownerId }, reply) => {
    await ownerService.eraseOwner(ownerId);
    return reply.status(204).send();
  });

  server.post(
    '/devices',
    { schema: { body: registerDeviceSchema } },
    async ({ ownerId, body }, reply) => {
      await ownerService.registerDevice(ownerId, body);
      return reply.status(204).send();
    },
  );

  server.post(
    '/devices/unregister',
    { schema: { body: unregisterDeviceSchema } },
    async ({ ownerId, body }, reply) => {
      await ownerService.unregisterDevice(ownerId, body.deviceToken);
      return reply.status(204).send();
    },
  );

  server.get('/preferences', ({ ownerId }) => ownerService.getPreferences(ownerId));

  server.put('/preferences', { schema: { body: preferencesSchema } }, ({ ownerId, body }) =>
    ownerService.savePreferences(ownerId, body),
  );

  done();
};
