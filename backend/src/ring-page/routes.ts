import { MAX_RINGS_PER_HOUR, MIN_RING_INTERVAL_MS } from '@dingdot/contract/limits';
import {
  DOT_LIMITS,
  DOWNGRADE_RETENTION_MS,
  FREE_HISTORY_DAYS,
  FREE_RETENTION_MS,
} from '@dingdot/contract/tiers';
import { DAY_MS, SECOND_MS } from '@dingdot/contract/time';
import type { FastifyInstance } from 'fastify';

import type { RingService } from '../rings/ringService';
import type { PageAssets } from './pageAssets';
import { createPageSender } from './pageSender';
import { visitorRoutes } from './visitorRoutes';

interface RingPageOptions {
  ringService: RingService;
  pageAssets: PageAssets;
}

/** The articles quote the enforced limits, so that their text cannot drift from them. */
const ARTICLE_DATA = {
  dotLimits: DOT_LIMITS,
  freeHistoryDays: FREE_HISTORY_DAYS,
  freeRetentionDays: FREE_RETENTION_MS / DAY_MS,
  downgradeRetentionDays: DOWNGRADE_RETENTION_MS / DAY_MS,
  minRingIntervalSeconds: MIN_RING_INTERVAL_MS / SECOND_MS,
  maxRingsPerHour: MAX_RINGS_PER_HOUR,
};

/** Every HTML page of the backend: the visitor's page and three articles. */
export async function ringPageRoutes(
  server: FastifyInstance,
  { ringService, pageAssets }: RingPageOptions,
) {
  const sendPage = createPageSender(pageAssets);

  server.get('/', (_request, reply) => sendPage(reply, 'home', ARTICLE_DATA));
  server.get('/privacy', (_request, reply) => sendPage(reply, 'privacy', ARTICLE_DATA));
  server.get('/terms', (_request, reply) => sendPage(reply, 'terms', ARTICLE_DATA));

  await server.register(visitorRoutes, { ringService, sendPage });
}
