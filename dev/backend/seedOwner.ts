import { randomUUID } from 'node:crypto';

import type { RingEvent } from '@dingdot/contract/schemas/events';
import type { OwnerRegistration } from '@dingdot/contract/schemas/owners';
import type { Token } from '@dingdot/contract/schemas/tokens';
import type { FastifyInstance, InjectOptions } from 'fastify';
import type { z } from 'zod';

import type { dotSeedSchema, ownerSeedSchema, SeededOwner } from './controlSchemas';
import { generateEventSeeds, seedEvent, type EventSeedDependencies } from './seedEvents';

type SendRequest = ReturnType<typeof createRequestSender>;

function createRequestSender(app: FastifyInstance, headers: InjectOptions['headers'] = {}) {
  return async <Body>(method: InjectOptions['method'], url: string, payload?: object) => {
    const response = await app.inject({ method, url, headers, payload });
    if (response.statusCode >= 400) throw new Error(`Seeding failed at ${url}: ${response.body}`);
    return response.json<Body>();
  };
}

async function seedDot(sendRequest: SendRequest, dot: z.output<typeof dotSeedSchema>) {
  let token = await sendRequest<Token>('POST', '/tokens', {
    dotId: dot.id ?? randomUUID(),
    label: dot.name,
    notesAllowed: dot.acceptNotes,
    photosAllowed: dot.acceptPhotos,
  });
  while (token.version < dot.tokenVersion) {
    token = await sendRequest<Token>('POST', `/tokens/${token.token}/rotate`);
  }
  return sendRequest<Token>('PATCH', `/tokens/${token.token}`, { active: dot.status === 'active' });
}

/** Creates the owner and its dots through the real routes, so the tier's limits apply. */
export async function seedOwner(
  app: FastifyInstance,
  dependencies: EventSeedDependencies,
  { purchase, dots }: z.output<typeof ownerSeedSchema>,
): Promise<SeededOwner> {
  const { ownerToken } = await createRequestSender(app)<OwnerRegistration>('POST', '/owners');
  const sendRequest = createRequestSender(app, { authorization: `Bearer ${ownerToken}` });
  if (purchase) await sendRequest('PUT', '/subscription', purchase);

  const owner: SeededOwner = { ownerToken, tokens: [], events: [] };
  for (const dot of dots) {
    const token = await seedDot(sendRequest, dot);
    owner.tokens.push(token);

    for (const event of generateEventSeeds(dot.generatedEventCount)) {
      await seedEvent(dependencies, token.token, event);
    }
    for (const event of dot.events) {
      const eventId = await seedEvent(dependencies, token.token, event);
      // This request changes nothing, but responds with the event in its wire format.
      owner.events.push(
        await sendRequest<RingEvent>('PATCH', `/events/${eventId}`, { read: event.read }),
      );
    }
  }
  return owner;
}
