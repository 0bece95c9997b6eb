import type { FastifyInstance } from 'fastify';

import type { OwnerService } from '../owners/ownerService';
import { ApiError } from './apiError';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set only on routes behind `requireOwnerToken`. */
    ownerId: string;
  }
}

/** Requires a valid bearer token on every route that is registered on `scope`. */
export function requireOwnerToken(scope: FastifyInstance, ownerService: OwnerService): void {
  scope.decorateRequest('ownerId', '');

  // preParsing follows the request limit's onRequest hook, so invalid tokens count against it.
  scope.addHook('preParsing', async (request) => {
    const ownerToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const ownerId = ownerToken && (await ownerService.findOwnerId(ownerToken));
    if (!ownerId) throw new ApiError('unauthorized');
    request.ownerId = ownerId;
  });
}
