import { SECOND_MS, systemClock } from '@dingdot/contract/time';

import { readFile } from 'node:fs/promises';

import { buildApp } from './app';
import { ConfigError, parseConfig } from './core/config';
import { createPool, migrateDatabase } from './core/database';
import { createLogger } from './core/logger';
import { createPostgresStore } from './core/postgresStore';
import { PAGE_ASSETS_FILE } from './paths';
import { createApnsPushSender } from './push/apnsPushSender';
import type { PageAssets } from './ring-page/pageAssets';
import { createAppStoreVerifier } from './subscriptions/appStoreVerifier';

const SHUTDOWN_TIMEOUT_MS = 20 * SECOND_MS;

async function serveUntilTerminated(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger('info');

  await migrateDatabase(config.databaseUrl).catch((error: unknown) => {
    throw new ConfigError(`DATABASE_URL: cannot connect and migrate (${String(error)})`);
  });
  const pool = createPool(config.databaseUrl, logger);
  const store = createPostgresStore(pool);
  const pushSender = createApnsPushSender({
    config: config.apns,
    devices: store.devices,
    clock: systemClock,
    logger,
  });
  const server = await buildApp({
    config: config.app,
    store,
    pushSender,
    transactionVerifier: createAppStoreVerifier(config.appStore),
    clock: systemClock,
    logger,
    pageAssets: JSON.parse(await readFile(PAGE_ASSETS_FILE, 'utf8')) as PageAssets,
  });

  // The listeners stay, because a supervisor and npm can each send the signal.
  const termination = new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  await server.listen(config.listen).catch((error: unknown) => {
    throw new ConfigError(`HOST, PORT: cannot listen (${String(error)})`);
  });
  await termination;

  logger.info('Shutting down');
  // An unsent push is stored, so a forced exit loses nothing.
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await pushSender.close();
  await pool.end();
}

try {
  await serveUntilTerminated();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
