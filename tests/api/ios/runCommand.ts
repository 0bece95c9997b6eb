import { execFile } from 'node:child_process';
import { resolve } from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_DIRECTORY } from '../../support/backendBuild';

/** Runs `command` in frontend/ without the developer's .env file, and resolves with its stdout. */
export async function runFrontendCommand([command, ...args]: string[], variables = {}) {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd: resolve(REPOSITORY_DIRECTORY, 'frontend'),
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      TMPDIR: process.env.TMPDIR,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...variables,
    },
    maxBuffer: 16 * 1024 * 1024,
  });
  return stdout;
}
