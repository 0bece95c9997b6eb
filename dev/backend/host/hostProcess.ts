import { fork } from 'node:child_process';
import path from 'node:path';

/**
 * Starts the process behind `openTestBackend`, and publishes its address to test workers in
 * DEV_BACKEND_HOST_URL. The process exits with its parent.
 */
export async function startBackendHost(): Promise<void> {
  const child = fork(path.join(__dirname, 'hostMain.ts'), { execArgv: ['--import', 'tsx'] });

  process.env.DEV_BACKEND_HOST_URL = await new Promise<string>((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (code) => reject(new Error(`The backend host exited with code ${code}`)));
  });
  child.channel?.unref();
  child.unref();
}
