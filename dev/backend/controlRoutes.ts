import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import { z } from 'zod';

import type { FakeClock } from '../fakes/fakeClock';
import {
  faultSchema,
  ownerSeedSchema,
  samplePhotoSchema,
  type DevBackendStatus,
} from './controlSchemas';
import type { FakePushSender } from './fakePushSender';
import type { FaultRegistry } from './faultRegistry';
import type { EventSeedDependencies } from './seedEvents';
import { seedOwner } from './seedOwner';

interface ControlOptions extends EventSeedDependencies {
  getApp: () => Promise<FastifyInstance>;
  clock: FakeClock;
  faults: FaultRegistry;
  pushSender: FakePushSender;
  storageId: string;
}

const ringSchema = z.object({ note: z.string().default(''), photo: samplePhotoSchema.optional() });

/** The routes behind `createControlClient`. */
export const controlRoutes: FastifyPluginAsync<ControlOptions> = async (server, options) => {
  const { getApp, clock, faults, photos, pushSender, storageId } = options;

  server.get('/status', (): DevBackendStatus => ({ storageId, faultModes: faults.getModes() }));
  server.get('/pushes', () => pushSender.pushes);

  server.put('/clock', async ({ body }) => {
    clock.setTime(z.object({ time: z.coerce.date() }).parse(body).time);
  });
  server.post('/clock/advance', async ({ body }) => {
    clock.advance(z.object({ durationMs: z.number() }).parse(body).durationMs);
  });

  server.post('/faults', async ({ body }) => faults.add(faultSchema.parse(body)));
  server.delete('/faults', async () => faults.clear());

  server.post('/owners', async ({ body }) =>
    seedOwner(await getApp(), options, ownerSeedSchema.parse(body)),
  );

  server.get<{ Params: { name: string } }>('/photos/:name', ({ params }, reply) =>
    reply.type('image/jpeg').send(photos[samplePhotoSchema.parse(params.name)]),
  );

  server.post<{ Params: { token: string } }>('/rings/:token', async ({ params, body }, reply) => {
    const { note, photo } = ringSchema.parse(body);
    const payload = new FormData();
    payload.set('note', note);
    if (photo) {
      const jpeg = new Blob([new Uint8Array(photos[photo])], { type: 'image/jpeg' });
      payload.set('photo', jpeg, `${photo}.jpg`);
    }

    const app = await getApp();
    const response = await app.inject({ method: 'POST', url: `/ring/${params.token}`, payload });
    return reply.status(response.statusCode).send(response.json());
  });
};
