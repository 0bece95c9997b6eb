import { rm } from 'node:fs/promises';

import { startBackendHost } from '@dingdot/dev/backend/host/hostProcess';

import { APP_EXPORT_DIRECTORY } from './baseConfig';

export default async function setUpRun() {
  await startBackendHost();
  return () => rm(APP_EXPORT_DIRECTORY, { recursive: true, force: true });
}
