import {
  appStoreNotificationSchema,
  signedPurchaseSchema,
} from '@dingdot/contract/schemas/subscription';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';

import type { SubscriptionService } from './subscriptionService';

type SubscriptionPlugin = FastifyPluginCallbackZod<{ subscriptionService: SubscriptionService }>;

export const subscriptionRoutes: SubscriptionPlugin = (server, { subscriptionService }, done) => {
  server.get('/subscription', ({ ownerId }) => subscriptionService.getSubscription(ownerId));

  server.put('/subscription', { schema: { body: signedPurchaseSchema } }, ({ ownerId, body }) =>
    subscriptionService.submitPurchase(ownerId, body),
  );

  done();
};

export const appStoreNotificationRoutes: SubscriptionPlugin = (
  server,
  { subscriptionService },
  done,
) => {
  server.post(
    '/app-store/notifications',
    { schema: { body: appStoreNotificationSchema } },
    async ({ body }, reply) => {
      await subscriptionService.handleNotification(body.signedPayload);
      return reply.status(200).send();
    },
  );

  done();
};
