import { HOUR_MS, SECOND_MS, type Clock } from '@dingdot/contract/time';
import type { FastifyInstance } from 'fastify';

import { requireOwnerToken } from './core/authentication';
import type { AppConfig } from './core/config';
import { createHttpServer } from './core/httpServer';
import type { Logger } from './core/logger';
import { schedulePeriodicJob } from './core/periodicJob';
import type { Store } from './core/store';
import { eventRoutes } from './events/eventRoutes';
import { createEventService } from './events/eventService';
import { purgeExpiredEvents } from './events/purge';
import { ownerRoutes, registrationRoutes } from './owners/ownerRoutes';
import { createOwnerService } from './owners/ownerService';
import { createPushOutbox } from './push/pushOutbox';
import type { PushSender } from './push/pushSender';
import type { PageAssets } from './ring-page/pageAssets';
import { ringPageRoutes } from './ring-page/routes';
import { createPhotoProcessor } from './rings/photoProcessor';
import { ringRoutes } from './rings/ringRoutes';
import { createRingService } from './rings/ringService';
import { appStoreNotificationRoutes, subscriptionRoutes } from './subscriptions/subscriptionRoutes';
import { createSubscriptionService } from './subscriptions/subscriptionService';
import type { TransactionVerifier } from './subscriptions/transactionVerifier';
import { tokenRoutes } from './tokens/tokenRoutes';
import { createTokenService } from './tokens/tokenService';

export interface AppDependencies {
  config: AppConfig;
  store: Store;
  pushSender: PushSender;
  transactionVerifier: TransactionVerifier;
  clock: Clock;
  logger: Logger;
  pageAssets: PageAssets;
}

/** Assembles the backend. The caller listens, and closes the app before its dependencies. */
export async function buildApp(dependencies: AppDependencies): Promise<FastifyInstance> {
  const { config, store, logger, pageAssets } = dependencies;
  const outbox = createPushOutbox(dependencies);
  const photoProcessor = createPhotoProcessor();
  const eventService = createEventService(dependencies);
  const ownerService = createOwnerService(dependencies);
  const ringService = createRingService({ ...dependencies, outbox, photoProcessor });
  const subscriptionService = createSubscriptionService({ ...dependencies, outbox });
  const tokenService = createTokenService(dependencies);

  const server = await createHttpServer(config, logger);

  server.get('/healthz', async () => {
    await store.checkHealth();
    return { status: 'ok' };
  });
  server.register(ringPageRoutes, { ringService, pageAssets });
  server.register(ringRoutes, { ringService });
  server.register(registrationRoutes, {
    ownerService,
    limitPerHour: config.registrationLimitPerHour,
  });
  server.register(appStoreNotificationRoutes, { subscriptionService });

  server.register((ownerScope, _options, done) => {
    requireOwnerToken(ownerScope, ownerService);
    ownerScope.register(eventRoutes, { eventService });
    ownerScope.register(ownerRoutes, { ownerService });
    ownerScope.register(subscriptionRoutes, { subscriptionService });
    ownerScope.register(tokenRoutes, { tokenService, eventService, publicUrl: config.publicUrl });
    done();
  });

  schedulePeriodicJob(server, {
    name: 'retry pushes',
    intervalMs: SECOND_MS,
    run: (signal) => outbox.retryDuePushes(signal),
  });
  schedulePeriodicJob(server, {
    name: 'purge events',
    intervalMs: HOUR_MS,
    run: (signal) => purgeExpiredEvents(dependencies, signal),
  });
  server.addHook('onClose', () => outbox.waitForDeliveries());

  return server;
}
