import { buildApp } from '@dingdot/backend/app';
import { createLogger } from '@dingdot/backend/core/logger';
import { compilePageAssets } from '@dingdot/backend/ring-page/compileAssets';
import cors from '@fastify/cors';
import Fastify from 'fastify';

import { createFakeClock } from '../fakes/fakeClock';
import { controlRoutes } from './controlRoutes';
import { openStorage } from './devStorage';
import { createFakePushSender } from './fakePushSender';
import { fakeTransactionVerifier } from './fakeTransactionVerifier';
import { createFaultRegistry } from './faultRegistry';
import { createForwardingHook } from './forwardRequest';
import { renderSamplePhotos } from './samplePhotos';

interface DevBackendOptions {
  host?: string;
  /** By default, a free port. */
  port?: number;
  /** The origin of ring URLs; by default the listen address. */
  publicUrl?: string;
  /** By default, the storage is in memory. */
  databaseUrl?: string;
  /** A browser origin to allow besides loopback. */
  previewOrigin?: string;
}

export type DevBackend = Awaited<ReturnType<typeof startDevBackend>>;

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;
/** The owner, the visitors and the control panel all have one client address here. */
const ADDRESS_LIMITS = { registrationLimitPerHour: 100_000, requestLimitPerMinute: 100_000 };

const assetsPromise = Promise.all([compilePageAssets(), renderSamplePhotos()]);

/**
 * Runs the real backend with stand-ins. An outer server adds CORS, the `/dev` routes and fault
 * injection, and forwards every other request, so the app itself is the production one.
 */
export async function startDevBackend(options: DevBackendOptions = {}) {
  const { host = '127.0.0.1', port = 0, previewOrigin = LOOPBACK_ORIGIN } = options;
  const [pageAssets, photos] = await assetsPromise;
  const logger = createLogger('warn');
  const storage = await openStorage(options.databaseUrl, logger);
  const { store, storageId } = storage;
  const clock = createFakeClock();
  const faults = createFaultRegistry();
  const pushSender = createFakePushSender(store.devices, clock);

  // The app needs its public URL, whose port may be unknown until the outer server listens.
  const getApp = () => appPromise;

  const server = Fastify({ forceCloseConnections: true });
  await server.register(cors, {
    origin: [LOOPBACK_ORIGIN, previewOrigin],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Retry-After'],
  });
  server.addHook('onRequest', createForwardingHook(getApp, faults));
  await server.register(controlRoutes, {
    prefix: '/dev',
    getApp,
    clock,
    faults,
    photos,
    pushSender,
    storageId,
    store,
  });
  const url = await server.listen({ host, port });

  const appPromise = buildApp({
    config: { publicUrl: options.publicUrl ?? url, ...ADDRESS_LIMITS },
    store,
    pushSender,
    transactionVerifier: fakeTransactionVerifier,
    clock,
    logger,
    pageAssets,
  });
  const app = await appPromise;
  await app.ready();

  async function closeBackend() {
    await server.close();
    await app.close();
    await storage.close();
  }

  return { url, pushSender, close: closeBackend };
}
