import { once } from 'node:events';

import { spawnExpoCli } from '@dingdot/dev/cli/expoCli';
import { expect, test } from '@playwright/test';

import { APP_EXPORT_DIRECTORY } from './baseConfig';

test('the dev entry point exports for the web', async () => {
  test.setTimeout(600_000);

  const exportProcess = spawnExpoCli(
    ['export', '--platform', 'web', '--no-minify', '--output-dir', APP_EXPORT_DIRECTORY],
    ['ignore', 'ignore', 'inherit'],
  );
  const [exitCode] = await once(exportProcess, 'exit');

  expect(exitCode).toBe(0);
});
