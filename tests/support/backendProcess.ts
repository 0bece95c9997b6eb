import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import manifest from '../../package.json' with { type: 'json' };
import { REPOSITORY_DIRECTORY } from './backendBuild';

const DEFAULT_VARIABLES = {
  PUBLIC_URL: 'https://ring.example.com',
  TRUST_PROXY: '127.0.0.1',
  HOST: '127.0.0.1',
  PORT: '0',
  REGISTRATION_LIMIT_PER_HOUR: '1000000000',
  REQUEST_LIMIT_PER_MINUTE: '1000000000',
};

/**
 * Runs the command of `npm start` without npm, so that signals reach the backend itself.
 * `apns` is a double, which keeps every push on loopback.
 */
export async function startBackendProcess({ databaseUrl, apns, variables = {} }) {
  const child = spawn('sh', ['-c', manifest.scripts.start], {
    cwd: REPOSITORY_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      ...DEFAULT_VARIABLES,
      ...variables,
      ...apns.environmentVariables,
      DATABASE_URL: databaseUrl,
    },
  });
  const exit = once(child, 'close');
  const outputLines: string[] = [];

  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        outputLines.push(line);
        const match = /listening at (http:[^"]+)/.exec(line);
        if (match) resolve(match[1]);
      });
    }
    void exit.then(([code]) => reject(new Error(`Exit code ${code}: ${outputLines.join('\n')}`)));
  });

  return {
    url,
    outputLines,
    isRunning: () => child.exitCode === null && child.signalCode === null,

    async getResidentMegabytes() {
      const { stdout } = await promisify(execFile)('ps', ['-o', 'rss=', '-p', String(child.pid)]);
      return (Number(stdout) * 1024) / 1e6;
    },

    /** Resolves with the exit code, which is null if the signal ended the process. */
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
