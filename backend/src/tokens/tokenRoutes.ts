import {
  createTokenSchema,
  dotIdSchema,
  updateTokenSchema,
  type Token,
  type TokenList,
} from '@dingdot/contract/schemas/tokens';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { EventService } from '../events/eventService';
import type { TokenRecord } from './tokenRepository';
import type { IssuedToken, TokenService } from './tokenService';

const params = z.object({ token: z.string() });

export const tokenRoutes: FastifyPluginCallbackZod<{
  tokenService: TokenService;
  eventService: EventService;
  publicUrl: string;
}> = (server, { tokenService, eventService, publicUrl }, done) => {
  function serializeToken(record: TokenRecord): Token {
    return {
      token: record.token,
      dotId: record.dotId,
      ownerRef: record.ownerId,
      active: record.active,
      pausedByDowngrade: record.pausedByDowngrade,
      photosAllowed: record.photosAllowed,
      notesAllowed: record.notesAllowed,
      label: record.label,
      version: record.version,
      ringUrl: `${publicUrl}/r/${record.token}`,
      createdAt: record.createdAt.toISOString(),
      dotCreatedAt: record.dotCreatedAt.toISOString(),
      revokedAt: record.revokedAt?.toISOString() ?? null,
    };
  }

  function sendIssuedToken(reply: FastifyReply, { record, isNew }: IssuedToken) {
    return reply.status(isNew ? 201 : 200).send(serializeToken(record));
  }

  server.get('/tokens', async ({ ownerId }): Promise<TokenList> => {
    const records = await tokenService.listTokens(ownerId);
    return { tokens: records.map(serializeToken) };
  });

  server.post(
    '/tokens',
    { schema: { body: createTokenSchema } },
    async ({ ownerId, body }, reply) =>
      sendIssuedToken(reply, await tokenService.createToken(ownerId, body)),
  );

  server.post('/tokens/:token/rotate', { schema: { params } }, async ({ ownerId, params }, reply) =>
    sendIssuedToken(reply, await tokenService.rotateToken(ownerId, params.token)),
  );

  server.patch(
    '/tokens/:token',
    { schema: { params, body: updateTokenSchema } },
    async ({ ownerId, params, body }) =>
      serializeToken(await tokenService.updateToken(ownerId, params.token, body)),
  );

  server.post(
    '/tokens/:token/revoke',
    { schema: { params } },
    async ({ ownerId, params }, reply) => {
      await tokenService.revokeToken(ownerId, params.token);
      return reply.status(204).send();
    },
  );

  server.delete(
    '/dots/:dotId',
    { schema: { params: z.object({ dotId: dotIdSchema }) } },
    async ({ ownerId, params }, reply) => {
      // Tokens go first, so that no ring adds an event while the events are being deleted.
      await tokenService.deleteDotTokens(ownerId, params.dotId);
      await eventService.deleteDotEvents(ownerId, params.dotId);
      return reply.status(204).send();
    },
  );

  done();
};
