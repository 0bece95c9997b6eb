import { ApiError } from '@dingdot/backend/core/apiError';
import { createHttpServer } from '@dingdot/backend/core/httpServer';
import { createLogger } from '@dingdot/backend/core/logger';
import { compilePageAssets } from '@dingdot/backend/ring-page/compileAssets';
import { ringPageRoutes } from '@dingdot/backend/ring-page/routes';

// The real page routes, over a ring service that fails as it does without a database. This runs
// in a child process, because Playwright loads imports as CommonJS, which has no import.meta.
const rejectAsUnavailable = () => Promise.reject(new ApiError('unavailable'));

const server = await createHttpServer({ requestLimitPerMinute: 100 }, createLogger('silent'));
await server.register(ringPageRoutes, {
  pageAssets: await compilePageAssets(),
  ringService: { getDoorbell: rejectAsUnavailable, ring: rejectAsUnavailable },
});
process.on('disconnect', () => process.exit());
process.send(await server.listen({ host: '127.0.0.1', port: 0 }));
